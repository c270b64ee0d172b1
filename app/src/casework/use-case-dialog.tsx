import type { Submission } from '@intray/core/api/routes/submissions';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { isReadable, useUnsealed } from '../encryption/unsealed';
import { withForms } from '../shell/lazy-screens';
import { useDesign } from '../submissions/designs';
import type { CaseDialogTarget } from './case-props';

const CaseDialog = lazy(async () => ({ default: (await withForms()).CaseDialog }));

interface CaseDialogController {
  open: (target: CaseDialogTarget) => void;
  element: ReactNode;
  /** False if the item is encrypted and this device cannot decrypt it. */
  isReadable: boolean;
}

export function useCaseDialog(stored: Submission): CaseDialogController {
  const [target, setTarget] = useState<CaseDialogTarget>();
  const submission = useUnsealed(stored);
  const design = useDesign(stored);
  return {
    open: setTarget,
    isReadable: isReadable(submission),
    element: target && design && (
      <Suspense>
        <CaseDialog {...{ target, submission, design }} onClose={() => setTarget(undefined)} />
      </Suspense>
    ),
  };
}
