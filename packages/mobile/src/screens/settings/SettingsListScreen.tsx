// Every setting, the way to the account, and the map's credit.
import { SPEECH_RATE_RANGE } from '@noonward/shared';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { ScreenFrame } from '../../components/ScreenFrame';
import { StepperRow } from '../../components/StepperRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useRuntime } from '../../hooks/useRuntime';
import { useSettings } from '../../hooks/useSettings';
import { AccountRow, ChoiceSettingRow } from './SettingRows';

const SPEECH_RATE_STEP = 0.1;

function SpeechCard(): ReactElement {
  const { devices, settings, speech } = useRuntime();
  const { speechRate } = useSettings();
  // A screen reader reads the new rate, so a sample would talk over it.
  const isSampleAutomatic = devices.screenReader.getKind() === 'none';

  function speakSample(): void {
    speech.cancelSpeech('voiceSample');
    void speech.enqueueSpeech({
      text: 'This is how fast I speak.',
      priority: 'requested',
      key: 'voiceSample',
      isInterruptible: true,
    });
  }

  return (
    <Card title="Speech">
      <StepperRow
        label="Speech rate"
        hint="Changes how fast Noonward speaks"
        value={speechRate}
        range={SPEECH_RATE_RANGE}
        step={SPEECH_RATE_STEP}
        valueText={`${speechRate.toFixed(1)}×`}
        spokenValue={`${speechRate.toFixed(1)} times`}
        onChange={rate => {
          settings.updateSettings({ speechRate: rate });
          if (isSampleAutomatic) speakSample();
        }}
      />
      {!isSampleAutomatic && (
        <Row
          title="Hear a sample"
          hint="Speaks a sentence at this rate"
          onPress={speakSample}
        />
      )}
      <ChoiceSettingRow name="verbosity" />
      <ChoiceSettingRow name="directionStyle" />
      <ChoiceSettingRow name="units" />
    </Card>
  );
}

export function SettingsListScreen(): ReactElement {
  const { devices, settings } = useRuntime();
  const { avoidStairs, diagnostics } = useSettings();
  return (
    <ScreenFrame title="Settings">
      <Card>
        <AccountRow />
      </Card>
      <SpeechCard />
      <Card title="Walking">
        <ChoiceSettingRow name="walkSpeedMps" />
        <ChoiceSettingRow name="defaultView" />
        <ChoiceSettingRow name="exploreRadiusM" />
        <SwitchRow
          label="Avoid stairs"
          hint="Plans routes without stairs wherever there is a way round"
          isOn={avoidStairs}
          onChange={isOn => settings.updateSettings({ avoidStairs: isOn })}
        />
      </Card>
      <Card title="Display">
        <ChoiceSettingRow name="appearance" />
      </Card>
      <Card title="Privacy">
        <SwitchRow
          label="Share diagnostics"
          detail="Never includes your location, searches or email"
          hint="Sends anonymous app events to help find faults"
          isOn={diagnostics}
          onChange={isOn => settings.updateSettings({ diagnostics: isOn })}
        />
      </Card>
      <Card title="About">
        <Row
          title="Map data"
          detail="© OpenStreetMap contributors, under the Open Database License"
        />
        <Row title="Noonward version" value={devices.appInfo.appVersion} />
      </Card>
    </ScreenFrame>
  );
}
