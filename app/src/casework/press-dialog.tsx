import { createOfficeScope } from '@intray/core/amending/scopes';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentField } from '../submissions/comment-field';
import { useReader } from '../submissions/reader';
import { useUnsentText } from '../submissions/unsent-text';
import type { SingleItemCommand } from '../submissions/use-command';
import { Button } from '../ui/button';
import { AmendmentFields, useAmendmentForm } from './amendment-form';
import type { CaseDialogProps } from './case-props';
import { CommandDialog } from './command-dialog';
import { CorrespondencePreview } from './correspondence-preview';

/** Confirms a button that has `asks` or that produces a document or an e-mail. */
export function PressDialog(props: CaseDialogProps): ReactNode {
  const { submission, design, target } = props;
  const { id: triggerId = '', label, asks = [] } = target.button ?? {};
  const { t } = useTranslation('casework');
  const name = useReader()(design.definition).staffText(label);
  const amendmentForm = useAmendmentForm(props, createOfficeScope(design, asks));
  const { session } = amendmentForm;
  useSyncExternalStore(session.subscribe, session.getView);
  const [comment, setComment] = useUnsentText(`comment ${submission.id}`);

  async function buildCommand(): Promise<SingleItemCommand | undefined> {
    const amendment = asks.length > 0 ? await amendmentForm.buildAmendment() : {};
    return amendment && { ...amendment, kind: 'press', triggerId, comment };
  }

  return (
    <CommandDialog
      {...props}
      title={`${name} · ${submission.reference}`}
      label={name}
      buildCommand={buildCommand}
      onSuccess={() => setComment(undefined)}
    >
      <AmendmentFields {...amendmentForm} />
      {comment !== undefined && <CommentField value={comment} onChange={setComment} />}
      {comment === undefined && !submission.ciphertext && (
        <Button
          variant="link"
          label={t('addComment')}
          icon={MessageSquare}
          onPress={() => setComment('')}
        />
      )}
      <CorrespondencePreview
        submission={submission}
        request={
          session.isValid() && { triggerId, comment, values: amendmentForm.getReadablePatch() }
        }
      />
    </CommandDialog>
  );
}
