import { diffAnswers } from '@intray/core/amending/diff';
import type { Answers } from '@intray/core/answers/answers';
import type { HistoryEntry, SubmissionSummary } from '@intray/core/api/routes/submissions';
import type { Seal } from '@intray/core/encryption/unseal';
import type { Definition } from '@intray/core/forms/schema';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDesign } from '../submissions/designs';
import type { Keyring } from './keyring';
import { useKeyring } from './queries';

/**
 * Decrypts history entries. Each diff is computed from consecutive ciphertexts, so its author
 * cannot misreport it.
 */
async function decryptHistory(
  keyring: Keyring,
  item: SubmissionSummary & { history?: HistoryEntry[] },
  definition: Definition,
  fallbackText: string,
): Promise<HistoryEntry[]> {
  const decryptValues = async (amendment: string | null): Promise<Answers> =>
    (await keyring.unseal({ ...item, values: {}, amendment }, definition)).values;
  const entries: HistoryEntry[] = [];
  let previousCiphertext: string | null = null;
  for (const entry of item.history ?? []) {
    if (!('ciphertext' in entry) || !entry.ciphertext) {
      entries.push(entry);
    } else if (entry.event === 'noted') {
      entries.push({
        ...entry,
        text: await keyring.openText(entry.ciphertext).catch(() => fallbackText),
      });
    } else {
      entries.push({
        ...entry,
        ...diffAnswers(
          await decryptValues(previousCiphertext),
          await decryptValues(entry.ciphertext),
        ),
      });
      previousCiphertext = entry.ciphertext;
    }
  }
  return entries;
}

/** Whether all of the item's values are available in plaintext on this device. */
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
          history: await decryptHistory(keyring, item, definition, t('lockedNote')),
        })
      : skipToken,
    placeholderData: (previousCiphertext, query) =>
      query?.queryKey[1] === item.id ? previousCiphertext : undefined,
    staleTime: 'static',
    networkMode: 'always',
  });
  return data ? { ...item, ...data } : item;
}
