import { draftIn, type DraftStore } from '@intray/core/filling/draft';
import { lastingStorage, tabStorage } from '@intray/device/web-storage';

/** The computer may be shared, so a draft lasts as long as its tab: longer only when offline, or when asked to. */
export function pageDraft(key: string): DraftStore {
  const [inTab, onDevice] = [draftIn(tabStorage, key), draftIn(lastingStorage, key)];
  return {
    load: () => inTab.load() ?? onDevice.load(),
    save(draft) {
      onDevice.save(draft?.isLasting || !navigator.onLine ? draft : undefined);
      return inTab.save(draft);
    },
  };
}
