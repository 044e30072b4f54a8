import fc from 'fast-check';

import { ASR_MADHABS, CALC_METHODS, DEFAULT_SETTINGS } from '../settings';
import { getNextPrayer } from './getNextPrayer';
import { APIA, LONDON, REYKJAVIK, TROMSO } from '../../../test/fixtures/cities';

const MWL = { calcMethod: 'MWL', asrMadhab: 'standard' } as const;

test.each([
  ['in the afternoon', '2027-01-08T13:11', 'asr', '2027-01-08T13:53'],
  ['at the start of a prayer', '2027-01-08T13:53', 'maghrib', '2027-01-08T16:10'],
  ['before sunrise', '2027-01-08T07:00', 'dhuhr', '2027-01-08T12:08'],
  ['after Isha', '2027-01-08T22:00', 'fajr', '2027-01-09T06:02'],
  [
    'at the start of a Fajr from the high-latitude rule',
    '2027-06-21T03:40',
    'dhuhr',
    '2027-06-21T13:03',
  ],
])('London %s', (_description, now, name, time) => {
  setTimeZone('Europe/London');
  expect(getNextPrayer({ now: new Date(now), ...LONDON, ...MWL })).toEqual({
    name,
    time: new Date(time),
  });
});

test("after midnight in Reykjavik, the previous date's Maghrib is next", () => {
  setTimeZone('Atlantic/Reykjavik');
  expect(getNextPrayer({ now: new Date('2027-06-25T00:01'), ...REYKJAVIK, ...MWL })).toEqual({
    name: 'maghrib',
    time: new Date('2027-06-25T00:04'),
  });
});

test('in Apia, Dhuhr falls on the same civil date', () => {
  setTimeZone('Pacific/Apia');
  expect(getNextPrayer({ now: new Date('2027-01-15T10:00'), ...APIA, ...MWL })).toEqual({
    name: 'dhuhr',
    time: new Date('2027-01-15T12:37'),
  });
});

test('a prayer in the polar night is labelled as an estimate', () => {
  expect(getNextPrayer({ now: new Date('2027-01-01T09:00'), ...TROMSO, ...MWL }).isEstimate).toBe(
    true,
  );
});

test('a delayed prayer stays next until its adjusted time', () => {
  const prayerAdjustments = { ...DEFAULT_SETTINGS.prayerAdjustments, asr: 10 };
  expect(
    getNextPrayer({ now: new Date('2027-01-08T14:00'), ...LONDON, ...MWL, prayerAdjustments }),
  ).toEqual({
    name: 'asr',
    time: new Date('2027-01-08T14:03'),
  });
});

test('at any position and time, the next prayer is within 24 hours', () => {
  const inputs = fc.record({
    now: fc.date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true }),
    lat: fc.integer({ min: -900, max: 900 }).map((tenths) => tenths / 10),
    lng: fc.integer({ min: -180, max: 180 }),
    calcMethod: fc.constantFrom(...CALC_METHODS),
    asrMadhab: fc.constantFrom(...ASR_MADHABS),
  });
  const property = fc.property(inputs, (input) => {
    const delayMs = getNextPrayer(input).time.getTime() - input.now.getTime();
    expect(delayMs).toBeGreaterThan(0);
    expect(delayMs).toBeLessThan(86_400_000);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
