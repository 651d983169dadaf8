// Where a route starts.
import { describe, expect, test } from 'vitest';
import { drawRectangle, drawWay, toMapPoint } from '../../dev/mapDrawing';
import { drawCrossing } from '../../dev/sampleTown/drawing';
import {
  drawParkRoadWithSidewalks,
  drawPath,
  findDrawnRoute,
  FOOTWAY,
  listManeuverTypes,
  listPositions,
  MILL_STREET,
  PARK_ROAD,
  SIDEWALK,
  SIGNALS,
} from './support';

describe('the first leg', () => {
  const path = drawPath([-200, 30], [200, 30]);

  /** Returns where a walker at (0, 0) joins the network. */
  async function findJoin(...features) {
    return listPositions(
      await findDrawnRoute([path, ...features], [0, 0], [200, 30])
    )[1];
  }

  function drawNearerWay(tags) {
    return drawWay(tags, [-100, -10], [100, -10], [100, 30]);
  }

  test('goes to the nearest point of the nearest way', async () => {
    expect(await findJoin(drawNearerWay(FOOTWAY))).toEqual([0, -10]);
  });

  test.each([
    ['a tunnel', { ...FOOTWAY, tunnel: 'yes' }],
    ['a basement passage', { ...FOOTWAY, level: '-1' }],
    ['a private path', { ...FOOTWAY, access: 'private' }],
  ])('passes over %s', async (_, tags) => {
    expect(await findJoin(drawNearerWay(tags))).toEqual([0, 30]);
  });

  test('passes over a cut-off scrap of path', async () => {
    expect(await findJoin(drawPath([-10, 2], [10, 2]))).toEqual([0, 30]);
  });

  test.each([
    ['a road', drawWay({ highway: 'motorway' }, [-90, -5], [90, -5])],
    ['a railway', drawWay({ railway: 'rail' }, [-90, -5], [90, -5])],
    ['a stream', drawWay({ waterway: 'stream' }, [-90, -5], [90, -5])],
    ['a wall', drawWay({ barrier: 'wall' }, [-90, -5], [90, -5])],
    ['a pond', drawRectangle({ natural: 'water' }, [-90, -7], [90, -3])],
  ])('never crosses %s', async (_, obstacle) => {
    expect(await findJoin(drawNearerWay(FOOTWAY), obstacle)).toEqual([0, 30]);
  });

  test('may pass above a culvert', async () => {
    const culvert = drawWay(
      { waterway: 'stream', tunnel: 'culvert' },
      [-90, -5],
      [90, -5]
    );
    expect(await findJoin(drawNearerWay(FOOTWAY), culvert)).toEqual([0, -10]);
  });

  test('is refused when a river lies between the walker and every way', async () => {
    const river = drawWay({ waterway: 'river' }, [-900, 15], [900, 15]);
    await expect(findJoin(river)).rejects.toMatchObject({ code: 'no_route' });
  });

  test('is left out when the fix is within its accuracy of a way beyond the water', async () => {
    const river = drawWay({ waterway: 'river' }, [-900, 25], [900, 25]);
    const route = await findDrawnRoute([path, river], [0, 20], [200, 30], {
      accuracyM: 15,
    });
    expect(listPositions(route)[0]).toEqual([0, 30]);
  });
});

