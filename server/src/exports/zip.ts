import type { Readable } from 'node:stream';
import type { Attachment } from '@intray/core/answers/answers';
import { attachmentsIn } from '@intray/core/answers/attachments';
import { ApiError } from '@intray/core/api/problems';
import { versionIn, type ExportPlan } from '@intray/core/exports/sheets';
import { limits } from '@intray/core/limits';
import { ZipFile } from 'yazl';
import type { MadeDocument } from '../documents/make';
import { uploadPath } from '../filling/uploads';
import { isAmong } from '../platform/database/expressions';
import type { OrganisationContext } from '../platform/http/context';
import { fileName } from '../platform/http/downloads';

interface Packed extends Attachment {
  path: string;
}

/** Each item's files in a folder named by its reference. Two of one name are numbered. */
export async function attachmentsOf(
  { db }: OrganisationContext,
  plan: ExportPlan,
  ids: string[],
): Promise<Packed[]> {
  const items = await db
    .selectFrom('submissions')
    .select(['reference', 'formId', 'version', 'answers'])
    .where(
      'id',
      'in',
      db.selectFrom('uploads').select('submissionId').where(isAmong('submissionId', ids)),
    )
    .execute();
  const all = items.flatMap(({ reference, formId, version, answers }) => {
    const taken = new Set<string>();
    return attachmentsIn(versionIn(plan, formId, version).definition, answers).map((file) => {
      let name = fileName(file.name);
      for (let count = 2; taken.has(name.toLowerCase()); count++)
        name = fileName(file.name).replace(/(\.[^.]*)?$/, ` (${count})$&`);
      taken.add(name.toLowerCase());
      return { ...file, path: `${reference}/${name}` };
    });
  });
  if (all.reduce((total, { size }) => total + size, 0) > limits.exportedFilesBytes)
    throw new ApiError('export_too_large');
  return all;
}

export function zipOf(
  { services, orgId }: OrganisationContext,
  main: MadeDocument,
  attachments: Packed[],
): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', (error: Error) => output.destroy(error));
  zip.addBuffer(Buffer.from(main.content), main.name);
  for (const { id, path } of attachments) {
    zip.addReadStreamLazy(path, { compress: false }, (give) => {
      services.files.read(uploadPath(orgId, id)).then(
        (stream) => {
          const release = (): unknown => stream.destroy();
          output.once('close', release);
          stream.once('error', (error) => output.destroy(error));
          give(
            null,
            stream.once('close', () => output.off('close', release)),
          );
        },
        (error: Error) => output.destroy(error),
      );
    });
  }
  zip.end();
  return output;
}
