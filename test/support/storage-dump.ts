import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { TestServer } from './server';

/** Serialises all database rows, and the paths and contents of all stored files. */
export async function dumpStorage({
  services: { database, settings },
}: TestServer): Promise<string> {
  const dump = await database.pool.query(
    `select schema_to_xml('public', true, false, '')::text || schema_to_xml('graphile_worker', true, false, '')::text`,
  );
  const files = (await readdir(settings.FILES_DIR, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .map(async (path) => path + (await readFile(path, 'latin1')));
  return JSON.stringify([dump.rows, await Promise.all(files)]);
}
