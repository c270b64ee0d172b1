import { may } from '@intray/core/access/permissions';
import { sql, type RawBuilder } from 'kysely';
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
