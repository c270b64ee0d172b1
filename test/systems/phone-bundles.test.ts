import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { expo } from '../../build/expo';

test('the app exports for iOS, Android and the web', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'intray-export-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  // The Hermes compiler comes for x64 only.
  const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
  await expo(['export', '--platform', 'all', '--output-dir', folder, ...bytecode], {
    env: { EXPO_PUBLIC_SERVER_URL: 'https://forms.example.org' },
  });
  expect(await readdir(join(folder, '_expo/static/js'))).toEqual(['android', 'ios', 'web']);
});

test('a release configuration needs its pins', async () => {
  const env = { INTRAY_UNPINNED: '', EXPO_PUBLIC_SERVER_URL: 'https://forms.example.org' };
  const pin = `${'A'.repeat(43)}=`;
  await expect(expo(['config'], { env })).rejects.toThrow('EXPO_PUBLIC_PINS');
  const { stdout } = await expo(['config', '--type', 'introspect', '--json'], {
    env: { ...env, EXPO_PUBLIC_PINS: `${pin},${pin}` },
  });
  expect(stdout).toContain('applinks:forms.example.org');
});
