import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createPolyline,
  getBearingDeg,
  getClockHour,
  getDistanceM,
  getPointAtOffset,
  getTurnAngle,
  movePoint,
  projectOntoPolyline,
  toLonLat,
} from '../src';

const SEEDED = { seed: 1 };
const ORIGIN = { lat: 60.17, lon: 24.94 };
const bearings = fc.integer({ min: 0, max: 359 });

test.each([
  [0, 0, 12],
  [14, 0, 12],
  [15, 0, 1],
  [90, 0, 3],
  [344, 0, 11],
  [345, 0, 12],
  [10, 280, 3],
  [0, 180, 6],
])('bearing %d from heading %d is hour %d', (target, heading, expected) => {
  expect(getClockHour(target, heading)).toBe(expected);
});

test('the clock hour is unchanged when target and heading rotate together', () => {
  fc.assert(
    fc.property(bearings, bearings, bearings, (target, heading, rotation) => {
      expect(getClockHour(target + rotation, heading + rotation)).toBe(
        getClockHour(target, heading)
      );
    }),
    SEEDED
  );
});

test('a turn across north takes the shorter rotation', () => {
  expect([getTurnAngle(350, 10), getTurnAngle(10, 350)]).toEqual([20, -20]);
});

test('distance and bearing invert movePoint', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2000 }),
      bearings,
      (distanceM, bearingDeg) => {
        const moved = movePoint(ORIGIN, distanceM, bearingDeg);
        expect(getDistanceM(ORIGIN, moved)).toBeCloseTo(distanceM, 0);
        expect(
          getTurnAngle(bearingDeg, getBearingDeg(ORIGIN, moved))
        ).toBeCloseTo(0, 1);
      }
    ),
    SEEDED
  );
});

test('projecting a point of a polyline returns its offset', () => {
  const corner = movePoint(ORIGIN, 100, 0);
  const line = createPolyline(
    [ORIGIN, corner, movePoint(corner, 50, 90)].map(toLonLat)
  );
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 150 }), offsetM => {
      const point = getPointAtOffset(line, offsetM);
      expect(projectOntoPolyline(line, point).offsetM).toBeCloseTo(offsetM, 1);
    }),
    SEEDED
  );
});
