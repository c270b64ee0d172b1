import type { Parsed, Reply } from '@intray/core/api/routes';
import type { InboxFilter, Match } from '@intray/core/api/routes/desk';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import { headlineFields } from '@intray/core/inboxes/headline';
import { isAmong } from '../platform/database/expressions';
import { pageFrom } from '../platform/database/pages';
import type { MemberContext } from '../platform/http/context';
import { loadItemDesign } from '../submissions/design';
import { ASSIGNEE, formatTimestamps, isOverdue, SUMMARY } from '../submissions/read';
import { findAll, findItems, inOrderOf } from './find';
import { requireInbox } from './inboxes';

type Query = Parsed<'GET /inboxes/{id}/submissions'>['query'];

export async function listItems(
  context: MemberContext,
  inboxId: string,
  query: Query,
): Promise<Reply<'GET /inboxes/{id}/submissions'>> {
  const inbox = await requireInbox(context, inboxId);
  const { rows: found, isPartial } = await findItems(context, inbox, query, query.limit + 1);
  const page = pageFrom(found, query.limit, ({ position }) => position);
  const ids = page.items.map(({ id }) => id);
  const rows = await context.db
    .selectFrom('submissions')
    .select([...SUMMARY, ASSIGNEE, isOverdue(context.now).as('overdue')])
    .where(isAmong('id', ids))
    .execute();

  const items: SubmissionSummary[] = [];
  for (const row of inOrderOf(ids, rows)) {
    const { definition } = await loadItemDesign(context, row);
    const shown = [...inbox.columns, ...headlineFields(definition)].map(({ key }) => key);
    const values = Object.entries(row.values).filter(
      ([key]) => query.answers ?? row.ciphertext ?? shown.includes(key),
    );
    items.push({
      ...row,
      ...formatTimestamps(row),
      values: Object.fromEntries(values),
    });
  }
  return { items, next: page.next, isPartial };
}

export async function listMatches(
  context: MemberContext,
  inboxId: string,
  filter: InboxFilter,
): Promise<Match[]> {
  const ids = await findAll(context, inboxId, filter);
  return inOrderOf(
    ids,
    await context.db
      .selectFrom('submissions')
      .select(['id', 'reference', 'revision'])
      .where(isAmong('id', ids))
      .execute(),
  );
}
