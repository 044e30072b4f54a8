import type { LocationService } from '../../src/services/location';
import { isPermissionDenied } from '../devSettings';

/** Returns a location service that obeys the dev menu's "Deny location" switch. */
export function addLocationDenial(location: LocationService): LocationService {
  return {
    ...location,
    hasPermission: async () => !isPermissionDenied('location') && location.hasPermission(),
    requestPermission: async () => !isPermissionDenied('location') && location.requestPermission(),
  };
}
