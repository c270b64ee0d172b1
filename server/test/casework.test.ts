import { randomUUID } from 'node:crypto';
import type { Given } from '@intray/core/answers/answers';
import type { Api } from '@intray/core/api/client';
import { dayAfter } from '@intray/core/calendar/days';
import { dayIn } from '@intray/core/calendar/time-zones';
import { instantAt } from '@intray/core/calendar/wall-clock';
import { omitOfficeFields } from '@intray/core/forms/office';
import { expect } from 'vitest';
import { signIn, type Person } from '../../dev/errands';
import { caseAnswers, createCaseForm } from '../../test/support/casework';
import { newAddress, openOffice } from '../../test/support/office';
import { startReceiver } from '../../test/support/receiver';
import { addWebService, claimWith, mail, onSubmit, setStatus } from '../../test/support/workflows';
import { DAY_MINUTES, outcomeOf, refusalOf, test, times } from './support';

const propose = (values: Given) => ({ triggerId: 'propose', values });

test('office fields are asked for by a button, reach letters, columns and exports, and never a respondent', async ({
  server,
  office,
}) => {
  const { api } = office.admin;
  const form = await office.publish(createCaseForm());
  const params = await office.submit(form, { ...caseAnswers, approvedAmount: 9999 });
  const inbox = { id: form.inboxId };
  await api('PUT /inboxes/{id}', {
    params: inbox,
    body: { name: 'Claims', groupIds: [], columns: ['approvedAmount'] },
  });

  for (const [values, key, code] of [
    [{}, 'approvedAmount', 'required'],
    [{ approvedAmount: -1 }, 'approvedAmount', 'too_small'],
    [{ approvedAmount: 1, amount: 2 }, 'amount', 'not_asked'],
    [{ approvedAmount: 1, aprovedAmount: 2 }, 'aprovedAmount', 'not_asked'],
  ]) {
    const { problems } = await refusalOf(
      api('POST /submissions/{id}/press', { params, body: propose(values) }),
    );
    expect(problems).toMatchObject([{ key, code }]);
  }
  const item = await api('POST /submissions/{id}/press', {
    params,
    body: propose({ approvedAmount: 1200.1, reason: 'Wear' }),
  });
  expect(item).toMatchObject({
    status: 'secondApproval',
    values: { approvedAmount: 1200.1, unpaid: 299.9 },
  });
  expect(
    await api('GET /inboxes/{id}/submissions', {
      params: inbox,
      query: { q: 'wear', sort: 'values.approvedAmount' },
    }),
  ).toMatchObject({
    items: [{ values: { approvedAmount: 1200.1 } }],
  });
  for (const format of ['csv', 'xml']) {
    const { bytes } = await api('POST /inboxes/{id}/export', { params: inbox, body: { format } });
    expect(Buffer.from(bytes).toString()).toContain('1200.1');
  }

  const headers = { authorization: `Bearer ${new URL(params.caseLink).hash.slice(1)}` };
  for (const path of [`/f/${form.id}`, `/api/v1/public/forms/${form.id}`].flatMap((candidate) => [
    candidate,
    `${candidate}/case`,
  ])) {
    const response = await server.transport(path, { headers });
    expect(response.status).toBe(200);
    expect(await response.text()).not.toMatch(/approvedAmount|Wear|unpaid|secondApproval|2nd/);
  }
});

