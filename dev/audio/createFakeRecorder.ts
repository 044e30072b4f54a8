import { AudioModule, type AudioRecorder } from 'expo-audio';

import { createDeviceRecorder, type Recorder } from '../../src/services/recorder';

const PERMISSIONS = { granted: 'granted', prompt: 'requestable', denied: 'blocked' } as const;

/** The app's recorder on expo-audio's browser class, which captures WebM in place of AAC. */
export function createFakeRecorder(): Recorder {
  const { AudioRecorderWeb } = AudioModule as unknown as { AudioRecorderWeb: typeof AudioRecorder };
  return {
    ...createDeviceRecorder((options) => new AudioRecorderWeb(options)),
    // In a browser, expo-audio's own check shows the permission prompt.
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      return PERMISSIONS[state];
    },
  };
}
