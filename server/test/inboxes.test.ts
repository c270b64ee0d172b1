import { expect } from 'vitest';
import { claimAnswers } from '../../test/support/forms';
import { outcomeOf, test, times } from './support';

test('pages hold every item once, newest first, even those of one instant', async ({ office }) => {
  const form = await office.publish();
  const references = (await times(25, () => office.submit(form))).map(({ reference }) => reference);

  const listed: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await office.admin.api('GET /inboxes/{id}/submissions', {
      params: { id: form.inboxId },
      query: { limit: 10, cursor },
    });
    listed.push(...page.items.map(({ reference }) => reference));
    cursor = page.next ?? undefined;
  } while (cursor);
  expect(listed).toEqual(references.sort().reverse());
});

test.for([
  [{ status: 'review' }, ['Müller']],
  [{ q: 'MULL' }, ['Müller']],
  [{ q: 'wasser rossi' }, ['Rossi']],
  [{ q: 'CLM-000002' }, ['Müller']],
  [{ q: "nobody's %" }, []],
  [{ view: 'unread' }, ['Müller']],
  [{ view: 'closed' }, ['Rossi']],
])('the filter %j finds %j', async ([query, names], { office }) => {
  const { api } = office.admin;
  const form = await office.publish();
  await api('POST /submissions/{id}/press', {
    params: await office.submit(form),
    body: { triggerId: 'reject', revision: 1 },
  });
  await office.submit(form, { ...claimAnswers, lastName: 'Müller', amount: 1500 });

  const { items } = await api('GET /inboxes/{id}/submissions', {
    params: { id: form.inboxId },
    query,
  });
  expect(items.map(({ values }) => values.lastName)).toEqual(names);
});

test('what one clerk has read is read for all', async ({ office }) => {
  const form = await office.publish();
  const [params] = await times(3, () => office.submit(form));
  await (await office.hire('Processor')).api('POST /submissions/{id}/read', { params });
  expect(await office.admin.api('GET /inboxes')).toMatchObject({ items: [{ unread: 2 }] });
});

test('history tells the rule and the clerk apart', async ({ office }) => {
  const params = await office.submit(await office.publish(), { ...claimAnswers, amount: 1500 });
  const clerk = await office.hire('Processor');
  expect(
    await clerk.api('POST /submissions/{id}/press', {
      params,
      body: { triggerId: 'approve', revision: 1 },
    }),
  ).toMatchObject({
    status: 'approved',
    buttons: [],
    history: [
      { event: 'submitted', version: 1, actor: null },
      {
        event: 'statusChanged',
        triggerId: 'largeClaim',
        from: 'received',
        to: 'review',
        actor: null,
      },
      { event: 'buttonPressed', triggerId: 'approve', actor: { name: 'The Processor' } },
      { event: 'statusChanged', from: 'review', to: 'approved' },
    ],
  });
});

test('of two clerks who decide at once, one wins and the other is told', async ({ office }) => {
  const params = await office.submit(await office.publish());
  const press = (triggerId: string) =>
    outcomeOf(
      office.admin.api('POST /submissions/{id}/press', {
        params,
        body: { triggerId, revision: 1 },
      }),
    );
  expect(await press('largeClaim')).toBe('button_unavailable');
  expect((await Promise.all([press('approve'), press('reject')])).sort()).toEqual([
    'ok',
    'stale_revision',
  ]);
});
