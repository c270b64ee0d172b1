import { rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import type { PageAssets } from './src/render';

const BROWSERS = ['es2022', 'safari15.4'];
const COMMON = { absWorkingDir: import.meta.dirname, bundle: true, minify: true };

/** Each page is built by itself, so that neither is cut into pieces for the other's sake. Gives the scripts to name in the page. */
async function bundleScript(entry: string, outdir: string): Promise<string[]> {
  const { metafile } = await build({
    ...COMMON,
    entryPoints: [entry],
    entryNames: '[name]-[hash]',
    outdir,
    splitting: true,
    format: 'esm',
    target: BROWSERS,
    metafile: true,
  });
  // Naming the shared chunks in the page saves the round trip of discovering them.
  return Object.entries(metafile.outputs)
    .filter(([, { entryPoint }]) => entryPoint === entry)
    .flatMap(([path, { imports }]) => [
      ...imports.flatMap((one) => (one.kind === 'import-statement' ? one.path : [])),
      path,
    ])
    .map((script) => `/f/assets/${basename(script)}`);
}

/** Builds the pages' scripts into a folder, with an assets.json that tells the server about them. */
export async function bundleFormPage(outdir: string, moreScripts: string[] = []): Promise<void> {
  await rm(outdir, { recursive: true, force: true });
  const { outputFiles } = await build({
    ...COMMON,
    entryPoints: ['src/page.css'],
    target: BROWSERS,
    write: false,
  });
  const assets: PageAssets = {
    styles: outputFiles.map(({ text }) => text.trim()).join(''),
    scripts: [...moreScripts, ...(await bundleScript('src/browser/main.tsx', outdir))],
    caseScripts: [...moreScripts, ...(await bundleScript('src/browser/case.tsx', outdir))],
  };
  await build({
    ...COMMON,
    entryPoints: ['src/embed.ts', 'src/service-worker.ts'],
    outdir,
    target: 'es2020',
  });
  await writeFile(join(outdir, 'assets.json'), JSON.stringify(assets));
}
