import { randomUUID } from 'node:crypto';
import { mayChangeItem, mayCorrect } from '@intray/core/access/claims';
import {
  createCorrectionScope,
  createOfficeScope,
  listCorrectableFields,
} from '@intray/core/amending/scopes';
import type { CommandOfKind, ItemCommand } from '@intray/core/api/commands';
import { ApiError } from '@intray/core/api/problems';
import type { Definition } from '@intray/core/forms/schema';
import type { HistoryEvent } from '@intray/core/workflow/history';
import { hasFailed, type WorkflowEvent } from '@intray/core/workflow/item';
import type { Action } from '@intray/core/workflow/schema';
import { findState } from '@intray/core/workflow/states';
import { audit } from '../audit/log';
import { createNotification } from '../cases/notification';
import { acceptAmendment } from '../casework/amendments';
import { createPressEvent } from '../casework/press';
import { designOf } from '../forms/versions';
import { userCanRead } from '../inboxes/access';
import type { MemberContext } from '../platform/http/context';
import type { StoredItem } from '../workflow/items';

function createRequestEvent(
  context: MemberContext,
  item: StoredItem,
  { keys, text, notify }: CommandOfKind<'ask'>,
  definition: Definition,
): WorkflowEvent {
  const notification = createNotification(context, item, notify);
  if (item.closedAt) throw new ApiError('item_closed');
  const correctableKeys = new Set(listCorrectableFields(definition).map(({ key }) => key));
  const problems = keys.flatMap((key) =>
    correctableKeys.has(key) ? [] : { code: 'unknown_field', key },
  );
  if (problems.length > 0) throw new ApiError('invalid_request', { problems });
  return {
    kind: 'ask',
    actorId: context.member.id,
    request: { keys: [...new Set(keys)], text },
    notification,
  };
}

async function setDocumentShared(
  { db }: MemberContext,
  { id }: StoredItem,
  { key, isShared }: CommandOfKind<'share'>,
): Promise<HistoryEvent> {
  const { name } = await db
    .updateTable('documents')
    .set({ isShared })
    .where((eb) => eb.and({ submissionId: id, key }))
    .returning('name')
    .executeTakeFirstOrThrow();
  return { event: isShared ? 'shared' : 'unshared', document: name };
}

async function setCaseKey(
  { db }: MemberContext,
  { id }: StoredItem,
  caseKey: string | null,
): Promise<HistoryEvent> {
  await db.updateTable('submissions').set({ caseKey }).where('id', '=', id).execute();
  return { event: caseKey ? 'linkRenewed' : 'linkRevoked' };
}

/** The event that a clerk's command is to the workflow. Throws the reason if there is none. */
export async function createWorkflowEvent(
  context: MemberContext,
  command: Exclude<ItemCommand, { kind: 'unread' | 'upgrade' }>,
  item: StoredItem,
): Promise<WorkflowEvent> {
  const { db, orgId, member } = context;
  const actorId = member.id;
  const createRecordEvent = (event: HistoryEvent, notification?: Action): WorkflowEvent => ({
    kind: 'record',
    actorId,
    event,
    notification,
  });
  if (command.kind !== 'note' && !mayChangeItem(member, item.assigneeId))
    throw new ApiError('claimed');
  const words =
    command.kind === 'note' ? command.text : command.kind === 'press' && command.comment;
  if (item.isSealed && words) throw new ApiError('encryption_required');
  if (command.kind === 'note' && !(item.isSealed ? command.ciphertext : words))
    throw new ApiError('invalid_request', { problems: [{ code: 'required', key: 'text' }] });
  switch (command.kind) {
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
        .where('id', '=', command.userId)
        .where(userCanRead(orgId, command.userId, item.inboxId))
        .executeTakeFirstOrThrow(() => new ApiError('cannot_read'));
      return { kind: 'assign', assigneeId: command.userId, actorId };
    case 'move':
      await db
        .selectFrom('inboxes')
        .select('id')
        .where('id', '=', command.inboxId)
        .executeTakeFirstOrThrow();
      return { ...command, actorId };
    case 'press':
      return createPressEvent(context, item, command);
    case 'note':
      return createRecordEvent({
        event: 'noted',
        text: command.text,
        ciphertext: command.ciphertext,
      });
    case 'office':
    case 'correct': {
      if (command.kind === 'correct' && !mayCorrect(member, item))
        throw new ApiError('item_closed');
      const scope =
        command.kind === 'office'
          ? createOfficeScope(item.design)
          : {
              ...createCorrectionScope(item.design.definition),
              lockedKeys: createOfficeScope(item.design).lockedKeys,
            };
      return {
        kind: command.kind,
        actorId,
        change: await acceptAmendment(context, item, scope, command),
      };
    }
    case 'ask':
      return createRequestEvent(
        context,
        item,
        command,
        (await designOf(context, item.formId, item.version)).definition,
      );
    case 'message':
      return createRecordEvent(
        { event: 'messaged', text: command.text },
        createNotification(context, item, command.notify),
      );
    case 'share':
      if (item.isSealed) throw new ApiError('sealed');
      return createRecordEvent(await setDocumentShared(context, item, command));
    case 'revoke-link':
    case 'renew-link':
      return createRecordEvent(
        await setCaseKey(context, item, command.kind === 'renew-link' ? randomUUID() : null),
      );
    case 'status':
      if (!findState(item.design.workflow, command.status))
        throw new ApiError('invalid_request', {
          problems: [{ code: 'unknown_state', key: 'status' }],
        });
      await audit(context, 'statusSet', item.reference);
      return { ...command, actorId };
    case 'retry':
      if (!hasFailed(item.progress)) throw new ApiError('nothing_failed');
      return { ...command, actorId };
    default:
      return { ...command, actorId };
  }
}
