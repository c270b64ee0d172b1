import {
  ApiError,
  hasCode,
  type ErrorCode,
  type Problem,
  type UseKind,
} from '@intray/core/api/problems';
import type { TFunction } from 'i18next';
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
  return error ? wordError(error, t) : undefined;
}

function wordError(error: unknown, t: TFunction<'server'>): string {
  if (hasCode(error, 'faulty_file') || hasCode(error, 'unknown_placeholders'))
    return `${t(`errors.${codeOf(error)}`)}\n${(error as ApiError).message}`;
  const uses = codeOf(error) === 'in_use' ? problemsOf(error) : [];
  const places = [...new Set(uses.map(({ code }) => code as UseKind))].map(
    (kind) =>
      `${t(`uses.${kind}`)}: ${uses.flatMap(({ code, key }) => (code === kind ? key : [])).join(', ')}`,
  );
  return [t(`errors.${codeOf(error)}`), ...places].join('\n');
}

/** For a failure that has no place of its own on the screen. */
export function useErrorToast(): (error: Error) => void {
  const { t } = useTranslation('server');
  const services = useServices();
  return (error) => services.toast(wordError(error, t), 'error');
}
