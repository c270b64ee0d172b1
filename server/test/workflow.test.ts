import { randomUUID } from 'node:crypto';
import type { Trigger } from '@intray/core/workflow/schema';
import { expect } from 'vitest';
import { claimAnswers } from '../../test/support/forms';
import { newAddress, openOffice, type Office } from '../../test/support/office';
import { startReceiver } from '../../test/support/receiver';
import type { TestServer } from '../../test/support/server';
import { addWebService, claimWith, mail, onSubmit, setStatus } from '../../test/support/workflows';
import { outcomeOf, refusalOf, test, times } from './support';

const read = (office: Office, params: { id: string }) =>
  office.admin.api('GET /submissions/{id}', { params });
const calls = async (office: Office, item: { id: string }) =>
  (await read(office, item)).history.filter((entry) => entry.event === 'called');

async function pass(server: TestServer, ...spans: number[]) {
  await server.drainJobs();
  for (const minutes of spans) {
    await server.clock.advance(minutes);
    await server.drainJobs();
  }
}

test('a timer fires once, counts from entering its status, and is not reset by a claim', async ({
  server,
  office,
}) => {
  const lead = newAddress();
  const form = await office.publish(
    claimWith({
      id: 'late',
      kind: 'timer',
      fromState: 'review',
      delayMinutes: 60,
      actions: [mail(lead)],
    }),
  );
  const [waiting, decided] = await times(2, () =>
    office.submit(form, { ...claimAnswers, amount: 1500 }),
  );
  await pass(server, 59);
  await office.admin.api('POST /submissions/{id}/claim', { params: waiting, body: {} });
  await office.admin.api('POST /submissions/{id}/press', {
    params: decided,
    body: { triggerId: 'approve' },
  });
  expect([server.mail.to(lead), (await read(office, waiting)).overdue]).toEqual([[], false]);

  await server.clock.advance(2);
  await times(2, () => server.drainJobs());
  await pass(server, 120);
  expect(server.mail.to(lead)).toMatchObject([{ subject: `About ${waiting.reference}` }]);
  expect([await read(office, waiting), await read(office, decided)]).toMatchObject([
    { overdue: true },
    { overdue: false },
  ]);
});

