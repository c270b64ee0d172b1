import type { Api } from '@intray/core/api/client';
import type { Inbox, InboxFilter } from '@intray/core/api/routes/inboxes';
import type { Submission, SubmissionSummary } from '@intray/core/api/routes/submissions';
import type { Design } from '@intray/core/forms/form-file';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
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

export function useInboxes(): UseQueryResult<Inbox[]> {
  const api = useApi();
  return useQuery({
    queryKey: INBOXES,
    queryFn: async () => (await api('GET /inboxes')).items,
    refetchInterval: POLL_MS,
  });
}

export function useItems(
  id: string,
  filter: InboxFilter,
): UseInfiniteQueryResult<SubmissionSummary[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...INBOXES, id, filter],
    async queryFn({ pageParam: cursor, client }) {
      const page = await api('GET /inboxes/{id}/submissions', {
        params: { id },
        query: { ...filter, cursor },
      });
      await fetchDesigns(client, api, page.items);
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: (previous, query) => (query?.queryKey[1] === id ? previous : undefined),
    refetchInterval: POLL_MS,
  });
}

export function useSubmission(id: string): UseQueryResult<Submission> {
  const api = useApi();
  return useQuery({
    queryKey: submissionKey(id),
    async queryFn({ client }) {
      const submission = await api('GET /submissions/{id}', { params: { id } });
      await fetchDesigns(client, api, [submission]);
      return submission;
    },
    refetchInterval: ({ state }) => (state.data?.isPending ? 700 : POLL_MS),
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

export type Deed = 'claim' | 'release' | 'retry' | 'dismiss' | 'cancel' | { triggerId: string };

export function useDeed({ id, revision }: Submission): UseMutationResult<Submission, Error, Deed> {
  const api = useApi();
  const cache = useQueryClient();
  const params = { id };
  return useMutation({
    mutationFn: (deed) =>
      typeof deed === 'string'
        ? api(`POST /submissions/{id}/${deed}`, { params, body: { revision } })
        : api('POST /submissions/{id}/press', { params, body: { ...deed, revision } }),
    onSuccess: (submission) => cache.setQueryData(submissionKey(id), submission),
    onError: () => cache.invalidateQueries({ queryKey: submissionKey(id) }),
    onSettled: () => void cache.invalidateQueries({ queryKey: INBOXES }),
  });
}
