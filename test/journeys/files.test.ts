import type { Locator } from '@playwright/test';
import { latestCode } from '../../dev/errands';
import { formWith, PIXEL } from '../support/forms';
import { newAddress } from '../support/office';
import {
  answer,
  button,
  chooseFile,
  expect,
  expectAccessible,
  link,
  PHONE,
  test,
  textbox,
} from './support';

const file = formWith(
  { key: 'files', type: 'file', label: { en: 'Files' }, required: true },
  { key: 'signature', type: 'signature', label: { en: 'Signature' }, required: true },
  { key: 'guests', type: 'number', label: { en: 'Guests' }, default: 2 },
  {
    key: 'fee',
    type: 'calculated',
    label: { en: 'Fee' },
    formula: 'guests * 10.1',
    decimals: 2,
    unit: '€',
  },
);
const photo = { name: 'image.png', mimeType: 'image/png', buffer: PIXEL };
const letter = {
  name: 'Lebenslauf Müller 李.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF'),
};

async function sign(pad: Locator) {
  await pad.dragTo(pad, {
    sourcePosition: { x: 30, y: 30 },
    targetPosition: { x: 200, y: 70 },
    steps: 4,
  });
}

test.use(PHONE);

for (const view of ['page', 'app']) {
  test(`in the ${view}, files and a signature arrive, though Submit comes during the upload and the phone is turned`, async ({
    page,
    office,
    visit,
  }) => {
    const form = await office.publish(file);
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    await page.route('**/public/forms/*/files/*', (route) => held.then(() => route.continue()));
    await visit(view === 'page' ? `/f/${form.id}` : `/fill/${form.id}`);

    await expect(page.getByText('€20.20')).toBeVisible();
    await chooseFile(
      page,
      view === 'page' ? page.getByLabel('Files') : button(page, 'Add a file'),
      [photo, photo, letter],
    );
    await sign(view === 'page' ? page.locator('.pad') : page.getByTestId('signature pad'));
    await expectAccessible(page);
    await page.setViewportSize({ width: 780, height: 390 });
    await button(page, 'Submit').click();
    release();
    await expect(page.getByText(/-REQ-000001/)).toBeVisible();

    await page.goto(`/inboxes/${form.inboxId}`);
    await link(page, /-REQ-000001/).click();
    await expect(answer(page, 'Signature').locator('path')).toHaveAttribute('d', /^M.*L.*L/);
    await expect(button(page, 'image.png')).toHaveCount(2);
    const saved = page.waitForEvent('download');
    await button(page, letter.name).click();
    expect((await saved).suggestedFilename()).toBe(letter.name);
  });
}

test('a form for confirmed addresses asks for a code first', async ({ page, server, office }) => {
  const email = newAddress();
  await page.goto(
    `/f/${(await office.publish({ ...formWith(file.definition.pages[0].fields[2]), settings: { access: 'email' } })).id}`,
  );
  await textbox(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  await textbox(page, 'Code').waitFor();
  await expectAccessible(page);
  await textbox(page, 'Code').fill(latestCode(server.mail, email));
  await button(page, 'Continue').click();
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  await page.reload();
  await button(page, 'Submit').click();
  await expect(page.getByText(/-REQ-000001/)).toBeVisible();
});
