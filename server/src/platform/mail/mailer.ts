import type { Transporter } from 'nodemailer';
import type SMTPTransport from 'nodemailer/lib/smtp-transport';

export interface Mail {
  from: string | { name: string; address: string };
  to: string[];
  replyTo?: string[];
  messageId?: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail for at least one recipient. */
  send(mail: Mail): Promise<{ rejected: unknown[] }>;
  /** Connects and signs in, without sending. */
  verify(): Promise<unknown>;
}

const TIMEOUTS = { connectionTimeout: 5_000, greetingTimeout: 5_000, socketTimeout: 20_000 };

export function smtpMailer(server: SMTPTransport.Options): Mailer {
  // A transport without a pool holds no connection, so one per call costs nothing.
  async function createTransport(): Promise<Transporter<SMTPTransport.SentMessageInfo>> {
    const { default: nodemailer } = await import('nodemailer');
    return nodemailer.createTransport({ ...server, ...TIMEOUTS });
  }

  return {
    send: async (mail) => (await createTransport()).sendMail(mail),
    verify: async () => (await createTransport()).verify(),
  };
}
