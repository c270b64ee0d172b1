/** One-time codes by e-mail. A row exists only while its code is unused. */
import { randomInt } from 'node:crypto';
import { ApiError } from '@intray/core/api/problems';
import { minutesAfter } from '../platform/clock';
import type { Queries } from '../platform/database/database';
import { takeTurns } from '../platform/database/expressions';
import type { Context } from '../platform/http/context';
import { keyedHash } from '../platform/secret';
import { codeMail } from './code-mail';

const DIGITS = 8;
const MINUTES_VALID = 10;
const TRIES = 5;
const UNUSED_PER_HOUR = 5;

function hashOf({ services }: Context, email: string, code: string): Buffer {
  return keyedHash(services.settings.SECRET, 'sign-in code', email, code);
}

/** Takes turns per address, so that racing requests cannot outrun the counts. */
function forAddress<Result>(
  { services }: Context,
  email: string,
  work: (db: Queries) => Promise<Result>,
): Promise<Result> {
  return services.database.acrossOrganisations.transaction().execute(async (db) => {
    await takeTurns(`codes ${email}`).execute(db);
    return work(db);
  });
}

function storeCode(context: Context, email: string, code: string): Promise<{ id: string }> {
  return forAddress(context, email, async (db) => {
    const unused = await db
      .selectFrom('signInCodes')
      .select('id')
      .where('email', '=', email)
      .execute();
    if (unused.length >= UNUSED_PER_HOUR) {
      const detail = `The limit is ${UNUSED_PER_HOUR} unused codes an hour.`;
      throw new ApiError('too_many_codes', { detail });
    }
    return db
      .insertInto('signInCodes')
      .values({ email, hash: hashOf(context, email, code), createdAt: context.now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export async function sendCode(context: Context, email: string, language?: string): Promise<void> {
  const { database, mailer, settings } = context.services;
  const deleteCodes = database.acrossOrganisations.deleteFrom('signInCodes');
  await deleteCodes.where('createdAt', '<=', minutesAfter(context.now, -60)).execute();

  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
  const { id } = await storeCode(context, email, code);
  try {
    const content = codeMail(code, MINUTES_VALID, language);
    await mailer.send({ from: settings.MAIL_FROM, to: [email], ...content });
  } catch (cause) {
    // An outage must not use up the address's codes for the hour.
    await deleteCodes.where('id', '=', id).execute();
    throw new ApiError('unavailable', { detail: 'The code could not be sent.' }, { cause });
  }
}

/** Any of an address's live codes is taken, since mail can be slow; a miss counts against them all. */
export async function redeemCode(context: Context, email: string, typed: string): Promise<void> {
  const isRight = await forAddress(context, email, async (db) => {
    const { numDeletedRows } = await db
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .where('hash', '=', hashOf(context, email, typed.replace(/[\s-]/g, '')))
      .where('createdAt', '>', minutesAfter(context.now, -MINUTES_VALID))
      .where('tries', '<', TRIES)
      .executeTakeFirst();
    if (numDeletedRows > 0) return true;
    await db
      .updateTable('signInCodes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('email', '=', email)
      .execute();
    return false;
  });
  if (!isRight) throw new ApiError('wrong_code');
}
