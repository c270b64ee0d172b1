import { randomUUID } from 'node:crypto';
import type { Given } from '@intray/core/answers/answers';
import { describe, expect } from 'vitest';
import {
  caseAnswers,
  createCaseApi,
  createCaseForm,
  pressButton,
  submitCase,
} from '../../test/support/casework';
import { type Office } from '../../test/support/office';
import type { TestServer } from '../../test/support/server';
import { setStatus } from '../../test/support/workflows';
import { outcomeOf, refusalOf, test, times } from './support';

describe("a clerk's correction", () => {
  /** The lower amount hides the `receipt` field, which removes its file from the answers. */
  async function createCorrectedItem(office: Office) {
    const clerk = await office.hire('Processor');
    const form = await office.publish(createCaseForm());
    const file = await office.upload(form, 'bill.jpg', 'a bill');
    const params = await office.submit(form, { ...caseAnswers, amount: 15_000, receipt: [file] });
    const values = { lastName: 'Bianchi', firstName: null, amount: 1500 };
    return {
      clerk,
      file,
      item: await clerk.api('POST /submissions/{id}/correct', { params, body: { values } }),
    };
  }

  test('records the previous values and the actor', async ({ office }) => {
    const { clerk, file, item } = await createCorrectedItem(office);
    expect(item.history.at(-1)).toMatchObject({
      actor: { id: clerk.id },
      before: { lastName: 'Rossi', firstName: 'Giulia', receipt: [file] },
      after: { lastName: 'Bianchi' },
    });
  });

  test('does not flag an item whose routing is unchanged', async ({ office }) => {
    const { item } = await createCorrectedItem(office);
    expect(item.needsRecheck).toBe(false);
  });

  test('keeps a removed file downloadable', async ({ office }) => {
    const { clerk, file, item } = await createCorrectedItem(office);
    const { name } = await clerk.api('GET /submissions/{id}/files/{fileId}', {
      params: { id: item.id, fileId: file.id },
    });
    expect(name).toBe('bill.jpg');
  });

  test.for([
    { q: 'rossi', matchCount: 0 },
    { q: 'bianchi', matchCount: 1 },
  ])('leaves $matchCount search results for $q', async ({ q, matchCount }, { office }) => {
    const { clerk, item } = await createCorrectedItem(office);
    const { items } = await clerk.api('GET /inboxes/{id}/submissions', {
      params: { id: item.inboxId },
      query: { q },
    });
    expect(items).toHaveLength(matchCount);
  });

  test('is rejected on a closed item', async ({ office }) => {
    const { item } = await submitCase(office, { values: { amount: 500 } });
    const clerk = await office.hire('Processor');
    await pressButton(clerk, item, 'approve');
    const request = clerk.api('POST /submissions/{id}/correct', {
      params: item,
      body: { values: { amount: 9000 } },
    });
    expect(await outcomeOf(request)).toBe('item_closed');
  });
});

describe('a correction request', () => {
  const body = { keys: ['amount'], text: 'Is the amount right?' };

  test('e-mails the case link to the respondent', async ({ server, office }) => {
    const { item, email } = await submitCase(office);
    await office.admin.api('POST /submissions/{id}/ask', {
      params: item,
      body: { ...body, notify: email },
    });
    await office.drainJobs();
    expect(server.mail.to(email)).toContainEqual(
      expect.objectContaining({
        subject: `News about ${item.reference}`,
        text: expect.stringContaining(item.caseLink),
      }),
    );
  });

  test('cannot notify an address that is not in the item', async ({ office }) => {
    const { item } = await submitCase(office);
    const request = office.admin.api('POST /submissions/{id}/ask', {
      params: item,
      body: { ...body, notify: 'other@example.org' },
    });
    expect(await outcomeOf(request)).toBe('invalid_request');
  });

  test('fires correctionRequest triggers', async ({ office }) => {
    const { item } = await submitCase(office, {
      triggers: [{ id: 'asked', kind: 'correctionRequest', actions: [setStatus('received')] }],
    });
    const { status } = await office.admin.api('POST /submissions/{id}/ask', { params: item, body });
    expect(status).toBe('received');
  });

  test('is withdrawn when the item is closed', async ({ office }) => {
    const { item } = await submitCase(office, { values: { amount: 500 } });
    expect(
      await office.admin.api('POST /submissions/{id}/ask', { params: item, body }),
    ).toHaveProperty('request');
    expect(await pressButton(office.admin, item, 'approve')).not.toHaveProperty('request');
  });

  test('is rejected on a closed item', async ({ office }) => {
    const { item } = await submitCase(office, { values: { amount: 500 } });
    await pressButton(office.admin, item, 'approve');
    expect(
      await outcomeOf(office.admin.api('POST /submissions/{id}/ask', { params: item, body })),
    ).toBe('item_closed');
  });
});

