// What must hold for every route, whatever the map.
import {
  createPolyline,
  getDistanceM,
  getPointAtOffset,
  routeSchema,
  toPoint,
  type Route,
} from '@noonward/shared';
import { expect } from 'vitest';

export function expectWellFormedRoute(route: Route) {
  const { steps, geometry, distanceM } = routeSchema.parse(route);
  const line = createPolyline(geometry);
  expect(distanceM).toBe(line.lengthM);
  expect(steps[0]).toMatchObject({ maneuverType: 'depart', offsetM: 0 });
  expect(steps.at(-1)).toMatchObject({
    maneuverType: 'arrive',
    offsetM: distanceM,
  });
  for (const step of steps) {
    expect(step.distanceM).toBeGreaterThanOrEqual(0);
    expect(
      getDistanceM(toPoint(step.location), getPointAtOffset(line, step.offsetM))
    ).toBeLessThan(0.05);
    expect(step.instruction).not.toMatch(/\b(undefined|null|NaN|safe|now)\b/);
  }
}
