/** Stretches that several journeys share. */
import type { Page } from '@playwright/test';
import { latestCode } from '../../dev/errands';
import { claimAnswers } from '../support/forms';
import type { TestServer } from '../support/server';
import { button, expect, pickFromMenu, region, textbox, type Scope } from './support';

export async function signInByScreens(page: Page, server: TestServer, email: string) {
  await textbox(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  await textbox(page, 'Code').waitFor();
  await textbox(page, 'Code').fill(latestCode(server.mail, email.toLowerCase()));
  await button(page, 'Sign in').click();
}

export async function addField(page: Scope, kind: string, label: string) {
  await pickFromMenu(page, 'Add field', kind);
  const box = textbox(region(page, 'Properties'), /^Label( · English)?$/);
  await expect(box).toBeFocused();
  await box.fill(label);
}

/** Fills in the claim form on the public page, by the inputs' names. */
export async function fillClaim(page: Page, changes: Record<string, string> = {}) {
  const { claimType, contactBy, consent, ...typed } = { ...claimAnswers, ...changes };
  await page.locator(`[name=claimType][value=${claimType}]`).check();
  await page.locator(`[name=contactBy][value=${contactBy}]`).check();
  await page.locator('[name=consent]').setChecked(consent);
  for (const [name, value] of Object.entries(typed))
    await page.locator(`[name=${name}]`).fill(String(value));
}

export async function publish(page: Scope) {
  await button(page, 'Publish').click();
  await button(page, 'Publish now').click();
}
