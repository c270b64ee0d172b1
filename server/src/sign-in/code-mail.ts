import { interfaceLanguageFor } from '@intray/core/languages/interface-languages';
import { letter } from '../platform/mail/letter';
import type { Mail } from '../platform/mail/mailer';

export function codeMail(
  code: string,
  minutes: number,
  language: string | undefined,
): Pick<Mail, 'subject' | 'text' | 'html'> {
  const { subject, lead, footnote } = {
    en: {
      subject: `${code} is your Intray sign-in code`,
      lead: 'Enter this code to sign in to Intray:',
      footnote: `It works once, for ${minutes} minutes. If you did not ask for it, ignore this mail.`,
    },
    de: {
      subject: `${code} ist Ihr Anmeldecode für Intray`,
      lead: 'Geben Sie diesen Code ein, um sich bei Intray anzumelden:',
      footnote: `Er gilt einmal und ${minutes} Minuten lang. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.`,
    },
  }[interfaceLanguageFor([language])];
  return { subject, ...letter([lead, { highlight: code }, footnote]) };
}
