import { addUser } from '@intray/server/people/add-user';
import type { Database } from '@intray/server/platform/database/database';

export type RoleName = 'Administrator' | 'Designer' | 'Processor' | 'Analyst';

export interface Colleague {
  email: string;
  name: string;
  role: RoleName;
}

/** Adds someone to an organisation and its group of all staff. */
export async function addColleague(
  database: Database,
  orgId: string,
  colleague: Colleague,
): Promise<void> {
  const db = database.within(orgId);
  const role = await db
    .selectFrom('roles')
    .select('id')
    .where('name', '=', colleague.role)
    .executeTakeFirstOrThrow();
  const group = await db.selectFrom('groups').select('id').executeTakeFirstOrThrow();
  await addUser({ db, orgId }, { ...colleague, roleId: role.id, groupId: group.id });
}
