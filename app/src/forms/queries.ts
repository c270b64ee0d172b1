import type { Api } from '@intray/core/api/client';
import type { Reply } from '@intray/core/api/routes';
import type { Form, FormSummary, FormVersion, VersionSummary } from '@intray/core/api/routes/forms';
import type { FirstSteps } from '@intray/core/api/routes/organisations';
import type { FormFile } from '@intray/core/forms/form-file';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../sign-in/session';

export const FORMS = ['forms'];

export function useForms(): UseQueryResult<FormSummary[]> {
  const api = useApi();
  return useQuery({ queryKey: FORMS, queryFn: async () => (await api('GET /forms')).items });
}

export function useFirstSteps(): UseQueryResult<FirstSteps> {
  const api = useApi();
  return useQuery({
    queryKey: [...FORMS, 'first steps'],
    queryFn: () => api('GET /organisation/first-steps'),
    subscribed: useIsFocused(),
  });
}

/** Read once on opening. From then on the editor holds the draft. */
export function useForm(id: string): UseQueryResult<Form> {
  const api = useApi();
  return useQuery({
    queryKey: ['draft', id],
    queryFn: () => api('GET /forms/{id}', { params: { id } }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useVersions(id: string): UseQueryResult<VersionSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...FORMS, id, 'versions'],
    queryFn: async () => (await api('GET /forms/{id}/versions', { params: { id } })).items,
  });
}

export function versionQuery(
  api: Api,
  id: string,
  version: number,
): FetchQueryOptions<FormVersion> {
  return {
    queryKey: ['version', id, version],
    queryFn: () => api('GET /forms/{id}/versions/{version}', { params: { id, version } }),
    staleTime: Infinity,
  };
}

export function useVersion(id: string, version: number): UseQueryResult<FormVersion> {
  return useQuery(versionQuery(useApi(), id, version));
}

export function useCreateForm(): UseMutationResult<Reply<'POST /forms'>, Error, FormFile> {
  const api = useApi();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (body) => api('POST /forms', { body }),
    onSuccess: () => void cache.invalidateQueries({ queryKey: FORMS }),
  });
}
