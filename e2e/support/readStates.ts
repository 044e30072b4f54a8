import { expect, type Page } from '@playwright/test';

import { getButton, updateDevSettings } from './app';
import { localize } from './localize';
import { captureScreen } from './screenshot';

/** Captures `<name>-loading` and `<name>-error` for the database read that `openView` starts. */
export async function captureReadStates(page: Page, name: string, openView: () => Promise<void>) {
  await updateDevSettings(page, { isReadStalled: true });
  await openView();
  await expect(page.getByRole('progressbar', { name: localize('Loading') })).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await updateDevSettings(page, { isReadStalled: false, isReadFailing: true });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await updateDevSettings(page, { isReadFailing: false });
}
