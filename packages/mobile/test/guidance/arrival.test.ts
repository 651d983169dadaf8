// Arrival and "Find the door".
import { LIBRARY } from '../support/fixedMaps';
import { CROSSING, drawRoute, STRAIGHT_ROUTE } from './drawnRoute';
import { startTestWalk } from './testWalk';

async function startArrivedWalk(route = STRAIGHT_ROUTE) {
  const walk = await startTestWalk(route);
  await walk.jumpTo(0, 586, 20);
  return walk;
}

async function findDoor(walk, ...jump) {
  walk.clearOutput();
  void walk.guidance.announceDoor();
  await walk.jumpTo(...jump);
  return walk.getSpokenTexts();
}

test('comes within 15 m of the destination, not before', async () => {
  const walk = await startTestWalk(STRAIGHT_ROUTE);
  await walk.jumpTo(0, 584, 5);
  expect(walk.getState().state).toBe('guiding');
  await walk.jumpTo(0, 586);
  expect(walk.getState()).toMatchObject({
    state: 'arrived',
    session: null,
    arrivedPlace: LIBRARY,
  });
});

test('does not come level with the destination but 20 m to its side', async () => {
  const walk = await startTestWalk(STRAIGHT_ROUTE);
  await walk.jumpTo(20, 600, 5);
  expect(walk.getState().state).toBe('guiding');
});

test('does not come on a poor fix', async () => {
  const walk = await startTestWalk(STRAIGHT_ROUTE);
  await walk.jumpTo(0, 600, 5, { accuracyM: 80 });
  expect(walk.getState().state).toBe('guiding');
});

test('is reported once', async () => {
  const walk = await startArrivedWalk();
  expect(walk.onArrival.mock.calls).toEqual([[LIBRARY]]);
});

test('gives the distance and direction left', async () => {
  const walk = await startTestWalk(STRAIGHT_ROUTE);
  walk.faceBearing(0);
  await walk.jumpTo(-10, 600);
  expect(walk.getSpokenTexts()).toEqual([
    "You have arrived. The main entrance of Central Library is 10 metres away, 3 o'clock.",
  ]);
});

test('gives a crossing that is still ahead', async () => {
  const walk = await startArrivedWalk(
    drawRoute([0, 0], [0, 588, CROSSING], [0, 600])
  );
  expect(walk.getSpokenTexts()).toEqual([
    expect.stringMatching(
      /^You have arrived.* Crossing still ahead: Park Road, signals with sound\.$/
    ),
  ]);
});

test('says where the place is from the end of a route that cannot reach it', async () => {
  const arrival = {
    endpoint: 'nearestPoint',
    placeName: 'The Mill',
    placeSide: 'left',
    placeDistanceM: 30,
  };
  const walk = await startArrivedWalk(drawRoute([0, 0], [0, 600, { arrival }]));
  expect(walk.getSpokenTexts()).toEqual([
    expect.stringMatching(
      /From there the place is .*30 metres.*on your left\.$/
    ),
  ]);
});

test('says when the route to the door is much longer than the straight line', async () => {
  const walk = await startArrivedWalk(
    drawRoute([0, 0], [0, 610], [12, 610], [12, 586])
  );
  expect(walk.getSpokenTexts()).toEqual([
    expect.stringMatching(
      /10 metres away, east\. By the route it is 60 metres\.$/
    ),
  ]);
});

describe('delayed by a phone call', () => {
  async function arriveInCall(moveOn) {
    const walk = await startTestWalk(STRAIGHT_ROUTE);
    walk.store.setState({ isInCall: true });
    await walk.jumpTo(0, 590);
    await moveOn(walk);
    walk.store.setState({ isInCall: false });
    await walk.clock.advanceTime(2000);
    return walk.getSpokenTexts();
  }

  test('gives the distance from where the walker now is', async () => {
    expect(await arriveInCall(walk => walk.walkTo(0, 640))).toEqual([
      expect.stringContaining('40 metres away'),
    ]);
  });

  test('gives no distance without a current fix', async () => {
    expect(await arriveInCall(walk => walk.clock.advanceTime(30_000))).toEqual([
      'You have arrived.',
    ]);
  });
});

test('optional speech stays off until a crossing that was still ahead is behind', async () => {
  const walk = await startArrivedWalk(
    drawRoute([0, 0], [0, 588, CROSSING], [0, 600])
  );
  walk.position.acquireSensors('background');
  await walk.walkTo(0, 592);
  expect(walk.guidance.isOptionalSpeechAllowed()).toBe(false);
  await walk.walkTo(0, 600);
  expect(walk.guidance.isOptionalSpeechAllowed()).toBe(true);
});

describe('Find the door', () => {
  test('works the distance and direction out afresh', async () => {
    const walk = await startArrivedWalk();
    expect(await findDoor(walk, 6, 600)).toEqual([
      'The main entrance of Central Library is 6 metres away, west.',
    ]);
  });

  test('gives no direction where it would be noise', async () => {
    const walk = await startArrivedWalk();
    expect(await findDoor(walk, 1, 600)).toEqual([
      'The main entrance of Central Library is within 3 metres.',
    ]);
  });

  test('drops a crossing that is now behind', async () => {
    const walk = await startArrivedWalk(
      drawRoute([0, 0], [0, 586, CROSSING], [0, 600])
    );
    expect(await findDoor(walk, 0, 598)).toEqual([
      expect.not.stringContaining('Crossing'),
    ]);
  });

  test('gives no direction from a poor fix', async () => {
    const walk = await startArrivedWalk();
    expect(await findDoor(walk, 6, 600, 1, { accuracyM: 80 })).toEqual([
      expect.stringMatching(/^The GPS signal is too weak/),
    ]);
  });

  test('stops the sensors again once it has spoken', async () => {
    const walk = await startArrivedWalk();
    await findDoor(walk, 6, 600, 10);
    expect(walk.fixes.getListenerCount()).toBe(0);
  });

  test('says nothing after the offer is dismissed', async () => {
    const walk = await startArrivedWalk();
    walk.guidance.dismissArrival();
    expect(await findDoor(walk, 6, 600)).toEqual([]);
  });
});
