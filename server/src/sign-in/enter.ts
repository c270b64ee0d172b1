import { sql } from 'kysely';
import { audit } from '../audit/log';
import { within, type AccountContext, type Context } from '../platform/http/context';
import { isReachedBy } from './sessions';

/** Enters the organisation wished for if the account belongs to it, else the one it used last. */
export async function enterOrganisation(
  outer: Context,
  session: AccountContext['session'],
  wish: string | undefined,
): Promise<string | null> {
  const memberships = await outer.services.database.acrossOrganisations
    .selectFrom('users as u')
    .where(isReachedBy(session.id))
    .select(['orgId', 'id'])
    .where((eb) => eb.and({ accountId: session.accountId, active: true }))
    .orderBy('lastSeenAt', (order) => order.desc().nullsLast())
    .execute();
  const member = memberships.find(({ orgId }) => orgId === wish) ?? memberships[0];
  if (!member) return null;

  const context = within({ ...outer, member }, member.orgId);
  const { db, orgId, now } = context;
  await db.updateTable('users').set({ lastSeenAt: now }).where('id', '=', member.id).execute();
  const firstEntry = await db
    .updateTable('sessions')
    .set({ enteredOrgIds: sql`array_append(entered_org_ids, ${orgId})` })
    .where('id', '=', session.id)
    .where(sql<boolean>`${orgId} <> all(entered_org_ids)`)
    .returning('device')
    .executeTakeFirst();
  if (firstEntry) await audit(context, 'signedIn', firstEntry.device);
  return orgId;
}
