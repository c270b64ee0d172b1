import { draftIn, type DraftStore } from '@intray/core/filling/draft';
import { lastingStorage, tabStorage } from '@intray/device/web-storage';

/** The computer may be shared, so a draft lasts as long as its tab: longer only when offline, or when asked to. */
export function pageDraft(key: string): DraftStore {
  const [inTab, onDevice] = [draftIn(tabStorage, key), draftIn(lastingStorage, key)];
  return {
    load() {
      const draft = inTab.load() ?? onDevice.load();
      inTab.save(draft);
      return draft;
    },
    save(draft) {
      const isThisTabs = lastingStorage.getItem(key) === tabStorage.getItem(key);
      if (draft?.isLasting || (draft && !navigator.onLine)) onDevice.save(draft);
      else if (isThisTabs) onDevice.save(undefined);
      return inTab.save(draft);
    },
  };
}
