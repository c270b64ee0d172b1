import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { IntegrationKind } from '@intray/core/api/routes/integrations';
import type { Action } from '@intray/core/workflow/schema';
import { XMLParser } from 'fast-xml-parser';
import { Webhook } from 'standardwebhooks';
import { expect } from 'vitest';
import { ROOT } from '../../build/folders';
import { startMailCatcher } from '../../dev/mail-catcher';
import { claimAnswers } from '../../test/support/forms';
import { openOffice, type Office } from '../../test/support/office';
import { startReceiver } from '../../test/support/receiver';
import type { TestServer } from '../../test/support/server';
import {
  addWebService,
  AWKWARD,
  claimWith,
  databaseIntegration,
  mail,
  onSubmit,
} from '../../test/support/workflows';
import { createGuard } from '../src/platform/outbound/guard';
import { outcomeOf, test } from './support';

const answers = { ...claimAnswers, description: AWKWARD };

async function carryOut(server: TestServer, office: Office, actions: Action[], language = 'en') {
  const params = await office.submit(
    await office.publish(claimWith(onSubmit(...actions))),
    answers,
    { language },
  );
  await server.drainJobs();
  const item = await office.admin.api('GET /submissions/{id}', { params });
  return { ...item, calls: item.history.filter((entry) => entry.event === 'called') };
}

test("a mail is in the respondent's language, reaches groups and the assignee, and keeps answers as text", async ({
  server,
  office,
}) => {
  const group = await office.admin.api('POST /groups', { body: { name: 'Leads' } });
  const [lead, clerk] = [
    await office.hire('Processor', [group.id]),
    await office.hire('Processor'),
  ];
  const body = { en: 'x', de: '{{ values.incidentDate }} {{ link }} {{ answersTable }}' };
  const item = await carryOut(
    server,
    office,
    [
      { type: 'assign', params: { userId: clerk.id } },
      mail('{{ values.email }}', '{{ values.description }}', '', {
        body,
        groupIds: [group.id],
        toAssignee: true,
      }),
    ],
    'de',
  );

  const [sent] = server.mail.to(claimAnswers.email);
  expect(sent).toMatchObject({
    to: [claimAnswers.email, lead.email, clerk.email],
    subject: AWKWARD.replace('\n', ' '),
  });
  expect(sent.text).toMatch(new RegExp(`^13\\. Okt.*/${item.id}[^]*Nachname: Rossi`));
  expect(sent.text).toContain(AWKWARD);
  expect(sent.html).toContain('&lt;b&gt;&amp;');
  expect(sent.html).not.toContain('<b>');
});

test("mail goes through the organisation's own server if it has one", async ({
  server,
  office,
}) => {
  const own = await startMailCatcher();
  const config = {
    host: '127.0.0.1',
    port: new URL(own.url).port,
    security: 'none',
    from: 'claims@example.org',
  };
  await office.admin.api('POST /integrations', { body: { name: 'Ours', kind: 'smtp', config } });
  await carryOut(server, office, [mail('own@example.org')]);
  await own.close();
  expect([own.all().length, server.mail.to('own@example.org').length]).toEqual([1, 0]);
});

test('an answer stays text in a URL, a header, JSON, XML and form fields', async ({
  server,
  office,
}) => {
  await using backEnd = await startReceiver();
  const call = await addWebService(office.admin.api, backEnd.url);
  await carryOut(server, office, [
    call({ path: 'a/{{ values.description }}', headers: 'X-Note: {{ values.description }}' }),
    call({
      format: 'template',
      template: '{"note": {{ values.description | raw }}, "sum": {{ values.amount }}}',
    }),
    call({
      format: 'template',
      contentType: 'text/xml',
      template: '<note>{{ values.description }}</note>',
    }),
    ...(['xml', 'form', 'multipart'] as const).map((format) => call({ format })),
  ]);

  const [json, ownJson, soap, xml, form, multipart] = backEnd.requests;
  const parseXml = (source: string) => new XMLParser({ htmlEntities: true }).parse(source, true);
  expect(json.url?.split('/').map(decodeURIComponent)).toEqual(['', 'a', AWKWARD]);
  expect([json.headers.bcc, decodeURIComponent(json.headers['x-note'])]).toEqual([
    undefined,
    AWKWARD.replace('\n', ' '),
  ]);
  expect(JSON.parse(json.body).values).toEqual(answers);
  expect(JSON.parse(ownJson.body)).toEqual({ note: AWKWARD, sum: 500 });
  expect(parseXml(soap.body)).toEqual({ note: AWKWARD });
  expect(parseXml(xml.body).submission.field).toContain(AWKWARD);
  expect(new URLSearchParams(form.body).get('values[description]')).toBe(AWKWARD);
  expect((await new Response(multipart.body, multipart).formData()).get('values[lastName]')).toBe(
    'Rossi',
  );
});

test('a call authenticates with OAuth 2 client credentials', async ({ server, office }) => {
  await using backEnd = await startReceiver((response) =>
    response.end('{"access_token":"granted"}'),
  );
  const createCall = await addWebService(office.admin.api, backEnd.url, {
    config: { auth: 'oauth2', user: 'intray', tokenUrl: `${backEnd.url}/token` },
    secrets: { password: 'client secret' },
  });
  await carryOut(server, office, [createCall()]);
  const [tokenRequest, request] = backEnd.requests;
  expect(tokenRequest.body).toBe('grant_type=client_credentials');
  expect(request.headers.authorization).toBe('Bearer granted');
});

