// Starts, stores, resumes and ends walks, and holds the leases that keep one
// running with the screen locked.
import { INITIAL_GUIDANCE_STATE } from '../stores/guidance';
import { createActiveWalk, type ActiveWalk } from './activeWalk';
import { announceDoor } from './doorAnnouncer';
import { isCrossingLeft } from './engine/arrival';
import { isOptionalSpeechAllowed } from './engine/dueAnnouncements';
import type { Walk, WalkPlan } from './engine/walk';
import { getGuidanceSession, getGuidanceStatus } from './guidanceSession';
import { createStoredWalk } from './storedWalk';
import type { GuidanceDependencies, GuidanceRunner } from './types';

const STOP_SPEECH_KEY = 'guidanceStopped';
const STOP_SPEECH_TIMEOUT_MS = 10_000;
// Outlasts a phone call, but a dead speech engine must not drain the battery.
const ARRIVAL_SPEECH_TIMEOUT_MS = 600_000;

interface Run extends ActiveWalk {
  cleanups: (() => void)[];
}

export function createGuidanceRunner(
  dependencies: GuidanceDependencies
): GuidanceRunner {
  const {
    background,
    devices,
    permissions,
    position,
    recordEvent,
    speech,
    stores,
  } = dependencies;
  const storedWalk = createStoredWalk(devices.storage);
  let run: Run | null = null;
  let resumablePlan: WalkPlan | null = null;
  let arrivedWalk: Walk | null = null;

  /** Closes the walk at once. The returned function releases its leases. */
  function closeRun(): () => void {
    const closed = run;
    run = null;
    closed?.closeWalk();
    return () => closed?.cleanups.forEach(cleanUp => cleanUp());
  }

  function endRun(): void {
    const releaseLeases = closeRun();
    releaseLeases();
  }

  function handleArrival(walk: Walk): void {
    arrivedWalk = walk;
    run?.cleanups.push(
      devices.clock.startTimeout(endRun, ARRIVAL_SPEECH_TIMEOUT_MS)
    );
    storedWalk.deleteWalk();
    stores.guidance.setState({
      state: 'arrived',
      session: null,
      arrivedPlace: walk.place,
    });
    recordEvent('guidance_arrived');
    dependencies.onArrival(walk.place);
  }

  function handleProgress(walk: Walk, previous: Walk): void {
    const { deviation, signal } = walk;
    storedWalk.saveWalk(walk);
    if (deviation.isOffRoute && !previous.deviation.isOffRoute)
      recordEvent('off_route');
    if (signal.warnedAtMs !== previous.signal.warnedAtMs)
      recordEvent('location_uncertain');
    stores.guidance.setState({
      ...INITIAL_GUIDANCE_STATE,
      state: getGuidanceStatus(walk),
      session: getGuidanceSession(walk),
    });
  }

  function handleChange(walk: Walk, previous: Walk): void {
    if (!walk.hasArrived) handleProgress(walk, previous);
    else if (!previous.hasArrived) handleArrival(walk);
    // The OS can suspend the app once the leases go, so they outlast the sentence.
    else if (!walk.notices.includes('arrived')) endRun();
  }

  function startRun(plan: WalkPlan): void {
    const releasePreviousLeases = closeRun();
    resumablePlan = null;
    arrivedWalk = null;
    speech.cancelSpeech(STOP_SPEECH_KEY);
    const cleanups = [
      position.acquireSensors('background'),
      background.acquireLease({
        title: `Guiding you to ${plan.place.name}`,
        actions: ['repeat', 'stop'],
      }),
    ];
    releasePreviousLeases();
    run = { ...createActiveWalk(dependencies, plan, handleChange), cleanups };
    recordEvent('guidance_started');
    const { fix } = stores.position.getState();
    run.dispatchInput(fix ? { type: 'fix', fix } : { type: 'tick' });
    // A refusal only hides Repeat and Stop from the lock screen.
    permissions.ensurePermission('notifications').catch(console.warn);
  }

  function stopGuidance(): void {
    if (!run) return;
    if (run.getWalk().hasArrived) return endRun();
    const releaseLeases = closeRun();
    storedWalk.deleteWalk();
    stores.guidance.setState({ state: 'stopped', session: null });
    recordEvent('guidance_stopped');
    void speech
      .enqueueUntilSpoken(
        { key: STOP_SPEECH_KEY, priority: 'status', text: 'Guidance stopped.' },
        STOP_SPEECH_TIMEOUT_MS
      )
      .then(releaseLeases);
  }

  function repeatInstruction(): void {
    run?.dispatchInput({ type: 'repeat' });
  }

  devices.foregroundService.watchActions(action => {
    if (action === 'repeat') repeatInstruction();
    else stopGuidance();
  });

  return {
    restoreState: async () => {
      const plan = await storedWalk.readWalk();
      if (!plan || run) return;
      resumablePlan = plan;
      stores.guidance.setState({ resumablePlace: plan.place });
    },
    startGuidance: (place, route) => startRun({ place, route }),
    stopGuidance,
    repeatInstruction,
    resumeStoredWalk: () => {
      // A one-time location permission ends with the process.
      permissions.ensurePermission('location').then(isGranted => {
        if (isGranted && resumablePlan) startRun(resumablePlan);
      }, console.warn);
    },
    discardStoredWalk: () => {
      if (!resumablePlan) return;
      resumablePlan = null;
      storedWalk.deleteWalk();
      stores.guidance.setState({ resumablePlace: null });
    },
    announceDoor: async () => {
      if (arrivedWalk) await announceDoor(dependencies, arrivedWalk);
    },
    dismissArrival: () => {
      if (!arrivedWalk) return;
      arrivedWalk = null;
      stores.guidance.setState({ state: 'idle', arrivedPlace: null });
    },
    isOptionalSpeechAllowed: () => {
      if (run) return isOptionalSpeechAllowed(run.getWalk());
      const { fix } = stores.position.getState();
      return !(arrivedWalk && fix && isCrossingLeft(arrivedWalk, fix));
    },
  };
}
