/** Makes and keeps users as their directory describes them. */
import { cleanText } from '@intray/core/answers/clean-text';
import { isEmailAddress } from '@intray/core/answers/email-address';
import { ApiError } from '@intray/core/api/problems';
import type { Respondent } from '@intray/core/api/routes/respondents';
import type { Named } from '@intray/core/api/shapes';
import { limits } from '@intray/core/limits';
import { audit } from '../audit/log';
import { addPeople } from '../people/add-people';
import { IS_ADMINISTRATOR_ROLE } from '../people/administrator-role';
import { revokeAdministratorTokensOf } from '../people/api-tokens';
import { findPerson, sortNameOf } from '../people/users';
import { BY_NAME, isAmong } from '../platform/database/expressions';
import { addLinks } from '../platform/database/links';
import { inTransaction, type OrganisationContext } from '../platform/http/context';
import { releaseLostClaims } from '../submissions/claims';
import type { DirectoryPerson } from './directory';

export function respondentFrom({ name, email = '' }: DirectoryPerson): Required<Respondent> {
  const address = email.trim().toLowerCase();
  if (!isEmailAddress(address)) throw new ApiError('no_address');
  return { email: address, name: (cleanText(name) || address).slice(0, limits.nameLength) };
}

export async function mappedGroups(
  { db }: OrganisationContext,
  person: DirectoryPerson | undefined,
): Promise<Named[]> {
  const plain = (dn: string | null): string | undefined =>
    dn?.toLowerCase().replace(/\s*([,=])\s*/g, '$1');
  const theirs = new Set(person?.groups.map(plain));
  const mapped = await db
    .selectFrom('groups')
    .select(['id', 'name', 'directoryDn'])
    .where('directoryDn', 'is not', null)
    .orderBy(BY_NAME)
    .execute();
  return mapped.filter(({ directoryDn }) => theirs.has(plain(directoryDn)));
}

/** Groups that are not mapped stay as an Administrator set them. Without any mapped one, the user is suspended. */
export function followDirectory(
  outer: OrganisationContext,
  id: string,
  person: DirectoryPerson | undefined,
): Promise<void> {
  return inTransaction(outer, async (context) => {
    const { db } = context;
    const groupIds = (await mappedGroups(context, person)).map((group) => group.id);
    const user = await db
      .selectFrom('users')
      .select(['name', 'active', 'isSuspended'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const left = await db
      .deleteFrom('groupMembers')
      .where('userId', '=', id)
      .where(
        'groupId',
        'in',
        db.selectFrom('groups').select('id').where('directoryDn', 'is not', null),
      )
      .where((eb) => eb.not(isAmong('groupId', groupIds)))
      .returning('groupId')
      .execute();
    await addLinks(context, 'groupsOfUser', [id], groupIds);

    const active = groupIds.length > 0 && (user.active || user.isSuspended);
    if (active !== user.active) {
      await db
        .updateTable('users')
        .set({ active, isSuspended: !active })
        .where('id', '=', id)
        .execute();
      await audit(context, active ? 'userReactivated' : 'userDeactivated', user.name);
      if (!active) await revokeAdministratorTokensOf(context, id);
    }
    if (left.length > 0 || active !== user.active) await releaseLostClaims(context);
  });
}

/** An invited user becomes the directory's at their first sign-in there. An Administrator never does, and so keeps a way in. */
async function adopt(
  context: OrganisationContext,
  { id: directoryId, isAddressUnproved }: DirectoryPerson,
  respondent: Required<Respondent>,
): Promise<{ id: string }> {
  const { db } = context;
  const [added] = await addPeople(context, { people: [respondent], roleIds: [], groupIds: [] });
  if (!added && isAddressUnproved) throw new ApiError('address_taken');
  const administrators = db
    .selectFrom('heldRoles')
    .innerJoin('roles', 'roles.id', 'roleId')
    .select('userId')
    .where(IS_ADMINISTRATOR_ROLE);
  return db
    .updateTable('users')
    .set({ source: 'directory', directoryId })
    .where(
      'accountId',
      '=',
      db.selectFrom('accounts').select('id').where('email', '=', respondent.email),
    )
    .where('directoryId', 'is', null)
    .where((eb) => eb('id', 'not in', administrators).or('isSuspended', '=', true))
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('address_taken'));
}

/** Gives the user's address, which stays the one that they first came with. */
export async function provision(
  context: OrganisationContext,
  person: DirectoryPerson,
): Promise<{ id: string; email: string }> {
  const { db } = context;
  const respondent = respondentFrom(person);
  const isMapped = (await mappedGroups(context, person)).length > 0;
  const known = await db
    .selectFrom('users')
    .select('id')
    .where('directoryId', '=', person.id)
    .executeTakeFirst();
  const user = known ?? (isMapped ? await adopt(context, person, respondent) : undefined);
  if (user) await followDirectory(context, user.id, person);
  if (!user || !isMapped) throw new ApiError('no_mapped_group');

  const { email, active } = await findPerson(context, user.id);
  if (!active) throw new ApiError('forbidden');
  await db
    .updateTable('users')
    .set({ name: respondent.name, sortName: sortNameOf(respondent.name, email) })
    .where('id', '=', user.id)
    .execute();
  return { ...user, email };
}