test('a call is signed as Standard Webhooks specifies', async ({ server, office }) => {
  await using backEnd = await startReceiver();
  const signingSecret = `whsec_${btoa('twenty-four bytes of key')}`;
  const createCall = await addWebService(office.admin.api, backEnd.url, {
    secrets: { signingSecret },
  });
  const { id } = await carryOut(server, office, [createCall()]);
  const [{ body, headers }] = backEnd.requests;
  expect(new Webhook(signingSecret).verify(body, headers)).toMatchObject({ id });
});

test("an integration's secret is neither stored nor returned in plaintext", async ({
  server,
  office,
}) => {
  const password = 'client secret';
  await addWebService(office.admin.api, 'https://backend.example.org', {
    config: { auth: 'bearer' },
    secrets: { password },
  });
  const { rows } = await server.services.database.pool.query(
    `select config, encode(sealed_secrets, 'escape') from integrations`,
  );
  expect(JSON.stringify([rows, await office.admin.api('GET /integrations')])).not.toContain(
    password,
  );
});

test('an integration that a workflow uses cannot be deleted', async ({ office }) => {
  await using backEnd = await startReceiver();
  const action = (await addWebService(office.admin.api, backEnd.url))();
  await office.publish(claimWith(onSubmit(action)));
  const request = office.admin.api('DELETE /integrations/{id}', {
    params: { id: action.params.integrationId },
  });
  expect(await outcomeOf(request)).toBe('in_use');
});

test('writing to PostgreSQL binds its values, and writing again makes no second row', async ({
  server,
  office,
}) => {
  const { pool } = server.services.database;
  await pool.query(
    'create table claims (reference text, "Note" text, amount numeric, day date, consent boolean)',
  );
  const { id } = await office.admin.api('POST /integrations', {
    body: databaseIntegration(office.databaseUrl),
  });
  const columns = {
    reference: '{{ reference }}',
    Note: '{{ values.description }}',
    amount: '{{ values.amount }}',
    day: '{{ values.incidentDate }}',
    consent: '{{ values.consent }}',
  };
  const write: Action = {
    type: 'dbWrite',
    params: { integrationId: id, table: 'public.claims', columns },
  };
  const { reference, calls } = await carryOut(server, office, [write, write]);
  expect(calls).toMatchObject([{ ok: true }, { ok: true }]);
  expect((await pool.query('select *, day::text from claims')).rows).toEqual([
    { reference, Note: AWKWARD, amount: '500', day: '2026-10-13', consent: true },
  ]);
});

const upload = (office: Office, source: string | Buffer) =>
  office.admin.api('POST /integrations', {
    body: {
      name: randomUUID(),
      kind: 'plugin',
      config: {},
      file: Buffer.from(source).toString('base64'),
    },
  });

test('the example plug-in fetches, logs, keeps a value, and lends templates a function', async ({
  server,
  office,
}) => {
  await using desk = await startReceiver((response) => response.end('{"number":41}'));
  const { id } = await upload(office, await readFile(join(ROOT, 'docs/plugins/tickets.js')));
  const [{ name: action, parameters }] =
    (await office.admin.api('GET /integrations')).items[0].plugin?.actions ?? [];
  const values = {
    [parameters[0].name]: desk.url,
    [parameters[1].name]: '{{ values.iban | masked }}',
  };
  const item = await carryOut(server, office, [
    { type: 'plugin', params: { integrationId: id, action, values } },
  ]);
  expect(Object.values(item.kept)).toEqual(['41']);
  expect(desk.requests[0].body).toContain('•2051');
});

test('a plug-in that loops, hoards memory or reaches for the host fails alone', async ({
  serverWith,
}) => {
  const server = await serverWith({ settings: { CALL_TIMEOUT_SECONDS: '4' } });
  const office = await openOffice(server);
  const { id } = await upload(
    office,
    `export default { actions: {
    loop: { run() { for (;;); } },
    hoard: { run() { for (const all = []; ; ) all.push(new ArrayBuffer(1e6)); } },
    pry: { run: () => process.env },
    fine: { run() { console.log('still here'); } } } }`,
  );
  const { calls } = await carryOut(
    server,
    office,
    ['loop', 'hoard', 'pry', 'fine'].map((action) => ({
      type: 'plugin',
      params: { integrationId: id, action, values: {} },
    })),
  );
  expect(calls.map(({ detail }) => detail)).toEqual(
    [/longer than/, /memory/, /not defined/, /still here/].map((words) =>
      expect.stringMatching(words),
    ),
  );
  expect(await outcomeOf(upload(office, 'export default {'))).toBe('faulty_file');
});

test('the guard refuses loopback by address and by name, for every kind, unless the operator lists it', async ({
  serverWith,
}) => {
  await using listener = await startReceiver();
  const { port } = new URL(listener.url);
  const server = await serverWith({
    services: { guard: createGuard(['listed.test'], async () => ['127.0.0.1']) },
  });
  const { api } = (await openOffice(server)).admin;
  const failureOf = async (kind: IntegrationKind, host: string) => {
    const config = {
      host,
      port,
      url: `http://${host}:${port}`,
      auth: 'none',
      security: 'none',
      from: 'a@example.org',
      engine: 'postgresql',
      database: 'x',
    };
    return (await api('POST /integrations/test', { body: { name: 'x', kind, config } })).failure;
  };
  for (const kind of ['webService', 'smtp', 'database'] as const) {
    expect([await failureOf(kind, '127.0.0.1'), await failureOf(kind, 'inside.test')]).toEqual([
      'address_refused',
      'address_refused',
    ]);
  }
  expect(listener.requests).toEqual([]);
  expect(await failureOf('webService', 'listed.test')).toBeUndefined();

  listener.answer = (response) =>
    response.writeHead(302, { location: `${listener.url}/elsewhere` }).end();
  expect([await failureOf('webService', 'listed.test'), listener.requests.length]).toEqual([
    'rejected',
    2,
  ]);
});
