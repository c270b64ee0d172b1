import { insuranceClaim } from '@intray/core/templates/insurance-claim';
import type { Locator, Page } from '@playwright/test';
import { formWith } from '../support/forms';
import { openOffice } from '../support/office';
import { publish } from './steps';
import {
  button,
  chooseFile,
  expect,
  expectAccessible,
  heading,
  link,
  pickFromMenu,
  region,
  select,
  tabTo,
  test,
  textbox,
} from './support';

const outline = (page: Page) => page.getByRole('navigation', { name: 'Outline' });

test('a claim form of three pages is built and published by keyboard alone', async ({
  page,
  office,
  visit,
}) => {
  const { keyboard } = page;
  const press = async (target: Locator, key = 'Enter') => (
    await tabTo(target),
    keyboard.press(key)
  );
  const type = async (target: Locator, text: string) => (await tabTo(target), keyboard.type(text));
  async function add(kind: string, label: string) {
    await press(button(page, 'Add field'));
    await press(page.getByRole('menuitem', { name: kind, exact: true }));
    await expect(textbox(page, /^(Label|Heading)$/)).toBeFocused();
    await keyboard.type(label);
  }

  await visit('/');
  await press(button(page, 'New form'));
  await type(textbox(page, 'Name'), 'Claim\n');
  await add('Text', 'Last name');
  await press(page.getByRole('switch', { name: 'Required' }), 'Space');
  await add('New page', 'What happened');
  await add('Single choice', 'Type of claim');
  await type(textbox(page, 'Option 1'), 'Theft');
  await type(textbox(page, 'Option 2'), 'Water');
  await add('Number', 'Amount');
  await press(button(page, 'Add condition'));
  await add('Calculation', 'To pay');
  await type(textbox(page, 'Formula'), '[Amount] - 150');
  await add('New page', 'Confirm');
  await add('Signature', 'Signature');
  await press(button(page, 'Publish'));
  await press(button(page, 'Publish now'));

  const id = (await textbox(page, 'Link to the form').inputValue()).split('/').at(-1);
  expect(
    (await office.admin.api('GET /public/forms/{id}', { params: { id } })).definition.pages,
  ).toMatchObject([
    { fields: [{ key: 'lastName', required: true }] },
    {
      fields: [
        { key: 'typeOfClaim' },
        { visibleIf: { fieldKey: 'typeOfClaim', value: 'theft' } },
        { formula: 'amount - 150' },
      ],
    },
    { fields: [{ type: 'signature' }] },
  ]);
});

test('a template is changed by dragging, tried, compared and restored', async ({ page, visit }) => {
  await visit('/');
  await button(page, 'New form').click();
  await page.getByRole('radio', { name: 'Insurance claim' }).click();
  await button(page, 'Create form').click();
  await publish(page);
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();

  await page.getByRole('tab', { name: 'Design' }).click();
  await page
    .getByTestId('grip Photos and receipts')
    .dragTo(page.getByTestId('grip Last name'), { targetPosition: { x: 9, y: 4 } });
  await expect(outline(page)).toContainText(/First name\s*Photos and receipts\s*Last name/);
  await button(page, 'Try it').click();
  await button(page.getByRole('dialog'), 'Continue').click();
  await expect(page.getByRole('dialog')).toContainText('4 answers need your attention');
  await page.keyboard.press('Escape');

  await button(page, 'Publish').click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    'The field “Photos and receipts” has moved.',
  ]);
  await button(page, 'Publish now').click();
  await page.getByRole('tab', { name: 'Versions' }).click();
  await button(page, /^Version 1/).click();
  await button(page, 'View').click();
  await expect(region(page, 'Preview')).toContainText('About you');
  await page.keyboard.press('Escape');
  await button(page, 'Restore as draft').click();
  await page.getByRole('tab', { name: 'Design' }).click();
  await expect(outline(page)).toContainText(/First name\s*Last name/);
});

test('2,000 pasted options can be searched when filling in', async ({ page, office, visit }) => {
  const { id } = await office.admin.api('POST /forms', {
    body: formWith({ key: 'town', type: 'choice', label: { en: 'Town' }, options: [] }),
  });
  await visit(`/forms/${id}?part=field.town`);
  await button(page, 'Paste a list').click();
  const list = Array.from({ length: 2000 }, (_, index) => `Städtchen ${index}\t0${index}`);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), list.join('\n'));
  await textbox(page, 'Options').press('ControlOrMeta+V');
  await select(page, 'Column 2.*', 'Code for exports');
  await button(page, 'Add 2,000 options').click();
  await publish(page);

  await page.goto(await textbox(page, 'Link to the form').inputValue());
  await page.getByRole('searchbox').fill('stadtchen 1999');
  await expect(page.getByRole('radio')).toHaveAttribute('value', '01999');
});

test('acceptance 11: in German, screens and labels switch, and a missing translation falls back', async ({
  page,
  office,
  visit,
}) => {
  const file = structuredClone(insuranceClaim);
  delete file.definition.pages[0].fields[3].label.de;
  const form = await office.publish(file);
  await visit('/settings');
  await select(page, 'Interface language', 'Deutsch');
  await expect(link(page, 'Formulare')).toBeVisible();

  await page.goto(`/fill/${form.id}`);
  await expect(textbox(page, 'Vorname')).toBeVisible();
  await expect(textbox(page, 'Policy number')).toBeVisible();
  await expect(button(page, 'Weiter')).toBeVisible();

  await page.goto(`/forms/${form.id}/translations`);
  await button(page, 'Fehlend (1)').click();
  await expectAccessible(page);
  await textbox(page, 'Policy number · Deutsch').fill('Police');
  await expect(button(page, 'Fehlend (0)')).toBeVisible();
});

test("a translator's file is previewed and taken over, and an Arabic form mirrors", async ({
  page,
  office,
  visit,
}) => {
  const form = await office.publish();
  await visit(`/forms/${form.id}/translations`);
  await button(page, 'Languages').click();
  await button(page, /^Another language/).click();
  await page.getByRole('dialog').last().getByRole('searchbox').fill('arabic');
  await page.keyboard.press('Enter');
  await button(page, 'Close').click();

  const saved = page.waitForEvent('download');
  await pickFromMenu(page, 'Excel', 'Export for a translator');
  expect((await saved).suggestedFilename()).toBe('Insurance claim.xlsx');
  await button(page, 'Excel').click();
  const buffer = Buffer.from('\ufeffid;Arabic (ar)\ntitle;مطالبة');
  await chooseFile(page, page.getByRole('menuitem', { name: /Import/ }), {
    name: 'back.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await expect(heading(page, 'One text will change')).toBeVisible();
  await button(page, 'Take them over').click();
  await publish(page);
  await expect(page.getByText('Published v2')).toBeVisible();

  await page.goto(`/f/${form.id}?lang=ar`);
  await expect(heading(page, 'مطالبة')).toHaveCSS('direction', 'rtl');
});

test('an exported form is imported elsewhere, with its inbox mapped', async ({
  page,
  server,
  office,
  visit,
}) => {
  await visit(`/forms/${(await office.department('Claims')).form.id}/settings`);
  await page.getByText('without publishing').waitFor();
  await expectAccessible(page);
  const saved = page.waitForEvent('download');
  await button(page, 'Export form file').click();
  const path = await (await saved).path();

  await visit('/', (await openOffice(server)).admin);
  await chooseFile(page, button(page, 'Import'), path);
  await select(page, 'Inbox “Claims”', 'General');
  await button(page.getByRole('dialog'), 'Import').click();
  await expect(outline(page)).toContainText('Policy number');
});
