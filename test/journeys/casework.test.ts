import { insuranceClaim } from '@intray/core/templates/insurance-claim';
import { extractText } from 'unpdf';
import { createCaseForm } from '../support/casework';
import { PIXEL } from '../support/forms';
import { newAddress } from '../support/office';
import { dumpStorage } from '../support/storage-dump';
import { addField, publish } from './steps';
import {
  answer,
  button,
  chooseFile,
  downloadFile,
  expect,
  expectAccessible,
  link,
  PHONE,
  pickFromMenu,
  select,
  test,
  textbox,
} from './support';

const claim = {
  firstName: 'Giulia',
  lastName: 'Rossi',
  policyNumber: 'POL-40211876',
  claimType: 'water',
  incidentDate: '2026-10-13',
  amount: 500,
  description: 'A pipe burst.',
  declaration: true,
  signature: { name: 'Giulia Rossi' },
};

test('a claim goes through a correction and two approvals to a letter with the approved amount on the case page', async ({
  page,
  context,
  visit,
  server,
  office,
}) => {
  const form = await office.publish(insuranceClaim);
  const [clerk, lead, email] = [
    await office.hire('Processor'),
    await office.hire('Processor'),
    newAddress(),
  ];
  const dialog = page.getByRole('dialog');

  await page.goto(`/f/${form.id}`);
  for (const name of ['firstName', 'lastName', 'policyNumber'])
    await page.locator(`[name=${name}]`).fill(claim[name]);
  await textbox(page, 'E-mail').fill(email);
  await button(page, 'Continue').click();
  await page.getByLabel('Water').check();
  for (const name of ['incidentDate', 'amount', 'description'])
    await page.locator(`[name=${name}]`).fill(String(claim[name]));
  await button(page, 'Continue').click();
  await page.getByRole('checkbox').check();
  await textbox(page, 'Full name as signature').fill('Giulia Rossi');
  await button(page, 'Continue').click();
  await button(page, 'Submit').click();
  const newPagePromise = context.waitForEvent('page');
  await link(page, 'Follow your case').click();
  const casePage = await newPagePromise;
  await casePage.setViewportSize(PHONE.viewport);
  await expect(casePage.getByRole('main')).toContainText('Status Received');
  const token = new URL(casePage.url()).hash.slice(1);
  expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toContain(token);

  await visit(`/inboxes/${form.inboxId}`, clerk);
  await link(page, /-CLM-/).click();
  await button(page, 'Ask for a correction').click();
  await textbox(dialog, 'Message').fill('The invoice says 5,000. Which is right?');
  await dialog.getByRole('checkbox', { name: 'Amount claimed' }).click();
  await dialog.getByRole('checkbox', { name: 'Photos and receipts' }).click();
  await button(dialog, 'Send').click();
  await page.getByText('Waiting for the respondent’s correction').waitFor();
  await expect
    .poll(() => server.mail.to(email).filter(({ text }) => text.includes(token)))
    .toHaveLength(2);

  await casePage.reload();
  await textbox(casePage, /^Amount claimed/).fill('five');
  await expect(casePage.getByRole('textbox')).toHaveCount(1);
  await button(casePage, 'Send correction').click();
  await expect(casePage.getByRole('alert')).toContainText('Amount claimed – Enter a number');
  await expectAccessible(casePage);
  await textbox(casePage, /^Amount claimed/).fill('5000');
  await casePage
    .locator('[type=file]')
    .setInputFiles({ name: 'invoice.png', mimeType: 'image/png', buffer: PIXEL });
  await button(casePage, 'Send correction').click();
  await expect(casePage.getByRole('main')).toContainText('We are assessing your claim');

  await page.goto(`/inboxes/${form.inboxId}?view=unread`);
  await link(page, /-CLM-.*Check again/).click();
  await expect(answer(page, 'Change to Amount claimed').first()).toHaveText(/€500.00.*€5,000.00/);
  await button(page, 'I have checked it').click();
  await button(page, 'Approve an amount').click();
  await textbox(dialog, 'Approved amount').fill('4200.5');
  await button(dialog, 'Approve an amount').click();
  await page.getByText('“Countersign” needs a second person').waitFor();
  await expect(button(page, 'Countersign')).toHaveCount(0);

  await visit(page.url().split('?')[0], lead);
  await button(page, 'Countersign').click();
  await expect(dialog).toContainText('for €4,200.50');
  await expectAccessible(page);
  await button(dialog, 'Countersign').click();
  await expect.poll(() => server.mail.to(email)).toHaveLength(3);

  await casePage.reload();
  await expect(casePage.getByRole('main')).toContainText('Status Approved');
  const letter = await downloadFile(casePage, button(casePage, /^Decision .*pdf$/));
  expect((await extractText(new Uint8Array(letter), { mergePages: true })).text).toContain(
    '€4,200.50',
  );
});

