import type { OutboxEntry, OutboxStore } from '@intray/core/outbox/entries';
import { createStore, del, get, keys, set, values } from 'idb-keyval';

export function browserOutboxStore(name: string): OutboxStore {
  const entries = createStore(`${name} outbox`, 'entries');
  const files = createStore(`${name} files`, 'files');
  return {
    all: () => values<OutboxEntry>(entries),
    put: (entry) => set(entry.id, entry, entries),
    remove: (id) => del(id, entries),
    files: {
      ids: () => keys<string>(files),
      read: (id) => get(id, files),
      write: (id, bytes) => set(id, bytes, files),
      remove: (id) => del(id, files),
    },
  };
}
