import { createApi, type Api, type DownloadedFile } from '@intray/core/api/client';
import { unzipSync } from 'fflate';
import { describe, expect } from 'vitest';
import { signIn, type Person } from '../../dev/errands';
import {
  caseAnswers,
  createCaseApi,
  createCaseForm,
  pressButton,
  submitCase,
} from '../../test/support/casework';
import { openOffice, type Office } from '../../test/support/office';
import { startReceiver } from '../../test/support/receiver';
import type { TestServer } from '../../test/support/server';
import { dumpStorage } from '../../test/support/storage-dump';
import { addWebService, onSubmit } from '../../test/support/workflows';
import { requestsInto } from './requests';
import { DAY_MINUTES, outcomeOf, test, times } from './support';

const MARKERS = 'zebrafisch|quokka';

function searchInbox({ admin }: Office, { inboxId }: { inboxId: string }, q: string) {
  return admin.api('GET /inboxes/{id}/submissions', { params: { id: inboxId }, query: { q } });
}

/** Puts `MARKERS` in an item's answers, file, document, history, search index and pending call. */
async function createMarkedItem(office: Office) {
  const { api } = office.admin;
  await using receiver = await startReceiver((response) => response.writeHead(500).end());
  const createCall = await addWebService(api, receiver.url);
  const form = await office.publish(
    createCaseForm(onSubmit({ type: 'document', params: { format: 'xml' } }, createCall())),
  );
  const receipt = [await office.upload(form, 'Zebrafisch.txt', 'Zebrafisch')];
  const item = await office.submit(form, {
    firstName: 'Giulia',
    lastName: 'Quokka',
    email: 'zebrafisch@example.org',
    amount: 20_000,
    receipt,
  });
  await office.drainJobs();
  await searchInbox(office, form, 'quokka');
  await api('POST /submissions/{id}/correct', {
    params: item,
    body: { values: { lastName: 'Zebrafisch' } },
  });
  await api('POST /submissions/{id}/note', { params: item, body: { text: 'Zebrafisch rang' } });
  return { form, item };
}

function readArchive({ bytes }: DownloadedFile) {
  const files: Record<string, string> = {};
  for (const [path, content] of Object.entries(unzipSync(bytes)))
    files[path] = Buffer.from(content).toString();
  return files;
}

test("an item's archive contains its data, files and documents", async ({ office }) => {
  const { item } = await createMarkedItem(office);
  const archive = await office.admin.api('POST /submissions/archive', { body: { ids: [item.id] } });
  const directory = `items/${item.reference}`;
  expect(readArchive(archive)).toEqual({
    [`${directory}/item.json`]: expect.stringContaining('Quokka'),
    [`${directory}/answers.html`]: expect.stringContaining('Zebrafisch'),
    [`${directory}/files/Zebrafisch.txt`]: 'Zebrafisch',
    [`${directory}/documents/3-0 ${item.reference}.xml`]: expect.stringContaining('Quokka'),
  });
});

describe('erasure', () => {
  const eraseItem = ({ admin }: Office, params: { id: string }) =>
    admin.api('DELETE /submissions/{id}', { params });

  test('removes the content from every table and file', async ({ serverWith }) => {
    const server = await serverWith({});
    const office = await openOffice(server);
    await eraseItem(office, (await createMarkedItem(office)).item);
    expect(
      new RegExp(`.{0,80}(${MARKERS})`, 'i').exec(await dumpStorage(server))?.[0],
    ).toBeUndefined();
  });

  test("removes the item's pending jobs", async ({ server, office }) => {
    const { item } = await submitCase(office);
    const countJobs = async () =>
      (
        await server.services.database.pool.query(
          'select from graphile_worker.jobs where strpos(key, $1) > 0',
          [item.id],
        )
      ).rowCount;
    expect(await countJobs()).toBeGreaterThan(0);
    await eraseItem(office, item);
    expect(await countJobs()).toBe(0);
  });

  test('invalidates the case link', async ({ server, office }) => {
    const { form, item } = await submitCase(office);
    await eraseItem(office, item);
    expect(
      await outcomeOf(createCaseApi(server, item)('GET /public/forms/{id}/case', { params: form })),
    ).toBe('not_found');
  });

  test('is audited by reference', async ({ office }) => {
    const { item } = await submitCase(office);
    await eraseItem(office, item);
    const { items } = await office.admin.api('GET /audit-log', { query: {} });
    expect(items[0]).toMatchObject({ action: 'itemErased', subject: item.reference });
  });

  test('keeps the search terms that another item shares', async ({ office }) => {
    const { form, item } = await submitCase(office);
    const otherItem = await office.submit(form, caseAnswers);
    await searchInbox(office, form, 'giulia');
    await eraseItem(office, item);
    expect((await searchInbox(office, form, 'giulia')).items).toMatchObject([{ id: otherItem.id }]);
  });

  test('is not undone by a repeated submission', async ({ office }) => {
    const form = await office.publish();
    const item = await office.submit(form);
    await eraseItem(office, item);
    expect(await office.submit(form, undefined, { id: item.id })).toEqual(item);
    expect(await outcomeOf(office.admin.api('GET /submissions/{id}', { params: item }))).toBe(
      'not_found',
    );
  });
});

