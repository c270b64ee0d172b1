import type { Submission } from '@intray/core/api/routes/submissions';
import type { Design } from '@intray/core/forms/form-file';
import type { Trigger } from '@intray/core/workflow/schema';

export interface CaseTask {
  name: 'press' | 'office' | 'correct' | 'ask' | 'message' | 'link' | 'status';
  button?: Trigger;
}

export interface CaseProps {
  task: CaseTask;
  /** Decrypted, if it is encrypted. */
  submission: Submission;
  design: Design;
  onClose: () => void;
}

export function takesCorrections({ ciphertext, closedAt }: Submission): boolean {
  return !ciphertext && !closedAt;
}
