import { ApiError } from '@intray/core/api/problems';
import type { Parsed, Reply } from '@intray/core/api/routes';
import type { Deed, Submission, submissionRoutes } from '@intray/core/api/routes/submissions';
import { NoResultError } from 'kysely';
import type { Handlers, MemberContext } from '../platform/http/context';
import { act } from './act';
import { changesSince } from './feed';
import { downloadAttachment } from './files';
import { describeSubmission, readSubmission, setUnread } from './read';

async function actAndRead(
  context: MemberContext,
  { id }: { id: string },
  { revision, ...deed }: Deed & { revision?: number },
): Promise<Submission> {
  await act(context, id, deed, revision);
  // A button's rule may just have moved the item to an inbox that is not the caller's.
  return describeSubmission(context, id);
}

async function actOnEach(
  context: MemberContext,
  { items, deed }: Parsed<'POST /submissions/bulk'>['body'],
): Promise<Reply<'POST /submissions/bulk'>> {
  const results = [];
  for (const { id, revision } of items) {
    const refusal = await act(context, id, deed, revision).then(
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
  'POST /submissions/{id}/claim': ({ params, body }, context) =>
    actAndRead(context, params, { ...body, kind: 'claim' }),
  'POST /submissions/{id}/release': ({ params, body }, context) =>
    actAndRead(context, params, { ...body, kind: 'release' }),
  'POST /submissions/{id}/retry': ({ params, body }, context) =>
    actAndRead(context, params, { ...body, kind: 'retry' }),
  'POST /submissions/{id}/dismiss': ({ params, body }, context) =>
    actAndRead(context, params, { ...body, kind: 'dismiss' }),
  'POST /submissions/{id}/cancel': ({ params, body }, context) =>
    actAndRead(context, params, { ...body, kind: 'cancel' }),
  'POST /submissions/{id}/press': ({ params, body }, context) =>
    actAndRead(context, params, { ...body, kind: 'press' }),
  'POST /submissions/{id}/note': ({ params, body }, context) =>
    actAndRead(context, params, { ...body, kind: 'note' }),
  'POST /submissions/bulk': ({ body }, context) => actOnEach(context, body),
};
