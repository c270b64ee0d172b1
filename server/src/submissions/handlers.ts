import { ApiError } from '@intray/core/api/problems';
import type { Parsed, Reply } from '@intray/core/api/routes';
import type { submissionRoutes } from '@intray/core/api/routes/submissions';
import { NoResultError } from 'kysely';
import type { Handlers, MemberContext } from '../platform/http/context';
import { act, createCommandHandler } from './act';
import { changesSince } from './feed';
import { downloadAttachment } from './files';
import { readSubmission, setUnread } from './read';

async function actOnEach(
  context: MemberContext,
  { items, command }: Parsed<'POST /submissions/bulk'>['body'],
): Promise<Reply<'POST /submissions/bulk'>> {
  const results = [];
  for (const { id, revision } of items) {
    const refusal = await act(context, id, command, revision).then(
      () => null,
      (error: unknown) => {
        if (error instanceof NoResultError) return 'not_found';
        if (error instanceof ApiError) return error.code;
        throw error;
      },
    );
    results.push({ id, refusal });
  }
  return { items: results };
}

export const submissionHandlers: Handlers<typeof submissionRoutes> = {
  'GET /changes': ({ query }, context) => changesSince(context, query),
  'GET /submissions/{id}': ({ params }, context) => readSubmission(context, params.id),
  'GET /submissions/{id}/files/{fileId}': ({ params }, context) =>
    downloadAttachment(context, params.id, params.fileId),
  'POST /submissions/{id}/read': ({ params }, context) => setUnread(context, params.id, false),
  'POST /submissions/{id}/claim': createCommandHandler('claim'),
  'POST /submissions/{id}/release': createCommandHandler('release'),
  'POST /submissions/{id}/retry': createCommandHandler('retry'),
  'POST /submissions/{id}/dismiss': createCommandHandler('dismiss'),
  'POST /submissions/{id}/cancel': createCommandHandler('cancel'),
  'POST /submissions/{id}/press': createCommandHandler('press'),
  'POST /submissions/{id}/note': createCommandHandler('note'),
  'POST /submissions/bulk': ({ body }, context) => actOnEach(context, body),
};
