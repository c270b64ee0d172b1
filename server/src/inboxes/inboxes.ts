import type { Inbox } from '@intray/core/api/routes/inboxes';
import { limits } from '@intray/core/limits';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { BY_NAME } from '../platform/database/expressions';
import { linkedIds } from '../platform/database/links';
import type { MemberContext } from '../platform/http/context';
import { readableBy } from './access';

/** Stops one past the limit, so that a huge inbox costs no more than a large one. */
function cappedCount(rows: Expression<unknown>): RawBuilder<number> {
  return sql`(select count(*)::integer from (select from ${rows} found limit ${limits.counted + 1}) capped)`;
}

export function listInboxes({ db, member }: MemberContext): Promise<Inbox[]> {
  return db
    .selectFrom('inboxes')
    .select(['id', 'name', 'columns', linkedIds('ownersOfInbox', 'inboxes').as('groupIds')])
    .select((eb) => {
      const items = eb.selectFrom('submissions').whereRef('inboxId', '=', 'inboxes.id');
      return cappedCount(items.where('unread', '=', true)).as('unread');
    })
    .where(readableBy(member, 'id'))
    .orderBy(BY_NAME)
    .execute();
}

/** An inbox that the member may not read is as unknown to them as one that does not exist. */
export function requireInbox(
  { db, member }: MemberContext,
  id: string,
): Promise<Pick<Inbox, 'name' | 'columns'>> {
  return db
    .selectFrom('inboxes')
    .select(['name', 'columns'])
    .where('id', '=', id)
    .where(readableBy(member, 'id'))
    .executeTakeFirstOrThrow();
}
