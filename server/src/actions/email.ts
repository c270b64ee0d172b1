import { isEmailAddress } from '@intray/core/answers/email-address';
import { hasCode } from '@intray/core/api/problems';
import { omitOfficeFields } from '@intray/core/forms/office';
import { partsOfAddressList } from '@intray/core/workflow/action-syntax';
import type { Params } from '@intray/core/workflow/schema';
import { ownMailServer } from '../integrations/mail-server';
import { spendMailAllowance } from '../platform/mail/allowance';
import type { Mail, Mailer } from '../platform/mail/mailer';
import { CallFailure } from '../platform/outbound/failure';
import { extractAddress } from '../platform/settings';
import { contentOf, documentsFor, uploadsOf, type Enclosure } from './enclosures';
import { mailBody } from './mail-body';
import type { CallContext, Performer } from './performer';
import { readerFor, render } from './templates';

type Prepared = Pick<Mail, 'to' | 'replyTo' | 'subject' | 'text' | 'html'> & {
  enclosures: Enclosure[];
};

/** Each part of the list is filled in by itself, so that one answer can never add a second address. */
async function addressesIn(context: CallContext, list = ''): Promise<string[]> {
  const parts = partsOfAddressList(list);
  const addresses = (await Promise.all(parts.map((part) => render(context, part, 'plain'))))
    .map((one) => one.trim())
    .filter(Boolean);
  const faulty = addresses.find((address) => !isEmailAddress(address));
  if (faulty) throw new CallFailure('bad_address', faulty);
  return addresses;
}

async function colleagues(
  { db, item }: CallContext,
  { groupIds = [], toAssignee }: Params<'email'>,
): Promise<string[]> {
  const people = db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select('email')
    .where('active', '=', true);
  const members =
    groupIds.length > 0
      ? await people
          .innerJoin('memberships', 'userId', 'users.id')
          .where('groupId', 'in', groupIds)
          .execute()
      : [];
  const assignee =
    toAssignee && item.assigneeId
      ? await people.where('users.id', '=', item.assigneeId).execute()
      : [];
  return [...members, ...assignee].map(({ email }) => email);
}

async function operatorsMailServer(
  context: CallContext,
  recipients: number,
): Promise<{ mailer: Mailer; address: string }> {
  await spendMailAllowance(context, recipients).catch((error: unknown) => {
    throw hasCode(error, 'mail_cap') ? new CallFailure('mail_cap') : error;
  });
  const { mailer, settings } = context.services;
  const send: Mailer['send'] = (mail) =>
    mailer.send(mail).catch(async (error: unknown) => {
      await spendMailAllowance(context, -recipients);
      throw error;
    });
  return { mailer: { ...mailer, send }, address: extractAddress(settings.MAIL_FROM) };
}

export const email: Performer<Params<'email'>, Prepared> = {
  async prepare(context, params) {
    const { localise } = readerFor(context.item);
    return {
      to: [
        ...new Set([
          ...(await addressesIn(context, params.to)),
          ...(await colleagues(context, params)),
        ]),
      ],
      replyTo: await addressesIn(context, params.replyTo),
      subject: (await render(context, localise(params.subject), 'words')).replace(/\s+/g, ' '),
      ...mailBody(context, await render(context, localise(params.body), 'words')),
      enclosures: [
        ...(await documentsFor(context, params.documents)),
        ...(params.attachFiles
          ? uploadsOf(context, omitOfficeFields(context.item.design.definition))
          : []),
      ],
    };
  },

  preview: (_, { to, replyTo = [], subject, text, enclosures }) =>
    Promise.resolve({
      heading: subject,
      recipients: to,
      lines: [
        ...replyTo.map((one) => `Reply-To: ${one}`),
        ...enclosures.map(({ name }) => `+ ${name}`),
      ],
      body: text,
    }),

  willSkip: ({ to }) => to.length === 0,

  async perform(context, { enclosures, ...mail }) {
    if (mail.to.length === 0) return { isSkipped: true };
    const { mailer, address } =
      (await ownMailServer(context)) ?? (await operatorsMailServer(context, mail.to.length));
    const attachments = enclosures.map(async (file) => ({
      filename: file.name,
      content: await contentOf(context, file),
    }));
    const { rejected } = await mailer.send({
      ...mail,
      from: { name: context.item.organisation.name, address },
      messageId: `<${context.callId}@${new URL(context.services.settings.PUBLIC_URL).hostname}>`,
      attachments: await Promise.all(attachments),
    });
    return {
      detail: mail.to
        .map((one) => (rejected.includes(one) ? `✗ ${one}` : one))
        .join(', ')
        .slice(0, 500),
    };
  },
};
