import { ApiError } from '@intray/core/api/problems';
import type { OrganisationContext } from '../http/context';

/** Counts mail that an organisation sends through the operator's server, and refuses it past the cap. */
export async function spendMailAllowance(
  { db, orgId, now, services }: OrganisationContext,
  count: number,
): Promise<void> {
  const cap = services.settings.MAILS_PER_DAY;
  const refusal = (): ApiError =>
    new ApiError('mail_cap', { detail: `The limit is ${cap} mails a day.` });
  if (count > cap) throw refusal();
  await db
    .insertInto('mailCounts')
    .values({ orgId, day: now.toISOString().slice(0, 10), count })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'day'])
        .doUpdateSet((eb) => ({ count: eb('mailCounts.count', '+', count) }))
        .where('mailCounts.count', '<=', cap - count),
    )
    .returning('count')
    .executeTakeFirstOrThrow(refusal);
}
