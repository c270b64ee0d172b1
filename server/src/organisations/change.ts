import { ApiError } from '@intray/core/api/problems';
import type { Parsed } from '@intray/core/api/routes';
import type { WorkCalendar } from '@intray/core/calendar/working-days';
import { audit } from '../audit/log';
import { indexAgain } from '../indexing/backlog';
import { findPerson } from '../people/users';
import { daysAfter } from '../platform/clock';
import { inTransaction, type MemberContext } from '../platform/http/context';
import { enqueue } from '../platform/jobs/tasks';
import { letter } from '../platform/mail/letter';
import { rescheduleTask } from '../workflow/reschedule';
import { describeOrganisation } from './describe';

export function changeOrganisation(
  outer: MemberContext,
  change: Parsed<'PUT /organisation'>['body'],
): Promise<void> {
  return inTransaction(outer, async (context) => {
    const languages = [...new Set([change.defaultLanguage, ...change.languages])];
    if ((await describeOrganisation(context)).timeZone !== change.timeZone)
      await indexAgain(context);
    await context.db
      .updateTable('organisations')
      .set({ ...change, languages })
      .execute();
    await audit(context, 'organisationChanged', change.name, [...languages, change.timeZone]);
  });
}

export function changeCalendar(
  parentContext: MemberContext,
  { weekdays, closedDates }: WorkCalendar,
): Promise<void> {
  return inTransaction(parentContext, async (context) => {
    const calendar = {
      weekdays: [...new Set(weekdays)].sort(),
      closedDates: [...new Set(closedDates)].sort(),
    };
    const { name } = await context.db
      .updateTable('organisations')
      .set({ calendar: JSON.stringify(calendar) })
      .returning('name')
      .executeTakeFirstOrThrow();
    await enqueue(context, rescheduleTask, [{ payload: {} }]);
    await audit(context, 'calendarChanged', name);
  });
}

/** The operator hears of it once a day at most. */
export async function requestUpgrade(context: MemberContext): Promise<void> {
  const { db, now, member, services } = context;
  const { name, slug, trial, upgradeRequestedAt } = await describeOrganisation(context);
  if (!trial) throw new ApiError('forbidden', { detail: 'The organisation is not on a trial.' });
  if (upgradeRequestedAt && new Date(upgradeRequestedAt) > daysAfter(now, -1)) return;

  const { email } = await findPerson(context, member.id);
  const { MAIL_FROM, OPERATOR_EMAIL } = services.settings;
  const body = letter([
    `${email} asks for a paid plan for ${name}.`,
    `To grant it, run: npm run plan -- ${slug} paid`,
  ]);
  await services.mailer
    .send({ from: MAIL_FROM, to: OPERATOR_EMAIL, subject: `Upgrade request from ${name}`, ...body })
    .catch((cause: unknown) => {
      throw new ApiError('unavailable', { detail: 'The request could not be sent.' }, { cause });
    });
  await db.updateTable('organisations').set({ upgradeRequestedAt: now }).execute();
  await audit(context, 'upgradeRequested', name);
}
