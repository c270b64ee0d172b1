import { sql } from 'kysely';
import { userCanRead } from '../inboxes/access';
import type { MemberContext, OrganisationContext } from '../platform/http/context';
import { apply } from '../workflow/apply';
import { lockItem } from '../workflow/items';

/** Releases the open items whose assignee can no longer read them. */
export async function releaseLostClaims(
  context: OrganisationContext & Partial<MemberContext>,
): Promise<void> {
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
      actorId: member?.id ?? null,
    });
  }
}
