/** Walks the whole route table, so that a new route is checked without anyone remembering to. */
import { abilities, type Ability } from '@intray/core/access/permissions';
import type { Api } from '@intray/core/api/client';
import type { Route } from '@intray/core/api/route';
import { routes, type RouteName } from '@intray/core/api/routes';
import { expect } from 'vitest';
import { signIn } from '../../dev/errands';
import { newAddress, openOffice } from '../../test/support/office';
import { requestsInto } from './requests';
import { outcomeOf, test } from './support';

const table = Object.entries(routes) as [RouteName, Route][];

/** The routes among `names` that do not answer as expected, with what they answered. */
async function exceptions(
  api: Api,
  names: RouteName[],
  requests: Partial<Record<RouteName, object>>,
  expected: string,
) {
  const call = api as (name: RouteName, input?: object) => Promise<unknown>;
  const found: string[] = [];
  for (const name of names) {
    const outcome = await outcomeOf(call(name, requests[name]));
    if (outcome !== expected) found.push(`${name}: ${outcome}`);
  }
  return found;
}

const namesWhere = (applies: (route: Route) => unknown) =>
  table.filter(([, route]) => applies(route)).map(([name]) => name);

test('every route that is not public refuses a caller who is signed out', async ({
  server,
  office,
}) => {
  const names = namesWhere(({ access }) => access !== 'anyone');
  expect(await exceptions(server.api, names, await requestsInto(office), 'not_signed_in')).toEqual(
    [],
  );
});

test("every organisation's route refuses an account without one", async ({ server, office }) => {
  const { api } = await signIn(server, newAddress());
  const names = namesWhere(({ access }) => access !== 'anyone' && access !== 'account');
  expect(await exceptions(api, names, await requestsInto(office), 'forbidden')).toEqual([]);
});

test.for(['Designer', 'Processor', 'Analyst'] as const)(
  'every route beyond a %s refuses one',
  async (role, { office }) => {
    const { api } = await office.hire(role);
    const held = (await api('GET /me')).member?.permissions ?? [];
    const names = namesWhere(({ access }) =>
      abilities[access as Ability]?.every((permission) => !held.includes(permission)),
    );
    expect(names).not.toEqual([]);
    expect(await exceptions(api, names, await requestsInto(office), 'forbidden')).toEqual([]);
  },
);

test("no route finds another organisation's ids, though each finds its own", async ({
  server,
  office,
}) => {
  const requests = await requestsInto(office);
  const names = Object.keys(requests) as RouteName[];
  const stranger = (await openOffice(server)).admin;

  expect(names).toEqual(
    expect.arrayContaining(namesWhere(({ access, params }) => access !== 'anyone' && params)),
  );
  expect(await exceptions(stranger.api, names, requests, 'not_found')).toEqual([]);
  expect(await exceptions(office.admin.api, names, requests, 'ok')).toEqual([
    'POST /submissions/{id}/retry: nothing_failed',
    'PUT /encryption/holders/{id}: wrong_key',
  ]);
});

test("no route gives an item or a count from someone else's inbox", async ({ office }) => {
  const requests = await requestsInto(office);
  const { api } = await office.hire('Processor');
  const names = namesWhere(({ access, params }) => access === 'processItems' && params);
  expect(await exceptions(api, names, requests, 'not_found')).toEqual([
    'PUT /encryption/holders/{id}: wrong_key',
  ]);
  expect(await api('GET /inboxes')).toMatchObject({ items: [{ name: 'General', unread: 0 }] });
});

test("no list holds anything of another organisation's", async ({ server, office }) => {
  const ids =
    JSON.stringify([office.orgId, await requestsInto(office)]).match(/[\da-f-]{36}/g) ?? [];
  const call = (await openOffice(server)).admin.api as (name: RouteName) => Promise<unknown>;
  const lists = namesWhere(({ params }) => !params).filter((name) => name.startsWith('GET'));

  const replies = JSON.stringify(await Promise.all(lists.map((name) => call(name))));
  expect([office.admin.email, ...ids].filter((secret) => replies.includes(secret))).toEqual([]);
});
