import {
  changeReciter,
  changeSpeed,
  closePlayer,
  pauseReciter,
  playFromVerse,
  playNextVerse,
  playPreviousVerse,
  playReciter,
  playWithRepeat,
} from './controlThunks';
import { createReciterDevice } from '../../../test/audio/createReciterDevice';

async function playFromAyah3() {
  const device = await createReciterDevice();
  await device.store.dispatch(playFromVerse(1, '1:3'));
  return device;
}

test('playFromVerse plays from that ayah to the end of the page', async () => {
  const { playSegments } = await playFromAyah3();

  expect((await playSegments()).played).toEqual(['1:3', '1:4', '1:5', '1:6', '1:7']);
});

test('playFromVerse outside the range ends the range', async () => {
  const { store, playSegments } = await createReciterDevice();
  const verse = { page: 1, verseKey: '1:1' };
  const range = { first: verse, last: verse };
  await store.dispatch(playWithRepeat(1, { scope: 'range', range, playCount: null }));

  await store.dispatch(playFromVerse(1, '1:6'));

  expect((await playSegments()).played).toEqual(['1:6', '1:7']);
});

test('playPreviousVerse goes back one ayah', async () => {
  const { store, playSegments } = await playFromAyah3();

  await store.dispatch(playPreviousVerse());

  expect((await playSegments(2)).played).toEqual(['1:2', '1:3']);
});

test("playNextVerse skips the current ayah's remaining repeats", async () => {
  const { store, playSegments } = await playFromAyah3();
  await store.dispatch(playWithRepeat(1, { scope: 'ayah', playCount: null }));

  await store.dispatch(playNextVerse());

  expect((await playSegments(2)).played).toEqual(['1:4', '1:4']);
});

test('playback resumes from the paused position', async () => {
  const { store, player } = await playFromAyah3();
  player.emitStatus({ positionMs: 2400 });
  store.dispatch(pauseReciter());

  await store.dispatch(playReciter(1));

  expect(player.status).toEqual({ state: 'playing', positionMs: 2400 });
});

test('a pause on the lock screen reaches the store', async () => {
  const { player, getPlayback } = await playFromAyah3();

  player.emitStatus({ state: 'paused' });

  expect(getPlayback().status).toBe('paused');
});

test('a finished page plays again from its first ayah', async () => {
  const { store, playSegments } = await playFromAyah3();
  await playSegments();

  await store.dispatch(playReciter(1));

  expect((await playSegments(1)).played).toEqual(['1:1']);
});

test.each([
  ['pauseReciter', pauseReciter],
  ['closePlayer', closePlayer],
])('%s during a download keeps the audio from starting', async (_name, createThunk) => {
  const { store, player } = await createReciterDevice();
  const playback = store.dispatch(playReciter(1));

  store.dispatch(createThunk());
  await playback;

  expect(player.request).toBeNull();
});

test('a new speed applies at once', async () => {
  const { store, player } = await playFromAyah3();

  store.dispatch(changeSpeed(1.5));

  expect(player.speed).toBe(1.5);
});

test('the speed carries over to the next page', async () => {
  const { store, player } = await playFromAyah3();
  store.dispatch(changeSpeed(0.75));
  store.dispatch(closePlayer());

  await store.dispatch(playReciter(604));

  expect(player.request?.speed).toBe(0.75);
});

test('a new reciter continues from the same ayah', async () => {
  const { store, player, waitUntilLoaded } = await playFromAyah3();

  await store.dispatch(changeReciter(2));
  await waitUntilLoaded();

  expect(player.request).toMatchObject({ uri: 'file:///cache/reciters/2/1.mp3', startMs: 2000 });
});
