import { may } from '@intray/core/access/permissions';
import { ApiError } from '@intray/core/api/problems';
import type { Access } from '@intray/core/api/route';
import { findDesignerCaller } from '../embedding/designer-token';
import { parseBearerToken } from '../platform/http/bearer-token';
import {
  within,
  type AccountContext,
  type Context,
  type MemberContext,
} from '../platform/http/context';
import { isApiToken } from './api-token';
import { findApiCaller, findCaller, type Caller } from './caller';
import { readToken } from './tokens';

export async function callerWith(context: Context, token: string): Promise<Caller | undefined> {
  if (isApiToken(token)) return findApiCaller(context, token);
  const claims = await readToken(context, token);
  return claims
    ? findCaller(context, claims.sid, claims.orgId)
    : findDesignerCaller(context, token);
}

function hasAccess({ session, member }: Caller, access: Exclude<Access, 'anyone'>): boolean {
  if (access === 'account') return session !== undefined;
  return member !== null && (access === 'member' || may(member, access));
}

/** The one gate in front of every route. */
export async function admit(
  context: Context,
  access: Access,
  authorization = '',
): Promise<Context | AccountContext | MemberContext> {
  if (access === 'anyone') return context;

  const caller = await callerWith(context, parseBearerToken(authorization));
  const wasDeactivated = caller?.orgId && !caller.member;
  if (!caller || wasDeactivated) throw new ApiError('not_signed_in');
  if (!hasAccess(caller, access)) throw new ApiError('forbidden');

  const { session, orgId, member } = caller;
  const signedIn = { ...context, session };
  return orgId ? within({ ...signedIn, member }, orgId) : signedIn;
}
