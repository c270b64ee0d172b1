import { minutesAfter, type Clock } from '@intray/server/platform/clock';
import type { Database } from '@intray/server/platform/database/database';

export interface MovableClock extends Clock {
  advance(minutes: number): Promise<void>;
}

/** The job queue goes by real time, so its waiting jobs are brought nearer by as much. */
const SHIFT_JOBS = `
  select graphile_worker.reschedule_jobs(array[id], run_at := run_at - $1 * interval '1 minute')
  from graphile_worker.jobs where run_at > now()`;

/** Runs with real time, a number of minutes ahead of it. */
export function movableClock({ pool }: Database, minutesAhead = 0): MovableClock {
  return {
    now: () => minutesAfter(new Date(), minutesAhead),
    async advance(minutes) {
      minutesAhead += minutes;
      await pool.query(SHIFT_JOBS, [minutes]);
    },
  };
}
