import { ApiError } from '@intray/core/api/problems';
import type { Design } from '@intray/core/forms/form-file';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../server/errors';
import { useWording } from './wording';

/** The message for a failed command. For `stale_revision` it lists the concurrent changes. */
export function useCommandErrorText(error: Error | null, design: Design): string | undefined {
  const { t } = useTranslation('submissions');
  const formatEntry = useWording(design);
  const errorText = useErrorText(error);
  const changes =
    error instanceof ApiError &&
    error.document.changes?.map((entry) => formatEntry(entry).text).join('; ');
  return changes ? t('changedMeanwhile', { changes }) : errorText;
}
