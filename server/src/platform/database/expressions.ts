import { sql, type Expression, type RawBuilder } from 'kysely';

/** Whether a text holds another, in which no character has a special meaning. */
export function holdsText(text: Expression<string | null>, part: string): RawBuilder<boolean> {
  return sql`strpos(${text}, ${part}) > 0`;
}

export const BY_NAME = sql`lower(name)`;

/** Makes transactions with the same key take turns. */
export function takeTurns(key: string): RawBuilder<unknown> {
  return sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`;
}

/** Unlike `in`, it takes one parameter however many values there are, and none is fine. */
export function isAmong(column: string, values: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${values})`;
}
