import { sql } from 'kysely';
import type { OrganisationContext } from '../http/context';

/** The tables that link two things, as the table and the columns of the owner and the linked. */
const LINKS = {
  rolesOfUser: ['userRoles', 'userId', 'roleId'],
  groupsOfUser: ['groupMembers', 'userId', 'groupId'],
  membersOfGroup: ['groupMembers', 'groupId', 'userId'],
  rolesOfGroup: ['groupRoles', 'groupId', 'roleId'],
  ownersOfInbox: ['inboxOwners', 'inboxId', 'groupId'],
} as const;

type Link = keyof typeof LINKS;
type Scope = Pick<OrganisationContext, 'db' | 'orgId'>;

/** Links each owner to each of `ids`. The foreign keys refuse an id from another organisation. */
export async function addLinks(
  { db, orgId }: Scope,
  link: Link,
  ownerIds: string[],
  ids: string[],
): Promise<void> {
  const [table, owner, linked] = LINKS[link];
  await sql`
    insert into ${sql.table(table)} (org_id, ${sql.ref(owner)}, ${sql.ref(linked)})
    select ${orgId}, owner, linked from unnest(${ownerIds}::uuid[]) owner, unnest(${ids}::uuid[]) linked
    on conflict do nothing`.execute(db);
}

/** Without `ids`, the links stay as they are. */
export async function replaceLinks(
  scope: Scope,
  link: Link,
  ownerId: string,
  ids: string[] | undefined,
): Promise<void> {
  if (!ids) return;
  const [table, owner] = LINKS[link];
  await scope.db.deleteFrom(table).where(sql.ref(owner), '=', ownerId).execute();
  await addLinks(scope, link, [ownerId], ids);
}

/** The linked ids of the rows of `ownerTable`, as a column. */
export function linkedIds(link: Link, ownerTable: string): ReturnType<typeof sql<string[]>> {
  const [table, owner, linked] = LINKS[link];
  return sql`array(
    select ${sql.ref(linked)} from ${sql.table(table)}
    where org_id = ${sql.ref(`${ownerTable}.orgId`)} and ${sql.ref(owner)} = ${sql.ref(`${ownerTable}.id`)})`;
}
