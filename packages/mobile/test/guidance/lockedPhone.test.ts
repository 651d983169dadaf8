// Guidance with the screen locked, and after the app is killed.
import { LIBRARY } from '../support/fixedMaps';
import { drawRoute, RIGHT_TURN_ROUTE } from './drawnRoute';
import {
  createTestGuidance,
  createTestWalker,
  startTestWalk,
} from './testWalk';

async function startPocketedWalk(route = RIGHT_TURN_ROUTE) {
  const walk = await startTestWalk(route);
  walk.store.setState({ isInPocket: true });
  return walk;
}

async function restartApp({ storedItems }, phoneState) {
  const app = await createTestGuidance({ storedItems, phoneState });
  return { ...app, ...createTestWalker(app) };
}

async function resumeWalk(walk) {
  walk.guidance.resumeStoredWalk();
  await walk.clock.advanceTime(0);
}

function getLeases({ fixes, store }) {
  return {
    isWatchingLocation: fixes.getListenerCount() > 0,
    hasService: store.getState().notification !== null,
  };
}
const HELD = { isWatchingLocation: true, hasService: true };
const RELEASED = { isWatchingLocation: false, hasService: false };

describe('in the pocket', () => {
  test('the cues go on', async () => {
    const walk = await startPocketedWalk();
    await walk.walkTo(0, 100);
    expect(walk.findSpokenTexts(/turn right/)).toHaveLength(3);
  });

  test('the notification names the destination and offers Repeat and Stop', async () => {
    const walk = await startPocketedWalk();
    expect(walk.store.getState().notification).toEqual({
      title: 'Guiding you to Central Library',
      actions: ['repeat', 'stop'],
    });
  });

  test('Repeat on the notification speaks the instruction', async () => {
    const walk = await startPocketedWalk();
    walk.notificationActions.emit('repeat');
    await walk.standFor(1);
    expect(walk.getSpokenTexts()).toEqual([
      expect.stringContaining('in 100 metres, turn right'),
    ]);
  });

  test('Stop on the notification is spoken before the leases go', async () => {
    const walk = await startPocketedWalk();
    walk.notificationActions.emit('stop');
    await walk.clock.advanceTime(0);
    expect(walk.getSpokenTexts()).toEqual(['Guidance stopped.']);
    expect(getLeases(walk)).toEqual(HELD);
    await walk.standFor(1);
    expect(getLeases(walk)).toEqual(RELEASED);
  });

  test('the leases last until "arrived" has been said, through a phone call', async () => {
    const walk = await startPocketedWalk();
    walk.store.setState({ isInCall: true });
    await walk.jumpTo(195, 100, 60);
    walk.store.setState({ isInCall: false });
    await walk.standFor(2);
    expect(getLeases(walk)).toEqual(HELD);
    await walk.standFor(10);
    expect(walk.store.getState().utterances).toMatchObject([
      { text: expect.stringMatching(/^You have arrived/), result: 'finished' },
    ]);
    expect(getLeases(walk)).toEqual(RELEASED);
  });

  test('the leases go in the end even if "arrived" can never be said', async () => {
    const walk = await startPocketedWalk();
    walk.store.setState({ isInCall: true });
    await walk.jumpTo(195, 100, 601);
    expect(getLeases(walk)).toEqual(RELEASED);
  });

  test('a new walk replaces the old one without a gap in the leases', async () => {
    const walk = await startPocketedWalk();
    const stopService = jest.spyOn(
      walk.devices.foregroundService,
      'stopService'
    );
    walk.guidance.startGuidance(
      LIBRARY,
      drawRoute([0, 0], [0, 100], [-200, 100])
    );
    await walk.walkTo(0, 100);
    expect(walk.getHapticPatterns()).toEqual(['left']);
    expect(stopService).not.toHaveBeenCalled();
  });
});

describe('after a kill', () => {
  test('the walk is offered, and no sensor starts by itself', async () => {
    const walk = await restartApp(await startPocketedWalk());
    expect(walk.getState().resumablePlace).toEqual(LIBRARY);
    expect(getLeases(walk)).toEqual(RELEASED);
  });

  test('the walk resumes offline from where the walker now is', async () => {
    const walk = await restartApp(await startPocketedWalk());
    walk.setOnline(false);
    await resumeWalk(walk);
    await walk.jumpTo(60, 100, 15);
    expect(walk.getSpokenTexts().slice(-3)).toEqual([
      'Guidance resumed. Head east. Walk along Street 1.',
      expect.stringMatching(/^Next, in 140 metres/),
      expect.stringContaining('Rerouting is unavailable'),
    ]);
  });

  test('the walk resumes on the right leg of a U-shaped route', async () => {
    const killed = await startPocketedWalk(
      drawRoute([0, 0], [0, 200], [15, 200], [15, -100])
    );
    await killed.jumpTo(0, 200);
    await killed.walkTo(15, 200);
    await killed.walkTo(15, 60);
    const walk = await restartApp(killed);
    await resumeWalk(walk);
    await walk.jumpTo(3, 60);
    expect(walk.getState().session.currentStep).toBe(2);
  });

  test('a walk is not resumed without the location permission', async () => {
    const walk = await restartApp(await startPocketedWalk(), {
      permissions: { location: 'denied' },
    });
    await resumeWalk(walk);
    expect(walk.getState()).toMatchObject({
      session: null,
      resumablePlace: LIBRARY,
    });
  });

  test.each([
    ['stopped', walk => walk.guidance.stopGuidance()],
    ['finished', walk => walk.jumpTo(195, 100)],
    [
      'discarded',
      async walk => (await restartApp(walk)).guidance.discardStoredWalk(),
    ],
  ])('a %s walk is not offered', async (_, endWalk) => {
    const walk = await startPocketedWalk();
    await endWalk(walk);
    expect((await restartApp(walk)).getState().resumablePlace).toBeNull();
  });
});
