import { interfaceLanguageFor } from '@intray/core/languages/interface-languages';
import { userCanRead } from '../inboxes/access';
import { describeOrganisation } from '../organisations/describe';
import { daysAfter } from '../platform/clock';
import { inTransaction, type OrganisationContext } from '../platform/http/context';
import type { Task } from '../platform/jobs/tasks';
import { letter } from '../platform/mail/letter';
import { linkTo } from '../submissions/design';
import type { JobOf } from './effects';
import { findItem, type StoredItem } from './items';

const MOST_RECIPIENTS = 50;

async function tellReaders(
  context: OrganisationContext,
  item: StoredItem,
  inbox: string,
): Promise<void> {
  const { db, orgId, services } = context;
  const readers = await db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select('email')
    .where((eb) => userCanRead(orgId, eb.ref('users.id'), item.inboxId))
    .orderBy('lastSeenAt', (order) => order.desc().nullsLast())
    .limit(MOST_RECIPIENTS)
    .execute();
  const { subject, lead } = {
    en: {
      subject: `Actions are failing in ${inbox}`,
      lead: 'An automatic action has failed for good. The item’s history says why, and lets you retry. Further failures in this inbox are marked there, without another mail today.',
    },
    de: {
      subject: `Im Postfach ${inbox} schlagen Aktionen fehl`,
      lead: 'Eine automatische Aktion ist endgültig fehlgeschlagen. Der Verlauf des Vorgangs nennt den Grund; dort lässt sie sich wiederholen. Weitere Fehler in diesem Postfach werden dort markiert, heute ohne weitere E-Mail.',
    },
  }[interfaceLanguageFor([(await describeOrganisation(context)).defaultLanguage])];
  const body = letter([lead, { link: linkTo(context, item), label: item.reference }]);
  await services.mailer.send({
    from: services.settings.MAIL_FROM,
    to: readers.map(({ email }) => email),
    subject,
    ...body,
  });
}

/** Tells an inbox's owners that actions are failing, once a day at most. */
export const alertTask: Task<JobOf<'alert'>> = {
  name: 'alert',
  run: (outer, { itemId }) =>
    inTransaction(outer, async (context) => {
      const { db, now } = context;
      const item = await findItem(context, itemId);
      if (!item) return;
      const inbox = await db
        .selectFrom('inboxes')
        .select('name')
        .where('id', '=', item.inboxId)
        .where((eb) => eb('alertedAt', 'is', null).or('alertedAt', '<', daysAfter(now, -1)))
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst();
      if (!inbox) return;
      await db
        .updateTable('inboxes')
        .set({ alertedAt: now })
        .where('id', '=', item.inboxId)
        .execute();
      await tellReaders(context, item, inbox.name);
    }),
};
