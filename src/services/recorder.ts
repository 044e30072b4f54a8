import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { getPermissionsAsync as getNotificationPermissions } from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { activateAudioSession, deactivateAudioSession } from './audioSession';
import { RECORDING_BIT_RATE } from '../domain/recordings';

/** `blocked` can be changed only in the phone's settings. */
export type MicrophonePermission = 'granted' | 'requestable' | 'blocked';

export interface RecorderOptions {
  maxDurationSec: number;
  onProgress(durationMs: number): void;
  /** Capture ended at `maxDurationSec`, or was interrupted. The caller must still call `stop`. */
  onEnd(): void;
}

/** Captures one recording at a time. */
export interface Recorder {
  getPermission(): Promise<MicrophonePermission>;
  /** Shows the system's prompt if it can. Returns whether recording is allowed. */
  requestPermission(): Promise<boolean>;
  start(options: RecorderOptions): Promise<void>;
  /** Completes the file. The caller must move it. */
  stop(): Promise<{ uri: string; durationMs: number }>;
}

const POLL_INTERVAL_MS = 250;

/** Mono AAC in an MPEG-4 container. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: RECORDING_BIT_RATE,
  directory: 'document',
};

/** The constructor takes the platform's own options at the top level. */
function createNativeRecorder({ ios, android, web, ...options }: RecordingOptions): AudioRecorder {
  return new AudioModule.AudioRecorder({ ...options, ...(Platform.OS === 'ios' ? ios : android) });
}

/** Android's recording service must post a notification, and throws if it may not. */
async function canRecordInBackground(): Promise<boolean> {
  return Platform.OS !== 'android' || (await getNotificationPermissions()).granted;
}

export function createDeviceRecorder(createAudioRecorder = createNativeRecorder): Recorder {
  let capture: { recorder: AudioRecorder; stopMonitoring: () => number } | null = null;

  return {
    async getPermission() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'requestable' : 'blocked';
    },

    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

    async start(options) {
      const recorder = createAudioRecorder(RECORDING_OPTIONS);
      try {
        const allowsBackgroundRecording = await canRecordInBackground();
        await activateAudioSession({ allowsRecording: true, allowsBackgroundRecording });
        await recorder.prepareToRecordAsync();
        recorder.record({ forDuration: options.maxDurationSec });
      } catch (error) {
        releaseRecorder(recorder);
        throw error;
      }
      capture = { recorder, stopMonitoring: monitorRecorder(recorder, options) };
    },

    async stop() {
      if (!capture) throw new Error('Recorder.stop was called while no recording is running');
      const { recorder, stopMonitoring } = capture;
      capture = null;
      const durationMs = stopMonitoring();
      try {
        // Android rejects once the app is swiped away. Releasing the recorder also completes the file.
        if (recorder.getStatus().canRecord) await recorder.stop().catch(console.warn);
        if (!recorder.uri) throw new Error('The recorder stopped without an output file');
        return { uri: recorder.uri, durationMs };
      } finally {
        releaseRecorder(recorder);
      }
    },
  };
}

function releaseRecorder(recorder: AudioRecorder): void {
  recorder.release();
  deactivateAudioSession();
}

/** Calls the callbacks of `options`. The returned function ends that, and returns the duration. */
function monitorRecorder(recorder: AudioRecorder, options: RecorderOptions): () => number {
  const startedAt = Date.now();
  let durationMs = 0;

  // The native duration returns to 0 when the recorder finishes.
  const readDurationMs = () => Math.max(durationMs, recorder.getStatus().durationMillis);

  function pollRecorder() {
    durationMs = readDurationMs();
    options.onProgress(durationMs);
    // An interruption, such as a phone call, pauses the recorder without an event.
    if (!recorder.isRecording && recorder.getStatus().canRecord) options.onEnd();
  }

  const interval = setInterval(pollRecorder, POLL_INTERVAL_MS);
  const subscriptions = [
    // Android runs no timer in the background.
    AppState.addEventListener('change', pollRecorder),
    recorder.addListener('recordingStatusUpdate', () => {
      const elapsedSec = Math.round((Date.now() - startedAt) / 1000);
      durationMs = Math.min(elapsedSec, options.maxDurationSec) * 1000;
      options.onEnd();
    }),
  ];

  return () => {
    clearInterval(interval);
    subscriptions.forEach((subscription) => subscription.remove());
    return readDurationMs();
  };
}
