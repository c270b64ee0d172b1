import type { Page } from '@playwright/test';
import { formWith, PIXEL } from '../support/forms';
import type { Office } from '../support/office';
import { button, expect, expectAccessible, heading, link, PHONE, test, textbox } from './support';

const request = formWith(
  { key: 'who', type: 'text', label: { en: 'Who' }, required: true },
  { key: 'photos', type: 'file', label: { en: 'Photos' } },
);
const untilKept = (page: Page, path: string) =>
  expect
    .poll(() =>
      page.evaluate(
        async (url) =>
          Boolean(
            (await navigator.serviceWorker.ready) &&
            (await caches.match(url, { ignoreVary: true })),
          ),
        path,
      ),
    )
    .toBe(true);
const namesIn = async (office: Office, id: string) =>
  (
    await office.admin.api('GET /inboxes/{id}/submissions', {
      params: { id },
      query: { sort: 'reference' },
    })
  ).items.map(({ values }) => values.who);

test.use(PHONE);

test('acceptance 8, on the page: it opens offline, queues two, and sends them in order', async ({
  page,
  context,
  office,
}) => {
  const form = await office.publish(request);
  await page.goto(`/f/${form.id}`);
  await untilKept(page, `/f/${form.id}`);
  await context.setOffline(true);
  await page.reload();
  await textbox(page, 'Who').fill('Ada');
  await page
    .locator('[type=file]')
    .setInputFiles({ name: 'a.png', mimeType: 'image/png', buffer: PIXEL });
  await button(page, 'Submit').click();
  await button(page, 'Fill in again').click();
  await textbox(page, 'Who').fill('Ben');
  await button(page, 'Submit').click();
  await expect(heading(page, 'Your form is queued')).toBeVisible();

  const second = await context.newPage();
  await second.goto(`/f/${form.id}`);
  await context.setOffline(false);
  await expect(page.getByText(/-REQ-00000\d/)).toHaveText([/2$/, /1$/]);
  expect(await namesIn(office, form.inboxId)).toEqual(['Ada', 'Ben']);
});

test('acceptance 8, in the app: a refused entry is parked, edited and sent', async ({
  page,
  context,
  visit,
  office,
}) => {
  const form = await office.publish(request);
  const setQuota = (maxSubmissions: number) =>
    office.admin.api('PATCH /forms/{id}', { params: form, body: { settings: { maxSubmissions } } });
  await visit('/', await office.hire(undefined));
  await link(page, 'Request').click();
  await textbox(page, 'Who').waitFor();
  await context.setOffline(true);
  for (const who of ['Ada', 'Ben']) {
    await textbox(page, 'Who').fill(who);
    await button(page, 'Submit').click();
    await heading(page, 'Your form is queued').waitFor();
    await button(page, 'Fill in again').click();
  }
  await button(page, '2 not sent').click();
  await setQuota(1);
  await context.setOffline(false);
  await expect(page.getByRole('group', { name: 'Request' })).toHaveText([
    /as many submissions as it can take/,
    /-REQ-000001/,
  ]);
  await expectAccessible(page);

  await setQuota(2);
  await button(page, 'Edit').click();
  await expect(textbox(page, 'Who')).toHaveValue('Ben');
  await textbox(page, 'Who').fill('Benno');
  await button(page, 'Submit').click();
  await heading(page, /^Thank you/).waitFor();
  expect(await namesIn(office, form.inboxId)).toEqual(['Ada', 'Benno']);
});

test('a network that hangs gives "queued", and a draft is carried over to a newer version', async ({
  page,
  office,
}) => {
  const form = await office.publish(request);
  await page.goto(`/f/${form.id}`);
  await textbox(page, 'Who').fill('Ada');
  await button(page, 'Keep on this device').click();
  await office.revise(form, ({ definition }) => definition.pages[0].fields.pop());
  await page.evaluate(() => sessionStorage.clear());
  await page.reload();
  await button(page, 'Carry my answers over').click();
  await expect(textbox(page, 'Who')).toHaveValue('Ada');
  await page.route('**/submissions', () => undefined);
  await button(page, 'Submit').click();
  await expect(page.getByText('Keep this page open')).toBeVisible();
});

test('after a cold start offline, a clerk reads what was read before, until signing out', async ({
  page,
  context,
  visit,
  office,
}) => {
  const form = await office.publish();
  const item = await office.submit(form);
  const copies = () =>
    page.evaluate(
      () =>
        new Promise<string>((resolve) => {
          const opening = indexedDB.open('intray copies');
          opening.onsuccess = () =>
            (opening.result.transaction('texts').objectStore('texts').getAll().onsuccess = ({
              target,
            }) => resolve((target as IDBRequest).result.join()));
        }),
    );
  await visit(`/inboxes/${form.inboxId}/${item.id}`);
  await button(page, 'Approve').waitFor();
  await untilKept(page, '/');
  await expect.poll(copies).toContain('Lindenstraße');
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText('Lindenstraße 4')).toBeVisible();
  await expect(button(page, 'Approve')).toBeDisabled();

  await context.setOffline(false);
  await page.goto('/settings/account');
  await button(page, 'Sign out').first().click();
  await textbox(page, 'E-mail address').waitFor();
  await expect.poll(copies).toBe('');
});
