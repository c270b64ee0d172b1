import { mkdir, mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT } from '../build/folders';

/** A new folder inside the checkout, where bundles can find the libraries. */
export async function scratchFolder(): Promise<string> {
  await mkdir(join(ROOT, '.data'), { recursive: true });
  return mkdtemp(join(ROOT, '.data/scratch-'));
}
