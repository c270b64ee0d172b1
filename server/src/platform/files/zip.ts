import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

/** A file that is read only when its turn has come. */
export interface ZipEntry {
  path: string;
  open(): Promise<Readable>;
  /** Uploads are mostly compressed already. */
  isUpload?: boolean;
}

export function entryOf(path: string, make: () => string | Uint8Array | Promise<string>): ZipEntry {
  return { path, open: async () => Readable.from([Buffer.from(await make())]) };
}

export function zipOf(entries: ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', (error: Error) => output.destroy(error));
  for (const entry of entries) {
    zip.addReadStreamLazy(entry.path, { compress: !entry.isUpload }, (give) => {
      entry.open().then(
        (stream) => {
          const release = (): unknown => stream.destroy();
          output.once('close', release);
          stream.once('error', (error) => output.destroy(error));
          give(
            null,
            stream.once('close', () => output.off('close', release)),
          );
        },
        (error: Error) => output.destroy(error),
      );
    });
  }
  zip.end();
  return output;
}
