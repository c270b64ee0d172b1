import { ApiError } from '@intray/core/api/problems';
import type { Parsed } from '@intray/core/api/routes';
import type { Group } from '@intray/core/api/routes/people';
import { sql } from 'kysely';
import { audit } from '../audit/log';
import { loadNames } from '../audit/names';
import { canonicalName } from '../directory/stored';
import { formsReferringTo, refuseIfUsed, usersAmong } from '../organisations/in-use';
import { BY_NAME } from '../platform/database/expressions';
import { addLinks, linkedIds, replaceLinks } from '../platform/database/links';
import type { MemberContext, OrganisationContext } from '../platform/http/context';
import { changeAccess } from './change-access';

type Change = Parsed<'PATCH /groups/{id}'>['body'];

export async function listGroups({ db }: OrganisationContext): Promise<Group[]> {
  const groups = await db
    .selectFrom('groups')
    .select([
      'id',
      'name',
      'isAllStaff',
      'directoryDn',
      linkedIds('rolesOfGroup', 'groups').as('roleIds'),
    ])
    .orderBy('isAllStaff', 'desc')
    .orderBy(BY_NAME)
    .execute();
  const counts = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['groupId', sql<number>`count(*)::integer`.as('members')])
    .where('active', '=', true)
    .where('source', '!=', 'token')
    .groupBy('groupId')
    .execute();
  const members = new Map(counts.map((count) => [count.groupId, count.members]));
  return groups.map((group) => ({ ...group, members: members.get(group.id) ?? 0 }));
}

function findGroup(
  { db }: OrganisationContext,
  id: string,
): Promise<Pick<Group, 'name' | 'isAllStaff'>> {
  return db
    .selectFrom('groups')
    .select(['name', 'isAllStaff'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

async function apply(context: MemberContext, id: string, change: Change): Promise<void> {
  const { db } = context;
  const before = await findGroup(context, id);
  const { name = before.name, roleIds, addUserIds = [], removeUserIds = [] } = change;
  if (before.isAllStaff && (roleIds?.length || addUserIds.length || change.directoryDn))
    throw new ApiError('all_staff_is_fixed');

  const directoryDn =
    change.directoryDn === ''
      ? null
      : change.directoryDn && (await canonicalName(context, change.directoryDn));
  await db.updateTable('groups').set({ name, directoryDn }).where('id', '=', id).execute();
  await replaceLinks(context, 'rolesOfGroup', id, roleIds);
  await addLinks(context, 'membersOfGroup', [id], addUserIds);
  await db
    .deleteFrom('groupMembers')
    .where('groupId', '=', id)
    .where('userId', '=', sql<string>`any(${removeUserIds})`)
    .execute();

  await audit(context, 'groupSaved', name, [
    ...(directoryDn ? [directoryDn] : []),
    ...(await loadNames(context, { roles: roleIds })),
    ...(await loadNames(context, { users: addUserIds })).map((user) => `+ ${user}`),
    ...(await loadNames(context, { users: removeUserIds })).map((user) => `− ${user}`),
  ]);
}

export function createGroup(
  outer: MemberContext,
  group: Parsed<'POST /groups'>['body'],
): Promise<{ id: string }> {
  return changeAccess(outer, async (context) => {
    const { db, orgId } = context;
    const { id } = await db
      .insertInto('groups')
      .values({ orgId, name: group.name })
      .returning('id')
      .executeTakeFirstOrThrow();
    await apply(context, id, group);
    return { id };
  });
}

export function changeGroup(outer: MemberContext, id: string, change: Change): Promise<void> {
  return changeAccess(outer, (context) => apply(context, id, change));
}

export function deleteGroup(outer: MemberContext, id: string): Promise<void> {
  return changeAccess(outer, async (context) => {
    const { db } = context;
    const { name, isAllStaff } = await findGroup(context, id);
    if (isAllStaff) throw new ApiError('all_staff_is_fixed');

    // Members stand in the way only if they would lose a role.
    const holders = db
      .selectFrom('groupMembers')
      .innerJoin('groupRoles', 'groupRoles.groupId', 'groupMembers.groupId')
      .select('userId')
      .where('groupMembers.groupId', '=', id);
    await refuseIfUsed({
      inbox: db
        .selectFrom('inboxes')
        .innerJoin('inboxOwners', 'inboxId', 'id')
        .select('name')
        .where('groupId', '=', id),
      workflow: formsReferringTo(context, id),
      ...usersAmong(context, holders),
    });
    await db.deleteFrom('groups').where('id', '=', id).execute();
    await audit(context, 'groupDeleted', name);
  });
}
