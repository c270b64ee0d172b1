import type { HistoryEntry, Submission } from '@intray/core/api/routes/submissions';
import type { Design } from '@intray/core/forms/form-file';
import { buttonsFor } from '@intray/core/workflow/buttons';
import { designOf } from '../forms/versions';
import { readableBy } from '../inboxes/access';
import type { MemberContext, OrganisationContext } from '../platform/http/context';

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

/** An item is read by the version it was filled in on, and follows a workflow that may be another's. */
export async function designFor(
  context: OrganisationContext,
  { formId, version, workflowVersion }: Pick<Submission, 'formId' | 'version' | 'workflowVersion'>,
): Promise<Design> {
  const { definition } = await designOf(context, formId, version);
  const { workflow } = await designOf(context, formId, workflowVersion);
  return { definition, workflow };
}

async function historyOf(
  { db }: OrganisationContext,
  submissionId: string,
): Promise<HistoryEntry[]> {
  const rows = await db
    .selectFrom('history')
    .leftJoin('users', 'users.id', 'actorId')
    .select(['at', 'event', 'users.id', 'users.name'])
    .where('submissionId', '=', submissionId)
    .orderBy('serial')
    .execute();
  return rows.map(({ at, event, id, name }) => ({
    ...event,
    at: at.toISOString(),
    actor: id && name ? { id, name } : null,
  }));
}

export async function readSubmission(context: MemberContext, id: string): Promise<Submission> {
  const { db, member } = context;
  const item = await db
    .selectFrom('submissions')
    .select([...SUMMARY, 'inboxId', 'language', 'revision'])
    .where('id', '=', id)
    .where(readableBy(member, 'inboxId'))
    .executeTakeFirstOrThrow();
  const [design, history] = await Promise.all([designFor(context, item), historyOf(context, id)]);
  return {
    ...item,
    submittedAt: item.submittedAt.toISOString(),
    buttons: buttonsFor(design, item, member.roleIds).map((button) => button.id),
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
