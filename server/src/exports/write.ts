/** The thread's half of an export. */
import type { ExportRequest } from '@intray/core/api/routes/documents';
import { csvOf } from '@intray/core/exports/csv';
import { sheetsOf, versionIn, type ExportPlan, type ExportRow } from '@intray/core/exports/sheets';
import { submissionXml, XML_DECLARATION } from '@intray/core/exports/xml';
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
  if (format === 'csv')
    return {
      extension: 'csv',
      type: 'text/csv; charset=utf-8',
      content: Buffer.from(csvOf(plan, items, separator)),
    };
  if (format === 'xlsx') {
    const { excelOf } = await import('./excel');
    return {
      extension: 'xlsx',
      type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      content: await excelOf(sheetsOf(plan, items)),
    };
  }
  const parts = items.map((item) =>
    Buffer.from(submissionXml(versionIn(plan, item.formId, item.version).definition, item)),
  );
  const content = Buffer.concat([
    Buffer.from(`${XML_DECLARATION}<submissions>\n`),
    ...parts,
    Buffer.from('</submissions>\n'),
  ]);
  return stylesheet
    ? (await import('../documents/xslt')).transform(stylesheet, content.toString())
    : { extension: 'xml', type: 'application/xml', content };
}
