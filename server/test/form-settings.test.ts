import { randomUUID } from 'node:crypto';
import { createApi } from '@intray/core/api/client';
import { colord } from 'colord';
import { expect } from 'vitest';
import { latestCode } from '../../dev/errands';
import { claimAnswers, claimForm } from '../../test/support/forms';
import { newAddress } from '../../test/support/office';
import type { TestServer } from '../../test/support/server';
import { outcomeOf, test, times } from './support';

const newBody = () => ({ id: randomUUID(), version: 1, language: 'en', values: claimAnswers });

async function signInTo(server: TestServer, params: { id: string }, email: string) {
  await server.api('POST /auth/code', { body: { email } });
  const { token } = await server.api('POST /public/forms/{id}/sign-in', {
    params,
    body: { email, code: latestCode(server.mail, email) },
  });
  return createApi(server.transport, token);
}

test('a quota holds when submissions race on two instances', async ({
  server,
  serverWith,
  office,
}) => {
  const instances = [
    server,
    await serverWith({ settings: { DATABASE_URL: server.services.settings.DATABASE_URL } }),
  ];
  const params = await office.publish({ ...claimForm, settings: { maxSubmissions: 25 } });
  const outcomes = await times(80, (index) =>
    outcomeOf(
      instances[index % 2].api('POST /public/forms/{id}/submissions', { params, body: newBody() }),
    ),
  );
  expect(outcomes.sort()).toEqual([...Array(55).fill('form_full'), ...Array(25).fill('ok')]);
});

test('a form opens and closes by the clock', async ({ server, office }) => {
  const inMinutes = (minutes: number) =>
    new Date(server.clock.now().getTime() + minutes * 60_000).toISOString();
  const form = await office.publish({
    ...claimForm,
    settings: { opensAt: inMinutes(10), closesAt: inMinutes(20) },
  });
  for (const expected of ['not_open_yet', 'ok', 'form_closed']) {
    expect(await outcomeOf(office.submit(form))).toBe(expected);
    await server.clock.advance(10);
  }
});

test('a confirmed address is recorded, and its token opens nothing else', async ({
  server,
  office,
}) => {
  const [params, other] = await times(2, () =>
    office.publish({ ...claimForm, settings: { access: 'email' } }),
  );
  const api = await signInTo(server, params, office.admin.email);
  const body = newBody();
  await api('POST /public/forms/{id}/submissions', { params, body });

  expect((await office.admin.api('GET /submissions/{id}', { params: body })).respondent).toEqual({
    email: office.admin.email,
  });
  expect(await outcomeOf(office.submit(params))).toBe('not_signed_in');
  expect(
    await outcomeOf(api('POST /public/forms/{id}/submissions', { params: other, body: newBody() })),
  ).toBe('not_signed_in');
  expect(await outcomeOf(api('GET /inboxes'))).toBe('not_signed_in');
});

test("a members' form shows its fields to members only", async ({ server, office }) => {
  const params = await office.publish({ ...claimForm, settings: { access: 'members' } });
  expect(await (await fetch(`${server.url}/f/${params.id}`)).text()).not.toContain('Policy number');
  expect(await outcomeOf(signInTo(server, params, newAddress()))).toBe('forbidden');
  const member = await office.hire(undefined);
  expect(
    await outcomeOf(member.api('POST /public/forms/{id}/submissions', { params, body: newBody() })),
  ).toBe('ok');
});

test('a form with submissions is archived instead of deleted, and can be restored', async ({
  office,
}) => {
  const { api } = office.admin;
  const [used, unused] = await times(2, () => office.publish());
  await office.submit(used);
  expect(await api('DELETE /forms/{id}', { params: unused })).toEqual({ outcome: 'deleted' });
  expect(await api('DELETE /forms/{id}', { params: used })).toEqual({ outcome: 'archived' });
  expect(await outcomeOf(office.submit(used))).toBe('form_closed');
  await api('POST /forms/{id}/restore', { params: used });
  expect(await outcomeOf(office.submit(used))).toBe('ok');
});

test.for(['#ffff00', '#000000', '#ffffff'])(
  'the colour %s is made readable on light and dark',
  async (colour, { server, office }) => {
    await office.admin.api('PUT /organisation', {
      body: { name: 'Office', defaultLanguage: 'en', languages: [], timeZone: 'UTC', colour },
    });
    const { accent } = (
      await server.api('GET /public/forms/{id}', { params: await office.publish() })
    ).organisation;
    expect(
      Math.min(colord(accent.light).contrast('#ffffff'), colord(accent.dark).contrast('#171d26')),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

test('an SVG is no logo', async ({ office }) => {
  expect(
    await outcomeOf(office.admin.api('PUT /organisation/logo', { body: Buffer.from('<svg/>') })),
  ).toBe('not_a_logo');
});

test("a translator's sheet reads back as written, with formulas and codes as text", async ({
  office,
}) => {
  const rows = [
    ['id', 'en'],
    ['label.a', '=1+1'],
    ['label.b', '01067\n李'],
  ];
  const { bytes } = await office.admin.api('POST /text-sheets', { body: { name: 'Claim', rows } });
  expect(await office.admin.api('POST /text-sheets/reading', { body: bytes })).toEqual({ rows });
  expect(
    await outcomeOf(
      office.admin.api('POST /text-sheets/reading', { body: Buffer.from('no sheet') }),
    ),
  ).toBe('unreadable_file');
});
