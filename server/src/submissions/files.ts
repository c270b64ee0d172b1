import { attachmentsIn } from '@intray/core/answers/attachments';
import { ApiError } from '@intray/core/api/problems';
import { auditOpening } from '../audit/log';
import { uploadPath } from '../filling/uploads';
import { mayRead } from '../inboxes/access';
import type { MemberContext } from '../platform/http/context';
import type { Download } from '../platform/http/downloads';
import { findItem, type StoredItem } from '../workflow/apply';

export async function readableItem(context: MemberContext, id: string): Promise<StoredItem> {
  const item = await findItem(context, id);
  if (!item || !mayRead(context.member, item.inboxId)) throw new ApiError('not_found');
  await auditOpening(context, item.reference);
  return item;
}

export async function downloadAttachment(
  context: MemberContext,
  id: string,
  fileId: string,
): Promise<Download> {
  const { design, values, isSealed } = await readableItem(context, id);
  const file = isSealed
    ? await context.db
        .selectFrom('uploads')
        .select('id as name')
        .where((eb) => eb.and({ id: fileId, submissionId: id }))
        .executeTakeFirst()
    : attachmentsIn(design.definition, values).find((one) => one.id === fileId);
  if (!file) throw new ApiError('not_found');
  return {
    name: file.name,
    type: 'application/octet-stream',
    content: await context.services.files.read(uploadPath(context.orgId, fileId)),
  };
}
