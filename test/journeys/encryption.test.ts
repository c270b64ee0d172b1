import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseTable } from '@intray/core/designing/table';
import type { FormFile } from '@intray/core/forms/form-file';
import { defaultWorkflow } from '@intray/core/workflow/default-workflow';
import type { Locator, Page } from '@playwright/test';
import { latestCode } from '../../dev/errands';
import { formWith } from '../support/forms';
import { onSubmit, setStatus } from '../support/workflows';
import { answer, button, expect, heading, link, region, select, test, textbox } from './support';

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

async function downloaded(page: Page, opener: Locator) {
  const saved = page.waitForEvent('download');
  await opener.click();
  return readFile(await (await saved).path(), 'utf8');
}

async function makeKey(page: Page) {
  await button(page, 'Make a new key').click();
  const sheet = await downloaded(page, button(page, 'Save the recovery sheet'));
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
  const sent: string[] = [];
  page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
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
  expect(await downloaded(page, button(page, `${MARKER}.txt`))).toBe(`${MARKER} file`);
  await button(page, 'Export').click();
  await select(page, 'Format', 'CSV');
  expect(
    parseTable(await downloaded(page, button(page.getByRole('dialog'), 'Export')), ',').slice(1),
  ).toEqual([expect.arrayContaining([`${MARKER} story`])]);

  const { database, settings } = server.services;
  const dump = await database.pool.query(
    `select schema_to_xml('public', true, false, '')::text || schema_to_xml('graphile_worker', true, false, '')::text`,
  );
  const files = (await readdir(settings.FILES_DIR, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => readFile(join(entry.parentPath, entry.name), 'latin1'));
  for (const place of [sent, dump.rows, await Promise.all(files), withDraft, await onDevice(page)])
    expect(JSON.stringify(place).match(/.{0,80}ebrafi/)).toBeNull();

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
  await second.getByText('This device holds the key').waitFor();
  await second.goto(itemUrl);
  await expect(answer(second, 'Story')).toContainText(`${MARKER} story`);
  await second.close();
});
