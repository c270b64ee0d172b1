import { hasCode } from '@intray/core/api/problems';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useDeed, type OwnDeed } from '../submissions/deed';
import { useRefusalText } from '../submissions/refusal';
import { Dialog } from '../ui/dialog';
import type { CaseProps } from './case-props';

export interface DeedDialogProps extends CaseProps {
  title: string;
  label: string;
  /** Gives nothing while something must be put right first. */
  deedOf: () => OwnDeed | undefined | Promise<OwnDeed | undefined>;
  onDone?: () => void;
  children: ReactNode;
}

/** A dialog that ends in a deed. If the item changed while it was open, the first try says what happened, and does nothing. */
export function DeedDialog({
  submission,
  design,
  title,
  label,
  deedOf,
  onDone,
  onClose,
  children,
}: DeedDialogProps): ReactNode {
  const [seenRevision, setSeenRevision] = useState<number | undefined>(submission.revision);
  const { mutateAsync } = useDeed({ ...submission, revision: seenRevision ?? submission.revision });
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const deed = await deedOf();
      if (!deed) return;
      await mutateAsync(deed);
      onDone?.();
      onClose();
    },
    onError: (refusal) => hasCode(refusal, 'stale_revision') && setSeenRevision(undefined),
  });
  return (
    <Dialog
      {...{ title, onClose }}
      width={560}
      action={{ label, isBusy: isPending, onPress: () => mutate() }}
      error={useRefusalText(error, design)}
    >
      {children}
    </Dialog>
  );
}
