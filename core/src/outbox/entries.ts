import type { Answers } from '../answers/answers';
import type { ErrorCode, Problem } from '../api/problems';
import type { NewSubmission } from '../api/routes/respondents';

export type Bytes = Uint8Array<ArrayBuffer>;

/** A submission with all that it needs to be sent. */
export interface Parcel extends Pick<AnyEntry, 'formId' | 'title' | 'sender'> {
  submission: NewSubmission;
  fileIds: string[];
  /** For an encrypted form: the organisation's public key, and the answers that stay outside. */
  recipient?: string;
  readable?: Answers;
  /** The token of whoever signed in to the form, so that it goes out as theirs from any tab. */
  pass?: string;
}

interface AnyEntry {
  id: string;
  formId: string;
  title?: string;
  /** The address that was signed in to the form. */
  sender?: string;
  /** It could not be sent at once, so its sender may not have seen what became of it. */
  wasDelayed?: boolean;
  /** Its turn among this device's entries. */
  sequence: number;
}

export type Queued = AnyEntry & Parcel & { state: 'queued'; serverFaults?: number };

export type OutboxEntry =
  | Queued
  | (AnyEntry & Parcel & { state: 'refused'; refusal: { code: ErrorCode; problems?: Problem[] } })
  | (AnyEntry & { state: 'sent'; reference: string; caseLink?: string });

export interface OutboxStore {
  all(): Promise<OutboxEntry[]>;
  put(entry: OutboxEntry): Promise<void>;
  remove(id: string): Promise<void>;
  /** A device keeps a submission's files until it has the reference. */
  files: {
    olderThan(minutes: number): Promise<string[]>;
    read(id: string): Promise<Bytes | undefined>;
    write(id: string, bytes: Bytes): Promise<void>;
    remove(id: string): Promise<void>;
  };
}
