import { join } from 'node:path';
import { bundleServer } from '../build/server';
import { bundleFormPage } from '../form-page/bundle';

/** What must be bundled even when the server runs from source: the form page and the threads' script. */
export async function bundleBesideSource(
  folder: string,
  morePageScripts?: string[],
): Promise<void> {
  await Promise.all([
    bundleFormPage(join(folder, 'form-page'), morePageScripts),
    bundleServer(join(folder, 'server'), ['thread']),
  ]);
}
