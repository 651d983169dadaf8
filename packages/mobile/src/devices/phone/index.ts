// Assembles the real devices.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import { v4 as createUuid } from 'uuid';
import type { Devices } from '..';
import { createPhoneClock } from './clock';
import { createPhoneConnectivity } from './connectivity';
import { createPhoneForegroundService } from './foregroundService';
import { createPhoneHaptics } from './haptics';
import { createPhoneHeading } from './heading';
import { createPhoneKeychain } from './keychain';
import { createPhoneListener } from './listener';
import { createPhoneLocation } from './location';
import { createPhonePermissions } from './permissions';
import { createPhoneScreenReader } from './screenReader';
import { createPhoneSpeaker } from './speaker';
import {
  createPhoneDialogs,
  createPhoneDisplay,
  createPhoneLifecycle,
} from './system';
import { createPhoneWearableLink } from './wearableLink';

export function createPhoneDevices(apiUrl: string): Devices {
  const clock = createPhoneClock();
  const haptics = createPhoneHaptics();
  const lifecycle = createPhoneLifecycle();
  const permissions = createPhonePermissions();
  return {
    // Most other getters of react-native-device-info identify the phone.
    appInfo: {
      appVersion: getVersion(),
      osVersion: `${getSystemName()} ${getSystemVersion()}`,
    },
    clock,
    connectivity: createPhoneConnectivity(apiUrl),
    dialogs: createPhoneDialogs(),
    display: createPhoneDisplay(),
    foregroundService: createPhoneForegroundService({ lifecycle, permissions }),
    haptics,
    heading: createPhoneHeading(),
    keychain: createPhoneKeychain(),
    lifecycle,
    listener: createPhoneListener({ clock, haptics }),
    location: createPhoneLocation(clock),
    permissions,
    random: { createUuid: () => createUuid() },
    screenReader: createPhoneScreenReader(clock),
    speaker: createPhoneSpeaker(clock),
    // The default instance is the one that stays out of iOS backups.
    storage: AsyncStorage,
    wearableLink: createPhoneWearableLink(),
  };
}
