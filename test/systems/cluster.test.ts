import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createApi, type Api } from '@intray/core/api/client';
import { execa } from 'execa';
import getPort from 'get-port';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { foundOrganisation, publishForm } from '../../dev/errands';
import { startMailCatcher } from '../../dev/mail-catcher';
import { scratchFolder } from '../../dev/scratch';
import { formWith } from '../support/forms';
import { startInstance } from '../support/production';
import { startReceiver } from '../support/receiver';
import { addWebService, onSubmit, setStatus } from '../support/workflows';
import { startNginx, startPostgres, startS3 } from './cluster-servers';

const COUNT = 20_000;
const entries = Array.from({ length: COUNT }, (_, index) => ({
  id: randomUUID(),
  // One in ten has a web call and a timer, and one in fifty a file.
  isUrgent: index % 10 === 0,
  fileId: index % 50 === 0 ? randomUUID() : undefined,
}));
type Entry = (typeof entries)[number];

async function eachOf(list: Entry[], work: (entry: Entry) => Promise<unknown>) {
  const queue = list.values();
  await Promise.all(
    Array.from({ length: 32 }, async () => {
      for (const entry of queue) await work(entry);
    }),
  );
}

async function publishUrgentForm(api: Api, backEndUrl: string) {
  const condition = { fieldKey: 'urgent', operator: 'notEmpty' } as const;
  const call = (await addWebService(api, backEndUrl))();
  return publishForm(api, {
    ...formWith(
      { key: 'name', type: 'text', label: { en: 'Name' } },
      { key: 'urgent', type: 'text', label: { en: 'Why is it urgent?' } },
      { key: 'files', type: 'file', label: { en: 'Files' } },
    ),
    workflow: {
      states: ['received', 'waiting', 'late'].map((key) => ({
        key,
        label: { en: key },
        colour: '#0f766e',
        isInitial: key === 'received',
      })),
      triggers: [
        { ...onSubmit(setStatus('waiting'), call), condition },
        {
          id: 'timer',
          kind: 'timer',
          fromState: 'waiting',
          delayMinutes: 1,
          actions: [setStatus('late')],
        },
      ],
    },
  });
}

async function submit(api: Api, form: { id: string }, { id, isUrgent, fileId }: Entry) {
  if (fileId)
    await api('PUT /public/forms/{id}/files/{fileId}', {
      params: { id: form.id, fileId },
      body: Buffer.from(fileId),
    });
  const files = fileId && [{ id: fileId, name: 'id.txt', size: fileId.length, type: 'text/plain' }];
  const values = { name: id, urgent: isUrgent ? 'Water' : '', files };
  const body = { id, version: 1, language: 'en', values };
  return (await api('POST /public/forms/{id}/submissions', { params: form, body })).reference;
}

