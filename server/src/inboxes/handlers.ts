import type { inboxRoutes } from '@intray/core/api/routes/inboxes';
import type { Handlers } from '../platform/http/context';
import { listInboxes } from './inboxes';
import { listItems } from './items';

export const inboxHandlers: Handlers<typeof inboxRoutes> = {
  'GET /inboxes': async (_, context) => ({ items: await listInboxes(context) }),
  'GET /inboxes/{id}/submissions': ({ params, query }, context) =>
    listItems(context, params.id, query),
};
