// Points of Interest auto-announce. It runs outside React, so it keeps speaking
// on any tab and with the screen locked.
import { joinSentences } from '@noonward/shared';
import type { PermissionsManager } from '../permissions/permissionsManager';
import type { PositionTracker } from '../position/types';
import { describeError } from '../services/apiError';
import type { BackgroundExecution } from '../services/backgroundExecution';
import type { MapsService } from '../services/maps';
import type { Stores } from '../stores';
import {
  getExploreAccess,
  hasAccessEndPassed,
  isEntitlementRefusal,
  type ExploreAccess,
} from './access';
import { createAreaCache } from './areaCache';
import {
  createPassingSpeaker,
  isWalkingFix,
  type PassingSpeakerDependencies,
} from './passingSpeaker';

const STATUS_KEY = 'autoAnnounceStatus';
// Long enough to outlast a phone call.
const STATUS_TIMEOUT_MS = 600_000;
const EXPIRY_CHECK_INTERVAL_MS = 30_000;
const ACCESS_LOSS_MESSAGES: Record<Exclude<ExploreAccess, 'active'>, string> = {
  guest: 'Points of Interest is off.',
  signInRequired: 'Points of Interest is off until you sign in again.',
  expired: 'Your Explore access has ended. Points of Interest is off.',
};

export interface PlaceAnnouncer {
  /** It stays off without an entitlement or the location permission. */
  setAutoAnnounce: (isOn: boolean) => Promise<void>;
}

interface PlaceAnnouncerDependencies extends PassingSpeakerDependencies {
  stores: Pick<
    Stores,
    'account' | 'explore' | 'guidance' | 'position' | 'settings'
  >;
  background: BackgroundExecution;
  maps: Pick<MapsService, 'placesNear'>;
  permissions: Pick<PermissionsManager, 'ensurePermission'>;
  position: PositionTracker;
  refreshProfile: () => Promise<void>;
}

export function createPlaceAnnouncer(
  dependencies: PlaceAnnouncerDependencies
): PlaceAnnouncer {
  const { devices, stores, background, maps, permissions, position, speech } =
    dependencies;
  const speaker = createPassingSpeaker(dependencies);
  let endSession: (() => void) | null = null;

  function announceStatus(text: string): Promise<unknown> {
    return speech.enqueueUntilSpoken(
      {
        text,
        priority: 'status',
        key: STATUS_KEY,
        isInterruptible: true,
      },
      STATUS_TIMEOUT_MS
    );
  }

  /** Follows the walker until the returned function is called. */
  function watchPassingPlaces(): () => void {
    let isActive = true;
    let isPaused = false;
    const cache = createAreaCache({
      clock: devices.clock,
      maps,
      onLoad: () => {
        if (isActive && isPaused)
          void announceStatus('Points of Interest is back.');
        isPaused = false;
      },
      onError: (error, isExhausted) => {
        if (!isActive) return;
        if (isEntitlementRefusal(error)) {
          stopWithMessage(ACCESS_LOSS_MESSAGES.expired);
          void dependencies.refreshProfile();
        } else if (isExhausted && !isPaused) {
          isPaused = true;
          void announceStatus(
            joinSentences('Points of Interest is paused', describeError(error))
          );
        }
      },
    });
    const stopWatching = position.watchFixes(fix => {
      if (!isWalkingFix(fix)) return;
      cache.updateArea(fix);
      speaker.offerPlaces(cache.getPlaces());
    });
    return () => {
      isActive = false;
      stopWatching();
    };
  }

  // A walker who stays inside the cached area makes no request that could be refused.
  function checkExpiry(): void {
    if (
      hasAccessEndPassed(stores.account.getState(), devices.clock.getTimeMs())
    )
      void dependencies.refreshProfile();
  }

  function startAnnouncing(): void {
    if (endSession || getExploreAccess(stores.account.getState()) !== 'active')
      return;
    const cleanups = [
      watchPassingPlaces(),
      devices.clock.startInterval(checkExpiry, EXPIRY_CHECK_INTERVAL_MS),
      position.acquireSensors('background'),
      background.acquireLease({
        title: 'Announcing places as you pass',
        actions: [],
      }),
      speaker.stopSpeaking,
    ];
    endSession = () => cleanups.forEach(cleanUp => cleanUp());
    stores.explore.setState({ isAutoAnnounceOn: true });
  }

  function stopAnnouncing(): void {
    endSession?.();
    endSession = null;
    stores.explore.setState({ isAutoAnnounceOn: false });
  }

  function stopWithMessage(text: string): void {
    // iOS suspends a locked app once its location watch ends, even mid-sentence.
    const releaseSensors = position.acquireSensors('background');
    stopAnnouncing();
    void announceStatus(text).then(releaseSensors);
  }

  stores.account.subscribe(account => {
    const access = getExploreAccess(account);
    if (endSession && access !== 'active')
      stopWithMessage(ACCESS_LOSS_MESSAGES[access]);
  });

  return {
    setAutoAnnounce: async isOn => {
      speech.cancelSpeech(STATUS_KEY);
      if (!isOn) stopAnnouncing();
      else if (await permissions.ensurePermission('location'))
        startAnnouncing();
    },
  };
}
