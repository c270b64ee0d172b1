import type { Addressee } from '@intray/core/access/address-list';
import { limits } from '@intray/core/limits';
import { addLinks } from '../platform/database/links';
import type { OrganisationContext } from '../platform/http/context';
import { sortNameOf, withoutAllStaff } from './users';

export interface NewPeople {
  people: Addressee[];
  roleIds: string[];
  groupIds: string[];
}

/** Makes users of those who are none yet, and returns them. */
export async function addPeople(
  context: OrganisationContext,
  { people, roleIds, groupIds }: NewPeople,
): Promise<{ id: string; email: string }[]> {
  const { db, orgId } = context;
  const names = new Map(
    people.map(({ email, name }) => [email, name ?? email.slice(0, limits.nameLength)]),
  );
  const emails = [...names.keys()].sort();
  await db
    .insertInto('accounts')
    .values(emails.map((email) => ({ email })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'email'])
    .where('email', 'in', emails)
    .execute();

  const rows = accounts.map(({ id, email }) => {
    const name = names.get(email) ?? email;
    return {
      orgId,
      source: 'local',
      accountId: id,
      name,
      sortName: sortNameOf(name, email),
    } as const;
  });
  const added = await db
    .insertInto('users')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning((eb) => [
      'id',
      eb
        .selectFrom('accounts')
        .select('email')
        .whereRef('accounts.id', '=', 'accountId')
        .$asScalar()
        .$notNull()
        .as('email'),
    ])
    .execute();

  const ids = added.map(({ id }) => id);
  await addLinks(context, 'rolesOfUser', ids, roleIds);
  await addLinks(context, 'groupsOfUser', ids, await withoutAllStaff(context, groupIds));
  return added;
}
