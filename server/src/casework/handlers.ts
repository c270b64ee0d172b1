import { caseworkRoutes } from '@intray/core/api/routes/casework';
import type { Handlers } from '../platform/http/context';
import { createCommandHandler } from '../submissions/act';
import { previewCorrespondence } from './preview';
import { planUpgrade } from './upgrade';

export const caseworkHandlers: Handlers<typeof caseworkRoutes> = {
  'POST /submissions/{id}/office': createCommandHandler('office'),
  'POST /submissions/{id}/correct': createCommandHandler('correct'),
  'POST /submissions/{id}/ask': createCommandHandler('ask'),
  'POST /submissions/{id}/withdraw': createCommandHandler('withdraw'),
  'POST /submissions/{id}/acknowledge': createCommandHandler('acknowledge'),
  'POST /submissions/{id}/message': createCommandHandler('message'),
  'POST /submissions/{id}/share': createCommandHandler('share'),
  'POST /submissions/{id}/revoke-link': createCommandHandler('revoke-link'),
  'POST /submissions/{id}/renew-link': createCommandHandler('renew-link'),
  'POST /submissions/{id}/status': createCommandHandler('status'),
  'POST /submissions/{id}/preview': ({ params, body }, context) =>
    previewCorrespondence(context, params.id, body),
  'POST /submissions/upgrade-plan': async ({ body }, context) => ({
    items: await planUpgrade(context, body.ids, body.mapping),
  }),
};
