import type { Api } from '@intray/core/api/client';
import type { Submission } from '@intray/core/api/routes/submissions';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../sign-in/session';
import { fetchDesign } from './designs';

export const POLL_INTERVAL_MS = 4_000;
const RUNNING_POLL_INTERVAL_MS = 700;

export const getSubmissionKey = (id: string): string[] => ['submission', id];

function createSubmissionQuery(api: Api, id: string): UseQueryOptions<Submission> {
  return {
    queryKey: getSubmissionKey(id),
    async queryFn({ client }) {
      const submission = await api('GET /submissions/{id}', { params: { id } });
      await fetchDesign(client, api, submission);
      return submission;
    },
    refetchInterval: ({ state }) =>
      state.data?.isRunning ? RUNNING_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
  };
}

export function useSubmission(id: string): UseQueryResult<Submission> {
  return useQuery({ ...createSubmissionQuery(useApi(), id), subscribed: useIsFocused() });
}

/** Returns the item from the cache, and never fetches it. */
export function useCachedSubmission(id: string): Submission | undefined {
  return useQuery({ ...createSubmissionQuery(useApi(), id), enabled: false }).data;
}
