import { playReciter, playWithRepeat } from './controlThunks';
import { createReciterDevice } from '../../../test/audio/createReciterDevice';
import { createRange } from '../../domain/createRange';
import type { Repeat } from '../../domain/reciter/queue';
import { getSurahPortions } from '../../mushaf/pageIndex';
import { saveMemorizedPages } from '../plan/thunks';

const listVerseKeys = (surahNumber: number, lastAyah: number) =>
  createRange(1, lastAyah).map((ayah) => `${surahNumber}:${ayah}`);

function buildRangeRepeat(
  first: [number, string],
  last: [number, string],
  playCount: number,
): Repeat {
  const range = {
    first: { page: first[0], verseKey: first[1] },
    last: { page: last[0], verseKey: last[1] },
  };
  return { scope: 'range', range, playCount };
}

async function playRepeat(page: number, repeat: Repeat, maxCount?: number) {
  const device = await createReciterDevice();
  await device.store.dispatch(playWithRepeat(page, repeat));
  return { ...device, ...(await device.playSegments(maxCount)) };
}

test('a page plays once, with a basmala before each surah', async () => {
  const { played } = await playRepeat(604, { scope: 'page', playCount: 1 });

  expect(played).toEqual([
    ...['basmala', ...listVerseKeys(112, 4)],
    ...['basmala', ...listVerseKeys(113, 5)],
    ...['basmala', ...listVerseKeys(114, 6)],
  ]);
});

test('the highlight follows what is played', async () => {
  const { played, highlighted } = await playRepeat(604, { scope: 'ayah', playCount: 2 });

  expect(highlighted).toHaveLength(33);
  expect(highlighted).toEqual(played);
});

test('range 1:1–1:3 played once stops after 1:3', async () => {
  const { played, player } = await playRepeat(1, buildRangeRepeat([1, '1:1'], [1, '1:3'], 1));

  expect(played).toEqual(['1:1', '1:2', '1:3']);
  expect(player.request).toBeNull();
});

test('range 104:1–105:5 three times plays 42 ayahs in order', async () => {
  const { played } = await playRepeat(601, buildRangeRepeat([601, '104:1'], [601, '105:5'], 3));

  const expectedPass = [...listVerseKeys(104, 9), ...listVerseKeys(105, 5)];
  const ayahs = played.filter((segment) => segment !== 'basmala');
  expect(ayahs).toEqual([...expectedPass, ...expectedPass, ...expectedPass]);
});

test('a range repeats across pages', async () => {
  const { played } = await playRepeat(603, buildRangeRepeat([603, '111:5'], [604, '112:1'], 2));

  expect(played).toEqual(['111:5', 'basmala', '112:1', '111:5', 'basmala', '112:1']);
});

test("a range's next page is downloaded before playback reaches it", async () => {
  const repeat = buildRangeRepeat([603, '111:1'], [604, '112:1'], 1);

  const { server } = await playRepeat(603, repeat, 1);

  expect(server.requestedPaths).toContain('/audio/1/604');
});

test('a repeated ayah has its basmala only the first time', async () => {
  const { played } = await playRepeat(604, { scope: 'ayah', playCount: 2 }, 5);

  expect(played).toEqual(['basmala', '112:1', '112:1', '112:2', '112:2']);
});

test('an ayah without a play count repeats past ten times', async () => {
  const { played } = await playRepeat(1, { scope: 'ayah', playCount: null }, 15);

  expect(played).toEqual(Array(15).fill('1:1'));
});

test('a page repeats from its first ayah', async () => {
  const { played } = await playRepeat(1, { scope: 'page', playCount: 2 });

  expect(played).toEqual([...listVerseKeys(1, 7), ...listVerseKeys(1, 7)]);
});

test('with only al-Kahf memorized, page 293 plays 18:1–4', async () => {
  const { store, playSegments } = await createReciterDevice();
  await store.dispatch(saveMemorizedPages(getSurahPortions(18)));

  await store.dispatch(playReciter(293));

  expect((await playSegments()).played).toEqual(['basmala', ...listVerseKeys(18, 4)]);
});

test('progress within an ayah dispatches no action', async () => {
  const { store, player } = await createReciterDevice();
  await store.dispatch(playReciter(1));
  const listener = jest.fn();
  store.subscribe(listener);

  [100, 200, 300].forEach((positionMs) => player.emitStatus({ positionMs }));

  expect(listener).not.toHaveBeenCalled();
});

test('the lock screen names the surahs, the page and the reciter', async () => {
  const { store, player } = await createReciterDevice();

  await store.dispatch(playReciter(590));

  expect(player.request?.metadata).toEqual({
    title: 'Al-Inshiqaq, Al-Buruj · Page 590',
    artist: 'First reciter',
  });
});
