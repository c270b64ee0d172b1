/** The demo organisation. It is built through the API, so it holds only what users could make. */
import type { Api } from '@intray/core/api/client';
import { eventRegistration } from '@intray/core/templates/event-registration';
import { insuranceClaim } from '@intray/core/templates/insurance-claim';
import { parkingPermit } from '@intray/core/templates/parking-permit';
import {
  foundOrganisation,
  invite,
  publishForm,
  signIn,
  type PublishedForm,
  type Reachable,
} from '../errands';
import type { MovableClock } from '../movable-clock';
import { liveThroughMonth, MONTH_MINUTES } from './month';

export const DEMO_PEOPLE = {
  admin: { email: 'admin@example.org', name: 'Amira Haddad', role: 'Administrator' },
  designer: { email: 'designer@example.org', name: 'Daniel Vogel', role: 'Designer' },
  clerk: { email: 'clerk@example.org', name: 'Clara Lindner', role: 'Processor' },
  lead: { email: 'lead@example.org', name: 'Tomas Lange', role: 'Processor' },
  analyst: { email: 'analyst@example.org', name: 'Anton Nowak', role: 'Analyst' },
};

const NAME = 'Example Insurance';

async function giveInbox(
  admin: Api,
  form: PublishedForm,
  body: { name: string; groupIds: string[]; columns: string[] },
): Promise<void> {
  const { id } = await admin('POST /inboxes', { body });
  await admin('PATCH /forms/{id}', { params: form, body: { inboxId: id } });
}

export async function buildDemoOffice(server: Reachable, clock: MovableClock): Promise<void> {
  const { api: admin } = await foundOrganisation(server, DEMO_PEOPLE.admin.email, NAME);
  await admin('PATCH /me', { body: { name: DEMO_PEOPLE.admin.name } });
  await admin('PUT /organisation', {
    body: { name: NAME, defaultLanguage: 'en', languages: ['en', 'de'], timeZone: 'Europe/Berlin' },
  });

  const allStaff = (await admin('GET /groups')).items.map(({ id }) => id);
  const claimsTeam = [(await admin('POST /groups', { body: { name: 'Claims team' } })).id];
  async function hire(who: keyof typeof DEMO_PEOPLE, groupIds: string[] = []): Promise<Api> {
    await invite(admin, { ...DEMO_PEOPLE[who], groupIds });
    return (await signIn(server, DEMO_PEOPLE[who].email)).api;
  }
  const [designer, clerk, lead] = await Promise.all([
    hire('designer'),
    hire('clerk', claimsTeam),
    hire('lead', claimsTeam),
    hire('analyst'),
  ]);

  await clock.advance(-MONTH_MINUTES);
  const claim = await publishForm(designer, insuranceClaim);
  const registration = await publishForm(designer, eventRegistration);
  await giveInbox(admin, claim, {
    name: 'Claims',
    groupIds: claimsTeam,
    columns: ['lastName', 'amount'],
  });
  await giveInbox(admin, registration, {
    name: 'Registrations',
    groupIds: allStaff,
    columns: ['lastName', 'attendance'],
  });
  await liveThroughMonth([clerk, lead], clock, { claim, registration });
  await designer('POST /forms', { body: parkingPermit });
}
