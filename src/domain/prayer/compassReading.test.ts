import { toRadians } from './angles';
import { toCompassReading, type Vector } from './compassReading';

const HORIZONTAL_FIELD = 19;
const DOWNWARD_FIELD = 45;

/** The sensor values in London of a phone whose top edge is raised by `pitch` degrees. */
function buildSample({ heading = 0, pitch = 0 } = {}) {
  const [sin, cos] = [Math.sin(toRadians(pitch)), Math.cos(toRadians(pitch))];
  const applyPitch = ({ x, y, z }: Vector) => ({ x, y: y * cos + z * sin, z: z * cos - y * sin });
  return {
    magneticField: applyPitch({
      x: -HORIZONTAL_FIELD * Math.sin(toRadians(heading)),
      y: HORIZONTAL_FIELD * Math.cos(toRadians(heading)),
      z: -DOWNWARD_FIELD,
    }),
    up: applyPitch({ x: 0, y: 0, z: 9.8 }),
    systemHeading: null,
  };
}

test('a phone with north at its left edge points east', () => {
  const sample = { ...buildSample(), magneticField: { x: -19, y: 0, z: -45 } };
  expect(toCompassReading(sample).magneticHeading).toBeCloseTo(90);
});

test.each([10, 119, 250, 359])('a tilt of 40° does not change the heading %d', (heading) => {
  expect(toCompassReading(buildSample({ heading, pitch: 40 })).magneticHeading).toBeCloseTo(
    heading,
  );
});

test.each([
  [40, 'reliable'],
  [80, 'tilted'],
  [180, 'tilted'],
])('the status at a pitch of %d° is %s', (pitch, expected) => {
  expect(toCompassReading(buildSample({ pitch })).status).toBe(expected);
});

test.each([0, 300])('a field of %d µT needs calibration', (strength) => {
  const sample = { ...buildSample(), magneticField: { x: 0, y: strength, z: 0 } };
  expect(toCompassReading(sample).status).toBe('uncalibrated');
});

test('a low system accuracy needs calibration', () => {
  const systemHeading = { magneticHeading: 0, trueHeading: 0, isAccuracyLow: true };
  expect(toCompassReading({ ...buildSample(), systemHeading }).status).toBe('uncalibrated');
});

test.each([
  [350, 5, 15],
  [5, 340, -25],
  [5, -20, -25],
  [5, null, null],
])('magnetic %d and true %s give the declination %s', (magneticHeading, trueHeading, expected) => {
  const systemHeading = { magneticHeading, trueHeading, isAccuracyLow: false };
  expect(toCompassReading({ ...buildSample(), systemHeading }).declination).toBe(expected);
});
