// Routes between random points of real towns: in buildings, mid-block and in parks.
import { movePoint } from '@noonward/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { planRoute } from '../../src/services/maps/routing/planRoute';
import { getTownPath, HAS_REAL_DATA } from '../support/realTowns';
import { expectWellFormedRoute } from './invariants';
import { buildTileLoader } from './support';

const PAIR_COUNT = 200;

describe.skipIf(!HAS_REAL_DATA)('random points', () => {
  test.each([
    ['helsinki', { lat: 60.17, lon: 24.944 }, 450],
    ['newport', { lat: 51.586, lon: -2.955 }, 700],
    ['queens', { lat: 40.717, lon: -73.743 }, 1500],
    ['shibuya', { lat: 35.659, lon: 139.701 }, 400],
  ])('in %s give well-formed routes', async (town, centre, radiusM) => {
    const loadTiles = await buildTileLoader(getTownPath(town));
    const point = fc
      .noBias(fc.tuple(fc.nat(radiusM), fc.nat(359)))
      .map(([distanceM, bearingDeg]) =>
        movePoint(centre, distanceM, bearingDeg)
      );
    const requests = fc.sample(fc.record({ from: point, to: point }), {
      seed: 3,
      numRuns: PAIR_COUNT,
    });
    const results = await Promise.allSettled(
      requests.map(request => planRoute(loadTiles, request, null))
    );
    const routes = results.flatMap(result => result.value ?? []);
    // A few points fall in water or between railway tracks, and are refused.
    expect(routes.length).toBeGreaterThanOrEqual(PAIR_COUNT * 0.97);
    expect(
      results.filter(({ reason }) => reason && reason.code !== 'no_route')
    ).toEqual([]);
    routes.forEach(expectWellFormedRoute);
  });
});
