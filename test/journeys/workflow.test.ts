import { defaultWorkflow } from '@intray/core/workflow/default-workflow';
import { claimAnswers, claimForm, formWith } from '../support/forms';
import { newAddress } from '../support/office';
import { startReceiver } from '../support/receiver';
import { claimWith, mail, onSubmit } from '../support/workflows';
import { publish } from './steps';
import {
  answer,
  button,
  expect,
  expectAccessible,
  link,
  PHONE,
  pickFromMenu,
  select,
  test,
  textbox,
} from './support';

test('acceptance 5: a rule built in the editor sends a large claim to Review, as replay foretold', async ({
  page,
  visit,
  office,
}) => {
  const form = await office.publish({ ...claimForm, workflow: undefined });
  await office.submit(form, { ...claimAnswers, amount: 3000 });
  await visit(`/forms/${form.id}/workflow`);
  await button(page, 'Add status').click();
  await textbox(page, 'Name').fill('Review');
  await button(page, 'Add').click();
  await pickFromMenu(page, 'Add rule', 'When submitted');
  await button(page, 'Add condition').click();
  await select(page, 'Field', 'Amount claimed');
  await select(page, 'Comparison', 'is over');
  await textbox(page, 'Value').fill('1000');
  await button(
    page.getByRole('group', { name: /^When submitted, if Amount claimed is over/ }),
    'Add action',
  ).click();
  await page.getByRole('menuitem', { name: 'Set status' }).click();

  await button(page, 'Publish').click();
  await button(page, /^Rule “When submitted.*Set status/).click();
  await select(page, 'Status', 'Review');
  await expectAccessible(page);
  await button(page, 'Replay past submissions').click();
  await expect(page.getByText('1 more would go to Review')).toBeVisible();
  await button(page, 'Close').click();
  await publish(page);
  await page.getByText('Version 2 is live').waitFor();

  const large = await office.submit(form, { ...claimAnswers, amount: 1500 }, { version: 2 });
  const small = await office.submit(form, claimAnswers, { version: 2 });
  await page.goto(`/inboxes/${form.inboxId}`);
  await expect(link(page, large.reference)).toContainText('Review');
  await expect(link(page, small.reference)).toContainText('Received');
});

test('acceptance 6: a timer escalates once after 61 minutes', async ({
  page,
  visit,
  office,
  server,
}) => {
  const lead = newAddress();
  const form = await office.publish(
    claimWith({
      id: 'late',
      kind: 'timer',
      fromState: 'review',
      delayMinutes: 60,
      actions: [mail(lead)],
    }),
  );
  const item = await office.submit(form, { ...claimAnswers, amount: 1500 });
  await server.clock.advance(61);
  await expect.poll(() => server.mail.to(lead)).toHaveLength(1);
  await visit(`/inboxes/${form.inboxId}/${item.id}`);
  await expect(page.getByRole('listitem').filter({ hasText: 'E-mail sent' })).toHaveText([
    /After 1 hour in Review/,
  ]);
  await expect(link(page, item.reference)).toContainText('Overdue');
});

