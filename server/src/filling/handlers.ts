import { may } from '@intray/core/access/permissions';
import { ApiError } from '@intray/core/api/problems';
import type { respondentRoutes } from '@intray/core/api/routes/respondents';
import { isSealed } from '@intray/core/encryption/cipher';
import { findCase } from '../cases/authorise';
import { allDesignsOf } from '../forms/versions';
import { within, type Handlers, type OrganisationContext } from '../platform/http/context';
import { authenticateMember } from './authenticate-member';
import { liveForm, recipientOf, type LiveForm } from './live-form';
import { publicFormOf } from './public-form';
import { receive } from './receive';
import { admitRespondent, signInByCode } from './respondents';
import { requireFileField, storeUpload } from './uploads';

/** Clerks and correcting respondents may upload for any version, also after the form has closed. */
async function authoriseUpload(
  context: OrganisationContext,
  form: LiveForm,
  content: Uint8Array,
  authorization: string | undefined,
): Promise<void> {
  if ((await findCase(context, form, authorization))?.item.progress.request) return;
  const member = await authenticateMember(context, form, authorization);
  if (member && may(member, 'processItems')) {
    const hasUnencryptedVersion = async (): Promise<boolean> =>
      (await allDesignsOf(context, form.id)).some(({ definition }) => !definition.encrypted);
    if (isSealed(content) || (await hasUnencryptedVersion())) return;
    throw new ApiError('encryption_required');
  }
  const respondent = await admitRespondent(context, form, authorization);
  if (respondent instanceof ApiError) throw respondent;
  if (!isSealed(content) && (await recipientOf(context, form)))
    throw new ApiError('encryption_required');
  await requireFileField(context, form);
}

export const respondentHandlers: Handlers<typeof respondentRoutes> = {
  'GET /public/forms/{id}': async ({ params }, context, { request }) =>
    publicFormOf(context, await liveForm(context, params.id), request.headers.authorization),

  'GET /public/forms/{id}/key': async ({ params }, context) => ({
    recipient: await recipientOf(context, await liveForm(context, params.id)),
  }),
  'POST /public/forms/{id}/sign-in': async ({ params, body }, context) => ({
    token: await signInByCode(context, await liveForm(context, params.id), body.email, body.code),
  }),

  'PUT /public/forms/{id}/files/{fileId}': async ({ params, body }, context, { request }) => {
    const form = await liveForm(context, params.id);
    await authoriseUpload(within(context, form.orgId), form, body, request.headers.authorization);
    await storeUpload(within(context, form.orgId), form, params.fileId, body);
  },

  'POST /public/forms/{id}/submissions': ({ params, body }, { services }, { request }) =>
    receive(services, params.id, { ...body, authorization: request.headers.authorization }),
};
