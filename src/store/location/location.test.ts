import { persistStore } from 'redux-persist';

import { selectCoordinates, selectLocation } from './selectors';
import { coordinatesEntered } from './slice';
import { locateDevice, refreshLocation } from './thunks';
import { createTestStore, type TestDevice } from '../../../test/createTestStore';
import type { TestServices } from '../../../test/fakes/createTestServices';
import { LONDON, MAKKAH, TROMSO } from '../../../test/fixtures/cities';
import { appForegrounded } from '../appEvents';
import { continueAsGuest, startApp } from '../session/thunks';

jest.useFakeTimers();

/** Lets the listeners run, and the preferences load or save. */
async function flushPendingWork() {
  await jest.advanceTimersByTimeAsync(100);
}

async function launchApp(services?: TestServices) {
  const device = createTestStore(services);
  persistStore(device.store);
  await flushPendingWork();
  return device;
}

async function createLocatedDevice() {
  const device = await launchApp();
  await device.store.dispatch(locateDevice());
  return device;
}

async function foregroundApp({ store }: TestDevice) {
  store.dispatch(appForegrounded());
  await flushPendingWork();
}

describe('locateDevice', () => {
  test('stores the position once access is granted', async () => {
    const { store } = await createLocatedDevice();
    expect(selectLocation(store.getState())).toEqual({ coordinates: LONDON, isAutomatic: true });
  });

  test.each([
    ['denied', { permission: 'denied' }],
    ['unavailable', { coordinates: null }],
  ])('keeps typed coordinates if the position is %s', async (expected, fault) => {
    const { store, services } = createTestStore();
    store.dispatch(coordinatesEntered(TROMSO));
    Object.assign(services.location, fault);
    expect(await store.dispatch(locateDevice())).toBe(expected);
    expect(selectCoordinates(store.getState())).toEqual(TROMSO);
  });
});

describe('on foreground', () => {
  test('an automatic location follows the phone', async () => {
    const device = await createLocatedDevice();
    device.services.location.coordinates = MAKKAH;
    await foregroundApp(device);
    expect(selectCoordinates(device.store.getState())).toEqual(MAKKAH);
  });

  test('typed coordinates stay although access is granted', async () => {
    const device = await createLocatedDevice();
    device.store.dispatch(coordinatesEntered(TROMSO));
    await foregroundApp(device);
    expect(selectCoordinates(device.store.getState())).toEqual(TROMSO);
  });

  test('an expired permission keeps the last position and shows no prompt', async () => {
    const device = await createLocatedDevice();
    Object.assign(device.services.location, { permission: 'undetermined', coordinates: MAKKAH });
    await foregroundApp(device);
    expect(selectCoordinates(device.store.getState())).toEqual(LONDON);
    expect(device.services.location.permission).toBe('undetermined');
  });
});

test('a refresh in progress does not overwrite newly typed coordinates', async () => {
  const { store } = await createLocatedDevice();
  const refresh = store.dispatch(refreshLocation());
  store.dispatch(coordinatesEntered(TROMSO));
  await refresh;
  expect(selectCoordinates(store.getState())).toEqual(TROMSO);
});

test('typed coordinates persist across a restart', async () => {
  const { store, services } = await launchApp();
  store.dispatch(coordinatesEntered(TROMSO));
  await flushPendingWork();
  const restarted = await launchApp(services);
  expect(selectCoordinates(restarted.store.getState())).toEqual(TROMSO);
});

test('a launch refreshes an automatic location', async () => {
  const { store, services } = await createLocatedDevice();
  await store.dispatch(continueAsGuest());
  await flushPendingWork();
  services.location.coordinates = MAKKAH;

  const restarted = await launchApp(services);
  await restarted.store.dispatch(startApp());
  await flushPendingWork();
  expect(selectCoordinates(restarted.store.getState())).toEqual(MAKKAH);
});
