import type { deskRoutes } from '@intray/core/api/routes/desk';
import type { inboxRoutes } from '@intray/core/api/routes/inboxes';
import type { Handlers } from '../platform/http/context';
import { inboxChoices } from './choices';
import { countViews, listInboxes } from './inboxes';
import { listItems, listMatches } from './items';
import { deleteView, listViews, saveView } from './saved-views';
import { changeInbox, createInbox, deleteInbox, offeredColumns } from './settings';

export const inboxHandlers: Handlers<typeof inboxRoutes & typeof deskRoutes> = {
  'GET /inboxes': async (_, context) => ({ items: await listInboxes(context) }),
  'POST /inboxes': ({ body }, context) => createInbox(context, body),
  'PUT /inboxes/{id}': ({ params, body }, context) => changeInbox(context, params.id, body),
  'DELETE /inboxes/{id}': ({ params }, context) => deleteInbox(context, params.id),
  'GET /inbox-columns': async (_, context) => ({ items: await offeredColumns(context) }),
  'GET /inboxes/{id}/submissions': ({ params, query }, context) =>
    listItems(context, params.id, query),
  'GET /inboxes/{id}/matches': async ({ params, query }, context) => ({
    items: await listMatches(context, params.id, query),
  }),
  'GET /inboxes/{id}/counts': ({ params }, context) => countViews(context, params.id),
  'GET /inboxes/{id}/choices': ({ params }, context) => inboxChoices(context, params.id),
  'GET /inboxes/{id}/views': async ({ params }, context) => ({
    items: await listViews(context, params.id),
  }),
  'POST /inboxes/{id}/views': ({ params, body }, context) => saveView(context, params.id, body),
  'DELETE /views/{id}': ({ params }, context) => deleteView(context, params.id),
};
