import { normalizeDegrees, toDegrees, toRadians } from './angles';
import type { Coordinates } from './coordinates';

const KAABA: Coordinates = { lat: 21.4225, lng: 39.8262 };

/** Returns the initial great-circle bearing to the Kaaba, in degrees clockwise from true north. */
export function getQiblaBearing({ lat, lng }: Coordinates): number {
  const startLatitude = toRadians(lat);
  const endLatitude = toRadians(KAABA.lat);
  const longitudeDelta = toRadians(KAABA.lng - lng);

  const east = Math.sin(longitudeDelta) * Math.cos(endLatitude);
  const north =
    Math.cos(startLatitude) * Math.sin(endLatitude) -
    Math.sin(startLatitude) * Math.cos(endLatitude) * Math.cos(longitudeDelta);
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}
