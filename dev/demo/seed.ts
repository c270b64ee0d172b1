import type { Transport } from '@intray/core/api/client';
import { createServer, drainJobs } from '@intray/server/index';
import { smtpMailer } from '@intray/server/platform/mail/mailer';
import type { Services } from '@intray/server/services';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { startMailCatcher } from '../mail-catcher';
import { movableClock } from '../movable-clock';
import { buildDemoOffice, DEMO_PEOPLE } from './office';

function injecting(server: FastifyInstance): Transport {
  return async (url, request) => {
    const response = await server.inject({ ...request, url } as InjectOptions);
    return new Response(response.body || null, { status: response.statusCode });
  };
}

/** A second server does the work, since its clock goes a month back and its mail is of no interest. */
export async function seedDemoOnce(real: Services): Promise<void> {
  const accounts = real.database.acrossOrganisations.selectFrom('accounts').select('id');
  if (await accounts.where('email', '=', DEMO_PEOPLE.admin.email).executeTakeFirst()) return;

  const clock = movableClock(real.database);
  const mail = await startMailCatcher();
  const settings = {
    ...real.settings,
    EDITION: 'hosted',
    SUBMITS_PER_MINUTE: 10_000,
    MAILS_PER_DAY: 10_000,
  } as const;
  const services = { ...real, settings, clock, mailer: smtpMailer({ url: mail.url }) };
  const server = await createServer(services);
  await buildDemoOffice({ transport: injecting(server), mail }, clock);
  await drainJobs(services);
  await Promise.all([server.close(), mail.close()]);
}
