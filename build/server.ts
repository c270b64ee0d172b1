import { build } from 'esbuild';
import { ROOT } from './folders';

/** These libraries read files of their own, or share one that does. */
const UNBUNDLED = ['@fastify/swagger-ui', 'graphile-worker', 'pg'];

export async function bundleServer(outdir: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/main.ts', 'server/src/plan.ts', 'server/src/index.ts'],
    external: UNBUNDLED,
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