describe('the first step', () => {
  const street = drawWay(MILL_STREET, [-200, 0], [200, 0]);

  test('leads a walker in a building to the street, and states the side', async () => {
    const { steps } = await findDrawnRoute([street], [0, 30], [150, 5]);
    expect(steps[0].instruction).toBe(
      'Head south. Walk to Mill Street, then keep the road on your right. This assumes you are on the north side of the street.'
    );
    expect(steps[1].turn).toBe('left');
  });

  test('takes a fix within its accuracy of the street to be on it', async () => {
    const route = await findDrawnRoute([street], [0, 20], [150, 5], {
      accuracyM: 20,
    });
    expect(listManeuverTypes(route)).toEqual(['depart', 'arrive']);
  });

  test('does not slip across the street to a path that joins opposite', async () => {
    const route = await findDrawnRoute(
      [street, drawPath([0, 0], [0, -100])],
      [0, 4],
      [0, -100]
    );
    expect(route.steps.slice(0, 2).map(step => step.instruction)).toEqual([
      'Head south. Start facing Mill Street. This assumes you are on the north side of the street.',
      'Cross Mill Street.',
    ]);
  });

  test('starts on the near street from opposite the middle of a segment', async () => {
    const features = [
      drawWay(MILL_STREET, [-100, 0], [100, 0]),
      drawPath([100, 0], [100, -100]),
    ];
    const route = await findDrawnRoute(features, [0, -15], [100, -100]);
    expect(listPositions(route)[1]).toEqual([0, 0]);
  });

  test('assumes the only sidewalk when the fix cannot tell the side', async () => {
    const features = [street, drawWay(SIDEWALK, [-200, 8], [200, 8], [200, 0])];
    const route = await findDrawnRoute(features, [0, -3], [150, 8], {
      accuracyM: 10,
    });
    expect(listPositions(route)[0]).toEqual([0, 8]);
  });

  test('assumes the outside of a dual carriageway when the fix cannot tell', async () => {
    const oneWay = { ...MILL_STREET, oneway: 'yes' };
    const features = [
      drawWay(oneWay, [-200, 7], [200, 7]),
      drawWay(oneWay, [200, -7], [-200, -7]),
    ];
    const route = await findDrawnRoute(features, [0, 2], [150, 13], {
      accuracyM: 10,
    });
    expect(listManeuverTypes(route)).toEqual(['depart', 'arrive']);
  });

  test('is followed only by the arrival when the walker is already there', async () => {
    const route = await findDrawnRoute([street], [0, 6], [0, 6]);
    expect(listManeuverTypes(route)).toEqual(['depart', 'arrive']);
    expect(route.distanceM).toBe(0);
  });
});

describe('a fix between a sidewalk and the footbridge above it', () => {
  const features = [
    ...drawParkRoadWithSidewalks(),
    drawWay({ ...FOOTWAY, bridge: 'yes', layer: '1' }, [0, -20], [0, 40]),
    drawPath([0, 40], [0, 80], [100, 80], [100, 8]),
  ];

  async function startsOnBridge(from, options) {
    const route = await findDrawnRoute(features, from, [-100, 8], {
      accuracyM: 10,
      ...options,
    });
    return listManeuverTypes(route).includes('bridge');
  }

  test('is taken to be on the ground', async () => {
    expect(await startsOnBridge([1, 11])).toBe(false);
  });

  test('is told that the ground is assumed', async () => {
    const { steps } = await findDrawnRoute(features, [1, 11], [-100, 8], {
      accuracyM: 10,
    });
    expect(steps[0].instruction).toContain(
      'This assumes you are on the north side of the street, not on the bridge.'
    );
  });

  test('has left the bridge of the previous route when it is well clear of it', async () => {
    const previous = { ...toMapPoint([0, 8]), bearingDeg: 0, roadSide: null };
    expect(await startsOnBridge([7, 9], { previous })).toBe(false);
  });

  test('is on the bridge when its accuracy rules out the sidewalk', async () => {
    expect(await startsOnBridge([0, 13], { accuracyM: 3 })).toBe(true);
  });

  test('is on the bridge when the previous route was', async () => {
    const previous = { ...toMapPoint([0, 8]), bearingDeg: 0, roadSide: null };
    expect(await startsOnBridge([3, 9], { previous })).toBe(true);
  });
});

describe('between the tram tracks of a dual carriageway with mapped sidewalks', () => {
  const oneWay = { ...PARK_ROAD, oneway: 'yes' };
  const features = [
    ...[-1, 1].flatMap(sign => [
      drawWay({ railway: 'tram' }, [-300, 4 * sign], [300, 4 * sign]),
      drawWay(oneWay, [-300 * sign, 6 * sign], [300 * sign, 6 * sign]),
      drawWay(SIDEWALK, [-300, 12 * sign], [300, 12 * sign]),
      ...drawCrossing(SIGNALS, [0, 0], [0, 12 * sign]),
    ]),
  ];

  test.each([
    [[-100, -5], undefined],
    [[-100, -2], 10],
  ])(
    'a fix at %j with accuracy %s starts on the sidewalk',
    async (from, accuracyM) => {
      const route = await findDrawnRoute(features, from, [100, 12], {
        accuracyM,
      });
      expect(listPositions(route)[0]).toEqual([-100, -12]);
    }
  );

  test('a walk ends on the sidewalk', async () => {
    const route = await findDrawnRoute(features, [100, 12], [-50, 1]);
    expect(listPositions(route).at(-1)).toEqual([-50, 12]);
  });
});
