import type { Api } from '@intray/core/api/client';
import type { Reply } from '@intray/core/api/routes';
import type { InboxFilter } from '@intray/core/api/routes/desk';
import type { Inbox } from '@intray/core/api/routes/inboxes';
import type { Deed, Submission, SubmissionSummary } from '@intray/core/api/routes/submissions';
import type { Design } from '@intray/core/forms/form-file';
import type { Definition } from '@intray/core/forms/schema';
import { newestOfEach } from '@intray/core/newest-of-each';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useKeyringQuery } from '../encryption/queries';
import { searchSealed } from '../encryption/search';
import { useVersion, versionQuery } from '../forms/queries';
import { useApi } from '../sign-in/session';

const INBOXES = ['inboxes'];
const POLL_MS = 4_000;

const submissionKey = (id: string): string[] => ['submission', id];

/** Items arrive together with the versions that they are read by, so that no row is drawn blank. */
async function fetchDesigns(
  cache: QueryClient,
  api: Api,
  items: SubmissionSummary[],
): Promise<void> {
  const queries = items.flatMap(({ formId, version, workflowVersion }) => [
    versionQuery(api, formId, version),
    versionQuery(api, formId, workflowVersion),
  ]);
  await Promise.all(queries.map((query) => cache.fetchQuery(query)));
}

export function useDesign({
  formId,
  version,
  workflowVersion,
}: SubmissionSummary): Design | undefined {
  const definition = useVersion(formId, version).data?.definition;
  const workflow = useVersion(formId, workflowVersion).data?.workflow;
  return definition && workflow && { definition, workflow };
}

function inboxesQuery(api: Api): FetchQueryOptions<Inbox[]> {
  return { queryKey: INBOXES, queryFn: async () => (await api('GET /inboxes')).items };
}

export function useInboxes(): UseQueryResult<Inbox[]> {
  return useQuery({
    ...inboxesQuery(useApi()),
    refetchInterval: POLL_MS,
  });
}

export type ItemsQuery = UseInfiniteQueryResult<{ items: SubmissionSummary[]; isPartial: boolean }>;

export function useItems(id: string, filter: InboxFilter): ItemsQuery {
  const api = useApi();
  const keyringQuery = useKeyringQuery();
  return useInfiniteQuery({
    meta: { isSearch: Boolean(filter.q) },
    queryKey: [...INBOXES, id, filter],
    async queryFn({ pageParam: cursor, client, signal }) {
      const { q, ...rest } = filter;
      if (
        q &&
        (await client.ensureQueryData(inboxesQuery(api))).some(
          (inbox) => inbox.id === id && inbox.hasSealed,
        )
      ) {
        const keyring = await client.ensureQueryData(keyringQuery);
        const definitionOf = async (item: SubmissionSummary): Promise<Definition> =>
          (await client.fetchQuery(versionQuery(api, item.formId, item.version))).definition;
        const found = { items: [] as SubmissionSummary[], next: cursor ?? null, isPartial: false };
        do {
          const all = await api('GET /inboxes/{id}/submissions', {
            params: { id },
            query: { ...rest, answers: 'all', limit: 200, cursor: found.next ?? undefined },
          });
          found.items.push(...(await searchSealed(all, q, keyring, definitionOf)).items);
          found.next = all.next;
        } while (found.next && found.items.length < 50 && !signal.aborted);
        await fetchDesigns(client, api, found.items);
        return found;
      }
      const page = await api('GET /inboxes/{id}/submissions', {
        params: { id },
        query: { ...filter, cursor },
      });
      await fetchDesigns(client, api, page.items);
      return page;
    },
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
      POLL_MS *
      ((filter.q ?? filter.answer) ? 4 : 1) *
      Math.ceil((state.data?.pages.length ?? 1) / 4),
  });
}

function submissionQuery(api: Api, id: string): UseQueryOptions<Submission> {
  return {
    queryKey: submissionKey(id),
    async queryFn({ client }) {
      const submission = await api('GET /submissions/{id}', { params: { id } });
      await fetchDesigns(client, api, [submission]);
      return submission;
    },
    refetchInterval: ({ state }) => (state.data?.isPending ? 700 : POLL_MS),
  };
}

export function useSubmission(id: string): UseQueryResult<Submission> {
  return useQuery({ ...submissionQuery(useApi(), id), subscribed: useIsFocused() });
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
    refetchInterval: POLL_MS,
    subscribed: useIsFocused(),
  });
}

/** An item as it was last seen open. It is never read for this. */
export function useOpenedItem(id: string): Submission | undefined {
  return useQuery({ ...submissionQuery(useApi(), id), enabled: false }).data;
}

export function useItemsRefresh(): () => void {
  const cache = useQueryClient();
  return () =>
    [INBOXES, ['submission']].forEach((queryKey) => void cache.invalidateQueries({ queryKey }));
}

/** A deed with a route of its own, which answers with the item. */
export type OwnDeed = Exclude<Deed, { kind: 'assign' | 'move' | 'unread' }>;

export function useDeed({
  id,
  ciphertext,
  revision,
}: Submission): UseMutationResult<Submission, Error, OwnDeed> {
  const api = useApi();
  const cache = useQueryClient();
  const queryKey = submissionKey(id);
  const keyringQuery = useKeyringQuery();
  const sealed = async (text: string): Promise<object> => ({
    text: '',
    ciphertext: await (await cache.fetchQuery(keyringQuery)).sealNote(text),
  });
  return useMutation({
    mutationFn: async ({ kind, ...deed }) =>
      api(`POST /submissions/{id}/${kind}`, {
        params: { id },
        body: { ...deed, revision, ...(ciphertext && 'text' in deed && (await sealed(deed.text))) },
      }),
    async onSuccess(submission) {
      // A poll that is still under way would put the old state back.
      await cache.cancelQueries({ queryKey });
      cache.setQueryData(queryKey, submission);
    },
    onError: () => cache.invalidateQueries({ queryKey }),
    onSettled: () => void cache.invalidateQueries({ queryKey: INBOXES }),
  });
}
