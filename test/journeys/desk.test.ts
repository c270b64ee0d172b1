import { claimAnswers } from '../support/forms';
import type { Office } from '../support/office';
import {
  button,
  expect,
  expectAccessible,
  heading,
  link,
  PHONE,
  pickFromMenu,
  region,
  select,
  test,
  textbox,
} from './support';

async function fillInbox(office: Office, count: number) {
  const form = await office.publish();
  const items = [];
  for (let index = 0; index < count; index++)
    items.unshift(
      await office.submit(form, { ...claimAnswers, claimType: index % 3 ? 'water' : 'fire' }),
    );
  return { form, items };
}

test('a clerk clears ten items by keyboard, while a new one moves nothing', async ({
  page,
  visit,
  office,
}) => {
  const { form, items } = await fillInbox(office, 10);
  await visit(`/inboxes/${form.inboxId}?view=open`, await office.hire('Processor'));
  await link(page, items[0].reference).waitFor();
  const pane = region(page, 'Item');
  for (const item of items) {
    await page.keyboard.press('j');
    await heading(pane, item.reference).waitFor();
    if (item === items[0]) await office.submit(form);
    await page.keyboard.press('1');
    await expect(pane).toContainText('Set to Approved');
  }
  await page.keyboard.press('n');
  await page.keyboard.type('All 10 done\n');
  await expect(pane.getByRole('listitem').last()).toContainText('All 10 done');
  await expect(link(page, /-CLM-/).first()).toContainText(items[0].reference);
  await expectAccessible(page);
  await button(page, 'Show 1 new item')
    .or(link(page, /CLM-000011/))
    .click();
  await expect(page.getByRole('tab', { name: 'Open 1' })).toBeVisible();
});

test('a chart leads to its items, which are saved as a view', async ({ page, visit, office }) => {
  await fillInbox(office, 5);
  await visit('/analysis');
  await expect(region(page, 'Numbers')).toContainText('€2,500.00');
  await expectAccessible(page);
  await button(region(page, 'Type of claim'), 'Fire').click();
  await expect(link(page, /-CLM-/)).toHaveCount(2);
  await page.goBack();
  await button(region(page, 'Type of claim'), 'Fire').click();
  await button(page, 'Sort by Reference').click();
  await button(page, 'Save view').click();
  await textbox(page, 'Name').fill('Fires');
  await button(page, 'Save').click();
  await button(page, 'Delete view').waitFor();
  await page.getByRole('tab', { name: 'All' }).click();
  await expect(link(page, /-CLM-/)).toHaveCount(5);
  await page.getByRole('tab', { name: 'Fires' }).click();
  await expect(link(page, /-CLM-/)).toHaveText([/000001/, /000004/]);
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('a clerk decides one item with a comment, and the rest at once', async ({
    page,
    visit,
    office,
  }) => {
    const { form, items } = await fillInbox(office, 3);
    await visit(`/inboxes/${form.inboxId}`);
    await link(page, items[0].reference).click();
    await button(page, 'Next item').click();
    await heading(page, items[1].reference).waitFor();
    await pickFromMenu(page, 'More actions', 'Decide with a comment');
    await textbox(page, 'Comment').fill('Not covered');
    await button(page, 'Reject').click();
    await expect(page.getByRole('listitem').filter({ hasText: 'You pressed' })).toContainText(
      'Not covered',
    );
    await button(page, 'Back').click();

    await button(page, 'Select items').click();
    await button(page, 'Select all that match').click();
    await pickFromMenu(page, 'Actions', 'Press a button');
    await select(page, 'Button', 'Approve');
    await button(page, 'Apply').click();
    await expect(page.getByText('2 of 3 done, 1 refused')).toBeVisible();
    await expect(page.getByRole('dialog').getByRole('listitem').first()).toContainText(
      items[1].reference,
    );
    await button(page, 'Close').click();
    await button(page, 'Filter').click();
    await select(page, 'Status', 'Approved');
    await button(page, 'Apply').click();
    await expect(link(page, /-CLM-/)).toHaveCount(2);
  });
});
