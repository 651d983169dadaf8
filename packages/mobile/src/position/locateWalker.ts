// Gets a current fix for something that the user asked for, or says why it cannot.
import type { Fix } from '../devices/sensors';
import type { PermissionsManager } from '../permissions/permissionsManager';
import type { PositionTracker } from './types';

const MESSAGES = {
  permission:
    'Noonward needs your precise location. Allow it in the phone settings.',
  timeout: 'No GPS signal. Move away from buildings and try again.',
};

/** Its message is a sentence that the app can speak. */
export class LocationError extends Error {
  readonly reason: keyof typeof MESSAGES;

  constructor(reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
    this.name = 'LocationError';
    this.reason = reason;
  }
}

export interface LocatorDependencies {
  permissions: Pick<PermissionsManager, 'ensurePermission'>;
  position: PositionTracker;
}

/** Prompts for the permission if needed. Rejects with a LocationError. */
export async function locateWalker({
  permissions,
  position,
}: LocatorDependencies): Promise<Fix> {
  if (!(await permissions.ensurePermission('location')))
    throw new LocationError('permission');
  const fix = await position.waitForFix();
  if (!fix) throw new LocationError('timeout');
  return fix;
}
