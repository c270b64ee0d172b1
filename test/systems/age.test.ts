import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { cipherOf } from '@intray/device/age';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { ROOT } from '../../build/folders';

test('the age command opens what we seal, with the recovery sheet as it is', async () => {
  const sheet = join(ROOT, 'test/sealed/recovery-sheet.txt');
  const cipher = await cipherOf(/^AGE.*/m.exec(await readFile(sheet, 'utf8'))?.[0] ?? '');
  const content = 'Grüße 李 '.repeat(20_000);
  const { stdout } = await execa('age', ['--decrypt', '-i', sheet], {
    input: Buffer.from(await cipher.sealText(content), 'base64'),
  });
  expect(stdout).toBe(content);
});
