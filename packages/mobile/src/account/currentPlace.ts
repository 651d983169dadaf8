// Turns the walker's exact position into a place, for "Save where I am".
import { describeDistance, type Place } from '@noonward/shared';
import type { Devices } from '../devices';
import type { Fix } from '../devices/sensors';
import {
  locateWalker,
  type LocatorDependencies,
} from '../position/locateWalker';
import type { MapsService } from '../services/maps';
import type { Stores } from '../stores';

// A fix worse than this can be outside the neighbouring building.
const DOOR_ACCURACY_M = 20;

export interface CurrentPlaceDependencies extends LocatorDependencies {
  devices: Pick<Devices, 'dialogs' | 'random'>;
  stores: Pick<Stores, 'settings'>;
  maps: Pick<MapsService, 'reverse'>;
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

/** Resolves null if the user cancels. Rejects with a LocationError. */
export async function captureCurrentPlace(
  dependencies: CurrentPlaceDependencies
): Promise<Place | null> {
  const { devices, maps } = dependencies;
  const fix = await locateWalker(dependencies);
  if (!(await confirmAccuracy(fix, dependencies))) return null;

  const { lat, lon } = fix;
  const nearby = await maps.reverse(fix).catch(() => null);
  // No map feature has this id, so a route ends at the position and not at a mapped door.
  const id = `position/${devices.random.createUuid()}`;
  return {
    id,
    providerId: id,
    name: nearby ? `Spot near ${nearby.address}` : 'Unnamed spot',
    address: nearby?.address ?? '',
    category: null,
    lat,
    lon,
  };
}
