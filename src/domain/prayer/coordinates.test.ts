import { parseCoordinate, splitCoordinatePair } from './coordinates';

describe('parseCoordinate', () => {
  test.each([
    ['lat', '90', 90],
    ['lng', '-180', -180],
    ['lat', '51.5074°', 51.5074],
    ['lng', '0.1278° W', -0.1278],
    ['lat', '33,92 s', -33.92],
    ['lat', '51°30′26.6″N', 51.5074],
    ['lng', `0°07'40.1"W`, -0.1278],
    ['lng', "0°07'40.1''W", -0.1278],
    ['lat', 'S 33.92', -33.92],
    ['lat', '٣٣٫٩٢° S', -33.92],
    ['lat', '۳۳٫۹۲ جنوب', -33.92],
    ['lng', '٠٫١٣° غربًا', -0.13],
    ['lng', '39°49′34.3″ق', 39.8262],
  ] as const)('reads %s %s', (axis, text, expected) => {
    expect(parseCoordinate(text, axis)).toEqual({ degrees: expect.closeTo(expected, 4) });
  });

  test.each([
    ['lat', '', 'empty'],
    ['lng', '  ', 'empty'],
    ['lat', '91', 'outOfRange'],
    ['lng', '-180.01', 'outOfRange'],
    ['lat', 'London', 'malformed'],
    ['lat', '0.12° W', 'malformed'],
    ['lat', '-33° S', 'malformed'],
    ['lat', '51°75′N', 'malformed'],
  ] as const)('rejects %s %j as %s', (axis, text, error) => {
    expect(parseCoordinate(text, axis)).toEqual({ error });
  });
});

describe('splitCoordinatePair', () => {
  test.each([
    ['51.5074, -0.1278', '51.5074', '-0.1278'],
    ['51.5074,-0.1278', '51.5074', '-0.1278'],
    ['(21.4225 39.8262)', '21.4225', '39.8262'],
    ['69,6492, 18,9553', '69,6492', '18,9553'],
    ['69,6492; 18,9553', '69,6492', '18,9553'],
    ['٢١٫٤٢، ٣٩٫٨٢', '٢١٫٤٢', '٣٩٫٨٢'],
    ['51.5074° N, 0.1278° W', '51.5074° N', '0.1278° W'],
    ['51°30′26″N 0°7′39″W', '51°30′26″N', '0°7′39″W'],
    ['٥١٫٥١° شمالًا، ٠٫١٣° غربًا', '٥١٫٥١° شمالًا', '٠٫١٣° غربًا'],
    ['\u200f21.42,\u200e 39.82', '21.42', '39.82'],
  ])('splits %s', (text, lat, lng) => {
    expect(splitCoordinatePair(text)).toEqual({ lat, lng });
  });

  test('does not split one number at its decimal comma', () => {
    expect(splitCoordinatePair('69,6492')).toBeNull();
  });

  test.each(['51,5,7', '21.42 - 39.82'])('does not split the ambiguous pair %s', (text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  });
});
