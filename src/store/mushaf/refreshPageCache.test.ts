import { pageCacheApi } from './pageCacheApi';
import { refreshPageCache } from './refreshPageCache';
import { createGuestStore, type TestDevice } from '../../../test/createTestStore';
import { createSignedInStore } from '../../../test/sync/devices';
import { setOnline } from '../../../test/sync/faults';
import { getBundledPage } from '../../mushaf/bundledPages';

const bundledPage = getBundledPage(604);

/** Opens the page while the server's `dataVersion` is `versionOffset` above the bundled one. */
async function refreshPage({ store, services }: TestDevice, versionOffset: number) {
  const serverPage = { ...bundledPage, dataVersion: bundledPage.dataVersion + versionOffset };
  services.fetch.mockReset().mockResolvedValue(Response.json(serverPage));
  await store.dispatch(refreshPageCache(604));
  return serverPage;
}

function readNewerPage({ store }: TestDevice) {
  const { page, dataVersion } = bundledPage;
  return store
    .dispatch(pageCacheApi.endpoints.getNewerPage.initiate({ page, dataVersion }))
    .unwrap();
}

test("the server's copy wins if its dataVersion is higher", async () => {
  const device = await createSignedInStore();
  const serverPage = await refreshPage(device, 1);
  expect(await readNewerPage(device)).toEqual(serverPage);
});

test.each([0, -1])('the bundled copy wins against a version offset of %i', async (offset) => {
  const device = await createSignedInStore();
  await refreshPage(device, offset);
  expect(await readNewerPage(device)).toBeNull();
});

test('a lower dataVersion does not replace a cached one', async () => {
  const device = await createSignedInStore();
  const expectedPage = await refreshPage(device, 2);
  device.services.clock.advanceDays(30);
  await refreshPage(device, 1);
  expect(await readNewerPage(device)).toEqual(expectedPage);
});

test.each([
  [29, 0],
  [30, 1],
])('a copy that is %i days old causes %i requests', async (ageDays, requestCount) => {
  const device = await createSignedInStore();
  await refreshPage(device, 0);
  device.services.clock.advanceDays(ageDays);
  await refreshPage(device, 0);
  expect(device.services.fetch).toHaveBeenCalledTimes(requestCount);
});

test('a guest sends no request', async () => {
  const device = await createGuestStore();
  await refreshPage(device, 1);
  expect(device.services.fetch).not.toHaveBeenCalled();
});

test('an offline device sends no request', async () => {
  const device = await createSignedInStore();
  setOnline(device, false);
  await refreshPage(device, 1);
  expect(device.services.fetch).not.toHaveBeenCalled();
});
