import { attachmentsIn } from '@intray/core/answers/attachments';
import { ApiError } from '@intray/core/api/problems';
import { auditOpening } from '../audit/log';
import { uploadPath } from '../filling/uploads';
import { mayRead } from '../inboxes/access';
import type { MemberContext } from '../platform/http/context';
import type { Download } from '../platform/http/downloads';
import { findItem, type StoredItem } from '../workflow/items';
import { historyOf } from './history';

export async function readableItem(context: MemberContext, id: string): Promise<StoredItem> {
  const item = await findItem(context, id);
  if (!item || !mayRead(context.member, item.inboxId)) throw new ApiError('not_found');
  await auditOpening(context, item.reference);
  return item;
}

/** By id, with the files that a correction has replaced. The server knows no name of an encrypted item's. */
export async function fileNamesOf(
  context: MemberContext,
  { id, design, values }: StoredItem,
): Promise<Map<string, string>> {
  const replaced = (await historyOf(context, id)).flatMap((entry) =>
    'before' in entry ? [entry.before] : [],
  );
  const files = [...replaced, values].flatMap((answers) =>
    attachmentsIn(design.definition, answers),
  );
  return new Map(files.map((file) => [file.id, file.name]));
}

export async function downloadAttachment(
  context: MemberContext,
  id: string,
  fileId: string,
): Promise<Download> {
  const item = await readableItem(context, id);
  await context.db
    .selectFrom('uploads')
    .select('id')
    .where((eb) => eb.and({ id: fileId, submissionId: id }))
    .executeTakeFirstOrThrow();
  return {
    name: (await fileNamesOf(context, item)).get(fileId) ?? fileId,
    type: 'application/octet-stream',
    content: await context.services.files.read(uploadPath(context.orgId, fileId)),
  };
}
