import { CLAIM_FILE, claimAnswers } from '../support/forms';
import { newAddress } from '../support/office';
import { addField, fillClaim, publish, signInByScreens } from './steps';
import {
  answer,
  button,
  chooseFile,
  expect,
  expectAccessible,
  link,
  region,
  test,
  textbox,
} from './support';

test('acceptance 1: a new organisation saves its first form as a draft', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await textbox(page, 'E-mail address').waitFor();
  await expectAccessible(page);
  await signInByScreens(page, server, newAddress());
  await textbox(page, 'Name of the organisation').fill('Town hall');
  await button(page, 'Create organisation').click();

  await expect(page.getByText('No forms yet – create your first.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New form').click();
  await textbox(page, 'Name').fill('Dog licence');
  await button(page, 'Create form').click();
  await addField(page, 'Text', 'Name of the dog');
  await addField(page, 'Date', 'Born on');
  await expectAccessible(page);
  await button(page, 'Save draft').click();
  await expect(page.getByText('Draft saved')).toBeVisible();

  await link(page, 'Forms').click();
  await expect(link(page, 'Dog licence')).toContainText(/Draft\s*Version 0/);
  await page.reload();
  await link(page, 'Dog licence').click();
  await expect(page.getByRole('navigation', { name: 'Outline' })).toContainText(
    /Name of the dog\s*Born on/,
  );
});

test('acceptance 2: a missing label blocks publishing, and the message leads to the field', async ({
  page,
  office,
  visit,
}) => {
  await visit(`/forms/${(await office.publish()).id}`);
  await button(page, 'Policy number').click();
  await textbox(page, 'Label · English').fill('   ');
  await button(page, 'First name').click();
  await button(page, 'Publish').click();

  const problem = button(page.getByRole('dialog'), /Versicherungsnummer/);
  await expect(problem).toContainText('Enter a label in the default language.');
  await expectAccessible(page);
  await problem.click();
  await expect(textbox(page, 'Label · German')).toHaveValue('Versicherungsnummer');
  await expect(page.getByText('Published v1')).toBeVisible();
});

test('acceptance 3: a second version is listed, and an old item keeps the first', async ({
  page,
  office,
  visit,
}) => {
  const form = await office.publish();
  const old = await office.submit(form);
  await visit(`/forms/${form.id}`);
  await button(page, 'Last name').click();
  await textbox(page, 'Label · English').fill('Surname');
  await button(page, 'Place of incident').click();
  await button(page, 'Delete field').click();
  await publish(page);
  await expect(page.getByText('Published v2')).toBeVisible();

  await page.getByRole('tab', { name: 'Versions' }).click();
  await expect(page.getByRole('main')).toContainText(/Version 2\s*Live.*Version 1/);
  await expectAccessible(page);

  const recent = await office.submit(form, claimAnswers, { version: 2 });
  await link(page, 'General').click();
  await link(page, old.reference).click();
  await expect(answer(page, 'Last name')).toContainText('Rossi');
  await expect(answer(page, 'Place of incident')).toContainText('Kitchen');
  await link(page, recent.reference).click();
  await expect(answer(page, 'Surname')).toContainText('Rossi');
  await expect(answer(page, 'Place of incident')).toBeHidden();
});

test('acceptance 4: an empty required e-mail shows an error, and nothing is sent', async ({
  page,
  office,
}) => {
  const sent: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && sent.push(request.url()));
  await page.goto(`/f/${(await office.publish()).id}`);
  await fillClaim(page, { email: '' });
  await button(page, 'Submit').click();

  await expect(page.locator('.summary')).toBeFocused();
  await expect(textbox(page, 'E-mail')).toHaveAccessibleDescription('Enter an e-mail address');
  await expectAccessible(page);
  await link(page, 'E-mail – Enter an e-mail address').click();
  await expect(textbox(page, 'E-mail')).toBeFocused();
  await expect(textbox(page, 'Last name')).toHaveValue('Rossi');
  expect(sent).toEqual([]);
});

test('acceptance 5: a claim over 1,000 goes to Review, and a smaller one stays Received', async ({
  page,
  visit,
}) => {
  await visit('/');
  await chooseFile(page, button(page, 'Import'), CLAIM_FILE);
  await publish(page);
  await page.goto(await textbox(page, 'Link to the form').inputValue());
  for (const amount of ['1500', '500']) {
    await fillClaim(page, { amount });
    await button(page, 'Submit').click();
    await expect(page.getByText(/\d{4}-CLM-00000\d/)).toBeVisible();
    await button(page, 'Fill in again').click();
  }

  await page.goto('/');
  await link(page, 'General').click();
  await expect(link(page, '€500.00')).toContainText('Received');
  await expect(link(page, '€1,500.00')).toContainText('Review');
  await link(page, '€1,500.00').click();
  await expect(region(page, 'Item')).toContainText(
    'Amount claimed is over €1,000, so set to Review',
  );
  await expectAccessible(page);

  await button(page, 'Approve').click();
  await expect(link(page, '€1,500.00')).toContainText('Approved');
  await expect(region(page, 'Item')).toContainText('You pressed “Approve”');
  await page.goBack();
  await expect(region(page, 'Item')).toBeHidden();
  await expect(link(page, '€500.00')).toBeVisible();
});
