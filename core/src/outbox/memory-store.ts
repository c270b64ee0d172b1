import type { Bytes, OutboxEntry, OutboxStore } from './entries';

/** An outbox store that forgets all when it is dropped, for trying a form out. */
export function memoryStore(): OutboxStore {
  const entries = new Map<string, OutboxEntry>();
  const files = new Map<string, Bytes>();
  return {
    all: () => Promise.resolve([...entries.values()]),
    put: (entry) => Promise.resolve(void entries.set(entry.id, entry)),
    remove: (id) => Promise.resolve(void entries.delete(id)),
    files: {
      olderThan: () => Promise.resolve([...files.keys()]),
      read: (id) => Promise.resolve(files.get(id)),
      write: (id, bytes) => Promise.resolve(void files.set(id, bytes)),
      remove: (id) => Promise.resolve(void files.delete(id)),
    },
  };
}
