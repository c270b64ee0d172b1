/** Adding files to a form that is being filled in. They go up at once, while the respondent goes on. */
import type { Attachment, Slot } from '../answers/answers';
import type { Fault } from '../answers/faults';
import type { FieldOf } from '../forms/schema';
import type { Bytes } from '../outbox/entries';
import type { Outbox } from '../outbox/outbox';
import { fileFault } from '../questions/file';

export interface PickedFile extends Omit<Attachment, 'id'> {
  bytes(): Promise<Bytes>;
}

/** The share that has gone up of each file that is on its way, by id. */
export type Uploads = Readonly<Record<string, number>>;

export interface Attaching {
  attach: (slot: Slot, field: FieldOf<'file'>, files: PickedFile[]) => void;
  detach: (slot: Slot, id: string) => void;
  readFile: (id: string) => Promise<Bytes | undefined>;
}

export interface Attachments extends Attaching {
  untilUploaded: () => Promise<void>;
  /** Takes every file that was attached here off the device, but for these. */
  keepOnly: (ids: string[]) => void;
}

export interface FileHost {
  files: Outbox['files'] & {
    /** Resolves once the file is stored. `onProgress` receives undefined when the upload ends. */
    addFile(id: string, bytes: Bytes, report: (share?: number) => void): Promise<void>;
  };
  newId(): string;
  showUploads(uploads: Uploads): void;
}

interface Host extends FileHost {
  filesAt(slot: Slot): Attachment[];
  setFiles(slot: Slot, files: Attachment[], fault?: Fault): void;
}

export function createAttaching(host: Host): Attachments {
  const shares = new Map<string, number>();
  const attached: string[] = [];
  let lastUpload = Promise.resolve();

  function forget(id: string): void {
    lastUpload.then(() => host.files.remove(id)).catch(() => undefined);
  }

  function report(id: string, share: number | undefined): void {
    if (share === undefined) shares.delete(id);
    else shares.set(id, share);
    host.showUploads(Object.fromEntries(shares));
  }

  function upload(id: string, file: PickedFile): void {
    attached.push(id);
    report(id, 0);
    lastUpload = lastUpload
      .then(async () => host.files.addFile(id, await file.bytes(), (share) => report(id, share)))
      // The server then misses this file on Submit, and the respondent is asked for it again.
      .catch(() => report(id, undefined));
  }

  return {
    attach(slot, field, picked) {
      const files = [...host.filesAt(slot)];
      let firstFault: Fault | undefined;
      for (const file of picked) {
        const fault = fileFault(file, files.length + 1, field);
        firstFault ??= fault;
        if (fault) continue;
        const id = host.newId();
        files.push({ id, name: file.name, size: file.size, type: file.type });
        upload(id, file);
      }
      host.setFiles(slot, files, firstFault);
    },
    detach(slot, id) {
      host.setFiles(
        slot,
        host.filesAt(slot).filter((file) => file.id !== id),
      );
      forget(id);
    },
    readFile: (id) => host.files.read(id).catch(() => undefined),
    untilUploaded: () => lastUpload,
    keepOnly: (ids) =>
      attached
        .splice(0)
        .filter((id) => !ids.includes(id))
        .forEach(forget),
  };
}