test('a failing call is retried after 1, 5 and 15 minutes, flags the item, and resumes by hand', async ({
  server,
  office,
}) => {
  await using backEnd = await startReceiver((response) =>
    response.writeHead(500).end('Out of order'),
  );
  const call = await addWebService(office.admin.api, backEnd.url);
  const form = await office.publish(
    claimWith(onSubmit({ ...call(), stopOnError: true }, setStatus('approved'))),
  );
  const [item] = await times(2, () => office.submit(form));
  const counts = [];
  for (const minutes of [0.5, 0.5, 4, 1, 14, 1, 60]) {
    await pass(server, minutes);
    counts.push((await calls(office, item)).length);
  }
  expect(counts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  expect(await read(office, item)).toMatchObject({ status: 'received', actionFailed: true });
  expect((await calls(office, item)).at(-1)).toMatchObject({
    failure: 'rejected',
    detail: 'HTTP 500 Out of order',
  });
  expect(
    server.mail.to(office.admin.email).filter(({ subject }) => subject.includes('failing')),
  ).toHaveLength(1);

  backEnd.answer = (response) => response.end();
  await office.admin.api('POST /submissions/{id}/retry', { params: item, body: {} });
  await pass(server);
  expect(await read(office, item)).toMatchObject({ status: 'approved', actionFailed: false });
});

test('with the mail server down, the respondent gets a reference, later actions go on, and the mail follows', async ({
  server,
  office,
}) => {
  const email = newAddress();
  const form = await office.publish(
    claimWith(onSubmit(mail('{{ values.email }}'), setStatus('review'))),
  );
  server.mail.setDown(true);
  const item = await office.submit(form, { ...claimAnswers, email });
  await pass(server);
  server.mail.setDown(false);
  expect(await read(office, item)).toMatchObject({ status: 'review', actionFailed: false });
  await pass(server, 1);
  expect(server.mail.to(email)).toHaveLength(1);
});

test('after a reply that timed out, the retry carries the same key and the same body', async ({
  serverWith,
}) => {
  const server = await serverWith({ settings: { CALL_TIMEOUT_SECONDS: '1' } });
  const office = await openOffice(server);
  await using backEnd = await startReceiver(() => (backEnd.answer = (response) => response.end()));
  const call = await addWebService(office.admin.api, backEnd.url);
  const item = await office.submit(
    await office.publish(claimWith(onSubmit(call(), setStatus('review')))),
  );
  await pass(server, 1);
  expect(await calls(office, item)).toMatchObject([{ failure: 'timeout' }, { ok: true }]);
  expect(backEnd.requests[0].headers['idempotency-key']).toContain(item.id);
  expect(backEnd.requests[1]).toEqual(backEnd.requests[0]);
});

test('a pending button locks the others until it is cancelled', async ({ server, office }) => {
  const form = await office.publish(
    claimWith({
      id: 'pay',
      kind: 'manual',
      label: { en: 'Pay' },
      actions: [mail('a@example.org'), setStatus('approved')],
    }),
  );
  const params = await office.submit(form);
  const press = (triggerId: string) =>
    office.admin.api('POST /submissions/{id}/press', { params, body: { triggerId } });
  expect(await press('pay')).toMatchObject({ isPending: true });
  expect(await outcomeOf(press('reject'))).toBe('button_unavailable');
  await office.admin.api('POST /submissions/{id}/cancel', { params, body: {} });
  await press('reject');
  await pass(server);
  expect(await read(office, params)).toMatchObject({ status: 'rejected', isPending: false });
});

test('a delayed status change is dropped if the item has moved on, but an inbox move on submit is not delayed', async ({
  server,
  office,
}) => {
  const { inbox } = await office.department('Large claims');
  const form = await office.publish(
    claimWith(
      onSubmit(mail('a@example.org'), setStatus('review'), {
        type: 'inbox',
        params: { inboxId: inbox.id },
      }),
    ),
  );
  const params = await office.submit(form);
  expect(
    await office.admin.api('POST /submissions/{id}/press', {
      params,
      body: { triggerId: 'reject' },
    }),
  ).toMatchObject({ inboxId: inbox.id });
  await pass(server);
  const { status, history } = await read(office, params);
  expect([status, history.at(-1)?.event]).toEqual(['rejected', 'changeDropped']);
});

test("one organisation's hanging endpoint does not hold up another's mail", async ({
  serverWith,
}) => {
  const server = await serverWith({ hasWorker: true });
  const [slow, other] = await times(2, () => openOffice(server));
  await using hanging = await startReceiver(() => undefined);
  const form = await slow.publish(
    claimWith(onSubmit((await addWebService(slow.admin.api, hanging.url))())),
  );
  await times(100, () => slow.submit(form));
  const address = newAddress();
  await other.submit(await other.publish(claimWith(onSubmit(mail(address)))));
  await expect.poll(() => server.mail.to(address), { timeout: 15_000 }).toHaveLength(1);
  expect(hanging.requests.length).toBeLessThan(20);
});

test('publishing names what is missing, placeholders and endless loops included', async ({
  office,
}) => {
  const bounce = (from: string, to: string): Trigger => ({
    id: from,
    kind: 'statusChange',
    toState: from,
    actions: [setStatus(to)],
  });
  const file = claimWith(
    onSubmit(
      mail('{{ values.nobody }}'),
      setStatus('lost'),
      { type: 'inbox', params: { inboxId: randomUUID() } },
      { type: 'plugin', params: { integrationId: randomUUID(), action: 'a', values: {} } },
    ),
    bounce('review', 'received'),
    bounce('received', 'review'),
  );
  const { problems = [] } = await refusalOf(office.publish(file));
  expect(problems.map(({ code }) => code)).toEqual([
    'placeholder',
    'unknown_state',
    'missing_inboxes',
    'missing_integrations',
    'endless_loop',
  ]);
});

test('replay counts what the draft would change, changes nothing, and names items only to their readers', async ({
  office,
}) => {
  const params = await office.publish();
  const [item] = await times(3, (index) =>
    office.submit(params, { ...claimAnswers, amount: [600, 100, 2000][index] }),
  );
  const draft = await office.admin.api('GET /forms/{id}', { params });
  draft.workflow.triggers[0].condition = { fieldKey: 'amount', operator: 'gt', value: '500' };
  await office.admin.api('PUT /forms/{id}/draft', { params, body: draft });
  const designer = await office.hire('Designer');

  expect(await office.admin.api('POST /forms/{id}/replay', { params })).toMatchObject({
    total: 3,
    differences: [
      { key: 'review', direction: 'more', count: 1, examples: [{ id: item.id }] },
      { key: 'received', direction: 'fewer' },
    ],
  });
  expect((await designer.api('POST /forms/{id}/replay', { params })).differences[0]).toMatchObject({
    count: 1,
    examples: [],
  });
  expect((await read(office, item)).status).toBe('received');
});
