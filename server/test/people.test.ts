import { createApi } from '@intray/core/api/client';
import { describe, expect } from 'vitest';
import { invite, signIn } from '../../dev/errands';
import { claimForm } from '../../test/support/forms';
import { newAddress, openOffice } from '../../test/support/office';
import { outcomeOf, refusalOf, test } from './support';

describe('invitations', () => {
  test('someone invited with capitals signs in without, as the same account', async ({
    server,
    office,
  }) => {
    const email = newAddress();
    await invite(office.admin.api, {
      email: email.toUpperCase(),
      name: 'Ada <b>',
      role: 'Processor',
    });
    await server.drainJobs();
    expect(server.mail.to(email)).toMatchObject([
      { subject: 'Join Example Insurance on Intray', text: expect.stringContaining(office.orgId) },
    ]);
    expect((await (await signIn(server, email)).api('GET /me')).member).toMatchObject({
      name: 'Ada <b>',
    });
  });

  test('inviting a user again changes nothing about them', async ({ office }) => {
    const { api, email } = office.admin;
    const people = [{ email }, { email: newAddress() }];
    expect(await api('POST /users', { body: { people, roleIds: [], groupIds: [] } })).toMatchObject(
      { existing: [email], invited: [people[1]] },
    );
    expect((await api('GET /me')).member?.permissions).toContain('manage_users');
  });

  test("past the day's cap on mail, nobody is invited", async ({ serverWith }) => {
    const { api } = (await openOffice(await serverWith({ settings: { MAILS_PER_DAY: '1' } })))
      .admin;
    const people = [{ email: newAddress() }, { email: newAddress() }];
    expect(
      await outcomeOf(api('POST /users', { body: { people, roleIds: [], groupIds: [] } })),
    ).toBe('mail_cap');
    expect((await api('GET /users', { query: {} })).items).toHaveLength(1);
  });

  test("another organisation's role cannot be given", async ({ server, office }) => {
    const roleIds = [await (await openOffice(server)).roleId('Administrator')];
    expect(
      await outcomeOf(
        office.admin.api('POST /users', {
          body: { people: [{ email: newAddress() }], roleIds, groupIds: [] },
        }),
      ),
    ).toBe('not_found');
  });

  test('users are found without accents, and paged by name', async ({ office }) => {
    const { api } = office.admin;
    for (const name of ['Zoë Müller', 'Émile Muller', 'Otto Berg'])
      await invite(api, { email: newAddress(), name });
    const first = await api('GET /users', { query: { q: 'MULLER', limit: 1 } });
    const second = await api('GET /users', {
      query: { q: 'MULLER', limit: 1, cursor: first.next },
    });
    expect([...first.items, ...second.items, second]).toMatchObject([
      { name: 'Émile Muller' },
      { name: 'Zoë Müller' },
      { next: null },
    ]);
  });
});

describe('access', () => {
  test('a deactivated user is refused on the next request, and their claims are released', async ({
    office,
  }) => {
    const params = await office.submit(await office.publish());
    const clerk = await office.hire('Processor');
    await clerk.api('POST /submissions/{id}/claim', { params, body: {} });
    await office.admin.api('PATCH /users/{id}', { params: clerk, body: { active: false } });

    expect(await outcomeOf(clerk.api('GET /inboxes'))).toBe('not_signed_in');
    expect(await office.admin.api('GET /submissions/{id}', { params })).toMatchObject({
      assignee: null,
    });
  });

  test("a group's role comes and goes with the membership, at once", async ({ office }) => {
    const { api } = office.admin;
    const member = await office.hire(undefined);
    const params = await api('POST /groups', {
      body: {
        name: 'Clerks',
        roleIds: [await office.roleId('Processor')],
        addUserIds: [member.id],
      },
    });
    expect((await member.api('GET /inboxes')).items).toHaveLength(1);
    await api('PATCH /groups/{id}', { params, body: { removeUserIds: [member.id] } });
    expect(await outcomeOf(member.api('GET /inboxes'))).toBe('forbidden');
  });

  test("someone who leaves an inbox's group loses their claims there", async ({ office }) => {
    const { group, form } = await office.department('Claims');
    const [params, clerk] = await Promise.all([
      office.submit(form),
      office.hire('Processor', [group.id]),
    ]);
    await clerk.api('POST /submissions/{id}/claim', { params, body: {} });
    await office.admin.api('PATCH /users/{id}', { params: clerk, body: { groupIds: [] } });
    expect(await office.admin.api('GET /submissions/{id}', { params })).toMatchObject({
      assignee: null,
    });
  });

  test("a deactivated Administrator's token cannot let them back in", async ({
    server,
    office,
  }) => {
    const leaver = await office.hire('Administrator');
    const body = { name: 'Spare key', roleId: await office.roleId('Administrator'), groupIds: [] };
    const { token } = await leaver.api('POST /api-tokens', { body });
    await office.admin.api('PATCH /users/{id}', { params: leaver, body: { active: false } });
    expect(await outcomeOf(createApi(server.transport, token)('GET /roles'))).toBe('not_signed_in');
  });

  test('someone without a role is not among all staff', async ({ office }) => {
    await Promise.all([office.hire(undefined), office.hire('Analyst')]);
    expect(await office.admin.api('GET /groups')).toMatchObject({
      items: [{ isAllStaff: true, members: 2 }],
    });
  });

  test('the last Administrator stays, also if another was invited but never came', async ({
    office,
  }) => {
    const { api } = office.admin;
    const params = (await api('GET /me')).member;
    await invite(api, { email: newAddress(), name: 'Mistyped', role: 'Administrator' });
    const role = { id: await office.roleId('Administrator') };
    expect([
      await outcomeOf(api('PATCH /users/{id}', { params, body: { active: false } })),
      await outcomeOf(api('PATCH /users/{id}', { params, body: { roleIds: [] } })),
      await outcomeOf(
        api('PUT /roles/{id}', { params: role, body: { name: 'Boss', permissions: [] } }),
      ),
    ]).toEqual(Array(3).fill('last_administrator'));
  });

  test('two Administrators cannot deactivate each other at once', async ({ office }) => {
    const first = { ...office.admin, id: (await office.admin.api('GET /me')).member?.id };
    const second = await office.hire('Administrator');
    const oust = (actor, params) =>
      outcomeOf(actor.api('PATCH /users/{id}', { params, body: { active: false } }));
    const outcomes = await Promise.all([oust(first, second), oust(second, first)]);
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
  });

  test('a device can be signed out from another', async ({ server, office }) => {
    const other = await signIn(server, office.admin.email);
    const params = (await office.admin.api('GET /me/devices')).items.find(
      ({ isCurrent }) => !isCurrent,
    );
    await office.admin.api('DELETE /me/devices/{id}', { params });
    expect(await outcomeOf(other.api('GET /me'))).toBe('not_signed_in');
  });
});

