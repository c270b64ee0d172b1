import type { Reply } from '@intray/core/api/routes';
import type { InboxView } from '@intray/core/api/routes/desk';
import type { Inbox } from '@intray/core/api/routes/inboxes';
import { limits } from '@intray/core/limits';
import { sql, type AliasedRawBuilder } from 'kysely';
import { BY_NAME } from '../platform/database/expressions';
import { linkedIds } from '../platform/database/links';
import type { MemberContext } from '../platform/http/context';
import { DUE_SORT_KEY } from '../submissions/read';
import { readableBy } from './access';
import { VIEWS } from './filter';

/** Stops one past the limit, so that a huge inbox costs no more than a large one. */
function countOf<View extends InboxView>(
  context: MemberContext,
  view: View,
): AliasedRawBuilder<number, View> {
  // The order is that of the view's own index, which keeps the planner to it.
  const items = context.db
    .selectFrom('submissions')
    .select('inboxId')
    .where('inboxId', '=', sql<string>`inboxes.id`)
    .where(VIEWS[view](context))
    .orderBy(view === 'overdue' ? DUE_SORT_KEY : 'submittedAt');
  return sql<number>`(select count(*)::integer from ${items.limit(limits.counted + 1)} capped)`.as(
    view,
  );
}

export function listInboxes(context: MemberContext): Promise<Inbox[]> {
  return context.db
    .selectFrom('inboxes')
    .select([
      'id',
      'name',
      'columns',
      linkedIds('ownersOfInbox', 'inboxes').as('groupIds'),
      countOf(context, 'unread'),
      countOf(context, 'overdue'),
      sql<boolean>`exists (select from submissions where org_id = inboxes.org_id and inbox_id = inboxes.id and ciphertext is not null)`.as(
        'hasSealed',
      ),
    ])
    .where(readableBy(context.member, 'id'))
    .orderBy(BY_NAME)
    .execute();
}

export function countViews(
  context: MemberContext,
  id: string,
): Promise<Reply<'GET /inboxes/{id}/counts'>> {
  return context.db
    .selectFrom('inboxes')
    .select(
      (['open', 'mine', 'unread', 'overdue', 'failed', 'recheck'] as const).map((view) =>
        countOf(context, view),
      ),
    )
    .where('id', '=', id)
    .where(readableBy(context.member, 'id'))
    .executeTakeFirstOrThrow();
}

/** An inbox that the member may not read is as unknown to them as one that does not exist. */
export function requireInbox(
  { db, member }: MemberContext,
  id: string,
): Promise<Pick<Inbox, 'id' | 'name' | 'columns'>> {
  return db
    .selectFrom('inboxes')
    .select(['id', 'name', 'columns'])
    .where('id', '=', id)
    .where(readableBy(member, 'id'))
    .executeTakeFirstOrThrow();
}
