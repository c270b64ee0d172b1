import { insuranceClaim } from '@intray/core/templates/insurance-claim';
import { fillClaim } from './steps';
import {
  answer,
  button,
  expect,
  expectAccessible,
  expectNoSidewaysScroll,
  heading,
  test,
  textbox,
} from './support';

test.describe('on a small German phone', () => {
  test.use({ viewport: { width: 320, height: 640 }, locale: 'de-CH' });

  test('a form of three pages is filled in, checked, changed and sent', async ({
    page,
    office,
  }) => {
    const form = await office.publish(insuranceClaim);
    await page.goto(`/f/${form.id}`);
    await expect(page.getByText('Schadenmeldung · Schritt 1 von 3')).toBeVisible();
    await textbox(page, 'Vorname').fill('Jonas');
    await textbox(page, 'Nachname').fill('Müller');
    await textbox(page, 'E-Mail-Adresse').fill('jonas@example.org ');
    await textbox(page, 'Versicherungsnummer').fill('xPOL-12345678y');
    await button(page, 'Weiter').click();
    await expect(textbox(page, 'Versicherungsnummer')).toHaveAttribute('aria-invalid', 'true');
    await textbox(page, 'Versicherungsnummer').fill('POL-12345678');
    await page.keyboard.press('Enter');

    await expect(heading(page, 'Zum Schaden')).toBeFocused();
    await page.getByLabel('Diebstahl').check();
    await textbox(page, 'Aktenzeichen der Polizei').fill('to be hidden');
    await page.getByLabel('Wasser').check();
    await textbox(page, 'Schadentag').fill('13.10.2026');
    await textbox(page, /^Schadenhöhe/).fill('1.234,50');
    await textbox(page, 'Was ist passiert?').fill('Rohrbruch'.repeat(12));
    await button(page, 'Eintrag hinzufügen').click();
    await textbox(page, 'Gegenstand').fill('Teppich');
    await textbox(page, /^Neupreis/).fill('0');
    await expectAccessible(page);
    await button(page, 'Weiter').click();
    await expect(heading(page, 'Bestätigung')).toBeVisible();

    await page.goBack();
    await expect(textbox(page, /^Schadenhöhe/)).toHaveValue('1.234,50');
    await page.getByLabel('Sprache').selectOption('English');
    await page.reload();
    await expect(textbox(page, /^Amount claimed/)).toHaveValue('1234.5');
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
    await button(page, 'Continue').click();
    await page.getByLabel('I confirm').check();
    await textbox(page, 'Full name as signature').fill('Jonas Müller');
    await button(page, 'Continue').click();

    await button(page, 'Change About you').click();
    await textbox(page, 'First name').fill('Jona');
    await button(page, 'Continue').click();
    await expect(heading(page, 'Check your answers')).toBeVisible();
    await expectAccessible(page);
    await expectNoSidewaysScroll(page);

    const sent = page.waitForRequest('**/submissions');
    await button(page, 'Submit').click();
    await expect(page.getByText(/-CLM-000001/)).toBeVisible();
    await expectAccessible(page);
    const { values } = await office.admin.api('GET /submissions/{id}', {
      params: (await sent).postDataJSON(),
    });
    expect(values).toMatchObject({
      firstName: 'Jona',
      email: 'jonas@example.org',
      amount: 1234.5,
      items: [{ item: 'Teppich', price: 0 }],
    });
    expect(values).not.toHaveProperty('policeReport');
  });
});

test('what is typed before the script arrives is kept, and stays out of the URL', async ({
  page,
  office,
}) => {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/f/assets/*', (route) => held.then(() => route.continue()));
  const path = `/f/${(await office.publish()).id}`;
  await page.goto(path, { waitUntil: 'commit' });
  await page.getByLabel('Theft').check();
  await textbox(page, 'Last name').fill('Rossi');
  await page.keyboard.press('Enter');
  release();

  await expect(textbox(page, 'Police report number')).toBeVisible();
  await expect(textbox(page, 'Last name')).toHaveValue('Rossi');
  await expect(textbox(page, 'Last name')).toBeFocused();
  await expect(page).toHaveURL(path);
});

test('a submission whose reply is lost is queued, and arrives once', async ({ page, office }) => {
  const form = await office.publish();
  await page.goto(`/f/${form.id}`);
  await page.route('**/submissions', (route) => route.fetch().then(() => route.abort()));
  await fillClaim(page);
  await button(page, 'Submit').click();
  await expect(heading(page, 'Your form is queued')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expect(page.getByText(/-CLM-000001/)).toBeVisible();
  expect(await office.admin.api('GET /inboxes')).toMatchObject({ items: [{ unread: 1 }] });
});

test.describe('for a clerk at UTC−8', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a date entered at UTC+5 is the same day, and 0 shows as 0', async ({
    page,
    browser,
    office,
    visit,
  }) => {
    const form = await office.publish();
    const respondent = await browser.newPage({ timezoneId: 'Asia/Karachi' });
    await respondent.goto(`/f/${form.id}`);
    await fillClaim(respondent, { incidentDate: '13 Oct 2026', witnesses: '0' });
    await button(respondent, 'Submit').click();
    await respondent.getByText(/-CLM-000001/).waitFor();
    await respondent.close();

    await visit(`/inboxes/${form.inboxId}`);
    await page.getByText(/-CLM-000001/).click();
    await expect(answer(page, 'Date of incident')).toContainText('13 October 2026');
    await expect(answer(page, 'Number of witnesses')).toContainText('0');
  });
});
