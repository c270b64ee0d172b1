import { randomUUID } from 'node:crypto';
import { mayChangeItem, mayCorrect } from '@intray/core/access/claims';
import { correctableFields, correctionOf, officeEntry } from '@intray/core/amending/openings';
import type { Deed, DeedOf } from '@intray/core/api/deeds';
import { ApiError } from '@intray/core/api/problems';
import type { Definition } from '@intray/core/forms/schema';
import type { HistoryEvent } from '@intray/core/workflow/history';
import { hasFailed, type WorkflowEvent } from '@intray/core/workflow/item';
import type { Action } from '@intray/core/workflow/schema';
import { findState } from '@intray/core/workflow/states';
import { audit } from '../audit/log';
import { noticeFor } from '../cases/notice';
import { takeAmendment } from '../casework/amendments';
import { pressing } from '../casework/pressing';
import { designOf } from '../forms/versions';
import { userCanRead } from '../inboxes/access';
import type { MemberContext } from '../platform/http/context';
import type { StoredItem } from '../workflow/items';

function asking(
  context: MemberContext,
  item: StoredItem,
  { keys, text, notify }: DeedOf<'ask'>,
  filledOn: Definition,
): WorkflowEvent {
  const notice = noticeFor(context, item, notify);
  if (item.closedAt) throw new ApiError('item_closed');
  const known = new Set(correctableFields(filledOn).map(({ key }) => key));
  const problems = keys.flatMap((key) => (known.has(key) ? [] : { code: 'unknown_field', key }));
  if (problems.length > 0) throw new ApiError('invalid_request', { problems });
  return {
    kind: 'ask',
    actorId: context.member.id,
    request: { keys: [...new Set(keys)], text },
    notice,
  };
}

async function sharing(
  { db }: MemberContext,
  { id }: StoredItem,
  { key, isShared }: DeedOf<'share'>,
): Promise<HistoryEvent> {
  const { name } = await db
    .updateTable('documents')
    .set({ isShared })
    .where((eb) => eb.and({ submissionId: id, key }))
    .returning('name')
    .executeTakeFirstOrThrow();
  return { event: isShared ? 'shared' : 'unshared', document: name };
}

async function relinking(
  { db }: MemberContext,
  { id }: StoredItem,
  caseKey: string | null,
): Promise<HistoryEvent> {
  await db.updateTable('submissions').set({ caseKey }).where('id', '=', id).execute();
  return { event: caseKey ? 'linkRenewed' : 'linkRevoked' };
}

/** The event that a clerk's deed is to the workflow. Throws the reason if there is none. */
export async function eventFor(
  context: MemberContext,
  deed: Exclude<Deed, { kind: 'unread' | 'upgrade' }>,
  item: StoredItem,
): Promise<WorkflowEvent> {
  const { db, orgId, member } = context;
  const actorId = member.id;
  const recording = (event: HistoryEvent, notice?: Action): WorkflowEvent => ({
    kind: 'record',
    actorId,
    event,
    notice,
  });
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
      return pressing(context, item, deed);
    case 'note':
      return recording({ event: 'noted', text: deed.text, ciphertext: deed.ciphertext });
    case 'office':
    case 'correct': {
      if (deed.kind === 'correct' && !mayCorrect(member, item)) throw new ApiError('item_closed');
      const opening =
        deed.kind === 'office'
          ? officeEntry(item.design)
          : {
              ...correctionOf(item.design.definition),
              lockedKeys: officeEntry(item.design).lockedKeys,
            };
      return {
        kind: deed.kind,
        actorId,
        change: await takeAmendment(context, item, opening, deed),
      };
    }
    case 'ask':
      return asking(
        context,
        item,
        deed,
        (await designOf(context, item.formId, item.version)).definition,
      );
    case 'message':
      return recording(
        { event: 'messaged', text: deed.text },
        noticeFor(context, item, deed.notify),
      );
    case 'share':
      if (item.isSealed) throw new ApiError('sealed');
      return recording(await sharing(context, item, deed));
    case 'revoke-link':
    case 'renew-link':
      return recording(
        await relinking(context, item, deed.kind === 'renew-link' ? randomUUID() : null),
      );
    case 'status':
      if (!findState(item.design.workflow, deed.status))
        throw new ApiError('invalid_request', {
          problems: [{ code: 'unknown_state', key: 'status' }],
        });
      await audit(context, 'statusSet', item.reference);
      return { ...deed, actorId };
    case 'retry':
      if (!hasFailed(item.progress)) throw new ApiError('nothing_failed');
      return { ...deed, actorId };
    default:
      return { ...deed, actorId };
  }
}
