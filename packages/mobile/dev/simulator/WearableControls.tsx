// Controls for the simulated wearable and the obstacles in front of it.
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SimulatedWearable } from '../wearable/simulatedWearable';
import { CheckboxField, NumberField } from './fields';

const CONDITION_FIELDS = [
  { label: 'In range', key: 'isInRange' },
  { label: 'Accept pairing', key: 'acceptsBonding' },
  { label: 'Object sensor works', key: 'isObjectSensorWorking' },
  { label: 'Next update fails', key: 'isNextImageFaulty' },
] as const;

interface WearableControlsProps {
  wearable: SimulatedWearable;
}

export function WearableControls({
  wearable,
}: WearableControlsProps): ReactElement {
  const { store } = wearable;
  const state = useStore(store);
  const [bearingDeg, setBearingDeg] = useState(0);
  const [distanceM, setDistanceM] = useState(1.5);
  return (
    <fieldset>
      <legend>Shoulder wearable</legend>
      <CheckboxField
        label="Wearable on"
        value={state.isPoweredOn}
        onChange={isPoweredOn => store.setState({ isPoweredOn })}
      />
      <CheckboxField
        label="Bluetooth on"
        value={state.radioState === 'on'}
        onChange={isOn => store.setState({ radioState: isOn ? 'on' : 'off' })}
      />
      <NumberField
        label="Wearable battery"
        min={0}
        max={100}
        value={state.batteryPercent}
        onChange={batteryPercent => store.setState({ batteryPercent })}
      />
      {CONDITION_FIELDS.map(({ label, key }) => (
        <CheckboxField
          key={key}
          label={label}
          value={state[key]}
          onChange={value => store.setState({ [key]: value })}
        />
      ))}
      <button onClick={() => wearable.pressButton()}>Press its button</button>
      <button onClick={() => wearable.dropConnection()}>Drop the link</button>
      <button onClick={() => wearable.connectHeadset()}>
        Connect as headset
      </button>
      <button onClick={() => wearable.sendGarbledPacket()}>
        Garble a packet
      </button>
      <NumberField
        label="Obstacle bearing"
        min={-180}
        max={180}
        value={bearingDeg}
        onChange={setBearingDeg}
      />
      <NumberField
        label="Obstacle distance"
        min={0}
        max={10}
        value={distanceM}
        onChange={setDistanceM}
      />
      <button onClick={() => wearable.placeObstacle({ bearingDeg, distanceM })}>
        Send obstacle
      </button>
    </fieldset>
  );
}
