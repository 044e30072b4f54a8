import { loadPastMistakes } from './queries';
import { readerOptionsChanged } from './slice';
import { saveRevision } from './thunks';
import { createGuestStore, type TestDevice } from '../../../test/createTestStore';
import type { Mistake } from '../../domain/entries';
import { deleteEntry } from '../plan/entryThunks';

const MISTAKE = { verseKey: '78:3', wordIndex: 1 };

let device: TestDevice;

beforeEach(async () => {
  device = await createGuestStore();
});

function revisePage(page: number, mistakes: Mistake[] = []) {
  const { store, services } = device;
  const startedAt = services.clock.now();
  services.clock.advanceSeconds(90);
  return store.dispatch(
    saveRevision({ page, startedAt, durationSec: 90, rating: 'okay', recordingId: null, mistakes }),
  );
}

describe('past mistakes', () => {
  test('remain after two clean revisions', async () => {
    for (const mistakes of [[MISTAKE], [], []]) await revisePage(582, mistakes);

    expect(await device.store.dispatch(loadPastMistakes(582))).toEqual([MISTAKE]);
  });

  test('fade after three clean revisions', async () => {
    for (const mistakes of [[MISTAKE], [], [], []]) await revisePage(582, mistakes);

    expect(await device.store.dispatch(loadPastMistakes(582))).toEqual([]);
  });

  test('do not fade with revisions of other pages', async () => {
    await revisePage(582, [MISTAKE]);
    for (const page of [583, 584, 585]) await revisePage(page);

    expect(await device.store.dispatch(loadPastMistakes(582))).toEqual([MISTAKE]);
  });

  test('exclude those of an undone entry', async () => {
    const { entryId } = await revisePage(582, [MISTAKE]);
    await device.store.dispatch(deleteEntry(entryId));

    expect(await device.store.dispatch(loadPastMistakes(582))).toEqual([]);
  });
});

describe('saveRevision', () => {
  test('plays the success haptic', async () => {
    await revisePage(582);

    expect(device.services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('gives no next page by default', async () => {
    expect(await revisePage(582)).toMatchObject({ nextPage: null });
  });

  test("gives each of the day's remaining pages if opensNextPage is on", async () => {
    device.store.dispatch(readerOptionsChanged({ opensNextPage: true }));

    const nextPages = [];
    for (const page of [582, 583, 584, 585]) nextPages.push((await revisePage(page)).nextPage);

    expect(nextPages).toEqual([583, 584, 585, null]);
  });

  test('continues after the rated page before it returns to skipped ones', async () => {
    device.store.dispatch(readerOptionsChanged({ opensNextPage: true }));

    const nextPages = [];
    for (const page of [584, 585]) nextPages.push((await revisePage(page)).nextPage);

    expect(nextPages).toEqual([585, 582]);
  });
});
