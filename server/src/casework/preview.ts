import { officeEntry } from '@intray/core/amending/openings';
import type { Parsed, Reply } from '@intray/core/api/routes';
import type { Preview } from '@intray/core/api/routes/workflows';
import { settleOffice } from '@intray/core/forms/office';
import type { CallResult } from '@intray/core/workflow/history';
import type { WorkflowEvent } from '@intray/core/workflow/item';
import { lettersOf } from '@intray/core/workflow/rehearse';
import type { Call, Params } from '@intray/core/workflow/schema';
import type { CallContext } from '../actions/performer';
import { performerOf } from '../actions/performers';
import { documentsOf } from '../documents/stored';
import type { MemberContext } from '../platform/http/context';
import { resultOfError } from '../platform/outbound/failure';
import { readableItem } from '../submissions/files';
import type { StoredItem } from '../workflow/items';
import { amendedValues, readableOpening } from './amendments';
import { requireButton } from './pressing';

async function previewCall(
  context: CallContext,
  action: Call,
  params: Call['params'],
): Promise<Preview & { result?: CallResult }> {
  const performer = performerOf(action);
  try {
    const prepared = await performer.prepare(context, params);
    const result = performer.isPointless?.(prepared) ? { isSkipped: true } : undefined;
    return { ...(await performer.preview(context, prepared, params)), result };
  } catch (error) {
    return { heading: '', lines: [], body: '', result: resultOfError(error) };
  }
}

type Occasion = Parsed<'POST /submissions/{id}/preview'>['body'];

function eventOf(context: MemberContext, item: StoredItem, occasion: Occasion): WorkflowEvent {
  const actorId = context.member.id;
  if ('status' in occasion)
    return { ...occasion, kind: 'status', actorId, reason: '', runsRules: true };
  const { asks = [] } = requireButton(context, item, occasion);
  const opening = officeEntry(item.design, asks);
  const values = item.isSealed
    ? amendedValues(context, item, readableOpening(item, opening), occasion.values)
    : settleOffice(item.design.definition, amendedValues(context, item, opening, occasion.values));
  return { ...occasion, kind: 'press', actorId, change: { values } };
}

/** The letters and mails that a deed would send, if every action before them works. */
export async function previewLetters(
  context: MemberContext,
  id: string,
  occasion: Occasion,
): Promise<Reply<'POST /submissions/{id}/preview'>> {
  const stored = await readableItem(context, id);
  const letters = lettersOf(stored.design, stored, eventOf(context, stored, occasion));
  const documents = (await documentsOf(context, id)).map(({ name }) => ({ name, runId: 0 }));
  const items = [];
  for (const { action, run, item } of letters) {
    const call = { ...context, item: { ...stored, ...item }, callId: id, comment: run.comment };
    // The documents to attach do not exist yet, so they are only named.
    const {
      documents: attached,
      isShared,
      ...params
    } = action.params as Params<'email'> & Params<'document'>;
    const preview = await previewCall(call, action, params);
    if (preview.file) documents.push({ name: preview.heading, runId: run.id });
    const enclosed = documents.filter(
      ({ runId }) => attached === 'all' || (attached && runId === run.id),
    );
    items.push({
      ...preview,
      isShared,
      lines: [...preview.lines, ...enclosed.map(({ name }) => `+ ${name}`)],
    });
  }
  return { items };
}
