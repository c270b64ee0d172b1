import { ApiError } from '@intray/core/api/problems';
import type { formRoutes } from '@intray/core/api/routes/forms';
import type { Handlers } from '../platform/http/context';
import { createForm, saveDraft } from './drafts';
import { publish } from './publish';
import { listForms, readForm } from './read';
import { removeForm, restoreForm } from './remove';
import { changeSettings, designChoices } from './settings';
import { listVersions, readVersion } from './versions';

export const formHandlers: Handlers<typeof formRoutes> = {
  'GET /forms': async (_, context) => ({ items: await listForms(context) }),
  'POST /forms': ({ body }, context) => createForm(context, body),
  'GET /forms/{id}': ({ params }, context) => readForm(context, params.id),
  'PATCH /forms/{id}': ({ params, body }, context) => changeSettings(context, params.id, body),
  'DELETE /forms/{id}': ({ params }, context) => removeForm(context, params.id),
  'POST /forms/{id}/restore': ({ params }, context) => restoreForm(context, params.id),
  'POST /text-sheets': async ({ body }, { services }) => ({
    name: `${body.name}.xlsx`,
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    content: await services.threads.run('writeTextSheet', body.rows),
  }),
  'POST /text-sheets/reading': async ({ body }, { services }) => ({
    rows: await services.threads.run('readTextSheet', body, { seconds: 8 }).catch(() => {
      throw new ApiError('unreadable_file', { detail: 'It is not an .xlsx file.' });
    }),
  }),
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
