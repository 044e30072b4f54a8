import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { getPermissionsAsync } from 'expo-notifications';

import { createDeviceRecorder } from './recorder';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { numberOfChannels: 2, android: { audioEncoder: 'aac' } } },
  AudioModule: { AudioRecorder: jest.fn() },
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: async () => {},
}));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));
jest.mock('react-native', () => ({
  AppState: { addEventListener: () => ({ remove() {} }) },
  Platform: { OS: 'android' },
}));

/** Follows expo-audio's native recorders, whose duration returns to 0 when they finish. */
class FakeNativeRecorder {
  uri = 'file:///documents/Audio/recording.m4a';
  isRecording = false;
  status = { canRecord: true, durationMillis: 0 };
  private onFinish = () => {};

  prepareToRecordAsync = async () => {};
  record = () => (this.isRecording = true);
  getStatus = () => this.status;
  release = () => {};

  addListener(_event: string, listener: () => void) {
    this.onFinish = listener;
    return { remove: () => (this.onFinish = () => {}) };
  }

  async stop() {
    this.isRecording = false;
    this.status = { canRecord: false, durationMillis: 0 };
    this.onFinish();
  }
}

async function startRecorder({ canNotify = true } = {}) {
  const native = new FakeNativeRecorder();
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => native as never);
  jest.mocked(getPermissionsAsync).mockResolvedValue({ granted: canNotify } as never);
  const recorder = createDeviceRecorder();
  const onEnd = jest.fn();
  await recorder.start({ maxDurationSec: 1800, onProgress: jest.fn(), onEnd });
  return { native, recorder, onEnd };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('it captures mono AAC at 64 kbit/s in the documents directory', async () => {
  await startRecorder();

  expect(jest.mocked(AudioModule.AudioRecorder).mock.lastCall).toMatchObject([
    { audioEncoder: 'aac', numberOfChannels: 1, bitRate: 64_000, directory: 'document' },
  ]);
});

test('without the notification permission, Android records only in the foreground', async () => {
  await startRecorder({ canNotify: false });

  expect(jest.mocked(setAudioModeAsync).mock.lastCall).toMatchObject([
    { allowsRecording: true, allowsBackgroundRecording: false, playsInSilentMode: true },
  ]);
});

test('stop reads the duration before the native recorder resets it', async () => {
  const { native, recorder } = await startRecorder();
  native.status.durationMillis = 10_200;

  expect(await recorder.stop()).toEqual({ uri: native.uri, durationMs: 10_200 });
});

test('stop returns the file even if Android has destroyed the activity', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { native, recorder } = await startRecorder();
  native.status.durationMillis = 10_200;
  native.stop = () => Promise.reject(new Error('The current activity is no longer available'));

  expect(await recorder.stop()).toEqual({ uri: native.uri, durationMs: 10_200 });
});

test('a pause by the system ends the capture', async () => {
  const { native, onEnd } = await startRecorder();
  jest.advanceTimersByTime(1000);

  native.isRecording = false;
  jest.advanceTimersByTime(250);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('a capture that reaches the limit while no timer runs has the full duration', async () => {
  const { native, recorder } = await startRecorder();
  jest.setSystemTime(Date.now() + 1_799_990);

  await native.stop();

  expect((await recorder.stop()).durationMs).toBe(1_800_000);
});
