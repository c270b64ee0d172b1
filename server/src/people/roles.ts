import type { Role } from '@intray/core/api/routes/people';
import { audit } from '../audit/log';
import { formsReferringTo, refuseIfUsed, usersAmong } from '../organisations/in-use';
import { BY_NAME } from '../platform/database/expressions';
import type { MemberContext, OrganisationContext } from '../platform/http/context';
import { changeAccess } from './change-access';

export function listRoles({ db }: OrganisationContext): Promise<Role[]> {
  return db.selectFrom('roles').select(['id', 'name', 'permissions']).orderBy(BY_NAME).execute();
}

export function createRole(outer: MemberContext, role: Omit<Role, 'id'>): Promise<{ id: string }> {
  return changeAccess(outer, async (context) => {
    const { db, orgId } = context;
    await audit(context, 'roleSaved', role.name, role.permissions);
    return db
      .insertInto('roles')
      .values({ ...role, orgId })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export function changeRole(
  outer: MemberContext,
  id: string,
  role: Omit<Role, 'id'>,
): Promise<void> {
  return changeAccess(outer, async (context) => {
    const before = await context.db
      .selectFrom('roles')
      .select('permissions')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await context.db.updateTable('roles').set(role).where('id', '=', id).execute();
    await audit(context, 'roleSaved', role.name, [
      ...role.permissions.flatMap((one) => (before.permissions.includes(one) ? [] : `+ ${one}`)),
      ...before.permissions.flatMap((one) => (role.permissions.includes(one) ? [] : `− ${one}`)),
    ]);
  });
}

export function deleteRole(outer: MemberContext, id: string): Promise<void> {
  return changeAccess(outer, async (context) => {
    const { db } = context;
    await refuseIfUsed({
      group: db
        .selectFrom('groups')
        .innerJoin('groupRoles', 'groupId', 'id')
        .select('name')
        .where('roleId', '=', id),
      workflow: formsReferringTo(context, id),
      ...usersAmong(context, db.selectFrom('userRoles').select('userId').where('roleId', '=', id)),
    });
    const { name } = await db
      .deleteFrom('roles')
      .where('id', '=', id)
      .returning('name')
      .executeTakeFirstOrThrow();
    await audit(context, 'roleDeleted', name);
  });
}
