// Maps the app's four permissions to each platform's, over react-native-permissions.
import { Linking, Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../system';

const BLUETOOTH_PERMISSIONS_API_LEVEL = 31;

interface Operation {
  queryPermissionStatuses: typeof checkMultiple;
  getNotificationStatus: typeof checkNotifications;
  /** The library's 'denied' means "not granted, but can be requested". */
  deniedStatus: PermissionStatus;
}

const CHECK: Operation = {
  queryPermissionStatuses: checkMultiple,
  getNotificationStatus: checkNotifications,
  deniedStatus: 'undetermined',
};
const REQUEST: Operation = {
  queryPermissionStatuses: requestMultiple,
  getNotificationStatus: requestNotifications,
  deniedStatus: 'denied',
};

function getNativePermissions(
  name: Exclude<PermissionName, 'notifications'>
): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      location: [IOS.LOCATION_WHEN_IN_USE],
      microphone: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION],
      bluetooth: [IOS.BLUETOOTH],
    }[name];
  }
  const location = [
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ];
  return {
    location,
    microphone: [ANDROID.RECORD_AUDIO],
    bluetooth:
      Platform.Version >= BLUETOOTH_PERMISSIONS_API_LEVEL
        ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
        : location,
  }[name];
}

async function getNativeStatuses(
  name: PermissionName,
  operation: Operation
): Promise<NativeStatus[]> {
  if (name !== 'notifications') {
    return Object.values(
      await operation.queryPermissionStatuses(getNativePermissions(name))
    );
  }
  // Only Android's foreground service posts a notification.
  if (Platform.OS !== 'android') return ['granted'];
  return [(await operation.getNotificationStatus()).status];
}

async function isLocationApproximate(
  statuses: NativeStatus[]
): Promise<boolean> {
  if (!statuses.includes('granted')) return false;
  return Platform.OS === 'android'
    ? statuses.some(status => status !== 'granted')
    : (await checkLocationAccuracy()) === 'reduced';
}

async function queryPermissionStatus(
  name: PermissionName,
  operation: Operation
): Promise<PermissionStatus> {
  const statuses = await getNativeStatuses(name, operation);
  if (name === 'location' && (await isLocationApproximate(statuses)))
    return 'approximate';
  if (statuses.every(status => status === 'granted')) return 'granted';
  const isFinal =
    statuses.includes('blocked') || statuses.includes('unavailable');
  return isFinal ? 'denied' : operation.deniedStatus;
}

function openAppSettings(): void {
  Linking.openSettings().catch(console.warn);
}

export function createPhonePermissions(): Permissions {
  let previousRequest: Promise<unknown> = Promise.resolve();
  return {
    checkPermission: name => queryPermissionStatus(name, CHECK),
    // Android answers "denied" to a request made while another prompt is showing.
    requestPermission: name => {
      const status = previousRequest.then(() =>
        queryPermissionStatus(name, REQUEST)
      );
      previousRequest = Promise.allSettled([status]);
      return status;
    },
    openAppSettings,
    openBluetoothSettings: () => {
      // iOS has no public link to its Bluetooth settings.
      if (Platform.OS !== 'android') return openAppSettings();
      Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS').catch(
        console.warn
      );
    },
  };
}