describe('retention', () => {
  /** Submits three items, and closes one 40 days ago and one today. */
  async function createAgedItems(server: TestServer) {
    const office = await openOffice(server);
    const form = await office.publish();
    const [oldItem, recentItem, openItem] = await times(3, () => office.submit(form));

    /** Returns a new session, because the access token expires with the clock. */
    async function advanceDays(dayCount: number): Promise<Person> {
      await server.clock.advance(dayCount * DAY_MINUTES);
      await server.drainJobs();
      return signIn(server, office.admin.email);
    }

    await pressButton(office.admin, oldItem, 'approve');
    const admin = await advanceDays(40);
    await pressButton(admin, recentItem, 'approve');
    return { admin, form, recentItem, openItem, advanceDays };
  }

  async function listItemIds({ api }: Person, { inboxId }: { inboxId: string }) {
    const { items } = await api('GET /inboxes/{id}/submissions', {
      params: { id: inboxId },
      query: {},
    });
    return new Set(items.map(({ id }) => id));
  }

  test('erases nothing by default', async ({ serverWith }) => {
    const { admin, form } = await createAgedItems(await serverWith({}));
    expect((await listItemIds(admin, form)).size).toBe(3);
  });

  test('previews the number of items that a period would erase', async ({ serverWith }) => {
    const { admin, form } = await createAgedItems(await serverWith({}));
    expect(
      await admin.api('GET /forms/{id}/retention', { params: form, query: { days: 30 } }),
    ).toEqual({ days: null, count: 1 });
  });

  test('counts from the final status', async ({ serverWith }) => {
    const { admin, form, recentItem, openItem, advanceDays } = await createAgedItems(
      await serverWith({}),
    );
    await admin.api('PUT /forms/{id}/retention', { params: form, body: { days: 30 } });
    expect(await listItemIds(await advanceDays(29), form)).toEqual(
      new Set([recentItem.id, openItem.id]),
    );
    expect(await listItemIds(await advanceDays(2), form)).toEqual(new Set([openItem.id]));
  });
});

describe("an organisation's archive", () => {
  async function downloadArchive({ admin: { api } }: Office) {
    const { items: parts } = await api('GET /organisation/archive');
    return readArchive(await api('POST /organisation/archive', { body: parts[0] }));
  }

  test('contains users, the audit log and attachments', async ({ office }) => {
    const { item } = await createMarkedItem(office);
    expect(await downloadArchive(office)).toMatchObject({
      'users.jsonl': expect.stringContaining(office.admin.email),
      'audit-log.jsonl': expect.stringContaining('formPublished'),
      [`items/${item.reference}/files/Zebrafisch.txt`]: 'Zebrafisch',
    });
  });

  test('contains form files that can be imported', async ({ office }) => {
    const { form } = await submitCase(office);
    const files = await downloadArchive(office);
    const body = JSON.parse(files[`forms/Request ${form.id}/version 1.json`]);
    expect(await outcomeOf(office.admin.api('POST /forms', { body }))).toBe('ok');
  });
});

describe('closing an organisation', () => {
  const closeOrganisation = (api: Api, name = 'Example Insurance') =>
    api('POST /organisation/closing', { body: { name } });

  async function createTokenApi(server: TestServer, office: Office) {
    const body = { name: 'Back end', roleId: await office.roleId('Administrator'), groupIds: [] };
    return createApi(
      server.transport,
      (await office.admin.api('POST /api-tokens', { body })).token,
    );
  }

  test('requires its name', async ({ office }) => {
    expect(await outcomeOf(closeOrganisation(office.admin.api, 'Another'))).toBe('invalid_request');
  });

  test('is forbidden to an API token', async ({ server, office }) => {
    expect(await outcomeOf(closeOrganisation(await createTokenApi(server, office)))).toBe(
      'forbidden',
    );
  });

  test('revokes sessions and API tokens immediately', async ({ server, office }) => {
    const tokenApi = await createTokenApi(server, office);
    await closeOrganisation(office.admin.api);
    expect(await outcomeOf(office.admin.api('GET /forms'))).toBe('not_signed_in');
    expect(await outcomeOf(tokenApi('GET /forms'))).toBe('not_signed_in');
  });

  test('takes its forms offline immediately', async ({ office }) => {
    const { form } = await submitCase(office);
    await closeOrganisation(office.admin.api);
    expect(await outcomeOf(office.submit(form, caseAnswers))).toBe('not_found');
  });

  test("keeps another organisation's items", async ({ server, office }) => {
    const otherOffice = await openOffice(server);
    const { item } = await submitCase(otherOffice);
    await submitCase(office);
    await closeOrganisation(office.admin.api);
    await server.drainJobs();
    expect(await outcomeOf(otherOffice.admin.api('GET /submissions/{id}', { params: item }))).toBe(
      'ok',
    );
  });

  test('removes its data from every table and file', async ({ serverWith }) => {
    const server = await serverWith({});
    const office = await openOffice(server);
    const { form } = await createMarkedItem(office);
    await requestsInto(office);
    await office.upload(form, 'unclaimed.txt', 'Quokka');
    await closeOrganisation(office.admin.api);
    await server.drainJobs();

    const pattern = new RegExp(`.{80}(${MARKERS}|${office.orgId}|${office.admin.email})`, 'i');
    // The queue deletes the closing job's own row asynchronously, after the job has completed.
    await expect
      .poll(async () => pattern.exec(await dumpStorage(server))?.[0], { timeout: 20_000 })
      .toBeUndefined();
  });
});
