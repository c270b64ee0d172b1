import { caseworkRoutes } from '@intray/core/api/routes/casework';
import type { Handlers } from '../platform/http/context';
import { doing } from '../submissions/act';
import { previewLetters } from './preview';
import { planUpgrade } from './upgrade';

export const caseworkHandlers: Handlers<typeof caseworkRoutes> = {
  'POST /submissions/{id}/office': doing('office'),
  'POST /submissions/{id}/correct': doing('correct'),
  'POST /submissions/{id}/ask': doing('ask'),
  'POST /submissions/{id}/withdraw': doing('withdraw'),
  'POST /submissions/{id}/acknowledge': doing('acknowledge'),
  'POST /submissions/{id}/message': doing('message'),
  'POST /submissions/{id}/share': doing('share'),
  'POST /submissions/{id}/revoke-link': doing('revoke-link'),
  'POST /submissions/{id}/renew-link': doing('renew-link'),
  'POST /submissions/{id}/status': doing('status'),
  'POST /submissions/{id}/preview': ({ params, body }, context) =>
    previewLetters(context, params.id, body),
  'POST /submissions/upgrade-plan': async ({ body }, context) => ({
    items: await planUpgrade(context, body.ids, body.mapping),
  }),
};
