// Speaks the wearable's object events: fresh ones only, nearest first, and a
// repeat only when the object has come closer.
import { getTurnAngle } from '@noonward/shared';
import type { Devices } from '../../devices';
import type { PositionTracker } from '../../position/types';
import type { SpeechQueue } from '../../speech/types';
import type { Stores } from '../../stores';
import { MAX_EVENT_AGE_MS, type ObjectEvent } from '../link/notifications';
import { describeObject } from './objectWording';

const SPEECH_KEY = 'objectAlert';
const SAME_DIRECTION_DEG = 30;
const SAME_DISTANCE_M = 0.5;
// An object that goes unreported for this long counts as new when it returns.
const MERGE_WINDOW_MS = 3000;

interface ObjectAlertDependencies {
  devices: Pick<Devices, 'clock'>;
  stores: Pick<Stores, 'settings' | 'wearable'>;
  position: Pick<PositionTracker, 'getHeading'>;
  speech: SpeechQueue;
}

function isSameDirection(first: ObjectEvent, second: ObjectEvent): boolean {
  const angleDeg = getTurnAngle(first.bearingDeg, second.bearingDeg);
  return Math.abs(angleDeg) < SAME_DIRECTION_DEG;
}

function isCloser(event: ObjectEvent, reference: ObjectEvent): boolean {
  return event.distanceM <= reference.distanceM - SAME_DISTANCE_M;
}

function isRepeatOf(announced: ObjectEvent, event: ObjectEvent): boolean {
  return isSameDirection(announced, event) && !isCloser(event, announced);
}

/** An object that approaches does not cut off its own alert, or none would finish. */
function shouldPreempt(playing: ObjectEvent, event: ObjectEvent): boolean {
  return !isSameDirection(playing, event) && isCloser(event, playing);
}

/** A farther event does not keep `announced` alive, so it is not masked for good. */
function refreshAnnounced(
  announced: ObjectEvent,
  event: ObjectEvent
): ObjectEvent {
  const isSameObject =
    isRepeatOf(announced, event) && !isCloser(announced, event);
  return isSameObject ? { ...announced, timeMs: event.timeMs } : announced;
}

export function createObjectAlerts({
  devices,
  stores,
  position,
  speech,
}: ObjectAlertDependencies): (event: ObjectEvent) => void {
  let recentEvents: ObjectEvent[] = [];
  let announcedEvents: ObjectEvent[] = [];
  let lastStartedEvent: ObjectEvent | undefined;

  function dropOlderThan(
    events: ObjectEvent[],
    maxAgeMs: number
  ): ObjectEvent[] {
    const oldestMs = devices.clock.getTimeMs() - maxAgeMs;
    return events.filter(({ timeMs }) => timeMs >= oldestMs);
  }

  function findNearestUnannounced(): ObjectEvent | undefined {
    return dropOlderThan(recentEvents, MAX_EVENT_AGE_MS)
      .filter(
        event =>
          !announcedEvents.some(announced => isRepeatOf(announced, event))
      )
      .sort(
        (first, second) =>
          first.distanceM - second.distanceM || second.timeMs - first.timeMs
      )
      .at(0);
  }

  function describeEvent(event: ObjectEvent): string {
    const heading = position.getHeading();
    const bodyHeadingDeg =
      heading?.source === 'wearable' ? heading.trueDeg : null;
    return describeObject(
      event,
      bodyHeadingDeg,
      stores.settings.getState().settings
    );
  }

  /** The event is chosen when its turn comes, and counts only once it is heard. */
  async function speakNearest(): Promise<void> {
    let chosen: ObjectEvent | undefined;
    const outcome = await speech.enqueueSpeech({
      priority: 'obstacle',
      key: SPEECH_KEY,
      text: () => {
        chosen = findNearestUnannounced();
        lastStartedEvent = chosen;
        return chosen ? describeEvent(chosen) : null;
      },
    });
    if (outcome !== 'spoken' || !chosen) return;
    announcedEvents.push({ ...chosen, timeMs: devices.clock.getTimeMs() });
    if (findNearestUnannounced()) void speakNearest();
  }

  return event => {
    const settings = stores.wearable.getState().pairing?.settings;
    if (
      !settings?.objectAlerts ||
      event.distanceM > settings.objectAlertDistanceM
    )
      return;
    recentEvents = dropOlderThan([...recentEvents, event], MAX_EVENT_AGE_MS);
    if (!recentEvents.includes(event)) return;
    announcedEvents = dropOlderThan(announcedEvents, MERGE_WINDOW_MS).map(
      announced => refreshAnnounced(announced, event)
    );
    // Enqueueing cuts off other speech, so a repeat must not get that far.
    const nearest = findNearestUnannounced();
    if (!nearest) return;
    if (lastStartedEvent && shouldPreempt(lastStartedEvent, nearest))
      speech.cancelSpeech(SPEECH_KEY);
    void speakNearest();
  };
}
