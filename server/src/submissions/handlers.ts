import type { submissionRoutes } from '@intray/core/api/routes/submissions';
import type { Handlers } from '../platform/http/context';
import { pressButton } from '../workflow/press';
import { markRead, readSubmission } from './read';

export const submissionHandlers: Handlers<typeof submissionRoutes> = {
  'GET /submissions/{id}': ({ params }, context) => readSubmission(context, params.id),

  'POST /submissions/{id}/read': ({ params }, context) => markRead(context, params.id),

  'POST /submissions/{id}/press': async ({ params, body }, context) => {
    await pressButton(context, params.id, body);
    return readSubmission(context, params.id);
  },
};
