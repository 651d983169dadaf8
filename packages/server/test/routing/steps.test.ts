// Which bends are turns, and how stairs, bridges, underpasses and gates are said.
import { describe, expect, test } from 'vitest';
import { drawNode, drawRectangle, drawWay } from '../../dev/mapDrawing';
import { sampleCurve } from '../../dev/sampleTown/drawing';
import { drawStreet } from '../support/drawnMap';
import {
  drawPath,
  findDrawnRoute,
  FOOTWAY,
  listMiddleInstructions,
  MILL_STREET,
  PARK_ROAD,
  toRoundedXY,
} from './support';

async function followPath(positions, ...otherFeatures) {
  const route = await findDrawnRoute(
    [drawPath(...positions), ...otherFeatures],
    positions[0],
    positions.at(-1)
  );
  return listMiddleInstructions(route);
}

describe('turns', () => {
  test.each([2, 4, 6])('a kink of %d m is not a turn', async kinkM => {
    expect(
      await followPath([
        [0, 0],
        [80, 0],
        [80, kinkM],
        [200, kinkM],
      ])
    ).toEqual([]);
  });

  test('a way round a tree is not a turn', async () => {
    expect(
      await followPath([
        [0, 0],
        [80, 0],
        [80, 4],
        [84, 4],
        [84, 0],
        [200, 0],
      ])
    ).toEqual([]);
  });

  test('a dog-leg of 15 m is two turns', async () => {
    expect(
      await followPath([
        [0, 0],
        [80, 0],
        [80, 15],
        [200, 15],
      ])
    ).toEqual([
      "Turn left, 9 o'clock, on the path.",
      "Turn right, 3 o'clock, on the path.",
    ]);
  });

  test('a long curve is not a turn', async () => {
    expect(await followPath(sampleCurve([0, 0], [150, 0], [150, 150]))).toEqual(
      []
    );
  });

  test('a rounded corner is one turn', async () => {
    expect(
      await followPath([
        [0, 0],
        ...sampleCurve([92, 0], [100, 0], [100, -8]),
        [100, -100],
      ])
    ).toEqual(["Turn right, 3 o'clock, on the path."]);
  });

  test.each([
    [3, 'left'],
    [-3, 'right'],
  ])('a hairpin to y = %d turns %s', async (y, side) => {
    expect(
      await followPath([
        [0, 0],
        [50, 0],
        [50, y],
        [0, y],
      ])
    ).toEqual([`Turn ${side} and double back, 6 o'clock, on the path.`]);
  });

  test('a slight bend is a turn only at a fork', async () => {
    const positions = [
      [0, 0],
      [100, 0],
      [200, 32],
    ];
    expect(await followPath(positions)).toEqual([]);
    expect(await followPath(positions, drawPath([100, 0], [200, -10]))).toEqual(
      ["Turn left, 11 o'clock, on the path."]
    );
  });

  test('a sharp bend says that the street is the same', async () => {
    const route = await findDrawnRoute(
      [drawWay(MILL_STREET, [0, 0], [100, 0], [100, 100])],
      [10, 5],
      [95, 90]
    );
    expect(listMiddleInstructions(route)).toEqual([
      "Turn left, 9 o'clock, to stay on Mill Street, road on your right.",
    ]);
  });

  test('a change of name straight ahead is a step', async () => {
    const features = [
      drawWay(MILL_STREET, [0, 0], [100, 0]),
      drawStreet('Quay Lane', [100, 0], [200, 0]),
    ];
    expect(
      listMiddleInstructions(await findDrawnRoute(features, [10, 5], [190, 5]))
    ).toEqual(['Walk along Quay Lane, road on your right.']);
  });
});

