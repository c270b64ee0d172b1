/** The thread's half of an export. */
import type { ExportRequest } from '@intray/core/api/routes/documents';
import { csvOf } from '@intray/core/exports/csv';
import { buildWorkbook } from '@intray/core/exports/excel';
import { xmlPartsOf, type ExportPlan, type ExportRow } from '@intray/core/exports/sheets';
import type { FileContent } from 'write-excel-file/node';
import type { Output } from '../documents/xslt';

export interface ExportJob extends Pick<ExportRequest, 'format' | 'separator'> {
  plan: ExportPlan;
  /** The items as JSON arrays, which the main thread never had to parse. */
  chunks: string[];
  stylesheet?: Uint8Array;
}

export async function writeExport({
  format,
  separator,
  plan,
  chunks,
  stylesheet,
}: ExportJob): Promise<Output> {
  const items = chunks.flatMap((chunk) => JSON.parse(chunk) as ExportRow[]);
  if (format === 'json')
    return {
      extension: 'json',
      type: 'application/octet-stream',
      content: Buffer.from(JSON.stringify({ plan, items })),
    };
  if (format === 'csv')
    return {
      extension: 'csv',
      type: 'text/csv; charset=utf-8',
      content: Buffer.from(csvOf(plan, items, separator)),
    };
  if (format === 'xlsx') {
    const { default: writeExcelFile } = await import('write-excel-file/node');
    return {
      extension: 'xlsx',
      type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      content: await writeExcelFile(...buildWorkbook<FileContent>(plan, items)).toBuffer(),
    };
  }
  const content = Buffer.concat(Array.from(xmlPartsOf(plan, items), (part) => Buffer.from(part)));
  return stylesheet
    ? (await import('../documents/xslt')).transform(stylesheet, content.toString())
    : { extension: 'xml', type: 'application/xml', content };
}