test('acceptance 7: mail that cannot be sent flags the item, and Retry clears it', async ({
  page,
  visit,
  office,
  server,
}) => {
  const form = await office.publish(claimWith(onSubmit(mail(newAddress()))));
  await visit('/');
  server.mail.setDown(true);
  const params = await office.submit(form);
  await expect
    .poll(
      async () => {
        await server.clock.advance(15);
        return (await office.admin.api('GET /submissions/{id}', { params })).actionFailed;
      },
      { intervals: [250], timeout: 20_000 },
    )
    .toBe(true);
  server.mail.setDown(false);

  await page.goto(`/inboxes/${form.inboxId}/${params.id}`);
  await expect(link(page, params.reference)).toContainText('Action failed');
  await expect(page.getByText('“Send e-mail” failed for good')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(page.getByText('E-mail sent')).toBeVisible();
  await expect(link(page, params.reference)).not.toContainText('Action failed');
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('a web service is set up and tested, and a test run sends only when asked', async ({
    page,
    visit,
    office,
  }) => {
    await using backEnd = await startReceiver();
    const form = await office.publish({
      ...formWith({ key: 'who', type: 'text', label: { en: 'Who' } }),
      workflow: { ...defaultWorkflow('en'), triggers: [onSubmit()] },
    });
    await visit('/settings/integrations');
    await pickFromMenu(page, 'Add integration', 'Web service');
    await textbox(page, 'Name').fill('Back end');
    await button(page, 'Test connection').click();
    await expect(page.getByText('This is missing or not valid')).toBeVisible();
    await textbox(page, 'Address (URL)').fill(backEnd.url);
    await button(page, 'Test connection').click();
    await expect(page.getByText('The connection works.')).toBeVisible();
    await button(page, 'Save').click();
    await button(page, /^Back end/).waitFor();

    await page.goto(`/forms/${form.id}/workflow`);
    await pickFromMenu(page, 'Add action', 'Call web service');
    await select(page, 'Web service', 'Back end');
    await button(page, 'Insert a placeholder').first().click();
    await page.getByRole('menuitem', { name: 'Who' }).click();
    await button(page, 'Run').click();
    await textbox(page, /^Who/).fill('Ada L');
    await button(page, 'Submit').click();
    await expect(page.getByText(`POST ${backEnd.url}/Ada%20L`)).toBeVisible();
    expect(backEnd.requests).toMatchObject([{ method: 'HEAD' }]);
    await button(page, 'Send it for real').click();
    await expect(page.getByText('It was sent.')).toBeVisible();
    expect(backEnd.requests[1].url).toBe('/Ada%20L');
  });
});

test('a response value is stored in an office field created from the action panel', async ({
  page,
  visit,
  office,
}) => {
  await using backEnd = await startReceiver((response) =>
    response.end('{"case":{"number":"K-77"}}'),
  );

  const form = await office.publish({ ...claimForm, workflow: undefined });
  await visit(`/forms/${form.id}/workflow`);
  await pickFromMenu(page, 'Add rule', 'When submitted');
  await button(page.getByRole('group', { name: 'When submitted' }), 'Add action').click();
  await page.getByRole('menuitem', { name: 'Call web service' }).click();
  await button(page, 'Add integration').click();
  await textbox(page, 'Name').fill('Back end');
  await textbox(page, 'Address (URL)').fill(backEnd.url);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pickFromMenu(page, 'Keep a value from the reply', 'New office field');
  await textbox(page, 'Name').fill('Case number');
  await button(page, 'Add').click();
  await textbox(page, 'Where “Case number” is in the reply').fill('case.number');
  await publish(page);
  await page.getByText('Version 2 is live').waitFor();

  const item = await office.submit(form, claimAnswers, { version: 2 });
  await page.goto(`/inboxes/${form.inboxId}/${item.id}`);
  await expect(answer(page, 'Case number').first()).toContainText('K-77');
});

test('the decision preset e-mails its letter to the respondent', async ({
  page,
  visit,
  server,
  office,
}) => {
  const form = await office.publish({ ...claimForm, workflow: undefined });
  await visit(`/forms/${form.id}/workflow`);
  await pickFromMenu(page, 'Add rule', 'A decision with a letter');
  await textbox(page, 'Button · English').fill('Grant');
  const rule = page.getByRole('group', { name: /presses Grant/ });
  await button(rule, /^Set status/).click();
  await select(page, 'Status', 'Done');
  await button(rule, /^Make a document/).click();
  await textbox(page, 'Letter · English').fill('Granted, {{ values.lastName }}.');
  await button(rule, /^E-mail/).click();
  await textbox(page, 'Subject · English').fill('Our decision');
  await textbox(page, 'Message · English').fill('See the attachment.');
  await publish(page);
  await page.getByText('Version 2 is live').waitFor();

  const email = newAddress();
  const item = await office.submit(form, { ...claimAnswers, email }, { version: 2 });
  await page.goto(`/inboxes/${form.inboxId}/${item.id}`);
  await button(page, 'Grant').click();
  await expect(page.getByRole('dialog')).toContainText('Granted, Rossi.');
  await expect(page.getByRole('dialog')).toContainText(new RegExp(`To: ${email}\\s+\\+ .*\\.pdf`));
  await button(page.getByRole('dialog'), 'Grant').click();
  await expect.poll(() => server.mail.to(email)).toMatchObject([{ subject: 'Our decision' }]);
});
