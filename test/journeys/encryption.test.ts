import { parseTable } from '@intray/core/designing/table';
import type { FormFile } from '@intray/core/forms/form-file';
import { defaultWorkflow, statusButton } from '@intray/core/workflow/default-workflow';
import { cipherOf } from '@intray/device/age';
import type { Locator, Page } from '@playwright/test';
import { latestCode } from '../../dev/errands';
import { formWith } from '../support/forms';
import { dumpStorage } from '../support/storage-dump';
import { onSubmit, setStatus } from '../support/workflows';
import {
  answer,
  button,
  downloadFile,
  expect,
  heading,
  link,
  pickFromMenu,
  region,
  select,
  test,
  textbox,
} from './support';

const MARKER = 'Zebrafisch';
const report: FormFile = {
  ...formWith(
    { key: 'story', type: 'text', label: { en: 'Story' } },
    { key: 'urgent', type: 'checkbox', label: { en: 'Urgent' }, readable: true },
    { key: 'proof', type: 'file', label: { en: 'Proof' } },
  ),
  settings: { encrypted: true },
  workflow: {
    ...defaultWorkflow('en'),
    triggers: [
      {
        ...onSubmit(setStatus('inProgress')),
        condition: { fieldKey: 'urgent', operator: 'notEmpty' },
      },
    ],
  },
};

const downloadText = async (page: Page, opener: Locator) =>
  String(await downloadFile(page, opener));

async function makeKey(page: Page, label = 'Make a new key') {
  await button(page, label).click();
  const sheet = await downloadText(page, button(page, 'Save the recovery sheet'));
  await expect(button(page, 'Use this key')).toBeDisabled();
  await textbox(page, 'Recovery sheet').fill(sheet);
  await button(page, 'Use this key').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  return sheet;
}

const onDevice = async (page: Page) =>
  JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(() => ({ ...sessionStorage })),
  ]);

test('an encrypted item is read by holders only, through granting, removing and recovering', async ({
  page,
  browser,
  visit,
  server,
  office,
}) => {
  const requestBodies: string[] = [];
  page.on('request', (request) => requestBodies.push(`${request.url()} ${request.postData()}`));
  await visit('/settings/encryption');
  await makeKey(page);
  const form = await office.publish(report);

  await page.goto(`/f/${form.id}`);
  await expect(page.getByText('so that your form can be routed: Urgent')).toBeVisible();
  await textbox(page, /^Story/).fill(`${MARKER} story`);
  await page.getByRole('checkbox').check();
  await page.locator('[type=file]').setInputFiles({
    name: `${MARKER}.txt`,
    mimeType: 'text/plain',
    buffer: Buffer.from(`${MARKER} file`),
  });
  await page.getByText('Your answers so far are kept').waitFor();
  const withDraft = await onDevice(page);
  await button(page, 'Submit').click();
  await heading(page, /^Thank you/).waitFor();
  await office.submit(form, {}, { ciphertext: btoa('age-encryption.org/v1\nbroken') });

  await page.goto(`/inboxes/${form.inboxId}`);
  await expect(link(page, /000002/)).toContainText('Cannot be decrypted');
  await page.getByRole('searchbox').fill('ebrafi');
  await expect(link(page, /-REQ-/)).toHaveText([/Zebrafisch story.*In progress/]);
  await link(page, /-REQ-/).click();
  await textbox(page, 'Add a note for colleagues').fill(`${MARKER} note`);
  await page.keyboard.press('Enter');
  await expect(region(page, 'Item').getByRole('listitem').last()).toContainText(`${MARKER} note`);
  expect(await downloadText(page, button(page, `${MARKER}.txt`))).toBe(`${MARKER} file`);
  await button(page, 'Export').click();
  await select(page, 'Format', 'CSV');
  expect(
    parseTable(await downloadText(page, button(page.getByRole('dialog'), 'Export')), ',').slice(1),
  ).toEqual([expect.arrayContaining([`${MARKER} story`])]);

  for (const source of [requestBodies, await dumpStorage(server), withDraft, await onDevice(page)])
    expect(JSON.stringify(source).match(/.{0,80}ebrafi/)).toBeNull();

  const itemUrl = page.url().split('?')[0];
  const clerk = await office.hire('Processor');
  const second = await browser.newPage({
    baseURL: server.url,
    viewport: { width: 1440, height: 860 },
  });
  await second.request.post('/api/v1/auth/code', { data: { email: clerk.email } });
  await second.request.post('/api/v1/auth/verify', {
    data: { email: clerk.email, code: latestCode(server.mail, clerk.email) },
  });
  await second.goto(itemUrl);
  await link(second, 'Get access').click();
  await button(second, 'Ask for the key').click();
  const fingerprint = await second.getByText(/^(\w{4} ){4}\w{4}$/).innerText();
  await page.goto('/settings/encryption');
  await button(page, 'Grant').click();
  await expect(page.getByRole('dialog')).toContainText(fingerprint);
  await button(page, 'They match').click();
  await second.getByText('This device holds the key').waitFor();

  await button(page, 'Remove').click();
  await button(page, 'Remove this device').click();
  await page.getByText('Make a new key, so that').waitFor();
  const newest = /^AGE.*/m.exec(await makeKey(page))?.[0] ?? '';
  await button(second, 'Use the recovery sheet').click();
  await textbox(second, 'Recovery sheet').fill(newest.toLowerCase());
  await button(second, 'Unlock').click();
  await expect(second.getByRole('dialog')).toHaveCount(0);
  await second.getByText('This device holds the key').waitFor();
  await second.goto(itemUrl);
  await expect(answer(second, 'Story')).toContainText(`${MARKER} story`);
  await second.close();
});

