import { deviceClock } from './clock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T23:59:45') }));
afterEach(() => jest.useRealTimers());

test('the listener runs at the start of each minute', () => {
  const tickTimes: string[] = [];
  deviceClock.subscribeToMinutes(() => tickTimes.push(new Date().toISOString()));

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2027-01-09T00:00:00.000Z', '2027-01-09T00:01:00.000Z']);
});

test('the listener does not run after it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = deviceClock.subscribeToMinutes(listener);

  unsubscribe();
  jest.advanceTimersByTime(90_000);

  expect(listener).not.toHaveBeenCalled();
});
