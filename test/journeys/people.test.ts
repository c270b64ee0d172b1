import type { Page } from '@playwright/test';
import { invite } from '../../dev/errands';
import { newAddress, type Office } from '../support/office';
import type { TestServer } from '../support/server';
import { addField, publish, signInByScreens } from './steps';
import {
  button,
  expect,
  expectAccessible,
  heading,
  link,
  PHONE,
  select,
  test,
  textbox,
} from './support';

async function followInvitation(page: Page, server: TestServer, office: Office, role: string) {
  const email = newAddress(role);
  await invite(office.admin.api, { email, name: 'Ada Okafor', role });
  await expect.poll(() => server.mail.to(email)).toHaveLength(1);
  await page.goto(/http\S+/.exec(server.mail.to(email)[0].text)[0]);
  await expect(textbox(page, 'E-mail address')).toHaveValue(email);
  await signInByScreens(page, server, email);
}

test('an Administrator sets up a group, its inbox, a role and its people', async ({
  page,
  office,
  visit,
}) => {
  const form = await office.publish();
  await visit('/settings/groups');
  await button(page, 'New group').click();
  await textbox(page, 'Name').fill('Claims team');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await link(page, 'Roles').click();
  await button(page, 'New role').click();
  await textbox(page, 'Name').fill('Trainee');
  await button(page, 'Save').click();
  await page.getByRole('checkbox', { name: 'Trainee: Process items' }).click();
  await expectAccessible(page);

  await link(page, 'Inboxes').last().click();
  await button(page, 'New inbox').click();
  await textbox(page, 'Name').fill('Claims');
  await page.getByRole('checkbox', { name: 'Claims team' }).click();
  await select(page, 'Another column', 'City (Insurance claim)');
  await button(page, 'Save').click();

  await link(page, 'Users').click();
  await button(page, 'Invite people').click();
  const email = newAddress('ada');
  await textbox(page, 'E-mail addresses').fill(`Ada Okafor <${email}>; ${newAddress()}`);
  for (const name of ['Trainee', 'Claims team']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Send 2 invitations').click();
  await expect(button(page, /Ada Okafor/)).toContainText(/Trainee\s*Claims team\s*Invited/);

  await link(page, 'Groups').click();
  await button(page, /Claims team/).click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('alert')).toContainText('Inboxes: Claims');

  await page.goto(`/forms/${form.id}/settings`);
  await select(page, 'Inbox', 'Claims');
  await expect(page.getByText('processors in Claims team')).toBeVisible();
  await button(page, 'Save draft').click();
  await page.getByRole('listitem').getByText('Saved').waitFor();
  await office.submit(form);
  await page.goto('/settings/audit?kind=settings');
  await expect(page.getByText('Saved role: Trainee (+ Process items)')).toBeVisible();

  await visit('/', { email });
  await link(page, 'Claims').first().click();
  await expect(link(page, /-CLM-000001/)).toContainText('Dresden');
});

test('a Designer follows the invitation and the first steps to a live form', async ({
  page,
  server,
  office,
}) => {
  await followInvitation(page, server, office, 'Designer');
  await button(page, /Create a form/).click();
  await textbox(page, 'Name').fill('Dog licence');
  await button(page, 'Create form').click();
  await addField(page, 'Text', 'Name of the dog');
  await button(page, 'Publish').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Administrators, and processors in All staff',
  );
  await button(page, 'Publish now').click();

  await link(page, 'Forms').click();
  await button(page, /Done.*publish it/).waitFor();
  await button(page, /Fill it in once/).click();
  await expect(textbox(page, 'Name of the dog (optional)')).toBeVisible();
});

test('a Processor follows the invitation, claims an item, and is told when a colleague was quicker', async ({
  page,
  server,
  office,
}) => {
  const params = await office.submit(await office.publish());
  await followInvitation(page, server, office, 'Processor');
  await link(page, 'General').first().click();
  await link(page, params.reference).click();
  await button(page, 'Claim').click();
  await expect(page.getByText('Claimed by you')).toBeVisible();

  await page.route('**/press', async (route) => {
    await office.admin.api('POST /submissions/{id}/press', {
      params,
      body: { triggerId: 'reject' },
    });
    await route.continue();
  });
  await button(page, 'Approve').click();
  await expect(page.getByRole('alert')).toContainText(
    `${office.admin.email} pressed “Reject”; Set to Rejected`,
  );
  await expect(button(page, 'Approve')).toBeHidden();
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('an Analyst follows the invitation, and finds no inbox and no settings but their own', async ({
    page,
    server,
    office,
  }) => {
    await followInvitation(page, server, office, 'Analyst');
    await link(page, 'Settings').tap();
    await expect(link(page, /Inboxes|Users/)).toBeHidden();
    await link(page, 'Your account').tap();
    await expect(page.getByText('This device', { exact: true })).toBeVisible();
    await expectAccessible(page);
    await page.goto('/settings/users');
    await expect(page.getByText('No permission')).toBeVisible();
  });
});

test('an API token is shown once, and the reference is served from here', async ({
  page,
  visit,
}) => {
  await visit('/settings/api');
  await button(page, 'New token').click();
  await textbox(page, 'Name').fill('Back end');
  await select(page, 'Role', 'Designer');
  await button(page, 'Create token').click();
  const authorization = `Bearer ${await textbox(page, 'Token').inputValue()}`;
  await expect(await page.request.get('/api/v1/forms', { headers: { authorization } })).toBeOK();

  await page.goto('/api/v1/docs');
  await expect(page.getByText('Trade a code for a token')).toBeVisible();
});

test('when the trial ends, the form says so and the Administrator can ask for an upgrade', async ({
  page,
  server,
  office,
  visit,
}) => {
  const form = await office.publish();
  await server.clock.advance(30 * 24 * 60);
  try {
    await page.goto(`/f/${form.id}`);
    await expect(page.getByText('cannot take submissions at the moment')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);

    await visit(`/forms/${form.id}`);
    await addField(page, 'Text', 'Remarks');
    await publish(page);
    await expect(page.getByRole('dialog')).toContainText('The trial has ended');
    await button(page, 'Cancel').click();
    await link(page, 'Forms').click();
    await link(page, 'Ask for an upgrade').click();
    await heading(page, 'Plan').waitFor();
    await button(page, 'Ask for an upgrade').click();
    await expect(page.getByText('The operator was asked')).toBeVisible();
  } finally {
    await server.clock.advance(-30 * 24 * 60);
  }
});
