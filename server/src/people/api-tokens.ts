import type { Parsed, Reply } from '@intray/core/api/routes';
import type { ApiToken } from '@intray/core/api/routes/people';
import { fold } from '@intray/core/languages/fold';
import { audit } from '../audit/log';
import { loadNames } from '../audit/names';
import { linkedIds, replaceLinks } from '../platform/database/links';
import {
  inTransaction,
  type MemberContext,
  type OrganisationContext,
} from '../platform/http/context';
import { hashOfApiToken, newApiToken } from '../sign-in/api-token';
import { IS_ADMINISTRATOR_ROLE } from './administrator-role';
import { changeAccess } from './change-access';

export async function listApiTokens({ db }: OrganisationContext): Promise<ApiToken[]> {
  const rows = await db
    .selectFrom('users')
    .innerJoin('userRoles', 'userId', 'id')
    .select([
      'id',
      'name',
      'roleId',
      'lastSeenAt',
      linkedIds('groupsOfUser', 'users').as('groupIds'),
    ])
    .where('tokenHash', 'is not', null)
    .orderBy('sortName')
    .execute();
  return rows.map((row) => ({ ...row, lastSeenAt: row.lastSeenAt?.toISOString() ?? null }));
}

export function createApiToken(
  outer: MemberContext,
  { name, roleId, groupIds }: Parsed<'POST /api-tokens'>['body'],
): Promise<Reply<'POST /api-tokens'>> {
  return inTransaction(outer, async (context) => {
    const { db, orgId } = context;
    const token = newApiToken();
    const { id } = await db
      .insertInto('users')
      .values({
        orgId,
        source: 'token',
        // A token made by a token counts as made by the person behind that one.
        createdBy: db
          .selectFrom('users as maker')
          .select((eb) => eb.fn.coalesce('maker.createdBy', 'maker.id').as('id'))
          .where('maker.id', '=', context.member.id),
        name,
        sortName: fold(name),
        tokenHash: hashOfApiToken(token),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await replaceLinks(context, 'rolesOfUser', id, [roleId]);
    await replaceLinks(context, 'groupsOfUser', id, groupIds);
    await audit(
      context,
      'tokenCreated',
      name,
      await loadNames(context, { roles: [roleId], groups: groupIds }),
    );
    return { id, token };
  });
}

/** The row stays, since history names it. */
async function revoke(context: OrganisationContext, id: string): Promise<void> {
  const { name } = await context.db
    .updateTable('users')
    .set({ active: false, tokenHash: null })
    .where('id', '=', id)
    .where('tokenHash', 'is not', null)
    .returning('name')
    .executeTakeFirstOrThrow();
  await audit(context, 'tokenRevoked', name);
}

export function revokeApiToken(outer: MemberContext, id: string): Promise<void> {
  return changeAccess(outer, (context) => revoke(context, id));
}

/** With one of these, someone who was deactivated could let themselves back in. */
export async function revokeAdministratorTokensOf(
  context: OrganisationContext,
  userId: string,
): Promise<void> {
  const tokens = await context.db
    .selectFrom('users')
    .innerJoin('heldRoles', 'userId', 'users.id')
    .innerJoin('roles', 'roles.id', 'roleId')
    .select('users.id')
    .distinct()
    .where('createdBy', '=', userId)
    .where('tokenHash', 'is not', null)
    .where(IS_ADMINISTRATOR_ROLE)
    .execute();
  for (const { id } of tokens) await revoke(context, id);
}
