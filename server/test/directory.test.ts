import { createApi } from '@intray/core/api/client';
import { expect } from 'vitest';
import { signIn } from '../../dev/errands';
import { LDAP_SETTINGS, standInDirectory } from '../../test/support/directory';
import { openOffice, type Office } from '../../test/support/office';
import type { TestServer } from '../../test/support/server';
import { outcomeOf, test, times } from './support';

async function connect(server: TestServer, office: Office) {
  const { api } = office.admin;
  await api('PUT /directory', { body: LDAP_SETTINGS });
  const group = await api('POST /groups', {
    body: {
      name: 'Clerks',
      directoryDn: 'CN=Clerks, DC=test',
      roleIds: [await office.roleId('Processor')],
    },
  });
  const organisation = (await api('GET /me')).member?.organisation.slug ?? '';
  const enter = ({ id }: { id: string }, password = 'right') =>
    server.api('POST /auth/directory', {
      body: { organisation, username: id, password, refreshBy: 'token' },
    });
  return { group, enter };
}

test('someone removed from the directory loses access within 15 minutes, also by code, but an outage signs nobody out', async ({
  server,
  office,
}) => {
  const { enter } = await connect(server, office);
  const ada = standInDirectory.add(['cn=clerks,dc=test']);
  const api = createApi(server.transport, (await enter(ada)).token);
  const later = () => server.clock.advance(11).then(server.drainJobs);

  standInDirectory.isDown = true;
  await later();
  const duringOutage = [await outcomeOf(api('GET /inboxes')), await outcomeOf(enter(ada))];
  standInDirectory.isDown = false;
  expect(duringOutage).toEqual(['ok', 'unavailable']);

  standInDirectory.people.delete(ada.id);
  await later();
  expect(await outcomeOf(api('GET /inboxes'))).toBe('not_signed_in');
  expect((await (await signIn(server, ada.email ?? '')).api('GET /me')).member).toBeNull();

  standInDirectory.people.set(ada.id, ada);
  expect(await outcomeOf(enter(ada))).toBe('ok');
});

test('without a mapped group there is no user, and wrong passwords are throttled', async ({
  server,
  office,
}) => {
  const { enter } = await connect(server, office);
  expect(await outcomeOf(enter(standInDirectory.add(['cn=others,dc=test'])))).toBe(
    'no_mapped_group',
  );
  expect((await office.admin.api('GET /users', { query: {} })).items).toHaveLength(1);

  const ada = standInDirectory.add(['cn=clerks,dc=test']);
  const guesses = await times(8, () => outcomeOf(enter(ada, 'guess')));
  expect([
    guesses.filter((code) => code === 'wrong_password').length,
    await outcomeOf(enter(ada)),
  ]).toEqual([5, 'too_many_tries']);
  await server.clock.advance(16);
  expect(await outcomeOf(enter(ada))).toBe('ok');
  expect(JSON.stringify(await office.admin.api('GET /directory'))).not.toContain(
    LDAP_SETTINGS.bindPassword,
  );
});

test("a directory that claims the address of another organisation's member gains nothing there", async ({
  server,
  office,
}) => {
  const victim = await openOffice(server, 'Victim');
  const { enter } = await connect(server, office);
  const { refreshToken } = await enter(
    standInDirectory.add(['cn=clerks,dc=test'], victim.admin.email),
  );
  const { token, organisationId } = await server.api('POST /auth/refresh', {
    body: { refreshToken, organisationId: victim.orgId },
  });
  const api = createApi(server.transport, token);
  const [theirs] = (await victim.admin.api('GET /me/devices')).items;
  await api('PATCH /me', { body: { language: 'de' } });

  expect(organisationId).toBe(office.orgId);
  expect(JSON.stringify([await api('GET /me'), await api('GET /me/devices')])).not.toMatch(
    new RegExp(`Victim|${theirs.id}`),
  );
  expect(await outcomeOf(api('DELETE /me/devices/{id}', { params: theirs }))).toBe('not_found');
  expect(
    await outcomeOf(
      api('POST /organisations', { body: { name: 'x', defaultLanguage: 'en', timeZone: 'UTC' } }),
    ),
  ).toBe('forbidden');
  expect((await victim.admin.api('GET /me')).language).toBeNull();
  expect(
    await outcomeOf(enter(standInDirectory.add(['cn=clerks,dc=test'], office.admin.email))),
  ).toBe('address_taken');
});

/** Signs a user in through the directory, then changes their `source` to local. */
async function createUnlinkedUser(server: TestServer, office: Office) {
  const { enter } = await connect(server, office);
  const person = standInDirectory.add(['cn=clerks,dc=test']);
  const directoryApi = createApi(server.transport, (await enter(person)).token);
  const { member } = await directoryApi('GET /me');
  await office.admin.api('PATCH /users/{id}', { params: member, body: { source: 'local' } });
  return { id: member.id, email: person.email, directoryApi };
}

test('unlinking a user ends their directory session', async ({ server, office }) => {
  const { directoryApi } = await createUnlinkedUser(server, office);
  expect(await outcomeOf(directoryApi('GET /inboxes'))).toBe('not_signed_in');
});

test('an unlinked user signs in with an e-mail code', async ({ server, office }) => {
  const { id, email } = await createUnlinkedUser(server, office);
  const { api } = await signIn(server, email);
  expect(await api('GET /me')).toMatchObject({ member: { id } });
});
