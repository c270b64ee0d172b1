import type { Attachment } from '@intray/core/answers/answers';
import { attachmentsIn } from '@intray/core/answers/attachments';
import { ApiError } from '@intray/core/api/problems';
import { designIn, type ExportPlan } from '@intray/core/exports/sheets';
import { limits } from '@intray/core/limits';
import { uploadPath } from '../filling/uploads';
import { isAmong } from '../platform/database/expressions';
import type { ZipEntry } from '../platform/files/zip';
import type { OrganisationContext } from '../platform/http/context';
import { fileName } from '../platform/http/downloads';
import { VERSIONED } from '../submissions/design';

/** Uploads in one folder of a ZIP. Two of one name are numbered. */
export function uploadEntries(
  { services, orgId }: OrganisationContext,
  folder: string,
  files: Pick<Attachment, 'id' | 'name'>[],
): ZipEntry[] {
  const taken = new Set<string>();
  return files.map((file) => {
    let name = fileName(file.name);
    for (let count = 2; taken.has(name.toLowerCase()); count++)
      name = fileName(file.name).replace(/(\.[^.]*)?$/, ` (${count})$&`);
    taken.add(name.toLowerCase());
    return {
      path: `${folder}/${name}`,
      isUpload: true,
      open: () => services.files.read(uploadPath(orgId, file.id)),
    };
  });
}

export function refuseIfTooLarge(files: { size: number }[]): void {
  if (files.reduce((total, { size }) => total + size, 0) > limits.exportedFilesBytes)
    throw new ApiError('export_too_large');
}

/** Each item's files in a folder named by its reference. */
export async function attachmentsOf(
  context: OrganisationContext,
  plan: ExportPlan,
  ids: string[],
): Promise<ZipEntry[]> {
  const { db } = context;
  const items = await db
    .selectFrom('submissions')
    .select([...VERSIONED, 'reference', 'answers'])
    .where(
      'id',
      'in',
      db.selectFrom('uploads').select('submissionId').where(isAmong('submissionId', ids)),
    )
    .execute();
  const folders = items.map((item) => ({
    name: item.reference,
    files: attachmentsIn(designIn(plan, item).definition, item.answers),
  }));
  refuseIfTooLarge(folders.flatMap(({ files }) => files));
  return folders.flatMap(({ name, files }) => uploadEntries(context, name, files));
}
