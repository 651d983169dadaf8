// Where a crossing's step is placed, and what it says.
import { describe, expect, test } from 'vitest';
import { drawNode, drawWay } from '../../dev/mapDrawing';
import { drawCrossing } from '../../dev/sampleTown/drawing';
import {
  drawCrossingNode,
  drawLineAt,
  drawParkRoadWithSidewalks,
  drawPath,
  findDrawnRoute,
  FOOTWAY,
  listCrossingSteps,
  listMiddleInstructions,
  MARKED,
  MILL_STREET,
  PARK_ROAD,
  SIGNALS,
  SOUND,
  toRoundedXY,
  UNMARKED,
  walkNorthOver,
} from './support';

const parkRoad = drawWay(PARK_ROAD, [-200, 0], [200, 0]);

describe('the instruction', () => {
  test.each([
    [
      { ...SOUND, tactile_paving: 'yes' },
      'Cross Park Road at signals with sound. Tactile paving.',
    ],
    [SIGNALS, 'Cross Park Road at signals.'],
    [
      { 'traffic_signals:sound': 'yes' },
      'Cross Park Road at signals with sound.',
    ],
    [
      { ...SIGNALS, 'traffic_signals:sound': 'locate' },
      'Cross Park Road at signals.',
    ],
    [
      { ...SIGNALS, 'traffic_signals:sound': 'no', tactile_paving: 'no' },
      'Cross Park Road at signals without sound. No tactile paving.',
    ],
    [{ ...MARKED, 'crossing:signals': 'yes' }, 'Cross Park Road at signals.'],
    [MARKED, 'Cross Park Road at a marked crossing. Main road.'],
    [
      { crossing: 'uncontrolled' },
      'Cross Park Road at a marked crossing without signals. Main road.',
    ],
    [UNMARKED, 'Cross Park Road at an unmarked crossing. Main road.'],
    [{}, 'Cross Park Road. Main road. Crossing type unknown.'],
    [
      { ...SIGNALS, 'crossing:island': 'yes' },
      'Cross Park Road at signals. Two stages, with an island.',
    ],
  ])('for %o', async (tags, expected) => {
    expect(
      listMiddleInstructions(
        await walkNorthOver(parkRoad, drawCrossingNode(tags, [0, 0]))
      )
    ).toEqual([expected]);
  });

  test('reads tags that are only on the crossing way', async () => {
    const crossingWay = drawWay(
      { ...FOOTWAY, footway: 'crossing', ...SOUND },
      [0, -8],
      [0, 0],
      [0, 8]
    );
    const route = await findDrawnRoute(
      [...drawParkRoadWithSidewalks(), crossingWay],
      [-50, -8],
      [50, 8]
    );
    expect(listMiddleInstructions(route)).toEqual([
      "Turn left, 9 o'clock. Cross Park Road at signals with sound.",
      "Turn right, 3 o'clock, on Park Road, road on your right.",
    ]);
  });

  test('reads signals from a node on a crossing way that has no type', async () => {
    const features = [
      ...drawParkRoadWithSidewalks(),
      ...drawCrossing({ highway: 'traffic_signals' }, [0, -8], [0, 8]),
    ];
    const [step] = listCrossingSteps(
      await findDrawnRoute(features, [-50, -8], [50, 8])
    );
    expect(step.crossing.control).toBe('signals');
  });

  test.each([
    ['yes', 'yes'],
    ['no', 'unknown'],
  ])(
    'reads tactile paving from kerbs tagged yes and %s as %s',
    async (farValue, expected) => {
      const route = await walkNorthOver(
        parkRoad,
        drawCrossingNode(SIGNALS, [0, 0]),
        drawNode({ barrier: 'kerb', tactile_paving: 'yes' }, [0, -5]),
        drawNode({ barrier: 'kerb', tactile_paving: farValue }, [0, 5])
      );
      expect(listCrossingSteps(route)[0].crossing.tactilePaving).toBe(expected);
    }
  );

  test('says when the crossing lies up the side street', async () => {
    const features = [
      parkRoad,
      drawWay(MILL_STREET, [0, 0], [0, 200]),
      drawCrossingNode(SIGNALS, [0, 23]),
    ];
    expect(
      listMiddleInstructions(
        await findDrawnRoute(features, [-100, 6], [100, 6])
      )
    ).toEqual([
      'Cross Mill Street at signals. The crossing is about 15 metres to your left.',
    ]);
  });

  test('places a nameless side road by the street that it interrupts', async () => {
    const features = [
      parkRoad,
      drawWay({ highway: 'residential' }, [0, 0], [0, 200]),
    ];
    expect(
      listMiddleInstructions(
        await findDrawnRoute(features, [-100, 6], [100, 6])
      )
    ).toEqual(['Cross a side road. Stay on Park Road.']);
  });
});

