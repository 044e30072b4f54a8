import type { CompassReading } from './compassReading';
import { trackQibla } from './trackQibla';

const QIBLA_BEARING = 119;

function buildReading(magneticHeading: number, overrides = {}): CompassReading {
  return { magneticHeading, declination: 0, status: 'reliable', ...overrides };
}

test('the heading includes the declination', () => {
  expect(trackQibla(null, buildReading(100, { declination: 15 }), QIBLA_BEARING).heading).toBe(115);
});

test.each([
  [350, 10, 355],
  [2, 342, -3],
  [725, 25, 730],
])('from %d, a reading of %d moves along the short arc to %d', (heading, measured, expected) => {
  expect(
    trackQibla({ heading, guidance: 'right' }, buildReading(measured), QIBLA_BEARING).heading,
  ).toBe(expected);
});

test.each([
  [117, 'aligned'],
  [100, 'slightlyRight'],
  [140, 'slightlyLeft'],
  [200, 'left'],
  [340, 'right'],
])('the guidance at heading %d is %s', (heading, expected) => {
  expect(trackQibla(null, buildReading(heading), QIBLA_BEARING).guidance).toBe(expected);
});

test('alignment works across 0°', () => {
  expect(trackQibla(null, buildReading(359), 1).guidance).toBe('aligned');
});

test.each(['aligned', 'slightlyRight'] as const)(
  '5° from the Qibla, the guidance stays %s',
  (guidance) => {
    expect(trackQibla({ heading: 114, guidance }, buildReading(114), QIBLA_BEARING).guidance).toBe(
      guidance,
    );
  },
);

test.each(['tilted', 'uncalibrated'])('a reading that is %s is never aligned', (status) => {
  expect(trackQibla(null, buildReading(QIBLA_BEARING, { status }), QIBLA_BEARING).guidance).toBe(
    status,
  );
});
