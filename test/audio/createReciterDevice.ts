import { STATUS_INTERVAL_MS } from '../../src/domain/reciter/statusInterval';
import {
  selectPlayback,
  selectPlayingBasmalaSurah,
  selectPlayingVerseKey,
} from '../../src/store/reciter/selectors';
import { createGuestStore } from '../createTestStore';
import { buildSegments, FakeAudioServer, SEGMENT_DURATION_MS } from '../fakes/FakeAudioServer';
import { flushMicrotasks } from '../flushMicrotasks';

/** A guest with juz 30, whose requests go to a fake audio server. */
export async function createReciterDevice() {
  const server = new FakeAudioServer();
  const device = await createGuestStore();
  const { store, services } = device;
  const { player } = services;
  services.fetch.mockImplementation(server.fetch);
  const getPlayback = () => selectPlayback(store.getState());

  async function waitUntilLoaded() {
    do await flushMicrotasks();
    while (getPlayback().status === 'loading');
  }

  /**
   * Advances the player as a phone's does, until it stops or `maxCount` segments have played.
   * `played` comes from the player's file and position, and `highlighted` from the store.
   */
  async function playSegments(maxCount = 200) {
    const played: string[] = [];
    const highlighted: (string | null)[] = [];
    await waitUntilLoaded();
    while (player.request && player.status.state === 'playing' && played.length < maxCount) {
      const segments = buildSegments(Number(/(\d+)\.mp3$/.exec(player.request.uri)![1]));
      const { positionMs } = player.status;
      const segment = segments.find(
        ({ startMs }) => positionMs === startMs + SEGMENT_DURATION_MS / 2,
      );
      if (segment) {
        const state = store.getState();
        played.push(segment.kind === 'ayah' ? segment.verseKey : 'basmala');
        highlighted.push(
          selectPlayingBasmalaSurah(state) ? 'basmala' : selectPlayingVerseKey(state),
        );
      }
      player.emitStatus({ positionMs: positionMs + STATUS_INTERVAL_MS });
      await waitUntilLoaded();
    }
    return { played, highlighted };
  }

  return { ...device, player, server, getPlayback, playSegments, waitUntilLoaded };
}
