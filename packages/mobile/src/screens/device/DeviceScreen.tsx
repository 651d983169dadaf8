// The Device tab: finding a wearable, or the paired one's state and settings.
import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppStore } from '../../hooks/useAppStore';
import { BluetoothBanner } from './BluetoothBanner';
import { FeedbackCard } from './FeedbackCard';
import { NearbyWearables } from './NearbyWearables';
import { RegistrationNotice } from './RegistrationNotice';
import { ScanButton } from './ScanButton';
import { StatusCard } from './StatusCard';
import { UnpairButton } from './UnpairButton';

export function DeviceScreen(): ReactElement {
  const pairing = useAppStore('wearable', state => state.pairing);

  // The keys remount the frame, which moves focus when the pressed control goes.
  if (!pairing) {
    return (
      <ScreenFrame key="unpaired" title="Device" footer={<ScanButton />}>
        <BluetoothBanner />
        <NearbyWearables />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame key="paired" title="Device" footer={<UnpairButton />}>
      <BluetoothBanner />
      <StatusCard firmwareVersion={pairing.identity.firmware} />
      <RegistrationNotice />
      <FeedbackCard settings={pairing.settings} />
    </ScreenFrame>
  );
}
