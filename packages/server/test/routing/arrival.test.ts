// Where a route ends, and how the last step says so.
import { toLonLat } from '@noonward/shared';
import { expect, test } from 'vitest';
import {
  drawNode,
  drawRectangle,
  drawWay,
  toMapPoint,
} from '../../dev/mapDrawing';
import { drawCrossing } from '../../dev/sampleTown/drawing';
import {
  drawParkRoadWithSidewalks,
  drawPath,
  findDrawnRoute,
  listCrossingSteps,
  listPositions,
  MILL_STREET,
  PARK_ROAD,
  SIGNALS,
  toRoundedXY,
} from './support';

/** A path round three sides of a library that is centred on (100, 50). */
const PATH = drawPath([-100, 0], [160, 0], [160, 120], [0, 120]);
const MAIN_DOOR = [100, 115];
const SIDE_DOOR = [80, 5];

function createLibrary(entrances) {
  return {
    name: 'Central Library',
    entrances: Object.entries(entrances).map(([kind, position]) => ({
      kind,
      ...toMapPoint(position),
    })),
  };
}

async function walkToLibrary(entrances, features = [PATH], options = {}) {
  const route = await findDrawnRoute(features, [-100, 0], [100, 50], {
    place: createLibrary(entrances),
    ...options,
  });
  return {
    route,
    end: toRoundedXY(toLonLat(route.destination)),
    instruction: route.steps.at(-1).instruction,
  };
}

test('the main entrance is chosen over a nearer one', async () => {
  expect(
    await walkToLibrary({ entrance: SIDE_DOOR, mainEntrance: MAIN_DOOR })
  ).toMatchObject({
    end: MAIN_DOOR,
    instruction:
      'Arrive at the main entrance of Central Library, on your left.',
  });
});

test.each([
  ['entrance', 'Arrive at an entrance of Central Library, on your left.'],
  ['gate', 'Arrive at a gate of Central Library, on your left.'],
])(
  'with no main entrance, another %s is named as such',
  async (kind, instruction) => {
    expect(await walkToLibrary({ [kind]: SIDE_DOOR })).toMatchObject({
      end: SIDE_DOOR,
      instruction,
    });
  }
);

test('with no entrance, the walk ends at the nearest point and says how far the place is', async () => {
  expect(await walkToLibrary({})).toMatchObject({
    end: [100, 0],
    instruction:
      'Arrive at the nearest point to Central Library, about 50 metres away, on your left.',
  });
});

test('a main entrance behind a locked gate gives way to another', async () => {
  const features = [
    PATH,
    drawPath([100, 120], [100, 110], [100, 95]),
    drawNode({ barrier: 'gate', locked: 'yes' }, [100, 110]),
  ];
  const { end } = await walkToLibrary(
    { entrance: SIDE_DOOR, mainEntrance: [100, 95] },
    features
  );
  expect(end).toEqual(SIDE_DOOR);
});

test('a main entrance up stairs gives way to a level one when stairs are avoided', async () => {
  const features = [PATH, drawWay({ highway: 'steps' }, [100, 120], MAIN_DOOR)];
  const { end } = await walkToLibrary(
    { entrance: SIDE_DOOR, mainEntrance: MAIN_DOOR },
    features,
    { avoidStairs: true }
  );
  expect(end).toEqual(SIDE_DOOR);
});

test('the leg to an entrance never crosses water', async () => {
  const moat = drawRectangle({ waterway: 'canal' }, [50, 3], [150, 117]);
  const { route } = await walkToLibrary({ mainEntrance: MAIN_DOOR }, [
    PATH,
    moat,
  ]);
  expect(route.steps.at(-1).arrival.endpoint).toBe('nearestPoint');
});

test('the leg to an entrance does not pass through its building', async () => {
  const door = [145, 40];
  const features = [
    PATH,
    drawRectangle({ building: 'yes' }, [145, 20], [155, 60]),
    drawNode({ entrance: 'main' }, door),
    drawPath([120, 0], [120, 80]),
  ];
  const { route } = await walkToLibrary({ mainEntrance: door }, features);
  expect(listPositions(route).slice(-2)).toEqual([[120, 40], door]);
});

