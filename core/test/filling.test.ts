import { expect, test, vi } from 'vitest';
import { problemsOf } from '../src/answers/check';
import { matchesPattern } from '../src/answers/patterns';
import { ApiError } from '../src/api/problems';
import type { Draft } from '../src/filling/draft';
import { questionsIn } from '../src/filling/items';
import { createFillingSession, type FillingSession } from '../src/filling/session';
import { createOutbox } from '../src/outbox/outbox';
import { builtInTexts } from '../src/respondent-texts/catalogue';
import { device } from './device';
import { field, paged, repeat, TODAY, when } from './support';

const definition = paged(
  {
    key: 'first',
    fields: [field('amount', 'number', { required: true, decimals: 2 }), field('day', 'date')],
  },
  { key: 'large', visibleIf: when('amount', 'gt', '5000'), fields: [field('why', 'text')] },
  { key: 'last', fields: [repeat('items', [field('item', 'text')])] },
);
const form = {
  id: 'form',
  version: 1,
  definition,
  organisation: { name: 'Office', defaultLanguage: 'en' },
};

/** `open` is what a reload does: a new session on the same device. */
function respondent(language = 'en') {
  const { world, store, api } = device();
  const outbox = createOutbox(store, () => api);
  let kept: Draft | undefined;
  function open() {
    const session = createFillingSession(form, language, {
      outbox,
      draft: { load: () => kept, save: (draft) => ((kept = structuredClone(draft)), true) },
      textsIn: (wish) => builtInTexts([wish]),
      loadValidator: async () => ({ matchesPattern, problemsOf }),
      today: () => TODAY,
      newId: () => crypto.randomUUID(),
    });
    session.resume();
    return session;
  }
  return { world, outbox, open, session: open() };
}

const entriesOf = (session: FillingSession) =>
  questionsIn(session.view().items).map(({ entry }) => entry);

async function proceed(session: FillingSession, times: number) {
  for (let count = 0; count < times; count++) await session.proceed();
}

async function submitAmount(session: FillingSession, amount: string) {
  session.enter({ key: 'amount' }, amount);
  await proceed(session, 3);
}

test('problems show on Continue, not while typing', async () => {
  const { session } = respondent();
  session.enter({ key: 'amount' }, 'much');
  expect(session.view().summary).toBeUndefined();

  await session.proceed();
  expect(session.view()).toMatchObject({
    step: 'first',
    summary: { links: [{ id: 'amount', text: 'amount – Enter a number like 1234.5' }] },
  });
});

test('a German amount is still accepted after Back and Continue', async () => {
  const { session, world } = respondent('de');
  session.enter({ key: 'amount' }, '1.234,50');
  await session.proceed();
  session.back();
  expect(entriesOf(session)[0]).toBe('1.234,50');

  await proceed(session, 3);
  expect(world.received).toMatchObject([
    { values: { amount: 1234.5 }, language: 'de', filledOn: TODAY },
  ]);
});

test('switching language halfway keeps what the answers mean', () => {
  const { session } = respondent('de');
  session.enter({ key: 'amount' }, '1.234');
  session.enter({ key: 'day' }, '3.4.2026');
  session.setLanguage('en');
  expect(entriesOf(session)).toEqual(['1234', '3 April 2026']);
});

test('a change from "Check your answers" visits only the pages that it reveals', async () => {
  const { session } = respondent();
  session.enter({ key: 'amount' }, '10');
  await proceed(session, 2);
  session.goTo('first');
  session.enter({ key: 'amount' }, '9000');

  await session.proceed();
  expect(session.view().caption).toBe('Step 2 of 3');
  await session.proceed();
  expect(session.view().heading).toBe('Check your answers');
});

test('removing a row keeps the others', () => {
  const { session } = respondent();
  session.goTo('last');
  for (const [row, item] of ['lamp', 'rug', 'sofa'].entries()) {
    session.addRow('items');
    session.enter({ key: 'item', row }, item);
  }
  session.removeRow('items', 1);
  expect(entriesOf(session)).toEqual(['lamp', 'sofa']);
});

test('a draft returns after a reload, and discarding it can be undone', () => {
  const { session, open } = respondent();
  session.enter({ key: 'amount' }, '12');
  const reloaded = open();
  reloaded.discard();
  expect(entriesOf(open())[0]).toBeUndefined();
  reloaded.undoDiscard();
  expect(entriesOf(open())[0]).toBe('12');
});

test('pressing Submit twice sends once', async () => {
  const { session, world } = respondent();
  session.enter({ key: 'amount' }, '1');
  await proceed(session, 2);
  await Promise.all([session.proceed(), session.proceed()]);
  expect(world.received).toHaveLength(1);
});

test('submitted offline and reloaded, it shows as queued and not as a draft, until the reference comes', async () => {
  const { session, world, open, outbox } = respondent();
  world.weather = 'offline';
  await submitAmount(session, '1');

  const reloaded = open();
  await vi.waitFor(() =>
    expect(reloaded.view()).toMatchObject({
      draft: 'none',
      confirmation: { reference: undefined },
    }),
  );
  world.weather = 'fine';
  await outbox.flush();
  expect(reloaded.view().confirmation).toEqual({ reference: 'REF-1' });
});

test("the server's refusal leads back to the field, and the mended answer replaces the refused one", async () => {
  const { session, world, outbox } = respondent();
  world.weather = new ApiError('invalid_answers', {
    problems: [{ code: 'too_small', key: 'amount', limit: 5 }],
  });
  await submitAmount(session, '1');
  expect(questionsIn(session.view().items)[0]).toMatchObject({
    entry: '1',
    message: 'Enter 5 or more',
  });

  world.weather = 'fine';
  session.enter({ key: 'amount' }, '5');
  await proceed(session, 2);
  expect(await outbox.entries()).toMatchObject([{ state: 'sent' }]);
});

test('with no network and no room, it says so and keeps the answers', async () => {
  const { session, world } = respondent();
  Object.assign(world, { weather: 'offline', isFull: true });
  await submitAmount(session, '1');
  expect(session.view()).toMatchObject({
    confirmation: undefined,
    summary: { title: 'The form was not sent' },
  });

  world.weather = 'fine';
  await session.proceed();
  expect(session.view().confirmation).toEqual({ reference: 'REF-1' });
});

test('a draft that is open in two tabs is submitted with one id', async () => {
  const { session, open, outbox } = respondent();
  session.enter({ key: 'amount' }, '12');
  const second = open();
  await proceed(session, 3);
  await proceed(second, 3);
  expect(second.view().confirmation).toEqual(session.view().confirmation);
  expect(await outbox.entries()).toMatchObject([{ state: 'sent' }]);
});
