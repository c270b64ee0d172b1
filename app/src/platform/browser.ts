import type { OutboxEntry } from '@intray/core/outbox/outbox';
import { getDocumentAsync } from 'expo-document-picker';
import { createStore, del, set, values } from 'idb-keyval';
import { v4 as uuid } from 'uuid';
import { servicesEverywhere } from './everywhere';
import type { Services } from './services';

export function browserServices(): Services {
  return {
    ...servicesEverywhere(location.origin),
    storage: sessionStorage,
    outboxOf(userId) {
      const store = createStore(`intray-outbox-${userId}`, 'outbox');
      return {
        all: () => values<OutboxEntry>(store),
        put: (entry) => set(entry.id, entry, store),
        remove: (id) => del(id, store),
      };
    },
    watchConnection(listener) {
      const watching = new AbortController();
      for (const event of ['online', 'offline']) {
        addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
      }
      return () => watching.abort();
    },
    pickFile: async (type) => (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file,
    declareLanguage: (language) => document.documentElement.setAttribute('lang', language),
    warnOnLeaving(hasUnsavedWork) {
      window.onbeforeunload = hasUnsavedWork ? (event) => event.preventDefault() : null;
    },
    newId: uuid,
  };
}
