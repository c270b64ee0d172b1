import { randomUUID } from 'node:crypto';
import { mayChangeItem, mayCorrect } from '@intray/core/access/claims';
import {
  createCorrectionScope,
  createOfficeScope,
  listCorrectableFields,
} from '@intray/core/amending/scopes';
import type { AmendmentBody, CommandOfKind, ItemCommand } from '@intray/core/api/commands';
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

type WorkflowCommand = Exclude<ItemCommand, { kind: 'unread' | 'upgrade' }>;

function createNoteEntry(
  { isSealed }: StoredItem,
  { text, ciphertext }: CommandOfKind<'note'>,
): HistoryEvent {
  if (isSealed && text) throw new ApiError('encryption_required');
  if (!(isSealed ? ciphertext : text))
    throw new ApiError('invalid_request', { problems: [{ code: 'required', key: 'text' }] });
  return { event: 'noted', text, ciphertext };
}

async function requireReadAccess(
  { db, orgId }: MemberContext,
  userId: string,
  inboxId: string,
): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(userCanRead(orgId, userId, inboxId))
    .executeTakeFirstOrThrow(() => new ApiError('cannot_read'));
}

async function createCorrectionEvent(
  context: MemberContext,
  item: StoredItem,
  body: AmendmentBody,
): Promise<WorkflowEvent> {
  if (!mayCorrect(context.member, item)) throw new ApiError('item_closed');
  const { lockedKeys } = createOfficeScope(item.design);
  const scope = { ...createCorrectionScope(item.design.definition), lockedKeys };
  const change = await acceptAmendment(context, item, scope, body);
  return { kind: 'correct', actorId: context.member.id, change };
}

/** Validates `command` against `item`, and converts it to a workflow event. */
export async function createWorkflowEvent(
  context: MemberContext,
  command: WorkflowCommand,
  item: StoredItem,
): Promise<WorkflowEvent> {
  const { db, member } = context;
  const actorId = member.id;
  const createRecordEvent = (event: HistoryEvent, notification?: Action): WorkflowEvent => ({
    kind: 'record',
    actorId,
    event,
    notification,
  });
  if (command.kind === 'note') return createRecordEvent(createNoteEntry(item, command));
  if (!mayChangeItem(member, item.assigneeId)) throw new ApiError('claimed');

  switch (command.kind) {
    case 'claim':
      // Even an Administrator releases first, so that a claim never takes an item away unseen.
      if (item.assigneeId && item.assigneeId !== actorId) throw new ApiError('claimed');
      return { kind: 'assign', assigneeId: actorId, actorId };
    case 'release':
      return { kind: 'assign', assigneeId: null, actorId };
    case 'assign':
      await requireReadAccess(context, command.userId, item.inboxId);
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
    case 'office': {
      const change = await acceptAmendment(context, item, createOfficeScope(item.design), command);
      return { kind: 'office', actorId, change };
    }
    case 'correct':
      return createCorrectionEvent(context, item, command);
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
