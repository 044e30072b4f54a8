import type { Recorder } from '../../src/services/recorder';
import { isPermissionDenied } from '../devSettings';

/** Returns a recorder that obeys the dev menu's "Deny microphone" switch. */
export function addMicrophoneDenial(recorder: Recorder): Recorder {
  return {
    ...recorder,
    getPermission: async () =>
      isPermissionDenied('microphone') ? 'blocked' : recorder.getPermission(),
    requestPermission: async () =>
      !isPermissionDenied('microphone') && recorder.requestPermission(),
  };
}
