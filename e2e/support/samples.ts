import { expect, type Page } from '@playwright/test';

import { getButton, waitForSheetToClose } from './app';
import { SAMPLE_PROFILES, type SampleName } from '../../dev/samples/sampleProfiles';

const LOAD_TIMEOUT_MS = 120_000;

/** Loads a sample history as the guest through the dev menu. From Welcome, it ends on Today. */
export async function loadSampleHistory(page: Page, name: SampleName) {
  await getButton(page, 'Dev menu').click();
  const sampleButton = getButton(page, new RegExp(`^${SAMPLE_PROFILES[name].label},`));
  await sampleButton.click();
  await expect(sampleButton).toBeHidden({ timeout: LOAD_TIMEOUT_MS });
  await waitForSheetToClose(page);
}
