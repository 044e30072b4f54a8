import { getButton, openApp, openTab } from './support/app';
import { exportFile, importFile, openRestoreSheet } from './support/dataTransfer';
import { revisePage } from './support/reader';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { getPageRow } from './support/today';

test('a guest moves to a new phone with a file, before marking any page', async ({
  page,
  secondPage,
}) => {
  await openApp(page);
  await setUpJuz30(page);
  await revisePage(page, 582, 'Okay');
  await openTab(page, 'Settings');
  const path = await exportFile(page);

  await getButton(secondPage, 'Continue as guest').click();
  await openRestoreSheet(secondPage);
  await importFile(secondPage, { path });

  await expect(getPageRow(secondPage, 582)).toContainText('Okay');
});
