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
const MOST_SENT_KEPT = 200;

export interface Outbox {
  /** Stores a submission and tries to send it. Rejects only if it could be neither stored nor sent. */
  submit(parcel: Parcel, onStored?: () => void): Promise<OutboxEntry>;
  /** Resolves once a file is safe: stored, or else sent. It goes up in the background; the last share is undefined. */
  attach(
    to: Pick<Parcel, 'formId' | 'pass'>,
    fileId: string,
    bytes: Bytes,
    onProgress: (share?: number) => void,
  ): Promise<void>;
  files: Pick<OutboxStore['files'], 'read' | 'remove'>;
  /** Sends what is queued, until the server cannot be reached. */
  flush(): Promise<void>;
  /** Removes old references, and the files that no entry names, and no draft in `drafts`. */
  sweep(...drafts: TextStorage[]): Promise<void>;
  entries(): Promise<OutboxEntry[]>;
  /** Leaves its files, for the entry that takes its place. */
  remove(id: string): Promise<void>;
  sendAgain(id: string, pass?: string): Promise<void>;
  throwAway(id: string): Promise<void>;
  /** Calls back with all entries, soon and then whenever they may have changed. */
  watch(listener: (entries: OutboxEntry[]) => void): () => void;
}

/** Once `patience` has resolved, Submit no longer waits for the server. */
export function createOutbox(
  store: OutboxStore,
  apiWith: (pass?: string) => Api,
  patience?: () => Promise<void>,
): Outbox {
  const { files } = store;
  const listeners = new Set<(entries: OutboxEntry[]) => void>();
  /** The entries whose sender is still waiting at the Submit button. */
  const awaited = new Set<string>();
  let lastFlush = Promise.resolve();
  let lastUpload: Promise<unknown> = Promise.resolve();
  let isFlushDue = false;

  async function entries(): Promise<OutboxEntry[]> {
    return (await store.all()).sort((one, other) => one.sequence - other.sequence);
  }

  async function announce(): Promise<void> {
    const all = (await entries().catch(() => [])).filter(({ id }) => !awaited.has(id));
    for (const listener of listeners) listener(all);
  }

  async function sendQueued(): Promise<void> {
    isFlushDue = false;
    for (const entry of await entries()) {
      if (entry.state !== 'queued') continue;
      const outcome = await send(apiWith(entry.pass), files, entry);
      if (outcome.state === 'queued') return outcome.serverFaults ? store.put(outcome) : undefined;
      await store.put({ ...outcome, wasDelayed: !awaited.has(entry.id) });
      if (outcome.state === 'sent') await Promise.all(entry.fileIds.map((id) => files.remove(id)));
    }
  }

  function flush(): Promise<void> {
    // If the store fails, what it holds stays queued for the next flush.
    if (!isFlushDue) lastFlush = lastFlush.then(sendQueued).then(announce, announce);
    isFlushDue = true;
    return lastFlush;
  }

  async function refusedEntry(
    id: string,
  ): Promise<Extract<OutboxEntry, { state: 'refused' }> | undefined> {
    return (await entries())
      .filter((entry) => entry.state === 'refused')
      .find((entry) => entry.id === id);
  }

  return {
    async submit(parcel, onStored) {
      const entry: Queued = {
        ...parcel,
        id: parcel.submission.id,
        sequence: 0,
        state: 'queued',
        wasDelayed: true,
      };
      try {
        entry.sequence = ((await entries()).pop()?.sequence ?? 0) + 1;
        await store.put(entry);
      } catch (storageError) {
        const outcome = await send(apiWith(entry.pass), files, entry);
        if (outcome.state === 'queued') throw storageError;
        return outcome;
      }
      onStored?.();
      awaited.add(entry.id);
      const sending = lastUpload.then(flush);
      await Promise.race([sending, patience?.() ?? sending]);
      awaited.delete(entry.id);
      const outcome = (await entries().catch(() => [])).find(({ id }) => id === entry.id) ?? entry;
      void announce();
      return outcome;
    },

    async attach({ formId: id, pass }, fileId, body, onProgress) {
      const sending = lastUpload.then(() =>
        apiWith(pass)('PUT /public/forms/{id}/files/{fileId}', {
          params: { id, fileId },
          body,
          onProgress,
        }),
      );
      lastUpload = sending.catch(() => undefined).then(() => onProgress());
      await files.write(fileId, body).catch(() => sending);
    },

    async sweep(...drafts) {
      const all = await entries();
      const named = JSON.stringify([
        all,
        drafts.map((storage) => storage.keys().map((key) => storage.getItem(key))),
      ]);
      for (const id of await files.olderThan(STRAY_FILE_MINUTES))
        if (!named.includes(id)) await files.remove(id);
      for (const { id } of all.filter(({ state }) => state === 'sent').slice(0, -MOST_SENT_KEPT))
        await store.remove(id);
    },

    async sendAgain(id, pass) {
      const entry = await refusedEntry(id);
      if (entry)
        await store.put({
          ...entry,
          state: 'queued',
          serverFaults: 0,
          wasDelayed: true,
          pass: pass ?? entry.pass,
        });
      await announce().then(flush);
    },

    async throwAway(id) {
      for (const fileId of (await refusedEntry(id))?.fileIds ?? []) await files.remove(fileId);
      await store.remove(id).then(announce);
    },

    files,
    flush,
    entries,
    async remove(id) {
      if (await refusedEntry(id)) await store.remove(id).then(announce);
    },
    watch(listener) {
      listeners.add(listener);
      void announce();
      return () => listeners.delete(listener);
    },
  };
}
