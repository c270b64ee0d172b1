/** `npm run build`: the production bundles, in dist/. */
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleFormPage } from '../form-page/bundle';
import { compressFolder } from './compress';
import { expo } from './expo';
import { DIST } from './folders';
import { writeManifest } from './release';
import { bundleServer } from './server';

const site = join(DIST, 'site');
const formPage = join(DIST, 'form-page');

await rm(DIST, { recursive: true, force: true });
await Promise.all([
  bundleServer(join(DIST, 'server')),
  bundleFormPage(formPage).then(() => compressFolder(formPage)),
  expo(['export', '--platform', 'web', '--output-dir', site]).then(() => compressFolder(site)),
]);
await writeManifest(DIST);
console.log('Built the server, the management site and the form page into dist/.');
