import { lightFormat } from 'date-fns/lightFormat';

import { selectCurrentEntry, type WidgetTimeline } from './timeline';
import { buildTimeline, LONDON_PRAYER_OPTIONS } from '../../test/factories/buildTimeline';
import { REYKJAVIK, TROMSO } from '../../test/fixtures/cities';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { themes } from '../theme/themes';

function getEntryAt(timeline: WidgetTimeline, time = '2027-01-08T13:11') {
  return selectCurrentEntry(timeline, Date.parse(time));
}

function listStartTimes({ entries }: WidgetTimeline) {
  return entries.map(({ startsAt }) => lightFormat(startsAt, 'HH:mm'));
}

describe('entry times', () => {
  test('a day has an entry at midnight and at each prayer', () => {
    expect(listStartTimes(buildTimeline()).slice(0, 7).join(' ')).toBe(
      '00:00 06:02 12:08 13:53 16:10 18:06 00:00',
    );
  });

  test('seven days are followed by one closing entry', () => {
    expect(buildTimeline().entries).toHaveLength(7 * 6 + 1);
  });

  test('entries stay at midnight across a daylight saving change', () => {
    setTimeZone('Europe/London');
    const timeline = buildTimeline({ firstDate: '2027-03-26', prayerOptions: null });
    expect(listStartTimes(timeline)).toEqual(Array(8).fill('00:00'));
  });

  test('two prayers that are adjusted to the same time share an entry', () => {
    const prayerAdjustments = { ...DEFAULT_SETTINGS.prayerAdjustments, dhuhr: 52, asr: -53 };
    const timeline = buildTimeline({
      prayerOptions: { ...LONDON_PRAYER_OPTIONS, prayerAdjustments },
    });
    expect(listStartTimes(timeline).slice(1, 4)).toEqual(['06:02', '13:00', '16:10']);
  });
});

describe('entry content', () => {
  test('has the progress, the next prayer and the bearing as display strings', () => {
    expect(getEntryAt(buildTimeline())).toEqual({
      startsAt: Date.parse('2027-01-08T12:08'),
      caption: 'Next page',
      headline: expect.stringMatching(/^582 · An-Naba/),
      inlineText: '2/6 · Asr 13:53 · 119°',
      accessibilityLabel: '2 of 6 pages, Asr 13:53, Qibla 119°',
      progress: {
        isPaused: false,
        fraction: 2 / 6,
        ratioText: '2/6',
        statusText: '4 pages to go',
        countText: '2 of 6 pages',
      },
      prayer: {
        name: 'Asr',
        timeText: '13:53',
        qiblaLabel: 'Qibla',
        bearing: expect.closeTo(119, 1),
        bearingText: '119°',
      },
    });
  });

  test('names only the memorized surahs of the next page', () => {
    const timeline = buildTimeline({
      day: { assignedPages: [293], remainingPages: [293] },
      memorizedPages: [{ page: 293, surahNumbers: [18] }],
    });
    expect(getEntryAt(timeline).headline).toBe('293 · Al-Kahf');
  });

  test.each([
    ['All done', { remainingPages: [] }],
    ['Nothing due', { assignedPages: [], remainingPages: [] }],
    ['Paused', { isPaused: true, assignedPages: [], remainingPages: [] }],
  ])('reads "%s" for %j', (headline, day) => {
    expect(getEntryAt(buildTimeline({ day })).headline).toBe(headline);
  });

  test('asks for a location while none is set', () => {
    expect(getEntryAt(buildTimeline({ prayerOptions: null }))).toMatchObject({
      prayer: null,
      inlineText: '2/6 · Set location',
    });
  });

  test("shows the previous date's Maghrib after midnight in Reykjavik", () => {
    const timeline = buildTimeline({
      firstDate: '2027-06-25',
      prayerOptions: { ...LONDON_PRAYER_OPTIONS, ...REYKJAVIK },
    });
    expect(getEntryAt(timeline, '2027-06-25T00:01').prayer).toMatchObject({
      name: 'Maghrib',
      timeText: '00:04',
    });
  });

  test('marks an estimated time', () => {
    const timeline = buildTimeline({ prayerOptions: { ...LONDON_PRAYER_OPTIONS, ...TROMSO } });
    expect(getEntryAt(timeline).prayer?.timeText).toMatch(/^≈/);
  });

  test('has a next prayer in the last minute of the timeline', () => {
    expect(getEntryAt(buildTimeline(), '2027-01-14T23:59').prayer?.name).toBe('Fajr');
  });

  test.each([
    ['past the end', {}, '2027-01-15T00:00'],
    ['before the start', {}, '2027-01-07T23:59'],
    ['without a plan', { projectedDays: [] }, '2027-01-08T13:11'],
  ])('asks the user to open Dawr %s', (_description, overrides, time) => {
    expect(getEntryAt(buildTimeline(overrides), time)).toMatchObject({
      headline: 'Open Dawr',
      progress: null,
      prayer: null,
    });
  });
});

test.each(Object.entries(themes))(
  'the %s theme gives colours in the form #rrggbb',
  (_name, theme) => {
    for (const color of Object.values(buildTimeline({ theme, prayerOptions: null }).colors)) {
      expect(color).toMatch(/^#[0-9a-f]{6}$/);
    }
  },
);
