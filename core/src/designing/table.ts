import Papa from 'papaparse';

/** The cells of CSV with any separator, or of what was copied from a spreadsheet. Empty rows are dropped. */
export function parseTable(text: string, delimiter?: string): string[][] {
  const { data } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    skipEmptyLines: 'greedy',
  });
  return data.map((row) => row.map((cell) => cell.trim()));
}
