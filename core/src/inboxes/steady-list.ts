export interface Steady<Row> {
  rows: (Row & { isGone?: boolean })[];
  /** New rows that are held back, since they would push others down. */
  waiting: number;
}

/** The fresh rows in the places that they are shown in. One that has gone keeps its place, and further pages join at the end. */
export function heldSteady<Row extends { id: string }>(
  shown: Row[],
  fresh: Row[],
  hasMore = false,
): Steady<Row> {
  const known = new Set(shown.map(({ id }) => id));
  const byId = new Map(fresh.map((row) => [row.id, row]));
  const end = fresh.reduce(
    (last, { id }, index) => (known.has(id) ? index + 1 : last),
    shown.length > 0 && hasMore ? fresh.length : 0,
  );
  // Past the last row that is still there, one may only have slipped onto the next page.
  const covered = hasMore
    ? shown.reduce((last, { id }, index) => (byId.has(id) ? index : last), 0)
    : shown.length;
  return {
    rows: [
      ...shown.map(
        (row, index) => byId.get(row.id) ?? (index < covered ? { ...row, isGone: true } : row),
      ),
      ...fresh.slice(end),
    ],
    waiting: fresh.slice(0, end).filter(({ id }) => !known.has(id)).length,
  };
}
