import type { PublicForm } from '@intray/core/api/routes/respondents';
import { designOf } from '../forms/versions';
import { brandingOf } from '../organisations/branding';
import { within, type Context } from '../platform/http/context';
import { recipientOf, whyClosed, type LiveForm } from './live-form';
import { identify, needsSignIn, windowsDomainOf } from './respondents';

export async function publicFormOf(
  context: Context,
  form: LiveForm,
  authorization: string | undefined,
): Promise<PublicForm> {
  const { id, version, settings } = form;
  const { name, defaultLanguage, timeZone } = form.organisation;
  const { definition } = await designOf(within(context, form.orgId), id, version);
  const respondent = await identify(context, form, authorization);
  const signIn = respondent ? undefined : needsSignIn(form);
  return {
    id,
    version,
    definition: signIn
      ? { ...definition, confirmation: undefined, pages: [{ key: 'page', fields: [] }] }
      : definition,
    closed: whyClosed(context, form),
    recipient: await recipientOf(context, form),
    opensAt: settings.opensAt,
    signIn,
    directory: form.directory,
    hasWindowsSignIn: Boolean(windowsDomainOf(context, form)),
    respondent,
    organisation: { name, defaultLanguage, timeZone, ...brandingOf(form.organisation) },
  };
}
