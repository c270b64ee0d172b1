import type { PublicForm } from '../api/routes/respondents';
import type { Draft, DraftStore } from '../filling/draft';
import type { Entries } from '../filling/entries';
import type { Cipher } from './cipher';

/** A draft whose answers are stored under the device's key. Saving trails the typing by one encryption. */
export async function sealedDraft(store: DraftStore, cipher: Cipher): Promise<DraftStore> {
  let latest = store.load();
  let isSealing = false;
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
      if (isUnsent()) store.save({ ...done, entries: undefined, sealed });
    }
    isSealing = false;
  }
  const isUnsent = (): boolean => Boolean(latest?.entries);

  return {
    load: () => latest,
    save(draft) {
      latest = draft;
      if (!draft?.entries) return store.save(draft);
      if (!isSealing) void sealLatest();
      return store.save({ ...draft, entries: undefined, sealed: store.load()?.sealed });
    },
  };
}

export function needsCipher(
  { definition }: Pick<PublicForm, 'definition'>,
  draft: DraftStore,
): boolean {
  return Boolean(definition.encrypted || draft.load()?.sealed);
}
