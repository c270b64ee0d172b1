import { createOfficeScope } from '@intray/core/amending/scopes';
import type { Parsed, Reply } from '@intray/core/api/routes';
import type { Preview } from '@intray/core/api/routes/workflows';
import type { CallResult } from '@intray/core/workflow/history';
import type { WorkflowEvent } from '@intray/core/workflow/item';
import type { Call, Params } from '@intray/core/workflow/schema';
import { listCorrespondence } from '@intray/core/workflow/simulate';
import type { CallContext } from '../actions/performer';
import { performerOf } from '../actions/performers';
import { documentsOf } from '../documents/stored';
import type { MemberContext } from '../platform/http/context';
import { resultOfError } from '../platform/outbound/failure';
import { openItem } from '../submissions/open-item';
import type { StoredItem } from '../workflow/items';
import { applyPatch } from './amendments';
import { requireButton } from './press';

async function previewCall(
  context: CallContext,
  action: Call,
  params: Call['params'],
): Promise<Preview & { result?: CallResult }> {
  const performer = performerOf(action);
  try {
    const prepared = await performer.prepare(context, params);
    const result = performer.willSkip?.(prepared) ? { isSkipped: true } : undefined;
    return { ...(await performer.preview(context, prepared, params)), result };
  } catch (error) {
    return { heading: '', lines: [], body: '', result: resultOfError(error) };
  }
}

type PreviewRequest = Parsed<'POST /submissions/{id}/preview'>['body'];

function createPreviewEvent(
  context: MemberContext,
  item: StoredItem,
  request: PreviewRequest,
): WorkflowEvent {
  const actorId = context.member.id;
  if ('status' in request)
    return { ...request, kind: 'status', actorId, reason: '', runsRules: true };
  const { asks = [] } = requireButton(context, item, request);
  const values = applyPatch(context, item, createOfficeScope(item.design, asks), request.values);
  return { ...request, kind: 'press', actorId, change: { values } };
}

/** Previews the documents and e-mails of a command, assuming that every action succeeds. */
export async function previewCorrespondence(
  context: MemberContext,
  id: string,
  request: PreviewRequest,
): Promise<Reply<'POST /submissions/{id}/preview'>> {
  const stored = await openItem(context, id);
  const calls = listCorrespondence(
    stored.design,
    stored,
    createPreviewEvent(context, stored, request),
  );
  const documents = (await documentsOf(context, id)).map(({ name }) => ({ name, runId: 0 }));
  const items = [];
  for (const { action, run, item, pendingKeys } of calls) {
    const call = {
      ...context,
      item: { ...stored, ...item },
      callId: id,
      comment: run.comment,
      pendingKeys,
    };
    // The attachments do not exist yet, so `documents` is removed and their names are appended
    // below.
    const {
      documents: attachmentMode,
      isShared,
      ...params
    } = action.params as Params<'email'> & Params<'document'>;
    const preview = await previewCall(call, action, params);
    if (preview.file) documents.push({ name: preview.heading, runId: run.id });
    const attachments = documents.filter(
      ({ runId }) => attachmentMode === 'all' || (attachmentMode && runId === run.id),
    );
    items.push({
      ...preview,
      isShared,
      lines: [...preview.lines, ...attachments.map(({ name }) => `+ ${name}`)],
    });
  }
  return { items };
}
