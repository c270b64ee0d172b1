import type { Submission, submissionRoutes } from '@intray/core/api/routes/submissions';
import type { Handlers, MemberContext } from '../platform/http/context';
import { act, claim, command, press, release, type Deed } from './act';
import { downloadAttachment } from './files';
import { markRead, readSubmission } from './read';

async function actAndRead(
  context: MemberContext,
  id: string,
  deed: Deed,
  revision?: number,
): Promise<Submission> {
  await act(context, id, deed, revision);
  return readSubmission(context, id);
}

export const submissionHandlers: Handlers<typeof submissionRoutes> = {
  'GET /submissions/{id}': ({ params }, context) => readSubmission(context, params.id),
  'GET /submissions/{id}/files/{fileId}': ({ params }, context) =>
    downloadAttachment(context, params.id, params.fileId),
  'POST /submissions/{id}/read': ({ params }, context) => markRead(context, params.id),
  'POST /submissions/{id}/claim': ({ params, body }, context) =>
    actAndRead(context, params.id, claim, body.revision),
  'POST /submissions/{id}/release': ({ params, body }, context) =>
    actAndRead(context, params.id, release, body.revision),
  'POST /submissions/{id}/retry': ({ params, body }, context) =>
    actAndRead(context, params.id, command('retry'), body.revision),
  'POST /submissions/{id}/dismiss': ({ params, body }, context) =>
    actAndRead(context, params.id, command('dismiss'), body.revision),
  'POST /submissions/{id}/cancel': ({ params, body }, context) =>
    actAndRead(context, params.id, command('cancel'), body.revision),
  'POST /submissions/{id}/press': ({ params, body }, context) =>
    actAndRead(context, params.id, press(body.triggerId), body.revision),
};
