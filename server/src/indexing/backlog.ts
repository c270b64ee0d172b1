/** Indexing happens after the commit, in batches, so that it costs a submission nothing. */

import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { inTransaction, within, type OrganisationContext } from '../platform/http/context';
import type { Worker } from '../platform/jobs/runner';
import type { Services } from '../services';
import { indexItems, lockIndex } from './index-items';

const BATCH = 400;
const IDLE_MS = 300;

/** One batch for each organisation that has a backlog. Gives whether more may be left. */
export async function indexRound(services: Services): Promise<boolean> {
  const { rows } = await sql<{ orgId: string }>`
    with recursive behind as (
      (select org_id from stale_items order by org_id limit 1)
      union all
      select next.* from behind, lateral (select org_id from stale_items where org_id > behind.org_id order by org_id limit 1) next
    ) select * from behind union select org_id from rebuilds`.execute(
    services.database.acrossOrganisations,
  );
  let hasMore = false;
  for (const { orgId } of rows)
    hasMore = (await indexBatch(within({ services, now: services.clock.now() }, orgId))) || hasMore;
  return hasMore;
}

export function keepIndexing(services: Services): Worker {
  let isStopped = false;
  async function work(): Promise<void> {
    while (!isStopped) {
      const hasMore = await indexRound(services).catch((err: unknown) =>
        services.log.warn({ err }, 'Indexing failed'),
      );
      if (!hasMore) await pause(IDLE_MS);
    }
  }
  const working = work();
  return {
    stop() {
      isStopped = true;
      return working;
    },
  };
}

async function takeStale({ db }: OrganisationContext): Promise<{ id: string }[]> {
  const oldest = db.selectFrom('staleItems').select('serial').orderBy('serial').limit(BATCH);
  return db
    .deleteFrom('staleItems')
    .where(sql<boolean>`serial = any(array${oldest})`)
    .returning('id')
    .execute();
}

async function takeFromRebuild({ db }: OrganisationContext): Promise<{ id: string }[]> {
  const rebuild = await db
    .selectFrom('rebuilds')
    .selectAll()
    .orderBy('serial', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!rebuild) return [];
  const items = await db
    .selectFrom('submissions')
    .select('id')
    .where((eb) => eb.and({ inboxId: rebuild.inboxId ?? undefined }))
    .where('id', '>', rebuild.reachedId)
    .orderBy('id')
    .limit(BATCH)
    .execute();
  const reachedId = items[BATCH - 1]?.id;
  if (reachedId)
    await db
      .updateTable('rebuilds')
      .set({ reachedId })
      .where('serial', '=', rebuild.serial)
      .execute();
  else await db.deleteFrom('rebuilds').where('serial', '=', rebuild.serial).execute();
  return items;
}

/** Items that have just changed come before a rebuild. Gives whether more may be left. */
function indexBatch(outer: OrganisationContext, mayRebuild = true): Promise<boolean> {
  return inTransaction(outer, async (context) => {
    await lockIndex(context);
    const taken = await takeStale(context);
    if (mayRebuild && taken.length < BATCH) taken.push(...(await takeFromRebuild(context)));
    if (taken.length > 0)
      await indexItems(
        context,
        taken.map(({ id }) => id),
      );
    return taken.length >= BATCH;
  });
}

/**
 * A read that needs the index works a small backlog off first, so it misses nothing. A large one makes
 * it partial, as does a long rebuild of `rebuilt`: an inbox, or null for the whole organisation.
 */
export async function catchUp(
  context: OrganisationContext,
  rebuilt?: string | null,
): Promise<{ isPartial: boolean }> {
  const { db } = context;
  const isRebuilding = async (): Promise<boolean> =>
    rebuilt !== undefined &&
    Boolean(
      await db
        .selectFrom('rebuilds')
        .select('serial')
        .where('inboxId', 'is not distinct from', rebuilt)
        .executeTakeFirst(),
    );
  const [waiting, wasRebuilding] = await Promise.all([
    db
      .selectFrom('staleItems')
      .select('serial')
      .orderBy('serial')
      .limit(BATCH + 1)
      .execute(),
    isRebuilding(),
  ]);
  if (waiting.length > BATCH) return { isPartial: true };
  if (waiting.length > 0 || wasRebuilding) await indexBatch(context, wasRebuilding);
  return { isPartial: wasRebuilding && (await isRebuilding()) };
}

/** After a change to what the index depends on: an inbox's columns, or the time zone. */
export async function indexAgain(
  { db, orgId }: OrganisationContext,
  inboxId?: string,
): Promise<void> {
  await db.insertInto('rebuilds').values({ orgId, inboxId }).execute();
}