test('a second approval needs a second person, who cannot change the amount, and is shown what it sends', async ({
  server,
  office,
}) => {
  const [first, second] = [office.admin.api, (await office.hire('Processor')).api];
  const email = newAddress();
  const params = await office.submit(await office.publish(createCaseForm()), {
    ...caseAnswers,
    email,
  });
  const body = { triggerId: 'countersign' };
  expect(
    await first('POST /submissions/{id}/press', {
      params,
      body: propose({ approvedAmount: 1200 }),
    }),
  ).toMatchObject({
    buttons: ['sendBack', 'reject'],
    previewButtons: ['reject'],
    blockedButtons: ['countersign'],
  });
  expect(await outcomeOf(first('POST /submissions/{id}/press', { params, body }))).toBe(
    'needs_second_person',
  );
  const values = { approvedAmount: 50_000 };
  expect(
    await outcomeOf(second('POST /submissions/{id}/office', { params, body: { values } })),
  ).toBe('invalid_answers');
  expect(
    await outcomeOf(second('POST /submissions/{id}/press', { params, body: { ...body, values } })),
  ).toBe('invalid_answers');

  expect(await second('POST /submissions/{id}/preview', { params, body })).toMatchObject({
    items: [
      { body: expect.stringContaining('for €1,200.00'), isShared: true },
      { lines: [`To: ${email}`, `+ Decision ${params.reference}.pdf`] },
    ],
  });
  await office.drainJobs();
  expect(server.mail.to(email)).toMatchObject([{ text: expect.stringContaining(params.caseLink) }]);
  await second('POST /submissions/{id}/press', { params, body });
  await office.drainJobs();
  expect(server.mail.to(email)).toHaveLength(2);
});

test.for([
  ['<reply><score>7.5</score></reply>', { actionFailed: false, values: { risk: 7.5 } }],
  [
    '{"score": "high"}',
    { actionFailed: true, values: expect.not.objectContaining({ risk: 'high' }) },
  ],
])(
  "a web service's reply %s fills an office field only if it fits",
  async ([reply, expected], { office }) => {
    await using receiver = await startReceiver((response) => response.end(reply));
    const call = await addWebService(office.admin.api, receiver.url);
    const form = await office.publish(
      createCaseForm(onSubmit(call({ fills: [{ fieldKey: 'risk', from: 'score' }] }))),
    );
    const params = await office.submit(form, caseAnswers);
    await office.drainJobs();
    expect(await office.admin.api('GET /submissions/{id}', { params })).toMatchObject(expected);
  },
);

test('a reminder makes nothing overdue, and a deadline from receipt outlasts status changes and follows the calendar', async ({
  serverWith,
}) => {
  const server = await serverWith({});
  const office = await openOffice(server);
  const params = await office.submit(await office.publish(createCaseForm()), caseAnswers);
  const today = dayIn('Europe/Berlin', server.clock.now());
  const calendar = { weekdays: [1, 2, 3, 4, 5, 6, 7], closedDates: [dayAfter(today, 8)] };
  await office.admin.api('PUT /organisation/calendar', { body: calendar });
  async function after(days: number) {
    await server.drainJobs();
    await server.clock.advance(days * DAY_MINUTES);
    await server.drainJobs();
    const { api } = await signIn(server, office.admin.email);
    const { dueAt, overdue, history } = await api('GET /submissions/{id}', { params });
    return {
      api,
      dueAt,
      overdue,
      fired: history.flatMap((entry) => (entry.event === 'timerFired' ? entry.triggerId : [])),
    };
  }

  const dueAt = instantAt('Europe/Berlin', dayAfter(today, 11), '23:59').toISOString();
  const reminded = await after(4);
  expect(reminded).toMatchObject({ dueAt, overdue: false, fired: ['reminder'] });
  await reminded.api('POST /submissions/{id}/press', {
    params,
    body: propose({ approvedAmount: 1 }),
  });
  const late = await after(9);
  expect(late).toMatchObject({ dueAt, overdue: true, fired: ['reminder', 'deadline'] });
  await late.api('POST /submissions/{id}/press', { params, body: { triggerId: 'sendBack' } });
  expect(await after(0)).toMatchObject({ overdue: true, fired: ['reminder', 'deadline'] });
});

test('a list sorted by due date pages through to the items that have none', async ({ office }) => {
  const { api } = office.admin;
  const [plain, timed] = [await office.publish(), await office.publish(createCaseForm())];
  const [none, alsoNone, due] = [
    await office.submit(plain),
    await office.submit(plain),
    await office.submit(timed, caseAnswers),
  ];
  const seen = [];
  for (let cursor; cursor !== null;) {
    const page = await api('GET /inboxes/{id}/submissions', {
      params: { id: plain.inboxId },
      query: { sort: 'due', limit: 1, cursor },
    });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  }
  expect(seen).toEqual([due.id, none.id, alsoNone.id]);
});

