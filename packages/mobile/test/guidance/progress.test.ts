// Progress is measured along the route, near where the walker last was.
import { createGpsNoise } from '../../dev/walker/gpsNoise';
import { drawRoute, RIGHT_TURN_ROUTE, STRAIGHT_ROUTE } from './drawnRoute';
import { startTestWalk } from './testWalk';

const U_ROUTE = drawRoute([0, 0], [0, 200], [15, 200], [15, -100]);
const ZIGZAG_ROUTE = drawRoute(
  [0, 0],
  [0, 100],
  [100, 100],
  [100, 200],
  [300, 200]
);
const NO_VELOCITY = { speedMps: null, courseDeg: null };

function listCuedStreets(walk) {
  return walk
    .findSpokenTexts(/^(Now|About here,) turn/)
    .map(text => text.match(/Street \d/)[0]);
}

function getProgressM(walk) {
  const { remainingM, route } = walk.getState().session;
  return route.distanceM - remainingM;
}

describe.each([
  ['with a course', {}],
  ['without speed or course', NO_VELOCITY],
])('%s', (_, overrides) => {
  test('a U-shaped route never jumps to its return leg, 3 m away', async () => {
    const walk = await startTestWalk(U_ROUTE);
    await walk.walkTo(12, 20, overrides);
    await walk.walkTo(12, 190, overrides);
    expect(getProgressM(walk)).toBeCloseTo(190, 0);
    expect(walk.findSpokenTexts(/Street 2|Wrong way|Meanwhile/)).toEqual([]);
  });

  test.each([12, -12])(
    'walking %i m to the side keeps the order of steps',
    async sideM => {
      const walk = await startTestWalk(ZIGZAG_ROUTE);
      await walk.jumpTo(sideM, 0);
      await walk.walkTo(sideM, 100 - sideM, overrides);
      await walk.walkTo(100 + sideM, 100 - sideM, overrides);
      await walk.walkTo(100 + sideM, 200 - sideM, overrides);
      await walk.walkTo(200, 200 - sideM, overrides);
      expect(listCuedStreets(walk)).toEqual([
        'Street 1',
        'Street 2',
        'Street 3',
      ]);
    }
  );

  test('noisy fixes on a U-shaped route give both turns in order', async () => {
    const walk = await startTestWalk(U_ROUTE, {
      addNoise: createGpsNoise('Open', 1),
    });
    await walk.walkTo(0, 200, overrides);
    await walk.walkTo(15, 200, overrides);
    await walk.walkTo(15, 160, overrides);
    expect(listCuedStreets(walk)).toEqual(['Street 1', 'Street 2']);
  });
});

test('standing still advances nothing', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  await walk.walkTo(0, 95);
  await walk.standFor(300);
  expect(getProgressM(walk)).toBeCloseTo(95, 1);
  expect(listCuedStreets(walk)).toEqual([]);
});

test('standing still in town noise never reaches a turn 25 m ahead', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE, {
    addNoise: createGpsNoise('Town', 1),
  });
  await walk.walkTo(0, 75);
  await walk.standFor(300);
  expect(listCuedStreets(walk)).toEqual([]);
});

test('exact fixes that jump along the route are followed at once', async () => {
  const walk = await startTestWalk(ZIGZAG_ROUTE);
  await walk.jumpTo(100, 150);
  expect(walk.getState().session).toMatchObject({
    currentStep: 2,
    distanceToNextStepM: expect.closeTo(50, 1),
  });
});

test('a jump back before a turn makes its cues due again', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  await walk.jumpTo(0, 100, 10);
  await walk.jumpTo(0, 40);
  await walk.walkTo(0, 100);
  expect(listCuedStreets(walk)).toEqual(['Street 1', 'Street 1']);
});

test('noisy fixes that are displaced along the route for 20 s are ignored', async () => {
  const walk = await startTestWalk(STRAIGHT_ROUTE, {
    addNoise: createGpsNoise('Open', 2),
  });
  await walk.walkTo(0, 50);
  await walk.jumpTo(0, 150, 20);
  expect(Math.abs(getProgressM(walk) - 50)).toBeLessThan(10);
});

test('noisy fixes that stay displaced are believed in the end', async () => {
  const walk = await startTestWalk(STRAIGHT_ROUTE, {
    addNoise: createGpsNoise('Open', 2),
  });
  await walk.jumpTo(0, 300, 50);
  expect(Math.abs(getProgressM(walk) - 300)).toBeLessThan(10);
});

test.each([1, 2, 3])(
  'a walker who goes straight on until told gets the turn in noise seed %i',
  async seed => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE, {
      addNoise: createGpsNoise('Open', seed),
    });
    await walk.walkTo(0, 108);
    expect(listCuedStreets(walk)).toEqual(['Street 1']);
  }
);

test('a short cut in noisy fixes is followed as soon as it rejoins the route', async () => {
  const route = drawRoute([0, 0], [0, 150], [60, 150], [60, -200]);
  const walk = await startTestWalk(route, {
    addNoise: createGpsNoise('Open', 3),
  });
  await walk.walkTo(0, 40);
  await walk.walkTo(60, 40);
  expect(walk.getState()).toMatchObject({
    state: 'guiding',
    session: { currentStep: 2 },
  });
});
