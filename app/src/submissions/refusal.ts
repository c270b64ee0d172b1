import { ApiError } from '@intray/core/api/problems';
import type { Design } from '@intray/core/forms/form-file';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../server/errors';
import { useWording } from './wording';

/** Why a deed was refused; if the item had changed, with what happened to it. */
export function useRefusalText(error: Error | null, design: Design): string | undefined {
  const { t } = useTranslation('submissions');
  const word = useWording(design);
  const reason = useErrorText(error);
  const changes =
    error instanceof ApiError &&
    error.document.changes?.map((entry) => word(entry).text).join('; ');
  return changes ? t('changedMeanwhile', { changes }) : reason;
}
