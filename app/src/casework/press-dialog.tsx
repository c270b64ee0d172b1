import { officeEntry } from '@intray/core/amending/openings';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentField } from '../submissions/comment-field';
import type { OwnDeed } from '../submissions/deed';
import { useReader } from '../submissions/reader';
import { useUnsentText } from '../submissions/unsent-text';
import { Button } from '../ui/button';
import { AmendedFields, useAmending } from './amending';
import type { CaseProps } from './case-props';
import { DeedDialog } from './deed-dialog';
import { Letters } from './letters';

/** For a button that asks for office fields, or that sends a letter or a mail. */
export function PressDialog(props: CaseProps): ReactNode {
  const { submission, design, task } = props;
  const { id: triggerId = '', label, asks = [] } = task.button ?? {};
  const { t } = useTranslation('submissions');
  const name = useReader()(design.definition).staffText(label);
  const amending = useAmending(props, officeEntry(design, asks));
  const { session } = amending;
  useSyncExternalStore(session.subscribe, session.view);
  const [comment, setComment] = useUnsentText(`comment ${submission.id}`);

  async function deedOf(): Promise<OwnDeed | undefined> {
    const amendment = asks.length > 0 ? await amending.finish() : {};
    return amendment && { ...amendment, kind: 'press', triggerId, comment };
  }

  return (
    <DeedDialog
      {...props}
      title={`${name} · ${submission.reference}`}
      label={name}
      deedOf={deedOf}
      onDone={() => setComment(undefined)}
    >
      <AmendedFields {...amending} />
      {comment !== undefined && <CommentField value={comment} onChange={setComment} />}
      {comment === undefined && !submission.ciphertext && (
        <Button
          variant="link"
          label={t('addComment')}
          icon={MessageSquare}
          onPress={() => setComment('')}
        />
      )}
      <Letters
        submission={submission}
        occasion={session.isSound() && { triggerId, comment, values: amending.changes() }}
      />
    </DeedDialog>
  );
}
