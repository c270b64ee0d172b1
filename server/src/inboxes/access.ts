import { may } from '@intray/core/access/permissions';
import { sql, type RawBuilder } from 'kysely';
import { IS_ADMINISTRATOR_ROLE } from '../people/administrator-role';
import type { Member } from '../platform/http/context';

function inboxesOf(member: Member): string[] | 'all' {
  if (may(member, 'administer')) return 'all';
  return may(member, 'processItems') ? member.inboxIds : [];
}

export function mayRead(member: Member, inboxId: string): boolean {
  const inboxIds = inboxesOf(member);
  return inboxIds === 'all' || inboxIds.includes(inboxId);
}

/** The condition that an inbox id in `column` is one whose items the member may read. */
export function readableBy(member: Member, column: string): RawBuilder<boolean> {
  const inboxIds = inboxesOf(member);
  return inboxIds === 'all' ? sql`true` : sql`${sql.ref(column)} = any(${inboxIds})`;
}

/** The condition that the user with this id can read the items of the inbox with that one. */
export function userCanRead(orgId: string, userId: unknown, inboxId: unknown): RawBuilder<boolean> {
  return sql`exists (
    select from users u
    join held_roles h on h.org_id = u.org_id and h.user_id = u.id
    join roles r on r.org_id = u.org_id and r.id = h.role_id
    where u.org_id = ${orgId} and u.id = ${userId} and u.active and (
      ${IS_ADMINISTRATOR_ROLE} or 'process' = any(r.permissions) and exists (
        select from memberships m join inbox_owners o using (org_id, group_id)
        where m.org_id = u.org_id and m.user_id = u.id and o.inbox_id = ${inboxId})))`;
}
