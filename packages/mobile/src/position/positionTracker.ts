// Owns the one location watch and the compass, and runs them only while leased.
import { getDistanceM, type Point } from '@noonward/shared';
import { shallow } from 'zustand/vanilla/shallow';
import type { Devices } from '../devices';
import { createEmitter, type Unsubscribe } from '../devices/emitter';
import type { Fix } from '../devices/sensors';
import type { Stores } from '../stores';
import type { Heading } from '../stores/position';
import { getDeclinationDeg } from './declination';
import { createFixFilter } from './fixFilter';
import { FIX_TIMEOUT_MS } from './fixQuality';
import { chooseHeading, getFreshValue, type HeadingInputs } from './heading';
import type { PositionTracker, SensorScope } from './types';

const EXPIRY_CHECK_INTERVAL_MS = 1000;
const DECLINATION_RANGE_M = 10_000;

interface PositionDependencies {
  devices: Pick<Devices, 'clock' | 'heading' | 'lifecycle' | 'location'>;
  stores: Pick<Stores, 'position' | 'system'>;
}

/** Returns a setter that keeps one subscription open while it is enabled. */
function createSubscriptionToggle(
  subscribe: () => Unsubscribe
): (isEnabled: boolean) => void {
  let unsubscribe: Unsubscribe | null = null;
  let wasEnabled = false;
  return isEnabled => {
    if (isEnabled === wasEnabled) return;
    wasEnabled = isEnabled;
    unsubscribe?.();
    unsubscribe = isEnabled ? subscribe() : null;
  };
}

export function createPositionTracker({
  devices,
  stores,
}: PositionDependencies): PositionTracker {
  const { clock, lifecycle } = devices;
  const fixes = createEmitter<Fix>();
  const leases = new Set<{ scope: SensorScope }>();
  const inputs: HeadingInputs = {
    wearableMagneticDeg: null,
    compass: null,
    fix: null,
    declinationDeg: 0,
  };
  let declinationOrigin: Point | null = null;

  function getCurrentFix(): Fix | null {
    return getFreshValue(inputs.fix, clock.getTimeMs(), FIX_TIMEOUT_MS);
  }

  function getHeading(): Heading {
    return chooseHeading(inputs, clock.getTimeMs());
  }

  function publishPosition(): void {
    const previous = stores.position.getState();
    const fix = getCurrentFix();
    const heading = getHeading();
    if (fix !== previous.fix || !shallow(heading, previous.heading)) {
      stores.position.setState({ fix, heading });
    }
  }

  function acceptFix(fix: Fix): void {
    const receivedMs = clock.getTimeMs();
    if (
      !declinationOrigin ||
      getDistanceM(declinationOrigin, fix) > DECLINATION_RANGE_M
    ) {
      declinationOrigin = fix;
      inputs.declinationDeg = getDeclinationDeg(fix, receivedMs);
    }
    inputs.fix = { value: fix, receivedMs };
    publishPosition();
    fixes.emit(fix);
  }

  const setLocationEnabled = createSubscriptionToggle(() => {
    const isNewFix = createFixFilter();
    const cancelExpiryCheck = clock.startInterval(
      publishPosition,
      EXPIRY_CHECK_INTERVAL_MS
    );
    const stopWatch = devices.location.watchFixes(fix => {
      if (isNewFix(fix, clock.getTimeMs())) acceptFix(fix);
    });
    return () => {
      cancelExpiryCheck();
      stopWatch();
      inputs.fix = null;
    };
  });

  const setCompassEnabled = createSubscriptionToggle(() => {
    const stopWatch = devices.heading.watchCompass(reading => {
      inputs.compass = reading;
      publishPosition();
    });
    return () => {
      stopWatch();
      inputs.compass = null;
    };
  });

  // A watch that starts without permission never delivers on Android, and the
  // compass prompts for the permission on iOS.
  function updateSensors(): void {
    const isActive = lifecycle.isActive();
    const isEnabled =
      stores.system.getState().permissions.location === 'granted' &&
      [...leases].some(({ scope }) => isActive || scope === 'background');
    setLocationEnabled(isEnabled);
    setCompassEnabled(isEnabled && isActive);
    publishPosition();
  }

  function acquireSensors(scope: SensorScope): () => void {
    const lease = { scope };
    leases.add(lease);
    updateSensors();
    return () => {
      if (leases.delete(lease)) updateSensors();
    };
  }

  async function waitForFix(): Promise<Fix | null> {
    const currentFix = getCurrentFix();
    if (currentFix) return currentFix;
    const { location } = stores.system.getState().permissions;
    if (location === 'denied' || location === 'approximate') return null;

    const cleanups: (() => void)[] = [];
    const fix = await new Promise<Fix | null>(resolve => {
      cleanups.push(
        fixes.subscribe(resolve),
        clock.startTimeout(() => resolve(null), FIX_TIMEOUT_MS),
        acquireSensors('background')
      );
    });
    cleanups.forEach(cleanUp => cleanUp());
    return fix;
  }

  stores.system.subscribe(updateSensors);
  lifecycle.watchActive(updateSensors);

  return {
    acquireSensors,
    watchFixes: fixes.subscribe,
    waitForFix,
    getHeading,
    setWearableHeading: magneticDeg => {
      inputs.wearableMagneticDeg =
        magneticDeg === null
          ? null
          : { value: magneticDeg, receivedMs: clock.getTimeMs() };
      publishPosition();
    },
  };
}
