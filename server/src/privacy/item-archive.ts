/** ZIP entries with all stored data of items, in one directory per reference. */
import { ApiError } from '@intray/core/api/problems';
import { printableHtml } from '@intray/core/documents/html';
import { answerBlocks } from '@intray/core/documents/paper';
import { appendOfficePage } from '@intray/core/forms/office';
import { readerFor } from '../actions/templates';
import { audit } from '../audit/log';
import { getDocumentPath } from '../documents/stored';
import { assertExportSize, createUploadEntries } from '../exports/attachments';
import { isAmong } from '../platform/database/expressions';
import { createZipEntry, createZipStream, type ZipEntry } from '../platform/files/zip';
import type { MemberContext } from '../platform/http/context';
import type { Download } from '../platform/http/downloads';
import { loadFileNames } from '../submissions/files';
import { historyOf } from '../submissions/history';
import { ASSIGNEE, SUMMARY } from '../submissions/read';
import { findItem, findItemsByIds, type StoredItem } from '../workflow/items';

const BATCH_SIZE = 200;

export function createJsonEntry(path: string, getValue: () => unknown): ZipEntry {
  return createZipEntry(path, async () => JSON.stringify(await getValue(), null, 2));
}

async function loadItemRecord(context: MemberContext, id: string): Promise<object> {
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

async function renderAnswersHtml(context: MemberContext, id: string): Promise<string> {
  const item = await findItem(context, id);
  if (!item) return '';
  const { definition } = item.design;
  const reader = readerFor(item);
  return printableHtml(
    `${reader.localise(definition.title)} ${item.reference}`,
    answerBlocks(appendOfficePage(definition), item.values, reader),
  );
}

export async function listItemEntries(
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
  assertExportSize(uploads);

  async function createEntries(item: StoredItem): Promise<ZipEntry[]> {
    const { id, isSealed } = item;
    const directory = `items/${item.reference}`;
    const itemUploads = uploads.filter(({ submissionId }) => submissionId === id);
    const names = itemUploads.length > 0 ? await loadFileNames(context, item) : undefined;
    return [
      createJsonEntry(`${directory}/item.json`, () => loadItemRecord(context, id)),
      ...(isSealed
        ? []
        : [createZipEntry(`${directory}/answers.html`, () => renderAnswersHtml(context, id))]),
      ...createUploadEntries(
        context,
        `${directory}/files`,
        itemUploads.map((file) => ({ id: file.id, name: names?.get(file.id) ?? file.id })),
      ),
      ...documents
        .filter(({ submissionId }) => submissionId === id)
        .map(({ key, name }) => ({
          path: `${directory}/documents/${key} ${name}`,
          open: () => services.files.read(getDocumentPath(orgId, id, key)),
        })),
    ];
  }

  const [entries, references] = [[] as ZipEntry[], [] as string[]];
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    for (const item of await findItemsByIds(context, ids.slice(start, start + BATCH_SIZE))) {
      entries.push(...(await createEntries(item)));
      references.push(item.reference);
    }
  }
  return { entries, references };
}

export async function archiveItems(context: MemberContext, ids: string[]): Promise<Download> {
  const { entries, references } = await listItemEntries(context, [...new Set(ids)]);
  if (references.length === 0) throw new ApiError('not_found');
  await audit(context, 'exported', references, ['zip']);
  return {
    name: `${references[0]}.zip`,
    type: 'application/zip',
    content: createZipStream(entries),
  };
}
