/** The bearer token: a short-lived JWT that names a session and an organisation. */
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../platform/http/context';
import { keyedHash } from '../platform/secret';
import { findCaller } from './caller';

export interface Claims {
  sid: string;
  orgId: string | null;
  /** For clients to read. The server looks up the current roles on every request. */
  roleIds: string[];
}

interface Holder {
  id: string;
  accountId: string;
}

interface Issued {
  token: string;
  accountId: string;
  organisationId: string | null;
}

function keyOf({ services }: Context): Buffer {
  return keyedHash(services.settings.SECRET, 'bearer token');
}

/** The organisation wished for if the account belongs to it, else the one it used last. */
async function enterOrganisation(
  { services, now }: Context,
  accountId: string,
  wish: string | undefined,
): Promise<string | null> {
  const memberships = await services.database.acrossOrganisations
    .selectFrom('users')
    .select(['orgId', 'id'])
    .where('accountId', '=', accountId)
    .orderBy('lastSeenAt', (order) => order.desc().nullsLast())
    .execute();
  const user = memberships.find(({ orgId }) => orgId === wish) ?? memberships[0];
  if (!user) return null;
  const db = services.database.within(user.orgId);
  await db.updateTable('users').set({ lastSeenAt: now }).where('id', '=', user.id).execute();
  return user.orgId;
}

export async function issueToken(
  context: Context,
  session: Holder,
  wish?: string,
): Promise<Issued> {
  const orgId = await enterOrganisation(context, session.accountId, wish);
  const caller = await findCaller(context, session.id, orgId);
  const claims: Claims = { sid: session.id, orgId, roleIds: caller?.member?.roleIds ?? [] };
  const token = await new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.accountId)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(keyOf(context));
  return { token, accountId: session.accountId, organisationId: orgId };
}

export async function readToken(context: Context, token: string): Promise<Claims | undefined> {
  try {
    return (await jwtVerify<Claims>(token, keyOf(context), { algorithms: ['HS256'] })).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
