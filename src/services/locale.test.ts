import { getCalendars } from 'expo-localization';

import { deviceLocale } from './locale';

jest.mock('expo', () => ({}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/London' }]),
}));
jest.mock('react-native', () => ({}));

test.each([
  ['Europe/London', false],
  ['Asia/Riyadh', true],
])('after a start in Europe/London, isTimeZoneStale in %s is %s', (timeZone, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ ...getCalendars()[0], timeZone }]);

  expect(deviceLocale.isTimeZoneStale()).toBe(expected);
});
