import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../platform/services';
import { useMember } from '../sign-in/queries';
import { useApi } from '../sign-in/session';
import type { Keyring } from './keyring';

export function useKeyringQuery(): FetchQueryOptions<Keyring> {
  const api = useApi();
  const services = useServices();
  const { id } = useMember();
  return {
    queryKey: ['keyring'],
    queryFn: async () => (await import('./tools')).openKeyring(api, await services.deviceKeyOf(id)),
    structuralSharing: false,
  };
}

export function useKeyring(enabled = true): UseQueryResult<Keyring> {
  return useQuery({
    ...useKeyringQuery(),
    enabled,
    refetchOnMount: false,
    refetchInterval: ({ state }) => (state.data?.isHolder ? false : 15_000),
  });
}
