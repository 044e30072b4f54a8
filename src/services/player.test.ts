import { createAudioPlayer } from 'expo-audio';
import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { DevicePlayer } from './player';

const mockAudioOutput = new EventEmitter();

jest.mock('expo', () => ({ requireNativeModule: () => mockAudioOutput }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: async () => {},
  setIsAudioActiveAsync: async () => {},
}));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

afterEach(() => mockAudioOutput.removeAllListeners());

/** Requests playback from 3 s of a file that has not loaded yet. */
async function requestPlayback() {
  const events = new EventEmitter();
  const native = {
    isLoaded: false,
    addListener(event: string, listener: () => void) {
      events.on(event, listener);
      return { remove: () => events.off(event, listener) };
    },
    clearLockScreenControls: jest.fn(),
    pause: jest.fn(),
    play: jest.fn(),
    replace: jest.fn(),
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    setPlaybackRate: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(native as never);

  async function emitStatus(status: object) {
    events.emit('playbackStatusUpdate', status);
    await setImmediate();
  }
  async function finishLoading() {
    native.isLoaded = true;
    await emitStatus({ currentTime: 0, timeControlStatus: 'paused' });
  }

  const player = new DevicePlayer();
  const onStatus = jest.fn();
  const metadata = { title: 'Page 1', artist: 'Reciter' };
  player.play({ uri: 'file:///1.mp3', startMs: 3000, speed: 1, metadata, onStatus });
  await setImmediate();
  return { player, native, onStatus, emitStatus, finishLoading };
}

test('it seeks with no tolerance after the file has loaded', async () => {
  const { native, finishLoading } = await requestPlayback();
  expect(native.seekTo).not.toHaveBeenCalled();

  await finishLoading();

  expect(native.seekTo).toHaveBeenCalledWith(3, 0, 0);
});

test("the previous file's status is not reported", async () => {
  const { onStatus, emitStatus } = await requestPlayback();

  await emitStatus({ currentTime: 90, isLoaded: true, didJustFinish: true });

  expect(onStatus).not.toHaveBeenCalled();
});

test('buffering at the start position is not reported as a pause', async () => {
  const { onStatus, emitStatus, finishLoading } = await requestPlayback();
  await finishLoading();

  await emitStatus({ currentTime: 3, timeControlStatus: 'paused' });

  expect(onStatus.mock.calls).toEqual([[{ state: 'playing', positionMs: 3000 }]]);
});

test('a status that was sent before a pause is not reported', async () => {
  const { player, onStatus, emitStatus, finishLoading } = await requestPlayback();
  await finishLoading();
  onStatus.mockClear();

  player.pause();
  await emitStatus({ currentTime: 4, timeControlStatus: 'playing' });

  expect(onStatus).not.toHaveBeenCalled();
});

test.each(['pause', 'stop'] as const)('%s during loading prevents playback', async (command) => {
  const { player, native, finishLoading } = await requestPlayback();

  player[command]();
  await finishLoading();

  expect(native.play).not.toHaveBeenCalled();
});

test('a file that cannot load is reported as failed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { onStatus, emitStatus } = await requestPlayback();

  await emitStatus({ error: 'Source error' });

  expect(onStatus.mock.calls).toEqual([[{ state: 'failed', positionMs: 0 }]]);
});

test('a stopped player that the system resumes is paused again', async () => {
  const { player, native, emitStatus, finishLoading } = await requestPlayback();
  await finishLoading();
  player.stop();
  native.pause.mockClear();

  await emitStatus({ currentTime: 4, playing: true, timeControlStatus: 'playing' });

  expect(native.pause).toHaveBeenCalledTimes(1);
});

test('the speed is restored when the system resumes playback at normal speed', async () => {
  const { player, native, emitStatus, finishLoading } = await requestPlayback();
  await finishLoading();
  player.setSpeed(1.5);
  native.setPlaybackRate.mockClear();

  await emitStatus({ currentTime: 4, playing: true, playbackRate: 1 });

  expect(native.setPlaybackRate.mock.calls).toEqual([[1.5, 'high']]);
});

test('playback pauses when headphones are disconnected', async () => {
  const { native, finishLoading } = await requestPlayback();
  await finishLoading();
  native.pause.mockClear();

  mockAudioOutput.emit('onHeadphonesDisconnected');

  expect(native.pause).toHaveBeenCalledTimes(1);
});
