// Speaks the wearable's object events: fresh ones only, most urgent first, and
// a repeat only when the object has come closer.
import { getTurnAngle } from '@noonward/shared';
import type { Devices } from '../../devices';
import type { PositionTracker } from '../../position/types';
import type { SpeechPriority, SpeechQueue } from '../../speech/types';
import type { Stores } from '../../stores';
import { MAX_EVENT_AGE_MS, type ObjectEvent } from '../link/notifications';
import { describeObject } from './objectWording';

const SPEECH_KEY = 'objectAlert';
const SAME_DIRECTION_DEG = 30;
const SAME_DISTANCE_M = 0.5;
// An object that goes unreported for this long counts as new when it returns.
const MERGE_WINDOW_MS = 3000;
const SERIES_WINDOW_MS = 15_000;
// Half the width of a walker with a cane or a guide dog.
const PATH_HALF_WIDTH_M = 0.75;

interface ObjectAlertDependencies {
  devices: Pick<Devices, 'clock'>;
  stores: Pick<Stores, 'guidance' | 'settings' | 'wearable'>;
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

function isInPath({ bearingDeg, distanceM }: ObjectEvent): boolean {
  const lateralOffsetM = distanceM * Math.sin((bearingDeg * Math.PI) / 180);
  return Math.abs(lateralOffsetM) <= PATH_HALF_WIDTH_M;
}

/** Objects in the path come first, then the nearest, then the newest event. */
function compareUrgency(first: ObjectEvent, second: ObjectEvent): number {
  return (
    Number(isInPath(second)) - Number(isInPath(first)) ||
    first.distanceM - second.distanceM ||
    second.timeMs - first.timeMs
  );
}

function isRepeatOf(announced: ObjectEvent, event: ObjectEvent): boolean {
  return isSameDirection(announced, event) && !isCloser(event, announced);
}

/** An object that approaches does not cut off its own alert, or none would finish. */
function shouldPreempt(playing: ObjectEvent, event: ObjectEvent): boolean {
  return (
    isInPath(event) &&
    !isSameDirection(playing, event) &&
    isCloser(event, playing)
  );
}

/** A farther `event` does not renew `announced`, which would mask it indefinitely. */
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

  function findNextEvent(): ObjectEvent | undefined {
    return dropOlderThan(recentEvents, MAX_EVENT_AGE_MS)
      .filter(
        event =>
          !announcedEvents.some(announced => isRepeatOf(announced, event))
      )
      .sort(compareUrgency)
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

  /** A row of trees or parked cars must not cut off every turn and crossing cue. */
  function getPriority(event: ObjectEvent): SpeechPriority {
    const isInSeries =
      lastStartedEvent !== undefined &&
      event.timeMs - lastStartedEvent.timeMs < SERIES_WINDOW_MS;
    const isGuiding = stores.guidance.getState().session !== null;
    return isGuiding && isInSeries && !isInPath(event) ? 'status' : 'obstacle';
  }

  /** The event is chosen when its turn comes, and counts only once it is heard. */
  async function speakNextEvent(priority: SpeechPriority): Promise<void> {
    let selectedEvent: ObjectEvent | undefined;
    const outcome = await speech.enqueueSpeech({
      priority,
      key: SPEECH_KEY,
      text: () => {
        selectedEvent = findNextEvent();
        if (!selectedEvent) return null;
        lastStartedEvent = selectedEvent;
        return describeEvent(selectedEvent);
      },
    });
    if (outcome !== 'spoken' || !selectedEvent) return;
    announcedEvents.push({
      ...selectedEvent,
      timeMs: devices.clock.getTimeMs(),
    });
    const nextEvent = findNextEvent();
    if (nextEvent) void speakNextEvent(getPriority(nextEvent));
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
    const nextEvent = findNextEvent();
    if (!nextEvent) return;
    if (lastStartedEvent && shouldPreempt(lastStartedEvent, nextEvent))
      speech.cancelSpeech(SPEECH_KEY);
    void speakNextEvent(getPriority(nextEvent));
  };
}
