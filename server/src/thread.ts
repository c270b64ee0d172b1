/** What worker threads can do. Each loads its libraries on first use. */

export async function writeTextSheet(rows: string[][]): Promise<Uint8Array> {
  return (await import('./forms/text-sheets')).write(rows);
}

export async function readTextSheet(file: Uint8Array): Promise<string[][]> {
  return (await import('./forms/text-sheets')).read(file);
}
