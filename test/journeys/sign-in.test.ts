import { foundOrganisation } from '../../dev/errands';
import { newAddress } from '../support/office';
import { signInByScreens } from './steps';
import { button, expect, heading, link, pickFromMenu, select, test, textbox } from './support';

test('a link to an item leads there after signing in', async ({ page, server, office }) => {
  const form = await office.publish();
  const { id, reference } = await office.submit(form);
  await page.goto(`/inboxes/${form.inboxId}/${id}`);
  await signInByScreens(page, server, office.admin.email);
  await expect(heading(page, reference)).toBeVisible();
});

test('sign-in says when it is unavailable, and when a code is wrong', async ({ page, server }) => {
  await page.goto('/');
  await textbox(page, 'E-mail address').fill(newAddress());
  server.mail.setDown(true);
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert'))
    .toHaveText('Sign-in unavailable, try again')
    .finally(() => server.mail.setDown(false));

  await button(page, 'Send code').click();
  await textbox(page, 'Code').fill('1');
  await page.keyboard.press('Enter');
  await expect(textbox(page, 'Code')).toHaveAccessibleDescription(/wrong or has expired/);
});

test('two tabs show two organisations, and signing out ends both', async ({
  page,
  context,
  server,
  office,
  visit,
}) => {
  await office.publish();
  await foundOrganisation(server, office.admin.email, 'Town hall');
  await visit('/');
  await expect(button(page, 'Town hall')).toBeVisible();

  const other = await context.newPage();
  await other.goto('/');
  await pickFromMenu(other, 'Town hall', 'Example Insurance');
  await expect(link(other, 'Insurance claim')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Town hall')).toBeVisible();

  await pickFromMenu(other, office.admin.email, 'Sign out');
  await expect(heading(other, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('each role gets its own tabs', async ({ page, office, visit }) => {
  const tabs = page.getByRole('navigation', { name: 'Main' }).getByRole('link');
  await visit('/', await office.hire('Designer'));
  await expect(tabs).toHaveText(['Forms', 'Settings']);
  await visit('/', await office.hire('Processor'));
  await expect(tabs).toHaveText(['Inboxes', 'General', 'Settings']);
});

test('the chosen interface language outlasts a reload', async ({ page, visit }) => {
  await visit('/settings');
  await select(page, 'Interface language', 'Deutsch');
  await expect(link(page, 'Formulare')).toBeVisible();
  await page.reload();
  await expect(link(page, 'Formulare')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});
