import { officeEntry } from '@intray/core/amending/openings';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { dequal } from 'dequal';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Loaded } from '../server/loaded';
import { useApi } from '../sign-in/session';
import { CommentField } from '../submissions/comment-field';
import type { OwnDeed } from '../submissions/deed';
import { useReader } from '../submissions/reader';
import { useUnsentText } from '../submissions/unsent-text';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Hint } from '../ui/labelled';
import { useFailureWords } from '../workflow/call-words';
import { PreviewCard } from '../workflow/preview-card';
import { AmendedFields, useAmending, type Amending } from './amending';
import type { CaseProps } from './case-props';
import { DeedDialog } from './deed-dialog';

const PAUSE_MS = 400;

interface LettersProps {
  id: string;
  triggerId: string;
  comment: string;
  amending: Amending;
}

function Letters({
  id,
  triggerId,
  comment,
  amending: { session, changes },
}: LettersProps): ReactNode {
  const { t } = useTranslation('casework');
  const api = useApi();
  const failureWords = useFailureWords();
  useSyncExternalStore(session.subscribe, session.view);
  const [body] = useDebounce(
    session.isSound() && { triggerId, comment, values: changes() },
    PAUSE_MS,
    { equalityFn: dequal },
  );
  const query = useQuery({
    queryKey: ['letters', id, body],
    queryFn: body
      ? () => api('POST /submissions/{id}/preview', { params: { id }, body, isSlow: true })
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!body) return <Hint>{t('previewFollows')}</Hint>;
  return (
    <Loaded query={query}>
      {({ items }) =>
        items.map(({ result, isShared, ...preview }, index) =>
          result ? (
            <Banner
              key={index}
              tone={result.failure ? 'red' : 'amber'}
              message={result.failure ? failureWords(result) : t('noRecipient')}
            />
          ) : (
            <PreviewCard
              key={index}
              preview={preview}
              caption={t(preview.file ? (isShared ? 'willShare' : 'willMake') : 'willMail')}
            />
          ),
        )
      }
    </Loaded>
  );
}

/** For a button that asks for office fields, or that sends a letter or a mail. */
export function PressDialog(props: CaseProps): ReactNode {
  const { submission, design, task } = props;
  const { id: triggerId = '', label, asks = [] } = task.button ?? {};
  const { t } = useTranslation('submissions');
  const name = useReader()(design.definition).staffText(label);
  const amending = useAmending(props, officeEntry(design, asks));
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
        id={submission.id}
        triggerId={triggerId}
        comment={comment ?? ''}
        amending={amending}
      />
    </DeedDialog>
  );
}
