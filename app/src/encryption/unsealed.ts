import { differences } from '@intray/core/amending/differences';
import type { Answers } from '@intray/core/answers/answers';
import type { HistoryEntry, SubmissionSummary } from '@intray/core/api/routes/submissions';
import type { Seal } from '@intray/core/encryption/unseal';
import type { Definition } from '@intray/core/forms/schema';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDesign } from '../inboxes/designs';
import type { Keyring } from './keyring';
import { useKeyring } from './queries';

/** What a change did is worked out from the values before and after it, and not taken from whoever made it. */
async function openHistory(
  keyring: Keyring,
  item: SubmissionSummary & { history?: HistoryEntry[] },
  definition: Definition,
  ifLocked: string,
): Promise<HistoryEntry[]> {
  const valuesAt = async (amendment: string | null): Promise<Answers> =>
    (await keyring.unseal({ ...item, values: {}, amendment }, definition)).values;
  const opened: HistoryEntry[] = [];
  let previous: string | null = null;
  for (const entry of item.history ?? []) {
    if (!('ciphertext' in entry) || !entry.ciphertext) {
      opened.push(entry);
    } else if (entry.event === 'noted') {
      opened.push({
        ...entry,
        text: await keyring.openText(entry.ciphertext).catch(() => ifLocked),
      });
    } else {
      opened.push({
        ...entry,
        ...differences(await valuesAt(previous), await valuesAt(entry.ciphertext)),
      });
      previous = entry.ciphertext;
    }
  }
  return opened;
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
          history: await openHistory(keyring, item, definition, t('lockedNote')),
        })
      : skipToken,
    placeholderData: (previous, query) => (query?.queryKey[1] === item.id ? previous : undefined),
    staleTime: 'static',
    networkMode: 'always',
  });
  return data ? { ...item, ...data } : item;
}
