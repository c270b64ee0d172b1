import { mayChangeItem } from '@intray/core/access/claims';
import type { Submission } from '@intray/core/api/routes/submissions';
import type { Named } from '@intray/core/api/shapes';
import { buttonsFor, pendingRuns } from '@intray/core/workflow/buttons';
import { sql, type RawBuilder } from 'kysely';
import { auditOpening } from '../audit/log';
import { readableBy } from '../inboxes/access';
import type { MemberContext } from '../platform/http/context';
import { designFor } from './design';
import { historyOf } from './history';

export const SUMMARY = [
  'id',
  'reference',
  'formId',
  'version',
  'workflowVersion',
  'status',
  'actionFailed',
  'unread',
  'submittedAt',
  'answers as values',
] as const;

export const ASSIGNEE = sql<Named | null>`(
  select json_build_object('id', id, 'name', name) from users
  where org_id = submissions.org_id and id = submissions.assignee_id)`.as('assignee');

export function isOverdue(now: Date): RawBuilder<boolean> {
  return sql`(due_at is not null and due_at <= ${now})`;
}

export async function readSubmission(context: MemberContext, id: string): Promise<Submission> {
  const { db, member } = context;
  const item = await db
    .selectFrom('submissions')
    .select([
      ...SUMMARY,
      ASSIGNEE,
      'assigneeId',
      isOverdue(context.now).as('overdue'),
      'progress',
      'inboxId',
      'language',
      'respondent',
      'revision',
    ])
    .where('id', '=', id)
    .where(readableBy(member, 'inboxId'))
    .executeTakeFirstOrThrow();
  const [design, history] = await Promise.all([
    designFor(context, item),
    historyOf(context, id),
    auditOpening(context, item.reference),
  ]);
  const buttons = mayChangeItem(member, item.assigneeId)
    ? buttonsFor(design, item, member.roleIds)
    : [];
  return {
    ...item,
    submittedAt: item.submittedAt.toISOString(),
    buttons: buttons.map((button) => button.id),
    isPending: pendingRuns(design.workflow, item.progress).length > 0,
    kept: item.progress.kept,
    history,
    documents: [],
  };
}

export async function markRead({ db, member }: MemberContext, id: string): Promise<void> {
  await db
    .updateTable('submissions')
    .set({ unread: false })
    .where('id', '=', id)
    .where(readableBy(member, 'inboxId'))
    .returning('id')
    .executeTakeFirstOrThrow();
}
