// Which ways, gates, stairs and squares a route may use, and which it prefers.
import { summarizeRoute } from '@noonward/shared';
import { describe, expect, test } from 'vitest';
import {
  drawArea,
  drawMultipolygon,
  drawNode,
  drawRectangle,
  drawWay,
} from '../../dev/mapDrawing';
import {
  drawPath,
  findDrawnRoute,
  FOOTWAY,
  listCrossingSteps,
  listManeuverTypes,
  listPositions,
  MILL_STREET,
} from './support';

/** Offers `shortcut`, from (0, 0) to (100, 0), against a path that is 600 m longer. */
async function takesShortcut(shortcut, options = {}) {
  const longWay = drawPath(
    [-50, 0],
    [0, 0],
    [0, 300],
    [100, 300],
    [100, 0],
    [150, 0]
  );
  const route = await findDrawnRoute(
    [longWay, ...shortcut],
    [-50, 0],
    [150, 0],
    options
  );
  return route.distanceM < 300;
}

test.each([
  [{ ...FOOTWAY, access: 'private' }, false],
  [{ ...FOOTWAY, access: 'no' }, false],
  [{ ...FOOTWAY, access: 'private', foot: 'yes' }, true],
  [{ ...MILL_STREET, foot: 'no' }, false],
  [{ ...MILL_STREET, foot: 'use_sidepath' }, false],
  [{ ...MILL_STREET, oneway: '-1' }, true],
  [{ highway: 'motorway' }, false],
  [{ highway: 'trunk', motorroad: 'yes' }, false],
  [{ highway: 'cycleway' }, false],
  [{ highway: 'cycleway', foot: 'designated' }, true],
  [{ highway: 'construction', foot: 'yes' }, false],
  [{ highway: 'path', sac_scale: 'alpine_hiking' }, false],
  [{ highway: 'steps', conveying: 'backward' }, false],
  [{ highway: 'steps', conveying: 'forward' }, true],
])('a way tagged %o is walked: %s', async (tags, expected) => {
  expect(await takesShortcut([drawWay(tags, [0, 0], [100, 0])])).toBe(expected);
});

test.each([
  [{ barrier: 'gate' }, true],
  [{ barrier: 'gate', locked: 'yes' }, false],
  [{ barrier: 'gate', access: 'private' }, false],
  [{ barrier: 'gate', access: 'private', foot: 'yes' }, true],
  [{ barrier: 'fence' }, false],
  [{ barrier: 'bollard' }, true],
  [{ ford: 'yes' }, false],
  [{ entrance: 'emergency' }, false],
])('a node tagged %o is passed: %s', async (tags, expected) => {
  expect(
    await takesShortcut([
      drawPath([0, 0], [50, 0], [100, 0]),
      drawNode(tags, [50, 0]),
    ])
  ).toBe(expected);
});

test('of equally long routes, the one with the fewest turns is taken', async () => {
  const grid = [0, 100, 200, 300].flatMap(metres => [
    drawPath(...[0, 100, 200, 300].map(y => [metres, y])),
    drawPath([0, metres], [300, metres]),
  ]);
  const route = await findDrawnRoute(grid, [0, 0], [300, 300]);
  expect(listManeuverTypes(route)).toEqual(['depart', 'turn', 'arrive']);
});

