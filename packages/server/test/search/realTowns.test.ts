// Search, My Location and nearby places on real extracts. Skipped without REAL_DATA_DIR.
import { CATEGORIES, getDistanceM, movePoint } from '@noonward/shared';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { findStartPosition } from '../../dev/startPosition';
import { importMap } from '../../src/services/maps';
import { createMapReader } from '../../src/services/maps/activeMap';
import { setUpMap } from '../support/drawnMap';
import { getTownPath, HAS_REAL_DATA } from '../support/realTowns';

const POSITION_COUNT = 200;

describe.skipIf(!HAS_REAL_DATA).each([
  ['helsinki', 'Helsingin keskustakirjasto Oodi'],
  ['newport', 'Newport Central Library'],
])('%s', (town, libraryName) => {
  const fixture = setUpMap();
  let start;

  beforeAll(async () => {
    await importMap(fixture.database, getTownPath(town));
    start = await findStartPosition(fixture.database);
  });

  test('"central library" gives the library first', async () => {
    const [place] = await fixture.maps.geocodeText({
      text: 'central library',
      near: start,
    });
    expect(place).toMatchObject({ name: libraryName, kind: 'Library' });
  });

  test('the preview starts at a numbered address', async () => {
    const { address, street } = await fixture.maps.reverseGeocode(start);
    expect(address).toMatch(new RegExp(`^\\d.* ${street}$`));
  });

  test('nearby lists equal a brute-force scan of the imported places', async () => {
    const { rows: places } = await createMapReader(fixture.database)(
      ({ pool, schema }) =>
        pool.query(
          `select provider_id as id, lat, lon, category from ${schema}.places where category is not null order by id`
        )
    );
    const requests = fc
      .record({
        placeIndex: fc.nat(places.length - 1),
        offsetM: fc.nat(200),
        bearingDeg: fc.nat(359),
        radiusM: fc.constantFrom(30, 100, 300, 1000),
        category: fc.constantFrom(undefined, ...CATEGORIES),
      })
      .map(({ placeIndex, offsetM, bearingDeg, ...options }) => ({
        ...movePoint(places[placeIndex], offsetM, bearingDeg),
        ...options,
      }));

    await fc.assert(
      fc.asyncProperty(requests, async request => {
        const expectedIds = places
          .map(place => ({ ...place, distanceM: getDistanceM(request, place) }))
          .filter(
            place =>
              place.distanceM <= request.radiusM &&
              place.category === (request.category ?? place.category)
          )
          .sort(
            (first, second) =>
              first.distanceM - second.distanceM ||
              first.id.localeCompare(second.id)
          )
          .map(place => place.id);

        const nearbyPlaces = await fixture.maps.findNearbyPlaces(request);

        expect(nearbyPlaces.map(place => place.id)).toEqual(expectedIds);
      }),
      { seed: 1, numRuns: POSITION_COUNT, unbiased: true }
    );
  });
});
