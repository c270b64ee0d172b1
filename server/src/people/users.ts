import type { Parsed, Reply } from '@intray/core/api/routes';
import { fold } from '@intray/core/languages/fold';
import { storableString } from '@intray/core/languages/schema';
import { audit } from '../audit/log';
import { loadNames } from '../audit/names';
import { holdsText } from '../platform/database/expressions';
import { linkedIds, replaceLinks } from '../platform/database/links';
import { pageFrom, positionIn } from '../platform/database/pages';
import type { MemberContext, OrganisationContext } from '../platform/http/context';
import { revokeAdministratorTokensOf } from './api-tokens';
import { changeAccess } from './change-access';

export function sortNameOf(name: string, email: string): string {
  return `${fold(name)} ${email}`;
}

export async function listUsers(
  { db }: OrganisationContext,
  { q = '', groupId, cursor, limit }: Parsed<'GET /users'>['query'],
): Promise<Reply<'GET /users'>> {
  let query = db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select(['users.id', 'email', 'name', 'source', 'active', 'lastSeenAt', 'sortName'])
    .select([
      linkedIds('rolesOfUser', 'users').as('roleIds'),
      linkedIds('groupsOfUser', 'users').as('groupIds'),
    ])
    .$narrowType<{ source: 'local' | 'directory' }>()
    .where((eb) =>
      eb.and((fold(q).match(/\S+/g) ?? []).map((word) => holdsText(eb.ref('sortName'), word))),
    )
    .orderBy('sortName')
    .limit(limit + 1);
  if (cursor) query = query.where('sortName', '>', positionIn(cursor, storableString));
  if (groupId) {
    query = query.where('users.id', 'in', (eb) =>
      eb.selectFrom('memberships').select('userId').where('groupId', '=', groupId),
    );
  }
  const rows = (await query.execute()).map((row) => ({
    ...row,
    lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
  }));
  return pageFrom(rows, limit, ({ sortName }) => sortName);
}

export function findPerson(
  { db }: OrganisationContext,
  id: string,
): Promise<{ name: string; email: string; active: boolean }> {
  return db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select(['name', 'email', 'active'])
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow();
}

/** A person is in All staff by having a role, and so cannot be put there. */
export async function withoutAllStaff(
  { db }: OrganisationContext,
  groupIds: string[],
): Promise<string[]> {
  const allStaff = await db
    .selectFrom('groups')
    .select('id')
    .where('isAllStaff', '=', true)
    .executeTakeFirstOrThrow();
  return groupIds.filter((id) => id !== allStaff.id);
}

/** Column values that unlink a user from the directory. */
export const LOCAL_USER_COLUMNS = {
  source: 'local',
  directoryId: null,
  sealedRefreshToken: null,
} as const;

export function changeUser(
  outer: MemberContext,
  id: string,
  change: Parsed<'PATCH /users/{id}'>['body'],
): Promise<void> {
  return changeAccess(outer, async (context) => {
    const before = await findPerson(context, id);
    const { name = before.name, active = before.active, roleIds, groupIds } = change;
    const sortName = sortNameOf(name, before.email);
    await context.db
      .updateTable('users')
      .set({
        name,
        sortName,
        active,
        ...(change.source && LOCAL_USER_COLUMNS),
        ...(change.active !== undefined && { isSuspended: false }),
      })
      .where('id', '=', id)
      .execute();

    await replaceLinks(context, 'rolesOfUser', id, roleIds);
    await replaceLinks(
      context,
      'groupsOfUser',
      id,
      groupIds && (await withoutAllStaff(context, groupIds)),
    );

    if (name !== before.name || roleIds || groupIds || change.source) {
      await audit(context, 'userChanged', before.email, [
        name,
        ...(await loadNames(context, { roles: roleIds, groups: groupIds })),
      ]);
    }
    if (active !== before.active)
      await audit(context, active ? 'userReactivated' : 'userDeactivated', before.email);
    if (!active) await revokeAdministratorTokensOf(context, id);
  });
}
