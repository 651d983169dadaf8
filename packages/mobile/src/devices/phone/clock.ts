// The clock on native timers, because Android suspends JS timers in the background.
import { Platform } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import type { Clock } from '../clock';

export function createPhoneClock(): Clock {
  return {
    getTimeMs: () => Date.now(),
    startTimeout: (callback, delayMs) => {
      const timeoutId = BackgroundTimer.setTimeout(callback, delayMs);
      return () => BackgroundTimer.clearTimeout(timeoutId);
    },
    startInterval: (callback, intervalMs) => {
      const intervalId = BackgroundTimer.setInterval(callback, intervalMs);
      return () => BackgroundTimer.clearInterval(intervalId);
    },
  };
}

/** Android's native timers also stall once the CPU sleeps. Idempotent. */
export function setWakeLock(isHeld: boolean): void {
  if (Platform.OS !== 'android') return;
  if (isHeld) BackgroundTimer.start();
  else BackgroundTimer.stop();
}
