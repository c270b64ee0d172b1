import { createCorrectionScope } from '@intray/core/amending/scopes';
import type { Given } from '@intray/core/answers/answers';
import { ApiError } from '@intray/core/api/problems';
import { caseRoutes } from '@intray/core/api/routes/cases';
import { acceptAmendment } from '../casework/amendments';
import { downloadDocument } from '../documents/stored';
import { inTransaction, type Handlers } from '../platform/http/context';
import { apply } from '../workflow/apply';
import { lockItem } from '../workflow/items';
import { requireCase, type AuthorisedCase } from './authorise';
import { describeCase, listSharedDocuments } from './describe';

function applyCorrection(
  { context: parentContext, item: { id }, definition }: AuthorisedCase,
  values: Given,
): Promise<AuthorisedCase> {
  return inTransaction(parentContext, async (context) => {
    const item = await lockItem(context, id);
    const { request } = item.progress;
    if (!request) throw new ApiError('nothing_asked');
    const change = await acceptAmendment(
      context,
      item,
      createCorrectionScope(definition, request.keys),
      {
        values,
      },
    );
    await apply(context, item, { kind: 'correct', actorId: null, change });
    return { context: parentContext, item: await lockItem(context, id), definition };
  });
}

export const caseHandlers: Handlers<typeof caseRoutes> = {
  'GET /public/forms/{id}/case': async ({ params }, context, reply) =>
    describeCase(await requireCase(context, params.id, reply)),

  async 'GET /public/forms/{id}/case/documents/{key}'({ params }, context, reply) {
    const documents = await listSharedDocuments(await requireCase(context, params.id, reply));
    return downloadDocument(context, documents, params.key);
  },

  'POST /public/forms/{id}/case/correction': async ({ params, body }, context, reply) =>
    describeCase(await applyCorrection(await requireCase(context, params.id, reply), body.values)),
};
