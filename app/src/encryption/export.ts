import type { DownloadedFile } from '@intray/core/api/client';
import type { ExportRequest } from '@intray/core/api/routes/documents';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import { generateCsv } from '@intray/core/exports/csv';
import { buildWorkbook } from '@intray/core/exports/excel';
import {
  generateXml,
  getExportDesign,
  type ExportPlan,
  type ExportRow,
} from '@intray/core/exports/sheets';
import writeExcelFile, { type FileContent } from 'write-excel-file/universal-single-thread';
import { textFile } from '../platform/files';
import type { Keyring } from './keyring';

const AT_ONCE = 100;

/** Builds an export on the device, from the server's JSON. Between batches the page gets its turn. */
export async function exportOnDevice(
  source: DownloadedFile,
  { format, separator }: ExportRequest,
  keyring: Keyring,
  onProgress: (share: number) => void,
): Promise<DownloadedFile> {
  const { plan, items } = JSON.parse(new TextDecoder().decode(source.bytes)) as {
    plan: ExportPlan;
    items: (ExportRow & Pick<SubmissionSummary, 'ciphertext' | 'amendment'>)[];
  };
  for (let start = 0; start < items.length; start += AT_ONCE) {
    const opening = items.slice(start, start + AT_ONCE).map(async (item) => {
      const { values, seal } = await keyring.unseal(item, getExportDesign(plan, item).definition);
      Object.assign(item, {
        values,
        reference: seal === 'open' ? item.reference : `${item.reference} (!)`,
      });
    });
    await Promise.all([...opening, new Promise((resolve) => setTimeout(resolve))]);
    onProgress(start / items.length);
  }
  const name = source.name.replace(/json$/, format);
  if (format === 'csv')
    return textFile(name, 'text/csv', [...generateCsv(plan, [items], separator)].join(''));
  if (format === 'xml')
    return textFile(name, 'application/xml', [...generateXml(plan, [items])].join(''));
  const file = await writeExcelFile(...buildWorkbook<FileContent>(plan, items)).toBlob();
  return { name, type: file.type, bytes: new Uint8Array(await file.arrayBuffer()) };
}
