import { mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import type { PageAssets } from './src/render';

/** Builds the page's scripts into a folder, with an assets.json that tells the server about them. */
export async function bundleFormPage(outdir: string, moreScripts: string[] = []): Promise<void> {
  const { outputFiles, metafile } = await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['src/browser/main.tsx', 'src/page.css'],
    entryNames: '[name]-[hash]',
    outdir,
    bundle: true,
    splitting: true,
    minify: true,
    format: 'esm',
    target: ['es2022', 'safari15.4'],
    metafile: true,
    write: false,
  });

  const assets: PageAssets = { styles: '', scripts: [...moreScripts] };
  for (const [path, { entryPoint, imports }] of Object.entries(metafile.outputs)) {
    if (!entryPoint?.endsWith('main.tsx')) continue;
    // Naming the shared chunks in the page saves the round trip of discovering them.
    const chunks = imports.flatMap((one) => (one.kind === 'import-statement' ? one.path : []));
    assets.scripts.push(...[...chunks, path].map((script) => `/f/assets/${basename(script)}`));
  }

  await rm(outdir, { recursive: true, force: true });
  await mkdir(outdir, { recursive: true });
  for (const { path, text } of outputFiles) {
    if (path.endsWith('.css')) assets.styles = text.trim();
    else await writeFile(path, text);
  }
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['src/embed.ts', 'src/service-worker.ts'],
    outdir,
    bundle: true,
    minify: true,
    target: 'es2020',
  });
  await writeFile(join(outdir, 'assets.json'), JSON.stringify(assets));
}
