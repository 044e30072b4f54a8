import { AUDIO_CACHE_DIRECTORY, isPageAudioCached } from './audioCache';
import { clearAudioCache, downloadPages, loadPageAudio, refreshReciters } from './audioThunks';
import { playReciter } from './controlThunks';
import { createReciterDevice } from '../../../test/audio/createReciterDevice';
import { changeSetting } from '../settings/thunks';

type ReciterDevice = Awaited<ReturnType<typeof createReciterDevice>>;

describe('loadPageAudio', () => {
  test('requests the reciters, the audio and its timings, with no header', async () => {
    const { store, server } = await createReciterDevice();

    await store.dispatch(loadPageAudio(604));

    expect(server.requestedPaths).toEqual(['/reciters', '/audio/1/604', '/audio/1/604/timings']);
    expect(server.requests.flatMap(({ headers }) => [...headers])).toEqual([]);
  });

  test('a cached page loads offline', async () => {
    const { store, server } = await createReciterDevice();
    const expectedAudio = await store.dispatch(loadPageAudio(604));
    server.fault = 'offline';

    expect(await store.dispatch(loadPageAudio(604))).toEqual(expectedAudio);
  });

  test('concurrent loads share one download', async () => {
    const { store, server } = await createReciterDevice();
    await store.dispatch(refreshReciters());

    await Promise.all([store.dispatch(loadPageAudio(604)), store.dispatch(loadPageAudio(604))]);

    expect(server.requestedPaths.filter((path) => path === '/audio/1/604')).toHaveLength(1);
  });

  test('it falls back to the first reciter if the chosen one was removed', async () => {
    const { store, server } = await createReciterDevice();
    await store.dispatch(refreshReciters());
    server.reciters.shift();

    expect(await store.dispatch(loadPageAudio(604))).toMatchObject({ reciterId: 2 });
  });
});

describe('a failure to play', () => {
  test.each<[string, (device: ReciterDevice) => unknown]>([
    ['offline', ({ server }) => (server.fault = 'offline')],
    ['serverError', ({ server }) => (server.fault = 'serverError')],
    ['noReciter', ({ server }) => (server.reciters = [])],
    ['pageMissing', ({ server }) => (server.missingPages = [604])],
    ['diskFull', ({ services }) => (services.fileStore.isDiskFull = true)],
  ])('is named as %s', async (failure, causeFailure) => {
    const device = await createReciterDevice();
    await device.store.dispatch(refreshReciters());
    causeFailure(device);

    await device.store.dispatch(playReciter(604));

    expect(device.getPlayback()).toMatchObject({ status: 'stopped', failure });
  });

  test('is named as offline before the reciters were ever listed', async () => {
    const { store, server, getPlayback } = await createReciterDevice();
    server.fault = 'offline';

    await store.dispatch(playReciter(604));

    expect(getPlayback().failure).toBe('offline');
  });

  test('evicts a file that the player rejects', async () => {
    const { store, services, player } = await createReciterDevice();
    await store.dispatch(playReciter(604));

    player.emitStatus({ state: 'failed' });

    expect(await isPageAudioCached(services.fileStore, { reciterId: 1, page: 604 })).toBe(false);
  });
});

describe('downloadPages', () => {
  const PAGES = [582, 583, 584];

  test('skips a page that the reciter lacks, and reports it', async () => {
    const { store, server } = await createReciterDevice();
    server.missingPages = [583];
    const options = { signal: new AbortController().signal, onProgress: jest.fn() };

    expect(await store.dispatch(downloadPages(PAGES, options))).toBe('pageMissing');
    expect(options.onProgress.mock.calls).toEqual([[1], [2]]);
  });

  test('stops when it is aborted', async () => {
    const { store, server } = await createReciterDevice();
    const controller = new AbortController();

    await store.dispatch(
      downloadPages(PAGES, { signal: controller.signal, onProgress: () => controller.abort() }),
    );

    expect(server.requestedPaths.at(-1)).toBe('/audio/1/582/timings');
  });
});

test('clearAudioCache deletes the cached files', async () => {
  const { store, services } = await createReciterDevice();
  await store.dispatch(loadPageAudio(604));

  await store.dispatch(clearAudioCache());

  expect(await services.fileStore.getDirectorySize(AUDIO_CACHE_DIRECTORY)).toBe(0);
});

test("a guest's imported choice of reciter sends no request", async () => {
  const { store, services, waitUntilLoaded } = await createReciterDevice();

  await store.dispatch(changeSetting('reciterId', 2));
  await waitUntilLoaded();

  expect(services.fetch).not.toHaveBeenCalled();
});
