import { randomBytes, randomUUID } from 'node:crypto';
import { staffRoles } from '@intray/core/access/staff-roles';
import { ApiError } from '@intray/core/api/problems';
import type { Parsed } from '@intray/core/api/routes';
import { fold } from '@intray/core/languages/fold';
import { interfaceLanguageFor } from '@intray/core/languages/interface-languages';
import { addPeople } from '../people/add-people';
import { daysAfter } from '../platform/clock';
import {
  inTransaction,
  within,
  type AccountContext,
  type OrganisationContext,
} from '../platform/http/context';
import { mayFound } from './editions';

type NewOrganisation = Parsed<'POST /organisations'>['body'];

export const TRIAL_DAYS = 30;
const ALL_STAFF = { en: 'All staff', de: 'Alle Mitarbeitenden' };
const FIRST_INBOX = { en: 'General', de: 'Allgemein' };

/** The slug comes from the name, with a random ending if it is taken. */
async function insertWithSlug(
  { db, orgId, now, services }: OrganisationContext,
  organisation: NewOrganisation,
): Promise<string> {
  const words = fold(organisation.name)
    .slice(0, 40)
    .match(/[a-z0-9]+/g);
  const stem = words?.join('-') ?? 'organisation';
  const row = {
    ...organisation,
    id: orgId,
    languages: [organisation.defaultLanguage],
    trialEndsAt: services.settings.EDITION === 'hosted' ? daysAfter(now, TRIAL_DAYS) : null,
    createdAt: now,
  };
  for (let slug = stem; ; slug = `${stem}-${randomBytes(3).toString('hex')}`) {
    const inserted = await db
      .insertInto('organisations')
      .values({ ...row, slug })
      .onConflict((conflict) => conflict.column('slug').doNothing())
      .returning('slug')
      .executeTakeFirst();
    if (inserted) return slug;
  }
}

/** The staff roles, one inbox owned by all staff, and the founder as Administrator. */
async function furnish(context: OrganisationContext, email: string, wish: string): Promise<void> {
  const { db, orgId, now } = context;
  const language = interfaceLanguageFor([wish]);
  const [administratorId, groupId, inboxId] = [randomUUID(), randomUUID(), randomUUID()];
  const roles = Object.values(staffRoles).map((role) => ({
    orgId,
    id: role === staffRoles.administrator ? administratorId : randomUUID(),
    name: role.name[language],
    permissions: [...role.permissions],
  }));

  await db.insertInto('roles').values(roles).execute();
  await db
    .insertInto('groups')
    .values({ orgId, id: groupId, name: ALL_STAFF[language], isAllStaff: true })
    .execute();
  await db
    .insertInto('inboxes')
    .values({ orgId, id: inboxId, name: FIRST_INBOX[language], createdAt: now })
    .execute();
  await db.insertInto('inboxOwners').values({ orgId, inboxId, groupId }).execute();
  await addPeople(context, { people: [{ email }], roleIds: [administratorId], groupIds: [] });
}

export function createOrganisation(
  founder: AccountContext,
  organisation: NewOrganisation,
): Promise<{ id: string; slug: string }> {
  const orgId = randomUUID();
  return inTransaction(within(founder, orgId), async (context) => {
    const { email } = await context.db
      .selectFrom('accounts')
      .select('email')
      .where('id', '=', founder.session.accountId)
      .executeTakeFirstOrThrow();
    if (founder.session.directoryOrgId)
      throw new ApiError('forbidden', { detail: 'Sign in by e-mail code first.' });
    if (!mayFound(context, email)) {
      throw new ApiError('forbidden', {
        detail: 'On this server, only the operator creates organisations.',
      });
    }
    const slug = await insertWithSlug(context, organisation);
    await furnish(context, email, organisation.defaultLanguage);
    return { id: orgId, slug };
  });
}
