/** What a clerk does to an item, and when it is refused. */
import { mayChangeItem } from '@intray/core/access/claims';
import { ApiError } from '@intray/core/api/problems';
import { buttonsFor, pendingRuns } from '@intray/core/workflow/buttons';
import type { WorkflowEvent } from '@intray/core/workflow/item';
import { mayRead } from '../inboxes/access';
import { inTransaction, type Member, type MemberContext } from '../platform/http/context';
import { apply, lockItem, type StoredItem } from '../workflow/apply';
import { historyOf } from './history';
import { markRead } from './read';

/** Gives the event, or throws the reason why not. */
export type Deed = (item: StoredItem, member: Member) => WorkflowEvent;

export const claim: Deed = ({ assigneeId }, { id }) => {
  // Even an Administrator releases first, so that a claim never takes an item away unseen.
  if (assigneeId && assigneeId !== id) throw new ApiError('claimed');
  return { kind: 'assign', assigneeId: id, actorId: id };
};

export const release: Deed = (_, { id }) => ({ kind: 'assign', assigneeId: null, actorId: id });

export function command(kind: 'retry' | 'dismiss' | 'cancel'): Deed {
  return (_, { id }) => ({ kind, actorId: id });
}

export function press(triggerId: string): Deed {
  return (item, member) => {
    const isOffered = buttonsFor(item.design, item, member.roleIds).some(
      ({ id }) => id === triggerId,
    );
    if (!isOffered || pendingRuns(item.design.workflow, item.progress).length > 0)
      throw new ApiError('button_unavailable');
    return { kind: 'press', triggerId, actorId: member.id };
  };
}

/** With a revision, the deed is refused if the item has changed since. */
export function act(
  outer: MemberContext,
  id: string,
  deed: Deed,
  revision?: number,
): Promise<void> {
  return inTransaction(outer, async (context) => {
    const { db, member } = context;
    // Waits for a deactivation that is under way, which would not see a claim made beside it.
    await db
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.and({ id: member.id, active: true }))
      .forShare()
      .executeTakeFirstOrThrow();
    const item = await lockItem(context, id);
    if (!mayRead(member, item.inboxId)) throw new ApiError('not_found');
    if (revision !== undefined && revision !== item.revision) {
      throw new ApiError('stale_revision', { changes: await historyOf(context, id, revision) });
    }
    if (!mayChangeItem(member, item.assigneeId)) throw new ApiError('claimed');
    await markRead(context, id);
    await apply(context, item, deed(item, member));
  });
}
