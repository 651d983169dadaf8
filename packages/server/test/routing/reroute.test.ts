// Which side of the street a reroute keeps.
import { describe, expect, test } from 'vitest';
import { drawWay, toMapPoint } from '../../dev/mapDrawing';
import { drawCrossing } from '../../dev/sampleTown/drawing';
import {
  drawParkRoadWithSidewalks,
  findDrawnRoute,
  MILL_STREET,
  SIDEWALK,
  SIGNALS,
} from './support';

describe.each([
  ['a centreline', [drawWay(MILL_STREET, [-500, 0], [500, 0])], 0],
  [
    'mapped sidewalks',
    [
      ...drawParkRoadWithSidewalks(),
      ...drawCrossing(SIGNALS, [200, -8], [200, 8]),
    ],
    8,
  ],
])(
  'a reroute on %s, with a fix 7 m on the other side',
  (_, features, previousY) => {
    const previous = {
      ...toMapPoint([-20, previousY]),
      bearingDeg: 90,
      roadSide: 'right',
    };

    async function findAssumedSideDeg(options) {
      const { steps } = await findDrawnRoute(
        features,
        [0, -7],
        [300, 8],
        options
      );
      return steps[0].assumedSideDeg;
    }

    test('keeps the previous side when the accuracy allows it', async () => {
      expect(await findAssumedSideDeg({ previous, accuracyM: 15 })).toBe(0);
    });

    test('changes side when the accuracy rules it out', async () => {
      expect(await findAssumedSideDeg({ previous, accuracyM: 3 })).toBe(180);
    });

    test("takes the fix's side when there was no previous route", async () => {
      expect(await findAssumedSideDeg({ accuracyM: 15 })).toBe(180);
    });
  }
);

test.each([
  ['a road', []],
  [
    'a road with tram tracks',
    [drawWay({ railway: 'tram' }, [-200, 2], [200, 2])],
  ],
])(
  'a reroute on %s keeps the side opposite the only mapped sidewalk',
  async (_, tracks) => {
    const features = [
      drawWay(MILL_STREET, [-200, 0], [200, 0]),
      drawWay(SIDEWALK, [-200, -5], [200, -5], [200, 0]),
      ...tracks,
    ];
    const previous = {
      ...toMapPoint([-20, 0]),
      bearingDeg: 90,
      roadSide: 'right',
    };

    const { steps } = await findDrawnRoute(features, [0, 7], [150, -5], {
      previous,
      accuracyM: 10,
    });

    expect(steps[0].assumedSideDeg).toBe(0);
  }
);
