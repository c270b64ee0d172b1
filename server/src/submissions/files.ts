import { attachmentsIn } from '@intray/core/answers/attachments';
import { ApiError } from '@intray/core/api/problems';
import { auditOpening } from '../audit/log';
import { uploadPath } from '../filling/uploads';
import { readableBy } from '../inboxes/access';
import type { MemberContext } from '../platform/http/context';
import type { Download } from '../platform/http/downloads';
import { designFor } from './design';
import { SUMMARY } from './read';

export async function downloadAttachment(
  context: MemberContext,
  id: string,
  fileId: string,
): Promise<Download> {
  const { db, orgId, member, services } = context;
  const item = await db
    .selectFrom('submissions')
    .select(SUMMARY)
    .where('id', '=', id)
    .where(readableBy(member, 'inboxId'))
    .executeTakeFirstOrThrow();
  const { definition } = await designFor(context, item);
  const file = attachmentsIn(definition, item.values).find((one) => one.id === fileId);
  if (!file) throw new ApiError('not_found');
  await auditOpening(context, item.reference);
  return {
    name: file.name,
    type: 'application/octet-stream',
    content: await services.files.read(uploadPath(orgId, fileId)),
  };
}
