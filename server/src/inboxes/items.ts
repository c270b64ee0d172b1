import { ApiError } from '@intray/core/api/problems';
import type { Parsed, Reply } from '@intray/core/api/routes';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import { headlineFields } from '@intray/core/inboxes/headline';
import { wordsOf } from '@intray/core/inboxes/search-words';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { designOf } from '../forms/versions';
import type { Tables } from '../platform/database/tables';
import type { MemberContext } from '../platform/http/context';
import { SUMMARY } from '../submissions/read';
import { requireInbox } from './inboxes';

type Query = Parsed<'GET /inboxes/{id}/submissions'>['query'];

const eb = expressionBuilder<Tables, 'submissions'>();

const VIEWS: Record<NonNullable<Query['view']>, Expression<SqlBool>> = {
  open: eb('closedAt', 'is', null),
  closed: eb('closedAt', 'is not', null),
  unread: eb('unread', '=', true),
};

function after(cursor: string): Expression<SqlBool> {
  const [, time, serial] = /^(\d{1,14})-(\d{1,18})$/.exec(cursor) ?? [];
  if (!serial) {
    throw new ApiError('invalid_request', {
      problems: [{ code: 'invalid_format', key: 'cursor' }],
    });
  }
  return eb(eb.refTuple('submittedAt', 'serial'), '<', eb.tuple(new Date(Number(time)), serial));
}

function matching({ status, view, q = '', cursor }: Query): Expression<SqlBool> {
  const conditions: Expression<SqlBool>[] = wordsOf(q).map((word) =>
    eb('searchText', 'like', `%${word}%`),
  );
  if (status) conditions.push(eb('status', '=', status));
  if (view) conditions.push(VIEWS[view]);
  if (cursor) conditions.push(after(cursor));
  return eb.and(conditions);
}

export async function listItems(
  context: MemberContext,
  inboxId: string,
  query: Query,
): Promise<Reply<'GET /inboxes/{id}/submissions'>> {
  await requireInbox(context, inboxId);
  const rows = await context.db
    .selectFrom('submissions')
    .select([...SUMMARY, 'serial'])
    .where('inboxId', '=', inboxId)
    .where(matching(query))
    .orderBy('submittedAt', 'desc')
    .orderBy('serial', 'desc')
    .limit(query.limit + 1)
    .execute();

  const items: SubmissionSummary[] = [];
  for (const row of rows.slice(0, query.limit)) {
    const { definition } = await designOf(context, row.formId, row.version);
    const shown = headlineFields(definition).map(({ key }) => key);
    const values = Object.entries(row.values).filter(([key]) => shown.includes(key));
    items.push({
      ...row,
      submittedAt: row.submittedAt.toISOString(),
      values: Object.fromEntries(values),
    });
  }
  const last = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return { items, next: last ? `${last.submittedAt.getTime()}-${last.serial}` : null };
}
