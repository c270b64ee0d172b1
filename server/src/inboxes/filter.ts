import type { InboxFilter, InboxView } from '@intray/core/api/routes/desk';
import { dayAfter } from '@intray/core/calendar/days';
import { instantAt } from '@intray/core/calendar/wall-clock';
import { readingsOfSearch } from '@intray/core/inboxes/search-words';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { describeOrganisation } from '../organisations/describe';
import type { Tables } from '../platform/database/tables';
import type { MemberContext } from '../platform/http/context';
import { isOverdue, NEEDS_RECHECK } from '../submissions/read';

const eb = expressionBuilder<Tables, 'submissions'>();

export const VIEWS: Record<InboxView, (context: MemberContext) => Expression<SqlBool>> = {
  open: () => eb('closedAt', 'is', null),
  mine: ({ member }) => eb('closedAt', 'is', null).and('assigneeId', '=', member.id),
  unread: () => eb.ref('unread'),
  overdue: ({ now }) => isOverdue(now),
  failed: () => eb.ref('actionFailed'),
  recheck: () => NEEDS_RECHECK,
  closed: () => eb('closedAt', 'is not', null),
};

async function receivedWithin(
  context: MemberContext,
  { from, to }: InboxFilter,
): Promise<Expression<SqlBool>> {
  const { timeZone } = await describeOrganisation(context);
  return eb.and([
    ...(from ? [eb('submittedAt', '>=', instantAt(timeZone, from))] : []),
    ...(to ? [eb('submittedAt', '<', instantAt(timeZone, dayAfter(to)))] : []),
  ]);
}

/** At any depth, so that a row of a repeating section counts. */
function hasChosen(answer: string): Expression<SqlBool> {
  const [key, ...rest] = answer.split(':');
  return sql`jsonb_path_exists(answers, ${`lax $.**."${key}" ? (@ == $option)`}, ${JSON.stringify({ option: rest.join(':') })})`;
}

/** All of a filter but its search. */
export async function filtering(
  context: MemberContext,
  inboxId: string,
  filter: InboxFilter,
): Promise<Expression<SqlBool>> {
  const { view, status, formId, assignee, answer } = filter;
  const conditions: Expression<SqlBool>[] = [eb.and({ inboxId, status, formId })];
  if (view) conditions.push(VIEWS[view](context));
  if (assignee)
    conditions.push(
      assignee === 'none' ? eb('assigneeId', 'is', null) : eb('assigneeId', '=', assignee),
    );
  if (filter.from ?? filter.to) conditions.push(await receivedWithin(context, filter));
  if (answer) conditions.push(hasChosen(answer));
  return eb.and(conditions);
}

/** Decides a search row by row. Words hold none of LIKE's special characters. */
export function searching(search = ''): Expression<SqlBool> {
  if (!search) return eb.and([]);
  return eb.or(
    readingsOfSearch(search).map((words) =>
      eb.and(words.map((word) => eb('searchText', 'like', `%${word}%`))),
    ),
  );
}

/** Narrows a search to a few items by the index, where its words are rare enough. */
export async function candidatesFor(
  { db, orgId }: MemberContext,
  search: string,
): Promise<string[] | undefined> {
  const candidates: string[] = [];
  for (const words of readingsOfSearch(search)) {
    const { ids } = await db
      .selectNoFrom(sql<string[] | null>`items_with_words(${orgId}, ${words})`.as('ids'))
      .executeTakeFirstOrThrow();
    if (!ids) return undefined;
    candidates.push(...ids);
  }
  return candidates;
}
