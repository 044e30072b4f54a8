import type { Services } from '../../src/services/services';
import { isPermissionDenied } from '../devSettings';

type PermissionServices = Pick<Services, 'location' | 'recorder'>;

/** Returns services that obey the dev menu's "Deny location" and "Deny microphone" switches. */
export function addPermissionDenials({
  location,
  recorder,
}: PermissionServices): PermissionServices {
  return {
    location: {
      ...location,
      hasPermission: async () => !isPermissionDenied('location') && location.hasPermission(),
      requestPermission: async () =>
        !isPermissionDenied('location') && location.requestPermission(),
    },
    recorder: {
      ...recorder,
      getPermission: async () =>
        isPermissionDenied('microphone') ? 'blocked' : recorder.getPermission(),
      requestPermission: async () =>
        !isPermissionDenied('microphone') && recorder.requestPermission(),
    },
  };
}
