import type { OutboxEntry, OutboxStore } from '@intray/core/outbox/entries';
import { createStore, del, get, set, values } from 'idb-keyval';

export function browserOutboxStore(name: string): OutboxStore {
  const entries = createStore(`${name} outbox`, 'entries');
  const files = createStore(`${name} files`, 'files');
  const times = createStore(`${name} file times`, 'times');
  return {
    all: () => values<OutboxEntry>(entries),
    put: (entry) => set(entry.id, entry, entries),
    remove: (id) => del(id, entries),
    files: {
      olderThan: async (minutes) =>
        (await values<[string, number]>(times)).flatMap(([id, time]) =>
          time < Date.now() - minutes * 60_000 ? id : [],
        ),
      read: (id) => get(id, files),
      write: (id, bytes) => set(id, [id, Date.now()], times).then(() => set(id, bytes, files)),
      remove: (id) => del(id, files).then(() => del(id, times)),
    },
  };
}
