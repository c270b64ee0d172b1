import type { Submission } from '@intray/core/api/routes/submissions';
import type { Design } from '@intray/core/forms/form-file';
import type { Trigger } from '@intray/core/workflow/schema';

export interface CaseDialogTarget {
  name: 'press' | 'office' | 'correct' | 'ask' | 'message' | 'link' | 'status';
  button?: Trigger;
}

export interface CaseDialogProps {
  target: CaseDialogTarget;
  /** With decrypted `values`. */
  submission: Submission;
  design: Design;
  onClose: () => void;
}

export function canRequestCorrection({ ciphertext, closedAt }: Submission): boolean {
  return !ciphertext && !closedAt;
}
