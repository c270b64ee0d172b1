import type { CallResult } from '@intray/core/workflow/history';
import { useTranslation } from 'react-i18next';

/** Why a call failed, followed by the other side's own words. */
export function useFailureWords(): (result: CallResult) => string {
  const { t } = useTranslation('workflow');
  return ({ failure, detail }) =>
    [failure && t(`failures.${failure}`), detail].filter(Boolean).join('\n');
}
