import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type FrameLocator, type Locator, type Page } from '@playwright/test';
import { latestCode } from '../../dev/errands';
import { openOffice, type Office } from '../support/office';
import { builtServerCode, startServer, type TestServer } from '../support/server';

export { expect };

export const PHONE = { viewport: { width: 390, height: 780 }, hasTouch: true };

interface Fixtures {
  office: Office;
  /** Signs the page's browser in and opens a screen; as the office's Administrator unless told. */
  visit: (path: string, as?: { email: string }) => Promise<void>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startServer(await builtServerCode(), { hasWorker: true });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  office: async ({ server }, use) => use(await openOffice(server)),

  /** Any script error, and anything that the content security policy blocks, fails the journey. */
  async page({ page }, use) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on(
      'console',
      (message) => /Content Security Policy/.test(message.text()) && errors.push(message.text()),
    );
    await use(page);
    expect(errors).toEqual([]);
  },

  visit: ({ page, server, office }, use) =>
    use(async (path, { email } = office.admin) => {
      await page.request.post('/api/v1/auth/code', { data: { email } });
      await page.request.post('/api/v1/auth/verify', {
        data: { email, code: latestCode(server.mail, email) },
      });
      await page.goto(path);
    }),
});

export type Scope = Page | Locator | FrameLocator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const textbox = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('textbox', { name, exact: true });
export const link = (scope: Scope, name: string | RegExp) => scope.getByRole('link', { name });
export const heading = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('heading', { name, exact: true });
export const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });

/** One line of an item's answers. */
export const answer = (scope: Scope, label: string) =>
  scope.getByRole('group', { name: label, exact: true });

export async function pickFromMenu(page: Scope, trigger: string | RegExp, item: string) {
  await button(page, trigger).click();
  await page.getByRole('menuitem', { name: item, exact: true }).click();
}

export async function select(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}: `))
    .last()
    .click();
  await page.getByRole('dialog').last().getByRole('radio', { name: option, exact: true }).click();
}

export async function chooseFile(
  page: Page,
  trigger: Locator,
  file: Parameters<Locator['setInputFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await trigger.click();
  await (await chooser).setFiles(file);
}

export async function downloadFile(page: Page, trigger: Locator) {
  const downloadEvent = page.waitForEvent('download');
  await trigger.click();
  return readFile(await (await downloadEvent).path());
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    ),
  ).toEqual([]);
}

export async function expectNoSidewaysScroll(page: Page) {
  expect(
    await page.evaluate(() => document.documentElement.scrollWidth - innerWidth),
  ).toBeLessThanOrEqual(0);
}

/** Presses Tab, or Shift and Tab, until the target has the focus. */
export async function tabTo(target: Locator) {
  for (let presses = 0; presses < 100; presses++) {
    const position = await target.evaluate((element) =>
      document.activeElement.compareDocumentPosition(element),
    );
    if (position === 0) return;
    await target.page().keyboard.press(position & 2 ? 'Shift+Tab' : 'Tab');
  }
  throw new Error(`The keyboard does not reach ${target}`);
}
