// Points of Interest: the auto-announce switch and what to expect from it.
import { describeDistance } from '@noonward/shared';
import Pause from 'lucide-react-native/icons/pause';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { LocationBanner } from '../../components/LocationBanner';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { PASSING_RADIUS_M } from '../../explore/placeSelection';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { useSettings } from '../../hooks/useSettings';

export function AutoAnnouncePanel(): ReactElement {
  const { placeAnnouncer } = useRuntime();
  const isOn = useAppStore('explore', state => state.isAutoAnnounceOn);
  const radius = describeDistance(PASSING_RADIUS_M, useSettings().units);
  return (
    <>
      <LocationBanner />
      <Card>
        <SwitchRow
          label="Auto-announce"
          hint="Speaks places as you pass them"
          isOn={isOn}
          onChange={shouldAnnounce =>
            void placeAnnouncer.setAutoAnnounce(shouldAnnounce)
          }
        />
      </Card>
      <Notice
        icon={Volume2}
        text={`Hear shops, cafés, stops and services within ${radius} as you pass, on any tab and with the screen locked.`}
      />
      <Notice
        icon={Pause}
        text="It gives way to guidance, and pauses in a vehicle, during calls and when GPS is poor."
      />
    </>
  );
}
