// Searches for places, nearest first when the walker's position is known.
import type { Place } from '@noonward/shared';
import type { Devices } from '../devices';
import { waitForDelay } from '../devices/clock';
import type { MapsService } from '../services/maps';
import type { LocatorDependencies } from '../position/locateWalker';

// Indoors a fix may never come, and search works without one.
const FIX_WAIT_MS = 3000;

interface SearchDependencies extends LocatorDependencies {
  devices: Pick<Devices, 'clock'>;
  maps: Pick<MapsService, 'geocode'>;
}

export async function searchPlaces(
  { devices, maps, permissions, position }: SearchDependencies,
  text: string
): Promise<Place[]> {
  if (!(await permissions.ensurePermission('location')))
    return maps.geocode(text);
  const fix = await Promise.race([
    position.waitForFix(),
    waitForDelay(devices.clock, FIX_WAIT_MS),
  ]);
  return maps.geocode(text, fix ?? undefined);
}
