import { isRefusal } from '@intray/core/api/problems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../server/errors';
import { Banner } from '../ui/banner';

export function Trouble({ error }: { error: Error | null | undefined }): ReactNode {
  const { t } = useTranslation('signIn');
  const reason = useErrorText(isRefusal(error) && error);
  return error && <Banner tone="red" message={reason ?? t('unavailable')} />;
}
