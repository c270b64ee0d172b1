import type { Reply } from '@intray/core/api/routes';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import type { Definition } from '@intray/core/forms/schema';
import { readingsOfSearch, searchWords } from '@intray/core/inboxes/search-words';
import type { Keyring } from './keyring';

type Page = Reply<'GET /inboxes/{id}/submissions'>;

/** Searches a page of items on the device, since the server can neither read encrypted ones nor be told what is sought in them. */
export async function searchSealed(
  page: Page,
  search: string,
  keyring: Keyring,
  definitionOf: (item: SubmissionSummary) => Promise<Definition>,
): Promise<Page> {
  const readings = readingsOfSearch(search);
  const verdicts = page.items.map(async (item) => {
    const definition = await definitionOf(item);
    const { values } = await keyring.unseal(item, definition);
    const text = [
      item.reference.toLowerCase(),
      ...searchWords({ definition, values }, item.respondent),
    ].join(' ');
    return readings.some((words) => words.every((word) => text.includes(word))) ? [item] : [];
  });
  return { ...page, items: (await Promise.all(verdicts)).flat() };
}
