import { readFile } from 'node:fs/promises';
import { defaultWorkflow } from '@intray/core/workflow/default-workflow';
import { readSheet } from 'read-excel-file/node';
import { claimAnswers, formWith } from '../support/forms';
import { LATIN_LIST } from '../support/output';
import { onSubmit } from '../support/workflows';
import { button, chooseFile, expect, link, pickFromMenu, test, textbox } from './support';

test('acceptance 9: a processor without the permission has no Export button', async ({
  page,
  visit,
  office,
}) => {
  await office.admin.api('POST /roles', { body: { name: 'Trainee', permissions: ['process'] } });
  const form = await office.publish();
  const { reference } = await office.submit(form);
  await visit(`/inboxes/${form.inboxId}`, await office.hire('Trainee'));
  await link(page, reference).waitFor();
  await expect(button(page, 'Export')).toHaveCount(0);
});

test('acceptance 10: Excel has a row per item and a column per configured field', async ({
  page,
  visit,
  office,
}) => {
  const { form, inbox } = await office.department('Claims');
  await office.admin.api('PUT /inboxes/{id}', {
    params: inbox,
    body: { name: 'Claims', groupIds: [], columns: ['lastName', 'amount'] },
  });
  for (const amount of [1, 2, 3]) await office.submit(form, { ...claimAnswers, amount });
  await visit(`/inboxes/${inbox.id}`);
  await button(page, 'Export').click();
  const saved = page.waitForEvent('download');
  await button(page.getByRole('dialog'), 'Export').click();
  const rows = await readSheet(await (await saved).path());
  expect(rows.map((row) => row.slice(1, 3))).toEqual([
    ['Last name', 'Amount claimed'],
    ['Rossi', 3],
    ['Rossi', 2],
    ['Rossi', 1],
  ]);
});

test('a stylesheet is uploaded and tried, and a test run shows a letter', async ({
  page,
  visit,
  office,
}) => {
  const form = await office.publish({
    ...formWith({ key: 'who', type: 'text', label: { en: 'Who' } }),
    workflow: { ...defaultWorkflow('en'), triggers: [onSubmit()] },
  });
  await visit('/settings/integrations');
  await pickFromMenu(page, 'Add integration', 'XSL stylesheet');
  await chooseFile(page, button(page, 'Choose file'), {
    name: 'list.xsl',
    mimeType: 'text/xml',
    buffer: Buffer.from(LATIN_LIST),
  });
  const sample = page.waitForEvent('download');
  await pickFromMenu(page, /^Try it on a sample/, 'Request');
  expect(await readFile(await (await sample).path(), 'latin1')).toMatch(/<Größen[^]*>Who</);

  await page.goto(`/forms/${form.id}/workflow`);
  await pickFromMenu(page, 'Add action', 'Make a document');
  await textbox(page, 'Title').fill('Notice');
  await textbox(page, 'Letter').fill('Dear {{ values.who }}');
  await button(page, 'Run').click();
  await button(page, 'Submit').click();
  await expect(page.getByRole('img', { name: /^Notice .*\.pdf$/ }).first()).toBeAttached();
});
