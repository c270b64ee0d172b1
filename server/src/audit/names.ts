import type { OrganisationContext } from '../platform/http/context';

/** Resolves role, group and user ids to names, for the details of an audit entry. */
export async function loadNames(
  { db }: OrganisationContext,
  ids: Partial<Record<'roles' | 'groups' | 'users', string[]>>,
): Promise<string[]> {
  const names: string[] = [];
  for (const table of ['roles', 'groups', 'users'] as const) {
    if (!ids[table]?.length) continue;
    const rows = await db.selectFrom(table).select('name').where('id', 'in', ids[table]).execute();
    names.push(...rows.map(({ name }) => name));
  }
  return names;
}
