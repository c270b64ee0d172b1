import { createRequire } from 'node:module';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { answerCases } from '../../core/test/cases/answers';
import { conditionCases } from '../../core/test/cases/conditions';

const FOLDER = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES = createRequire(import.meta.url).resolve(`hermes-engine-cli/${FOLDER}/hermes`);

async function runOnHermes(entry: string) {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    target: 'es2016',
  });
  // This Hermes has neither classes nor block scope; Metro lowers both for phones too.
  const plugins = ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'];
  const lowered = await transformAsync(outputFiles[0].text, {
    plugins,
    configFile: false,
    compact: true,
  });
  return JSON.parse((await execa(HERMES, ['-w', '-'], { input: lowered?.code ?? '' })).stdout);
}

test("answers and conditions are decided alike on the phones' JavaScript engine", async () => {
  const cases = [...answerCases, ...conditionCases];
  const results = await runOnHermes('test/systems/hermes-cases.ts');
  expect(cases.map(({ name }, index) => [name, results[index]])).toEqual(
    cases.map(({ name, expected }) => [name, expected]),
  );
});

test('encryption runs there too', async () => {
  expect(await runOnHermes('test/systems/hermes-age.ts')).toBe('Grüße 李');
});