describe('stairs', () => {
  const stairsWay = [
    drawPath([0, 0], [45, 0]),
    drawWay({ highway: 'steps' }, [45, 0], [55, 0]),
    drawPath([55, 0], [100, 0]),
  ];

  test('give way to a ramp that is a little longer', async () => {
    const ramp = drawPath([45, 0], [45, 15], [55, 15], [55, 0]);
    const route = await findDrawnRoute([...stairsWay, ramp], [0, 0], [100, 0]);
    expect(listManeuverTypes(route)).not.toContain('stairs');
  });

  test('are taken to save a long detour', async () => {
    expect(await takesShortcut(stairsWay)).toBe(true);
  });

  test('are avoided at length when the request says so', async () => {
    expect(await takesShortcut(stairsWay, { avoidStairs: true })).toBe(false);
  });

  test('bring a warning when they cannot be avoided', async () => {
    const route = await findDrawnRoute(stairsWay, [0, 0], [100, 0], {
      avoidStairs: true,
    });
    expect(summarizeRoute(route).warnings).toEqual([
      'This route has stairs: no way round them was found.',
    ]);
  });

  test('beside the walker are not started on when they are to be avoided', async () => {
    const features = [
      drawWay({ highway: 'steps' }, [0, 0], [0, 30]),
      drawPath([0, 0], [100, 0]),
    ];
    const route = await findDrawnRoute(features, [3, 10], [100, 0], {
      avoidStairs: true,
    });
    expect(listManeuverTypes(route)).not.toContain('stairs');
  });
});

describe('a pedestrian square', () => {
  const SQUARE = { highway: 'pedestrian', area: 'yes', name: 'Market Square' };
  const approaches = [drawPath([-50, 0], [0, 0]), drawPath([100, 0], [150, 0])];
  const square = drawRectangle(SQUARE, [0, -50], [100, 50]);

  function findRouteOver(...features) {
    return findDrawnRoute([...approaches, ...features], [-50, 0], [150, 0]);
  }

  test('is walked straight across', async () => {
    const route = await findRouteOver(square);
    expect(route.distanceM).toBeCloseTo(200, 0);
    expect(route.steps[1].instruction).toBe('Walk through Market Square.');
  });

  test('is not left where its outline bends inward', async () => {
    const notched = drawArea(
      SQUARE,
      [0, -50],
      [40, -50],
      [40, 20],
      [60, 20],
      [60, -50],
      [100, -50],
      [100, 50],
      [0, 50]
    );
    expect(listPositions(await findRouteOver(notched))).toEqual(
      expect.arrayContaining([
        [40, 20],
        [60, 20],
      ])
    );
  });

  test('is walked round a hole', async () => {
    const outer = [
      [0, -50],
      [100, -50],
      [100, 0],
      [100, 50],
      [0, 50],
      [0, 0],
      [0, -50],
    ];
    const hole = [
      [40, -30],
      [60, -30],
      [50, 10],
      [40, -30],
    ];
    const route = await findRouteOver(
      drawMultipolygon({ highway: 'pedestrian' }, [outer], [hole])
    );
    expect(listPositions(route)).toContainEqual([50, 10]);
  });

  test('does not hide a road that runs through it', async () => {
    const road = drawWay(
      MILL_STREET,
      [50, -100],
      [50, -50],
      [50, 50],
      [50, 100]
    );
    const route = await findRouteOver(square, road);
    expect(listCrossingSteps(route).map(step => step.crossing.name)).toEqual([
      'Mill Street',
    ]);
  });

  test('is passable over a tram line that shares no node with it', async () => {
    const route = await findRouteOver(
      square,
      drawWay({ railway: 'tram' }, [70, -100], [70, 100])
    );
    expect(listCrossingSteps(route).map(step => step.crossing.over)).toEqual([
      'tramway',
    ]);
  });

  test.each([
    ['a wall', drawWay({ barrier: 'retaining_wall' }, [50, -20], [50, 20])],
    ['a building', drawRectangle({ building: 'yes' }, [40, -20], [60, 20])],
  ])('is walked round %s', async (_, obstacle) => {
    const route = await findRouteOver(square, obstacle);
    expect(route.distanceM).toBeGreaterThan(205);
  });

  test('does not hide stairs that lie in it', async () => {
    const route = await findRouteOver(
      square,
      drawWay({ highway: 'steps' }, [0, 0], [100, 0])
    );
    expect(listManeuverTypes(route)).toContain('stairs');
  });
});
