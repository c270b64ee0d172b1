import { LDAP_SETTINGS, standInDirectory } from '../support/directory';
import { formWith } from '../support/forms';
import { button, expect, heading, link, select, test, textbox } from './support';

test('acceptance 12: a first sign-in through the directory creates the user in the mapped group', async ({
  page,
  context,
  visit,
  office,
}) => {
  const ada = standInDirectory.add(['cn=claims,dc=test']);
  await visit('/settings/directory');
  await select(page, 'Kind', 'OpenLDAP');
  for (const [label, value] of Object.entries({
    'Address (URL)': LDAP_SETTINGS.url,
    'Service account (DN)': 'cn=intray',
    'Its password': 'secret',
    'Base DN': 'dc=test',
    'Test with this user name (optional)': ada.id,
  })) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await button(page, 'Test').click();
  await expect(page.getByRole('alert')).toContainText('none of the mapped groups');
  await button(page, 'Save').click();
  const signInLink = await textbox(page, 'Sign-in link').inputValue();
  await link(page, 'Map groups').click();
  await button(page, 'New group').click();
  await textbox(page, 'Name').fill('Claims team');
  await textbox(page, 'Group in the directory').fill('claims');
  await page.getByRole('radio', { name: /^claims/ }).click();
  await page.getByRole('checkbox', { name: 'Processor' }).click();
  await button(page, 'Save').click();
  await button(page, /^Claims team/).waitFor();

  await context.clearCookies();
  await page.goto(signInLink);
  await textbox(page, 'User name').fill(ada.id);
  await page.getByLabel('Password').fill('right');
  await button(page, 'Sign in').click();
  await link(page, 'Inboxes').waitFor();
  const group = (await office.admin.api('GET /groups')).items.find(
    ({ name }) => name === 'Claims team',
  );
  expect((await office.admin.api('GET /users', { query: { q: 'lovelace' } })).items).toMatchObject([
    { email: ada.email, source: 'directory', groupIds: [group?.id] },
  ]);
});

test("a form for members takes a directory password, and fills in the respondent's name", async ({
  page,
  office,
}) => {
  await office.admin.api('PUT /directory', { body: LDAP_SETTINGS });
  const form = await office.publish({
    ...formWith({ key: 'who', type: 'text', label: { en: 'Who' }, fromRespondent: 'name' }),
    settings: { access: 'members' },
  });
  await page.goto(`/f/${form.id}`);
  await textbox(page, 'User name').fill(standInDirectory.add([]).id);
  await page.getByLabel('Password').fill('right');
  await button(page, 'Sign in with your work account').click();
  await expect(textbox(page, /^Who/)).toHaveValue('Ada Lovelace');
  await button(page, 'Submit').click();
  await expect(heading(page, /^Thank you/)).toBeVisible();
});
