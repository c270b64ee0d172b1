/** An Excel sheet in which every cell is text. */
import { readSheet } from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';

export function write(rows: string[][]): Promise<Buffer> {
  const data = rows.map((row, index) =>
    row.map(
      (value) =>
        ({
          value,
          type: String,
          format: '@',
          wrap: true,
          alignVertical: 'top',
          fontWeight: index === 0 ? 'bold' : undefined,
        }) as const,
    ),
  );
  const columns = rows[0]?.map((_, index) => ({ width: index === 0 ? 32 : 56 }));
  return writeExcelFile(data, { columns, stickyRowsCount: 1 }).toBuffer();
}

export async function read(file: Uint8Array): Promise<string[][]> {
  const rows = await readSheet(Buffer.from(file));
  return rows.map((row) =>
    row.map((cell: unknown) =>
      cell instanceof Date
        ? cell.toISOString().slice(0, 10)
        : String((cell as string | null) ?? ''),
    ),
  );
}
