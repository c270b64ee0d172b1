import type { Submission } from '@intray/core/api/routes/submissions';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { isReadable, useUnsealed } from '../encryption/unsealed';
import { useDesign } from '../inboxes/designs';
import { withForms } from '../shell/lazy-screens';
import type { CaseTask } from './case-props';

const CaseDialog = lazy(async () => ({ default: (await withForms()).CaseDialog }));

interface CaseTasks {
  start: (task: CaseTask) => void;
  dialog: ReactNode;
  /** This device can read all of the item's values. */
  isReadable: boolean;
}

export function useCaseTasks(stored: Submission): CaseTasks {
  const [task, start] = useState<CaseTask>();
  const submission = useUnsealed(stored);
  const design = useDesign(stored);
  return {
    start,
    isReadable: isReadable(submission),
    dialog: task && design && (
      <Suspense>
        <CaseDialog {...{ task, submission, design }} onClose={() => start(undefined)} />
      </Suspense>
    ),
  };
}
