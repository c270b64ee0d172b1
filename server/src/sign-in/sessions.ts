/** A session is one signed-in device. Its refresh token is signed, and rotates by generation. */
import { ApiError } from '@intray/core/api/problems';
import { sql, type RawBuilder } from 'kysely';
import { daysAfter, minutesAfter } from '../platform/clock';
import type { Context } from '../platform/http/context';
import { isSameSecret, keyedHash } from '../platform/secret';

/** A session that is not refreshed for this long ends. */
export const SESSION_DAYS = 60;

const RACING_TABS = 5;

export interface Session {
  id: string;
  accountId: string;
  refreshToken: string;
}

function refreshTokenOf({ services }: Context, id: string, generation: number): string {
  const signature = keyedHash(services.settings.SECRET, 'refresh token', id, generation);
  return `${id}.${generation}.${signature.toString('base64url')}`;
}

export async function startSession(
  context: Context,
  email: string,
  device: string,
  directoryOrgId?: string,
): Promise<Session> {
  const db = context.services.database.acrossOrganisations;
  const { id: accountId } = await db
    .insertInto('accounts')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .where('refreshedAt', '<=', daysAfter(context.now, -SESSION_DAYS))
    .execute();
  const { id, generation } = await db
    .insertInto('sessions')
    .values({ accountId, device, directoryOrgId, startedAt: context.now, refreshedAt: context.now })
    .returning(['id', 'generation'])
    .executeTakeFirstOrThrow();
  return { id, accountId, refreshToken: refreshTokenOf(context, id, generation) };
}

export async function endSession({ services }: Context, id: string): Promise<void> {
  await services.database.acrossOrganisations.deleteFrom('sessions').where('id', '=', id).execute();
}

/**
 * The current token gives the next. So does the one before, since a reply can be lost, and for a
 * minute a few before that, since tabs race. Any older token is a copy, and ends the session.
 */
export async function refreshSession(context: Context, token = ''): Promise<Session> {
  const { now, services } = context;
  const db = services.database.acrossOrganisations;
  const [id = '', digits] = token.split('.');
  const given = Number(digits);
  if (!isSameSecret(Buffer.from(token), Buffer.from(refreshTokenOf(context, id, given)))) {
    throw new ApiError('not_signed_in');
  }

  const oldestLive = daysAfter(now, -SESSION_DAYS);
  await db
    .updateTable('sessions')
    .set({ generation: given + 1, refreshedAt: now })
    .where((eb) => eb.and({ id, generation: given }))
    .where('refreshedAt', '>', oldestLive)
    .execute();
  const session = await db
    .selectFrom('sessions')
    .select(['accountId', 'generation', 'refreshedAt'])
    .where('id', '=', id)
    .where('refreshedAt', '>', oldestLive)
    .executeTakeFirst();

  const lagAllowed = session && session.refreshedAt > minutesAfter(now, -1) ? RACING_TABS : 1;
  if (!session || given < session.generation - lagAllowed) {
    await endSession(context, id);
    throw new ApiError('not_signed_in');
  }
  const refreshToken = refreshTokenOf(context, id, session.generation);
  return { id, accountId: session.accountId, refreshToken };
}

/** The condition that session `s` may act as user `u`: a directory's users only through it, and through it nobody else. */
export const SESSION_FITS_USER = /* sql */ `s.directory_org_id is not distinct from case when u.source = 'directory' then u.org_id end`;

export function isReachedBy(sessionId: string): RawBuilder<boolean> {
  return sql`exists (select from sessions s where s.id = ${sessionId} and ${sql.raw(SESSION_FITS_USER)})`;
}