describe("a respondent's correction", () => {
  /** Submits an amount of 500, and requests a correction of it. */
  async function requestCorrection(server: TestServer, office: Office) {
    const { form, item } = await submitCase(office, { values: { amount: 500 } });
    await office.admin.api('POST /submissions/{id}/ask', {
      params: item,
      body: { keys: ['amount'], text: 'Please check' },
    });
    const caseApi = createCaseApi(server, item);
    return {
      form,
      item,
      caseApi,
      sendCorrection: (values: Given) =>
        caseApi('POST /public/forms/{id}/case/correction', { params: form, body: { values } }),
      getItem: () => office.admin.api('GET /submissions/{id}', { params: item }),
    };
  }

  const createAttachment = () => ({
    id: randomUUID(),
    name: 'bill.pdf',
    size: 4,
    type: 'application/pdf',
  });

  test('requires a request', async ({ server, office }) => {
    const { form, item } = await submitCase(office);
    const request = createCaseApi(server, item)('POST /public/forms/{id}/case/correction', {
      params: form,
      body: { values: { amount: 1 } },
    });
    expect(await outcomeOf(request)).toBe('nothing_asked');
  });

  test('cannot change other answers or office fields', async ({ server, office }) => {
    const { sendCorrection } = await requestCorrection(server, office);
    const { problems } = await refusalOf(sendCorrection({ lastName: 'Other', approvedAmount: 1 }));
    expect(problems).toEqual([
      { code: 'not_asked', key: 'approvedAmount' },
      { code: 'not_asked', key: 'lastName' },
    ]);
  });

  test('must answer the required fields that it reveals', async ({ server, office }) => {
    const { sendCorrection } = await requestCorrection(server, office);
    const { problems } = await refusalOf(sendCorrection({ amount: 50_000 }));
    expect(problems).toEqual([{ code: 'required', key: 'receipt' }]);
  });

  test('is rejected if its file was not uploaded', async ({ server, office }) => {
    const { sendCorrection } = await requestCorrection(server, office);
    expect(await outcomeOf(sendCorrection({ amount: 50_000, receipt: [createAttachment()] }))).toBe(
      'missing_files',
    );
  });

  test('can upload a file to an archived form', async ({ server, office }) => {
    const { form, caseApi, sendCorrection, getItem } = await requestCorrection(server, office);
    await office.admin.api('DELETE /forms/{id}', { params: form });
    const file = createAttachment();
    await caseApi('PUT /public/forms/{id}/files/{fileId}', {
      params: { id: form.id, fileId: file.id },
      body: Buffer.from('bill'),
    });
    await sendCorrection({ amount: 50_000, receipt: [file] });
    expect((await getItem()).values.receipt).toEqual([file]);
  });

  test('is accepted once when sent twice concurrently', async ({ server, office }) => {
    const { sendCorrection } = await requestCorrection(server, office);
    const outcomes = await times(2, () => outcomeOf(sendCorrection({ amount: 600 })));
    expect(outcomes.sort()).toEqual(['nothing_asked', 'ok']);
  });

  test('is recorded in the history without an actor', async ({ server, office }) => {
    const { sendCorrection, getItem } = await requestCorrection(server, office);
    await sendCorrection({ amount: 600 });
    const { history } = await getItem();
    expect(history.find(({ event }) => event === 'corrected')).toMatchObject({
      actor: null,
      before: { amount: 500 },
      after: { amount: 600 },
    });
  });

  test('marks the item unread', async ({ server, office }) => {
    const { item, sendCorrection, getItem } = await requestCorrection(server, office);
    await office.admin.api('POST /submissions/{id}/read', { params: item });
    await sendCorrection({ amount: 600 });
    expect((await getItem()).unread).toBe(true);
  });

  test('flags the item if a submit trigger would now route it differently', async ({
    server,
    office,
  }) => {
    const { form, sendCorrection, getItem } = await requestCorrection(server, office);
    await sendCorrection({ amount: 5_000 });
    expect((await getItem()).needsRecheck).toBe(true);
    expect(
      await office.admin.api('GET /inboxes/{id}/counts', { params: { id: form.inboxId } }),
    ).toMatchObject({ recheck: 1 });
  });

  test('fires correction triggers', async ({ server, office }) => {
    const { sendCorrection, getItem } = await requestCorrection(server, office);
    await sendCorrection({ amount: 5_000 });
    expect((await getItem()).status).toBe('review');
  });

  test('loses its flag when a clerk acknowledges it', async ({ server, office }) => {
    const { item, sendCorrection } = await requestCorrection(server, office);
    await sendCorrection({ amount: 5_000 });
    const { needsRecheck } = await office.admin.api('POST /submissions/{id}/acknowledge', {
      params: item,
      body: {},
    });
    expect(needsRecheck).toBe(false);
  });
});
