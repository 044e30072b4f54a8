import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';

import { deviceCompass } from './compass';

const mockRemove = jest.fn();

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  watchHeadingAsync: jest.fn(async () => ({ remove: mockRemove })),
}));
jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: mockRemove })),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

afterEach(() => jest.clearAllMocks());

function emitEvent(addListener: unknown, event: object) {
  (addListener as jest.Mock).mock.lastCall[0](event);
}

/** Returns the reading of a phone that lies face up and points east. */
async function readCompass({ platform = 'android', accelerationZ = 1, heading = {} }) {
  Object.assign(Platform, { OS: platform });
  const listener = jest.fn();
  deviceCompass.subscribe(listener);
  await setImmediate();
  emitEvent(watchHeadingAsync, { magHeading: 5, trueHeading: 5, accuracy: 3, ...heading });
  emitEvent(Accelerometer.addListener, { x: 0, y: 0, z: accelerationZ });
  emitEvent(Magnetometer.addListener, { x: -19, y: 0, z: -45 });
  return listener.mock.lastCall[0];
}

test.each([
  { platform: 'android', accelerationZ: 1 },
  { platform: 'ios', accelerationZ: -1 },
])("reads $platform's accelerometer sign", async (phone) => {
  expect(await readCompass(phone)).toEqual({
    magneticHeading: 90,
    declination: 0,
    status: 'reliable',
  });
});

test.each([
  [-1, null],
  [-8, -13],
])('a true heading of %d gives the declination %s', async (trueHeading, declination) => {
  expect(await readCompass({ heading: { trueHeading } })).toMatchObject({ declination });
});

test('does not watch the system heading without location access', async () => {
  (getForegroundPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false });
  deviceCompass.subscribe(jest.fn());
  await setImmediate();
  expect(watchHeadingAsync).not.toHaveBeenCalled();
});

test('unsubscribing removes both sensors and a heading watch that is still starting', async () => {
  const unsubscribe = deviceCompass.subscribe(jest.fn());
  unsubscribe();
  await setImmediate();
  expect(mockRemove).toHaveBeenCalledTimes(3);
});
