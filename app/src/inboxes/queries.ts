import type { Api } from '@intray/core/api/client';
import type { Reply } from '@intray/core/api/routes';
import type { InboxFilter } from '@intray/core/api/routes/desk';
import type { Inbox } from '@intray/core/api/routes/inboxes';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import type { Definition } from '@intray/core/forms/schema';
import { newestOfEach } from '@intray/core/newest-of-each';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useKeyringQuery } from '../encryption/queries';
import { searchSealed } from '../encryption/search';
import { useApi } from '../sign-in/session';
import { fetchDesign } from '../submissions/designs';
import { POLL_INTERVAL_MS } from '../submissions/queries';

export const INBOXES = ['inboxes'];

function inboxesQuery(api: Api): FetchQueryOptions<Inbox[]> {
  return { queryKey: INBOXES, queryFn: async () => (await api('GET /inboxes')).items };
}

export function useInboxes(): UseQueryResult<Inbox[]> {
  return useQuery({
    ...inboxesQuery(useApi()),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export type ItemsQuery = UseInfiniteQueryResult<{ items: SubmissionSummary[]; isPartial: boolean }>;

type ItemsPage = Reply<'GET /inboxes/{id}/submissions'>;
type PageQuery = InboxFilter & { cursor?: string };

/** Fetches a page of items and prefetches their designs, so that no row renders empty. */
function usePageFetcher(): (
  id: string,
  query: PageQuery,
  signal: AbortSignal,
) => Promise<ItemsPage> {
  const api = useApi();
  const cache = useQueryClient();
  const keyringQuery = useKeyringQuery();
  const fetchDefinition = async (item: SubmissionSummary): Promise<Definition> =>
    (await fetchDesign(cache, api, item)).definition;

  async function searchOnDevice(
    id: string,
    { q = '', cursor, ...rest }: PageQuery,
    signal: AbortSignal,
  ): Promise<ItemsPage> {
    const keyring = await cache.ensureQueryData(keyringQuery);
    const results: ItemsPage = { items: [], next: cursor ?? null, isPartial: false };
    do {
      const encryptedPage = await api('GET /inboxes/{id}/submissions', {
        params: { id },
        query: { ...rest, answers: 'all', limit: 200, cursor: results.next ?? undefined },
      });
      results.items.push(...(await searchSealed(encryptedPage, q, keyring, fetchDefinition)).items);
      results.next = encryptedPage.next;
    } while (results.next && results.items.length < 50 && !signal.aborted);
    return results;
  }

  return async (id, query, signal) => {
    const inboxes = query.q ? await cache.ensureQueryData(inboxesQuery(api)) : [];
    const page = inboxes.some((inbox) => inbox.id === id && inbox.hasSealed)
      ? await searchOnDevice(id, query, signal)
      : await api('GET /inboxes/{id}/submissions', { params: { id }, query });
    await Promise.all(page.items.map(fetchDefinition));
    return page;
  };
}

/** Searches every inbox for `q`, and stops after the page that reaches `limit`. */
export function useGlobalSearch(
  q: string,
  limit: number,
): UseQueryResult<(SubmissionSummary & { inboxId: string })[]> {
  const api = useApi();
  const fetchPage = usePageFetcher();
  return useQuery({
    queryKey: ['global search', q],
    gcTime: 0,
    async queryFn({ client, signal }) {
      const results = [];
      for (const { id: inboxId } of await client.fetchQuery(inboxesQuery(api))) {
        let cursor: string | undefined;
        do {
          if (results.length >= limit || signal.aborted) return results;
          const page = await fetchPage(inboxId, { q, cursor }, signal);
          results.push(...page.items.map((item) => ({ ...item, inboxId })));
          cursor = page.next ?? undefined;
        } while (cursor);
      }
      return results;
    },
  });
}

export function useItems(id: string, filter: InboxFilter): ItemsQuery {
  const fetchPage = usePageFetcher();
  return useInfiniteQuery({
    meta: { isSearch: Boolean(filter.q) },
    queryKey: [...INBOXES, id, filter],
    queryFn: ({ pageParam: cursor, signal }) => fetchPage(id, { ...filter, cursor }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => ({
      items: newestOfEach(
        pages.flatMap(({ items }) => items),
        (item) => item.id,
      ),
      isPartial: pages.some((page) => page.isPartial),
    }),
    subscribed: useIsFocused(),
    placeholderData: (previous, query) => (query?.queryKey[1] === id ? previous : undefined),
    // Every loaded page is read again, so a long list is read less often, as is a search.
    refetchInterval: ({ state }) =>
      POLL_INTERVAL_MS *
      ((filter.q ?? filter.answer) ? 4 : 1) *
      Math.ceil((state.data?.pages.length ?? 1) / 4),
  });
}

export function useMarkRead(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (id) => api('POST /submissions/{id}/read', { params: { id } }),
    onSuccess: () => cache.invalidateQueries({ queryKey: INBOXES }),
  });
}

export function useCounts(id: string): UseQueryResult<Reply<'GET /inboxes/{id}/counts'>> {
  const api = useApi();
  return useQuery({
    queryKey: [...INBOXES, id, 'counts'],
    queryFn: () => api('GET /inboxes/{id}/counts', { params: { id } }),
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useItemsRefresh(): () => void {
  const cache = useQueryClient();
  return () =>
    [INBOXES, ['submission']].forEach((queryKey) => void cache.invalidateQueries({ queryKey }));
}
