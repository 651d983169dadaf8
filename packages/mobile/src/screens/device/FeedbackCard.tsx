// The wearable's vibration and object alert settings.
import {
  abbreviateDistance,
  describeDistance,
  HAPTIC_LEVEL_RANGE,
  OBJECT_ALERT_RANGE_M,
  type WearableSettings,
} from '@noonward/shared';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { StepperRow } from '../../components/StepperRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';

interface FeedbackCardProps {
  settings: WearableSettings;
}

export function FeedbackCard({ settings }: FeedbackCardProps): ReactElement {
  const { updateSettings } = useRuntime().wearable;
  const navigation = useScreenNavigation();
  const units = useAppStore('settings', state => state.settings.units);
  const hasSensorFault = useAppStore(
    'wearable',
    state => state.isObjectSensorWorking === false
  );

  return (
    <Card title="Feedback">
      <StepperRow
        label="Haptic intensity"
        hint="Changes how strongly the wearable vibrates, and plays a sample"
        value={settings.hapticLevel}
        spokenValue={`${settings.hapticLevel} of ${HAPTIC_LEVEL_RANGE.max}`}
        range={HAPTIC_LEVEL_RANGE}
        step={1}
        onChange={hapticLevel => updateSettings({ hapticLevel })}
      />
      <SwitchRow
        label="Object alerts"
        hint="Vibrates and speaks when the wearable detects an object. It cannot detect everything"
        detail={
          hasSensorFault
            ? 'No alerts: the sensor is covered or not working'
            : undefined
        }
        isOn={settings.objectAlerts}
        onChange={objectAlerts => updateSettings({ objectAlerts })}
      />
      <StepperRow
        label="Alert distance"
        hint="Changes how near an object must be to raise an alert"
        value={settings.objectAlertDistanceM}
        valueText={abbreviateDistance(settings.objectAlertDistanceM, units)}
        spokenValue={describeDistance(settings.objectAlertDistanceM, units)}
        range={OBJECT_ALERT_RANGE_M}
        step={1}
        onChange={objectAlertDistanceM =>
          updateSettings({ objectAlertDistanceM })
        }
      />
      <Row
        title="Calls and messages"
        hint="Sets up the wearable as a headset"
        onPress={() => navigation.navigate('CallsAndMessages')}
      />
    </Card>
  );
}
