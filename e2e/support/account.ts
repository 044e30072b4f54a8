import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getButton } from './app';
import { localize } from './localize';
import { SERVER_URL } from './ports';
import { markJuz30, saveSetup } from './setup';

/** Returns the address of an account that no other test uses. */
export function createEmail(): string {
  return `maryam.${randomUUID().slice(0, 6)}@example.com`;
}

export function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: localize('Sign-in code') });
}

/** Goes from Welcome, or from a guest's Settings, to the Code screen. */
export async function requestCode(page: Page, email: string) {
  await getButton(page, /^Sign in with e-mail/).click();
  await page.getByRole('textbox', { name: localize('E-mail address') }).fill(email);
  await getButton(page, 'Send code').click();
  await expect(getCodeField(page)).toBeVisible();
}

export async function readLastCode(email: string): Promise<string> {
  const response = await fetch(`${SERVER_URL}/dev/last-code?${new URLSearchParams({ email })}`);
  return (await response.json()).code;
}

/** Signs in from Welcome or a guest's Settings, waits for the restore and returns the address. */
export async function signIn(page: Page, email = createEmail()): Promise<string> {
  await requestCode(page, email);
  await getCodeField(page).fill(await readLastCode(email));
  await expect(page.getByText(localize('Check your e-mail'))).toHaveCount(0);
  await expect(page.getByText(localize('Cancel sign-in'))).toHaveCount(0);
  return email;
}

/** Goes from Welcome to Today with a new account that has juz 30, and returns its address. */
export async function setUpAccount(page: Page): Promise<string> {
  const email = await signIn(page);
  await markJuz30(page);
  await saveSetup(page);
  return email;
}

export function getSyncRow(page: Page) {
  return getButton(page, /^Sync now,/);
}

export function getSheetButton(page: Page, name: string | RegExp) {
  return getButton(page.locator('[aria-modal]'), name);
}

export async function expectWelcome(page: Page) {
  await expect(getButton(page, 'Continue as guest')).toBeVisible();
}
