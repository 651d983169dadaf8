// Turns the walker's exact position into a place, for "Save where I am".
import { describeDistance, type Place } from '@noonward/shared';
import type { Devices } from '../devices';
import type { Fix } from '../devices/sensors';
import type { PermissionsManager } from '../permissions/permissionsManager';
import type { PositionTracker } from '../position/types';
import type { MapsService } from '../services/maps';
import type { Stores } from '../stores';
import type { AccountAnnouncer } from './announcer';

// A fix worse than this can be outside the neighbouring building.
const DOOR_ACCURACY_M = 20;

export interface CurrentPlaceDependencies {
  devices: Pick<Devices, 'dialogs' | 'random'>;
  stores: Pick<Stores, 'settings'>;
  maps: Pick<MapsService, 'reverse'>;
  permissions: Pick<PermissionsManager, 'ensurePermission'>;
  position: Pick<PositionTracker, 'waitForFix'>;
}

async function confirmAccuracy(
  { accuracyM }: Fix,
  { devices, stores }: CurrentPlaceDependencies
): Promise<boolean> {
  if (accuracyM !== null && accuracyM <= DOOR_ACCURACY_M) return true;
  const { units } = stores.settings.getState().settings;
  const problem =
    accuracyM === null
      ? 'The phone cannot tell how accurate your location is.'
      : `The saved spot could be ${describeDistance(accuracyM, units)} from where you are.`;
  return devices.dialogs.confirmAction({
    title: 'Location accuracy is poor',
    message: `${problem} It may improve if you wait a moment under open sky.`,
    confirmLabel: 'Save Anyway',
    cancelLabel: 'Cancel',
    isDestructive: false,
  });
}

/** Resolves null when there is no position, which it announces, or the user cancels. */
export async function captureCurrentPlace(
  dependencies: CurrentPlaceDependencies,
  { announceResult }: AccountAnnouncer
): Promise<Place | null> {
  const { devices, maps, permissions, position } = dependencies;
  if (!(await permissions.ensurePermission('location'))) {
    announceResult(
      'Saving where you are needs precise location. Allow it in the phone’s settings.'
    );
    return null;
  }
  const fix = await position.waitForFix();
  if (!fix) {
    announceResult(
      'Your location was not found, so nothing was saved. Try again under open sky.'
    );
    return null;
  }
  if (!(await confirmAccuracy(fix, dependencies))) return null;

  const { lat, lon } = fix;
  const nearby = await maps.reverse(fix).catch(() => null);
  // No map feature has this id, so a route ends at the position and not at a mapped door.
  const id = `position/${devices.random.createUuid()}`;
  return {
    id,
    providerId: id,
    name: nearby ? `Near ${nearby.address}` : 'Saved spot',
    address: nearby?.address ?? '',
    category: null,
    lat,
    lon,
  };
}
