/** A real SMTP server on loopback that keeps what it receives. */
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string[];
  subject: string;
  text: string;
  html: string;
  attachments: string[];
}

export interface MailCatcher {
  url: string;
  /** Oldest first. */
  all(): CaughtMail[];
  to(address: string): CaughtMail[];
  clear(): void;
  onMail(listener: (mail: CaughtMail) => void): void;
  /** While down, it turns every connection away. */
  setDown(isDown: boolean): void;
  close(): Promise<void>;
}

export async function startMailCatcher(): Promise<MailCatcher> {
  const events = new EventEmitter<{ mail: [CaughtMail] }>();
  let caught: CaughtMail[] = [];
  let isDown = false;

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(isDown ? new Error('The mail server is down') : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html, attachments }) => {
        const mail = {
          to: envelope.rcptTo.map(({ address }) => address),
          subject,
          text,
          html: html || '',
          attachments: attachments.map(({ filename = '' }) => filename),
        };
        caught.push(mail);
        events.emit('mail', mail);
        done();
      }, done);
    },
  });
  // A sender that hangs up is its own problem.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    all: () => caught,
    to: (address) => caught.filter((mail) => mail.to.includes(address)),
    clear: () => (caught = []),
    onMail: (listen) => events.on('mail', listen),
    setDown: (down) => (isDown = down),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
