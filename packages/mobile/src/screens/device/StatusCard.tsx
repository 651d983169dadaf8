// The paired wearable's connection, warranty, battery and firmware.
import { describeDate } from '@noonward/shared';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { isInstalling } from '../../wearable/firmware/updater';
import { useRegistration } from './useRegistration';

interface StatusCardProps {
  firmwareVersion: string;
}

function describeWarranty(warrantyEndsAt: string, timeMs: number): string {
  const date = describeDate(warrantyEndsAt);
  return timeMs < Date.parse(warrantyEndsAt)
    ? `Warranty until ${date}`
    : `Warranty ended on ${date}`;
}

export function StatusCard({ firmwareVersion }: StatusCardProps): ReactElement {
  const { devices, wearable } = useRuntime();
  const navigation = useScreenNavigation();
  const warrantyEndsAt = useRegistration()?.warrantyEndsAt;
  const { isConnected, batteryPercent, isUpdating } = useAppStore(
    'wearable',
    state => ({
      isConnected: state.connection === 'connected',
      batteryPercent: state.batteryPercent,
      isUpdating: isInstalling(state.firmwareUpdate),
    })
  );

  function openFirmwareUpdate(): void {
    wearable.checkForUpdate();
    navigation.navigate('FirmwareUpdate');
  }

  return (
    <Card>
      <Row
        icon={isConnected ? Bluetooth : BluetoothOff}
        title={isConnected ? 'Connected' : 'Disconnected'}
        detail={
          warrantyEndsAt
            ? describeWarranty(warrantyEndsAt, devices.clock.getTimeMs())
            : undefined
        }
        emphasis={
          isConnected
            ? undefined
            : 'No object alerts. It reconnects by itself when it is on and near.'
        }
      />
      <Row
        icon={BatteryMedium}
        title="Battery"
        value={batteryPercent === null ? 'Unknown' : `${batteryPercent}%`}
      />
      <Row
        icon={Download}
        title={isUpdating ? 'Update in progress' : 'Check for Update'}
        detail={`Firmware ${firmwareVersion}`}
        hint={
          isUpdating
            ? "Shows the update's progress"
            : 'Looks for newer firmware for the wearable'
        }
        onPress={openFirmwareUpdate}
      />
    </Card>
  );
}
