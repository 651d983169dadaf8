// Crossings where only centrelines are mapped, so the kerbs must be inferred.
import { expect, test } from 'vitest';
import { drawWay } from '../../dev/mapDrawing';
import {
  drawCrossingNode,
  drawPath,
  findDrawnRoute,
  listCrossingSteps,
  listManeuverTypes,
  MILL_STREET,
  PARK_ROAD,
  SIGNALS,
  toRoundedXY,
} from './support';

const parkRoad = drawWay(PARK_ROAD, [-200, 0], [0, 0], [200, 0]);
const millStreet = drawWay(MILL_STREET, [0, -200], [0, 0], [0, 200]);

async function findCrossings(features, from, to) {
  return listCrossingSteps(await findDrawnRoute(features, from, to));
}

test('a turn to cross at a corner comes before the middle of the other road', async () => {
  const [step] = await findCrossings(
    [parkRoad, millStreet],
    [-100, 6],
    [-6, -100]
  );
  expect(toRoundedXY(step.location)).toEqual([-4, 0]);
});

test('a crossing that is mapped before a junction is said at its own node', async () => {
  const features = [parkRoad, millStreet, drawCrossingNode(SIGNALS, [12, 0])];
  const [step] = await findCrossings(features, [100, -6], [6, 100]);
  expect(toRoundedXY(step.location)).toEqual([12, 0]);
});

test('paths that meet a road at a slant cross it squarely', async () => {
  const path = drawPath([-100, 8], [-8, 8], [0, 0], [-8, -8], [-100, -8]);
  const [step] = await findCrossings([parkRoad, path], [-90, 8], [-90, -8]);
  expect(step.bearingAfter).toBe(180);
});

test('a change of sides says the tram tracks drawn beside the centreline', async () => {
  const features = [
    parkRoad,
    drawCrossingNode(SIGNALS, [0, 0]),
    drawWay({ railway: 'tram' }, [-200, 1.5], [200, 1.5]),
  ];
  const [step] = await findCrossings(features, [-100, 8], [100, -8]);
  expect(step.instruction).toContain('Tram tracks.');
});

test('sides are never changed on a level crossing', async () => {
  const tracks = [0, 5].map(y =>
    drawWay({ railway: 'rail' }, [-200, y], [0, y], [200, y])
  );
  const steps = await findCrossings(
    [millStreet, ...tracks],
    [-5, -100],
    [5, 100]
  );
  const roadStep = steps.find(step => step.crossing.over === 'road');
  expect(Math.abs(toRoundedXY(roadStep.location)[1])).toBe(100);
});

test('a named service road is a crossing', async () => {
  const depotLane = drawWay(
    { highway: 'service', name: 'Depot Lane' },
    [0, 0],
    [0, 100]
  );
  const [step] = await findCrossings(
    [parkRoad, depotLane],
    [-100, 6],
    [100, 6]
  );
  expect(step.instruction).toBe('Cross Depot Lane.');
});

test('a driveway with a crossing at its mouth is a crossing', async () => {
  const features = [
    parkRoad,
    drawWay({ highway: 'service', service: 'driveway' }, [0, 0], [0, 100]),
    drawCrossingNode(SIGNALS, [0, 6]),
  ];
  const [step] = await findCrossings(features, [-100, 6], [100, 6]);
  expect(step.instruction).toBe(
    'Cross a service road at signals. Stay on Park Road.'
  );
});

test('a change of sides at the foot of a bridge is said before the bridge', async () => {
  const features = [
    drawWay(MILL_STREET, [-200, 0], [-20, 0]),
    drawWay({ ...MILL_STREET, bridge: 'yes' }, [-20, 0], [20, 0]),
  ];
  const route = await findDrawnRoute(features, [-90, 4], [5, -4]);
  expect(listManeuverTypes(route)).toEqual([
    'depart',
    'cross',
    'bridge',
    'arrive',
  ]);
});
