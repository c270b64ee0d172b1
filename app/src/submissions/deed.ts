import type { Deed } from '@intray/core/api/deeds';
import type { Submission } from '@intray/core/api/routes/submissions';
import { findState } from '@intray/core/workflow/states';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useKeyringQuery } from '../encryption/queries';
import { useDesign } from '../inboxes/designs';
import { INBOXES, submissionKey } from '../inboxes/queries';
import { useServices } from '../platform/services';
import { useApi } from '../sign-in/session';
import { useReader } from './reader';

/** A deed with a route of its own, which answers with the item. */
export type OwnDeed = Exclude<Deed, { kind: 'assign' | 'move' | 'unread' | 'upgrade' }>;

export function useDeed(before: Submission): UseMutationResult<Submission, Error, OwnDeed> {
  const { id, ciphertext, revision } = before;
  const { t } = useTranslation('submissions');
  const api = useApi();
  const services = useServices();
  const cache = useQueryClient();
  const readerOf = useReader();
  const design = useDesign(before);
  const queryKey = submissionKey(id);
  const keyringQuery = useKeyringQuery();
  const sealed = async (text: string): Promise<object> => ({
    text: '',
    ciphertext: await (await cache.fetchQuery(keyringQuery)).sealText(text),
  });

  function announce({ reference, status }: Submission): void {
    if (!design || status === before.status) return;
    services.toast(
      t('nowIn', {
        reference,
        status: readerOf(design.definition).staffText(findState(design.workflow, status)?.label),
      }),
    );
  }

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
      announce(submission);
    },
    onError: () => cache.invalidateQueries({ queryKey }),
    onSettled: () => void cache.invalidateQueries({ queryKey: INBOXES }),
  });
}
