import type { Cell, Feature, Options, Sheet } from 'write-excel-file/universal';
import { getCellAddress } from 'write-excel-file/utility';
import type { InterfaceLanguage } from '../languages/interface-languages';
import {
  cellText,
  sheetsOf,
  type ExportPlan,
  type ExportRow,
  type ExportSheet,
  type SheetCell,
} from './sheets';

const ROWS_MEASURED = 200;
/** Excel's own limit. */
const LONGEST_NAME = 31;

const DATE_FORMATS: Record<InterfaceLanguage, string> = { en: 'd mmm yyyy', de: 'dd.mm.yyyy' };

function toExcelCell(cell: SheetCell, language: InterfaceLanguage): Cell {
  if (typeof cell === 'string') return cell || null;
  // Spreadsheets have no dates before 1900, and disagree about its first two months.
  if ('day' in cell && cell.day < '1900-03') return cell.day;
  if ('day' in cell)
    return {
      type: Date,
      value: new Date(`${cell.day}T${cell.time ?? '00:00'}Z`),
      format: DATE_FORMATS[language] + (cell.time ? ' hh:mm' : ''),
    };
  const { number: value, decimals, unit } = cell;
  const format =
    (decimals ? `#,##0.${'0'.repeat(decimals)}` : 'General') +
    (unit ? ` ${unit}`.replace(/./gu, '\\$&') : '');
  return decimals || unit ? { type: Number, value, format } : value;
}

function widthsOf({ heads, rows }: ExportSheet): { width: number }[] {
  return heads.map((head, column) => {
    const lengths = rows.slice(0, ROWS_MEASURED).map((row) => cellText(row[column] ?? '').length);
    return { width: Math.min(60, Math.max(8, Math.min(30, head.length), ...lengths) + 4) };
  });
}

/** What write-excel-file takes, in Node and in a browser alike. */
export function buildWorkbook<Content>(
  plan: ExportPlan,
  items: ExportRow[],
): [Sheet<Content>[], Options<Content>] {
  const sheets = sheetsOf(plan, items);
  const taken = new Set(['history']);
  function nameOf({ name }: ExportSheet, index: number): string {
    const plain = name
      .replace(/[[\]:*?/\\'\s]+/g, ' ')
      .trim()
      .slice(0, LONGEST_NAME - 5)
      .replace(/\p{Surrogate}/u, '');
    let free = plain;
    for (let count = index + 1; !free || taken.has(free.toLowerCase()); count++)
      free = `${plain} ${count}`.trim();
    taken.add(free.toLowerCase());
    return free;
  }

  const corners = sheets.map(({ heads, rows }) => getCellAddress(rows.length, heads.length - 1));
  const filters: Feature<string | Content> = {
    files: {
      transform: {
        'xl/worksheets/sheet{id}.xml': {
          transform: (xml, _, { sheetIndex }) =>
            xml.replace('</sheetData>', `$&<autoFilter ref="A1:${corners[sheetIndex]}"/>`),
        },
      },
    },
  };
  const content = sheets.map((sheet, index) => ({
    sheet: nameOf(sheet, index),
    data: [
      sheet.heads.map((value): Cell => ({ value, type: String, fontWeight: 'bold' })),
      ...sheet.rows.map((row) => row.map((cell) => toExcelCell(cell, plan.language))),
    ],
    columns: widthsOf(sheet),
    stickyRowsCount: 1,
  }));
  return [content, { features: [filters], fontFamily: 'Calibri', fontSize: 11 }];
}
