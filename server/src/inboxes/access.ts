import { may } from '@intray/core/access/permissions';
import { sql, type RawBuilder } from 'kysely';
import type { Member } from '../platform/http/context';

/** The condition that an inbox id in `column` is one whose items the member may read. */
export function readableBy(member: Member, column: string): RawBuilder<boolean> {
  if (may(member, 'administer')) return sql`true`;
  const inboxIds = may(member, 'processItems') ? member.inboxIds : [];
  return sql`${sql.ref(column)} = any(${inboxIds})`;
}
