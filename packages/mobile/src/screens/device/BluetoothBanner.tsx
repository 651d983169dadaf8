// Explains why Bluetooth cannot be used, and leads to the setting that fixes it.
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Notice';
import { useRuntime } from '../../hooks/useRuntime';
import { BLUETOOTH_PROBLEMS } from '../../wearable/wording';
import { useBluetoothProblem } from './useBluetoothProblem';

export function BluetoothBanner(): ReactElement | null {
  const { permissions } = useRuntime().devices;
  const problem = useBluetoothProblem();
  if (!problem) return null;

  const actions = {
    unauthorized: {
      label: 'Open Settings',
      hint: 'Opens the system settings, where you can allow Bluetooth',
      onPress: permissions.openAppSettings,
    },
    off: {
      label: 'Open Bluetooth Settings',
      hint: 'Opens the system settings, where you can turn Bluetooth on',
      onPress: permissions.openBluetoothSettings,
    },
    unsupported: undefined,
  };
  return (
    <Banner
      icon={BluetoothOff}
      text={BLUETOOTH_PROBLEMS[problem]}
      action={actions[problem]}
    />
  );
}
