import Papa from 'papaparse';
import { cellText, sheetsOf, type ExportPlan, type ExportRow, type SheetCell } from './sheets';

/** With semicolons come decimal commas, as spreadsheets expect where they use those. */
export function csvOf(plan: ExportPlan, items: ExportRow[], separator: ',' | ';'): string {
  const decimalMark = separator === ';' ? ',' : '.';
  // A spreadsheet would run text that starts like a formula. A negative number is left alone.
  const safely = (cell: SheetCell): string =>
    typeof cell === 'string' && /^[=+\-@\t\r]/.test(cell)
      ? `'${cell}`
      : cellText(cell, decimalMark);
  const rows = sheetsOf(plan, items, { decimalMark }).flatMap((sheet) => [
    sheet.heads,
    ...sheet.rows,
  ]);
  return `\ufeff${Papa.unparse(
    rows.map((row) => row.map(safely)),
    { delimiter: separator },
  )}\r\n`;
}
