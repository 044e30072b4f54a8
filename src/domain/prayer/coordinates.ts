import { parseNumber } from '../parseNumber';
import { normalizeTypedText, removeInvisibleCharacters } from '../typedText';

/** In degrees; north and east are positive. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export type Axis = keyof Coordinates;
export type CoordinateTexts = Record<Axis, string>;
type CoordinateError = 'empty' | 'malformed' | 'outOfRange';

type ParsedCoordinate = { degrees: number; error?: never } | { error: CoordinateError };

const MAX_DEGREES = { lat: 90, lng: 180 };
const HEMISPHERE_SIGNS: Record<Axis, Record<string, number>> = {
  lat: { N: 1, S: -1 },
  lng: { E: 1, W: -1 },
};

// Applied in order to upper-case text, to give it the form of `HEMISPHERE_NOTATION`.
const NOTATION_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/(شمال[ا\u064b]*|ش)$/, 'N'],
  [/(جنوب[ا\u064b]*|ج)$/, 'S'],
  [/(شرق[ا\u064b]*|ق)$/, 'E'],
  [/(غرب[ا\u064b]*|غ)$/, 'W'],
  [/^([NSEW])\s*(.+)/, '$2$1'],
  [/['′’]{2}/, '"'],
  [/\u066b/g, '.'],
];

/** Matches `0.1278° W` and `51°30′26.6″N`. */
const HEMISPHERE_NOTATION =
  /^([\d.,]+)\s*(?:[°º]\s*(?:([\d.,]+)['′’]\s*(?:([\d.,]+)["″”]\s*)?)?)?([NSEW])$/;
/** In `21.42 - 39.83`, the dash could be a separator or a minus sign. */
const AMBIGUOUS_DASH = /\d\s+[-\u2010-\u2015]\s/;
const PAIR_SEPARATORS = /[\s,;\u060c]+/g;

/** Reads signed decimal degrees, or degrees with optional minutes and seconds and a hemisphere. */
export function parseCoordinate(text: string, axis: Axis): ParsedCoordinate {
  if (normalizeTypedText(text) === '') return { error: 'empty' };
  const degrees = parseDegrees(text, axis);
  if (degrees === null) return { error: 'malformed' };
  return Math.abs(degrees) > MAX_DEGREES[axis] ? { error: 'outOfRange' } : { degrees };
}

/** Splits a pair such as `51.5074, -0.1278`. Returns `null` unless exactly one split is valid. */
export function splitCoordinatePair(text: string): CoordinateTexts | null {
  const pairText = removeInvisibleCharacters(text).replace(/[()]/g, '').trim();
  if (AMBIGUOUS_DASH.test(normalizeTypedText(pairText))) return null;
  // The comma of `69,6492` is a decimal separator.
  if ((parseDegrees(pairText, 'lat') ?? parseDegrees(pairText, 'lng')) !== null) return null;

  const [pair, ...otherPairs] = [...pairText.matchAll(PAIR_SEPARATORS)]
    .map((separator) => ({
      lat: pairText.slice(0, separator.index),
      lng: pairText.slice(separator.index + separator[0].length),
    }))
    .filter(
      ({ lat, lng }) => parseDegrees(lat, 'lat') !== null && parseDegrees(lng, 'lng') !== null,
    );
  return pair && otherPairs.length === 0 ? pair : null;
}

function parseDegrees(text: string, axis: Axis): number | null {
  const normalizedText = NOTATION_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeTypedText(text).toUpperCase(),
  );
  const match = HEMISPHERE_NOTATION.exec(normalizedText);
  if (!match) return parseNumber(normalizedText.replace(/[°º]$/, ''));

  const [, degreesText = '', minutesText = '0', secondsText = '0', hemisphere = ''] = match;
  const sign = HEMISPHERE_SIGNS[axis][hemisphere];
  const degrees = parseNumber(degreesText);
  const minutes = parseNumber(minutesText);
  const seconds = parseNumber(secondsText);
  if (sign === undefined || degrees === null || minutes === null || seconds === null) return null;
  return minutes < 60 && seconds < 60 ? sign * (degrees + minutes / 60 + seconds / 3600) : null;
}
