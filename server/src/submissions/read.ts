import { mayChangeItem } from '@intray/core/access/claims';
import type { Submission } from '@intray/core/api/routes/submissions';
import type { Named } from '@intray/core/api/shapes';
import type { Design } from '@intray/core/forms/form-file';
import { buttonsFor } from '@intray/core/workflow/buttons';
import { sql } from 'kysely';
import { auditOpening } from '../audit/log';
import { designOf } from '../forms/versions';
import { readableBy } from '../inboxes/access';
import type { MemberContext, OrganisationContext } from '../platform/http/context';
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

/** An item is read by the version it was filled in on, and follows a workflow that may be another's. */
export async function designFor(
  context: OrganisationContext,
  { formId, version, workflowVersion }: Pick<Submission, 'formId' | 'version' | 'workflowVersion'>,
): Promise<Design> {
  const { definition } = await designOf(context, formId, version);
  const { workflow } = await designOf(context, formId, workflowVersion);
  return { definition, workflow };
}

export async function readSubmission(context: MemberContext, id: string): Promise<Submission> {
  const { db, member } = context;
  const item = await db
    .selectFrom('submissions')
    .select([...SUMMARY, ASSIGNEE, 'assigneeId', 'inboxId', 'language', 'respondent', 'revision'])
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
