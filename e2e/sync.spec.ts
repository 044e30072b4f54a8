import { getSyncRow, setUpAccount, signIn } from './support/account';
import { getButton, openApp, openTab, updateDevSettings } from './support/app';
import { SERVER_URL } from './support/ports';
import { finishPage, getWord, openReader, revisePage } from './support/reader';
import { openServerAccount } from './support/serverAccount';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { getPageRow } from './support/today';

test('acceptance 4: a page is revised offline, and its entry syncs afterwards', async ({
  page,
}) => {
  await openApp(page);
  const account = await openServerAccount(await setUpAccount(page));
  const cacheRefresh = page.waitForResponse(`${SERVER_URL}/pages/582`);
  await openReader(page, 582);
  await cacheRefresh;
  await getButton(page, 'Back').click();

  await updateDevSettings(page, { isOffline: true });
  await openReader(page, 582);
  await expect(getWord(page, '78:1', 0)).toBeVisible();
  await finishPage(page);
  await openTab(page, 'Settings');
  await expect(getSyncRow(page)).toContainText(/changes? waiting/);
  expect(await account.listRows('revisionEntries')).toEqual([]);

  await updateDevSettings(page, { isOffline: false });
  await expect.poll(() => account.listRows('revisionEntries')).toMatchObject([{ page: 582 }]);
  await expect(getSyncRow(page)).toContainText('Up to date');
});

test('an entry appears on a second device without a reload', async ({ page, secondPage }) => {
  await openApp(page);
  const email = await setUpAccount(page);
  await signIn(secondPage, email);
  await expect(getPageRow(secondPage, 582)).toContainText('Due');

  await revisePage(page, 582, 'Okay');

  await expect(getPageRow(secondPage, 582)).toContainText('Okay');
});

test('a guest who uses no reciter control sends no request', async ({ page, baseURL }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));

  await openApp(page);
  await setUpJuz30(page);
  await revisePage(page, 582);
  for (const tab of ['Memorized', 'Progress', 'Coach', 'Settings']) await openTab(page, tab);
  await page.reload({ waitUntil: 'networkidle' });

  expect(urls.filter((url) => new URL(url).origin !== baseURL)).toEqual([]);
});

test("the reader shows the server's page if its dataVersion is higher", async ({ page }) => {
  // Page 583 stands in for a corrected page 582.
  await page.route(`${SERVER_URL}/pages/582`, async (route) => {
    const response = await route.fetch({ url: `${SERVER_URL}/pages/583` });
    const json = await response.json();
    await route.fulfill({
      response,
      json: { ...json, page: 582, dataVersion: json.dataVersion + 1 },
    });
  });
  await openApp(page);
  await setUpAccount(page);

  await openReader(page, 582);

  await expect(getWord(page, '79:1', 0)).toBeVisible();
});
