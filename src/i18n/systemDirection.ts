import type { Direction } from '../domain/language';

let systemDirection: Direction = 'ltr';

/** Returns the direction of the phone's language, which the choice in Settings does not change. */
export function getSystemDirection(): Direction {
  return systemDirection;
}

export function setSystemDirection(direction: Direction): void {
  systemDirection = direction;
}
