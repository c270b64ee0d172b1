import { expect } from 'vitest';
import { outcomeOf, refusalOf, test, times } from './support';

test('of 20 racing claims, one wins', async ({ office }) => {
  const params = await office.submit(await office.publish());
  const clerks = await times(20, () => office.hire('Processor'));
  const outcomes = await Promise.all(
    clerks.map(({ api }) => outcomeOf(api('POST /submissions/{id}/claim', { params, body: {} }))),
  );

  expect(outcomes.toSorted()).toEqual([...Array(19).fill('claimed'), 'ok']);
  expect((await office.admin.api('GET /submissions/{id}', { params })).assignee?.id).toBe(
    clerks[outcomes.indexOf('ok')].id,
  );
});

test('a claimed item is changed only by its assignee or an Administrator', async ({ office }) => {
  const params = await office.submit(await office.publish());
  const [holder, other] = await times(2, () => office.hire('Processor'));
  await holder.api('POST /submissions/{id}/claim', { params, body: {} });
  const approve = { params, body: { triggerId: 'approve' } };

  expect((await other.api('GET /submissions/{id}', { params })).buttons).toEqual([]);
  expect(await outcomeOf(other.api('POST /submissions/{id}/press', approve))).toBe('claimed');
  expect(await outcomeOf(other.api('POST /submissions/{id}/release', { params, body: {} }))).toBe(
    'claimed',
  );
  expect(await outcomeOf(office.admin.api('POST /submissions/{id}/press', approve))).toBe('ok');
});

test('acting on a stale view is refused with what changed', async ({ office }) => {
  const params = await office.submit(await office.publish());
  await (
    await office.hire('Processor')
  ).api('POST /submissions/{id}/press', { params, body: { triggerId: 'reject' } });
  expect(
    await refusalOf(
      office.admin.api('POST /submissions/{id}/claim', { params, body: { revision: 1 } }),
    ),
  ).toMatchObject({
    code: 'stale_revision',
    changes: [
      { event: 'buttonPressed', actor: { name: 'The Processor' } },
      { event: 'statusChanged', to: 'rejected' },
    ],
  });
});
