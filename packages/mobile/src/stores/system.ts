// What the phone currently allows.
import type { PermissionName, PermissionStatus } from '../devices/system';

export interface SystemState {
  /** False until the stored state has been read. */
  isReady: boolean;
  isOnline: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
}

export const INITIAL_SYSTEM_STATE: SystemState = {
  isReady: false,
  isOnline: true,
  permissions: {
    location: 'undetermined',
    microphone: 'undetermined',
    bluetooth: 'undetermined',
    notifications: 'undetermined',
  },
};
