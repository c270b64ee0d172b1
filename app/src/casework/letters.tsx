import type { Input, Reply } from '@intray/core/api/routes';
import type { Submission } from '@intray/core/api/routes/submissions';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { dequal } from 'dequal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Loaded } from '../server/loaded';
import { useApi } from '../sign-in/session';
import { Banner } from '../ui/banner';
import { Hint } from '../ui/labelled';
import { useFailureWords } from '../workflow/call-words';
import { PreviewCard } from '../workflow/preview-card';

const PAUSE_MS = 400;

interface Props {
  submission: Submission;
  /** False while what is typed cannot be sent. */
  occasion: Input<'POST /submissions/{id}/preview'>['body'] | false;
}

/** The letters and mails that a deed would send. */
export function Letters({ submission: { id, caseLink, ciphertext }, occasion }: Props): ReactNode {
  const { t } = useTranslation('casework');
  const api = useApi();
  const failureWords = useFailureWords();
  const [body] = useDebounce(occasion, PAUSE_MS, { equalityFn: dequal });
  const query = useQuery({
    queryKey: ['letters', id, body],
    queryFn: body
      ? () => api('POST /submissions/{id}/preview', { params: { id }, body, isSlow: true })
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!body) return <Hint>{t('previewFollows')}</Hint>;

  function draw(
    { result, isShared, ...preview }: Reply<'POST /submissions/{id}/preview'>['items'][number],
    index: number,
  ): ReactNode {
    if (result?.failure) return <Banner key={index} tone="red" message={failureWords(result)} />;
    if (result) return <Banner key={index} tone="amber" message={t('noRecipient')} />;
    const fate = isShared && caseLink && !ciphertext ? 'willShare' : 'willMake';
    return (
      <PreviewCard key={index} preview={preview} caption={t(preview.file ? fate : 'willMail')} />
    );
  }

  return <Loaded query={query}>{({ items }) => items.map(draw)}</Loaded>;
}
