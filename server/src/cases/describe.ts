import { decide } from '@intray/core/answers/decide';
import type { PublicCase } from '@intray/core/api/routes/cases';
import { dayIn } from '@intray/core/calendar/time-zones';
import { formLocaliser } from '@intray/core/forms/form-language';
import { respondentTexts } from '@intray/core/respondent-texts/catalogue';
import { findState } from '@intray/core/workflow/states';
import { documentsOf, type StoredDocument } from '../documents/stored';
import { historyOf } from '../submissions/history';
import type { OpenCase } from './open';

/** A status's own name is internal. Without a public wording, it only says how far the case is. */
function publicStatus({ item, definition }: OpenCase): string {
  const { publicLabel, isInitial, isFinal } = findState(item.design.workflow, item.status) ?? {};
  const stage = isFinal ? 'closed' : isInitial ? 'received' : 'open';
  return (
    formLocaliser(definition, item.language)(publicLabel) ||
    respondentTexts(definition, item.language)[`status_${stage}`]
  );
}

export async function sharedDocuments({ context, item }: OpenCase): Promise<StoredDocument[]> {
  return item.isSealed
    ? []
    : (await documentsOf(context, item.id)).filter(({ isShared }) => isShared);
}

/** All that a respondent may know of their case. */
export async function describeCase(opened: OpenCase): Promise<PublicCase> {
  const { context, item, definition } = opened;
  const { timeZone } = item.organisation;
  const [history, documents] = await Promise.all([
    historyOf(context, item.id),
    sharedDocuments(opened),
  ]);
  const messages = history.flatMap((entry) =>
    entry.event === 'messaged' || entry.event === 'correctionAsked'
      ? { day: dayIn(timeZone, new Date(entry.at)), text: entry.text }
      : [],
  );
  return {
    reference: item.reference,
    language: item.language,
    receivedOn: dayIn(timeZone, new Date(item.submittedAt)),
    status: publicStatus(opened),
    values: item.isSealed ? undefined : decide(definition, item.values).values,
    messages: messages.reverse(),
    documents: documents.map(({ key, name }) => ({ key, name })),
    request: item.progress.request,
  };
}
