import { isIP } from 'node:net';
import type { OrganisationContext } from '../platform/http/context';
import { smtpMailer, type Mailer } from '../platform/mail/mailer';
import type { Services } from '../services';
import { openIntegration, type Opened } from './open';

export async function mailerFor(
  { guard }: Services,
  { config, secrets }: Opened<'smtp'>,
): Promise<Mailer> {
  const { host, port, security, user } = config;
  return smtpMailer({
    host: await guard(host),
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    tls: isIP(host) ? {} : { servername: host },
    auth: user ? { user, pass: secrets.password } : undefined,
  });
}

export async function ownMailServer(
  context: OrganisationContext,
): Promise<{ mailer: Mailer; address: string } | undefined> {
  const own = await context.db
    .selectFrom('integrations')
    .select('id')
    .where('kind', '=', 'smtp')
    .executeTakeFirst();
  if (!own) return undefined;
  const opened = await openIntegration(context, 'smtp', own.id);
  return { mailer: await mailerFor(context.services, opened), address: opened.config.from };
}
