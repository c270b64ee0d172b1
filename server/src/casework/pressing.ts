import { officeEntry } from '@intray/core/amending/openings';
import type { Answers } from '@intray/core/answers/answers';
import type { DeedOf } from '@intray/core/api/deeds';
import { ApiError } from '@intray/core/api/problems';
import type { Reply } from '@intray/core/api/routes';
import type { Preview } from '@intray/core/api/routes/workflows';
import { readablePart } from '@intray/core/encryption/readable';
import { settleOffice } from '@intray/core/forms/office';
import { buttonsFor, firstApprover, pendingRuns } from '@intray/core/workflow/buttons';
import type { CallResult } from '@intray/core/workflow/history';
import type { WorkflowEvent } from '@intray/core/workflow/item';
import { lettersOf } from '@intray/core/workflow/rehearse';
import type { Call, Params, Trigger } from '@intray/core/workflow/schema';
import type { CallContext } from '../actions/performer';
import { performerOf } from '../actions/performers';
import { documentsOf } from '../documents/stored';
import type { MemberContext } from '../platform/http/context';
import { resultOfError } from '../platform/outbound/failure';
import { readableItem } from '../submissions/files';
import type { StoredItem } from '../workflow/items';
import { amendedValues, takeAmendment } from './amendments';

type Press = Omit<DeedOf<'press'>, 'kind'>;

function requireButton(
  { member }: MemberContext,
  item: StoredItem,
  { triggerId, formId = item.formId }: Press,
): Trigger {
  const button = buttonsFor(item.design, item, member.roleIds).find(({ id }) => id === triggerId);
  const isPending = pendingRuns(item.design.workflow, item.progress).length > 0;
  if (!button || isPending || formId !== item.formId) throw new ApiError('button_unavailable');
  if (firstApprover(button, item.progress) === member.id) throw new ApiError('needs_second_person');
  return button;
}

export async function pressing(
  context: MemberContext,
  item: StoredItem,
  press: Press,
): Promise<WorkflowEvent> {
  const { id: triggerId, asks = [] } = requireButton(context, item, press);
  const change =
    asks.length > 0 || (press.values && !item.isSealed)
      ? await takeAmendment(context, item, officeEntry(item.design, asks), press)
      : undefined;
  return {
    kind: 'press',
    triggerId,
    comment: press.comment || undefined,
    actorId: context.member.id,
    change,
  };
}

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

/** The letters and mails that pressing a button would send, if every action before them works. */
export async function previewPress(
  context: MemberContext,
  id: string,
  press: Press,
): Promise<Reply<'POST /submissions/{id}/preview'>> {
  const stored = await readableItem(context, id);
  const { design } = stored;
  const { asks = [] } = requireButton(context, stored, press);
  const given = stored.isSealed
    ? { ...stored.values, ...(press.values as Answers) }
    : amendedValues(context, stored, officeEntry(design, asks), press.values);
  const values = settleOffice(
    stored.isSealed ? readablePart(design.definition) : design.definition,
    given,
  );
  const letters = lettersOf(design, stored, {
    ...press,
    kind: 'press',
    actorId: context.member.id,
    change: { values },
  });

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
