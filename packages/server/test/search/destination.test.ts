// The entrances that a route to a place can end at.
import { describe, expect, test } from 'vitest';
import {
  drawArea,
  drawNode,
  drawRectangle,
  toMapPoint,
  toXY,
} from '../../dev/mapDrawing';
import { createMapReader } from '../../src/services/maps/activeMap';
import { findDestination } from '../../src/services/maps/search/findDestination';
import {
  drawAddress,
  drawStreet,
  searchMap,
  setUpMap,
} from '../support/drawnMap';

/** Draws a 40 m wide outline from `x`, with vertices for entrances at x + 10, x + 30 and the back. */
function drawOutline(tags, x, depthM = 30) {
  const backY = 10 + depthM;
  return drawArea(
    tags,
    [x, 10],
    [x + 10, 10],
    [x + 30, 10],
    [x + 40, 10],
    [x + 40, backY],
    [x + 20, backY],
    [x, backY]
  );
}

const fixture = setUpMap([
  drawStreet('Mill Street', [-100, 0], [1200, 0]),

  drawOutline(
    { building: 'yes', amenity: 'library', name: 'Central Library' },
    0
  ),
  drawNode({ entrance: 'main' }, [10, 10]),
  drawNode({ entrance: 'yes' }, [30, 10]),
  drawNode({ entrance: 'emergency' }, [40, 10]),
  drawNode({ entrance: 'service' }, [40, 40]),
  drawNode({ entrance: 'yes', access: 'private' }, [20, 40]),

  drawOutline({ leisure: 'park', name: 'Rose Park' }, 100),
  drawNode({ barrier: 'gate' }, [110, 10]),
  drawNode({ barrier: 'gate', locked: 'yes' }, [130, 10]),

  drawOutline({ building: 'yes' }, 200),
  drawNode({ amenity: 'cafe', name: 'Sole Tenant' }, [220, 15]),
  drawNode({ entrance: 'main' }, [220, 40]),
  drawNode({ entrance: 'staircase' }, [210, 10]),

  drawOutline({ building: 'yes' }, 300, 80),
  drawNode({ shop: 'books', name: 'Left Shop' }, [310, 14]),
  drawNode({ shop: 'toys', name: 'Right Shop' }, [330, 14]),
  drawNode({ shop: 'gift', name: 'Rear Shop' }, [320, 85]),
  drawNode({ entrance: 'yes' }, [310, 10]),
  drawNode({ entrance: 'main' }, [330, 10]),

  drawOutline({ building: 'yes' }, 400, 100),
  drawNode({ shop: 'shoes', name: 'Front Shop' }, [420, 14]),
  drawNode({ entrance: 'main' }, [420, 110]),

  drawOutline({ building: 'yes', name: 'Grand Hotel' }, 500, 100),
  drawNode({ tourism: 'hotel', name: 'Grand Hotel' }, [520, 14]),
  drawNode({ entrance: 'main' }, [520, 110]),
  drawNode({ entrance: 'yes', shop: 'florist', name: 'Petals' }, [510, 10]),

  drawOutline(
    {
      building: 'house',
      'addr:housenumber': '7',
      'addr:street': 'Mill Street',
    },
    600
  ),
  drawNode({ entrance: 'home' }, [610, 10]),

  drawOutline({ building: 'yes', shop: 'mall', name: 'Arcade' }, 700, 100),
  drawNode({ shop: 'music', name: 'Inner Shop' }, [720, 70]),
  drawNode({ entrance: 'main' }, [710, 10]),
  drawNode({ entrance: 'shop' }, [720, 110]),

  drawRectangle(
    { amenity: 'school', name: 'Hill School' },
    [790, 5],
    [900, 90]
  ),
  drawOutline({ building: 'school' }, 800),
  drawNode({ entrance: 'main' }, [810, 10]),

  drawStreet('Back Street', [1200, 0], [1200, 40], [1000, 40]),
  drawAddress('9', 'Mill Street', [1100, 25]),
]);

function resolveDestination(to) {
  return createMapReader(fixture.database)(map => findDestination(map, to));
}

/** Returns each entrance as [kind, x, y]. */
async function listEntrances(text) {
  const [place] = await searchMap(fixture, text);
  const { entrances } = await resolveDestination(place);
  return entrances.map(entrance => [
    entrance.kind,
    ...toXY(entrance).map(Math.round),
  ]);
}

describe('a place with an outline', () => {
  test('has its public entrances, and no emergency, service or private one', async () => {
    expect(await listEntrances('central library')).toEqual([
      ['mainEntrance', 10, 10],
      ['entrance', 30, 10],
    ]);
  });

  test('has its unlocked gates', async () => {
    expect(await listEntrances('rose park')).toEqual([['gate', 110, 10]]);
  });

  test('has the entrances of the building of its name, but not that of a shop in it', async () => {
    expect(await listEntrances('grand hotel')).toEqual([
      ['mainEntrance', 520, 110],
    ]);
  });

  test('has the one main entrance in its grounds', async () => {
    expect(await listEntrances('hill school')).toEqual([
      ['mainEntrance', 810, 10],
    ]);
  });

  test('has its front door if it is a house', async () => {
    expect(await listEntrances('7 mill street')).toEqual([
      ['entrance', 610, 10],
    ]);
  });
});

describe('a node in a building', () => {
  test('has the public entrance when it is the only tenant', async () => {
    expect(await listEntrances('sole tenant')).toEqual([
      ['mainEntrance', 220, 40],
    ]);
  });

  test('has its own door, not the main entrance of the shop beside it', async () => {
    expect(await listEntrances('left shop')).toEqual([['entrance', 310, 10]]);
  });

  test('has no entrance when every door belongs to another shop', async () => {
    expect(await listEntrances('rear shop')).toEqual([]);
  });

  test('has no entrance when the only door is at the far side of the block', async () => {
    expect(await listEntrances('front shop')).toEqual([]);
  });

  test('has the entrance of the mall that it is deep inside', async () => {
    expect(await listEntrances('inner shop')).toEqual([['entrance', 710, 10]]);
  });

  test('is its own entrance when it is tagged as one', async () => {
    expect(await listEntrances('petals')).toEqual([['entrance', 510, 10]]);
  });
});

test('an unknown providerId resolves to no place', async () => {
  expect(
    await resolveDestination({
      ...toMapPoint([20, 25]),
      providerId: 'way/999999',
    })
  ).toBeNull();
});

test('a providerId that now lies far from the point resolves to no place', async () => {
  const [{ providerId }] = await searchMap(fixture, 'central library');
  expect(
    await resolveDestination({ ...toMapPoint([900, 25]), providerId })
  ).toBeNull();
});

test('a route to a search result ends at its main entrance', async () => {
  const [place] = await searchMap(fixture, 'central library');

  const route = await fixture.maps.findRoute({
    from: toMapPoint([200, 3]),
    to: place,
  });

  expect(toXY(route.destination).map(Math.round)).toEqual([10, 10]);
});

test('a route to a house with no entrance ends on its own street, not the nearer one behind it', async () => {
  const [place] = await searchMap(fixture, '9 mill street');

  const route = await fixture.maps.findRoute({
    from: toMapPoint([1197, 20]),
    to: place,
  });

  expect(toXY(route.destination)[1]).toBeLessThan(10);
});
