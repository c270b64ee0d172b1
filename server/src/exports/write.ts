/** The thread's half of an export. */
import type { ExportRequest } from '@intray/core/api/routes/documents';
import { generateCsv } from '@intray/core/exports/csv';
import { buildWorkbook } from '@intray/core/exports/excel';
import { generateXml, type ExportPlan, type ExportRow } from '@intray/core/exports/sheets';
import type { FileContent } from 'write-excel-file/node';
import type { Output } from '../documents/xslt';

export interface ExportJob extends Pick<ExportRequest, 'format' | 'separator'> {
  plan: ExportPlan;
  /** The items as JSON arrays, which the main thread never had to parse. */
  chunks: string[];
  stylesheet?: Uint8Array;
}

/** Parses lazily, so that only one chunk's objects are in memory at a time. */
function* parseChunks(chunks: string[]): Generator<ExportRow[]> {
  for (const chunk of chunks) yield JSON.parse(chunk) as ExportRow[];
}

function encodeFragments(fragments: Iterable<string>): Buffer {
  return Buffer.concat(Array.from(fragments, (fragment) => Buffer.from(fragment)));
}

export async function writeExport({
  format,
  separator,
  plan,
  chunks,
  stylesheet,
}: ExportJob): Promise<Output> {
  const batches = parseChunks(chunks);
  if (format === 'json')
    return {
      extension: 'json',
      type: 'application/octet-stream',
      content: Buffer.from(JSON.stringify({ plan, items: [...batches].flat() })),
    };
  if (format === 'csv')
    return {
      extension: 'csv',
      type: 'text/csv; charset=utf-8',
      content: encodeFragments(generateCsv(plan, batches, separator)),
    };
  if (format === 'xlsx') {
    const { default: writeExcelFile } = await import('write-excel-file/node');
    return {
      extension: 'xlsx',
      type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      content: await writeExcelFile(
        ...buildWorkbook<FileContent>(plan, [...batches].flat()),
      ).toBuffer(),
    };
  }
  const content = encodeFragments(generateXml(plan, batches));
  return stylesheet
    ? (await import('../documents/xslt')).transform(stylesheet, content.toString())
    : { extension: 'xml', type: 'application/xml', content };
}
