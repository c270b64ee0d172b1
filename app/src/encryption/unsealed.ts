import type { Differences } from '@intray/core/amending/differences';
import type { HistoryEntry, SubmissionSummary } from '@intray/core/api/routes/submissions';
import type { Seal } from '@intray/core/encryption/unseal';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDesign } from '../inboxes/designs';
import type { Keyring } from './keyring';
import { useKeyring } from './queries';

async function openEntry(
  keyring: Keyring,
  entry: HistoryEntry,
  ifLocked: string,
): Promise<HistoryEntry> {
  if (!('ciphertext' in entry) || !entry.ciphertext) return entry;
  const opening = keyring.openText(entry.ciphertext);
  if (entry.event === 'noted') return { ...entry, text: await opening.catch(() => ifLocked) };
  const { before = {}, after = {} } = await opening
    .then((json) => JSON.parse(json) as Partial<Differences>)
    .catch(() => entry);
  return { ...entry, before, after };
}

/** Whether this device can read all of an item's values. */
export function isReadable({ ciphertext, seal }: SubmissionSummary & { seal?: Seal }): boolean {
  return !ciphertext || seal === 'open' || seal === 'invalid';
}

/** The same item with its answers and notes decrypted, as far as this device can. No stored cache holds them. */
export function useUnsealed<Item extends SubmissionSummary & { history?: HistoryEntry[] }>(
  item: Item,
): Item & { seal?: Seal } {
  const { t } = useTranslation('encryption');
  const { data: keyring } = useKeyring(Boolean(item.ciphertext));
  const definition = useDesign(item)?.definition;
  const isReady = keyring && definition && item.ciphertext;
  const { data } = useQuery({
    queryKey: ['unsealed', item.id, item.revision, item.history?.length, keyring?.wrapped],
    queryFn: isReady
      ? async () => ({
          ...(await keyring.unseal(item, definition)),
          history: await Promise.all(
            (item.history ?? []).map((entry) => openEntry(keyring, entry, t('lockedNote'))),
          ),
        })
      : skipToken,
    placeholderData: (previous, query) => (query?.queryKey[1] === item.id ? previous : undefined),
    staleTime: 'static',
    networkMode: 'always',
  });
  return data ? { ...item, ...data } : item;
}
