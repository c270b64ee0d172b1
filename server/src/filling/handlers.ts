import { ApiError } from '@intray/core/api/problems';
import type { respondentRoutes } from '@intray/core/api/routes/respondents';
import type { Handlers } from '../platform/http/context';
import { findPublicForm } from './public-form';
import { receive } from './receive';

export const respondentHandlers: Handlers<typeof respondentRoutes> = {
  'GET /public/forms/{id}': async ({ params }, context) => {
    const form = await findPublicForm(context, params.id);
    if (!form) throw new ApiError('not_found');
    return form;
  },

  'POST /public/forms/{id}/submissions': async ({ params, body }, { services }) => ({
    reference: await receive(services, params.id, body),
  }),
};
