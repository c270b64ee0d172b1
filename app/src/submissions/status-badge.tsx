import type { Localise } from '@intray/core/languages/text';
import type { Workflow } from '@intray/core/workflow/schema';
import { findState } from '@intray/core/workflow/states';
import type { ReactNode } from 'react';
import { Badge } from '../ui/badge';
import { toneOf } from '../ui/palette';

interface Props {
  workflow: Workflow;
  status: string;
  localise: Localise;
}

export function StatusBadge({ workflow, status, localise }: Props): ReactNode {
  const state = findState(workflow, status);
  return <Badge label={localise(state?.label) || status} tone={toneOf(state?.colour)} />;
}
