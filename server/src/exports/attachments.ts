import type { Attachment } from '@intray/core/answers/answers';
import { attachmentsIn } from '@intray/core/answers/attachments';
import { ApiError } from '@intray/core/api/problems';
import { getExportDesign, type ExportPlan } from '@intray/core/exports/sheets';
import { limits } from '@intray/core/limits';
import { uploadPath } from '../filling/uploads';
import { isAmong } from '../platform/database/expressions';
import type { ZipEntry } from '../platform/files/zip';
import type { OrganisationContext } from '../platform/http/context';
import { fileName } from '../platform/http/downloads';
import { VERSION_COLUMNS } from '../submissions/design';

/** Creates ZIP entries under `directory`. Duplicate file names get a numeric suffix. */
export function createUploadEntries(
  { services, orgId }: OrganisationContext,
  directory: string,
  files: Pick<Attachment, 'id' | 'name'>[],
): ZipEntry[] {
  const usedNames = new Set<string>();
  return files.map((file) => {
    let name = fileName(file.name);
    for (let count = 2; usedNames.has(name.toLowerCase()); count++)
      name = fileName(file.name).replace(/(\.[^.]*)?$/, ` (${count})$&`);
    usedNames.add(name.toLowerCase());
    return {
      path: `${directory}/${name}`,
      isUpload: true,
      open: () => services.files.read(uploadPath(orgId, file.id)),
    };
  });
}

export function assertExportSize(files: { size: number }[]): void {
  if (files.reduce((total, { size }) => total + size, 0) > limits.exportedFilesBytes)
    throw new ApiError('export_too_large');
}

/** Returns ZIP entries for the items' uploads, in one directory per reference. */
export async function listAttachmentEntries(
  context: OrganisationContext,
  plan: ExportPlan,
  ids: string[],
): Promise<ZipEntry[]> {
  const { db } = context;
  const items = await db
    .selectFrom('submissions')
    .select([...VERSION_COLUMNS, 'reference', 'answers'])
    .where(
      'id',
      'in',
      db.selectFrom('uploads').select('submissionId').where(isAmong('submissionId', ids)),
    )
    .execute();
  const directories = items.map((item) => ({
    name: item.reference,
    files: attachmentsIn(getExportDesign(plan, item).definition, item.answers),
  }));
  assertExportSize(directories.flatMap(({ files }) => files));
  return directories.flatMap(({ name, files }) => createUploadEntries(context, name, files));
}