test('a long leg to an entrance is a step', async () => {
  const { route } = await walkToLibrary({ mainEntrance: [80, 25] });
  expect(route.steps.at(-2).instruction).toBe(
    "Turn left, 9 o'clock, towards Central Library."
  );
});

test('a place on the far side of a centreline is reached by a crossing', async () => {
  const place = createLibrary({ mainEntrance: [100, -8] });
  const route = await findDrawnRoute(
    [drawWay(MILL_STREET, [0, 0], [200, 0])],
    [10, 5],
    [100, -20],
    { place }
  );
  expect(listCrossingSteps(route)).toHaveLength(1);
});

test('a cut-off path beside the place is passed over', async () => {
  const { end } = await walkToLibrary({}, [
    PATH,
    drawPath([90, 48], [110, 48]),
  ]);
  expect(end).toEqual([100, 0]);
});

test('the walk never ends on a crossing', async () => {
  const features = [
    ...drawParkRoadWithSidewalks(),
    ...drawCrossing(SIGNALS, [0, -8], [0, 8]),
  ];
  const route = await findDrawnRoute(features, [-100, -8], [1, 3]);
  expect(listPositions(route).at(-1)).toEqual([1, 8]);
});

test('a walk that closes with a crossing ends at the far kerb', async () => {
  const route = await findDrawnRoute(
    [drawWay(MILL_STREET, [0, 0], [200, 0])],
    [50, 8],
    [50, -8]
  );
  expect(listPositions(route).at(-1)).toEqual([50, -4]);
});

test('a place beyond a motorway is given no direction, and the road is said', async () => {
  const features = [
    drawPath([-100, 0], [160, 0]),
    drawWay({ highway: 'motorway' }, [-300, 25], [300, 25]),
  ];
  const { instruction } = await walkToLibrary({}, features);
  expect(instruction).toBe(
    'Arrive at the nearest point to Central Library, about 50 metres away, beyond a road that this route does not go over.'
  );
});

test('no leg is drawn over the tram tracks in a street, but the door is pointed out', async () => {
  const features = [
    drawWay(MILL_STREET, [-100, -8], [160, -8]),
    drawWay({ railway: 'tram' }, [-100, -6], [160, -6]),
  ];
  expect(await walkToLibrary({ entrance: SIDE_DOOR }, features)).toMatchObject({
    end: [80, -8],
    instruction:
      'Arrive at the nearest point to Central Library, on your left.',
  });
});

test('with no entrance, the street of the address wins over a nearer back lane', async () => {
  const features = [
    drawWay(MILL_STREET, [0, 0], [200, 0]),
    drawPath([0, 0], [0, 40], [200, 40]),
  ];
  const place = { ...createLibrary({}), street: 'Mill Street' };
  const route = await findDrawnRoute(features, [0, 20], [100, 25], { place });
  expect(listPositions(route).at(-1)).toEqual([100, 0]);
});

test('a walk towards a place behind a locked gate ends at the gate', async () => {
  const features = [
    drawPath([0, 0], [30, 0], [130, 0]),
    drawNode({ barrier: 'gate', locked: 'yes' }, [30, 0]),
  ];
  const route = await findDrawnRoute(features, [0, 0], [130, 0]);
  expect(listPositions(route).at(-1)).toEqual([30, 0]);
});

test('a walk to a halt on the track ends short of the level crossing', async () => {
  const features = [
    drawPath([-100, 0], [100, 0], [160, 0]),
    drawWay({ railway: 'rail' }, [100, -100], [100, 100]),
  ];
  const { route, end } = await walkToLibrary({}, features);
  expect(end).toEqual([93, 0]);
  expect(route.steps.at(-1).arrival).toMatchObject({
    placeSide: null,
    placeBeyond: 'tracks',
  });
});

test('a walk to a place on a main road stops short of its centreline', async () => {
  const features = [
    drawWay(MILL_STREET, [-100, 0], [-100, 50], [100, 50]),
    drawWay(PARK_ROAD, [100, -100], [100, 200]),
  ];
  const { end } = await walkToLibrary({}, features);
  expect(end).toEqual([93, 50]);
});
