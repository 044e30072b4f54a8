import { createGuestStore } from './createTestStore';
import { createTestServices } from './fakes/createTestServices';
import { selectTodayDay } from './selectTodayDay';
import type { Rating } from '../src/domain/entries';
import { type FinishedRevision, finishRevision, loadPlan } from '../src/store/plan/thunks';
import type { RootState } from '../src/store/types';

type Options = NonNullable<Parameters<typeof createGuestStore>[0]> & { time?: string };

export type PlanDriver = Awaited<ReturnType<typeof createPlanDriver>>;

/** A guest who saved Setup at `time`, with shortcuts for what such a user does from day to day. */
export async function createPlanDriver({
  time = '2027-03-01T09:00',
  services = createTestServices(),
  ...setup
}: Options = {}) {
  services.clock.setTime(time);
  const { store, database } = await createGuestStore({ ...setup, services });
  const { dispatch } = store;
  const select = <Result>(selector: (state: RootState) => Result) => selector(store.getState());

  function revisePage(page: number, overrides: Partial<FinishedRevision> = {}) {
    const startedAt = services.clock.now();
    return dispatch(
      finishRevision({
        page,
        startedAt,
        durationSec: 90,
        rating: 'strong',
        recordingId: null,
        mistakes: [],
        ...overrides,
      }),
    );
  }

  async function revisePages(pages: number[], rating: Rating = 'strong') {
    for (const page of pages) await revisePage(page, { rating });
  }

  async function advanceDays(dayCount: number) {
    services.clock.advanceDays(dayCount);
    await dispatch(loadPlan());
  }

  const getAssignedPages = () => select(selectTodayDay)?.assignedPages;
  return {
    services,
    database,
    dispatch,
    select,
    revisePage,
    revisePages,
    advanceDays,
    getAssignedPages,
  };
}
