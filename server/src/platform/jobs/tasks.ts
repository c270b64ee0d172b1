/** Work for later. A job is a row, so it commits with whatever caused it and cannot be lost. */
import { sql } from 'kysely';
import type { OrganisationContext } from '../http/context';

export interface Task<Payload> {
  name: string;
  /** Runs at least once per job. If it throws, it runs again later. */
  run(context: OrganisationContext, payload: Payload): Promise<void>;
}

export interface Job<Payload> {
  payload: Payload;
  /** By the server's clock. Without one, at once. */
  dueAt?: Date;
  /** A later job with the same key replaces this one. */
  key?: string;
}

/** A job as graphile-worker takes it. It goes by real time, so it is told how long to wait. */
export function jobSpec<Payload>(
  { orgId, now }: Pick<OrganisationContext, 'orgId' | 'now'>,
  task: Pick<Task<Payload>, 'name'>,
  { payload, dueAt, key }: Job<Payload>,
): object {
  const run_at = dueAt && new Date(Date.now() + dueAt.getTime() - now.getTime());
  return {
    identifier: task.name,
    payload: { orgId, payload },
    run_at,
    job_key: key,
    flags: [orgId],
  };
}

export async function enqueue<Payload>(
  context: OrganisationContext,
  task: Task<Payload>,
  jobs: Job<NoInfer<Payload>>[],
): Promise<void> {
  if (jobs.length === 0) return;
  const specs = JSON.stringify(jobs.map((job) => jobSpec(context, task, job)));
  await sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${specs})))`.execute(
    context.db,
  );
}

/**
 * Removes the jobs with `keys`, or all of the organisation's if `keys` is omitted. Running jobs
 * are unaffected.
 */
export async function removeJobs(
  { db, orgId }: OrganisationContext,
  keys?: string[],
): Promise<void> {
  const condition = keys ? sql`key = any(${keys})` : sql`flags ? ${orgId}`;
  await sql`select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where ${condition}))`.execute(
    db,
  );
}
