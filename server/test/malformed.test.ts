import { randomUUID } from 'node:crypto';
import { routes } from '@intray/core/api/routes';
import fc from 'fast-check';
import { expect } from 'vitest';
import { claimAnswers, claimForm } from '../../test/support/forms';
import type { Office } from '../../test/support/office';
import { requestsInto } from './requests';
import { outcomeOf, test } from './support';

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.constantFrom('a\0b', 'a\ud800'),
  fc.constantFrom('', ' ', 'constructor', 'x'.repeat(10_000), -1, 2 ** 31, 1e308, [null], {}),
);

/** The same value with junk in one place. Addresses stay, so that the server connects to nothing else. */
function spoilt(value: unknown): fc.Arbitrary<unknown> {
  const keys =
    value instanceof Object
      ? Object.keys(value).filter((key) => !['host', 'port'].includes(key))
      : [];
  if (keys.length === 0) return junk;
  const inside = fc
    .constantFrom(...keys)
    .chain((key) =>
      spoilt(value[key]).map((part) => Object.assign(structuredClone(value), { [key]: part })),
    );
  return fc.oneof(junk, { arbitrary: inside, weight: 8 });
}

async function validRequests(office: Office) {
  const requests = await requestsInto(office);
  const params = await office.publish();
  const item = await office.submit(params);
  const mapping = [{ formId: params.id, version: 1, from: 'received', to: 'review' }];
  const person = { email: 'someone@example.org', name: 'Someone', code: '12345678' };
  const organisation = { body: { name: 'Town hall', defaultLanguage: 'en', timeZone: 'UTC' } };
  const key = { body: { recipient: `age1${'q'.repeat(58)}` } };
  return {
    ...requests,
    'POST /auth/code': { body: person },
    'POST /auth/verify': { body: person },
    'POST /auth/directory': {
      body: { organisation: 'town-hall', username: 'ada', password: 'a guess' },
    },
    'POST /organisations': organisation,
    'PUT /organisation': { body: { ...organisation.body, languages: ['en'] } },
    'PUT /organisation/calendar': { body: { weekdays: [1], closedDates: ['2027-12-24'] } },
    'POST /users': { body: { people: [person], roleIds: [], groupIds: [] } },
    'POST /text-sheets': { body: { name: 'Texts', rows: [['id', 'en']] } },
    'POST /submissions/bulk': { body: { items: [item], command: { kind: 'upgrade', mapping } } },
    'POST /submissions/upgrade-plan': { body: { ids: [item.id], mapping } },
    'POST /forms': { body: claimForm },
    'POST /integrations': requests['PUT /integrations/{id}'],
    'POST /groups': requests['PATCH /groups/{id}'],
    'POST /roles': requests['PUT /roles/{id}'],
    'POST /inboxes': requests['PUT /inboxes/{id}'],
    'POST /api-tokens': requests['PUT /roles/{id}'],
    'POST /encryption/keys': key,
    'POST /encryption/holders': key,
    'POST /public/forms/{id}/sign-in': { params, body: person },
    'POST /public/forms/{id}/submissions': {
      params,
      body: { id: 'new', version: 1, language: 'en', values: claimAnswers },
    },
  };
}

test(
  'no malformed body gives a server error on any route',
  { timeout: 120_000 },
  async ({ office }) => {
    const requests = await validRequests(office);
    const form = await office.publish();
    const failures = new Map<string, string>();

    for (const [name, route] of Object.entries(routes)) {
      if (!route.body) continue;
      const request = { params: { ...form, fileId: form.id }, ...requests[name] };
      const absent = Object.fromEntries(
        Object.keys(route.body.shape ?? {}).map((key) => [key, undefined]),
      );
      for (const body of fc.sample(spoilt({ ...absent, ...request.body }), {
        seed: 11,
        numRuns: 30,
      })) {
        if (body?.id === 'new') body.id = randomUUID();
        const outcome = await outcomeOf(office.admin.api(name, { ...request, body }));
        if (['internal_error', 'unavailable'].includes(outcome))
          failures.set(name, JSON.stringify(body).slice(0, 200));
      }
    }
    expect(Object.fromEntries(failures)).toEqual({});
  },
);
