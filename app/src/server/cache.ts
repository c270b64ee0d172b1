import { isRefusal } from '@intray/core/api/problems';
import { QueryClient } from '@tanstack/react-query';

export function createCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (failures, error) => failures < 1 && !isRefusal(error) },
      // A change fails at once without a network, and does not wait to happen at some later time.
      mutations: { networkMode: 'always' },
    },
  });
}
