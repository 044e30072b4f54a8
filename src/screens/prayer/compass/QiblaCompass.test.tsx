import { act, screen } from '@testing-library/react-native';

import { QiblaCompass } from './QiblaCompass';
import { createTestStore } from '../../../../test/createTestStore';
import { renderWithProviders } from '../../../../test/renderWithProviders';

async function renderCompass({ hasSensor = true } = {}) {
  const device = createTestStore();
  device.services.compass.hasSensor = hasSensor;
  await renderWithProviders(<QiblaCompass bearing={119} onRequestLocation={jest.fn()} />, device);
  return device.services;
}

test('plays one haptic each time the phone turns to the Qibla', async () => {
  const { compass, haptics } = await renderCompass();
  for (const heading of [90, 119, 123, 117, 160, 120])
    await act(async () => compass.holdHeading(heading));
  expect(haptics.playSuccess).toHaveBeenCalledTimes(2);
});

test('aligns by true north', async () => {
  const { compass } = await renderCompass();
  await act(async () => compass.holdHeading(104, { declination: 15 }));
  expect(screen.getByText('You are facing the Qibla')).toBeOnTheScreen();
});

test('says that it follows magnetic north while the declination is unknown', async () => {
  const { compass } = await renderCompass();
  await act(async () => compass.holdHeading(104, { declination: null }));
  expect(screen.getByText(/follows magnetic north/)).toBeOnTheScreen();
});

test('asks for calibration until the readings are reliable', async () => {
  const { compass } = await renderCompass();
  await act(async () => compass.holdHeading(90, { status: 'uncalibrated' }));
  expect(screen.getByText(/figure of eight/)).toBeOnTheScreen();
  await act(async () => compass.holdHeading(90));
  expect(screen.queryByText(/figure of eight/)).toBeNull();
});

test('keeps the bearing on a phone without a sensor', async () => {
  await renderCompass({ hasSensor: false });
  expect(screen.getByText('This phone has no compass')).toBeOnTheScreen();
  expect(screen.getByText('119° from north')).toBeOnTheScreen();
});

test('stops the sensors when it unmounts', async () => {
  const { compass } = await renderCompass();
  expect(compass.listeners.size).toBe(1);
  screen.unmount();
  expect(compass.listeners.size).toBe(0);
});
