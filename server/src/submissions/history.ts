import type { HistoryEntry } from '@intray/core/api/routes/submissions';
import { sql } from 'kysely';
import type { OrganisationContext } from '../platform/http/context';

/** Oldest first; with `since`, only what came after that revision. */
export async function historyOf(
  { db }: OrganisationContext,
  submissionId: string,
  since = 0,
): Promise<HistoryEntry[]> {
  const rows = await db
    .selectFrom('history')
    .leftJoin('users', 'users.id', 'actorId')
    .select(['at', 'event', 'users.id', 'users.name'])
    .select((eb) =>
      eb.fn
        .coalesce(
          eb
            .selectFrom('users as named')
            .select('named.name')
            .where('named.id', '=', sql<string>`(event ->> 'userId')::uuid`),
          eb
            .selectFrom('inboxes')
            .select('inboxes.name')
            .where('inboxes.id', '=', sql<string>`(event ->> 'inboxId')::uuid`),
        )
        .as('about'),
    )
    .where('submissionId', '=', submissionId)
    .where('revision', '>', since)
    .orderBy('serial')
    .execute();
  return rows.map(({ at, event, id, name, about }) => ({
    about,
    ...event,
    at: at.toISOString(),
    actor: id && name ? { id, name } : null,
  }));
}
