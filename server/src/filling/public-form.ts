import type { PublicForm } from '@intray/core/api/routes/respondents';
import { omitOfficeFields } from '@intray/core/forms/office';
import { designOf } from '../forms/versions';
import { brandingOf } from '../organisations/branding';
import { within, type Context } from '../platform/http/context';
import { recipientOf, whyClosed, type LiveForm } from './live-form';
import { identify, needsSignIn, windowsDomainOf } from './respondents';

export function toPublicOrganisation({ organisation }: LiveForm): PublicForm['organisation'] {
  const { name, defaultLanguage, timeZone } = organisation;
  return { name, defaultLanguage, timeZone, ...brandingOf(organisation) };
}

export async function publicFormOf(
  context: Context,
  form: LiveForm,
  authorization: string | undefined,
): Promise<PublicForm> {
  const { id, version, settings } = form;
  const design = await designOf(within(context, form.orgId), id, version);
  const definition = omitOfficeFields(design.definition);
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
    organisation: toPublicOrganisation(form),
  };
}
