import type { Api } from '@intray/core/api/client';
import type { ItemCommand } from '@intray/core/api/commands';
import type { InboxFilter } from '@intray/core/api/routes/desk';
import type { Submission, SubmissionSummary } from '@intray/core/api/routes/submissions';
import { dayAfter } from '@intray/core/calendar/days';
import { dayIn } from '@intray/core/calendar/time-zones';
import { findField } from '@intray/core/forms/fields';
import type { FieldOf } from '@intray/core/forms/schema';
import type { Trigger } from '@intray/core/workflow/schema';
import fc from 'fast-check';
import { expect } from 'vitest';
import { claimAnswers } from '../../test/support/forms';
import { openOffice } from '../../test/support/office';
import { claimWith } from '../../test/support/workflows';
import { test, times } from './support';

/** Every item that matches, read in pages of two. */
async function listed(api: Api, id: string, filter: InboxFilter) {
  const items: SubmissionSummary[] = [];
  let cursor: string | undefined;
  do {
    const page = await api('GET /inboxes/{id}/submissions', {
      params: { id },
      query: { ...filter, limit: 2, cursor },
    });
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}

const bulk = async (api: Api, items: { id: string }[], command: ItemCommand) =>
  (await api('POST /submissions/bulk', { body: { items, command } })).items.map(
    ({ refusal }) => refusal,
  );

test('an inbox sorts each column by its type, also one that was added later, and finds parts of words', async ({
  office,
}) => {
  const { api } = office.admin;
  const { form, inbox } = await office.department('Claims');
  for (const [lastName, amount] of [
    ['Zander', 9],
    ['Ärger', 1500.5],
    ['müller-Lüdenscheidt', 80],
  ]) {
    await office.submit(form, {
      ...claimAnswers,
      lastName,
      amount,
      birthDate: amount === 9 ? '1971-02-03' : '1980-01-01',
    });
  }
  await api('PUT /inboxes/{id}', {
    params: inbox,
    body: { name: 'Claims', groupIds: [], columns: ['lastName', 'amount'] },
  });
  const amounts = async (filter: InboxFilter) =>
    (await listed(api, inbox.id, filter)).map(({ values }) => values.amount);

  expect(await amounts({ sort: 'values.amount' })).toEqual([9, 80, 1500.5]);
  expect(await amounts({ sort: '-values.lastName' })).toEqual([9, 80, 1500.5]);
  expect(await amounts({ sort: '-status' })).toEqual([1500.5, 80, 9]);
  for (const sort of ['reference', 'received', 'form'])
    expect(await amounts({ sort })).toEqual([9, 1500.5, 80]);
  for (const [q, found] of [
    ['LUDEN giul', [80]],
    ['m-000002', [1500.5]],
    ['€1,500.50', [1500.5]],
    ['3.2.1971', [9]],
    ['za', [9]],
    ['%', []],
    ['nobody', []],
  ] as const) {
    expect([q, await amounts({ q })]).toEqual([q, found]);
  }
});

test('counts, filters and charts equal a plain recount after random events', async ({
  server,
  office,
}) => {
  const { api } = office.admin;
  const timer: Trigger = {
    id: 'late',
    kind: 'timer',
    fromState: 'review',
    delayMinutes: 600,
    actions: [],
  };
  const { form, inbox } = await office.department('Claims', claimWith(timer));
  const other = await office.department('Other');
  const command = fc.constantFrom<ItemCommand>(
    { kind: 'claim' },
    { kind: 'release' },
    { kind: 'unread' },
    { kind: 'press', triggerId: 'approve' },
    { kind: 'move', inboxId: other.inbox.id },
  );
  const steps = fc.sample(
    fc.record({
      cents: fc.integer({ min: 100, max: 200_000 }),
      claimType: fc.constantFrom('water', 'fire'),
      command,
      target: fc.nat(),
      minutes: fc.nat(500),
    }),
    40,
  );
  const today = () => dayIn('Europe/Berlin', server.clock.now());
  const from = dayAfter(today(), -2);
  const analyse = () =>
    api('GET /analysis/{id}', { params: form, query: { from, to: dayAfter(today()) } });
  const sent = [];
  for (const step of steps) {
    sent.push(
      await office.submit(form, {
        ...claimAnswers,
        claimType: step.claimType,
        amount: step.cents / 100,
      }),
    );
    await server.clock.advance(step.minutes);
    if (step.target % 2) await analyse();
    await bulk(api, [sent[step.target % sent.length]], step.command);
  }

  const all = await Promise.all(sent.map((params) => api('GET /submissions/{id}', { params })));
  const here = all.filter(({ inboxId }) => inboxId === inbox.id);
  const open = here.filter(({ status }) => status !== 'approved');
  const isLate = ({ status, submittedAt }: Submission) =>
    status === 'review' && Date.parse(submittedAt) + 600 * 60_000 <= server.clock.now().getTime();
  expect(await api('GET /inboxes/{id}/counts', { params: inbox })).toEqual({
    recheck: 0,
    open: open.length,
    mine: open.filter(({ assignee }) => assignee).length,
    unread: here.filter(({ unread }) => unread).length,
    overdue: here.filter(isLate).length,
    failed: 0,
  });
  expect(
    await listed(api, inbox.id, { answer: 'claimType:fire', assignee: 'none', sort: 'summary' }),
  ).toHaveLength(
    here.filter(({ values, assignee }) => values.claimType === 'fire' && !assignee).length,
  );

  const { statuses, choices, numbers, stays, total } = await analyse();
  const reviewed = all.filter(
    ({ status, values }) => status === 'approved' && Number(values.amount) > 1000,
  );
  const seconds = reviewed.map(
    ({ history, submittedAt }) =>
      (Date.parse(history.findLast(({ event }) => event === 'statusChanged')?.at ?? '') -
        Date.parse(submittedAt)) /
      1000,
  );
  expect(total).toBe(40);
  for (const { key, count } of statuses)
    expect(count).toBe(all.filter(({ status }) => status === key).length);
  for (const { key, count } of choices[0].options)
    expect(count).toBe(steps.filter(({ claimType }) => claimType === key).length);
  expect(numbers[0]).toMatchObject({
    key: 'amount',
    sum: steps.reduce((sum, { cents }) => sum + cents, 0) / 100,
  });
  expect(stays.find(({ key }) => key === 'review')?.meanSeconds).toBeCloseTo(
    seconds.reduce((sum, one) => sum + one) / seconds.length,
  );
});

test("days are the organisation's across a clock change, and an option that a later version dropped still counts", async ({
  serverWith,
}) => {
  let now = new Date('2027-03-27T22:30:00Z');
  const office = await openOffice(await serverWith({ services: { clock: { now: () => now } } }));
  const { api } = office.admin;
  const moveTo = (timeZone: string) =>
    api('PUT /organisation', {
      body: { name: 'Example', defaultLanguage: 'en', languages: ['en'], timeZone },
    });
  await moveTo('Europe/Berlin');
  const form = await office.publish();
  await office.submit(form);
  now = new Date('2027-03-28T22:30:00Z');
  await office.submit(form);
  await office.revise(form, ({ definition }) => {
    const field = findField(definition, 'claimType')?.field as FieldOf<'choice'>;
    field.options = field.options.filter(({ value }) => value !== 'water');
  });
  const analyse = () =>
    api('GET /analysis/{id}', { params: form, query: { from: '2027-03-27', to: '2027-03-29' } });

  const { days, choices } = await analyse();
  expect(days.map(({ count }) => count)).toEqual([1, 0, 1]);
  expect(choices[0].options.at(-1)).toMatchObject({ key: 'water', count: 2 });
  expect(await listed(api, form.inboxId, { from: '2027-03-28', to: '2027-03-28' })).toEqual([]);
  await moveTo('UTC');
  expect((await analyse()).days.map(({ count }) => count)).toEqual([1, 1, 0]);
});

test("a bulk command gives each item's own result, and touches none in someone else's inbox", async ({
  office,
}) => {
  const form = await office.publish();
  const clerk = await office.hire('Processor');
  const [free, taken, changed] = await times(3, () => office.submit(form));
  const foreign = await office.submit((await office.department('Secret')).form);
  await bulk(office.admin.api, [taken], { kind: 'claim' });

  const refusals = await bulk(clerk.api, [free, taken, { ...changed, revision: 9 }, foreign], {
    kind: 'press',
    triggerId: 'approve',
    comment: 'Checked',
  });
  expect(refusals).toEqual([null, 'claimed', 'stale_revision', 'not_found']);
  expect((await clerk.api('GET /submissions/{id}', { params: free })).history[1]).toMatchObject({
    comment: 'Checked',
  });
  expect(await bulk(office.admin.api, [foreign], { kind: 'assign', userId: clerk.id })).toEqual([
    'cannot_read',
  ]);
  expect(await listed(clerk.api, form.inboxId, { q: foreign.reference })).toEqual([]);
});

test('the feed waits for a change that began earlier and commits later', async ({
  server,
  office,
}) => {
  const form = await office.publish();
  const [slow, quick] = await times(2, () => office.submit(form));
  await office.submit((await office.department('Secret')).form);
  const { api } = await office.hire('Processor');
  let cursor: string | undefined;
  const seen: string[] = [];
  async function follow() {
    const { items, next } = await api('GET /changes', { query: { cursor } });
    cursor = next;
    seen.push(...items.map(({ id }) => id));
    return seen;
  }
  await expect.poll(follow, { timeout: 20_000 }).toHaveLength(2);

  const open = await server.services.database.pool.connect();
  await open.query('begin');
  await open.query('update submissions set changed_in = pg_current_xact_id() where id = $1', [
    slow.id,
  ]);
  await api('POST /submissions/{id}/note', { params: quick, body: { text: 'Rang her' } });
  const meanwhile = (await follow()).length;
  await open.query('commit').finally(() => open.release());
  await expect.poll(follow, { timeout: 20_000 }).toHaveLength(4);
  expect([meanwhile, ...seen.slice(2)]).toEqual([2, slow.id, quick.id]);
});
