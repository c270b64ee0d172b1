import type { formRoutes } from '@intray/core/api/routes/forms';
import type { Handlers } from '../platform/http/context';
import { createForm, saveDraft } from './drafts';
import { publish } from './publish';
import { listForms, readForm } from './read';
import { changeSettings, designChoices } from './settings';
import { listVersions, readVersion } from './versions';

export const formHandlers: Handlers<typeof formRoutes> = {
  'GET /forms': async (_, context) => ({ items: await listForms(context) }),
  'POST /forms': ({ body }, context) => createForm(context, body),
  'GET /forms/{id}': ({ params }, context) => readForm(context, params.id),
  'PATCH /forms/{id}': ({ params, body }, context) => changeSettings(context, params.id, body),
  'GET /design-choices': (_, context) => designChoices(context),
  'PUT /forms/{id}/draft': ({ params, body }, context) => saveDraft(context, params.id, body),
  'POST /forms/{id}/publish': ({ params, body }, context) =>
    publish(context, params.id, body.revision),
  'GET /forms/{id}/versions': async ({ params }, context) => ({
    items: await listVersions(context, params.id),
  }),
  'GET /forms/{id}/versions/{version}': ({ params }, context) =>
    readVersion(context, params.id, params.version),
};
