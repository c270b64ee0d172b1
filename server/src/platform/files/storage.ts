import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { access, constants, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { blame } from '../startup-error';

/** Paths are made of ids only, as in `orgs/{orgId}/files/{id}`. */
export interface FileStorage {
  /** Resolves once the file is safely stored. */
  write(path: string, content: Uint8Array): Promise<void>;
  read(path: string): Promise<Readable>;
  remove(path: string): Promise<void>;
}

export async function folderStorage(root: string): Promise<FileStorage> {
  await mkdir(root, { recursive: true })
    .then(() => access(root, constants.W_OK))
    .catch(blame('FILES_DIR'));
  return {
    async write(path, content) {
      const target = join(root, path);
      const partial = `${target}.${randomUUID()}.partial`;
      await mkdir(dirname(target), { recursive: true });
      const handle = await open(partial, 'wx', 0o600);
      await handle
        .writeFile(content)
        .then(() => handle.sync())
        .finally(() => handle.close());
      await rename(partial, target);
      // The new name is safe once its folder is. Windows cannot flush a folder.
      if (process.platform === 'win32') return;
      const folder = await open(dirname(target));
      await folder.sync().finally(() => folder.close());
    },
    async read(path) {
      const stream = createReadStream(join(root, path));
      await once(stream, 'open');
      return stream;
    },
    remove: (path) => rm(join(root, path), { force: true }),
  };
}
