// Simulated operating-system services, driven by the phone store.
import type { Devices } from '../../src/devices';
import type { Subscribe } from '../../src/devices/emitter';
import type {
  Dialogs,
  NotificationAction,
  Permissions,
} from '../../src/devices/system';
import { createWatcher, setPermission, type PhoneStore } from './phoneState';

type SystemDevices = Pick<
  Devices,
  | 'connectivity'
  | 'dialogs'
  | 'display'
  | 'foregroundService'
  | 'lifecycle'
  | 'permissions'
>;

function createSimulatedPermissions(store: PhoneStore): Permissions {
  return {
    checkPermission: name =>
      Promise.resolve(store.getState().permissions[name]),
    requestPermission: name => {
      const { permissions, promptAnswer } = store.getState();
      if (permissions[name] === 'undetermined')
        setPermission(store, name, promptAnswer);
      return Promise.resolve(store.getState().permissions[name]);
    },
    openAppSettings: () => store.setState({ openedSettings: 'app' }),
    openBluetoothSettings: () =>
      store.setState({ openedSettings: 'bluetooth' }),
  };
}

function createSimulatedDialogs(store: PhoneStore): Dialogs {
  return {
    confirmAction: confirmation =>
      new Promise(resolve => {
        function answer(isConfirmed: boolean): void {
          store.setState({ dialog: null });
          resolve(isConfirmed);
        }
        store.setState({ dialog: { ...confirmation, answer } });
      }),
  };
}

export function createSimulatedSystem(
  store: PhoneStore,
  watchActions: Subscribe<NotificationAction>
): SystemDevices {
  return {
    permissions: createSimulatedPermissions(store),
    dialogs: createSimulatedDialogs(store),
    connectivity: {
      isOnline: () => store.getState().isOnline,
      watchOnline: createWatcher(store, state => state.isOnline),
    },
    lifecycle: {
      isActive: () => !store.getState().isInPocket,
      watchActive: createWatcher(store, state => !state.isInPocket),
    },
    display: {
      getFontScale: () => store.getState().fontScale,
      watchFontScale: createWatcher(store, state => state.fontScale),
    },
    foregroundService: {
      startService: notification => store.setState({ notification }),
      stopService: () => store.setState({ notification: null }),
      watchActions,
    },
  };
}