test('a designer adds an office field to a button, and an Administrator moves an old item to that workflow', async ({
  page,
  visit,
  office,
}) => {
  const form = await office.publish();
  const item = await office.submit(form);
  await visit(`/forms/${form.id}`);
  await button(page, 'Office fields').click();
  await addField(page, 'Number', 'Paid out');
  await page.getByRole('tab', { name: 'Workflow' }).click();
  await button(page, /presses Approve/).click();
  await page.getByRole('checkbox', { name: 'Paid out' }).click();
  await publish(page);
  await expect
    .poll(async () => (await office.admin.api('GET /forms/{id}', { params: form })).version)
    .toBe(2);

  await page.goto(`/inboxes/${form.inboxId}/${item.id}`);
  await pickFromMenu(page, 'More actions', 'Move to the current workflow');
  await select(page, '1 item in “Received” goes to', 'Review');
  await button(page, 'Apply').click();
  await page.getByText('Moved to the workflow of version 2, in Review').waitFor();
  await button(page, 'Approve').click();
  await textbox(page, /^Paid out/).fill('350');
  await button(page.getByRole('dialog'), 'Approve').click();
  await expect(answer(page, 'Paid out')).toContainText('350');
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('a paper form is entered with its scan and corrected, then found, exported and erased', async ({
    page,
    visit,
    server,
    office,
  }) => {
    const form = await office.publish(createCaseForm());
    const dialog = page.getByRole('dialog');
    await visit(`/inboxes/${form.inboxId}`);
    await pickFromMenu(page, 'More for this inbox', 'Enter for someone');
    await textbox(dialog, 'Date of receipt').fill('2026-11-23');
    await button(dialog, 'Type in the answers').click();
    await textbox(page, 'lastName').fill('Axolotl');
    await textbox(page, 'amount').fill('80');
    await button(page, 'Continue').click();
    await chooseFile(page, button(page, 'Add a file'), {
      name: 'scan.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('Axolotl'),
    });
    await button(page, 'Remove scan.txt').waitFor();
    await button(page, 'Continue').click();
    await button(page, 'Submit').click();
    await page.getByText(/-REQ-000001/).waitFor();

    await page.goto(`/inboxes/${form.inboxId}`);
    await link(page, /Axolotl.*23 Nov 2026/).click();
    await button(page, 'scan.txt').waitFor();
    await pickFromMenu(page, 'More actions', 'Correct answers');
    await textbox(dialog, 'amount').fill('90');
    await button(dialog, 'Save').click();
    await expect(answer(page, 'Change to amount')).toHaveText(/€80.00.*€90.00/);

    await page.goto('/settings/privacy');
    await textbox(page, /^Name, e-mail/).fill('axolotl');
    await button(page, 'Find').click();
    await page.getByRole('checkbox').click();
    expect((await downloadFile(page, button(page, 'Export'))).toString()).toContain(
      'files/scan.txt',
    );
    await button(page, 'Erase').click();
    await button(page, 'Erase for good').click();
    await page.getByText('No item matches').waitFor();
    expect(/.{80}axolotl/i.exec(await dumpStorage(server))?.[0]).toBeUndefined();
  });
});
