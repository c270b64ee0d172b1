import { sql } from 'kysely';
import type { MemberContext } from '../platform/http/context';
import { apply, lockItem } from '../workflow/apply';

/** The condition that the user with this id can read the items of the inbox with that one. */
export function userCanRead(
  orgId: string,
  userId: unknown,
  inboxId: unknown,
): ReturnType<typeof sql<boolean>> {
  return sql`exists (
    select from users u
    join held_roles h on h.org_id = u.org_id and h.user_id = u.id
    join roles r on r.org_id = u.org_id and r.id = h.role_id
    where u.org_id = ${orgId} and u.id = ${userId} and u.active and (
      'manage_users' = any(r.permissions) or 'process' = any(r.permissions) and exists (
        select from memberships m join inbox_owners o using (org_id, group_id)
        where m.org_id = u.org_id and m.user_id = u.id and o.inbox_id = ${inboxId})))`;
}

/** Releases the open items whose assignee can no longer read them. */
export async function releaseLostClaims(context: MemberContext): Promise<void> {
  const { db, orgId, member } = context;
  const claims = db
    .selectFrom('submissions')
    .select(['assigneeId', 'inboxId', sql<string[]>`array_agg(id)`.as('ids')])
    .where('assigneeId', 'is not', null)
    .where('closedAt', 'is', null)
    .groupBy(['assigneeId', 'inboxId']);
  const lost = await db
    .selectFrom(claims.as('claims'))
    .select('ids')
    .where((eb) =>
      eb.not(userCanRead(orgId, eb.ref('claims.assigneeId'), eb.ref('claims.inboxId'))),
    )
    .execute();
  for (const id of lost.flatMap(({ ids }) => ids)) {
    await apply(context, await lockItem(context, id), {
      kind: 'assign',
      assigneeId: null,
      actorId: member.id,
    });
  }
}
