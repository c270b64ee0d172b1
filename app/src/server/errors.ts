import { ApiError, type ErrorCode, type Problem } from '@intray/core/api/problems';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';

export function codeOf(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function problemsOf(error: unknown): Problem[] {
  return (error instanceof ApiError && error.document.problems) || [];
}

/** An error in words, or nothing if there is none. */
export function useErrorText(error: unknown): string | undefined {
  const { t } = useTranslation('server');
  return error ? t(`errors.${codeOf(error)}`) : undefined;
}

/** For a failure that has no place of its own on the screen. */
export function useErrorToast(): (error: Error) => void {
  const { t } = useTranslation('server');
  const services = useServices();
  return (error) => services.toast(t(`errors.${codeOf(error)}`), 'error');
}
