/** Dialogs for one item. Some render form fields, so all are in the lazy form bundle. */
import type { ComponentType, ReactNode } from 'react';
import { CorrectDialog, OfficeDialog } from './amend-dialogs';
import type { CaseDialogProps, CaseDialogTarget } from './case-props';
import { LinkDialog } from './link-dialog';
import { AskDialog, MessageDialog } from './message-dialogs';
import { PressDialog } from './press-dialog';
import { StatusDialog } from './status-dialog';

const dialogs: Record<CaseDialogTarget['name'], ComponentType<CaseDialogProps>> = {
  press: PressDialog,
  office: OfficeDialog,
  correct: CorrectDialog,
  ask: AskDialog,
  message: MessageDialog,
  link: LinkDialog,
  status: StatusDialog,
};

export function CaseDialog(props: CaseDialogProps): ReactNode {
  const DialogComponent = dialogs[props.target.name];
  return <DialogComponent {...props} />;
}