test('moving to the current workflow maps the status, brings its office fields, and sends nothing', async ({
  server,
  office,
}) => {
  const { api } = office.admin;
  const email = newAddress();
  const form = await office.publish({
    ...createCaseForm(),
    definition: omitOfficeFields(createCaseForm().definition),
    workflow: undefined,
  });
  const params = await office.submit(form, { ...caseAnswers, email });
  await api('POST /submissions/{id}/press', { params, body: { triggerId: 'start' } });
  await office.revise(form, (design) =>
    Object.assign(
      design,
      createCaseForm({
        id: 'late',
        kind: 'timer',
        fromState: 'review',
        delayMinutes: 1,
        actions: [mail(email)],
      }),
    ),
  );
  await server.clock.advance(2);
  const mapping = [{ formId: form.id, version: 2, from: 'inProgress', to: 'review' }];
  const move = async (caller: Api, selected: object[]) =>
    (
      await caller('POST /submissions/bulk', {
        body: { items: [params], command: { kind: 'upgrade', mapping: selected } },
      })
    ).items[0].refusal;

  expect(
    await api('POST /submissions/upgrade-plan', { body: { ids: [params.id], mapping } }),
  ).toMatchObject({
    items: [
      {
        version: 2,
        missing: [],
        groups: [{ from: 'inProgress', to: 'review', count: 1, overdue: 1 }],
      },
    ],
  });
  expect(await move((await office.hire('Processor')).api, mapping)).toBe('forbidden');
  expect(await move(api, [])).toBe('status_not_mapped');
  expect(await move(api, mapping)).toBeNull();
  await office.drainJobs();
  expect(server.mail.to(email)).toEqual([]);
  expect(await api('GET /submissions/{id}', { params })).toMatchObject({
    version: 1,
    workflowVersion: 2,
    status: 'review',
    overdue: true,
  });
  expect(
    await api('POST /submissions/{id}/press', { params, body: propose({ approvedAmount: 5 }) }),
  ).toMatchObject({ values: { approvedAmount: 5 } });
});

test('a rule that is under way is finished after a move to a workflow without it', async ({
  server,
  office,
}) => {
  const email = newAddress();
  const form = await office.publish(claimWith(onSubmit(mail(email), setStatus('review'))));
  const item = await office.submit(form);
  await office.revise(form, ({ workflow }) => workflow.triggers.pop());
  const mapping = [{ formId: form.id, version: 2, from: 'received', to: 'received' }];
  await office.admin.api('POST /submissions/bulk', {
    body: { items: [item], command: { kind: 'upgrade', mapping } },
  });
  await office.drainJobs();
  expect(server.mail.to(email)).toHaveLength(1);
  expect(await office.admin.api('GET /submissions/{id}', { params: item })).toMatchObject({
    status: 'review',
  });
});

test.for([false, true])(
  'an Administrator sets any status with a reason (rules: %s)',
  async (runsRules, { office }) => {
    const params = await office.submit(await office.publish(createCaseForm()), caseAnswers);
    const body = { status: 'approved', reason: 'Decided in court', runsRules };
    const set = (caller: Api, change = {}) =>
      outcomeOf(caller('POST /submissions/{id}/status', { params, body: { ...body, ...change } }));
    const { api } = office.admin;
    expect(await set((await office.hire('Processor')).api)).toBe('forbidden');
    expect([
      await set(api, { reason: ' ' }),
      await set(api, { status: 'unheardOf' }),
      await set(api),
    ]).toEqual(['invalid_request', 'invalid_request', 'ok']);
    await office.drainJobs();
    const { history, documents } = await api('GET /submissions/{id}', { params });
    expect(history).toContainEqual(
      expect.objectContaining({ to: 'approved', reason: body.reason }),
    );
    expect(documents).toHaveLength(Number(runsRules));
  },
);

