import type { ItemCommand } from '@intray/core/api/commands';
import type { Submission } from '@intray/core/api/routes/submissions';
import { findState } from '@intray/core/workflow/states';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useKeyringQuery } from '../encryption/queries';
import { INBOXES } from '../inboxes/queries';
import { useServices } from '../platform/services';
import { useApi } from '../sign-in/session';
import { useDesign } from './designs';
import { getSubmissionKey } from './queries';
import { useReader } from './reader';

/** A command with its own route, whose response is the updated item. */
export type SingleItemCommand = Exclude<
  ItemCommand,
  { kind: 'assign' | 'move' | 'unread' | 'upgrade' }
>;

export function useCommand(
  before: Submission,
): UseMutationResult<Submission, Error, SingleItemCommand> {
  const { id, ciphertext, revision } = before;
  const { t } = useTranslation('submissions');
  const api = useApi();
  const services = useServices();
  const cache = useQueryClient();
  const getReader = useReader();
  const design = useDesign(before);
  const queryKey = getSubmissionKey(id);
  const keyringQuery = useKeyringQuery();
  const encryptNote = async (text: string): Promise<object> => ({
    text: '',
    ciphertext: await (await cache.fetchQuery(keyringQuery)).sealText(text),
  });

  function showStatusToast({ reference, status }: Submission): void {
    if (!design || status === before.status) return;
    services.toast(
      t('nowIn', {
        reference,
        status: getReader(design.definition).staffText(findState(design.workflow, status)?.label),
      }),
    );
  }

  return useMutation({
    mutationFn: async ({ kind, ...command }) =>
      api(`POST /submissions/{id}/${kind}`, {
        params: { id },
        body: {
          ...command,
          revision,
          ...(ciphertext && 'text' in command && (await encryptNote(command.text))),
        },
      }),
    async onSuccess(submission) {
      // An in-flight poll would overwrite the cache with the previous state.
      await cache.cancelQueries({ queryKey });
      cache.setQueryData(queryKey, submission);
      showStatusToast(submission);
    },
    onError: () => cache.invalidateQueries({ queryKey }),
    onSettled: () => void cache.invalidateQueries({ queryKey: INBOXES }),
  });
}
