/** Stores what the workflow function decides. Every change to an item passes through here. */
import type { Design } from '@intray/core/forms/form-file';
import { advance, type Item, type WorkflowEvent } from '@intray/core/workflow/advance';
import { isFinal } from '@intray/core/workflow/states';
import type { OrganisationContext } from '../platform/http/context';
import { designFor, SUMMARY } from '../submissions/read';

export interface LockedItem extends Item {
  id: string;
  inboxId: string;
  revision: number;
  closedAt: Date | null;
  design: Design;
}

/** Holds an item until the transaction ends. */
export async function lockItem(context: OrganisationContext, id: string): Promise<LockedItem> {
  const row = await context.db
    .selectFrom('submissions')
    .select([...SUMMARY, 'inboxId', 'assigneeId', 'revision', 'closedAt'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return { ...row, design: await designFor(context, row) };
}

export async function apply(
  { db, orgId, now }: OrganisationContext,
  before: LockedItem,
  event: WorkflowEvent,
): Promise<void> {
  const { item, effects } = advance(before.design, before, event);
  if (effects.length === 0) return;

  const revision = before.revision + 1;
  const closedAt = isFinal(before.design.workflow, item.status) ? (before.closedAt ?? now) : null;
  await db
    .updateTable('submissions')
    .set({ status: item.status, assigneeId: item.assigneeId, closedAt, revision })
    .where('id', '=', before.id)
    .execute();
  const entries = effects.map((effect) => ({
    orgId,
    revision,
    submissionId: before.id,
    actorId: effect.actorId,
    at: now,
    event: JSON.stringify(effect.event),
  }));
  await db.insertInto('history').values(entries).execute();
}
