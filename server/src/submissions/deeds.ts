import { mayChangeItem } from '@intray/core/access/claims';
import { ApiError } from '@intray/core/api/problems';
import type { Deed } from '@intray/core/api/routes/submissions';
import { buttonsFor, pendingRuns } from '@intray/core/workflow/buttons';
import { hasFailed, type WorkflowEvent } from '@intray/core/workflow/item';
import { userCanRead } from '../inboxes/access';
import type { Member, MemberContext } from '../platform/http/context';
import type { StoredItem } from '../workflow/apply';

function pressing(
  { triggerId, formId, comment }: Extract<Deed, { kind: 'press' }>,
  item: StoredItem,
  member: Member,
): WorkflowEvent {
  const isOffered = buttonsFor(item.design, item, member.roleIds).some(
    ({ id }) => id === triggerId,
  );
  const isPending = pendingRuns(item.design.workflow, item.progress).length > 0;
  if (!isOffered || isPending || (formId && formId !== item.formId))
    throw new ApiError('button_unavailable');
  return { kind: 'press', triggerId, comment: comment || undefined, actorId: member.id };
}

/** The event that a clerk's deed is to the workflow. Throws the reason if there is none. */
export async function eventFor(
  { db, orgId, member }: MemberContext,
  deed: Exclude<Deed, { kind: 'unread' }>,
  item: StoredItem,
): Promise<WorkflowEvent> {
  const actorId = member.id;
  if (deed.kind !== 'note' && !mayChangeItem(member, item.assigneeId))
    throw new ApiError('claimed');
  const words = deed.kind === 'note' ? deed.text : deed.kind === 'press' && deed.comment;
  if (item.isSealed && words) throw new ApiError('encryption_required');
  if (deed.kind === 'note' && !(item.isSealed ? deed.ciphertext : words))
    throw new ApiError('invalid_request', { problems: [{ code: 'required', key: 'text' }] });
  switch (deed.kind) {
    case 'claim':
      // Even an Administrator releases first, so that a claim never takes an item away unseen.
      if (item.assigneeId && item.assigneeId !== actorId) throw new ApiError('claimed');
      return { kind: 'assign', assigneeId: actorId, actorId };
    case 'release':
      return { kind: 'assign', assigneeId: null, actorId };
    case 'assign':
      await db
        .selectFrom('users')
        .select('id')
        .where('id', '=', deed.userId)
        .where(userCanRead(orgId, deed.userId, item.inboxId))
        .executeTakeFirstOrThrow(() => new ApiError('cannot_read'));
      return { kind: 'assign', assigneeId: deed.userId, actorId };
    case 'move':
      await db
        .selectFrom('inboxes')
        .select('id')
        .where('id', '=', deed.inboxId)
        .executeTakeFirstOrThrow();
      return { ...deed, actorId };
    case 'press':
      return pressing(deed, item, member);
    case 'retry':
      if (!hasFailed(item.progress)) throw new ApiError('nothing_failed');
      return { ...deed, actorId };
    default:
      return { ...deed, actorId };
  }
}
