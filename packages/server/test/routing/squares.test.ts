// How a route passes through a pedestrian square.
import { describe, expect, test } from 'vitest';
import {
  drawArea,
  drawMultipolygon,
  drawRectangle,
  drawWay,
} from '../../dev/mapDrawing';
import {
  drawPath,
  findDrawnRoute,
  listCrossingSteps,
  listManeuverTypes,
  listPositions,
  MILL_STREET,
} from './support';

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

  test('does not hide stairs at the far end of a slanting line', async () => {
    const features = [
      square,
      drawPath([-50, -3], [0, -3]),
      drawWay({ highway: 'steps' }, [90, 0], [100, 0]),
      drawPath([100, 0], [150, 0]),
    ];
    expect(
      listManeuverTypes(await findDrawnRoute(features, [-50, -3], [150, 0]))
    ).toContain('stairs');
  });

  test('is walked straight to its middle', async () => {
    const route = await findDrawnRoute(
      [approaches[0], square],
      [-50, 0],
      [50, 0]
    );
    expect(route.distanceM).toBeCloseTo(100, 0);
  });
});
