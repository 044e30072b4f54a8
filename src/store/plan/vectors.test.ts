import { createPlanDriver } from '../../../test/createPlanDriver';
import vectors from '../../../test/fixtures/schedule-vectors.json';
import type { Rating } from '../../domain/entries';

test.each(vectors)('through the database: $name', async ({ memorizedPages, cycleDays, days }) => {
  const driver = await createPlanDriver({ pages: memorizedPages, cycleDays });
  const assignedPagesByDay = [];
  for (const { revisions } of days) {
    assignedPagesByDay.push(driver.getAssignedPages());
    for (const { page, rating } of revisions)
      await driver.revisePage(page, { rating: rating as Rating });
    await driver.advanceDays(1);
  }

  expect(assignedPagesByDay).toEqual(days.map((day) => day.expectedAssignedPages));
});
