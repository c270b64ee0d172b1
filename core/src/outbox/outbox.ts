/**
 * Every submission leaves a device through here: stored first, then sent, oldest first. Its id makes
 * sending again harmless, so after any doubt it is simply sent again.
 */
import type { Api } from '../api/client';
import type { TextStorage } from '../filling/draft';
import type { Bytes, OutboxEntry, OutboxStore, Parcel, Queued } from './entries';
import { send } from './send';

/** How often a host calls `flush`, besides when the network returns. */
export const RESEND_INTERVAL_MS = 15_000;

/** Until then, a file may belong to a draft in another tab. */
const STRAY_FILE_MINUTES = 12 * 60;

export interface Outbox {
  /** Stores a submission and tries to send it. Rejects only if it could be neither stored nor sent. */
  submit(parcel: Parcel, onStored?: () => void): Promise<OutboxEntry>;
  /** Stores a file and tries to send it ahead. Rejects only if it could be neither stored nor sent. */
  attach(
    to: Pick<Parcel, 'formId' | 'pass'>,
    fileId: string,
    bytes: Bytes,
    onProgress: (share: number) => void,
  ): Promise<void>;
  files: Pick<OutboxStore['files'], 'read' | 'remove'>;
  /** Sends what is queued, until the server cannot be reached. */
  flush(): Promise<void>;
  /** Removes the files that were left behind: those that no entry names, and no draft in `drafts`. */
  sweep(drafts: TextStorage): Promise<void>;
  entries(): Promise<OutboxEntry[]>;
  remove(id: string): Promise<void>;
  subscribe(listener: (entry: OutboxEntry) => void): () => void;
}

export function createOutbox(store: OutboxStore, apiWith: (pass?: string) => Api): Outbox {
  const { files } = store;
  const listeners = new Set<(entry: OutboxEntry) => void>();
  let lastFlush = Promise.resolve();

  async function entries(): Promise<OutboxEntry[]> {
    return (await store.all()).sort((one, other) => one.sequence - other.sequence);
  }

  async function attempt(entry: Queued): Promise<OutboxEntry> {
    const outcome = await send(apiWith(entry.pass), files, entry);
    if (outcome.state !== 'queued' || outcome.serverFaults) await store.put(outcome);
    if (outcome.state === 'sent') await Promise.all(entry.fileIds.map((id) => files.remove(id)));
    return outcome;
  }

  async function sendQueued(): Promise<void> {
    for (const entry of await entries()) {
      const outcome = entry.state === 'queued' ? await attempt(entry) : entry;
      if (outcome.state === 'queued') return;
      // Settled entries are announced too, since another tab may have sent them.
      for (const listener of listeners) listener(outcome);
    }
  }

  function flush(): Promise<void> {
    // If the store fails, what it holds stays queued for the next flush.
    lastFlush = lastFlush.then(sendQueued).catch(() => undefined);
    return lastFlush;
  }

  return {
    async submit(parcel, onStored) {
      const entry: Queued = { ...parcel, id: parcel.submission.id, sequence: 0, state: 'queued' };
      try {
        entry.sequence = ((await entries()).pop()?.sequence ?? 0) + 1;
        await store.put(entry);
      } catch (storageError) {
        const outcome = await send(apiWith(entry.pass), files, entry);
        if (outcome.state === 'queued') throw storageError;
        return outcome;
      }
      onStored?.();
      const outcomes = await flush()
        .then(entries)
        .catch(() => []);
      return outcomes.find(({ id }) => id === entry.id) ?? entry;
    },
    async attach({ formId: id, pass }, fileId, body, onProgress) {
      const storing = files.write(fileId, body);
      const sending = apiWith(pass)('PUT /public/forms/{id}/files/{fileId}', {
        params: { id, fileId },
        body,
        onProgress,
      });
      const [stored, sent] = await Promise.allSettled([storing, sending]);
      if (stored.status === 'rejected' && sent.status === 'rejected') throw stored.reason;
    },
    async sweep(drafts) {
      const named = JSON.stringify([
        await entries(),
        drafts.keys().map((key) => drafts.getItem(key)),
      ]);
      for (const id of await files.olderThan(STRAY_FILE_MINUTES))
        if (!named.includes(id)) await files.remove(id);
    },
    files,
    flush,
    entries,
    remove: (id) => store.remove(id),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
