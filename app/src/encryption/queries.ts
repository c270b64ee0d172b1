import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';
import { useServices } from '../platform/services';
import { useMember } from '../sign-in/queries';
import { useApi } from '../sign-in/session';
import type { Keyring } from './keyring';
import { EncryptionTools } from './tools-context';

export function useKeyringQuery(): FetchQueryOptions<Keyring> {
  const api = useApi();
  const services = useServices();
  const { id } = useMember();
  const loadTools = use(EncryptionTools);
  return {
    queryKey: ['keyring'],
    queryFn: async () => (await loadTools()).openKeyring(api, await services.deviceKeyOf(id)),
    structuralSharing: false,
  };
}

export function useKeyring(enabled = true): UseQueryResult<Keyring> {
  return useQuery({
    ...useKeyringQuery(),
    enabled,
    refetchOnMount: false,
    refetchInterval: ({ state }) => (state.data?.isHolder ? 300_000 : 15_000),
  });
}
