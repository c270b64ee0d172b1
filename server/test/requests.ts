import type { Input, RouteName } from '@intray/core/api/routes';
import { invite } from '../../dev/errands';
import { claimAnswers, claimForm } from '../../test/support/forms';
import { newAddress, type Office } from '../../test/support/office';
import { claimWith, databaseIntegration, mail, onSubmit } from '../../test/support/workflows';

/** A valid request for each route that names something of an organisation's. */
export async function requestsInto(office: Office): Promise<{ [Name in RouteName]?: Input<Name> }> {
  const { api } = office.admin;
  const file = claimWith(onSubmit({ type: 'document', params: { format: 'xml' } }));
  file.definition.pages[0].fields.push({ key: 'photos', type: 'file', label: { en: 'Photos' } });
  const { form, inbox: claims } = await office.department('Claims', file);
  const view = { params: claims, body: { name: 'Mine', filter: {} } };
  const photo = await office.upload(form, 'floor.jpg', 'a photo');
  const item = await office.submit(form, { ...claimAnswers, photos: [photo] });
  const user = { id: await invite(api, { email: newAddress(), name: 'Someone' }) };
  const spare = {
    name: 'Spare',
    permissions: [],
    groupIds: [],
    roleId: await office.roleId('Analyst'),
  };
  const group = await api('POST /groups', { body: spare });
  const role = await api('POST /roles', { body: spare });
  const inbox = await api('POST /inboxes', { body: spare });
  const token = await api('POST /api-tokens', { body: spare });
  const database = databaseIntegration(office.databaseUrl);
  const integration = await api('POST /integrations', { body: database });
  await office.drainJobs();
  const holder = await api('POST /encryption/holders', {
    body: { recipient: `age1${'q'.repeat(58)}` },
  });
  const [device] = (await api('GET /me/devices')).items;
  return {
    'PATCH /users/{id}': { params: user, body: spare },
    'POST /users/{id}/invitation': { params: user },
    'PATCH /groups/{id}': { params: group, body: spare },
    'DELETE /groups/{id}': { params: group },
    'PUT /roles/{id}': { params: role, body: spare },
    'DELETE /roles/{id}': { params: role },
    'PUT /inboxes/{id}': { params: inbox, body: spare },
    'DELETE /inboxes/{id}': { params: inbox },
    'DELETE /api-tokens/{id}': { params: token },
    'PUT /integrations/{id}': { params: integration, body: database },
    'POST /integrations/test': { body: { ...database, ...integration } },
    'GET /integrations/{id}/file': { params: integration },
    'GET /integrations/{id}/tables': { params: integration },
    'DELETE /integrations/{id}': { params: integration },
    'POST /forms/{id}/replay': { params: form },
    'GET /forms/{id}/word-template': { params: form },
    'GET /submissions/{id}/documents/{key}': { params: { id: item.id, key: '1-0' } },
    'GET /submissions/{id}/download': { params: item, query: { format: 'xml' } },
    'POST /inboxes/{id}/export': { params: claims, body: { format: 'csv' } },
    'POST /forms/{id}/test-run': {
      params: form,
      body: { action: mail('a@example.org'), language: 'en', values: {} },
    },
    'POST /submissions/{id}/retry': { params: item, body: {} },
    'POST /submissions/{id}/note': { params: item, body: { text: 'Rang her' } },
    'GET /inboxes/{id}/matches': { params: claims, query: {} },
    'GET /inboxes/{id}/counts': { params: claims },
    'GET /inboxes/{id}/choices': { params: claims },
    'GET /inboxes/{id}/views': { params: claims },
    'POST /inboxes/{id}/views': { ...view, body: { name: 'Another', filter: {} } },
    'DELETE /views/{id}': { params: await api('POST /inboxes/{id}/views', view) },
    'GET /analysis/{id}': { params: form, query: { from: '2027-01-01', to: '2027-01-31' } },
    'POST /submissions/{id}/dismiss': { params: item, body: {} },
    'POST /submissions/{id}/cancel': { params: item, body: {} },
    'PATCH /forms/{id}': { params: form, body: { inboxId: form.inboxId } },
    'GET /forms/{id}': { params: form },
    'POST /forms/{id}/publish': { params: form, body: { revision: 1 } },
    'PUT /forms/{id}/draft': {
      params: form,
      body: { revision: 1, definition: claimForm.definition },
    },
    'GET /forms/{id}/versions': { params: form },
    'GET /forms/{id}/versions/{version}': { params: { id: form.id, version: 1 } },
    'GET /inboxes/{id}/submissions': { params: { id: form.inboxId }, query: {} },
    'GET /submissions/{id}': { params: item },
    'POST /submissions/{id}/read': { params: item },
    'POST /submissions/{id}/claim': { params: item, body: {} },
    'POST /submissions/{id}/release': { params: item, body: {} },
    'POST /submissions/{id}/office': { params: item, body: { values: {} } },
    'POST /submissions/{id}/correct': { params: item, body: { values: { city: 'Leipzig' } } },
    'POST /submissions/{id}/ask': { params: item, body: { keys: ['city'], text: 'Which?' } },
    'POST /submissions/{id}/withdraw': { params: item, body: {} },
    'POST /submissions/{id}/acknowledge': { params: item, body: {} },
    'POST /submissions/{id}/message': { params: item, body: { text: 'Hello' } },
    'POST /submissions/{id}/share': { params: item, body: { key: '1-0', isShared: true } },
    'POST /submissions/{id}/revoke-link': { params: item, body: {} },
    'POST /submissions/{id}/renew-link': { params: item, body: {} },
    'POST /submissions/{id}/status': { params: item, body: { status: 'review', reason: 'Large' } },
    'POST /submissions/{id}/preview': { params: item, body: { triggerId: 'approve' } },
    'POST /submissions/archive': { body: { ids: [item.id] } },
    'GET /forms/{id}/retention': { params: form, query: {} },
    'PUT /forms/{id}/retention': { params: form, body: { days: 30 } },
    'DELETE /submissions/{id}': { params: await office.submit(form) },
    'POST /submissions/{id}/press': { params: item, body: { triggerId: 'approve' } },
    'GET /submissions/{id}/files/{fileId}': { params: { id: item.id, fileId: photo.id } },
    'DELETE /forms/{id}': { params: form },
    'POST /forms/{id}/restore': { params: form },
    'PUT /encryption/holders/{id}': { params: holder, body: { wrapped: '', proof: 'a guess' } },
    'DELETE /encryption/holders/{id}': { params: holder },
    'DELETE /me/devices/{id}': { params: device },
  };
}
