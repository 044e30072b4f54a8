import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** Implemented in modules/audio-output. */
interface AudioOutputModule {
  addListener(eventName: 'onHeadphonesDisconnected', listener: () => void): unknown;
}

/** expo-audio 57 does this itself only on iOS. Version 58 also does it on Android. */
export function pauseOnHeadphonesDisconnected(player: { pause(): void }): void {
  if (Platform.OS !== 'android') return;
  const audioOutput = requireNativeModule<AudioOutputModule>('AudioOutput');
  audioOutput.addListener('onHeadphonesDisconnected', () => player.pause());
}
