import { ApiError } from '@intray/core/api/problems';
import type { InboxFilter } from '@intray/core/api/routes/desk';
import type { Inbox } from '@intray/core/api/routes/inboxes';
import { limits } from '@intray/core/limits';
import { catchUp } from '../indexing/backlog';
import { isAmong } from '../platform/database/expressions';
import type { MemberContext } from '../platform/http/context';
import { candidatesFor, filtering, searching } from './filter';
import { requireInbox } from './inboxes';
import { orderOf } from './order';

/** A common word fills a page from the first rows sooner than an index could list its items. */
const ROWS_TRIED_FIRST = 1_500;

interface Found {
  rows: { id: string; position: unknown }[];
  isPartial: boolean;
}

/** The first `limit` items of an inbox that match, in the order asked for. */
export async function findItems(
  context: MemberContext,
  inbox: Pick<Inbox, 'id' | 'columns'>,
  query: InboxFilter & { cursor?: string },
  limit: number,
): Promise<Found> {
  const { db } = context;
  const { q } = query;
  const order = orderOf(query.sort, inbox.columns);
  const { sortValue = '' } = order;
  const { isPartial } =
    q || sortValue
      ? await catchUp(context, sortValue ? inbox.id : undefined)
      : { isPartial: false };
  const ordered = db
    .selectFrom('submissions')
    .$if(sortValue !== '', (items) =>
      items.innerJoin('sortValues', (join) =>
        join.onRef('itemId', '=', 'id').on('sortedIn', '=', inbox.id).on('name', '=', sortValue),
      ),
    )
    .where(await filtering(context, inbox.id, query))
    .where(order.after(query.cursor))
    .orderBy(order.by);

  async function among(rows: typeof ordered): Promise<Found> {
    const found = await rows
      .select(['id', order.position.as('position')])
      .where(searching(q))
      .limit(limit)
      .execute();
    return { rows: found, isPartial: isPartial && sortValue !== '' };
  }

  // Without a whole index, a search reads the rows themselves: slower, but it misses nothing.
  if (!q || isPartial) return among(ordered);
  const first = db.selectFrom(ordered.select('searchText').limit(ROWS_TRIED_FIRST).as('first'));
  const isCommon = await first
    .select('searchText')
    .where(searching(q))
    .offset(limit - 1)
    .limit(1)
    .executeTakeFirst();
  const candidates = isCommon ? undefined : await candidatesFor(context, q);
  return among(candidates ? ordered.where(isAmong('id', candidates)) : ordered);
}

/** Every item that matches, for work on all of them at once. */
export async function findAll(
  context: MemberContext,
  inboxId: string,
  filter: InboxFilter,
): Promise<string[]> {
  const { rows, isPartial } = await findItems(
    context,
    await requireInbox(context, inboxId),
    filter,
    limits.counted + 1,
  );
  if (isPartial) return findAll(context, inboxId, { ...filter, sort: undefined });
  if (rows.length > limits.counted) throw new ApiError('too_many_items');
  return rows.map(({ id }) => id);
}

export function inOrderOf<Row extends { id: string }>(ids: string[], rows: Row[]): Row[] {
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}
