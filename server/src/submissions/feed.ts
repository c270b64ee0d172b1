/**
 * Items in the order of the transactions that last changed them. It stops short of the oldest
 * transaction that is still open, so nothing can commit behind the cursor.
 */
import type { Parsed, Reply } from '@intray/core/api/routes';
import { sql } from 'kysely';
import { z } from 'zod';
import { readableBy } from '../inboxes/access';
import { cursorAt, positionIn } from '../platform/database/pages';
import type { MemberContext } from '../platform/http/context';
import { ASSIGNEE, formatTimestamps, isOverdue, SUMMARY } from './read';

const position = z.tuple([z.string().regex(/^\d{1,18}$/), z.string().regex(/^\d{1,18}$/)]);

export async function changesSince(
  { db, member, now }: MemberContext,
  { cursor, limit }: Parsed<'GET /changes'>['query'],
): Promise<Reply<'GET /changes'>> {
  const [changedIn, serial] = cursor ? positionIn(cursor, position) : ['0', '0'];
  const rows = await db
    .selectFrom('submissions')
    .select([...SUMMARY, ASSIGNEE, isOverdue(now).as('overdue'), 'inboxId', 'changedIn', 'serial'])
    .where(
      sql<boolean>`(changed_in, serial) > (${changedIn}, ${serial}) and changed_in < pg_snapshot_xmin(pg_current_snapshot())`,
    )
    .where(readableBy(member, 'inboxId'))
    .orderBy('changedIn')
    .orderBy('serial')
    .limit(limit)
    .execute();
  const last = rows.at(-1) ?? { changedIn, serial };
  return {
    items: rows.map((row) => ({ ...row, ...formatTimestamps(row) })),
    next: cursorAt([last.changedIn, last.serial]),
  };
}
