import { hasCode } from '@intray/core/api/problems';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useCommandErrorText } from '../submissions/command-error';
import { useCommand, type SingleItemCommand } from '../submissions/use-command';
import { Dialog } from '../ui/dialog';
import type { CaseDialogProps } from './case-props';

export interface CommandDialogProps extends CaseDialogProps {
  title: string;
  label: string;
  /** Returns undefined if the dialog's input is invalid. */
  buildCommand: () => SingleItemCommand | undefined | Promise<SingleItemCommand | undefined>;
  onSuccess?: () => void;
  children: ReactNode;
}

/**
 * A dialog that submits an item command. The first attempt sends the revision at which the dialog
 * opened, so a concurrent change is reported before it can be overridden.
 */
export function CommandDialog({
  submission,
  design,
  title,
  label,
  buildCommand,
  onSuccess,
  onClose,
  children,
}: CommandDialogProps): ReactNode {
  const [initialRevision, setInitialRevision] = useState<number | undefined>(submission.revision);
  const { mutateAsync } = useCommand({
    ...submission,
    revision: initialRevision ?? submission.revision,
  });
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const command = await buildCommand();
      if (!command) return;
      await mutateAsync(command);
      onSuccess?.();
      onClose();
    },
    onError: (failure) => hasCode(failure, 'stale_revision') && setInitialRevision(undefined),
  });
  return (
    <Dialog
      {...{ title, onClose }}
      width={560}
      action={{ label, isBusy: isPending, onPress: () => mutate() }}
      error={useCommandErrorText(error, design)}
    >
      {children}
    </Dialog>
  );
}
