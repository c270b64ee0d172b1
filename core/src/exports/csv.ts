import Papa from 'papaparse';
import { cellText, sheetsOf, type ExportPlan, type ExportRow, type SheetCell } from './sheets';

/**
 * Yields the header, then one CSV fragment per batch. With `separator` ";" numbers use a decimal
 * comma, as spreadsheets in those locales expect.
 */
export function* generateCsv(
  plan: ExportPlan,
  batches: Iterable<ExportRow[]>,
  separator: ',' | ';',
): Generator<string> {
  const decimalMark = separator === ';' ? ',' : '.';
  // The apostrophe prevents formula injection. Negative numbers are not strings, and keep their sign.
  const formatCell = (cell: SheetCell): string =>
    typeof cell === 'string' && /^[=+\-@\t\r]/.test(cell)
      ? `'${cell}`
      : cellText(cell, decimalMark);
  const formatRows = (rows: SheetCell[][]): string =>
    `${Papa.unparse(
      rows.map((row) => row.map(formatCell)),
      { delimiter: separator },
    )}\r\n`;

  for (const { heads } of sheetsOf(plan, [], { decimalMark })) yield `\ufeff${formatRows([heads])}`;
  for (const items of batches) {
    if (items.length === 0) continue;
    for (const { rows } of sheetsOf(plan, items, { decimalMark })) yield formatRows(rows);
  }
}
