// The simulated wearable's object sensor.
import type { Clock } from '../../src/devices/clock';
import type { WearableStore } from './wearableState';

const REPORT_INTERVAL_MS = 500;
const PLACEMENT_DURATION_MS = 3000;

interface Obstacle {
  /** Clockwise from the direction that the body faces. */
  bearingDeg: number;
  distanceM: number;
}

export interface ObjectSensor {
  /** One detection. */
  reportObstacle: (obstacle: Obstacle) => void;
  /** Keeps `obstacle` in range for a few seconds, so it is detected repeatedly. */
  placeObstacle: (obstacle: Obstacle) => void;
}

export function createObjectSensor(
  store: WearableStore,
  clock: Clock,
  onDetection: (obstacle: Obstacle) => void
): ObjectSensor {
  function reportObstacle(obstacle: Obstacle): void {
    const { isPoweredOn, isObjectSensorWorking, settings } = store.getState();
    const isDetecting =
      isPoweredOn && isObjectSensorWorking && settings.objectAlerts;
    if (isDetecting && obstacle.distanceM <= settings.objectAlertDistanceM)
      onDetection(obstacle);
  }

  return {
    reportObstacle,
    placeObstacle: obstacle => {
      for (
        let delayMs = 0;
        delayMs < PLACEMENT_DURATION_MS;
        delayMs += REPORT_INTERVAL_MS
      ) {
        clock.startTimeout(() => reportObstacle(obstacle), delayMs);
      }
    },
  };
}
