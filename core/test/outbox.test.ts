import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ApiError } from '../src/api/problems';
import { createOutbox } from '../src/outbox/outbox';
import { device } from './device';

const submission = (id: string) => ({ id, version: 1, language: 'en', values: { secret: id } });
const parcel = (id: string) => ({ formId: 'form', submission: submission(id), fileIds: [] });

test('whatever the network does, and across restarts, each submission arrives once and in order', async () => {
  const weathers = fc.array(fc.constantFrom('fine', 'offline', 'reply lost'), { maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(weathers, async (spells) => {
      const { world, store, api } = device();
      for (const [index, weather] of spells.entries()) {
        world.weather = weather;
        await createOutbox(store, () => api).submit(parcel(String(index)));
      }
      world.weather = 'fine';
      await createOutbox(store, () => api).flush();
      expect(world.received.map(({ id }) => Number(id))).toEqual([...spells.keys()]);
    }),
  );
});

test('a sent entry keeps its reference and no answer', async () => {
  const { store, api } = device();
  await createOutbox(store, () => api).submit(parcel('a'));
  expect(await store.all()).toMatchObject([{ state: 'sent', reference: 'REF-1' }]);
  expect(JSON.stringify(await store.all())).not.toContain('secret');
});

test('a refused entry is kept with its reason, and holds up nothing behind it', async () => {
  const { world, store, api } = device();
  const outbox = createOutbox(store, () => api);
  world.weather = new ApiError('version_retired');
  await outbox.submit(parcel('a'));
  world.weather = 'fine';
  await outbox.submit(parcel('b'));
  expect(await outbox.entries()).toMatchObject([
    { state: 'refused', refusal: { code: 'version_retired' }, submission: submission('a') },
    { state: 'sent' },
  ]);
});

test('being told to slow down is no refusal', async () => {
  const { world, store, api } = device();
  world.weather = new ApiError('too_many_requests');
  expect(await createOutbox(store, () => api).submit(parcel('a'))).toMatchObject({
    state: 'queued',
  });
});

test('an entry goes out under the sign-in that it was made with, whoever sends it', async () => {
  const { world, store, api } = device();
  world.weather = 'offline';
  await createOutbox(store, () => api).submit({ ...parcel('a'), pass: 'of Ada' });
  world.weather = 'fine';
  const passes: unknown[] = [];
  await createOutbox(store, (pass) => passes.push(pass) && api).submit({
    ...parcel('b'),
    pass: 'of Ben',
  });
  expect(passes).toEqual(['of Ada', 'of Ben']);
  expect(JSON.stringify(await store.all())).not.toContain('of Ada');
});
