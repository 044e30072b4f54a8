import vectors from '../../../test/fixtures/schedule-vectors.json';
import { simulateSchedule } from '../../../test/simulateSchedule';
import type { PageRating } from '../entries';

// The expected days come from a separate implementation of the algorithm.
test.each(vectors)('$name', ({ memorizedPages, cycleDays, days: expectedDays }) => {
  const days = simulateSchedule({
    pages: memorizedPages,
    cycleDays,
    dayCount: expectedDays.length,
    reviseDay: (_day, dayIndex) => expectedDays[dayIndex]!.revisions as PageRating[],
  });

  expect(days).toMatchObject(
    expectedDays.map((day) => ({
      date: day.date,
      assignedPages: day.expectedAssignedPages,
      carriedPages: day.expectedCarriedPages,
    })),
  );
});
