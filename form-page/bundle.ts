import { rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import type { PageAssets } from './src/render';

const BROWSER_TARGETS = ['es2022', 'safari15.4'];
const COMMON_OPTIONS = { absWorkingDir: import.meta.dirname, bundle: true, minify: true };

/**
 * Bundles one entry point and returns its script URLs. Entry points are built separately to avoid
 * extra shared chunks.
 */
async function bundleScript(entry: string, outputDirectory: string): Promise<string[]> {
  const { metafile } = await build({
    ...COMMON_OPTIONS,
    entryPoints: [entry],
    entryNames: '[name]-[hash]',
    outdir: outputDirectory,
    splitting: true,
    format: 'esm',
    target: BROWSER_TARGETS,
    metafile: true,
  });
  // Listing statically imported chunks in the HTML saves a round trip.
  return Object.entries(metafile.outputs)
    .filter(([, { entryPoint }]) => entryPoint === entry)
    .flatMap(([path, { imports }]) => [
      ...imports.flatMap((dependency) =>
        dependency.kind === 'import-statement' ? dependency.path : [],
      ),
      path,
    ])
    .map((script) => `/f/assets/${basename(script)}`);
}

/** Bundles the pages into `outputDirectory`, with an assets.json manifest for the server. */
export async function bundleFormPage(
  outputDirectory: string,
  moreScripts: string[] = [],
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  const { outputFiles } = await build({
    ...COMMON_OPTIONS,
    entryPoints: ['src/page.css'],
    target: BROWSER_TARGETS,
    write: false,
  });
  const assets: PageAssets = {
    styles: outputFiles.map(({ text }) => text.trim()).join(''),
    scripts: [...moreScripts, ...(await bundleScript('src/browser/main.tsx', outputDirectory))],
    caseScripts: [...moreScripts, ...(await bundleScript('src/browser/case.tsx', outputDirectory))],
  };
  await build({
    ...COMMON_OPTIONS,
    entryPoints: ['src/embed.ts', 'src/service-worker.ts'],
    outdir: outputDirectory,
    target: 'es2020',
  });
  await writeFile(join(outputDirectory, 'assets.json'), JSON.stringify(assets));
}
