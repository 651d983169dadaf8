// POST /maps/route on the real server and PostgreSQL.
import { routeSchema, toLonLat } from '@noonward/shared';
import { describe, expect, test, vi } from 'vitest';
import { drawNode, drawWay, toMapPoint } from '../../dev/mapDrawing';
import { createMapsService } from '../../src/services/maps';
import { planRoute } from '../../src/services/maps/routing/planRoute';
import { createTileCache } from '../../src/services/maps/routing/tiles/cache';
import { getTileKey } from '../../src/services/maps/routing/tiles/grid';
import { createClient, getRefusal } from '../support/apiClient';
import { drawStreet, importDrawing } from '../support/drawnMap';
import { startTestApi } from '../support/testApi';
import { MILL_STREET } from './support';

const { url, database } = await startTestApi();
await importDrawing(database, [
  drawWay(MILL_STREET, [0, 0], [3000, 0]),
  drawStreet('Long Lane', [3000, 0], [20_000, 0], [20_000, 1000], [0, 1000]),
  drawNode({ amenity: 'cafe', name: 'Mill Café' }, [2500, 10]),
  drawStreet('Island Road', [0, -1000], [300, -1000]),
]);

function requestRoute(from, to) {
  return createClient(url)
    .post('/maps/route')
    .send({ from: toMapPoint(from), to: toMapPoint(to) });
}

test('a route over many tiles has the shape of the data model', async () => {
  const { body } = await requestRoute([0, 0], [19_000, 0]).expect(200);
  expect(routeSchema.parse(body)).toEqual(body);
  expect(body.distanceM).toBeCloseTo(19_000, -1);
});

test.each([
  ['an origin off the map', [0, 5000], [100, 0], '422 outside_map'],
  ['an origin in another region', [0, 90_000], [100, 0], '422 outside_map'],
  ['a destination off the map', [100, 0], [0, 5000], '422 outside_map'],
  ['streets that do not connect', [100, 0], [100, -1000], '422 no_route'],
  ['ends more than 25 km apart', [0, 0], [26_000, 0], '422 too_far'],
  [
    'near ends with a 40 km walk between them',
    [0, 0],
    [0, 1000],
    '422 too_far',
  ],
])('%s is refused', async (_, from, to, expected) => {
  expect(getRefusal(await requestRoute(from, to))).toBe(expected);
});

test.each([[{ lat: 90, lon: 0 }], [{ lat: 0, lon: 180 }]])(
  '%o is outside the map, not an error',
  async point => {
    const response = await createClient(url)
      .post('/maps/route')
      .send({ from: point, to: point });
    expect(getRefusal(response)).toBe('422 outside_map');
  }
);

describe('after its warm-up, the router', () => {
  const from = toMapPoint([100, 0]);

  async function createWarmService() {
    const query = vi.fn((...parameters) => database.pool.query(...parameters));
    const maps = createMapsService({ pool: { query } });
    await maps.warmUpRouter();
    const [cafe] = await maps.geocodeText({ text: 'Mill Café' });
    query.mockClear();
    return { query, maps, cafe };
  }

  test('routes to a place without a query for it', async () => {
    const { query, maps, cafe } = await createWarmService();

    const { steps } = await maps.findRoute({ from, to: cafe });

    expect(steps.at(-1).arrival.placeName).toBe('Mill Café');
    expect(
      query.mock.calls.filter(([text]) => text.includes('.places'))
    ).toEqual([]);
  });

  test('needs no query for the tiles of the map', async () => {
    const { query, maps } = await createWarmService();

    await maps.findRoute({
      from: toMapPoint([100, 1000]),
      to: toMapPoint([9000, 1000]),
    });

    expect(
      query.mock.calls.filter(([text]) => text.includes('routing_tiles'))
    ).toEqual([]);
  });

  test('ignores the id of a place that has moved', async () => {
    const { maps, cafe } = await createWarmService();
    const to = { ...cafe, ...toMapPoint([1000, 0]) };

    const { steps } = await maps.findRoute({ from, to });

    expect(steps.at(-1).arrival.placeName).toBeNull();
  });
});

describe('the tile cache', () => {
  const request = { from: toMapPoint([0, 0]), to: toMapPoint([2500, 0]) };

  async function createCountedCache(maxSizeBytes) {
    const { rows } = await database.pool.query(
      "select schemaname from pg_tables where tablename = 'routing_tiles'"
    );
    const query = vi.fn((...parameters) => database.pool.query(...parameters));
    return {
      query,
      ...createTileCache({ query }, rows[0].schemaname, maxSizeBytes),
    };
  }

  /** Plans one route twice, and returns how many queries the second time took. */
  async function countRepeatQueries(maxSizeBytes) {
    const { query, loadTiles } = await createCountedCache(maxSizeBytes);
    await planRoute(loadTiles, request, null);
    query.mockClear();
    await planRoute(loadTiles, request, null);
    return query.mock.calls.length;
  }

  test('answers a repeated route without a query', async () => {
    expect(await countRepeatQueries(1_000_000)).toBe(0);
  });

  test('drops tiles beyond its size, and the route is still found', async () => {
    expect(await countRepeatQueries(2000)).toBeGreaterThan(0);
  });

  test('serves a preloaded tile without another query', async () => {
    const { query, loadTiles, preloadTiles } =
      await createCountedCache(1_000_000);
    await preloadTiles();
    query.mockClear();
    expect(await loadTiles([getTileKey(toLonLat(request.from))])).toHaveLength(
      1
    );
    expect(query).not.toHaveBeenCalled();
  });
});
