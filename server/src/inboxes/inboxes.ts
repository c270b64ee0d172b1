import type { Inbox } from '@intray/core/api/routes/inboxes';
import { limits } from '@intray/core/limits';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { MemberContext } from '../platform/http/context';
import { readableBy } from './access';

/** Stops one past the limit, so that a huge inbox costs no more than a large one. */
function cappedCount(rows: Expression<unknown>): RawBuilder<number> {
  return sql`(select count(*)::integer from (select from ${rows} found limit ${limits.counted + 1}) capped)`;
}

export function listInboxes({ db, member }: MemberContext): Promise<Inbox[]> {
  return db
    .selectFrom('inboxes')
    .select(['id', 'name'])
    .select((eb) => {
      const items = eb.selectFrom('submissions').whereRef('inboxId', '=', 'inboxes.id');
      return cappedCount(items.where('unread', '=', true)).as('unread');
    })
    .where(readableBy(member, 'id'))
    .orderBy((eb) => eb.fn('lower', ['name']))
    .execute();
}

/** An inbox that the member may not read is as unknown to them as one that does not exist. */
export async function requireInbox({ db, member }: MemberContext, id: string): Promise<void> {
  await db
    .selectFrom('inboxes')
    .select('id')
    .where('id', '=', id)
    .where(readableBy(member, 'id'))
    .executeTakeFirstOrThrow();
}
