/** The orders that a list can have. Each ends in something unique, so that a page can follow on from a row. */
import type { InboxColumn } from '@intray/core/api/routes/inboxes';
import { storableString } from '@intray/core/languages/schema';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { positionIn } from '../platform/database/pages';
import { DUE_SORT_KEY } from '../submissions/read';

interface Part {
  column: RawBuilder<unknown>;
  /** Of its value in a cursor. */
  shape: z.ZodType;
}

const instant = z.iso.datetime({ offset: true }).regex(/^2/);
const SERIAL: Part = { column: sql`serial`, shape: z.int() };
const RECEIVED: Part[] = [{ column: sql`submitted_at`, shape: instant }, SERIAL];

const OWN_COLUMNS: Record<string, Part[]> = {
  received: RECEIVED,
  due: [{ column: DUE_SORT_KEY, shape: instant.or(z.literal('infinity')) }, SERIAL],
  reference: [
    { column: sql`length(reference)`, shape: z.int32() },
    { column: sql`reference collate "C"`, shape: storableString },
  ],
  status: [{ column: sql`status`, shape: storableString }, ...RECEIVED],
  form: [{ column: sql`form_id`, shape: z.guid() }, ...RECEIVED],
};

const BY_ANSWER: Part[] = [
  { column: sql`value`, shape: storableString },
  { column: sql`item_id`, shape: z.guid() },
];

export interface Order {
  /** The rows of `sortValues` to join, for an order by an answer. */
  sortValue: string | undefined;
  by: RawBuilder<unknown>;
  position: RawBuilder<unknown>;
  after(cursor: string | undefined): RawBuilder<boolean>;
}

export function orderOf(sort = '-received', columns: InboxColumn[]): Order {
  const name = sort.replace(/^-/, '');
  const isOffered =
    columns.length > 0 ? columns.some(({ key }) => name === `values.${key}`) : name === 'summary';
  // A saved view may name a column that the inbox has lost since.
  const parts = OWN_COLUMNS[name] ?? (isOffered ? BY_ANSWER : RECEIVED);
  const [direction, beyond] = name === sort ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`];
  const all = sql.join(parts.map(({ column }) => column));
  const shape = z.tuple(parts.map((part) => part.shape) as [z.ZodType]);
  return {
    sortValue: isOffered ? name : undefined,
    by: sql.join(parts.map(({ column }) => sql`${column} ${direction}`)),
    position: sql`json_build_array(${all})`,
    after: (cursor) =>
      cursor ? sql`(${all}) ${beyond} (${sql.join(positionIn(cursor, shape))})` : sql`true`,
  };
}
