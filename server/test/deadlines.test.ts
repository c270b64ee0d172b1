import { dayAfter } from '@intray/core/calendar/days';
import { dayIn } from '@intray/core/calendar/time-zones';
import { instantAt } from '@intray/core/calendar/wall-clock';
import { expect } from 'vitest';
import { signIn, type Person } from '../../dev/errands';
import { pressButton, submitCase } from '../../test/support/casework';
import { openOffice } from '../../test/support/office';
import type { TestServer } from '../../test/support/server';
import { DAY_MINUTES, test } from './support';

const TIME_ZONE = 'Europe/Berlin';

/** Submits an item, then makes every day a working day except the eighth from today. */
async function submitTimedCase(server: TestServer) {
  const office = await openOffice(server);
  const { item } = await submitCase(office);
  const today = dayIn(TIME_ZONE, server.clock.now());
  const body = { weekdays: [1, 2, 3, 4, 5, 6, 7], closedDates: [dayAfter(today, 8)] };
  await office.admin.api('PUT /organisation/calendar', { body });
  await server.drainJobs();

  /** Returns a new session, because the access token expires with the clock. */
  async function advanceDays(dayCount: number): Promise<Person> {
    await server.clock.advance(dayCount * DAY_MINUTES);
    await server.drainJobs();
    return signIn(server, office.admin.email);
  }

  return { office, item, today, advanceDays };
}

async function getTimerState({ api }: Person, params: { id: string }) {
  const { dueAt, overdue, history } = await api('GET /submissions/{id}', { params });
  const firedTimers = history.flatMap((entry) =>
    entry.event === 'timerFired' ? entry.triggerId : [],
  );
  return { dueAt, overdue, firedTimers };
}

test('a running deadline follows a calendar change', async ({ server }) => {
  const { office, item, today } = await submitTimedCase(server);
  const { dueAt } = await getTimerState(office.admin, item);
  expect(dueAt).toBe(instantAt(TIME_ZONE, dayAfter(today, 11), '23:59').toISOString());
});

test('a reminder does not make an item overdue', async ({ serverWith }) => {
  const { item, advanceDays } = await submitTimedCase(await serverWith({}));
  const admin = await advanceDays(4);
  expect(await getTimerState(admin, item)).toMatchObject({
    overdue: false,
    firedTimers: ['reminder'],
  });
});

test('a status change does not restart a deadline from receipt', async ({ serverWith }) => {
  const { item, advanceDays } = await submitTimedCase(await serverWith({}));
  await pressButton(await advanceDays(4), item, 'propose', { approvedAmount: 1 });
  const admin = await advanceDays(9);
  expect(await getTimerState(admin, item)).toMatchObject({
    overdue: true,
    firedTimers: ['reminder', 'deadline'],
  });
});

test('a deadline from receipt does not fire again in the next status', async ({ serverWith }) => {
  const { item, advanceDays } = await submitTimedCase(await serverWith({}));
  await pressButton(await advanceDays(13), item, 'propose', { approvedAmount: 1 });
  const { firedTimers } = await getTimerState(await advanceDays(1), item);
  expect(firedTimers.filter((id) => id === 'deadline')).toHaveLength(1);
});

test('pagination by due date continues into items without one', async ({ office }) => {
  const form = await office.publish();
  const firstUndated = await office.submit(form);
  const secondUndated = await office.submit(form);
  const { item: dated } = await submitCase(office);

  const listedIds = [];
  let cursor: string | undefined;
  do {
    const page = await office.admin.api('GET /inboxes/{id}/submissions', {
      params: { id: form.inboxId },
      query: { sort: 'due', limit: 1, cursor },
    });
    listedIds.push(...page.items.map(({ id }) => id));
    cursor = page.next ?? undefined;
  } while (cursor);
  expect(listedIds).toEqual([dated.id, firstUndated.id, secondUndated.id]);
});
