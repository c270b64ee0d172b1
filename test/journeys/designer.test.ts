import { claimForm, formWith } from '../support/forms';
import { addField, publish } from './steps';
import {
  answer,
  button,
  chooseFile,
  expect,
  expectAccessible,
  link,
  PHONE,
  region,
  select,
  test,
  textbox,
} from './support';

test('rules set in the designer hold on the public page', async ({ page, office, visit }) => {
  const { id } = await office.admin.api('POST /forms', { body: formWith() });
  await visit(`/forms/${id}`);
  await addField(page, 'Number', 'Rooms');
  await textbox(page, 'Maximum').fill('12');
  await addField(page, 'Single choice', 'Home');
  await textbox(page, 'Option 1').fill('Owned');
  await textbox(page, 'Option 2').fill('Let');
  await button(page, 'Move up').click();
  await addField(page, 'Text', 'Contract number');
  await page.getByRole('switch', { name: 'Required' }).press('Space');
  await button(page, 'Length and pattern').click();
  await select(page, 'Format', 'Postcode of five digits');
  await button(page, 'Add condition').click();
  await select(page, 'Value', 'Let');

  await button(page, 'Edit Home').click();
  await textbox(page, 'Option 2').fill('Rented');
  await textbox(page, 'Label').fill('Your home');
  await expect(region(page, 'Preview')).toContainText('Shown when Your home is Rented');
  await publish(page);

  await page.goto(await textbox(page, 'Link to the form').inputValue());
  await expect(textbox(page, 'Contract number')).toBeHidden();
  await page.locator('[name=yourHome][value=rented]').check();
  await textbox(page, 'Contract number').fill('x12345y');
  await textbox(page, 'Rooms (optional)').fill('13');
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert').getByRole('link')).toHaveText([
    'Contract number – Enter a postcode of five digits',
    'Rooms – Enter 12 or less',
  ]);
});

test('deleting a field in use says where, and can be undone', async ({ page, office, visit }) => {
  await visit(`/forms/${(await office.publish()).id}`);
  await button(page, 'Type of claim').click();
  await button(page, 'Delete field').click();
  await expect(page.getByRole('dialog')).toContainText('Police report number');
  await button(page, 'Delete anyway').click();
  await expect(button(page, 'Type of claim')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, 'Type of claim')).toBeVisible();
});

test('when two people save one draft, the second is told and neither loses work', async ({
  page,
  office,
  visit,
}) => {
  const params = await office.publish();
  await visit(`/forms/${params.id}`);
  await button(page, 'City').click();
  await office.admin.api('PUT /forms/{id}/draft', {
    params,
    body: { ...claimForm, revision: 1, name: 'Their name' },
  });
  await textbox(page, 'Label · English').fill('Town');
  await expect(page.getByText('A colleague’s changes were added to yours')).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Their name');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await office.revise(
    params,
    ({ definition }) => (definition.pages[0].fields[6].label.en = 'Village'),
  );
  await textbox(page, 'Label · English').fill('Borough');
  await button(page, 'Save mine as a copy').click();
  await expect(button(page, 'Village')).toBeVisible();

  await link(page, 'Forms').click();
  await link(page, 'Their name (copy)').click();
  await expect(button(page, 'Borough')).toBeVisible();
});

test('a file that is no form file is refused with the reason', async ({ page, visit }) => {
  await visit('/');
  await chooseFile(page, button(page, 'Import'), {
    name: 'notes.json',
    mimeType: 'application/json',
    buffer: Buffer.from('Dear all'),
  });
  await expect(page.getByRole('dialog')).toContainText('This is not a form file');
});

test.describe("at a phone's width, in the dark", () => {
  test.use({ ...PHONE, colorScheme: 'dark' });

  test('a form is designed, published, filled in and decided', async ({ page, visit }) => {
    await visit('/');
    await button(page, 'New form').tap();
    await textbox(page, 'Name').fill('Pothole report');
    await button(page, 'Create form').tap();
    await addField(page, 'Text', 'Street');
    await page.getByRole('switch', { name: 'Required' }).tap();
    await expectAccessible(page);
    await publish(page);

    await link(page, 'Fill in here').tap();
    await button(page, 'Submit').tap();
    await link(page, 'Street – Enter an answer').tap();
    await expect(textbox(page, 'Street')).toBeFocused();
    await expectAccessible(page);
    await textbox(page, 'Street').fill('Mill Lane');
    await button(page, 'Submit').tap();
    await expect(page.getByText(/-POT-000001/)).toBeVisible();

    await page.goto('/inboxes');
    await link(page, 'General').tap();
    await link(page, 'Mill Lane').tap();
    await expect(answer(page, 'Street')).toContainText('Mill Lane');
    await expectAccessible(page);
    await button(page, 'Mark as done').tap();
    await expect(button(page, 'Reopen')).toBeVisible();
    await page.goBack();
    await expect(link(page, 'Mill Lane')).toContainText('Done');
  });
});
