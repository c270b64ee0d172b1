import type { Parsed, Reply } from '@intray/core/api/routes';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import { headlineFields } from '@intray/core/inboxes/headline';
import { wordsOf } from '@intray/core/inboxes/search-words';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import { designOf } from '../forms/versions';
import { pageFrom, positionIn } from '../platform/database/pages';
import type { Tables } from '../platform/database/tables';
import type { MemberContext } from '../platform/http/context';
import { ASSIGNEE, isOverdue, SUMMARY } from '../submissions/read';
import { requireInbox } from './inboxes';

type Query = Parsed<'GET /inboxes/{id}/submissions'>['query'];

const eb = expressionBuilder<Tables, 'submissions'>();

const VIEWS: Record<NonNullable<Query['view']>, (userId: string) => Expression<SqlBool>> = {
  open: () => eb('closedAt', 'is', null),
  mine: (userId) => eb('closedAt', 'is', null).and('assigneeId', '=', userId),
  closed: () => eb('closedAt', 'is not', null),
  unread: () => eb('unread', '=', true),
};

function after(cursor: string): Expression<SqlBool> {
  const [time, serial] = positionIn(
    cursor,
    z.tuple([z.iso.datetime(), z.string().regex(/^\d{1,18}$/)]),
  );
  return eb(eb.refTuple('submittedAt', 'serial'), '<', eb.tuple(new Date(time), serial));
}

function matching({ status, view, q = '', cursor }: Query, userId: string): Expression<SqlBool> {
  const conditions: Expression<SqlBool>[] = wordsOf(q).map((word) =>
    eb('searchText', 'like', `%${word}%`),
  );
  if (status) conditions.push(eb('status', '=', status));
  if (view) conditions.push(VIEWS[view](userId));
  if (cursor) conditions.push(after(cursor));
  return eb.and(conditions);
}

export async function listItems(
  context: MemberContext,
  inboxId: string,
  query: Query,
): Promise<Reply<'GET /inboxes/{id}/submissions'>> {
  const { columns } = await requireInbox(context, inboxId);
  const rows = await context.db
    .selectFrom('submissions')
    .select([...SUMMARY, ASSIGNEE, isOverdue(context.now).as('overdue'), 'serial'])
    .where('inboxId', '=', inboxId)
    .where(matching(query, context.member.id))
    .orderBy('submittedAt', 'desc')
    .orderBy('serial', 'desc')
    .limit(query.limit + 1)
    .execute();

  const items: SubmissionSummary[] = [];
  const page = pageFrom(rows, query.limit, (last) => [last.submittedAt, last.serial]);
  for (const row of page.items) {
    const { definition } = await designOf(context, row.formId, row.version);
    const shown = [...columns, ...headlineFields(definition)].map(({ key }) => key);
    const values = Object.entries(row.values).filter(([key]) => shown.includes(key));
    items.push({
      ...row,
      submittedAt: row.submittedAt.toISOString(),
      values: Object.fromEntries(values),
    });
  }
  return { items, next: page.next };
}
