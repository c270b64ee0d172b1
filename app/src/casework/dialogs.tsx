/** The dialogs that work on one item. Some draw form fields, so all are fetched with the forms. */
import type { ComponentType, ReactNode } from 'react';
import { CorrectDialog, OfficeDialog } from './amend-dialogs';
import type { CaseProps, CaseTask } from './case-props';
import { LinkDialog } from './link-dialog';
import { AskDialog, MessageDialog } from './message-dialogs';
import { PressDialog } from './press-dialog';
import { StatusDialog } from './status-dialog';

const dialogs: Record<CaseTask['name'], ComponentType<CaseProps>> = {
  press: PressDialog,
  office: OfficeDialog,
  correct: CorrectDialog,
  ask: AskDialog,
  message: MessageDialog,
  link: LinkDialog,
  status: StatusDialog,
};

export function CaseDialog(props: CaseProps): ReactNode {
  const Own = dialogs[props.task.name];
  return <Own {...props} />;
}
