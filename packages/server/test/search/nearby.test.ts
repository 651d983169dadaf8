// Nearby places. Each scene is drawn 3 km north of the previous one.
import { describe, expect, test } from 'vitest';
import { drawNode, drawWay, toMapPoint, toXY } from '../../dev/mapDrawing';
import {
  drawAddress,
  drawStreet,
  searchNames,
  setUpMap,
} from '../support/drawnMap';

const DENSE_PLACE_COUNT = 1500;
const STOP_TAGS = { highway: 'bus_stop', name: 'Town Hall' };
const PLATFORM_TAGS = {
  public_transport: 'platform',
  bus: 'yes',
  name: 'Town Hall',
};

const fixture = setUpMap([
  drawStreet('Mill Street', [-400, 0], [400, 0]),
  drawAddress('1', 'Mill Street', [5, 10]),
  drawNode({ amenity: 'cafe', name: 'Near Café' }, [0, 50]),
  drawNode(
    { amenity: 'pharmacy', shop: 'chemist', name: 'Hughes' },
    [-100, 10]
  ),
  drawNode({ amenity: 'pub', name: 'Edge Pub' }, [299, 0]),
  drawNode({ amenity: 'pub', name: 'Outside Pub' }, [0, -301]),
  drawNode({ amenity: 'pub', name: 'Corner Pub' }, [250, 250]),

  drawNode({ highway: 'bus_stop' }, [10, 3000]),
  drawNode({ amenity: 'toilets' }, [20, 3000]),
  drawNode({ amenity: 'atm' }, [30, 3000]),
  drawNode({ amenity: 'post_box' }, [40, 3000]),
  drawNode({ amenity: 'bench', name: 'In Memory' }, [50, 3000]),
  drawNode({ amenity: 'parking' }, [60, 3000]),

  drawNode(
    { amenity: 'cafe', name: 'Staff Canteen', access: 'private' },
    [10, 6000]
  ),
  drawNode({ amenity: 'toilets', access: 'private' }, [20, 6000]),
  drawNode({ 'disused:amenity': 'pub', name: 'Old Bell' }, [30, 6000]),
  drawNode({ shop: 'vacant', name: 'Woolworths' }, [40, 6000]),

  drawStreet('Narrow Lane', [-100, 9000], [100, 9000]),
  drawNode(STOP_TAGS, [0, 9002]),
  drawNode(STOP_TAGS, [0, 8998]),

  drawStreet('High Street', [-100, 12_000], [0, 12_000], [100, 12_000]),
  drawNode({ ...STOP_TAGS, public_transport: 'stop_position' }, [0, 12_000]),
  drawNode(STOP_TAGS, [0, 12_006]),
  drawWay(PLATFORM_TAGS, [-20, 12_005], [5, 12_005]),

  drawStreet('Low Street', [-100, 15_000], [100, 15_000]),
  drawNode(STOP_TAGS, [0, 15_006]),
  drawWay(PLATFORM_TAGS, [-10, 14_994], [10, 14_994]),

  ...Array.from({ length: DENSE_PLACE_COUNT }, (_, index) =>
    drawNode({ shop: 'gift', name: `Shop ${index}` }, [
      (index % 40) * 15,
      18_000 + Math.floor(index / 40) * 15,
    ])
  ),
]);

function findNearby(y, options = {}) {
  return fixture.maps.findNearbyPlaces({
    ...toMapPoint([0, y]),
    radiusM: 300,
    ...options,
  });
}

async function findNearbyNames(y, options) {
  return (await findNearby(y, options)).map(place => place.name);
}

test('lists the places within the radius, nearest first, without streets or houses', async () => {
  expect(await findNearbyNames(0)).toEqual(['Near Café', 'Hughes', 'Edge Pub']);
});

test('lists only the requested category', async () => {
  expect(await findNearby(0, { category: 'health' })).toMatchObject([
    {
      name: 'Hughes',
      kind: 'Pharmacy',
      category: 'health',
      address: 'Mill Street',
    },
  ]);
});

test('lists useful unnamed things by their kind, and no street furniture', async () => {
  expect(await findNearbyNames(3000)).toEqual([
    'Bus stop',
    'Toilets',
    'Cash machine',
    'Post box',
  ]);
});

test('omits closed-down and private places', async () => {
  expect(await findNearbyNames(6000)).toEqual([]);
});

test('a private place can still be found by name', async () => {
  expect(await searchNames(fixture, 'staff canteen')).toEqual([
    'Staff Canteen',
  ]);
});

describe('stops of one name', () => {
  test('stay two on opposite sides of a narrow road', async () => {
    expect(await findNearbyNames(9000)).toEqual(['Town Hall', 'Town Hall']);
  });

  test('stay two when one side is a pole and the other a platform', async () => {
    expect(await findNearbyNames(15_000)).toEqual(['Town Hall', 'Town Hall']);
  });

  test('are listed once, at the pole, when one stop is mapped in three forms', async () => {
    const stops = await findNearby(12_000);
    expect(stops.map(stop => Math.round(toXY(stop)[1]))).toEqual([12_006]);
  });
});

test('lists every place of a dense centre at 1,000 m', async () => {
  expect(await findNearby(18_000, { radiusM: 1000 })).toHaveLength(
    DENSE_PLACE_COUNT
  );
});

test('lists nothing outside the map', async () => {
  expect(
    await fixture.maps.findNearbyPlaces({ lat: 90, lon: 0, radiusM: 1000 })
  ).toEqual([]);
});
