/** graphile-worker holds a killed worker's jobs for hours. The living ones free them after half a minute. */
import type { Services } from '../../services';

const BEAT_MS = 5_000;

const BEAT = /* sql */ `
  with own as (
    insert into workers values ($1, now()) on conflict (pool_id) do update set seen_at = now()
  ), silent as (
    delete from workers where pool_id <> $1 and seen_at < now() - interval '30 seconds' and $2 returning pool_id
  )
  select graphile_worker.force_unlock_workers(array_agg(pool_id)) from silent having count(*) > 0`;

/** After a database outage every worker looks silent, so the others first get time to beat again. */
const BEATS_BEFORE_JUDGING = 2;

export function startHeartbeat({ database, log }: Services, poolId: string): () => void {
  let beatsInARow = 0;
  function beat(): void {
    database.pool.query(BEAT, [poolId, beatsInARow >= BEATS_BEFORE_JUDGING]).then(
      () => beatsInARow++,
      (err: unknown) => {
        beatsInARow = 0;
        log.warn({ err }, 'The worker could not report that it is alive');
      },
    );
  }
  beat();
  const timer = setInterval(beat, BEAT_MS);
  return () => clearInterval(timer);
}
