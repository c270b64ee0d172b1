import { decide } from '@intray/core/answers/decide';
import type { PublicCase } from '@intray/core/api/routes/cases';
import { dayIn } from '@intray/core/calendar/time-zones';
import { getPublicStatus } from '@intray/core/cases/public-status';
import { documentsOf, type StoredDocument } from '../documents/stored';
import { historyOf } from '../submissions/history';
import type { AuthorisedCase } from './authorise';

export async function listSharedDocuments({
  context,
  item,
}: AuthorisedCase): Promise<StoredDocument[]> {
  return item.isSealed
    ? []
    : (await documentsOf(context, item.id)).filter(({ isShared }) => isShared);
}

/** Returns the case data that the respondent may read. */
export async function describeCase(authorisedCase: AuthorisedCase): Promise<PublicCase> {
  const { context, item, definition } = authorisedCase;
  const { timeZone } = item.organisation;
  const [history, documents] = await Promise.all([
    historyOf(context, item.id),
    listSharedDocuments(authorisedCase),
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
    status: getPublicStatus(item.design, item),
    values: item.isSealed ? undefined : decide(definition, item.values).values,
    messages: messages.reverse(),
    documents: documents.map(({ key, name }) => ({ key, name })),
    request: item.progress.request,
  };
}
