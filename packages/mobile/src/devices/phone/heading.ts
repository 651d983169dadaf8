// The compass, over react-native-compass-heading. Both platforms report magnetic north.
import { normalizeBearing } from '@noonward/shared';
import CompassHeading from 'react-native-compass-heading';
import type { HeadingSource } from '../sensors';

const MIN_CHANGE_DEG = 3;

/** The library's export is untyped. */
interface CompassModule {
  start: (
    minChangeDeg: number,
    listener: (reading: { heading: number; accuracy: number }) => void
  ) => Promise<unknown>;
  stop: () => Promise<void>;
}

export function createPhoneHeading(): HeadingSource {
  const compass = CompassHeading as CompassModule;
  return {
    watchCompass: listener => {
      compass
        .start(MIN_CHANGE_DEG, ({ heading, accuracy }) => {
          // Negative means an invalid reading on iOS; zero means unknown on Android.
          if (accuracy < 0) return;
          listener({
            magneticDeg: normalizeBearing(heading),
            accuracyDeg: accuracy === 0 ? null : accuracy,
          });
        })
        .catch(console.warn);
      return () => {
        compass.stop().catch(console.warn);
      };
    },
  };
}
