import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

/** `open` is called lazily, when the entry is written. */
export interface ZipEntry {
  path: string;
  open(): Promise<Readable>;
  /** Disables compression, because most uploads are already compressed. */
  isUpload?: boolean;
}

export function createZipEntry(
  path: string,
  getContent: () => string | Uint8Array | Promise<string>,
): ZipEntry {
  return { path, open: async () => Readable.from([Buffer.from(await getContent())]) };
}

export function createZipStream(entries: ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', (error: Error) => output.destroy(error));
  for (const entry of entries) {
    zip.addReadStreamLazy(entry.path, { compress: !entry.isUpload }, (callback) => {
      entry.open().then(
        (stream) => {
          const destroyStream = (): unknown => stream.destroy();
          output.once('close', destroyStream);
          stream.once('error', (error) => output.destroy(error));
          callback(
            null,
            stream.once('close', () => output.off('close', destroyStream)),
          );
        },
        (error: Error) => output.destroy(error),
      );
    });
  }
  zip.end();
  return output;
}
