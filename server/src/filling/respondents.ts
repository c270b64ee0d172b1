/** Who is filling in, for forms that ask. */
import { ApiError } from '@intray/core/api/problems';
import type { Respondent } from '@intray/core/api/routes/respondents';
import type { DirectoryPerson } from '../directory/directory';
import { respondentFrom } from '../directory/provision';
import { isStillThere } from '../directory/still-there';
import { parseBearerToken } from '../platform/http/bearer-token';
import { within, type Context } from '../platform/http/context';
import { readSigned, sign } from '../platform/secret';
import { redeemCode } from '../sign-in/codes';
import { authenticateMember } from './authenticate-member';
import { whyClosed, type LiveForm } from './live-form';

/** A token from the form page opens that form and nothing else, since the computer may be shared. */
interface Pass {
  directoryId?: string;
  name?: string;
  formId: string;
  email: string;
}

const PURPOSE = 'respondent';

export function needsSignIn({ settings }: LiveForm): 'email' | 'members' | undefined {
  return settings.access === 'public' ? undefined : settings.access;
}

async function findMember(
  { services }: Context,
  orgId: string,
  by: { email: string } | { id: string },
): Promise<Respondent | undefined> {
  const member = await services.database
    .within(orgId)
    .selectFrom('users')
    .leftJoin('accounts', 'accounts.id', 'accountId')
    .select(['name', 'email'])
    .where((eb) =>
      'id' in by
        ? eb('users.id', '=', by.id)
        : eb('email', '=', by.email).and('source', '=', 'local'),
    )
    .where('active', '=', true)
    .executeTakeFirst();
  return member && { name: member.name, email: member.email ?? '' };
}

async function admitted(
  context: Context,
  form: LiveForm,
  email: string,
): Promise<Respondent | undefined> {
  return needsSignIn(form) === 'members' ? findMember(context, form.orgId, { email }) : { email };
}

/** The holder of a form's own token, or of a member's, if they may fill in the form. */
export async function identify(
  context: Context,
  form: LiveForm,
  authorization = '',
): Promise<Respondent | undefined> {
  const token = parseBearerToken(authorization);
  if (!needsSignIn(form) || !token) return undefined;
  const pass = await readSigned<Pass>(context.services.settings.SECRET, PURPOSE, token);
  if (pass && pass.formId !== form.id) return undefined;
  if (pass?.directoryId)
    return (await isStillThere(within(context, form.orgId), pass.directoryId))
      ? { email: pass.email, name: pass.name }
      : undefined;
  if (pass) return admitted(context, form, pass.email);
  const member = await authenticateMember(context, form, authorization);
  return member && findMember(context, form.orgId, member);
}

export async function passFor(context: Context, form: LiveForm, email: string): Promise<string> {
  if (!(await admitted(context, form, email))) throw new ApiError('forbidden');
  return sign(
    context.services.settings.SECRET,
    PURPOSE,
    { formId: form.id, email } satisfies Pass,
    '12h',
  );
}

export async function signInByCode(
  context: Context,
  form: LiveForm,
  email: string,
  code: string,
): Promise<string> {
  await redeemCode(context, email, code);
  return passFor(context, form, email);
}

/** Who is sending, where the form asks; or why nothing is taken from them now. */
export async function admitRespondent(
  context: Context,
  form: LiveForm,
  authorization: string | undefined,
): Promise<Respondent | ApiError | undefined> {
  const closed = whyClosed(context, form);
  if (closed) return new ApiError(closed);
  const respondent = await identify(context, form, authorization);
  return needsSignIn(form) && !respondent ? new ApiError('not_signed_in') : respondent;
}

export async function directoryPass(
  { services }: Context,
  form: LiveForm,
  person: DirectoryPerson,
): Promise<{ token: string }> {
  const pass: Pass = { formId: form.id, directoryId: person.id, ...respondentFrom(person) };
  return { token: await sign(services.settings.SECRET, PURPOSE, pass, '12h') };
}

/** The Windows domain that the operator has tied to the form's organisation, if it can be used. */
export function windowsDomainOf(
  { services }: Context,
  { directory, organisation }: LiveForm,
): string | undefined {
  return directory === 'ldap' ? services.settings.NTLM_DOMAINS.get(organisation.slug) : undefined;
}
