import { build } from 'esbuild';
import { ROOT } from './folders';

/** These libraries read files of their own, share one that does, or are loaded only when needed. */
export const UNBUNDLED = [
  '@aws-sdk/client-s3',
  '@fastify/swagger-ui',
  'graphile-worker',
  'pg',
  'piscina',
  'quickjs-emscripten',
  'mysql2',
  'undici',
  '@myriaddreamin/typst-ts-node-compiler',
  '@resvg/resvg-wasm',
  'docx',
  'easy-template-x',
  'read-excel-file',
  'write-excel-file',
];

export async function bundleServer(
  outdir: string,
  entries = ['main', 'plan', 'index', 'thread'],
): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: entries.map((name) => `server/src/${name}.ts`),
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
