// The off-route rule, rerouting, and guidance without a connection.
import { movePoint } from '@noonward/shared';
import { createGpsNoise } from '../../dev/walker/gpsNoise';
import { ApiError } from '../../src/services/apiError';
import { getPointFromStart, LIBRARY } from '../support/fixedMaps';
import { drawRoute, RIGHT_TURN_ROUTE } from './drawnRoute';
import {
  createTestGuidance,
  createTestWalker,
  startTestWalk,
} from './testWalk';

const NEW_ROUTE = drawRoute(
  [-40, 20, { street: 'New Street' }],
  [-40, 160],
  [200, 160],
  [200, 100]
);
const SERVER_ERROR = new ApiError(
  'unavailable',
  'The server is not responding.'
);

async function startStrayedWalk(options) {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE, options);
  await walk.jumpTo(0, 20);
  await walk.jumpTo(-40, 20, 2);
  return walk;
}

describe('the rule', () => {
  test.each([
    [
      '26 m away twice',
      [
        [26, 30],
        [26, 30],
      ],
      'rerouting',
    ],
    [
      '24 m away twice',
      [
        [24, 5],
        [24, 5],
      ],
      'guiding',
    ],
    ['40 m away once', [[40, 5]], 'guiding'],
    [
      '40 m away at an accuracy of 31 m',
      [
        [40, 31],
        [40, 31],
      ],
      'guiding',
    ],
    [
      '40 m away around a near fix',
      [
        [40, 5],
        [0, 5],
        [40, 5],
      ],
      'guiding',
    ],
    [
      '40 m away around an inaccurate fix',
      [
        [40, 5],
        [40, 31],
        [40, 5],
      ],
      'guiding',
    ],
  ])('%s', async (_, fixes, expectedState) => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    for (const [westM, accuracyM] of fixes)
      await walk.jumpTo(-westM, 20, 1, { accuracyM });
    expect(walk.getState().state).toBe(expectedState);
  });

  test('a fix that is delivered twice counts once', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    await walk.jumpTo(-40, 20, 2, { timeMs: walk.clock.getTimeMs() });
    expect(walk.getState().state).toBe('guiding');
  });

  test('a reroute is requested at most once every 15 s', async () => {
    const walk = await startStrayedWalk();
    walk.routeRequests[0].reject(SERVER_ERROR);
    await walk.standFor(13);
    expect(walk.routeRequests).toHaveLength(1);
    await walk.standFor(2);
    expect(walk.routeRequests).toHaveLength(2);
  });
});

describe('rerouting', () => {
  test('asks from the fix, with the preferences and the last position on the route', async () => {
    const walk = await startStrayedWalk({ settings: { avoidStairs: true } });
    expect(walk.routeRequests[0].request).toMatchObject({
      from: { ...getPointFromStart(-40, 20), accuracyM: 3 },
      to: { providerId: LIBRARY.providerId },
      avoidStairs: true,
      previous: {
        lat: expect.closeTo(getPointFromStart(0, 20).lat, 6),
        bearingDeg: 0,
      },
    });
  });

  test('keeps the old route until the new one has come', async () => {
    const walk = await startStrayedWalk();
    expect(walk.getState().session.route).toBe(RIGHT_TURN_ROUTE);
    walk.routeRequests[0].resolve(NEW_ROUTE);
    await walk.standFor(1);
    expect(walk.getState()).toMatchObject({
      state: 'guiding',
      session: { route: NEW_ROUTE },
    });
  });

  test('says "Off route" whole, then how to set off on the new route', async () => {
    const walk = await startStrayedWalk();
    walk.routeRequests[0].resolve(NEW_ROUTE);
    await walk.standFor(15);
    expect(walk.store.getState().utterances).toMatchObject([
      { text: 'Off route. Finding a new route.', result: 'finished' },
      { text: 'New route. Head north. Walk along New Street.' },
      { text: expect.stringMatching(/^Next, in 140 metres/) },
    ]);
  });

  test('uses the first reply for a walker who has walked straight away from the route', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    await walk.walkTo(0, -28);
    walk.routeRequests[0].resolve(NEW_ROUTE);
    await walk.clock.advanceTime(0);
    expect(walk.getState().session.route).toBe(NEW_ROUTE);
  });

  test('gives no turn cue while off route', async () => {
    const walk = await startStrayedWalk();
    await walk.walkTo(-40, 110);
    expect(walk.findSpokenTexts(/turn right/i)).toEqual([]);
  });

  test('goes back to the old route when the fixes do, and drops the reply', async () => {
    const walk = await startStrayedWalk();
    await walk.jumpTo(0, 20, 2);
    walk.routeRequests[0].resolve(NEW_ROUTE);
    await walk.standFor(5);
    expect(walk.getState().session.route).toBe(RIGHT_TURN_ROUTE);
    expect(walk.getSpokenTexts()[1]).toMatch(/^Back on route/);
  });

  test('goes back to the old route even after the new one has come', async () => {
    const walk = await startStrayedWalk();
    walk.routeRequests[0].resolve(NEW_ROUTE);
    await walk.standFor(20);
    await walk.jumpTo(0, 30, 2);
    expect(walk.getState()).toMatchObject({
      state: 'guiding',
      session: { route: RIGHT_TURN_ROUTE },
    });
    expect(walk.routeRequests).toHaveLength(1);
  });

  test.each([
    ['Stop', walk => walk.guidance.stopGuidance(), 'stopped'],
    ['arrival', walk => walk.jumpTo(195, 100, 2), 'arrived'],
  ])('drops a reply that comes after %s', async (_, endWalk, state) => {
    const walk = await startStrayedWalk();
    await endWalk(walk);
    walk.routeRequests[0].resolve(NEW_ROUTE);
    await walk.standFor(20);
    expect(walk.getState()).toMatchObject({ state, session: null });
    expect(walk.findSpokenTexts(/^New route/)).toEqual([]);
  });

  test('names a server fault once, with the way back to the route', async () => {
    const walk = await startStrayedWalk();
    for (let attempt = 0; attempt < 3; attempt++) {
      walk.routeRequests[attempt].reject(SERVER_ERROR);
      await walk.standFor(16);
    }
    expect(walk.getSpokenTexts().slice(1)).toEqual([
      'Rerouting is unavailable. The server is not responding. The route is 40 metres away, east. Roads in between are unknown.',
    ]);
  });
});

