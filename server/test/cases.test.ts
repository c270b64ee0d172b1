import { describe, expect } from 'vitest';
import { caseAnswers, createCaseApi, pressButton, submitCase } from '../../test/support/casework';
import { openOffice } from '../../test/support/office';
import type { TestServer } from '../../test/support/server';
import { onSubmit } from '../../test/support/workflows';
import { DAY_MINUTES, outcomeOf, test } from './support';

const createDocumentTrigger = () => onSubmit({ type: 'document', params: { format: 'xml' } });

function getCase(server: TestServer, link: { caseLink: string }, form: { id: string }) {
  return createCaseApi(server, link)('GET /public/forms/{id}/case', { params: form });
}

test('a case contains the public status and messages, and no notes or unshared documents', async ({
  server,
  office,
}) => {
  const { form, item, email } = await submitCase(office, { triggers: [createDocumentTrigger()] });
  await office.drainJobs();
  await office.admin.api('POST /submissions/{id}/note', {
    params: item,
    body: { text: 'Looks odd' },
  });
  await office.admin.api('POST /submissions/{id}/message', {
    params: item,
    body: { text: 'We will call you' },
  });
  expect(await getCase(server, item, form)).toEqual({
    reference: item.reference,
    language: 'en',
    receivedOn: expect.any(String),
    status: 'We are assessing your claim',
    values: { ...caseAnswers, email },
    messages: [{ day: expect.any(String), text: 'We will call you' }],
    documents: [],
  });
});

test('a document can be downloaded only after it is shared', async ({ server, office }) => {
  const { api } = office.admin;
  const { form, item } = await submitCase(office, { triggers: [createDocumentTrigger()] });
  await office.drainJobs();
  const { key } = (await api('GET /submissions/{id}', { params: item })).documents[0];
  const downloadDocument = () =>
    createCaseApi(server, item)('GET /public/forms/{id}/case/documents/{key}', {
      params: { id: form.id, key },
    });

  expect(await outcomeOf(downloadDocument())).toBe('not_found');
  await api('POST /submissions/{id}/share', { params: item, body: { key, isShared: true } });
  expect(await outcomeOf(downloadDocument())).toBe('ok');
});

describe('a case link', () => {
  test('is rejected with a wrong signature', async ({ server, office }) => {
    const { form, item } = await submitCase(office);
    const caseLink = item.caseLink.replace(/.{10}$/, 'AAAAAAAAAA');
    expect(await outcomeOf(getCase(server, { caseLink }, form))).toBe('not_found');
  });

  test('is rejected for another form', async ({ server, office }) => {
    const { item } = await submitCase(office);
    expect(await outcomeOf(getCase(server, item, await office.publish()))).toBe('not_found');
  });

  test('is rejected after it is revoked', async ({ server, office }) => {
    const { form, item } = await submitCase(office);
    const revoked = await office.admin.api('POST /submissions/{id}/revoke-link', {
      params: item,
      body: {},
    });
    expect(revoked).not.toHaveProperty('caseLink');
    expect(await outcomeOf(getCase(server, item, form))).toBe('not_found');
  });

  test('is replaced by a renewed link', async ({ server, office }) => {
    const { form, item } = await submitCase(office);
    const renewed = await office.admin.api('POST /submissions/{id}/renew-link', {
      params: item,
      body: {},
    });
    expect(await outcomeOf(getCase(server, item, form))).toBe('not_found');
    expect(await outcomeOf(getCase(server, renewed, form))).toBe('ok');
  });

  test('is not disclosed to a repeated submission after renewal', async ({ office }) => {
    const form = await office.publish();
    const item = await office.submit(form);
    await office.admin.api('POST /submissions/{id}/renew-link', { params: item, body: {} });
    expect(await office.submit(form, undefined, { id: item.id })).toEqual(item);
  });

  test('expires 90 days after the item is closed', async ({ serverWith }) => {
    const server = await serverWith({});
    const office = await openOffice(server);
    const { form, item } = await submitCase(office, { values: { amount: 500 } });
    await pressButton(office.admin, item, 'approve');
    await server.clock.advance(89 * DAY_MINUTES);
    expect(await outcomeOf(getCase(server, item, form))).toBe('ok');
    await server.clock.advance(DAY_MINUTES);
    expect(await outcomeOf(getCase(server, item, form))).toBe('not_found');
  });
});
