/** The demo organisation. It is built through the API, so it holds only what users could make. */
import type { Transport } from '@intray/core/api/client';
import { smtpMailer } from '@intray/server/platform/mail/mailer';
import { createServer } from '@intray/server/server';
import type { Services } from '@intray/server/services';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { startMailCatcher } from '../mail-catcher';
import { movableClock, type MovableClock } from '../movable-clock';
import { foundOrganisation, publishForm, signIn, type Reachable } from '../errands';
import { addColleague, type Colleague } from '../staff';
import { eventRegistration } from './forms/event-registration';
import { insuranceClaim } from './forms/insurance-claim';
import { parkingPermit } from './forms/parking-permit';
import { liveThroughMonth, MONTH_MINUTES } from './month';

const admin: Colleague = {
  email: 'admin@example.org',
  name: 'Amira Haddad',
  role: 'Administrator',
};
const designer: Colleague = {
  email: 'designer@example.org',
  name: 'Daniel Vogel',
  role: 'Designer',
};
const clerk: Colleague = { email: 'clerk@example.org', name: 'Clara Lindner', role: 'Processor' };
const analyst: Colleague = { email: 'analyst@example.org', name: 'Anton Nowak', role: 'Analyst' };

export const DEMO_PEOPLE = [admin, designer, clerk, analyst];

function injecting(server: FastifyInstance): Transport {
  return async (url, request) => {
    const response = await server.inject({ ...request, url } as InjectOptions);
    return { status: response.statusCode, json: () => Promise.resolve(response.json()) };
  };
}

async function seed(
  reachable: Reachable,
  clock: MovableClock,
  { database }: Services,
): Promise<void> {
  const { orgId } = await foundOrganisation(reachable, admin.email, 'Example Insurance');
  for (const colleague of [designer, clerk, analyst])
    await addColleague(database, orgId, colleague);
  const [designing, processing] = await Promise.all([
    signIn(reachable, designer.email),
    signIn(reachable, clerk.email),
  ]);

  await clock.advance(-MONTH_MINUTES);
  const forms = {
    claim: await publishForm(designing.api, insuranceClaim),
    registration: await publishForm(designing.api, eventRegistration),
  };
  await liveThroughMonth(processing.api, clock, forms);
  await designing.api('POST /forms', { body: parkingPermit });
}

/** A second server does the work, since its clock goes a month back and its mail is of no interest. */
export async function seedDemoOnce(services: Services): Promise<void> {
  const accounts = services.database.acrossOrganisations.selectFrom('accounts').select('id');
  if (await accounts.where('email', '=', admin.email).executeTakeFirst()) return;

  const clock = movableClock();
  const mail = await startMailCatcher();
  const server = await createServer({ ...services, clock, mailer: smtpMailer(mail.url) });
  await seed({ transport: injecting(server), mail }, clock, services);
  await Promise.all([server.close(), mail.close()]);
}
