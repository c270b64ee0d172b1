import { createApi } from '@intray/core/api/client';
import { execa } from 'execa';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../dev/databases';
import { foundOrganisation, publishForm } from '../../dev/errands';
import { claimForm } from '../support/forms';
import { startProduction, untilPrinted } from '../support/production';

test('npm start serves the site and a form, compressed', async () => {
  const server = await startProduction();
  onTestFinished(server.stop);
  const { api } = await foundOrganisation(server, 'admin@example.org', 'Town hall');
  const { id } = await publishForm(api, claimForm);

  for (const path of ['/forms', `/f/${id}`]) {
    const page = await (await fetch(server.url + path)).text();
    const script = await fetch(server.url + /src="([^"]+\.js)"/.exec(page)?.[1], {
      headers: { 'accept-encoding': 'br' },
    });
    expect(script.headers.get('content-encoding')).toBe('br');
    expect(script.headers.get('cache-control')).toContain('immutable');
    expect(await script.text()).not.toBe('');
  }
});

test('npm run dev creates its database, seeds the demo, serves the site, and ends on Ctrl-C', async () => {
  const database = await createScratchDatabase();
  await database.drop();
  onTestFinished(database.drop);
  const dev = execa('tsx', ['dev/main.ts'], {
    preferLocal: true,
    env: { DATABASE_URL: database.url, NODE_ENV: undefined },
  });
  onTestFinished(() => void dev.kill());
  const url = /http\S+/.exec(await untilPrinted(dev.stdout, 'Intray is running'))?.[0];

  const transport = (path: string, request?: RequestInit) => fetch(url + path, request);
  const email = 'clerk@example.org';
  await createApi(transport)('POST /auth/code', { body: { email } });
  const [mail] = await (
    await transport('/dev/mail', { headers: { accept: 'application/json' } })
  ).json();
  const { token } = await createApi(transport)('POST /auth/verify', {
    body: { email, code: mail.subject.slice(0, 8) },
  });
  const api = createApi(transport, token);
  expect((await api('GET /inboxes')).items.some(({ unread }) => unread > 0)).toBe(true);

  await transport('/dev/clock', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"advanceMinutes":2880}',
  });
  expect((await api('GET /me')).member?.organisation.trial?.daysLeft).toBe(28);
  expect(await (await transport('/forms')).text()).toContain('.bundle?platform=web');

  dev.kill('SIGINT');
  await dev;
  await expect(transport('/healthz')).rejects.toThrow();
});

test('npm run dev says in one sentence what to do about a database that it cannot reach', async () => {
  const env = { DATABASE_URL: `postgres://someone:hidden@127.0.0.1:${await getPort()}/intray` };
  const { exitCode, stderr } = await execa('tsx', ['dev/main.ts'], {
    preferLocal: true,
    env,
    reject: false,
  });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Cannot use PostgreSQL at .* set DATABASE_URL .*\.$/);
  expect(stderr).not.toContain('hidden');
});
