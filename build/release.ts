import { copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import root from '../package.json';
import server from '../server/package.json';
import { ROOT } from './folders';
import { UNBUNDLED } from './server';

/** The server's bundle reads fonts and WebAssembly from these. */
const READ_AS_FILES = /^(@expo-google-fonts\/|libxslt-wasm$)/;

/** Lets a folder of bundles run by itself, with only the libraries that are not in them. */
export async function writeManifest(folder: string): Promise<void> {
  const needed = Object.entries(server.dependencies).filter(
    ([name]) => UNBUNDLED.includes(name) || READ_AS_FILES.test(name),
  );
  const manifest = {
    name: root.name,
    private: true,
    type: 'module',
    engines: root.engines,
    scripts: { start: 'node server/main.js', plan: 'node server/plan.js' },
    dependencies: Object.fromEntries(needed),
  };
  // `npm install` keeps the locked versions of the listed dependencies and prunes the rest.
  await copyFile(join(ROOT, 'package-lock.json'), join(folder, 'package-lock.json'));
  await writeFile(join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
}
