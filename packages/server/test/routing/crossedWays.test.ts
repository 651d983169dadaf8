// Which tracks, roads and driveways are crossings.
import { describe, expect, test } from 'vitest';
import { drawNode, drawWay } from '../../dev/mapDrawing';
import { drawCrossing } from '../../dev/sampleTown/drawing';
import { drawStreet } from '../support/drawnMap';
import {
  drawCrossingNode,
  drawLineAt,
  drawParkRoadWithSidewalks,
  drawPath,
  findDrawnRoute,
  listCrossingSteps,
  listMiddleInstructions,
  listPositions,
  MARKED,
  MILL_STREET,
  SIGNALS,
  toRoundedXY,
  walkNorthOver,
} from './support';

describe('tracks', () => {
  test.each([
    ['rail', 'Cross the railway.'],
    ['tram', 'Cross the tram tracks.'],
  ])('a double %s line is one crossing', async (railway, expected) => {
    const route = await walkNorthOver(
      drawLineAt({ railway }, 0),
      drawLineAt({ railway }, 4)
    );
    expect(listMiddleInstructions(route)).toEqual([expected]);
  });

  test('a level crossing is said to a walker on the road', async () => {
    const features = [
      drawStreet('Quay Lane', [0, -60], [0, 60]),
      drawLineAt({ railway: 'rail' }, 0),
    ];
    expect(
      listMiddleInstructions(await findDrawnRoute(features, [4, -50], [4, 50]))
    ).toEqual(['Cross the railway. Stay on Quay Lane.']);
  });

  test('in a road are said with the road', async () => {
    const route = await walkNorthOver(
      drawLineAt(MILL_STREET, 0),
      drawLineAt({ railway: 'tram' }, 2)
    );
    expect(listMiddleInstructions(route)).toEqual([
      'Cross Mill Street. Tram tracks.',
    ]);
  });

  test('in a road are not said to a walker who only joins its sidewalk', async () => {
    const features = [
      drawPath([0, 60], [0, 0]),
      drawLineAt(MILL_STREET, 0),
      drawLineAt({ railway: 'tram' }, 2),
    ];
    expect(
      listCrossingSteps(await findDrawnRoute(features, [0, 60], [150, 6]))
    ).toEqual([]);
  });

  test('that come out of a side street are said to a walker who passes opposite', async () => {
    const features = [
      drawStreet('Quay Lane', [-100, 0], [100, 0]),
      drawWay(MILL_STREET, [-12, 0], [-3, 15], [-3, 200]),
      drawWay({ railway: 'tram' }, [0, 200], [0, -5]),
      drawStreet('Depot Road', [-3, -2], [-3, -100]),
    ];
    expect(
      listMiddleInstructions(
        await findDrawnRoute(features, [-90, -5], [90, -5])
      )
    ).toEqual(['Cross the tram tracks. Stay on Quay Lane.']);
  });

  test('drawn on the nodes of part of a road are said with that part', async () => {
    const route = await walkNorthOver(
      drawWay(MILL_STREET, [-200, 0], [-10, 0], [0, 0], [200, 0]),
      drawWay({ railway: 'tram' }, [-10, 0], [0, 0])
    );
    expect(listMiddleInstructions(route)).toEqual([
      'Cross Mill Street. Tram tracks.',
    ]);
  });

  test('that are abandoned are not a crossing', async () => {
    expect(
      listCrossingSteps(
        await walkNorthOver(drawLineAt({ railway: 'abandoned' }, 0))
      )
    ).toEqual([]);
  });
});

test('a road is a crossing even when the path shares no node with it', async () => {
  const route = await walkNorthOver(
    drawWay(MILL_STREET, [-200, 20], [200, 20])
  );
  expect(listMiddleInstructions(route)).toEqual(['Cross Mill Street.']);
});

test('a driveway is a crossing only where one is mapped', async () => {
  const driveway = drawLineAt({ highway: 'service', service: 'driveway' }, 0);
  expect(listMiddleInstructions(await walkNorthOver(driveway))).toEqual([]);
  expect(
    listMiddleInstructions(
      await walkNorthOver(driveway, drawCrossingNode(MARKED, [0, 0]))
    )
  ).toEqual(['Cross a service road at a marked crossing.']);
});

test('a road is one crossing when the path passes just beside a node of it', async () => {
  const route = await walkNorthOver(
    drawWay(MILL_STREET, [-200, 20], [0.05, 20], [200, 20])
  );
  expect(listMiddleInstructions(route)).toEqual(['Cross Mill Street.']);
});

test('a crossing that is closed to walkers is not used', async () => {
  const features = [
    ...drawParkRoadWithSidewalks(),
    ...drawCrossing({ ...SIGNALS, foot: 'no' }, [0, -8], [0, 8]),
    ...drawCrossing(SIGNALS, [100, -8], [100, 8]),
  ];
  const [step] = listCrossingSteps(
    await findDrawnRoute(features, [-50, -8], [-50, 8])
  );
  expect(toRoundedXY(step.location)).toEqual([100, -8]);
});

test("the signals at a crossing's stop line are not a crossing", async () => {
  const features = [
    ...drawParkRoadWithSidewalks(),
    ...drawCrossing(MARKED, [0, -8], [0, 8]),
    drawPath([-12, -8], [-12, 0]),
    drawNode(
      { highway: 'traffic_signals', traffic_signals: 'pedestrian_crossing' },
      [-6, 0]
    ),
  ];
  const route = await findDrawnRoute(features, [-50, -8], [50, 8]);
  expect(listPositions(route)).not.toContainEqual([-6, 0]);
});

describe('a nameless service road', () => {
  const SERVICE_ROAD = { highway: 'service' };

  test('is a crossing', async () => {
    const route = await walkNorthOver(drawLineAt(SERVICE_ROAD, 0));
    expect(listMiddleInstructions(route)).toEqual(['Cross a service road.']);
  });

  test('is not a second stage of the road beside it', async () => {
    const route = await walkNorthOver(
      drawLineAt(MILL_STREET, 0),
      drawCrossingNode(SIGNALS, [0, 0]),
      drawLineAt(SERVICE_ROAD, 10)
    );
    expect(listMiddleInstructions(route)).toEqual([
      'Cross Mill Street at signals.',
      'Cross a service road.',
    ]);
  });

  test('that joins at a slant is crossed without a turn', async () => {
    const features = [
      drawLineAt(MILL_STREET, 0),
      drawWay(SERVICE_ROAD, [0, 0], [80, 60]),
    ];
    expect(
      listMiddleInstructions(
        await findDrawnRoute(features, [-100, 5], [150, 5])
      )
    ).toEqual(['Cross a service road. Stay on Mill Street.']);
  });

  test('is not a crossing for a walker on another service road', async () => {
    const features = [
      drawLineAt(SERVICE_ROAD, 0),
      drawWay(SERVICE_ROAD, [0, -60], [0, 0], [0, 60]),
    ];
    expect(
      listCrossingSteps(await findDrawnRoute(features, [-100, 0], [100, 0]))
    ).toEqual([]);
  });
});
