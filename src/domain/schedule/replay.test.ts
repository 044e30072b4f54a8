import fc from 'fast-check';

import { replaySchedule, type ScheduleState } from './replay';
import { buildMemorizedPages } from '../../../test/factories/buildMemorizedPages';
import { addDays, listDates } from '../dates';
import { RATINGS } from '../entries';

const INITIAL_DATE = '2027-03-01';
const DATES = listDates({ firstDate: addDays(INITIAL_DATE, 1), lastDate: '2027-04-15' });

const dates = fc.constantFrom(...DATES);
const pageNumbers = fc.integer({ min: 1, max: 20 });

const histories = fc.record({
  queueStartDates: fc.array(fc.oneof({ arbitrary: fc.constant(INITIAL_DATE), weight: 6 }, dates), {
    maxLength: 20,
    size: 'max',
  }),
  revisions: fc.array(
    fc.record({ page: pageNumbers, date: dates, rating: fc.constantFrom(...RATINGS) }),
  ),
  rules: fc.record({
    cycleDays: fc.integer({ min: 1, max: 12 }),
    continueFrom: fc.option(fc.record({ page: pageNumbers, date: dates })),
    pauses: fc.array(fc.record({ startDate: dates, resumeDate: dates }), { maxLength: 2 }),
  }),
});

// A replay of one date always plans it, so this checks the reuse of repeating days.
test('one replay of many dates equals a replay of each date', () => {
  fc.assert(
    fc.property(histories, ({ queueStartDates, revisions, rules }) => {
      const pages = queueStartDates.flatMap((queueStartDate, index) =>
        buildMemorizedPages([index + 1], { queueStartDate }),
      );
      const initialState: ScheduleState = {
        date: INITIAL_DATE,
        latestDay: null,
        revisedPages: [],
        pages,
      };
      const expectedStates: ScheduleState[] = [];
      for (const date of DATES) {
        expectedStates.push(
          ...replaySchedule(expectedStates.at(-1) ?? initialState, revisions, rules, date),
        );
      }

      expect(replaySchedule(initialState, revisions, rules, DATES.at(-1)!)).toEqual(expectedStates);
    }),
    { seed: 20270301, numRuns: 200 },
  );
});