describe('deleting', () => {
  test('a role in use says where it is used', async ({ office }) => {
    const id = await office.roleId('Processor');
    const file = structuredClone(claimForm);
    file.workflow.triggers[1].allowedRoleIds = [id];
    await Promise.all([office.publish(file), office.hire('Processor')]);
    expect(
      (await refusalOf(office.admin.api('DELETE /roles/{id}', { params: { id } }))).problems,
    ).toEqual([
      { code: 'workflow', key: 'Insurance claim' },
      { code: 'user', key: 'The Processor' },
    ]);
  });

  test('a group that owns an inbox, and an inbox with items, say so', async ({ office }) => {
    const { api } = office.admin;
    const { group, inbox, form } = await office.department('Claims');
    const { reference } = await office.submit(form);
    expect((await refusalOf(api('DELETE /groups/{id}', { params: group }))).problems).toEqual([
      { code: 'inbox', key: 'Claims' },
    ]);
    expect((await refusalOf(api('DELETE /inboxes/{id}', { params: inbox }))).problems).toEqual([
      { code: 'form', key: 'Insurance claim' },
      { code: 'item', key: reference },
    ]);
  });
});

test('an API token reads only the inboxes of its groups, until it is revoked', async ({
  server,
  office,
}) => {
  const { api } = office.admin;
  const { group } = await office.department('Claims');
  const created = await api('POST /api-tokens', {
    body: { name: 'Back end', roleId: await office.roleId('Processor'), groupIds: [group.id] },
  });
  const backEnd = createApi(server.transport, created.token);

  expect(await backEnd('GET /inboxes')).toMatchObject({ items: [{ name: 'Claims' }] });
  expect(await outcomeOf(backEnd('GET /roles'))).toBe('forbidden');
  expect(await outcomeOf(backEnd('GET /me/devices'))).toBe('forbidden');
  expect(JSON.stringify(await api('GET /api-tokens'))).not.toContain(created.token);

  await api('DELETE /api-tokens/{id}', { params: created });
  expect(await outcomeOf(backEnd('GET /inboxes'))).toBe('not_signed_in');
});

test('the audit log has sign-ins, settings, publishing and who opened which item', async ({
  office,
}) => {
  const params = await office.submit(await office.publish());
  const clerk = await office.hire('Processor');
  for (let count = 0; count < 2; count++) await clerk.api('GET /submissions/{id}', { params });

  expect((await office.admin.api('GET /audit-log', { query: {} })).items).toMatchObject([
    { action: 'itemOpened', actor: `The Processor (${clerk.email})`, subject: params.reference },
    { action: 'signedIn', actor: `The Processor (${clerk.email})` },
    { action: 'userInvited', subject: clerk.email, details: ['Processor'] },
    { action: 'formPublished', subject: 'Insurance claim' },
    { action: 'signedIn', actor: office.admin.email },
  ]);
});
