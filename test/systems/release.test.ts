import { cp, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { DIST } from '../../build/folders';
import { scratchFolder } from '../../dev/scratch';
import { formWith } from '../support/forms';
import { openOffice } from '../support/office';
import { startProduction } from '../support/production';

const release = await scratchFolder();

beforeAll(async () => {
  await cp(DIST, release, { recursive: true });
  await execa({ cwd: release })`npm install --omit=dev --prefer-offline --no-audit`;
});
afterAll(() => rm(release, { recursive: true }));

async function officeOnRelease(settings = {}) {
  const server = await startProduction(settings, release);
  onTestFinished(server.stop);
  return openOffice({ ...server, services: { settings: { DATABASE_URL: server.databaseUrl } } });
}

test('the release takes a submission and gives it out, away from the checkout', async () => {
  const {
    admin: { api },
    publish,
    submit,
  } = await officeOnRelease();
  const form = await publish();
  const item = await submit(form);
  const pdf = await api('GET /submissions/{id}/download', {
    params: item,
    query: { format: 'pdf' },
  });
  const excel = await api('POST /inboxes/{id}/export', {
    params: { id: form.inboxId },
    body: { format: 'xlsx' },
  });
  expect([pdf, excel].map(({ bytes }) => Buffer.from(bytes).toString('latin1', 0, 2))).toEqual([
    '%P',
    'PK',
  ]);
});

test('the release holds nothing from dev/ or test/', async () => {
  const folder = join(release, 'server');
  const bundles = await Promise.all(
    (await readdir(folder)).map((name) => readFile(join(folder, name), 'utf8')),
  );
  const sources = bundles.flatMap(
    (code) => code.match(/(?<=^\/\/ )[\w-]+(?=\/\S+\.tsx?$)/gm) ?? [],
  );
  expect([...new Set(sources)].filter((name) => name !== 'node_modules').sort()).toEqual([
    'core',
    'form-page',
    'server',
  ]);
});

test('without its settings it names each, and does not start', async () => {
  const env = { SECRET: '', PUBLIC_URL: '', SMTP_URL: '' };
  const { exitCode, stderr } = await execa({ cwd: release, env, reject: false })`npm start`;
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/Set SECRET[^]*Set PUBLIC_URL[^]*Set SMTP_URL/);
});

test('in a heap of 200 MB, the limits on answers, files and forms let through what is at them and refuse far more', async () => {
  const { publish, submit, upload } = await officeOnRelease({
    NODE_OPTIONS: '--max-old-space-size=200',
  });
  const many = <Thing>(length: number, make: (index: number) => Thing) =>
    Array.from({ length }, (_, index) => make(index));
  const text = (key: string, more = {}) => ({ key, type: 'text', label: { en: key }, ...more });
  const section = (key: string, fields: object[], more = {}) => ({
    ...text(key, more),
    type: 'section',
    fields,
  });
  const nested = (levels: number): object =>
    levels === 1 ? text('inner') : section(`s${levels}`, [nested(levels - 1)]);
  const form = await publish(
    formWith(
      text('text'),
      text('files', { type: 'file' }),
      section('rows', [text('cell')], { repeat: {} }),
    ),
  );

  const album = await publish(
    formWith(...['a', 'b', 'c'].map((key) => text(key, { type: 'file' }))),
  );

  const limits: Record<string, (factor: number) => Promise<unknown>> = {
    text: (factor) => submit(form, { text: 'x'.repeat(5_000 * factor) }),
    file: (factor) => upload(form, 'large', Buffer.alloc(10 * 1024 * 1024 * factor)),
    files: async (factor) =>
      submit(form, { files: await Promise.all(many(5 * factor, () => upload(form, 'a', 'a'))) }),
    answers: (factor) =>
      submit(form, { rows: many(400 * factor, () => ({ cell: 'x'.repeat(4_950) })) }),
    rows: (factor) => submit(form, { rows: many(500 * factor, () => ({ cell: 'x' })) }),
    fields: (factor) => publish(formWith(...many(2_000 * factor, (index) => text(`f${index}`)))),
    formFile: (factor) =>
      publish(
        formWith(
          ...many(250 * factor, (index) => text(`f${index}`, { help: { en: 'x'.repeat(19_900) } })),
        ),
      ),
    allFiles: async (factor) => {
      const file = () => upload(album, 'large', Buffer.alloc(10 * 1024 * 1024));
      const files = await Promise.all(many(factor === 1 ? 10 : 15, file));
      return submit(album, { a: files.slice(0, 5), b: files.slice(5, 10), c: files.slice(10) });
    },
    levels: (factor) => publish(formWith(nested(6 * factor))),
    clauses: (factor) =>
      publish(
        formWith(
          text('a'),
          text('b', {
            visibleIf: {
              any: many(199 * factor, (index) => ({
                fieldKey: 'a',
                operator: 'eq',
                value: `${index}`,
              })),
            },
          }),
        ),
      ),
  };
  const refusals: Record<string, unknown> = {};
  for (const [name, attempt] of Object.entries(limits)) {
    refusals[name] = await attempt(10).catch(
      ({ code, document }) => document.problems?.[0].code ?? code,
    );
    await expect.soft(attempt(1), name).resolves.toBeDefined();
  }
  expect(refusals).toEqual({
    text: 'too_long',
    file: 'too_large',
    files: 'too_many_files',
    answers: 'too_large',
    rows: 'too_many_rows',
    fields: 'too_many_fields',
    formFile: 'too_large',
    allFiles: 'files_too_large',
    levels: 'malformed_request',
    clauses: 'too_many_clauses',
  });
});
