import { Coordinates, Qibla } from 'adhan';
import fc from 'fast-check';

import { getShortArc } from './angles';
import { getQiblaBearing } from './qibla';
import { LONDON } from '../../../test/fixtures/cities';

test('the bearing from London is 119°', () => {
  expect(getQiblaBearing(LONDON)).toBeCloseTo(119, 1);
});

test('a western bearing is normalized to 0–360°', () => {
  expect(getQiblaBearing({ lat: -6.2088, lng: 106.8456 })).toBeCloseTo(295.15, 1);
});

test("the bearing agrees with adhan's independent formula", () => {
  const coordinates = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const property = fc.property(coordinates, ({ lat, lng }) => {
    const expected = Qibla(new Coordinates(lat, lng));
    expect(getShortArc(getQiblaBearing({ lat, lng }), expected)).toBeCloseTo(0, 1);
  });
  fc.assert(property, { seed: 1 });
});