describe('structures', () => {
  /** A path from x = 0 to 300 whose part from 140 to 160 has `tags`. */
  function drawPathWith(tags) {
    return [
      drawPath([0, 0], [140, 0]),
      drawWay(tags, [140, 0], [160, 0]),
      drawPath([160, 0], [300, 0]),
    ];
  }

  async function walkEast(...features) {
    return listMiddleInstructions(
      await findDrawnRoute(features, [0, 0], [300, 0])
    );
  }

  const STAIRS_UP = {
    highway: 'steps',
    incline: 'up',
    step_count: '24',
    handrail: 'yes',
  };

  test.each([
    [STAIRS_UP, 'Take the stairs up, 24 steps, handrail.'],
    [{ highway: 'steps' }, 'Take the stairs.'],
    [
      { highway: 'steps', incline: '-20%', handrail: 'no' },
      'Take the stairs down, no handrail.',
    ],
    [
      { highway: 'steps', 'handrail:left': 'no', step_count: 'many' },
      'Take the stairs.',
    ],
    [
      { highway: 'steps', conveying: 'forward', incline: 'up' },
      'Take the escalator up.',
    ],
  ])('stairs tagged %o', async (tags, expected) => {
    expect(await walkEast(...drawPathWith(tags))).toEqual([expected]);
  });

  test('stairs that go up are down from the other end', async () => {
    const { steps } = await findDrawnRoute(
      drawPathWith(STAIRS_UP),
      [300, 0],
      [0, 0]
    );
    expect(steps[1].stairs.direction).toBe('down');
    expect(toRoundedXY(steps[1].location)).toEqual([160, 0]);
  });

  test('a tunnel through a building is a passage, not an underpass', async () => {
    const [instruction] = await walkEast(
      ...drawPathWith({ ...FOOTWAY, tunnel: 'yes', covered: 'yes' })
    );
    expect(instruction).toBe('Walk along the covered passage.');
  });

  test('a flight with a junction on it is counted once', async () => {
    expect(
      await walkEast(...drawPathWith(STAIRS_UP), drawPath([150, 0], [150, 30]))
    ).toEqual(['Take the stairs up, 24 steps, handrail.']);
  });

  test.each([
    [{ bridge: 'yes', layer: '1' }, 'Go over the bridge above Park Road.'],
    [
      { tunnel: 'yes', layer: '-1' },
      'Go through the underpass under Park Road.',
    ],
  ])(
    'a path tagged %o passes a road without a crossing',
    async (tags, expected) => {
      expect(
        await walkEast(
          ...drawPathWith({ ...FOOTWAY, ...tags }),
          drawWay(PARK_ROAD, [150, -100], [150, 100])
        )
      ).toEqual([expected]);
    }
  );

  test.each([
    [{ barrier: 'gate' }, 'Go through the gate.'],
    [{ barrier: 'stile' }, 'Climb over the stile.'],
    [{ barrier: 'chain' }, 'Expect a barrier.'],
    [{ barrier: 'lift_gate' }, 'Expect a barrier.'],
    [{ highway: 'elevator' }, 'Take the lift.'],
  ])('a node tagged %o is a step', async (tags, expected) => {
    expect(
      await walkEast(
        drawPath([0, 0], [150, 0], [300, 0]),
        drawNode(tags, [150, 0])
      )
    ).toEqual([expected]);
  });
});

describe('a nameless path', () => {
  const features = [
    drawWay(MILL_STREET, [0, 0], [200, 0]),
    drawPath([100, 0], [100, 300]),
  ];

  async function describeTurnOntoPath(otherFeatures, destination) {
    const { steps } = await findDrawnRoute(
      [...features, ...otherFeatures],
      [10, 5],
      destination
    );
    return steps[1].instruction;
  }

  test('is known by the street just ahead', async () => {
    expect(
      await describeTurnOntoPath(
        [drawStreet('Quay Lane', [100, 60], [200, 60])],
        [190, 55]
      )
    ).toContain('on the path towards Quay Lane');
  });

  test('is known by its park', async () => {
    const park = drawRectangle(
      { leisure: 'park', name: 'Abbey Park' },
      [20, 20],
      [180, 320]
    );
    expect(await describeTurnOntoPath([park], [100, 300])).toContain(
      'on the path through Abbey Park'
    );
  });

  test('is otherwise known by the street that it leaves', async () => {
    expect(await describeTurnOntoPath([], [100, 300])).toContain(
      'on the path from Mill Street'
    );
  });
});
