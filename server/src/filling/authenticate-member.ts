import { parseBearerToken } from '../platform/http/bearer-token';
import type { Context, Member } from '../platform/http/context';
import { callerWith } from '../sign-in/admit';
import type { LiveForm } from './live-form';

/** Returns the member that `authorization` identifies, if they belong to the form's organisation. */
export async function authenticateMember(
  context: Context,
  form: LiveForm,
  authorization = '',
): Promise<Member | undefined> {
  const token = parseBearerToken(authorization);
  const caller = token ? await callerWith(context, token) : undefined;
  return caller?.member && caller.orgId === form.orgId ? caller.member : undefined;
}
