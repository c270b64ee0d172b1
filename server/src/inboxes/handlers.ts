import type { inboxRoutes } from '@intray/core/api/routes/inboxes';
import type { Handlers } from '../platform/http/context';
import { listInboxes } from './inboxes';
import { listItems } from './items';
import { changeInbox, createInbox, deleteInbox, offeredColumns } from './settings';

export const inboxHandlers: Handlers<typeof inboxRoutes> = {
  'GET /inboxes': async (_, context) => ({ items: await listInboxes(context) }),
  'POST /inboxes': ({ body }, context) => createInbox(context, body),
  'PUT /inboxes/{id}': ({ params, body }, context) => changeInbox(context, params.id, body),
  'DELETE /inboxes/{id}': ({ params }, context) => deleteInbox(context, params.id),
  'GET /inbox-columns': async (_, context) => ({ items: await offeredColumns(context) }),
  'GET /inboxes/{id}/submissions': ({ params, query }, context) =>
    listItems(context, params.id, query),
};
