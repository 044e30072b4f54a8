import { selectStreak, selectTodayDate, selectTodayProgress } from './selectors';
import { createPlanDriver } from '../../../test/createPlanDriver';
import { flushMicrotasks } from '../../../test/flushMicrotasks';
import { appForegrounded, minuteElapsed } from '../appEvents';

async function createDriverInTimeZone(timeZone: string, time: string) {
  setTimeZone(timeZone);
  const driver = await createPlanDriver({ time });

  async function dispatchAtTime(eventTime: string, event: { type: string } = minuteElapsed()) {
    driver.services.clock.setTime(eventTime);
    driver.dispatch(event);
    await flushMicrotasks();
  }
  return { ...driver, dispatchAtTime };
}

test.each([minuteElapsed(), appForegrounded()])(
  '$type changes Today at midnight',
  async (event) => {
    const { select, dispatchAtTime } = await createDriverInTimeZone('UTC', '2027-03-01T23:59');
    await dispatchAtTime('2027-03-02T00:00', event);
    expect(select(selectTodayDate)).toBe('2027-03-02');
  },
);

describe('in Europe/London', () => {
  test('a streak continues across the 23-hour day', async () => {
    const { select, revisePage, dispatchAtTime } = await createDriverInTimeZone(
      'Europe/London',
      '2027-03-27T23:30',
    );
    for (const time of ['2027-03-27T23:30', '2027-03-28T23:30', '2027-03-29T00:05']) {
      await dispatchAtTime(time);
      await revisePage(582);
    }
    expect(select(selectStreak).current).toBe(3);
  });

  test('the 25-hour day is still Today after 24 hours', async () => {
    const { getAssignedPages, dispatchAtTime } = await createDriverInTimeZone(
      'Europe/London',
      '2027-10-31T00:10',
    );
    await dispatchAtTime('2027-10-31T23:50');
    expect(getAssignedPages()).toEqual([582, 583, 584, 585]);
  });
});

describe('after a move from Tokyo on 2 March to Honolulu, where it is 1 March', () => {
  async function moveToHonolulu() {
    const driver = await createDriverInTimeZone('Asia/Tokyo', '2027-03-01T09:00');
    await driver.revisePages([582, 583]);
    await driver.dispatchAtTime('2027-03-02T09:00');
    await driver.revisePages([586]);
    setTimeZone('Pacific/Honolulu');
    await driver.dispatchAtTime('2027-03-01T21:00');
    return driver;
  }

  test('Today is 1 March again, as it was left', async () => {
    const { select } = await moveToHonolulu();
    expect(select(selectTodayProgress)).toEqual({ doneCount: 2, assignedCount: 4 });
  });

  test('2 March keeps its entry', async () => {
    const { select, dispatchAtTime } = await moveToHonolulu();
    await dispatchAtTime('2027-03-02T08:00');
    expect(select(selectTodayProgress).doneCount).toBe(1);
  });

  test('2 March drops the pages that were finished meanwhile', async () => {
    const { revisePages, dispatchAtTime, getAssignedPages } = await moveToHonolulu();
    await revisePages([584, 585]);
    await dispatchAtTime('2027-03-02T08:00');
    expect(getAssignedPages()).toEqual([586, 587, 588, 589]);
  });
});
