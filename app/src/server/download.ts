import type { Api, DownloadedFile } from '@intray/core/api/client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../platform/services';
import { useApi } from '../sign-in/session';
import { useErrorToast } from './errors';

/** Fetches a file, and hands it to the user. */
export function useDownload({ showsOwnError = false } = {}): UseMutationResult<
  void,
  Error,
  (api: Api) => Promise<DownloadedFile>
> {
  const api = useApi();
  const services = useServices();
  const toast = useErrorToast();
  return useMutation({
    mutationFn: async (fetchFile) => services.saveFile(await fetchFile(api)),
    onError: showsOwnError ? undefined : toast,
  });
}
