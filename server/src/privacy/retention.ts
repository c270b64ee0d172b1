import type { Reply } from '@intray/core/api/routes';
import { audit } from '../audit/log';
import { daysAfter, minutesAfter } from '../platform/clock';
import {
  inTransaction,
  type MemberContext,
  type OrganisationContext,
} from '../platform/http/context';
import { enqueue, type Task } from '../platform/jobs/tasks';
import { ERASED_AT_ONCE, eraseItems, type Items } from './erase';

const CHECKED_EVERY_MINUTES = 60;

function expired(all: Items, now: Date, formId: string, days: number): Items {
  return all.where('formId', '=', formId).where('closedAt', '<=', daysAfter(now, -days));
}

function checkAgain(context: OrganisationContext, formId: string, minutes = 0): Promise<void> {
  const dueAt = minutes > 0 ? minutesAfter(context.now, minutes) : undefined;
  return enqueue(context, retentionTask, [
    { payload: { formId }, dueAt, key: `retention ${formId}` },
  ]);
}

/** Erases one batch at a time, and keeps coming back for as long as the form has a retention period. */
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
      (all) => expired(all, context.now, formId, days).orderBy('closedAt'),
      'itemExpired',
    );
    await checkAgain(context, formId, count === ERASED_AT_ONCE ? 0 : CHECKED_EVERY_MINUTES);
  },
};

export async function readRetention(
  context: MemberContext,
  formId: string,
  asked: number | undefined,
): Promise<Reply<'GET /forms/{id}/retention'>> {
  const form = await context.db
    .selectFrom('forms')
    .select('retentionDays')
    .where('id', '=', formId)
    .executeTakeFirstOrThrow();
  const days = asked ?? form.retentionDays;
  const found = days
    ? await expired(context.db.selectFrom('submissions'), context.now, formId, days)
        .select((eb) => eb.fn.countAll().as('count'))
        .executeTakeFirst()
    : undefined;
  return { days: form.retentionDays, count: Number(found?.count ?? 0) };
}

export function setRetention(
  outer: MemberContext,
  formId: string,
  days: number | null,
): Promise<void> {
  return inTransaction(outer, async (context) => {
    const { name } = await context.db
      .updateTable('forms')
      .set({ retentionDays: days })
      .where('id', '=', formId)
      .returning('name')
      .executeTakeFirstOrThrow();
    if (days === null) return audit(context, 'retentionRemoved', name);
    await audit(context, 'retentionSet', name, [String(days)]);
    await checkAgain(context, formId);
  });
}
