import type { Reply } from '@intray/core/api/routes';
import { audit } from '../audit/log';
import { daysAfter, minutesAfter } from '../platform/clock';
import {
  inTransaction,
  type MemberContext,
  type OrganisationContext,
} from '../platform/http/context';
import { enqueue, type Task } from '../platform/jobs/tasks';
import { ERASE_BATCH_SIZE, eraseItems, type ItemQuery } from './erase';

const INTERVAL_MINUTES = 60;

function filterExpired(query: ItemQuery, now: Date, formId: string, days: number): ItemQuery {
  return query.where('formId', '=', formId).where('closedAt', '<=', daysAfter(now, -days));
}

function scheduleRetention(
  context: OrganisationContext,
  formId: string,
  delayMinutes = 0,
): Promise<void> {
  const dueAt = delayMinutes > 0 ? minutesAfter(context.now, delayMinutes) : undefined;
  return enqueue(context, retentionTask, [
    { payload: { formId }, dueAt, key: `retention ${formId}` },
  ]);
}

/** Erases one batch, and reschedules itself while the form has `retentionDays`. */
export const retentionTask: Task<{ formId: string }> = {
  name: 'retention',
  async run(context, { formId }) {
    const form = await context.db
      .selectFrom('forms')
      .select('retentionDays')
      .where('id', '=', formId)
      .executeTakeFirst();
    const days = form?.retentionDays;
    if (!days) return;
    const count = await eraseItems(
      context,
      (query) => filterExpired(query, context.now, formId, days).orderBy('closedAt'),
      'itemExpired',
    );
    await scheduleRetention(context, formId, count === ERASE_BATCH_SIZE ? 0 : INTERVAL_MINUTES);
  },
};

export async function readRetention(
  context: MemberContext,
  formId: string,
  proposedDays: number | undefined,
): Promise<Reply<'GET /forms/{id}/retention'>> {
  const form = await context.db
    .selectFrom('forms')
    .select('retentionDays')
    .where('id', '=', formId)
    .executeTakeFirstOrThrow();
  const days = proposedDays ?? form.retentionDays;
  const result = days
    ? await filterExpired(context.db.selectFrom('submissions'), context.now, formId, days)
        .select((eb) => eb.fn.countAll().as('count'))
        .executeTakeFirst()
    : undefined;
  return { days: form.retentionDays, count: Number(result?.count ?? 0) };
}

export function setRetention(
  parentContext: MemberContext,
  formId: string,
  days: number | null,
): Promise<void> {
  return inTransaction(parentContext, async (context) => {
    const { name } = await context.db
      .updateTable('forms')
      .set({ retentionDays: days })
      .where('id', '=', formId)
      .returning('name')
      .executeTakeFirstOrThrow();
    if (days === null) return audit(context, 'retentionRemoved', name);
    await audit(context, 'retentionSet', name, [String(days)]);
    await scheduleRetention(context, formId);
  });
}
