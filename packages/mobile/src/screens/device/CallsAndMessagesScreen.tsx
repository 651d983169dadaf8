// Sets up the wearable as the phone's headset. Calls and dictation then belong
// to the operating system, so this screen only explains them.
import Headset from 'lucide-react-native/icons/headset';
import Mic from 'lucide-react-native/icons/mic';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { HEADSET_DESCRIPTIONS } from '../../wearable/wording';

export function CallsAndMessagesScreen(): ReactElement {
  const { devices, wearable } = useRuntime();
  const headsetState = useAppStore('wearable', state => state.headsetState);

  return (
    <ScreenFrame title="Calls and messages" hasBack>
      <Card>
        <Row
          icon={Headset}
          {...HEADSET_DESCRIPTIONS[headsetState ?? 'unknown']}
        />
      </Card>
      {headsetState !== null && (
        <Card title="Set up in two steps">
          <Row
            title="Start Headset Pairing"
            detail="The phone can then find the wearable for three minutes"
            hint="Puts the wearable into headset pairing mode"
            onPress={wearable.startHeadsetPairing}
          />
          <Row
            title="Open Bluetooth Settings"
            detail="Choose Noonward Headset. On an iPhone, go back to Settings, then Bluetooth"
            hint="Opens the system settings"
            onPress={devices.permissions.openBluetoothSettings}
          />
        </Card>
      )}
      <Card title="The wearable's button">
        <Row icon={Phone} title="Answer or end a call" detail="Press once" />
        <Row
          icon={PhoneOff}
          title="Decline a call"
          detail="Hold while it rings"
        />
        <Row
          icon={Mic}
          title="Dictate a reply"
          detail="Hold until the tone, then ask your phone's assistant to reply"
        />
        <Row
          icon={RotateCcw}
          title="Hear the instruction or your location"
          detail="Press once outside a call"
        />
      </Card>
    </ScreenFrame>
  );
}
