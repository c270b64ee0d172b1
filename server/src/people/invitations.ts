import type { Reply } from '@intray/core/api/routes';
import { interfaceLanguageFor } from '@intray/core/languages/interface-languages';
import { audit } from '../audit/log';
import { loadNames } from '../audit/names';
import { describeOrganisation } from '../organisations/describe';
import { inTransaction, type MemberContext } from '../platform/http/context';
import { enqueue, type Task } from '../platform/jobs/tasks';
import { spendMailAllowance } from '../platform/mail/allowance';
import { letter } from '../platform/mail/letter';
import { addPeople, type NewPeople } from './add-people';
import { findPerson } from './users';

/** The link is no secret: the invited person still signs in with a code. */
export const invitationTask: Task<{ email: string; inviter: string }> = {
  name: 'invitation',
  async run(context, { email, inviter }) {
    const { mailer, settings } = context.services;
    const { id, name, defaultLanguage } = await describeOrganisation(context);
    const link = `${settings.PUBLIC_URL}/?${new URLSearchParams({ org: id, email }).toString()}`;
    const { subject, lead, label } = {
      en: {
        subject: `Join ${name} on Intray`,
        lead: `${inviter} has invited you to work on the forms of ${name}. You need no password: we send you a code when you sign in.`,
        label: 'Sign in',
      },
      de: {
        subject: `Einladung zu ${name} bei Intray`,
        lead: `${inviter} hat Sie eingeladen, an den Formularen von ${name} mitzuarbeiten. Sie brauchen kein Passwort: Bei der Anmeldung senden wir Ihnen einen Code.`,
        label: 'Anmelden',
      },
    }[interfaceLanguageFor([defaultLanguage])];
    await mailer.send({
      from: settings.MAIL_FROM,
      to: [email],
      subject,
      ...letter([lead, { link, label }]),
    });
  },
};

async function sendInvitations(
  context: MemberContext,
  emails: string[],
  details: string[] = [],
): Promise<void> {
  const [inviter = ''] = await loadNames(context, { users: [context.member.id] });
  await spendMailAllowance(context, emails.length);
  await enqueue(
    context,
    invitationTask,
    emails.map((email) => ({ payload: { email, inviter } })),
  );
  await audit(context, 'userInvited', emails, details);
}

export function invite(outer: MemberContext, request: NewPeople): Promise<Reply<'POST /users'>> {
  return inTransaction(outer, async (context) => {
    const invited = await addPeople(context, request);
    const emails = invited.map(({ email }) => email);
    await sendInvitations(
      context,
      emails,
      await loadNames(context, { roles: request.roleIds, groups: request.groupIds }),
    );
    return {
      invited,
      existing: request.people.map(({ email }) => email).filter((email) => !emails.includes(email)),
    };
  });
}

export function inviteAgain(outer: MemberContext, id: string): Promise<void> {
  return inTransaction(outer, async (context) => {
    const { email, active } = await findPerson(context, id);
    await sendInvitations(context, active ? [email] : []);
  });
}
