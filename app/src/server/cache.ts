import { hasCode, isRefusal } from '@intray/core/api/problems';
import { DAY_MS } from '@intray/core/calendar/days';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { noteReachable } from './connection';

/** What staff can look at without a network, by the first part of its key. */
export const KEPT_OFFLINE = ['me', 'forms', 'inboxes', 'submission', 'version'];

export function createCache(): QueryClient {
  const cache = new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => noteReachable(!hasCode(error, 'unavailable')),
    }),
    defaultOptions: {
      queries: { retry: (failures, error) => failures < 1 && !isRefusal(error) },
      // A change fails at once without a network, and does not wait to happen at some later time.
      mutations: { networkMode: 'always' },
    },
  });
  for (const name of KEPT_OFFLINE) cache.setQueryDefaults([name], { gcTime: DAY_MS });
  return cache;
}
