import type { Parsed, Reply } from '@intray/core/api/routes';
import type { ApiToken } from '@intray/core/api/routes/people';
import { fold } from '@intray/core/languages/fold';
import { audit } from '../audit/log';
import { linkedIds, replaceLinks } from '../platform/database/links';
import {
  inTransaction,
  type MemberContext,
  type OrganisationContext,
} from '../platform/http/context';
import { hashOfApiToken, newApiToken } from '../sign-in/api-token';
import { releaseClaimsOf } from '../submissions/claims';
import { namesOf } from './change-access';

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
      await namesOf(context, { roles: [roleId], groups: groupIds }),
    );
    return { id, token };
  });
}

/** The row stays, since history names it. */
export function revokeApiToken(outer: MemberContext, id: string): Promise<void> {
  return inTransaction(outer, async (context) => {
    const { name } = await context.db
      .updateTable('users')
      .set({ active: false, tokenHash: null })
      .where('id', '=', id)
      .where('tokenHash', 'is not', null)
      .returning('name')
      .executeTakeFirstOrThrow();
    await releaseClaimsOf(context, id);
    await audit(context, 'tokenRevoked', name);
  });
}
