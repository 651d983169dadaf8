// Which side of a street a route walks, on centrelines and on mapped sidewalks.
import { summarizeRoute } from '@noonward/shared';
import { describe, expect, test } from 'vitest';
import { drawWay } from '../../dev/mapDrawing';
import { drawStreet } from '../support/drawnMap';
import {
  drawPath,
  findDrawnRoute,
  FOOTWAY,
  listCrossingSteps,
  listMiddleInstructions,
  listPositions,
  MILL_STREET,
  PARK_ROAD,
  SIDEWALK,
} from './support';

describe('on a centreline', () => {
  const street = drawWay(MILL_STREET, [0, 0], [400, 0]);

  test.each([
    [5, 'right', 'north'],
    [-5, 'left', 'south'],
  ])(
    'a walker %d m north of it has the road on the %s',
    async (y, roadSide, compassSide) => {
      const { steps } = await findDrawnRoute([street], [50, y], [350, y]);
      expect(steps[0].instruction).toBe(
        `Head east. Walk along Mill Street, road on your ${roadSide}. This assumes you are on the ${compassSide} side of the street.`
      );
    }
  );

  test('the side is reversed when walking against the node order', async () => {
    const { steps } = await findDrawnRoute([street], [350, 5], [50, 5]);
    expect(steps[0].roadSide).toBe('left');
  });

  test("only side streets on the walker's side are crossed", async () => {
    const features = [
      street,
      drawStreet('North Lane', [150, 0], [150, 100]),
      drawStreet('South Lane', [250, 0], [250, -100]),
    ];
    const route = await findDrawnRoute(features, [50, 5], [350, 5]);
    expect(listMiddleInstructions(route)).toEqual(['Cross North Lane.']);
  });

  test('changing sides is a crossing, with the turns before and after it', async () => {
    const route = await findDrawnRoute(
      [street, drawPath([200, 0], [200, 50])],
      [50, 5],
      [350, -5]
    );
    expect(listMiddleInstructions(route)).toEqual([
      "Turn right, 3 o'clock. Cross Mill Street.",
      "Turn left, 9 o'clock, on Mill Street, road on your left.",
    ]);
  });

  test('a street with no junction is still crossed to reach its far side', async () => {
    const route = await findDrawnRoute([street], [50, 5], [350, -5]);
    expect(listCrossingSteps(route)).toHaveLength(1);
  });

  test('a main road is not dodged by walking round its dead end', async () => {
    const route = await findDrawnRoute(
      [drawWay(PARK_ROAD, [0, 0], [100, 0])],
      [40, 5],
      [60, -5]
    );
    expect(listCrossingSteps(route)).toHaveLength(1);
  });

  test('the outside of a dual carriageway is walked, not its central reservation', async () => {
    const oneWay = { ...PARK_ROAD, oneway: 'yes' };
    const features = [
      drawWay(oneWay, [0, 6], [400, 6]),
      drawWay(oneWay, [400, -6], [0, -6]),
      drawPath([50, 50], [50, 6], [50, -6]),
      drawPath([350, 6], [350, -6], [350, -50]),
    ];
    const route = await findDrawnRoute(features, [50, 50], [350, -50]);
    expect(
      listCrossingSteps(route).map(step => step.crossing.stageCount)
    ).toEqual([2]);
  });
});

