/** All that is stored of some items, as entries of a ZIP: a folder for each, named by its reference. */
import { ApiError } from '@intray/core/api/problems';
import { printableHtml } from '@intray/core/documents/html';
import { answerBlocks } from '@intray/core/documents/paper';
import { withOfficePage } from '@intray/core/forms/office';
import { readerFor } from '../actions/templates';
import { audit } from '../audit/log';
import { documentPath } from '../documents/stored';
import { refuseIfTooLarge, uploadEntries } from '../exports/attachments';
import { isAmong } from '../platform/database/expressions';
import { entryOf, zipOf, type ZipEntry } from '../platform/files/zip';
import type { MemberContext } from '../platform/http/context';
import type { Download } from '../platform/http/downloads';
import { fileNamesOf } from '../submissions/files';
import { historyOf } from '../submissions/history';
import { ASSIGNEE, SUMMARY } from '../submissions/read';
import { findItem, itemsAmong, type StoredItem } from '../workflow/items';

const AT_ONCE = 200;

export function jsonEntry(path: string, read: () => unknown): ZipEntry {
  return entryOf(path, async () => JSON.stringify(await read(), null, 2));
}

async function recordOf(context: MemberContext, id: string): Promise<object> {
  const [item, history] = await Promise.all([
    context.db
      .selectFrom('submissions')
      .select([...SUMMARY, ASSIGNEE, 'inboxId', 'language', 'closedAt'])
      .where('id', '=', id)
      .executeTakeFirst(),
    historyOf(context, id),
  ]);
  return { ...item, history };
}

async function answersPage(context: MemberContext, id: string): Promise<string> {
  const item = await findItem(context, id);
  if (!item) return '';
  const { definition } = item.design;
  const reader = readerFor(item);
  return printableHtml(
    `${reader.localise(definition.title)} ${item.reference}`,
    answerBlocks(withOfficePage(definition), item.values, reader),
  );
}

export async function itemEntries(
  context: MemberContext,
  ids: string[],
): Promise<{ entries: ZipEntry[]; references: string[] }> {
  const { db, orgId, services } = context;
  const uploads = await db
    .selectFrom('uploads')
    .select(['id', 'submissionId', 'size'])
    .where(isAmong('submissionId', ids))
    .execute();
  const documents = await db
    .selectFrom('documents')
    .select(['submissionId', 'key', 'name'])
    .where(isAmong('submissionId', ids))
    .execute();
  refuseIfTooLarge(uploads);

  async function entriesOf(item: StoredItem): Promise<ZipEntry[]> {
    const { id, isSealed } = item;
    const folder = `items/${item.reference}`;
    const own = uploads.filter(({ submissionId }) => submissionId === id);
    const names = own.length > 0 ? await fileNamesOf(context, item) : undefined;
    return [
      jsonEntry(`${folder}/item.json`, () => recordOf(context, id)),
      ...(isSealed ? [] : [entryOf(`${folder}/answers.html`, () => answersPage(context, id))]),
      ...uploadEntries(
        context,
        `${folder}/files`,
        own.map((file) => ({ id: file.id, name: names?.get(file.id) ?? file.id })),
      ),
      ...documents
        .filter(({ submissionId }) => submissionId === id)
        .map(({ key, name }) => ({
          path: `${folder}/documents/${key} ${name}`,
          open: () => services.files.read(documentPath(orgId, id, key)),
        })),
    ];
  }

  const [entries, references] = [[] as ZipEntry[], [] as string[]];
  for (let start = 0; start < ids.length; start += AT_ONCE) {
    for (const item of await itemsAmong(context, ids.slice(start, start + AT_ONCE))) {
      entries.push(...(await entriesOf(item)));
      references.push(item.reference);
    }
  }
  return { entries, references };
}

export async function archiveItems(context: MemberContext, ids: string[]): Promise<Download> {
  const { entries, references } = await itemEntries(context, [...new Set(ids)]);
  if (references.length === 0) throw new ApiError('not_found');
  await audit(context, 'exported', references, ['zip']);
  return { name: `${references[0]}.zip`, type: 'application/zip', content: zipOf(entries) };
}
