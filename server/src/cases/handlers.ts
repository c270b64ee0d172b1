import { correctionOf } from '@intray/core/amending/openings';
import type { Given } from '@intray/core/answers/answers';
import { ApiError } from '@intray/core/api/problems';
import { caseRoutes } from '@intray/core/api/routes/cases';
import { takeAmendment } from '../casework/amendments';
import { downloadAmong } from '../documents/stored';
import { inTransaction, type Handlers } from '../platform/http/context';
import { apply } from '../workflow/apply';
import { lockItem } from '../workflow/items';
import { describeCase, sharedDocuments } from './describe';
import { openCase, type OpenCase } from './open';

function correct(
  { context: outer, item: { id }, definition }: OpenCase,
  values: Given,
): Promise<OpenCase> {
  return inTransaction(outer, async (context) => {
    const item = await lockItem(context, id);
    const { request } = item.progress;
    if (!request) throw new ApiError('nothing_asked');
    const change = await takeAmendment(context, item, correctionOf(definition, request.keys), {
      values,
    });
    await apply(context, item, { kind: 'correct', actorId: null, change });
    return { context: outer, item: await lockItem(context, id), definition };
  });
}

export const caseHandlers: Handlers<typeof caseRoutes> = {
  'GET /public/forms/{id}/case': async ({ params }, context, reply) =>
    describeCase(await openCase(context, params.id, reply)),

  async 'GET /public/forms/{id}/case/documents/{key}'({ params }, context, reply) {
    const shared = await sharedDocuments(await openCase(context, params.id, reply));
    return downloadAmong(context, shared, params.key);
  },

  'POST /public/forms/{id}/case/correction': async ({ params, body }, context, reply) =>
    describeCase(await correct(await openCase(context, params.id, reply), body.values)),
};
