import { type AudioMode, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Lock-screen controls require exclusive audio focus.
  interruptionMode: 'doNotMix',
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

/** Sets the complete mode, because expo-audio resets each field that a call omits. */
export async function activateAudioSession(overrides?: Partial<AudioMode>): Promise<void> {
  await setAudioModeAsync({ ...PLAYBACK_MODE, ...overrides });
  await setIsAudioActiveAsync(true);
}

/** Lets other apps resume their audio. */
export function deactivateAudioSession(): void {
  setIsAudioActiveAsync(false).catch(console.warn);
}
