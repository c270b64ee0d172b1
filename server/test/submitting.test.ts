import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { claimAnswers } from '../../test/support/forms';
import { openOffice } from '../../test/support/office';
import { DAY_MINUTES, outcomeOf, refusalOf, test, times } from './support';

const numberOf = ({ reference }: { reference: string }) => Number(reference.split('-')[2]);
const oneTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

test('the server cleans the answers, and drops hidden and unknown ones', async ({ office }) => {
  const sent = {
    ...claimAnswers,
    email: `${claimAnswers.email} `,
    city: 'Dres\0den',
    policeReport: 'hidden',
    other: 1,
  };
  const params = await office.submit(await office.publish(), sent);
  expect(params.reference).toMatch(/^20\d\d-CLM-000001$/);
  expect((await office.admin.api('GET /submissions/{id}', { params })).values).toEqual(
    claimAnswers,
  );
});

test('invalid answers are refused by key, and use up no reference', async ({ office }) => {
  const form = await office.publish();
  expect(
    await refusalOf(office.submit(form, { ...claimAnswers, postcode: 'x12345y', amount: 0 })),
  ).toMatchObject({
    status: 422,
    problems: [
      { key: 'postcode', code: 'pattern' },
      { key: 'amount', code: 'too_small', limit: 1 },
    ],
  });
  expect(numberOf(await office.submit(form))).toBe(1);
});

test('the same id gives the first reference for the same answers, and a conflict for others', async ({
  office,
}) => {
  const form = await office.publish();
  const first = await office.submit(form);
  const reordered = Object.fromEntries(Object.entries(claimAnswers).reverse());

  expect((await office.submit(form, reordered, { id: first.id.toUpperCase() })).reference).toBe(
    first.reference,
  );
  expect(await refusalOf(office.submit(form, { ...claimAnswers, amount: 7 }, first))).toMatchObject(
    { status: 409 },
  );
});

test('references have no gaps when repeats and refusals race on two instances and two forms', async ({
  server,
  serverWith,
  office,
}) => {
  const instances = [
    server,
    await serverWith({ settings: { DATABASE_URL: server.services.settings.DATABASE_URL } }),
  ];
  const forms = [await office.publish(), await office.publish()];

  const pairs = await times(60, async (index) => {
    const params = forms[index % 2];
    const body = { id: randomUUID(), version: 1, language: 'en', values: claimAnswers };
    const sent = instances.map(({ api }) =>
      api('POST /public/forms/{id}/submissions', { params, body }),
    );
    await outcomeOf(office.submit(params, {}));
    return (await Promise.all(sent)).map(numberOf);
  });

  expect(pairs.filter(([one, other]) => one !== other)).toEqual([]);
  expect(pairs.map(([number]) => number).sort((one, other) => one - other)).toEqual(oneTo(60));
});

test('references count per organisation, and grow past six digits', async ({ server, office }) => {
  const form = await office.publish();
  await office.submit(form);
  await sql`update reference_counters set last_number = 999999 where org_id = ${office.orgId}`.execute(
    server.services.database.acrossOrganisations,
  );
  const other = await openOffice(server);

  expect((await office.submit(form)).reference).toMatch(/-CLM-1000000$/);
  expect(numberOf(await other.submit(await other.publish()))).toBe(1);
});

test("references start again at the organisation's own midnight on New Year's Eve", async ({
  serverWith,
}) => {
  const server = await serverWith({});
  const year = new Date().getUTCFullYear() + 1;
  await server.clock.advance((Date.UTC(year, 11, 31, 22, 30) - Date.now()) / 60_000);
  const office = await openOffice(server);
  const form = await office.publish();

  expect((await office.submit(form)).reference).toBe(`${year}-CLM-000001`);
  await server.clock.advance(45);
  expect((await office.submit(form)).reference).toBe(`${year + 1}-CLM-000001`);
});

test('a replaced version takes submissions for 30 days, and knows its receipts for good', async ({
  server,
  office,
}) => {
  const form = await office.publish();
  await office.revise(form, ({ definition }) =>
    definition.pages[0].fields.push({
      key: 'extra',
      type: 'text',
      label: { en: 'Extra' },
      required: true,
    }),
  );

  await server.clock.advance(29 * DAY_MINUTES);
  const queued = await office.submit(form);
  expect(await office.admin.api('GET /submissions/{id}', { params: queued })).toMatchObject({
    version: 1,
  });
  expect(await outcomeOf(office.submit(form, claimAnswers, { version: 2 }))).toBe(
    'invalid_answers',
  );
  expect(await outcomeOf(office.submit(form, claimAnswers, { version: 3 }))).toBe('not_found');

  await server.clock.advance(DAY_MINUTES);
  expect(await outcomeOf(office.submit(form))).toBe('version_retired');
  expect(await office.submit(form, claimAnswers, queued)).toEqual(queued);
});

test('one address is slowed down past its limit', async ({ serverWith }) => {
  const office = await openOffice(await serverWith({ settings: { SUBMITS_PER_MINUTE: '2' } }));
  const form = await office.publish();
  expect((await times(3, () => outcomeOf(office.submit(form)))).sort()).toEqual([
    'ok',
    'ok',
    'too_many_requests',
  ]);
});
