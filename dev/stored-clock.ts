import type { Database } from '@intray/server/platform/database/database';
import { sql } from 'kysely';
import { movableClock, type MovableClock } from './movable-clock';

/** A movable clock that keeps its lead in the database, so that a restart does not turn time back. */
export async function storedClock(database: Database): Promise<MovableClock> {
  const db = database.acrossOrganisations;
  await sql`create table if not exists dev_clock as select 0::float8 as minutes`.execute(db);
  const { rows } = await sql<{ minutes: number }>`select minutes from dev_clock`.execute(db);
  const clock = movableClock(database, rows[0]?.minutes);
  return {
    now: () => clock.now(),
    async advance(minutes) {
      await sql`update dev_clock set minutes = minutes + ${minutes}`.execute(db);
      await clock.advance(minutes);
    },
  };
}
