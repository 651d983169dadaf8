// Which ways, gates and stairs a route may use, and which it prefers.
import { summarizeRoute } from '@noonward/shared';
import { describe, expect, test } from 'vitest';
import { drawNode, drawWay } from '../../dev/mapDrawing';
import {
  drawPath,
  findDrawnRoute,
  FOOTWAY,
  listManeuverTypes,
  listMiddleInstructions,
  MILL_STREET,
  PARK_ROAD,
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
  [{ highway: 'motorway_link' }, false],
  [{ highway: 'motorway_link', sidewalk: 'left' }, true],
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
  [{ barrier: 'gate', access: 'residents' }, false],
  [{ barrier: 'stile' }, true],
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

test('a stile gives way to a gate that is a little farther', async () => {
  const features = [
    drawPath([0, 0], [40, 0], [50, 0], [60, 0], [100, 0]),
    drawNode({ barrier: 'stile' }, [50, 0]),
    drawPath([40, 0], [50, 15], [60, 0]),
    drawNode({ barrier: 'gate' }, [50, 15]),
  ];
  expect(
    listMiddleInstructions(
      await findDrawnRoute(features, [0, 0], [100, 0])
    ).join()
  ).toContain('go through the gate');
});

describe.each([
  { tunnel: 'yes', layer: '-1' },
  { maxspeed: '80' },
  { maxspeed: '50 mph' },
  { highway: 'trunk_link' },
])('a main road tagged %o, with no sidewalk mapped,', tags => {
  function drawRoad(otherTags = {}) {
    return [
      drawPath([-50, 0], [0, 0]),
      drawWay({ ...PARK_ROAD, ...tags, ...otherTags }, [0, 0], [300, 0]),
      drawPath([300, 0], [350, 0]),
    ];
  }
  const longWay = drawPath([0, 0], [0, 250], [300, 250], [300, 0]);

  test('gives way to a much longer path', async () => {
    const route = await findDrawnRoute(
      [...drawRoad(), longWay],
      [-50, 0],
      [350, 0]
    );
    expect(route.distanceM).toBeCloseTo(900, 0);
  });

  test('is warned of when there is no choice', async () => {
    const route = await findDrawnRoute(drawRoad(), [-50, 0], [350, 0]);
    expect(route.steps[1].instruction).toContain(
      'main road that may lack a sidewalk'
    );
  });

  test('is not warned of once its sidewalk is mapped', async () => {
    const route = await findDrawnRoute(
      drawRoad({ sidewalk: 'both' }),
      [-50, 0],
      [350, 0]
    );
    expect(route.steps[1].instruction).toMatch(
      /Park Road, road on your right\.$/
    );
  });
});

test('a walker behind a locked gate is not sent through it', async () => {
  const features = [
    drawPath([0, 0], [50, 0], [60, 0]),
    drawNode({ barrier: 'gate', locked: 'yes' }, [50, 0]),
    drawWay(MILL_STREET, [60, -100], [60, 0], [60, 500]),
  ];
  await expect(
    findDrawnRoute(features, [0, 0], [55, 500])
  ).rejects.toMatchObject({ code: 'no_route' });
});

test('a walker in a building beside a locked yard is led to the street', async () => {
  const features = [
    drawPath([0, 15], [50, 15], [60, 15]),
    drawNode({ barrier: 'gate', locked: 'yes' }, [50, 15]),
    drawWay(MILL_STREET, [60, -100], [60, 500]),
  ];
  const { steps } = await findDrawnRoute(features, [0, 0], [55, -100]);
  expect(steps[0].instruction).toContain('Walk to Mill Street');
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

  test.each([
    [47, undefined],
    [50, 10],
  ])(
    'are said from a fix on them at x = %d, with accuracy %s',
    async (x, accuracyM) => {
      const route = await findDrawnRoute(stairsWay, [x, 0], [0, 0], {
        accuracyM,
      });
      expect(listManeuverTypes(route)).toContain('stairs');
    }
  );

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