describe('sidewalk tags', () => {
  test.each([
    [{ sidewalk: 'left' }, 'right'],
    [{ sidewalk: 'right' }, 'left'],
    [{ 'sidewalk:left': 'no', 'sidewalk:right': 'yes' }, 'left'],
  ])('%o keeps the road on the %s', async (tags, roadSide) => {
    const { steps } = await findDrawnRoute(
      [drawWay({ ...PARK_ROAD, ...tags }, [0, 0], [400, 0])],
      [0, 0],
      [400, 0]
    );
    expect(steps[0].roadSide).toBe(roadSide);
  });

  test('a side street is crossed to reach its only sidewalk', async () => {
    const features = [
      drawWay({ ...MILL_STREET, sidewalk: 'left' }, [0, 0], [400, 0]),
      drawPath([50, -50], [50, 0]),
    ];
    const route = await findDrawnRoute(features, [50, -50], [400, 0]);
    expect(listMiddleInstructions(route)).toEqual([
      'Cross Mill Street.',
      "Turn right, 3 o'clock, on Mill Street, road on your right.",
    ]);
  });

  const bareMainRoad = drawWay(
    { ...PARK_ROAD, sidewalk: 'no' },
    [0, 0],
    [300, 0]
  );
  const backLane = drawStreet(
    'Back Lane',
    [0, 0],
    [0, 200],
    [300, 200],
    [300, 0]
  );

  test('a main road with no sidewalk is avoided', async () => {
    const route = await findDrawnRoute(
      [bareMainRoad, backLane],
      [0, 0],
      [300, 0]
    );
    expect(listPositions(route)).toContainEqual([0, 200]);
  });

  test('a main road with no sidewalk is said when there is no choice', async () => {
    const route = await findDrawnRoute([bareMainRoad], [0, 0], [300, 0]);
    expect(route.steps[0].instruction).toContain('main road with no sidewalk');
    expect(summarizeRoute(route).warnings).toEqual([
      'Main road with no sidewalk: Park Road.',
    ]);
  });

  test('the end of a sidewalk is a step', async () => {
    const features = [
      drawWay({ ...PARK_ROAD, sidewalk: 'both' }, [-300, 0], [0, 0]),
      bareMainRoad,
    ];
    const route = await findDrawnRoute(features, [-200, 6], [200, 6]);
    expect(listMiddleInstructions(route)).toEqual([
      'Walk along Park Road, road on your right, main road with no sidewalk.',
    ]);
  });

  test('sidewalk=separate keeps the route off the centreline', async () => {
    const features = [
      drawWay({ ...MILL_STREET, sidewalk: 'separate' }, [0, 0], [300, 0]),
      drawPath([0, 0], [0, 60], [300, 60], [300, 0]),
    ];
    const route = await findDrawnRoute(features, [0, 0], [300, 0]);
    expect(listPositions(route)).toContainEqual([0, 60]);
  });
});

describe('a separately mapped sidewalk', () => {
  const street = drawWay(MILL_STREET, [0, 0], [300, 0]);

  test.each([
    ['tagged', SIDEWALK],
    ['untagged', FOOTWAY],
  ])('takes the name and side of its road when %s', async (_, tags) => {
    const { steps } = await findDrawnRoute(
      [street, drawWay(tags, [0, 7], [300, 7])],
      [20, 7],
      [280, 7]
    );
    expect(steps[0].instruction).toContain(
      'Walk along Mill Street, road on your right.'
    );
  });

  test('is walked although the carriageway is shorter', async () => {
    const features = [
      street,
      drawWay(SIDEWALK, [0, 0], [0, 12], [300, 12], [300, 0]),
      drawPath([-50, 0], [0, 0]),
      drawPath([300, 0], [350, 0]),
    ];
    const route = await findDrawnRoute(features, [-50, 0], [350, 0]);
    expect(listPositions(route)).toContainEqual([0, 12]);
  });

  test('changes its name round a corner', async () => {
    const features = [
      street,
      drawStreet('Quay Lane', [300, 0], [300, 200]),
      drawWay(SIDEWALK, [0, 7], [293, 7], [293, 200]),
    ];
    const route = await findDrawnRoute(features, [20, 7], [293, 180]);
    expect(listMiddleInstructions(route)).toEqual([
      "Turn left, 9 o'clock, on Quay Lane, road on your right.",
    ]);
  });

  test('does not close its side of the road when it is joined to nothing', async () => {
    const features = [
      street,
      drawStreet('Quay Lane', [150, 0], [150, 100]),
      drawWay(SIDEWALK, [0, 7], [140, 7]),
    ];
    const route = await findDrawnRoute(features, [10, 7], [290, 6]);
    expect(listMiddleInstructions(route)).toEqual(['Cross Quay Lane.']);
  });

  test('is not a path 40 m from the road', async () => {
    const { steps } = await findDrawnRoute(
      [street, drawPath([0, 40], [300, 40])],
      [20, 40],
      [280, 40]
    );
    expect(steps[0]).toMatchObject({ street: null, roadSide: null });
  });

  test('is not named after a road in a tunnel', async () => {
    const tunnel = drawWay({ ...PARK_ROAD, tunnel: 'yes' }, [0, 0], [300, 0]);
    const { steps } = await findDrawnRoute(
      [tunnel, drawPath([0, 7], [300, 7])],
      [20, 7],
      [280, 7]
    );
    expect(steps[0].street).toBeNull();
  });
});