test('amendments to an encrypted item are stored encrypted', async ({
  page,
  visit,
  server,
  office,
}) => {
  await visit('/settings/encryption');
  await makeKey(page);
  const officeFields = [
    { key: 'finding', type: 'text', label: { en: 'Finding' }, required: true },
    { key: 'grade', type: 'number', label: { en: 'Grade' }, readable: true },
  ];
  const triggers = [
    { ...statusButton('finish', { en: 'Finish' }, 'done'), asks: ['finding', 'grade'] },
  ];
  const form = await office.publish({
    ...report,
    definition: { ...report.definition, officeFields },
    workflow: { ...report.workflow, triggers },
  });
  await page.goto(`/f/${form.id}`);
  await textbox(page, /^Story/).fill(`${MARKER} story`);
  await button(page, 'Submit').click();
  await link(page, 'Follow your case').waitFor();

  await page.goto(`/inboxes/${form.inboxId}`);
  await link(page, /-REQ-/).click();
  await button(page, 'Finish').click();
  await textbox(page, 'Finding').fill(`${MARKER} finding`);
  await textbox(page, /^Grade/).fill('3');
  await button(page.getByRole('dialog'), 'Finish').click();
  await expect(answer(page, 'Finding')).toContainText(`${MARKER} finding`);
  await pickFromMenu(page, 'More actions', 'Correct answers');
  await textbox(page, /^Story/).fill(`${MARKER} retold`);
  await page.getByRole('checkbox', { name: /^Urgent/ }).click();
  await button(page, 'Save').click();
  await expect(answer(page, 'Change to Story')).toHaveText(/story.*retold/);
  await expect(link(page, /-REQ-/)).toHaveText(/^\S+Zebrafisch retold/);
  await expect(answer(page, 'Finding')).toContainText(`${MARKER} finding`);
  const { items } = await office.admin.api('GET /inboxes/{id}/submissions', {
    params: { id: form.inboxId },
    query: {},
  });
  expect(items[0].values).toEqual({ urgent: true, grade: 3 });
  expect(/.{80}ebrafi/.exec(await dumpStorage(server))?.[0]).toBeUndefined();
});

test('the case page of an encrypted item shows only its status', async ({ page, office }) => {
  const cipher = await cipherOf(undefined);
  await office.admin.api('POST /encryption/keys', { body: { recipient: cipher.recipient } });
  const form = await office.publish(report);
  const { caseLink } = await office.submit(
    form,
    { urgent: true },
    { ciphertext: await cipher.sealText('{}') },
  );
  await page.goto(caseLink);
  await expect(page.getByRole('main')).toHaveText(/-REQ-000001Status In progress$/);
});

test('a page that was opened before the form became encrypted sends no plaintext', async ({
  page,
  office,
}) => {
  const form = await office.publish({ ...report, settings: {} });
  await page.goto(`/f/${form.id}`);
  await office.admin.api('POST /encryption/keys', {
    body: { recipient: (await cipherOf(undefined)).recipient },
  });
  await office.revise(form, ({ definition }) => (definition.encrypted = true));
  const requestBodies: (string | null)[] = [];
  page.on('request', (request) => requestBodies.push(request.postData()));

  await textbox(page, /^Story/).fill(MARKER);
  await page
    .locator('[type=file]')
    .setInputFiles({ name: 'proof.txt', mimeType: 'text/plain', buffer: Buffer.from(MARKER) });
  await button(page, 'Submit').click();
  await heading(page, /^Thank you/).waitFor();
  expect(requestBodies.join()).toContain('ciphertext');
  expect(requestBodies.join()).not.toContain(MARKER);
});

test('an Administrator replaces a lost key, starting from the search notice', async ({
  page,
  visit,
  office,
}) => {
  const lostKey = await cipherOf(undefined);
  await office.admin.api('POST /encryption/keys', { body: { recipient: lostKey.recipient } });
  const form = await office.publish(report);
  await office.submit(form, {}, { ciphertext: await lostKey.sealText('{}') });

  await visit(`/inboxes/${form.inboxId}?q=story`);
  await link(page, 'Get access').click();
  await makeKey(page, 'Replace a lost key');
  await page.getByText('This device holds the key').waitFor();
  expect(
    (await office.admin.api('GET /public/forms/{id}/key', { params: form })).recipient,
  ).not.toBe(lostKey.recipient);
});
