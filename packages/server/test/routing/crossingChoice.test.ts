// Which crossing a route chooses.
import { expect, test } from 'vitest';
import { drawNode, drawWay } from '../../dev/mapDrawing';
import { drawCrossing } from '../../dev/sampleTown/drawing';
import {
  drawCrossingNode,
  drawParkRoadWithSidewalks,
  drawPath,
  findDrawnRoute,
  listCrossingSteps,
  MARKED,
  MILL_STREET,
  PARK_ROAD,
  SIGNALS,
  SOUND,
  toRoundedXY,
  UNMARKED,
} from './support';

function listCrossingEastings(route) {
  return listCrossingSteps(route).map(step => toRoundedXY(step.location)[0]);
}

/** Routes over Park Road at x = 0, given its crossings as [x, tags]. */
async function chooseCrossings(...crossings) {
  const features = [
    ...drawParkRoadWithSidewalks(),
    ...crossings.flatMap(([x, tags]) => drawCrossing(tags, [x, -8], [x, 8])),
  ];
  return listCrossingEastings(await findDrawnRoute(features, [0, -8], [0, 8]));
}

const TACTILE = { tactile_paving: 'yes' };
const PREFERENCES = [
  ['sounded signals to signals', SOUND, SIGNALS],
  ['signals to a marked crossing', SIGNALS, MARKED],
  ['a marked crossing to an unmarked one', MARKED, UNMARKED],
  ['tactile paving between equals', { ...MARKED, ...TACTILE }, MARKED],
  ['sound to tactile paving', SOUND, { ...SIGNALS, ...TACTILE }],
];

test.each(PREFERENCES)(
  'on a main road it prefers %s',
  async (_, better, worse) => {
    expect(await chooseCrossings([-50, better], [50, worse])).toEqual([-50]);
    expect(await chooseCrossings([-50, worse], [50, better])).toEqual([50]);
  }
);

test.each(PREFERENCES)(
  'on a side road it prefers %s',
  async (_, better, worse) => {
    const features = [
      drawWay(MILL_STREET, [-100, 0], [100, 0]),
      drawCrossingNode(worse, [-15, 0]),
      drawCrossingNode(better, [15, 0]),
    ];
    expect(
      listCrossingEastings(await findDrawnRoute(features, [-80, -5], [80, 5]))
    ).toEqual([15]);
    expect(
      listCrossingEastings(await findDrawnRoute(features, [-80, 5], [80, -5]))
    ).toEqual([15]);
  }
);

test('sounded signals are worth 200 m more than an unmarked main-road crossing', async () => {
  expect(await chooseCrossings([0, UNMARKED], [100, SOUND])).toEqual([100]);
});

test('signals are worth 160 m more than a marked main-road crossing', async () => {
  expect(await chooseCrossings([0, MARKED], [80, SIGNALS])).toEqual([80]);
});

test('a short trip is not made 900 m longer to reach signals', async () => {
  expect(await chooseCrossings([0, UNMARKED], [450, SOUND])).toEqual([0]);
});

function drawPathOverCentreline(halfLengthM, signalsX) {
  return [
    drawWay(PARK_ROAD, [-500, 0], [500, 0]),
    drawPath([0, -halfLengthM], [0, 0], [0, halfLengthM]),
    drawCrossingNode(SOUND, [signalsX, 0]),
  ];
}

test('on a centreline too, sounded signals are worth 150 m', async () => {
  const route = await findDrawnRoute(
    drawPathOverCentreline(50, 75),
    [0, -50],
    [0, 50]
  );
  expect(listCrossingEastings(route)).toEqual([75]);
});

test('a long trip goes farther out of its way for signals', async () => {
  const route = await findDrawnRoute(
    drawPathOverCentreline(1200, 200),
    [0, -1200],
    [0, 1200]
  );
  expect(listCrossingEastings(route)).toEqual([200]);
});

test('a trip that cannot afford two detours for signals takes one', async () => {
  const features = [
    drawPath([0, -50], [0, 0], [0, 100], [0, 150]),
    ...[0, 100].flatMap(y => [
      drawWay(PARK_ROAD, [-500, y], [500, y]),
      drawCrossingNode(MARKED, [0, y]),
    ]),
    drawCrossingNode(SIGNALS, [60, 0]),
    drawCrossingNode(SIGNALS, [200, 100]),
  ];
  expect(
    listCrossingEastings(await findDrawnRoute(features, [0, -50], [0, 150]))
  ).toEqual([60, 0]);
});

test('a road is never crossed where the map forbids it', async () => {
  const features = [
    ...drawPathOverCentreline(50, 450),
    drawNode({ crossing: 'no' }, [0, 0]),
  ];
  expect(
    listCrossingEastings(await findDrawnRoute(features, [0, -50], [0, 50]))
  ).toEqual([450]);
});
