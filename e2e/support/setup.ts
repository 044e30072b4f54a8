import { expect, type Page } from '@playwright/test';

import { getButton, getCheckbox, openTab } from './app';
import { localize } from './localize';

export async function markJuz30(page: Page) {
  await getButton(page, 'Go to juz 30').click();
  await getCheckbox(page, 'Juz 30').click();
}

export async function markSurah(page: Page, surahName: string) {
  await openTab(page, 'Surah');
  await page.getByRole('textbox', { name: localize('Search surahs') }).fill(surahName);
  await getCheckbox(page, surahName).click();
}

export async function saveSetup(page: Page) {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: localize('Today’s pages') })).toBeVisible();
}

/** Goes from Welcome to Today as a guest with juz 30 and a 7-day cycle. */
export async function setUpJuz30(page: Page) {
  await getButton(page, 'Continue as guest').click();
  await markJuz30(page);
  await saveSetup(page);
}

export async function setUpSurah(page: Page, surahName: string) {
  await getButton(page, 'Continue as guest').click();
  await markSurah(page, surahName);
  await saveSetup(page);
}

export async function setUpWholeQuran(page: Page) {
  await getButton(page, 'Continue as guest').click();
  await getCheckbox(page, 'Whole Qur’an').click();
  await saveSetup(page);
}
