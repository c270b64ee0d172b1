import { privacyRoutes } from '@intray/core/api/routes/privacy';
import type { Handlers } from '../platform/http/context';
import { closeOrganisation } from './closing';
import { eraseItem } from './erase';
import { archiveItems } from './item-archive';
import { archiveOrganisation, listArchiveParts } from './organisation-archive';
import { readRetention, setRetention } from './retention';

export const privacyHandlers: Handlers<typeof privacyRoutes> = {
  'GET /forms/{id}/retention': ({ params, query }, context) =>
    readRetention(context, params.id, query.days),
  'PUT /forms/{id}/retention': ({ params, body }, context) =>
    setRetention(context, params.id, body.days),
  'DELETE /submissions/{id}': ({ params }, context) => eraseItem(context, params.id),
  'POST /submissions/archive': ({ body }, context) => archiveItems(context, body.ids),
  'GET /organisation/archive': async (_, context) => ({ items: await listArchiveParts(context) }),
  'POST /organisation/archive': ({ body }, context) => archiveOrganisation(context, body),
  'POST /organisation/closing': ({ body }, context) => closeOrganisation(context, body.name),
};