test('a clerk enters a paper form after closing, with its date and scan, and is not its respondent', async ({
  server,
  office,
}) => {
  const clerk = await office.hire('Processor');
  const form = await office.publish({
    ...createCaseForm(),
    settings: { access: 'members', closesAt: '2026-12-31T00:00:00Z' },
  });
  const scan = { id: randomUUID(), name: 'scan.pdf', size: 4, type: 'application/pdf' };
  await clerk.api('PUT /public/forms/{id}/files/{fileId}', {
    params: { id: form.id, fileId: scan.id },
    body: Buffer.from('scan'),
  });
  const values = { lastName: 'Weber', amount: 20, _scan: [scan] };
  const body = {
    id: randomUUID(),
    version: 1,
    language: 'en',
    values,
    onBehalf: true,
    filledOn: '2026-03-02',
  };
  const enter = (api: Api, change = {}) =>
    outcomeOf(
      api('POST /public/forms/{id}/submissions', { params: form, body: { ...body, ...change } }),
    );
  expect([
    await enter(server.api),
    await enter((await office.hire('Analyst')).api),
    await enter(clerk.api, { filledOn: '2999-01-01' }),
    await enter(clerk.api),
  ]).toEqual(['not_signed_in', 'forbidden', 'invalid_request', 'ok']);

  await office.drainJobs();
  const item = await clerk.api('GET /submissions/{id}', { params: body });
  expect(item).toMatchObject({
    values,
    respondent: null,
    submittedAt: '2026-03-01T23:00:00.000Z',
    dueAt: '2026-03-16T22:59:00.000Z',
    actionFailed: false,
  });
  expect(item.history[0]).toMatchObject({ event: 'submitted', actor: { id: clerk.id } });
  expect(item.history).toContainEqual(
    expect.objectContaining({ triggerId: 'receipt', isSkipped: true }),
  );
});

test("a clerk's correction keeps the original, its file and who made it, and the search follows", async ({
  office,
}) => {
  const { api, id } = await office.hire('Processor');
  const form = await office.publish(createCaseForm());
  const receipt = [await office.upload(form, 'bill.jpg', 'a bill')];
  const params = await office.submit(form, { ...caseAnswers, amount: 15_000, receipt });
  const { history, needsRecheck } = await api('POST /submissions/{id}/correct', {
    params,
    body: { values: { lastName: 'Bianchi', firstName: null, amount: 1500 } },
  });
  expect(history.at(-1)).toMatchObject({
    actor: { id },
    before: { lastName: 'Rossi', firstName: 'Giulia', receipt },
    after: { lastName: 'Bianchi' },
  });
  expect(needsRecheck).toBe(false);
  expect(
    await api('GET /submissions/{id}/files/{fileId}', {
      params: { id: params.id, fileId: receipt[0].id },
    }),
  ).toMatchObject({ name: 'bill.jpg' });
  const found = async (q: string) =>
    (await api('GET /inboxes/{id}/submissions', { params: { id: form.inboxId }, query: { q } }))
      .items.length;
  expect([await found('rossi'), await found('bianchi')]).toEqual([0, 1]);
});

test('neither a late reply, another button nor a correction after closing gets an amount past the second person', async ({
  office,
}) => {
  await using receiver = await startReceiver((response) => response.end('{"amount": 9999}'));
  const call = await addWebService(office.admin.api, receiver.url);
  const adjust = {
    id: 'adjust',
    kind: 'manual',
    label: { en: 'Adjust' },
    asks: ['approvedAmount'],
    actions: [],
  };
  const form = await office.publish(
    createCaseForm(
      adjust,
      onSubmit(call({ fills: [{ fieldKey: 'approvedAmount', from: 'amount' }] })),
    ),
  );
  const params = await office.submit(form, caseAnswers);
  const [first, second] = await times(2, () => office.hire('Processor'));
  const press = ({ api }: Person, triggerId: string, values?: Given) =>
    api('POST /submissions/{id}/press', { params, body: { triggerId, values } });

  await press(first, 'propose', { approvedAmount: 100 });
  await office.drainJobs();
  expect(await first.api('GET /submissions/{id}', { params })).toMatchObject({
    values: { approvedAmount: 100 },
  });
  await press(second, 'adjust', { approvedAmount: 200 });
  expect(await outcomeOf(press(second, 'countersign'))).toBe('needs_second_person');
  await press(first, 'countersign');
  expect(
    await outcomeOf(
      first.api('POST /submissions/{id}/correct', { params, body: { values: { amount: 9000 } } }),
    ),
  ).toBe('item_closed');
});
