import { attachmentsIn } from '@intray/core/answers/attachments';
import { uploadPath } from '../filling/uploads';
import type { MemberContext } from '../platform/http/context';
import type { Download } from '../platform/http/downloads';
import type { StoredItem } from '../workflow/items';
import { historyOf } from './history';
import { openItem } from './open-item';

/** Maps file ids to names, including replaced files. Empty for an encrypted item. */
export async function loadFileNames(
  context: MemberContext,
  { id, design, values }: StoredItem,
): Promise<Map<string, string>> {
  const previousValues = (await historyOf(context, id)).flatMap((entry) =>
    'before' in entry ? [entry.before] : [],
  );
  const files = [...previousValues, values].flatMap((answers) =>
    attachmentsIn(design.definition, answers),
  );
  return new Map(files.map((file) => [file.id, file.name]));
}

export async function downloadAttachment(
  context: MemberContext,
  id: string,
  fileId: string,
): Promise<Download> {
  const item = await openItem(context, id);
  await context.db
    .selectFrom('uploads')
    .select('id')
    .where((eb) => eb.and({ id: fileId, submissionId: id }))
    .executeTakeFirstOrThrow();
  return {
    name: (await loadFileNames(context, item)).get(fileId) ?? fileId,
    type: 'application/octet-stream',
    content: await context.services.files.read(uploadPath(context.orgId, fileId)),
  };
}
