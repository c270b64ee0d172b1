import { ApiError } from '@intray/core/api/problems';
import type { respondentRoutes } from '@intray/core/api/routes/respondents';
import { within, type Handlers } from '../platform/http/context';
import { liveForm, recipientOf } from './live-form';
import { publicFormOf } from './public-form';
import { receive } from './receive';
import { admitRespondent, signInByCode } from './respondents';
import { storeUpload } from './uploads';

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
    const respondent = await admitRespondent(context, form, request.headers.authorization);
    if (respondent instanceof ApiError) throw respondent;
    await storeUpload(within(context, form.orgId), form, params.fileId, body);
  },

  'POST /public/forms/{id}/submissions': async ({ params, body }, { services }, { request }) => ({
    reference: await receive(services, params.id, {
      ...body,
      authorization: request.headers.authorization,
    }),
  }),
};
