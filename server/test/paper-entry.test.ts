import { randomUUID } from 'node:crypto';
import { type Api } from '@intray/core/api/client';
import { expect } from 'vitest';
import { createCaseForm } from '../../test/support/casework';
import { type Office } from '../../test/support/office';
import { outcomeOf, test } from './support';

/** Submits with `onBehalf` to a closed members-only form, and returns the item's id. */
async function enterPaperForm(office: Office, api: Api, filledOn = '2026-03-02') {
  const form = await office.publish({
    ...createCaseForm(),
    settings: { access: 'members', closesAt: '2026-12-31T00:00:00Z' },
  });
  const scan = { id: randomUUID(), name: 'scan.pdf', size: 4, type: 'application/pdf' };
  await office.admin.api('PUT /public/forms/{id}/files/{fileId}', {
    params: { id: form.id, fileId: scan.id },
    body: Buffer.from('scan'),
  });
  const id = randomUUID();
  const values = { lastName: 'Weber', amount: 20, _scan: [scan] };
  await api('POST /public/forms/{id}/submissions', {
    params: form,
    body: { id, version: 1, language: 'en', values, onBehalf: true, filledOn },
  });
  return id;
}

async function createPaperItem(office: Office) {
  const clerk = await office.hire('Processor');
  const id = await enterPaperForm(office, clerk.api);
  await office.drainJobs();
  return { clerk, item: await clerk.api('GET /submissions/{id}', { params: { id } }) };
}

test('paper entry requires a session', async ({ server, office }) => {
  expect(await outcomeOf(enterPaperForm(office, server.api))).toBe('not_signed_in');
});

test('paper entry requires read access to the inbox', async ({ office }) => {
  const { api } = await office.hire('Analyst');
  expect(await outcomeOf(enterPaperForm(office, api))).toBe('forbidden');
});

test('a date of receipt in the future is rejected', async ({ office }) => {
  expect(await outcomeOf(enterPaperForm(office, office.admin.api, '2999-01-01'))).toBe(
    'invalid_request',
  );
});

test('the scan is stored with the answers', async ({ office }) => {
  const { item } = await createPaperItem(office);
  expect(item.values).toMatchObject({ lastName: 'Weber', _scan: [{ name: 'scan.pdf' }] });
});

test('deadlines count from the date of receipt', async ({ office }) => {
  const { item } = await createPaperItem(office);
  expect(item).toMatchObject({
    submittedAt: '2026-03-01T23:00:00.000Z',
    dueAt: '2026-03-16T22:59:00.000Z',
  });
});

test('the clerk is recorded as the actor and not as the respondent', async ({ office }) => {
  const { item, clerk } = await createPaperItem(office);
  expect(item.history[0]).toMatchObject({ event: 'submitted', actor: { id: clerk.id } });
  expect(item.respondent).toBeNull();
});

test('an e-mail without a recipient is skipped and does not fail', async ({ office }) => {
  const { item } = await createPaperItem(office);
  expect(item.history).toContainEqual(
    expect.objectContaining({ triggerId: 'receipt', isSkipped: true }),
  );
  expect(item.actionFailed).toBe(false);
});
