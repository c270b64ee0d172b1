import type { Entries } from './entries';

/** What a device remembers of a form between two openings. */
export interface Draft {
  language: string;
  /** Absent once the answers have moved to the outbox. */
  entries?: Entries;
  /** On an encrypted form, the entries under the device's key. */
  sealed?: string;
  fileIds?: string[];
  /** The submission id, which deduplicates a draft that is submitted from two tabs. */
  id?: string;
  step?: string;
  title?: string;
  /** The form's version when this was last changed. */
  version?: number;
  /** The respondent asked for it to outlast the tab. */
  isLasting?: boolean;
  /** The outbox entry that these answers became, or came back from. */
  outboxId?: string;
}

export interface DraftStore {
  load(): Draft | undefined;
  /** Whether it was stored. Filling in goes on where storage is full or forbidden. */
  save(draft: Draft | undefined): boolean;
}

/** The part of Web Storage that is needed; phones have the same on SQLite. */
export interface TextStorage {
  /** It stands in for storage that the browser forbids. */
  isFleeting?: boolean;
  keys(): string[];
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export function draftIn(storage: TextStorage, key: string): DraftStore {
  return {
    load: () => (JSON.parse(storage.getItem(key) ?? 'null') as Draft | null) ?? undefined,
    save(draft) {
      try {
        if (draft) storage.setItem(key, JSON.stringify(draft));
        else storage.removeItem(key);
        return !storage.isFleeting;
      } catch {
        return false;
      }
    },
  };
}
