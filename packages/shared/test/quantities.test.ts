import { expect, test } from 'vitest';
import {
  abbreviateDistance,
  describeDirection,
  describeDistance,
  describeDuration,
} from '../src';

test.each([
  [1.2, 'metric', '1 metre'],
  [48, 'metric', '50 metres'],
  [447, 'metric', '450 metres'],
  [997, 'metric', '1 kilometre'],
  [1240, 'metric', '1.2 kilometres'],
  [15, 'imperial', '50 feet'],
  [1609, 'imperial', '1 mile'],
])('%d m in %s units is spoken as "%s"', (distanceM, units, expected) => {
  expect(describeDistance(distanceM, units)).toBe(expected);
});

test('a distance on screen uses the unit symbol', () => {
  expect(abbreviateDistance(1240, 'metric')).toBe('1.2 km');
});

test.each([
  [5, '1 minute'],
  [3600, '1 hour'],
  [7500, '2 hours 5 minutes'],
])('%d s is spoken as "%s"', (durationS, expected) => {
  expect(describeDuration(durationS)).toBe(expected);
});

test.each([
  [0, 'clock', "3 o'clock"],
  [0, 'cardinal', 'east'],
  [null, 'clock', 'east'],
])(
  'due east with heading %s in %s style is "%s"',
  (headingDeg, style, expected) => {
    expect(describeDirection(90, headingDeg, style)).toBe(expected);
  }
);
