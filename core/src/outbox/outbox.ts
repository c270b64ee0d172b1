/**
 * Every submission leaves a device through here: stored first, then sent, oldest first. Its id makes
 * sending again harmless, so after any doubt it is simply sent again.
 */
import type { Api } from '../api/client';
import { ApiError, isRefusal, type ErrorCode, type Problem } from '../api/problems';
import type { NewSubmission } from '../api/routes/respondents';

/** How often a host calls `flush`, besides when the network returns. */
export const RESEND_INTERVAL_MS = 15_000;

/** An entry that the server keeps failing on is set aside, so that it holds up no other. */
const MOST_SERVER_FAULTS = 20;

interface AnyEntry {
  id: string;
  formId: string;
  /** Its turn among this device's entries. */
  sequence: number;
}

export interface Refusal {
  code: ErrorCode;
  problems?: Problem[];
}

type Queued = AnyEntry & { state: 'queued'; submission: NewSubmission; serverFaults?: number };

export type OutboxEntry =
  | Queued
  | (AnyEntry & { state: 'refused'; submission: NewSubmission; refusal: Refusal })
  | (AnyEntry & { state: 'sent'; reference: string });

export interface OutboxStore {
  all(): Promise<OutboxEntry[]>;
  put(entry: OutboxEntry): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface Outbox {
  /** Stores a submission and tries to send it. Rejects only if it could be neither stored nor sent. */
  submit(formId: string, submission: NewSubmission, onStored?: () => void): Promise<OutboxEntry>;
  /** Sends what is queued, until the server cannot be reached. */
  flush(): Promise<void>;
  entries(): Promise<OutboxEntry[]>;
  remove(id: string): Promise<void>;
  subscribe(listener: (entry: OutboxEntry) => void): () => void;
}

export function createOutbox(store: OutboxStore, api: Api): Outbox {
  const listeners = new Set<(entry: OutboxEntry) => void>();
  let lastFlush = Promise.resolve();

  async function entries(): Promise<OutboxEntry[]> {
    return (await store.all()).sort((one, other) => one.sequence - other.sequence);
  }

  /** The entry as it stands after one attempt. */
  async function send(entry: Queued): Promise<OutboxEntry> {
    const { submission, ...identity } = entry;
    try {
      const { reference } = await api('POST /public/forms/{id}/submissions', {
        params: { id: entry.formId },
        body: submission,
      });
      return { ...identity, state: 'sent', reference };
    } catch (error) {
      if (!(error instanceof ApiError)) return entry;
      const serverFaults = (entry.serverFaults ?? 0) + Number(error.code === 'internal_error');
      if (serverFaults < MOST_SERVER_FAULTS && !isRefusal(error)) return { ...entry, serverFaults };
      const { code, problems } = error.document;
      return { ...entry, state: 'refused', refusal: { code, problems } };
    }
  }

  async function sendQueued(): Promise<void> {
    for (const entry of await entries()) {
      const outcome = entry.state === 'queued' ? await send(entry) : entry;
      const isStuck = outcome.state === 'queued';
      if (outcome !== entry && (!isStuck || outcome.serverFaults)) await store.put(outcome);
      if (isStuck) return;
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
    async submit(formId, submission, onStored) {
      const entry: Queued = { id: submission.id, formId, sequence: 0, state: 'queued', submission };
      try {
        entry.sequence = ((await entries()).pop()?.sequence ?? 0) + 1;
        await store.put(entry);
      } catch (storageError) {
        const outcome = await send(entry);
        if (outcome.state === 'queued') throw storageError;
        return outcome;
      }
      onStored?.();
      const outcomes = await flush()
        .then(entries)
        .catch(() => []);
      return outcomes.find(({ id }) => id === entry.id) ?? entry;
    },
    flush,
    entries,
    remove: (id) => store.remove(id),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
