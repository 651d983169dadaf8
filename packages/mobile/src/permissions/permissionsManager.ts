// Requests permissions and keeps their status in the system store.
import { z } from 'zod';
import type { Devices } from '../devices';
import type { PermissionName, PermissionStatus } from '../devices/system';
import { createStoredValue } from '../services/storedValue';
import type { Stores } from '../stores';

const PERMISSION_NAMES = [
  'location',
  'microphone',
  'bluetooth',
  'notifications',
] as const;

export interface PermissionsManager {
  restoreState: () => Promise<void>;
  /** Prompts if the user has not decided yet. Resolves whether it is granted. */
  ensurePermission: (name: PermissionName) => Promise<boolean>;
}

interface PermissionsDependencies {
  devices: Pick<Devices, 'lifecycle' | 'permissions' | 'storage'>;
  stores: Pick<Stores, 'system'>;
}

export function createPermissionsManager({
  devices,
  stores,
}: PermissionsDependencies): PermissionsManager {
  // Android reports a refusal as 'undetermined' afterwards, so refusals are stored.
  const storedRefusals = createStoredValue(
    devices.storage,
    'refusedPermissions',
    z.enum(PERMISSION_NAMES).array()
  );
  let refusedNames = new Set<PermissionName>();

  function publishStatus(name: PermissionName, status: PermissionStatus): void {
    stores.system.setState(({ permissions }) => ({
      permissions: { ...permissions, [name]: status },
    }));
    const isRefused = status === 'denied';
    if (isRefused === refusedNames.has(name)) return;
    if (isRefused) refusedNames.add(name);
    else refusedNames.delete(name);
    // If the write fails, the user is only prompted again after a restart.
    storedRefusals.writeValue([...refusedNames]).catch(() => {});
  }

  async function refreshStatus(
    name: PermissionName
  ): Promise<PermissionStatus> {
    const reported = await devices.permissions.checkPermission(name);
    const status =
      reported === 'undetermined' && refusedNames.has(name)
        ? 'denied'
        : reported;
    publishStatus(name, status);
    return status;
  }

  async function refreshAllStatuses(): Promise<void> {
    await Promise.allSettled(PERMISSION_NAMES.map(refreshStatus));
  }

  // The user may have changed a permission in the system settings.
  devices.lifecycle.watchActive(isActive => {
    if (isActive) void refreshAllStatuses();
  });

  return {
    restoreState: async () => {
      refusedNames = new Set(await storedRefusals.readValue());
      await refreshAllStatuses();
    },
    ensurePermission: async name => {
      let status = await refreshStatus(name);
      if (status === 'undetermined') {
        status = await devices.permissions.requestPermission(name);
        publishStatus(name, status);
      }
      return status === 'granted';
    },
  };
}
