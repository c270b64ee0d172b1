import { may } from '@intray/core/access/permissions';
import { ApiError } from '@intray/core/api/problems';
import type { Access } from '@intray/core/api/route';
import {
  within,
  type AccountContext,
  type Context,
  type MemberContext,
} from '../platform/http/context';
import { findCaller } from './caller';
import { readToken } from './tokens';

/** The one gate in front of every route. */
export async function admit(
  context: Context,
  access: Access,
  authorization = '',
): Promise<Context | AccountContext | MemberContext> {
  if (access === 'anyone') return context;

  const claims = await readToken(context, authorization.replace(/^Bearer /i, ''));
  const caller = claims && (await findCaller(context, claims.sid, claims.orgId));
  if (!caller) throw new ApiError('not_signed_in');

  const { orgId } = claims;
  const { accountId, member } = caller;
  const signedIn = { ...context, session: { id: claims.sid, accountId } };
  if (!orgId) {
    if (access === 'account') return signedIn;
    throw new ApiError('forbidden', { detail: 'This token belongs to no organisation.' });
  }

  if (!member) throw new ApiError('not_signed_in');
  const isAllowed = access === 'account' || access === 'member' || may(member, access);
  if (!isAllowed) throw new ApiError('forbidden');
  return within({ ...signedIn, member }, orgId);
}
