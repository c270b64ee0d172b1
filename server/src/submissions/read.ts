import { mayChangeItem } from '@intray/core/access/claims';
import { API_ROOT } from '@intray/core/api/client';
import type { Submission } from '@intray/core/api/routes/submissions';
import type { Named } from '@intray/core/api/shapes';
import { buttonsFor, pendingRuns, violatesFourEyes } from '@intray/core/workflow/buttons';
import { listCorrespondence } from '@intray/core/workflow/simulate';
import { sql, type RawBuilder } from 'kysely';
import { auditOpening } from '../audit/log';
import { getCaseLink } from '../cases/link';
import { documentsOf } from '../documents/stored';
import { mayRead, readableBy } from '../inboxes/access';
import type { MemberContext } from '../platform/http/context';
import { loadItemDesign, VERSION_COLUMNS } from './design';
import { historyOf } from './history';

/** Must match the index expression. Items without a deadline sort last. */
export const DUE_SORT_KEY = sql`coalesce(due_at, 'infinity')`;
export const NEEDS_RECHECK = sql<boolean>`progress ? 'needsRecheck'`;

export const SUMMARY = [
  'id',
  'reference',
  ...VERSION_COLUMNS,
  'status',
  'actionFailed',
  'unread',
  'revision',
  'submittedAt',
  'answers as values',
  'ciphertext',
  'amendment',
  'respondent',
  'dueAt',
  NEEDS_RECHECK.as('needsRecheck'),
] as const;

export function formatTimestamps({
  submittedAt,
  dueAt,
}: {
  submittedAt: Date;
  dueAt: Date | null;
}): Pick<Submission, 'submittedAt' | 'dueAt'> {
  return { submittedAt: submittedAt.toISOString(), dueAt: dueAt?.toISOString() ?? null };
}

export const ASSIGNEE = sql<Named | null>`(
  select json_build_object('id', id, 'name', name) from users
  where org_id = submissions.org_id and id = submissions.assignee_id)`.as('assignee');

export function isOverdue(now: Date): RawBuilder<boolean> {
  return sql`(${DUE_SORT_KEY} <= ${now})`;
}

export function readSubmission(context: MemberContext, id: string): Promise<Submission> {
  return describeSubmission(context, id, readableBy(context.member, 'inboxId'));
}

/** Without `mayBeRead`, only for a caller whose access was checked in this request. */
export async function describeSubmission(
  context: MemberContext,
  id: string,
  mayBeRead = sql<boolean>`true`,
): Promise<Submission> {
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
      'caseKey',
      'closedAt',
    ])
    .where('id', '=', id)
    .where(mayBeRead)
    .executeTakeFirstOrThrow();
  const [design, history, documents] = await Promise.all([
    loadItemDesign(context, item),
    historyOf(context, id),
    documentsOf(context, id),
    auditOpening(context, item.reference),
  ]);
  const buttons =
    mayRead(member, item.inboxId) && mayChangeItem(member, item.assigneeId)
      ? buttonsFor(design, item, member.roleIds)
      : [];
  const blocked = buttons.filter((button) => violatesFourEyes(button, item.progress, member.id));
  const allowedIds = buttons.flatMap((button) => (blocked.includes(button) ? [] : button.id));
  const hasCorrespondence = (triggerId: string): boolean =>
    listCorrespondence(design, item, { kind: 'press', triggerId, actorId: member.id }).length > 0;
  return {
    ...item,
    ...formatTimestamps(item),
    closedAt: item.closedAt?.toISOString() ?? null,
    buttons: allowedIds,
    previewButtons: allowedIds.filter(hasCorrespondence),
    blockedButtons: blocked.map((button) => button.id),
    request: item.progress.request,
    caseLink: getCaseLink(context, item),
    isPending: pendingRuns(design.workflow, item.progress).length > 0,
    isRunning: item.progress.runs.some(({ calls }) =>
      calls.some(({ retriesUsed, hasFailed }) => retriesUsed === 0 && !hasFailed),
    ),
    isRetrying: item.progress.runs.some(({ calls }) =>
      calls.some((call) => call.attempt > 1 && !call.hasFailed),
    ),
    kept: item.progress.kept,
    history,
    documents: documents.map((stored) => ({
      ...stored,
      url: `${API_ROOT}/submissions/${id}/documents/${stored.key}`,
    })),
  };
}

export async function setUnread(
  { db, member }: MemberContext,
  id: string,
  unread: boolean,
): Promise<void> {
  const item = await db
    .selectFrom('submissions')
    .select('unread')
    .where('id', '=', id)
    .where(readableBy(member, 'inboxId'))
    .executeTakeFirstOrThrow();
  if (item.unread !== unread)
    await db.updateTable('submissions').set({ unread }).where('id', '=', id).execute();
}
