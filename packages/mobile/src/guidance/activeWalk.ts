// Runs one walk: feeds events to the engine and carries out its cues and requests.
import { describeError } from '../services/apiError';
import { advanceWalk } from './engine/advanceWalk';
import { ANNOUNCEMENT_PRIORITIES, isStillDue } from './engine/dueAnnouncements';
import {
  createWalk,
  type WalkAnnouncement,
  type Conditions,
  type Cue,
  type Walk,
  type WalkInput,
  type WalkPlan,
} from './engine/walk';
import { createRerouteRequest } from './rerouteRequest';
import { describeAnnouncement } from './sentences/describeAnnouncement';
import type { GuidanceDependencies } from './types';

const SPEECH_KEY = 'guidance';
const TICK_INTERVAL_MS = 1000;

type ActiveWalkDependencies = Pick<
  GuidanceDependencies,
  'devices' | 'maps' | 'onHaptic' | 'position' | 'speech' | 'stores'
>;

export interface ActiveWalk {
  getWalk: () => Walk;
  dispatchInput: (input: WalkInput) => void;
  /** Silences the walk and ignores any later event or reply. */
  closeWalk: () => void;
}

export function createActiveWalk(
  { devices, maps, onHaptic, position, speech, stores }: ActiveWalkDependencies,
  plan: WalkPlan,
  onChange: (walk: Walk, previous: Walk) => void
): ActiveWalk {
  let walk = createWalk(plan, getConditions());
  let isClosed = false;

  function getConditions(): Conditions {
    const { settings } = stores.settings.getState();
    return {
      timeMs: devices.clock.getTimeMs(),
      heading: position.getHeading(),
      isOnline: stores.system.getState().isOnline,
      silenceMs: speech.getSilenceDurationMs(),
      speechRate: settings.speechRate,
      wording: settings,
    };
  }

  async function speakAnnouncement(
    announcement: WalkAnnouncement
  ): Promise<void> {
    speech.cancelSpeech(SPEECH_KEY);
    const outcome = await speech.enqueueSpeech({
      key: SPEECH_KEY,
      priority: ANNOUNCEMENT_PRIORITIES[announcement.kind],
      // Worded when its turn comes, so that its distance and direction are current.
      text: () =>
        isStillDue(walk, announcement)
          ? describeAnnouncement(
              { ...walk, conditions: getConditions() },
              announcement
            )
          : null,
    });
    dispatchInput({ type: 'speechEnded', announcement, outcome });
  }

  function playCue(cue: Cue): void {
    if (cue.channel === 'speech') {
      void speakAnnouncement(cue.announcement);
      return;
    }
    devices.haptics.playPattern(cue.pattern);
    onHaptic(cue.pattern);
  }

  function fetchRoute(): void {
    const { requestedAtMs } = walk.deviation;
    maps
      .route(
        createRerouteRequest(
          walk,
          stores.settings.getState().settings.avoidStairs
        )
      )
      .then(
        route => dispatchInput({ type: 'routeReceived', requestedAtMs, route }),
        (error: unknown) =>
          dispatchInput({
            type: 'rerouteFailed',
            requestedAtMs,
            reason: describeError(error),
          })
      );
  }

  function dispatchInput(input: WalkInput): void {
    if (isClosed) return;
    const previous = walk;
    const update = advanceWalk(previous, {
      ...input,
      conditions: getConditions(),
    });
    walk = update.walk;
    update.cues.forEach(playCue);
    if (walk.deviation.requestedAtMs !== previous.deviation.requestedAtMs)
      fetchRoute();
    onChange(walk, previous);
  }

  const dispatchTick = (): void => dispatchInput({ type: 'tick' });
  const subscriptions = [
    position.watchFixes(fix => dispatchInput({ type: 'fix', fix })),
    devices.clock.startInterval(dispatchTick, TICK_INTERVAL_MS),
    stores.system.subscribe(dispatchTick),
    // The aligned pulse has to come while the body is still turning.
    stores.position.subscribe(({ fix, heading }, previous) => {
      if (heading?.source === 'wearable' && fix === previous.fix)
        dispatchTick();
    }),
  ];

  return {
    getWalk: () => walk,
    dispatchInput,
    closeWalk: () => {
      isClosed = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      speech.cancelSpeech(SPEECH_KEY);
    },
  };
}
