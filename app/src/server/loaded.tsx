import { isRefusal, type ErrorCode } from '@intray/core/api/problems';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { EmptyState, Loading } from '../ui/empty-state';
import { codeOf } from './errors';

export function Failure({ code, onRetry }: { code: ErrorCode; onRetry?: () => void }): ReactNode {
  const { t } = useTranslation(['server', 'ui']);
  const message = t(`errors.${code}`);
  if (code === 'forbidden')
    return <EmptyState icon={Lock} title={t('noPermission')} message={message} />;
  if (code === 'not_found' || code === 'invalid_request') {
    return <EmptyState icon={SearchX} title={t('notFound')} message={t('errors.not_found')} />;
  }
  return (
    <EmptyState icon={CloudOff} title={t('notLoaded')} message={message}>
      {onRetry && <Button label={t('ui:retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
    refetch(): Promise<unknown>;
  };
  /** Goes around the other states, for children that bring their own. */
  frame?: (state: ReactNode) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else its loading, offline, error or no-permission state. */
export function Loaded<Data>({
  query,
  frame = (state) => state,
  children,
}: Props<Data>): ReactNode {
  const { data, error, isPaused } = query;
  if (data !== undefined && !isRefusal(error)) return children(data);
  if (!error && !isPaused) return frame(<Loading />);
  return frame(
    <Failure code={error ? codeOf(error) : 'unavailable'} onRetry={() => void query.refetch()} />,
  );
}
