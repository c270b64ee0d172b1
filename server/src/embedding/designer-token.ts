/** What a framed designer calls the API with. It stands for an API token, but can only design and publish. */
import type { Context } from '../platform/http/context';
import { readSigned, sign } from '../platform/secret';
import { findTokenMember, type Caller } from '../sign-in/caller';

const PURPOSE = 'framed designer';

export function designerToken(
  { services }: Context,
  orgId: string,
  userId: string,
): Promise<string> {
  return sign(services.settings.SECRET, PURPOSE, { orgId, userId }, '8h');
}

export async function findDesignerCaller(
  context: Context,
  token: string,
): Promise<Caller | undefined> {
  const claims = await readSigned<{ orgId: string; userId: string }>(
    context.services.settings.SECRET,
    PURPOSE,
    token,
  );
  const member = claims && (await findTokenMember(context, claims.orgId, claims.userId));
  if (!claims || !member) return undefined;
  const permissions = member.permissions.filter(
    (one) => one === 'design_forms' || one === 'publish',
  );
  return { orgId: claims.orgId, member: { ...member, permissions, inboxIds: [], isFramed: true } };
}
