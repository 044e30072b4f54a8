import { lightFormat } from 'date-fns/lightFormat';

import { listDates, toLocalDate } from '../dates';
import { ASR_MADHABS, CALC_METHODS, DEFAULT_SETTINGS } from '../settings';
import { getTimetable } from './timetable';
import type { PrayerOptions } from './types';
import { APIA, LONDON, MAKKAH, REYKJAVIK, TROMSO } from '../../../test/fixtures/cities';

const MWL = { calcMethod: 'MWL', asrMadhab: 'standard' } as const;
const UMM_AL_QURA = { calcMethod: 'UmmAlQura', asrMadhab: 'standard' } as const;

function getLocalTimes(date: string, options: PrayerOptions) {
  const { times } = getTimetable(date, options);
  return Object.fromEntries(times.map(({ name, time }) => [name, lightFormat(time, 'HH:mm')]));
}

/** Returns each time of `year` that is invalid, or not later than the one before it. */
function listUnorderedTimes(year: number, options: PrayerOptions) {
  const dates = listDates({ firstDate: `${year}-01-01`, lastDate: `${year}-12-31` });
  const times = dates.flatMap((date) => getTimetable(date, options).times);
  return times.filter(({ time }, index) => !(time > (times[index - 1]?.time ?? new Date(0))));
}

describe('London', () => {
  beforeEach(() => setTimeZone('Europe/London'));

  test('a winter day has six times', () => {
    expect(getLocalTimes('2027-01-08', { ...LONDON, ...MWL })).toEqual({
      fajr: '06:02',
      sunrise: '08:04',
      dhuhr: '12:08',
      asr: '13:53',
      maghrib: '16:10',
      isha: '18:06',
    });
  });

  test('Fajr and Isha follow the high-latitude rule in June', () => {
    expect(getLocalTimes('2027-06-21', { ...LONDON, ...MWL })).toMatchObject({
      fajr: '03:40',
      isha: '22:25',
    });
  });

  test.each([
    ['2027-01-08', null],
    ['2027-06-21', 'twilight'],
  ])('the substitution on %s is %s', (date, expected) => {
    expect(getTimetable(date, { ...LONDON, ...MWL }).substitution).toBe(expected);
  });

  test('each method gives its own Fajr and Isha', () => {
    const results = CALC_METHODS.map((calcMethod) => {
      const { fajr, isha } = getLocalTimes('2027-01-08', { ...LONDON, ...MWL, calcMethod });
      return `${fajr} ${isha}`;
    });
    expect(new Set(results).size).toBe(CALC_METHODS.length);
  });

  test('the Hanafi Asr is later', () => {
    const options = { ...LONDON, ...MWL, asrMadhab: 'hanafi' } as const;
    expect(getLocalTimes('2027-01-08', options).asr).toBe('14:24');
  });

  test('an adjustment moves only its own prayer', () => {
    const prayerAdjustments = { ...DEFAULT_SETTINGS.prayerAdjustments, fajr: -9, maghrib: 5 };
    expect(getLocalTimes('2027-01-08', { ...LONDON, ...MWL, prayerAdjustments })).toEqual({
      ...getLocalTimes('2027-01-08', { ...LONDON, ...MWL }),
      fajr: '05:53',
      maghrib: '16:15',
    });
  });
});

describe('Umm al-Qura in Makkah', () => {
  beforeEach(() => setTimeZone('Asia/Riyadh'));

  test('Isha is 120 minutes after Maghrib in Ramadan', () => {
    expect(getLocalTimes('2027-02-20', { ...MAKKAH, ...UMM_AL_QURA })).toMatchObject({
      maghrib: '18:21',
      isha: '20:21',
    });
  });

  test('Isha is 90 minutes after Maghrib in other months', () => {
    expect(getLocalTimes('2027-03-20', { ...MAKKAH, ...UMM_AL_QURA })).toMatchObject({
      maghrib: '18:32',
      isha: '20:02',
    });
  });
});

describe('Tromsø', () => {
  beforeEach(() => setTimeZone('Europe/Oslo'));

  test.each(
    CALC_METHODS.flatMap((calcMethod) =>
      ASR_MADHABS.map((asrMadhab) => ({ calcMethod, asrMadhab })),
    ),
  )('$calcMethod, $asrMadhab gives valid, increasing times through 2027', (settings) => {
    expect(listUnorderedTimes(2027, { ...TROMSO, ...settings })).toEqual([]);
  });

  test('times increase in a year whose Ramadan falls in June', () => {
    expect(listUnorderedTimes(2048, { ...TROMSO, ...UMM_AL_QURA })).toEqual([]);
  });

  test.each([
    ['without a sunrise', '2027-01-01'],
    ['whose calculated Asr follows Maghrib', '2027-01-18'],
    ['without a sunset', '2027-06-21'],
  ])('a day %s is an estimate', (_description, date) => {
    expect(getTimetable(date, { ...TROMSO, ...MWL }).substitution).toBe('latitude');
  });

  test('a day with a usual sunrise and sunset keeps its own latitude', () => {
    const { times } = getTimetable('2027-03-21', { ...TROMSO, ...MWL });
    expect(times.filter(({ isEstimate }) => isEstimate)).toEqual([]);
  });
});

test.each([-90, -77.85, -66, 65.5, 66, 67, 78.22, 85, 90])(
  'times increase through 2027 at latitude %d',
  (lat) => {
    expect(listUnorderedTimes(2027, { lat, lng: 0, ...UMM_AL_QURA })).toEqual([]);
  },
);

test('the high-latitude rule also applies in the south', () => {
  setTimeZone('America/Punta_Arenas');
  expect(getTimetable('2027-12-21', { lat: -53.16, lng: -70.91, ...MWL }).substitution).toBe(
    'twilight',
  );
});

test("Reykjavik keeps its own times on the year's longest day", () => {
  expect(getTimetable('2027-06-21', { ...REYKJAVIK, ...MWL }).substitution).toBe('twilight');
});

test.each([
  ['Pacific/Apia', APIA],
  ['Pacific/Kiritimati', { lat: 1.87, lng: -157.43 }],
  ['Pacific/Fiji', { lat: -18.14, lng: 178.44 }],
  ['Pacific/Pago_Pago', { lat: -14.28, lng: -170.7 }],
])('in %s, the times fall on the requested date', (timeZone, coordinates) => {
  setTimeZone(timeZone);
  const { times } = getTimetable('2027-11-03', { ...coordinates, ...MWL });
  expect(new Set(times.map(({ time }) => toLocalDate(time)))).toEqual(new Set(['2027-11-03']));
});
