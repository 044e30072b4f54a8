import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: () => new Promise(() => {}),
}));

test('getCoordinates rejects if no position arrives within 15 seconds', async () => {
  jest.useFakeTimers();
  const coordinates = deviceLocation.getCoordinates();
  jest.advanceTimersByTime(15_000);
  await expect(coordinates).rejects.toThrow('No position within 15000 ms');
});
