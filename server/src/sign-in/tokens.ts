/**
 * The bearer token: a JWT that names a session and an organisation. Its hour runs by real time, as
 * any JWT library expects; the session behind it goes by the server's clock.
 */
import type { AccountContext, Context } from '../platform/http/context';
import { readSigned, sign } from '../platform/secret';
import { findCaller } from './caller';
import { enterOrganisation } from './enter';

const PURPOSE = 'bearer token';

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

export async function issueToken(
  context: Context,
  session: AccountContext['session'],
  wish?: string,
): Promise<Issued> {
  const orgId = await enterOrganisation(context, session, wish);
  const caller = await findCaller(context, session.id, orgId);
  const claims: Claims = { sid: session.id, orgId, roleIds: caller?.member?.roleIds ?? [] };
  const token = await sign(
    context.services.settings.SECRET,
    PURPOSE,
    { ...claims, sub: session.accountId },
    '1h',
  );
  return { token, accountId: session.accountId, organisationId: orgId };
}

export function readToken({ services }: Context, token: string): Promise<Claims | undefined> {
  return readSigned<Claims>(services.settings.SECRET, PURPOSE, token);
}
