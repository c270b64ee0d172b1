import type { OrganisationContext } from '../platform/http/context';
import { accountIdFor } from '../sign-in/account';

interface NewUser {
  email: string;
  name: string;
  roleId: string;
  groupId?: string;
}

export async function addUser(
  { db, orgId }: Pick<OrganisationContext, 'db' | 'orgId'>,
  { email, name, roleId, groupId }: NewUser,
): Promise<void> {
  const { id: userId } = await db
    .insertInto('users')
    .values({ orgId, name, accountId: await accountIdFor(db, email) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.insertInto('userRoles').values({ orgId, userId, roleId }).execute();
  if (groupId) await db.insertInto('groupMembers').values({ orgId, userId, groupId }).execute();
}
