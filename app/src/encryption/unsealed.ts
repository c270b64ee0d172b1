import type { HistoryEntry, SubmissionSummary } from '@intray/core/api/routes/submissions';
import type { Seal } from '@intray/core/encryption/unseal';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDesign } from '../inboxes/queries';
import type { Keyring } from './keyring';
import { useKeyring } from './queries';

async function openNote(
  keyring: Keyring,
  entry: HistoryEntry,
  ifLocked: string,
): Promise<HistoryEntry> {
  return entry.event === 'noted' && entry.ciphertext
    ? { ...entry, text: await keyring.openText(entry.ciphertext).catch(() => ifLocked) }
    : entry;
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
    queryKey: ['unsealed', item.id, item.history?.length, keyring?.wrapped],
    queryFn: isReady
      ? async () => ({
          ...(await keyring.unseal(item, definition)),
          history: await Promise.all(
            (item.history ?? []).map((entry) => openNote(keyring, entry, t('lockedNote'))),
          ),
        })
      : skipToken,
    placeholderData: (previous, query) => (query?.queryKey[1] === item.id ? previous : undefined),
    staleTime: 'static',
    networkMode: 'always',
  });
  return data ? { ...item, ...data } : item;
}
