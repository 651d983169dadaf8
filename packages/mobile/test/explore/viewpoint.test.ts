// The settled viewpoint, which keeps list rows from chattering.
import { createSimulatedClock } from '../../dev/devices/clock';
import { watchSettledViewpoint } from '../../src/explore/viewpoint';
import { createStores } from '../../src/stores';
import { getPointFromStart } from '../support/fixedMaps';

/** Applies one `[northM, headingDeg]` pose each half second. Null loses the fix or heading. */
async function collectViewpoints(poses) {
  const clock = createSimulatedClock(0);
  const { position } = createStores();
  const viewpoints = [];
  watchSettledViewpoint(clock, position, viewpoint =>
    viewpoints.push(viewpoint)
  );
  for (const [northM, trueDeg] of poses) {
    position.setState({
      fix: northM === null ? null : getPointFromStart(0, northM),
      heading: trueDeg === null ? null : { source: 'compass', trueDeg },
    });
    await clock.advanceTime(500);
  }
  return viewpoints;
}

async function collectHeadings(headingsDeg) {
  const viewpoints = await collectViewpoints(
    headingsDeg.map(headingDeg => [0, headingDeg])
  );
  return viewpoints.map(({ headingDeg }) => headingDeg);
}

test('ignores compass jitter, across north too', async () => {
  expect(await collectHeadings([0, 6, 355, 8, 357])).toEqual([0]);
});

test('emits a turn once, when it has finished', async () => {
  expect(await collectHeadings([0, 40, 90, 140, 180, 180])).toEqual([0, 180]);
});

test('drops a heading that has been lost', async () => {
  expect(await collectHeadings([90, null, null])).toEqual([90, null]);
});

test('emits once for each 15 m walked', async () => {
  const poses = Array.from({ length: 41 }, (_, northM) => [northM, 0]);
  expect(await collectViewpoints(poses)).toHaveLength(3);
});

test('follows a turn from the last position while there is no fix', async () => {
  const viewpoints = await collectViewpoints([
    [0, 0],
    [null, 90],
    [null, 90],
  ]);
  expect(viewpoints.at(-1)).toEqual({
    ...getPointFromStart(0, 0),
    headingDeg: 90,
  });
});
