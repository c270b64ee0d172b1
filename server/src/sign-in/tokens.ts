/**
 * The bearer token: a JWT that names a session and an organisation. Its hour runs by real time, as
 * any JWT library expects; the session behind it goes by the server's clock.
 */
import { errors, jwtVerify, SignJWT } from 'jose';
import type { AccountContext, Context } from '../platform/http/context';
import { keyedHash } from '../platform/secret';
import { findCaller } from './caller';
import { enterOrganisation } from './enter';

export interface Claims {
  sid: string;
  orgId: string | null;
  /** For clients to read. The server looks up the current roles on every request. */
  roleIds: string[];
}

interface Issued {
  token: string;
  accountId: string;
  organisationId: string | null;
}

function keyOf({ services }: Context): Buffer {
  return keyedHash(services.settings.SECRET, 'bearer token');
}

export async function issueToken(
  context: Context,
  session: AccountContext['session'],
  wish?: string,
): Promise<Issued> {
  const orgId = await enterOrganisation(context, session, wish);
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