describe('the step is at the near kerb', () => {
  function locateCrossing(route) {
    return toRoundedXY(listCrossingSteps(route)[0].location);
  }

  test('where a kerb is mapped', async () => {
    expect(
      locateCrossing(
        await walkNorthOver(parkRoad, drawNode({ barrier: 'kerb' }, [0, -6]))
      )
    ).toEqual([0, -6]);
  });

  test('where the crossing leaves a mapped sidewalk', async () => {
    const features = [
      ...drawParkRoadWithSidewalks(),
      ...drawCrossing(SIGNALS, [0, -8], [0, 8]),
    ];
    expect(
      locateCrossing(await findDrawnRoute(features, [-50, 8], [50, -8]))
    ).toEqual([0, 8]);
  });

  test("half the road's width before a bare centreline", async () => {
    expect(
      locateCrossing(
        await walkNorthOver(drawLineAt({ ...PARK_ROAD, width: '14' }, 0))
      )
    ).toEqual([0, -7]);
  });
});

describe('a dual carriageway', () => {
  const ONE_WAY = { ...PARK_ROAD, oneway: 'yes' };
  const carriageways = [drawLineAt(ONE_WAY, -6), drawLineAt(ONE_WAY, 6)];

  test('is one crossing in two stages', async () => {
    const route = await walkNorthOver(
      ...carriageways,
      drawCrossingNode(SOUND, [0, -6]),
      drawCrossingNode(SOUND, [0, 6])
    );
    expect(listMiddleInstructions(route)).toEqual([
      'Cross Park Road at signals with sound. Two stages, with an island.',
    ]);
  });

  test('is described by its worse stage', async () => {
    const route = await walkNorthOver(
      ...carriageways,
      drawCrossingNode(SOUND, [0, -6]),
      drawCrossingNode(UNMARKED, [0, 6])
    );
    expect(listCrossingSteps(route)[0].crossing).toMatchObject({
      control: 'unmarked',
      sound: 'unknown',
    });
  });

  test('says which way its island is staggered', async () => {
    const path = drawPath(
      [0, -60],
      [0, -6],
      [0, 0],
      [14, 0],
      [14, 6],
      [14, 60]
    );
    const features = [
      ...carriageways,
      path,
      drawCrossingNode(SIGNALS, [0, -6]),
      drawCrossingNode(SIGNALS, [14, 6]),
    ];
    expect(
      listMiddleInstructions(await findDrawnRoute(features, [0, -60], [14, 60]))
    ).toEqual([
      'Cross Park Road at signals. Two stages, with an island, staggered to the right.',
    ]);
  });

  test('with a wide reservation does not give each half an island', async () => {
    const route = await walkNorthOver(
      ...[-16, 16].flatMap(y => [
        drawLineAt(ONE_WAY, y),
        drawCrossingNode({ ...SIGNALS, 'crossing:island': 'yes' }, [0, y]),
      ])
    );
    expect(
      listCrossingSteps(route).map(step => step.crossing.stageCount)
    ).toEqual([1, 1]);
  });

  test('is not two different roads side by side', async () => {
    const route = await walkNorthOver(
      drawLineAt(ONE_WAY, -6),
      drawLineAt(MILL_STREET, 6)
    );
    expect(listCrossingSteps(route).map(step => step.crossing.name)).toEqual([
      'Park Road',
      'Mill Street',
    ]);
  });
});
