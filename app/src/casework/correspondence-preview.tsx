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

const DEBOUNCE_MS = 400;

interface Props {
  submission: Submission;
  /** False while the input is invalid, which disables the query. */
  request: Input<'POST /submissions/{id}/preview'>['body'] | false;
}

/** Previews the documents and e-mails that a command would produce. */
export function CorrespondencePreview({
  submission: { id, caseLink, ciphertext },
  request,
}: Props): ReactNode {
  const { t } = useTranslation('casework');
  const api = useApi();
  const formatFailure = useFailureWords();
  const [body] = useDebounce(request, DEBOUNCE_MS, { equalityFn: dequal });
  const query = useQuery({
    queryKey: ['letters', id, body],
    queryFn: body
      ? () => api('POST /submissions/{id}/preview', { params: { id }, body, isSlow: true })
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!body) return <Hint>{t('previewFollows')}</Hint>;

  function renderPreview(
    { result, isShared, ...preview }: Reply<'POST /submissions/{id}/preview'>['items'][number],
    index: number,
  ): ReactNode {
    if (result?.failure) return <Banner key={index} tone="red" message={formatFailure(result)} />;
    if (result) return <Banner key={index} tone="amber" message={t('noRecipient')} />;
    const documentCaption = isShared && caseLink && !ciphertext ? 'willShare' : 'willMake';
    return (
      <PreviewCard
        key={index}
        preview={preview}
        caption={t(preview.file ? documentCaption : 'willMail')}
      />
    );
  }

  return <Loaded query={query}>{({ items }) => items.map(renderPreview)}</Loaded>;
}