describe('in town noise', () => {
  const ACCURATE = { accuracyM: 10 };

  /** Walks on along the route while the fixes are displaced 40 m to the west. */
  async function startDisplacedWalk() {
    const addTownNoise = createGpsNoise('Town', 1);
    let displacementM = 0;
    const addNoise = truth => ({
      ...addTownNoise({ ...truth, ...movePoint(truth, displacementM, 270) }),
      ...ACCURATE,
    });
    const walk = await startTestWalk(RIGHT_TURN_ROUTE, { addNoise });
    await walk.walkTo(0, 30);
    displacementM = 40;
    await walk.walkTo(0, 35);
    return walk;
  }

  async function answerLastRequest(walk) {
    walk.routeRequests.at(-1).resolve(NEW_ROUTE);
    await walk.clock.advanceTime(0);
    return walk.getState().session.route;
  }

  test('a route from displaced fixes is not used while the course follows the old one', async () => {
    expect(await answerLastRequest(await startDisplacedWalk())).toBe(
      RIGHT_TURN_ROUTE
    );
  });

  test('a new route is used once the fixes have stayed away for 30 s', async () => {
    const walk = await startDisplacedWalk();
    await answerLastRequest(walk);
    await walk.walkTo(0, 66);
    expect(await answerLastRequest(walk)).toBe(NEW_ROUTE);
  });

  test.each([1, 2, 3])(
    'a walker who really turns off gets the first new route in seed %i',
    async seed => {
      const walk = await startTestWalk(RIGHT_TURN_ROUTE, {
        addNoise: createGpsNoise('Town', seed),
      });
      await walk.walkTo(0, 30, ACCURATE);
      for (let westM = 1; walk.routeRequests.length === 0; westM++)
        await walk.walkTo(-westM, 30, ACCURATE);
      expect(await answerLastRequest(walk)).toBe(NEW_ROUTE);
    }
  );
});

describe('without a connection', () => {
  const OFFLINE_TEXT =
    'No connection. Rerouting is unavailable. Guidance continues.';

  test('the loss is said at once', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    walk.setOnline(false);
    await walk.clock.advanceTime(0);
    expect(walk.getSpokenTexts()).toEqual([OFFLINE_TEXT]);
  });

  test('a walk that starts offline is told so', async () => {
    const app = await createTestGuidance();
    app.setOnline(false);
    app.guidance.startGuidance(LIBRARY, RIGHT_TURN_ROUTE);
    await createTestWalker(app).standFor(15);
    expect(app.getSpokenTexts()).toContain(OFFLINE_TEXT);
  });

  test('off route gives the distance and direction of the route, and no turns', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    walk.setOnline(false);
    await walk.standFor(5);
    await walk.jumpTo(-40, 90, 20);
    expect(walk.getSpokenTexts().slice(1)).toEqual([
      'Off route.',
      'Rerouting is unavailable. No connection. The route is 40 metres away, east. Roads in between are unknown.',
    ]);
    expect(walk.routeRequests).toEqual([]);
  });

  test('the way back is given again to a walker who moves further away', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    walk.setOnline(false);
    await walk.jumpTo(-40, 20, 20);
    await walk.walkTo(-67, 20);
    expect(walk.getSpokenTexts().at(-1)).toContain(
      "The route is 65 metres away, 6 o'clock."
    );
  });

  test('a reroute is requested as soon as the connection is back', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    walk.setOnline(false);
    await walk.jumpTo(-40, 20, 5);
    walk.setOnline(true);
    expect(walk.routeRequests).toHaveLength(1);
  });
});
