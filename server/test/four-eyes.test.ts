import type { Trigger } from '@intray/core/workflow/schema';
import { describe, expect } from 'vitest';
import { pressButton, submitCase } from '../../test/support/casework';
import { type Office } from '../../test/support/office';
import { startReceiver } from '../../test/support/receiver';
import { addWebService, onSubmit } from '../../test/support/workflows';
import { outcomeOf, test } from './support';

/** Returns an item whose first approval, of 1,200, is by `office.admin`. */
async function submitProposedCase(office: Office, ...triggers: Trigger[]) {
  const submitted = await submitCase(office, { triggers });
  await pressButton(office.admin, submitted.item, 'propose', { approvedAmount: 1200 });
  return { ...submitted, secondClerk: await office.hire('Processor') };
}

test('the second approval is listed as blocked for the first approver', async ({ office }) => {
  const { item } = await submitProposedCase(office);
  expect(await office.admin.api('GET /submissions/{id}', { params: item })).toMatchObject({
    buttons: ['sendBack', 'reject'],
    blockedButtons: ['countersign'],
  });
});

test('the first approver cannot give the second approval', async ({ office }) => {
  const { item } = await submitProposedCase(office);
  expect(await outcomeOf(pressButton(office.admin, item, 'countersign'))).toBe(
    'needs_second_person',
  );
});

test("the first approval releases the approver's claim", async ({ office }) => {
  const { item } = await submitCase(office);
  await office.admin.api('POST /submissions/{id}/claim', { params: item, body: {} });
  const { assignee } = await pressButton(office.admin, item, 'propose', { approvedAmount: 1 });
  expect(assignee).toBeNull();
});

describe('the approved amount', () => {
  const values = { approvedAmount: 50_000 };

  test('cannot be edited directly', async ({ office }) => {
    const { item, secondClerk } = await submitProposedCase(office);
    const request = secondClerk.api('POST /submissions/{id}/office', {
      params: item,
      body: { values },
    });
    expect(await outcomeOf(request)).toBe('invalid_answers');
  });

  test('cannot be changed by the second approval', async ({ office }) => {
    const { item, secondClerk } = await submitProposedCase(office);
    expect(await outcomeOf(pressButton(secondClerk, item, 'countersign', values))).toBe(
      'invalid_answers',
    );
  });

  test('is not overwritten by a late web service response', async ({ office }) => {
    await using receiver = await startReceiver((response) => response.end('{"amount": 9999}'));
    const createCall = await addWebService(office.admin.api, receiver.url);
    const { item } = await submitProposedCase(
      office,
      onSubmit(createCall({ fills: [{ fieldKey: 'approvedAmount', from: 'amount' }] })),
    );
    await office.drainJobs();
    expect(await office.admin.api('GET /submissions/{id}', { params: item })).toMatchObject({
      values: { approvedAmount: 1200 },
    });
  });

  test('cannot be countersigned by a user who changed it through another button', async ({
    office,
  }) => {
    const { item, secondClerk } = await submitProposedCase(office, {
      id: 'adjust',
      kind: 'manual',
      label: { en: 'Adjust' },
      asks: ['approvedAmount'],
      actions: [],
    });
    await pressButton(secondClerk, item, 'adjust', values);
    expect(await outcomeOf(pressButton(secondClerk, item, 'countersign'))).toBe(
      'needs_second_person',
    );
  });
});

describe('the preview of the second approval', () => {
  const body = { triggerId: 'countersign' };

  test('is offered for each button that sends something', async ({ office }) => {
    const { item, secondClerk } = await submitProposedCase(office);
    const { previewButtons } = await secondClerk.api('GET /submissions/{id}', { params: item });
    expect(previewButtons).toEqual(['countersign', 'reject']);
  });

  test('contains the letter and the e-mail', async ({ office }) => {
    const { item, email, secondClerk } = await submitProposedCase(office);
    const { items } = await secondClerk.api('POST /submissions/{id}/preview', {
      params: item,
      body,
    });
    expect(items).toMatchObject([
      { body: expect.stringContaining('for €1,200.00'), isShared: true },
      { recipients: [email], lines: [`+ Decision ${item.reference}.pdf`] },
    ]);
  });

  test('sends nothing', async ({ server, office }) => {
    const { item, email, secondClerk } = await submitProposedCase(office);
    await secondClerk.api('POST /submissions/{id}/preview', { params: item, body });
    await office.drainJobs();
    expect(server.mail.to(email)).toMatchObject([{ subject: `Received: ${item.reference}` }]);
  });
});
