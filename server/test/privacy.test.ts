import { createApi, type Api, type DownloadedFile } from '@intray/core/api/client';
import { unzipSync } from 'fflate';
import { expect } from 'vitest';
import { signIn } from '../../dev/errands';
import { caseAnswers, createCaseApi, createCaseForm } from '../../test/support/casework';
import { openOffice, type Office } from '../../test/support/office';
import { startReceiver } from '../../test/support/receiver';
import { dumpStorage } from '../../test/support/storage-dump';
import { addWebService, onSubmit } from '../../test/support/workflows';
import { requestsInto } from './requests';
import { DAY_MINUTES, outcomeOf, test, times } from './support';

const MARKER = /.{0,80}(zebrafisch|quokka)/i;

/** An item with the marker in its answers, a file, a document, its history and a call that waits to be retried. */
async function markedItem(office: Office) {
  const { api } = office.admin;
  await using receiver = await startReceiver((response) => response.writeHead(500).end());
  const call = await addWebService(api, receiver.url);
  const form = await office.publish(
    createCaseForm(onSubmit({ type: 'document', params: { format: 'xml' } }, call())),
  );
  const receipt = [await office.upload(form, 'Zebrafisch.txt', 'Zebrafisch')];
  const params = await office.submit(form, {
    firstName: 'Giulia',
    lastName: 'Quokka',
    email: 'zebrafisch@example.org',
    amount: 20_000,
    receipt,
  });
  await office.drainJobs();
  const search = (q: string) =>
    api('GET /inboxes/{id}/submissions', { params: { id: form.inboxId }, query: { q } });
  await search('quokka');
  await api('POST /submissions/{id}/correct', {
    params,
    body: { values: { lastName: 'Zebrafisch' } },
  });
  await api('POST /submissions/{id}/note', { params, body: { text: 'Zebrafisch rang' } });
  return { form, params, search };
}

const filesIn = ({ bytes }: DownloadedFile) =>
  Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([path, content]) => [
      path,
      Buffer.from(content).toString(),
    ]),
  );

test('erasure leaves no trace of an item but its reference, and takes nothing of another', async ({
  server,
  office,
}) => {
  const { api } = office.admin;
  const { form, params, search } = await markedItem(office);
  const other = await office.submit(form, caseAnswers);
  const folder = `items/${params.reference}`;
  expect(filesIn(await api('POST /submissions/archive', { body: { ids: [params.id] } }))).toEqual({
    [`${folder}/item.json`]: expect.stringContaining('Quokka'),
    [`${folder}/answers.html`]: expect.stringContaining('Zebrafisch'),
    [`${folder}/files/Zebrafisch.txt`]: 'Zebrafisch',
    [`${folder}/documents/3-0 ${params.reference}.xml`]: expect.stringContaining('Quokka'),
  });

  await api('DELETE /submissions/{id}', { params });
  expect(MARKER.exec(await dumpStorage(server))?.[0]).toBeUndefined();
  const jobs = await server.services.database.pool.query(
    'select key from graphile_worker.jobs where strpos(key, $1) > 0',
    [params.id],
  );
  expect(jobs.rows).toEqual([]);
  expect(
    await outcomeOf(createCaseApi(server, params)('GET /public/forms/{id}/case', { params: form })),
  ).toBe('not_found');
  expect((await api('GET /audit-log', { query: {} })).items[0]).toMatchObject({
    action: 'itemErased',
    subject: params.reference,
  });
  expect(await search('giulia')).toMatchObject({ items: [{ id: other.id }] });
});

test('a device that sends an erased submission again does not bring it back', async ({
  office,
}) => {
  const form = await office.publish();
  const params = await office.submit(form);
  await office.admin.api('DELETE /submissions/{id}', { params });
  expect(await office.submit(form, undefined, { id: params.id })).toEqual(params);
  expect(await outcomeOf(office.admin.api('GET /submissions/{id}', { params }))).toBe('not_found');
});

test('retention is off until set, says how many it will erase, and counts from the final status', async ({
  serverWith,
}) => {
  const server = await serverWith({});
  const office = await openOffice(server);
  const params = await office.publish();
  const [old, recent, open] = await times(3, () => office.submit(params));
  let { api } = office.admin;
  async function leftAfter(days: number) {
    await server.clock.advance(days * DAY_MINUTES);
    await server.drainJobs();
    ({ api } = await signIn(server, office.admin.email));
    return new Set(
      (
        await api('GET /inboxes/{id}/submissions', { params: { id: params.inboxId }, query: {} })
      ).items.map(({ id }) => id),
    );
  }
  const close = (item: { id: string }) =>
    api('POST /submissions/{id}/press', { params: item, body: { triggerId: 'approve' } });

  await close(old);
  expect((await leftAfter(40)).size).toBe(3);
  await close(recent);
  expect(await api('GET /forms/{id}/retention', { params, query: { days: 30 } })).toEqual({
    days: null,
    count: 1,
  });
  await api('PUT /forms/{id}/retention', { params, body: { days: 30 } });
  expect(await leftAfter(29)).toEqual(new Set([recent.id, open.id]));
  expect(await leftAfter(2)).toEqual(new Set([open.id]));
});

test('an organisation exports everything and closes its account, which leaves nothing of it and all of another', async ({
  server,
  office,
}) => {
  const { api, email } = office.admin;
  const { form, params } = await markedItem(office);
  await requestsInto(office);
  await office.upload(form, 'unclaimed.txt', 'Quokka');
  const neighbour = await openOffice(server);
  const kept = await neighbour.submit(await neighbour.publish());

  const { items: parts } = await api('GET /organisation/archive');
  expect(parts).toEqual([{}]);
  const files = filesIn(await api('POST /organisation/archive', { body: parts[0] }));
  expect(files).toMatchObject({
    'users.jsonl': expect.stringContaining(email),
    'audit-log.jsonl': expect.stringContaining('formPublished'),
    [`items/${params.reference}/files/Zebrafisch.txt`]: 'Zebrafisch',
  });
  expect(
    await outcomeOf(
      api('POST /forms', { body: JSON.parse(files[`forms/Request ${form.id}/version 1.json`]) }),
    ),
  ).toBe('ok');

  const close = (caller: Api, name = 'Example Insurance') =>
    outcomeOf(caller('POST /organisation/closing', { body: { name } }));
  const { token } = await api('POST /api-tokens', {
    body: { name: 'Robot', roleId: await office.roleId('Administrator'), groupIds: [] },
  });
  const robot = createApi(server.transport, token);
  expect([await close(api, 'Another'), await close(robot), await close(api)]).toEqual([
    'invalid_request',
    'forbidden',
    'ok',
  ]);
  expect([
    await outcomeOf(api('GET /forms')),
    await outcomeOf(robot('GET /forms')),
    await outcomeOf(office.submit(form, caseAnswers)),
  ]).toEqual(['not_signed_in', 'not_signed_in', 'not_found']);

  await server.drainJobs();
  expect(await outcomeOf(neighbour.admin.api('GET /submissions/{id}', { params: kept }))).toBe(
    'ok',
  );
  const trace = new RegExp(`.{80}(zebrafisch|quokka|${office.orgId}|${email})`, 'i');
  // The queue removes the closing's own job a moment after it has run.
  await expect
    .poll(async () => trace.exec(await dumpStorage(server))?.[0], { timeout: 20_000 })
    .toBeUndefined();
});
