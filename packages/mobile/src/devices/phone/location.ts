// Location fixes, over react-native-geolocation-service.
import { Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type { CancelTimer, Clock } from '../clock';
import type { Fix, LocationSource } from '../sensors';
import { setWakeLock } from './clock';

const RESTART_DELAY_MS = 3000;

// The library's defaults are a coarse fix every 100 m.
const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'bestForNavigation' },
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
};

/** An unknown value is negative. On Android that relies on the library's patch. */
function toKnownValue(value: number | null): number | null {
  return value === null || value < 0 ? null : value;
}

function toFix({ coords, timestamp }: GeoPosition): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    speedMps: toKnownValue(coords.speed),
    courseDeg: toKnownValue(coords.heading),
    timeMs: timestamp,
  };
}

export function createPhoneLocation(clock: Clock): LocationSource {
  // Android's "turn on location" dialog pauses the app, which restarts the watch.
  // Showing it for every watch would trap a user who declines.
  let isFirstWatch = true;

  return {
    watchFixes: listener => {
      let cancelRestart: CancelTimer | null = null;
      let watchId = startWatch();

      function startWatch(): number {
        const options = { ...WATCH_OPTIONS, showLocationDialog: isFirstWatch };
        isFirstWatch = false;
        // A timer has to notice when the fixes stop.
        setWakeLock(true);
        return Geolocation.watchPosition(
          handlePosition,
          scheduleRestart,
          options
        );
      }

      function handlePosition(position: GeoPosition): void {
        cancelRestart?.();
        // The library releases the wake lock when the activity is destroyed.
        setWakeLock(true);
        listener(toFix(position));
      }

      /** On Android, a watch that failed to start stays dead. iOS recovers by itself. */
      function scheduleRestart(): void {
        if (Platform.OS !== 'android') return;
        cancelRestart?.();
        cancelRestart = clock.startTimeout(() => {
          Geolocation.clearWatch(watchId);
          watchId = startWatch();
        }, RESTART_DELAY_MS);
      }

      return () => {
        cancelRestart?.();
        Geolocation.clearWatch(watchId);
        setWakeLock(false);
      };
    },
  };
}
