import { ApiError } from '@intray/core/api/problems';
import { takeTurns } from '../platform/database/expressions';
import {
  inTransaction,
  type MemberContext,
  type OrganisationContext,
} from '../platform/http/context';
import { releaseLostClaims } from '../submissions/claims';
import { IS_ADMINISTRATOR_ROLE } from './administrator-role';

/** Someone who was only invited does not count: the address may be mistyped. Nor does a directory's user: it may fail. */
async function requireAdministrator({ db }: OrganisationContext): Promise<void> {
  await db
    .selectFrom('roles')
    .innerJoin('heldRoles', 'heldRoles.roleId', 'roles.id')
    .innerJoin('users', 'users.id', 'heldRoles.userId')
    .select('users.id')
    .where(IS_ADMINISTRATOR_ROLE)
    .where('active', '=', true)
    .where('source', '=', 'local')
    .where('lastSeenAt', 'is not', null)
    .limit(1)
    .executeTakeFirstOrThrow(() => new ApiError('last_administrator'));
}

/** Changes to who may do what take turns, and are undone if they would leave no Administrator. */
export function changeAccess<Outer extends MemberContext, Result>(
  outer: Outer,
  change: (context: Outer) => Promise<Result>,
): Promise<Result> {
  return inTransaction(outer, async (context) => {
    await takeTurns(`access ${context.orgId}`).execute(context.db);
    const result = await change(context);
    await requireAdministrator(context);
    await releaseLostClaims(context);
    return result;
  });
}
