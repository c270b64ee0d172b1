import type { PublicForm } from '../api/routes/respondents';
import type { Draft, DraftStore } from '../filling/draft';
import type { Entries } from '../filling/entries';
import type { Cipher } from './cipher';

/** The ids of its files stay readable, or the outbox would sweep them as strays. */
function withoutAnswers({ entries, ...draft }: Draft, sealed: string | undefined): Draft {
  const ids = JSON.stringify(entries).matchAll(/"id":"([\da-f-]{36})"/g);
  return { ...draft, sealed, fileIds: Array.from(ids, ([, id = '']) => id) };
}

/** A draft whose answers are stored under the device's key. Saving trails the typing by one encryption. */
export async function sealedDraft(store: DraftStore, cipher: Cipher): Promise<DraftStore> {
  let latest = store.load();
  let isSealing = false;
  let hasFailed = false;
  if (latest?.sealed)
    latest = {
      ...latest,
      sealed: undefined,
      entries: JSON.parse(await cipher.openText(latest.sealed).catch(() => 'null')) as
        Entries | undefined,
    };

  async function sealLatest(): Promise<void> {
    isSealing = true;
    for (let done: Draft | undefined; latest?.entries && latest !== done;) {
      done = latest;
      const sealed = await cipher.sealText(JSON.stringify(done.entries));
      // It may have been sent or discarded meanwhile.
      if (isUnsent()) store.save(withoutAnswers(done, sealed));
    }
    isSealing = hasFailed = false;
  }
  const isUnsent = (): boolean => Boolean(latest?.entries);

  return {
    load: () => latest,
    save(draft) {
      latest = draft;
      if (!draft?.entries) return store.save(draft);
      if (!isSealing)
        sealLatest().catch(() => {
          isSealing = false;
          hasFailed = true;
        });
      return store.save(withoutAnswers(draft, store.load()?.sealed)) && !hasFailed;
    },
  };
}

export function needsCipher(
  { definition }: Pick<PublicForm, 'definition'>,
  draft: DraftStore,
): boolean {
  return Boolean(definition.encrypted || draft.load()?.sealed);
}
