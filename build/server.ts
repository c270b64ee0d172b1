import { build } from 'esbuild';
import { ROOT } from './folders';

export async function bundleServer(outdir: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/main.ts', 'server/src/index.ts'],
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    // CommonJS libraries reach Node's own modules through `require`.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
}