test('three instances behind nginx lose and repeat nothing through crashes, and their backup restores', async () => {
  const [postgres, createBucket, mail] = await Promise.all([
    startPostgres(),
    startS3(),
    startMailCatcher(),
  ]);
  onTestFinished(() => mail.close());
  const [DATABASE_URL, bucket] = [
    await postgres.createDatabase('live'),
    await createBucket('live'),
  ];
  const [front, ...ports] = await Promise.all(
    [0, 1, 2, 3].map(() => getPort({ host: '127.0.0.1' })),
  );
  const settings = {
    DATABASE_URL,
    SMTP_URL: mail.url,
    PUBLIC_URL: `http://127.0.0.1:${front}`,
    ...bucket.settings,
  };
  // They start together, on an empty database.
  const instances = await Promise.all(
    ports.map((port) => startInstance({ ...settings, PORT: String(port) })),
  );
  for (const instance of instances) onTestFinished(() => instance.end('SIGKILL'));
  await startNginx(front, ports);

  const transport = (path: string, request?: RequestInit) =>
    fetch(settings.PUBLIC_URL + path, request);
  const references = new Map<string, string>();
  const delivered = new Set<string>();
  await using backEnd = await startReceiver((response, { headers }) => {
    const key = headers['idempotency-key'];
    const isFirstTry =
      backEnd.requests.filter((other) => other.headers['idempotency-key'] === key).length === 1;
    if (isFirstTry && references.size < 8_000 && references.size % 2_000 < 500)
      return response.destroy();
    delivered.add(key);
    return response.end();
  });
  const admin = await foundOrganisation({ transport, mail }, 'admin@example.org', 'Example');
  const form = await publishUrgentForm(admin.api, backEnd.url);
  const send = async (entry: Entry) =>
    references.set(entry.id, await submit(createApi(transport), form, entry));
  const untilSent = (count: number) =>
    vi.waitUntil(() => references.size >= count, { timeout: 200_000 });

  // Like the outbox, these senders try again until they have a reference.
  await Promise.all([
    eachOf(entries.slice(0, 15_000), (entry) =>
      vi.waitFor(() => send(entry), { timeout: 60_000, interval: 200 }),
    ),
    untilSent(2_000).then(() => instances[0].restart('SIGKILL')),
    untilSent(5_000).then(() => instances[1].restart('SIGKILL')),
    untilSent(8_000).then(postgres.crashAndRestart),
    untilSent(11_000).then(() => instances[2].restart('SIGKILL')),
  ]);

  // These try only once, during a rolling restart.
  let isRestarting = true;
  const restartInTurn = async () => {
    for (const instance of instances) await instance.restart('SIGTERM');
    isRestarting = false;
  };

  const keepExporting = async () => {
    const body = { format: 'csv', ids: [entries[0].id] };
    while (isRestarting)
      await admin.api('POST /inboxes/{id}/export', { params: { id: form.inboxId }, body });
  };
  await Promise.all([eachOf(entries.slice(15_000), send), keepExporting(), restartInTurn()]);

  const sql = new pg.Client(DATABASE_URL);
  await sql.connect();
  onTestFinished(() => sql.end());
  const stored = await sql.query({
    text: 'select id, reference from submissions',
    rowMode: 'array',
  });
  expect(Object.fromEntries(stored.rows)).toEqual(Object.fromEntries(references));
  const numbers = [...references.values()].map((reference) => Number(reference.slice(-6)));
  expect(numbers.sort((a, b) => a - b)).toEqual(entries.map((_, index) => index + 1));

  const tally = `select event->>'event' as event, count(*)::int as times, count(distinct submission_id)::int as items
    from history where event @> '{"event": "timerFired"}' or event @> '{"event": "called", "ok": true}' group by 1 order by 1`;
  await expect
    .poll(async () => (await sql.query(tally)).rows, { timeout: 150_000, interval: 1_000 })
    .toEqual(
      ['called', 'timerFired'].map((event) => ({ event, times: COUNT / 10, items: COUNT / 10 })),
    );
  expect(delivered.size).toBe(COUNT / 10);

  const [backup, copy] = [await scratchFolder(), await createBucket('copy')];
  onTestFinished(() => rm(backup, { recursive: true }));
  const restored = {
    DATABASE_URL: await postgres.createDatabase('copy'),
    PORT: String(await getPort()),
  };
  const script = (name: string, env: object) =>
    execa({ env: { ...env, AWS_CA_BUNDLE: undefined } })`sh docs/operations/${name}.sh ${backup}`;
  await script('backup', { DATABASE_URL, FILES: bucket.forRclone });
  await script('restore', { ...restored, FILES: copy.forRclone });
  const successor = await startInstance({ ...settings, ...copy.settings, ...restored });
  onTestFinished(() => successor.end('SIGKILL'));

  const api = createApi(
    (path, request) => fetch(`http://127.0.0.1:${restored.PORT}${path}`, request),
    admin.token,
  );
  await eachOf(entries, async ({ id, fileId }) => {
    expect(await api('GET /submissions/{id}', { params: { id } })).toMatchObject({
      reference: references.get(id),
      values: { name: id },
    });
    if (!fileId) return;
    const { bytes } = await api('GET /submissions/{id}/files/{fileId}', { params: { id, fileId } });
    expect(Buffer.from(bytes).toString()).toBe(fileId);
  });
});
