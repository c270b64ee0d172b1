import { randomUUID } from 'node:crypto';
import type { Given } from '@intray/core/answers/answers';
import { expect } from 'vitest';
import { caseAnswers, createCaseApi, createCaseForm } from '../../test/support/casework';
import { newAddress, openOffice } from '../../test/support/office';
import { claimWith, onSubmit, setStatus } from '../../test/support/workflows';
import { DAY_MINUTES, outcomeOf, refusalOf, test, times } from './support';

test('a case shows its public status and only what was shared', async ({ server, office }) => {
  const { api } = office.admin;
  const form = await office.publish(
    createCaseForm(onSubmit({ type: 'document', params: { format: 'xml' } })),
  );
  const params = await office.submit(form, caseAnswers);
  const holder = createCaseApi(server, params);
  await office.drainJobs();
  await api('POST /submissions/{id}/note', { params, body: { text: 'Looks odd' } });
  const {
    documents: [{ key }],
  } = await api('POST /submissions/{id}/message', { params, body: { text: 'We will call you' } });
  const download = () =>
    outcomeOf(
      holder('GET /public/forms/{id}/case/documents/{key}', { params: { id: form.id, key } }),
    );

  expect(await holder('GET /public/forms/{id}/case', { params: form })).toEqual({
    reference: params.reference,
    language: 'en',
    receivedOn: expect.any(String),
    status: 'We are assessing your claim',
    values: caseAnswers,
    messages: [{ day: expect.any(String), text: 'We will call you' }],
    documents: [],
  });
  expect(await download()).toBe('not_found');
  await api('POST /submissions/{id}/share', { params, body: { key, isShared: true } });
  expect(await download()).toBe('ok');
});

test('a link opens one case, until it is replaced, revoked, or 90 days past closing', async ({
  serverWith,
}) => {
  const server = await serverWith({});
  const office = await openOffice(server);
  const { api } = office.admin;
  const [form, otherForm] = [await office.publish(), await office.publish()];
  const params = await office.submit(form);
  const opens = async (link: { caseLink: string }, on = form) =>
    (await outcomeOf(
      createCaseApi(server, link)('GET /public/forms/{id}/case', { params: on }),
    )) === 'ok';
  const guessed = { caseLink: params.caseLink.replace(/.{10}$/, 'AAAAAAAAAA') };
  expect([await opens(params), await opens(guessed), await opens(params, otherForm)]).toEqual([
    true,
    false,
    false,
  ]);

  expect(await api('POST /submissions/{id}/revoke-link', { params, body: {} })).not.toHaveProperty(
    'caseLink',
  );
  expect(await opens(params)).toBe(false);
  const renewed = await api('POST /submissions/{id}/renew-link', { params, body: {} });
  expect(await office.submit(form, undefined, { id: params.id })).toEqual(params);
  await api('POST /submissions/{id}/press', { params, body: { triggerId: 'approve' } });
  await server.clock.advance(89 * DAY_MINUTES);
  expect([await opens(params), await opens(renewed)]).toEqual([false, true]);
  await server.clock.advance(DAY_MINUTES);
  expect(await opens(renewed)).toBe(false);
});

test('a respondent corrects what was asked and what that reveals, once, and 500 becoming 50,000 flags the item', async ({
  server,
  office,
}) => {
  const { api } = office.admin;
  const email = newAddress();
  const form = await office.publish(createCaseForm());
  const params = await office.submit(form, { ...caseAnswers, email, amount: 500 });
  const holder = createCaseApi(server, params);
  const correct = (values: Given) =>
    holder('POST /public/forms/{id}/case/correction', { params: form, body: { values } });
  expect(await outcomeOf(correct({ amount: 1 }))).toBe('nothing_asked');

  const body = { keys: ['amount'], text: 'Is the amount right?', notify: email };
  expect(
    await outcomeOf(
      api('POST /submissions/{id}/ask', { params, body: { ...body, notify: 'other@example.org' } }),
    ),
  ).toBe('invalid_request');
  await api('POST /submissions/{id}/ask', { params, body });
  await api('POST /submissions/{id}/read', { params });
  await api('DELETE /forms/{id}', { params: form });
  await office.drainJobs();
  expect(server.mail.to(email)).toContainEqual(
    expect.objectContaining({
      subject: `News about ${params.reference}`,
      text: expect.stringContaining(params.caseLink),
    }),
  );

  expect(
    (await refusalOf(correct({ amount: 50_000, lastName: 'Other', approvedAmount: 1 }))).problems,
  ).toEqual([
    { code: 'not_asked', key: 'approvedAmount' },
    { code: 'not_asked', key: 'lastName' },
    { code: 'required', key: 'receipt' },
  ]);
  const receipt = [{ id: randomUUID(), name: 'bill.pdf', size: 4, type: 'application/pdf' }];
  expect(await outcomeOf(correct({ amount: 50_000, receipt }))).toBe('missing_files');
  await holder('PUT /public/forms/{id}/files/{fileId}', {
    params: { id: form.id, fileId: receipt[0].id },
    body: Buffer.from('bill'),
  });
  expect((await times(2, () => outcomeOf(correct({ amount: 50_000, receipt })))).sort()).toEqual([
    'nothing_asked',
    'ok',
  ]);

  const item = await api('GET /submissions/{id}', { params });
  expect(item).toMatchObject({
    reference: params.reference,
    version: 1,
    unread: true,
    needsRecheck: true,
    status: 'review',
  });
  expect(item.history.find(({ event }) => event === 'corrected')).toMatchObject({
    actor: null,
    before: { amount: 500 },
    after: { amount: 50_000, receipt },
  });
  expect(await api('GET /inboxes/{id}/counts', { params: { id: form.inboxId } })).toMatchObject({
    recheck: 1,
  });
  expect(await api('POST /submissions/{id}/acknowledge', { params, body: {} })).toMatchObject({
    needsRecheck: false,
  });
});

test('a workflow can react to a request, and closing the item withdraws it', async ({ office }) => {
  const { api } = office.admin;
  const params = await office.submit(
    await office.publish(
      claimWith({ id: 'asked', kind: 'correctionRequest', actions: [setStatus('review')] }),
    ),
  );
  const ask = () =>
    api('POST /submissions/{id}/ask', { params, body: { keys: ['iban'], text: 'Please check' } });
  expect(await ask()).toMatchObject({ status: 'review', request: { keys: ['iban'] } });
  expect(
    await api('POST /submissions/{id}/press', { params, body: { triggerId: 'approve' } }),
  ).not.toHaveProperty('request');
  expect(await outcomeOf(ask())).toBe('item_closed');
});
