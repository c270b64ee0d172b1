import { describe, expect } from 'vitest';
import { pressButton, submitCase } from '../../test/support/casework';
import { type Office } from '../../test/support/office';
import { startReceiver } from '../../test/support/receiver';
import { addWebService, mail, onSubmit } from '../../test/support/workflows';
import { refusalOf, test } from './support';

async function submitAssessedCase(office: Office) {
  const submitted = await submitCase(office);
  await pressButton(office.admin, submitted.item, 'propose', {
    approvedAmount: 1200.1,
    reason: 'Wear',
  });
  return submitted;
}

test('a submission cannot set an office field', async ({ office }) => {
  const { item } = await submitCase(office, { values: { approvedAmount: 9999 } });
  const { values } = await office.admin.api('GET /submissions/{id}', { params: item });
  expect(values).not.toHaveProperty('approvedAmount');
});

test.for([
  { values: {}, key: 'approvedAmount', code: 'required' },
  { values: { approvedAmount: -1 }, key: 'approvedAmount', code: 'too_small' },
  { values: { approvedAmount: 1, amount: 2 }, key: 'amount', code: 'not_asked' },
  { values: { approvedAmount: 1, unknownKey: 2 }, key: 'unknownKey', code: 'not_asked' },
])('a press with $values is rejected with $code', async ({ values, key, code }, { office }) => {
  const { item } = await submitCase(office);
  const { problems } = await refusalOf(pressButton(office.admin, item, 'propose', values));
  expect(problems).toMatchObject([{ key, code }]);
});

test('a press recomputes calculated office fields', async ({ office }) => {
  const { item } = await submitCase(office);
  const { values } = await pressButton(office.admin, item, 'propose', { approvedAmount: 1200.1 });
  expect(values).toMatchObject({ approvedAmount: 1200.1, unpaid: 299.9 });
});

test('an office field can be an inbox column', async ({ office }) => {
  const { api } = office.admin;
  const params = { id: (await submitAssessedCase(office)).form.inboxId };
  await api('PUT /inboxes/{id}', {
    params,
    body: { name: 'Claims', groupIds: [], columns: ['approvedAmount'] },
  });
  const { items } = await api('GET /inboxes/{id}/submissions', {
    params,
    query: { sort: 'values.approvedAmount' },
  });
  expect(items).toMatchObject([{ values: { approvedAmount: 1200.1 } }]);
});

test('search covers office fields', async ({ office }) => {
  const { form, item } = await submitAssessedCase(office);
  const { items } = await office.admin.api('GET /inboxes/{id}/submissions', {
    params: { id: form.inboxId },
    query: { q: 'wear' },
  });
  expect(items).toMatchObject([{ id: item.id }]);
});

test.for(['csv', 'xml'])('the %s export contains office fields', async (format, { office }) => {
  const { form } = await submitAssessedCase(office);
  const { bytes } = await office.admin.api('POST /inboxes/{id}/export', {
    params: { id: form.inboxId },
    body: { format, columns: 'all' },
  });
  expect(Buffer.from(bytes).toString()).toContain('1200.1');
});

test.for([
  '/f/{id}',
  '/f/{id}/case',
  '/api/v1/public/forms/{id}',
  '/api/v1/public/forms/{id}/case',
])('%s exposes neither office fields nor internal statuses', async (path, { server, office }) => {
  const { form, item } = await submitAssessedCase(office);
  const headers = { authorization: `Bearer ${new URL(item.caseLink).hash.slice(1)}` };
  const response = await server.transport(path.replace('{id}', form.id), { headers });
  expect(response.status).toBe(200);
  expect(await response.text()).not.toMatch(/approvedAmount|Wear|unpaid|secondApproval|2nd/);
});

describe('a web service response', () => {
  async function fillFromResponse(office: Office, fieldKey: string, responseBody: string) {
    await using receiver = await startReceiver((response) => response.end(responseBody));
    const createCall = await addWebService(office.admin.api, receiver.url);
    const { item } = await submitCase(office, {
      triggers: [onSubmit(createCall({ fills: [{ fieldKey, from: 'case.result' }] }))],
    });
    await office.drainJobs();
    return office.admin.api('GET /submissions/{id}', { params: item });
  }

  test('fills an office field from nested XML', async ({ office }) => {
    const { values } = await fillFromResponse(
      office,
      'risk',
      '<s:Body><case><result>7.5</result></case></s:Body>',
    );
    expect(values.risk).toBe(7.5);
  });

  test('fills a long text without truncating it', async ({ office }) => {
    const result = 'x'.repeat(4_000);
    const { values } = await fillFromResponse(
      office,
      'reason',
      JSON.stringify({ case: { result } }),
    );
    expect(values.reason).toBe(result);
  });

  test('fails the action if its value has the wrong type', async ({ office }) => {
    const { values, actionFailed } = await fillFromResponse(
      office,
      'risk',
      '{"case": {"result": "high"}}',
    );
    expect(actionFailed).toBe(true);
    expect(values).not.toHaveProperty('risk');
  });

  test('is available to the next action', async ({ office }) => {
    await using receiver = await startReceiver((response) => response.end('<number>007</number>'));
    const createCall = await addWebService(office.admin.api, receiver.url);
    await submitCase(office, {
      triggers: [
        onSubmit(
          createCall({ fills: [{ fieldKey: 'reason', from: 'number' }] }),
          createCall({ path: '{{ values.reason }}' }),
        ),
      ],
    });
    await office.drainJobs();
    expect(receiver.requests[1].url).toBe('/007');
  });

  test('appears as the label of its field in a preview', async ({ office }) => {
    const { api } = office.admin;
    await using receiver = await startReceiver();
    const createCall = await addWebService(api, receiver.url);
    const actions = [
      createCall({ fills: [{ fieldKey: 'reason', from: 'number' }] }),
      mail('{{ values.email }}', '{{ values.reason }}'),
    ];
    const { item } = await submitCase(office, {
      triggers: [{ id: 'register', kind: 'manual', label: { en: 'Register' }, actions }],
    });
    const { items } = await api('POST /submissions/{id}/preview', {
      params: item,
      body: { triggerId: 'register' },
    });
    expect(items[0].heading).toMatch(/^\[Reason.*\]$/);
  });
});
