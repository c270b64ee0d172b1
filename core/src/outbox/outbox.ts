/**
 * Every submission leaves a device through here: stored first, then sent, oldest first. Its id makes
 * sending again harmless, so after any doubt it is simply sent again.
 */
import { createNanoEvents } from 'nanoevents';
import type { Answers } from '../answers/answers';
import type { Api } from '../api/client';
import { isRefusal } from '../api/problems';
import type { TextStorage } from '../filling/draft';
import type { Bytes, OutboxEntry, OutboxStore, Parcel, Queued } from './entries';
import { answersIn, openFile, resealFile, sealEntry, sealFile, type LoadCipher } from './sealing';
import { send } from './send';

/** How often a host calls `flush`, besides when the network returns. */
export const RESEND_INTERVAL_MS = 15_000;
/** Until then, a file may belong to a draft in another tab. */
const STRAY_FILE_MINUTES = 12 * 60;
const MOST_SENT_KEPT = 200;

type Destination = Pick<Parcel, 'formId' | 'pass' | 'recipient'>;

export interface Outbox {
  /** Stores a submission and tries to send it. Rejects only if it could be neither stored nor sent. */
  submit(parcel: Parcel, onStored?: () => void): Promise<OutboxEntry>;
  /** Resolves once a file is safe: stored, or else sent. It goes up in the background; the last share is undefined. */
  attach(
    to: Destination,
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
  answersIn(parcel: Parcel): Promise<Answers>;
  /** Leaves its files, for the entry that takes its place. */
  remove(id: string): Promise<void>;
  sendAgain(id: string, pass?: string): Promise<void>;
  throwAway(id: string): Promise<void>;
  /** Calls back with all entries, soon and then whenever they may have changed. */
  watch(listener: (entries: OutboxEntry[]) => void): () => void;
}

interface Means {
  /** Once this has resolved, Submit no longer waits for the server. */
  waitForSendTimeout?: () => Promise<void>;
  cipher?: LoadCipher;
}

const NO_CIPHER: LoadCipher = () => Promise.reject(new Error('This outbox cannot encrypt'));

export function createOutbox(
  store: OutboxStore,
  apiWith: (pass?: string) => Api,
  { waitForSendTimeout, cipher = NO_CIPHER }: Means = {},
): Outbox {
  const { files } = store;
  const emitter = createNanoEvents<{ change: (entries: OutboxEntry[]) => void }>();
  /** The entries whose sender is still waiting at the Submit button. */
  const awaited = new Set<string>();
  /** In memory only: a case link grants access to the answers, and the device may be shared. */
  const caseLinks = new Map<string, string | undefined>();
  let lastFlush = Promise.resolve();
  let lastUpload: Promise<unknown> = Promise.resolve();
  let isFlushDue = false;

  async function entries(): Promise<OutboxEntry[]> {
    return (await store.all())
      .map((entry) =>
        entry.state === 'sent' ? { ...entry, caseLink: caseLinks.get(entry.id) } : entry,
      )
      .sort((candidate, other) => candidate.sequence - other.sequence);
  }

  async function announce(): Promise<void> {
    const all = (await entries().catch(() => [])).filter(({ id }) => !awaited.has(id));
    emitter.emit('change', all);
  }

  function attempt(entry: Queued): Promise<OutboxEntry> {
    async function fileToSend(id: string): Promise<Bytes | undefined> {
      const stored = await files.read(id);
      return stored && resealFile(stored, entry.recipient, cipher);
    }
    return send(apiWith(entry.pass), fileToSend, entry);
  }

  /**
   * Fetches the form's encryption key, because encryption may have been enabled after the form was
   * loaded.
   */
  async function fetchRecipient({
    formId: id,
    pass,
    recipient,
  }: Destination): Promise<string | undefined> {
    if (recipient || cipher === NO_CIPHER) return recipient;
    try {
      return (await apiWith(pass)('GET /public/forms/{id}/key', { params: { id } })).recipient;
    } catch (error) {
      // The send request that follows reports the same error.
      if (isRefusal(error)) return undefined;
      throw error;
    }
  }

  /** Rejects if the key request fails, which leaves the entry queued. */
  async function sealEntryIfRequired(entry: Queued): Promise<Queued> {
    const recipient = await fetchRecipient(entry);
    return recipient === entry.recipient ? entry : sealEntry({ ...entry, recipient }, cipher);
  }

  async function sendQueued(): Promise<void> {
    isFlushDue = false;
    for (const entry of await entries()) {
      if (entry.state !== 'queued') continue;
      const sendable = await sealEntryIfRequired(entry);
      if (sendable !== entry) await store.put(sendable);
      const outcome = await attempt(sendable);
      if (outcome.state === 'queued') return outcome.serverFaults ? store.put(outcome) : undefined;
      if (outcome.state === 'sent') {
        caseLinks.set(entry.id, outcome.caseLink);
        delete outcome.caseLink;
      }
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
      const entry = await sealEntry(
        { ...parcel, id: parcel.submission.id, sequence: 0, state: 'queued', wasDelayed: true },
        cipher,
      );
      try {
        entry.sequence = ((await entries()).pop()?.sequence ?? 0) + 1;
        await store.put(entry);
      } catch (storageError) {
        const outcome = await attempt(await sealEntryIfRequired(entry));
        if (outcome.state === 'queued') throw storageError;
        return outcome;
      }
      onStored?.();
      awaited.add(entry.id);
      const sending = lastUpload.then(flush);
      await Promise.race([sending, waitForSendTimeout?.() ?? sending]);
      awaited.delete(entry.id);
      const outcome = (await entries().catch(() => [])).find(({ id }) => id === entry.id) ?? entry;
      void announce();
      return outcome;
    },

    async attach(to, fileId, content, onProgress) {
      const body = await sealFile(content, to.recipient, cipher);
      const sending = lastUpload.then(async () =>
        apiWith(to.pass)('PUT /public/forms/{id}/files/{fileId}', {
          params: { id: to.formId, fileId },
          body: to.recipient ? body : await sealFile(content, await fetchRecipient(to), cipher),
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

    files: { ...files, read: async (id) => openFile(await files.read(id), cipher) },
    answersIn: (parcel) => answersIn(parcel, cipher),
    flush,
    entries,
    async remove(id) {
      if (await refusedEntry(id)) await store.remove(id).then(announce);
    },
    watch(listener) {
      const unsubscribe = emitter.on('change', listener);
      void announce();
      return unsubscribe;
    },
  };
}
