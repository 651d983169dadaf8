// Controls for the walker's movement, position and GPS reception.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PACES, type PaceStore } from '../preview/realTimeClock';
import { GPS_PROFILES } from '../walker/gpsNoise';
import type { SimulatedWalker } from '../walker/simulatedWalker';
import { NumberField, SelectField } from './fields';

const STRAY_DISTANCE_M = 40;
const GPS_OPTIONS = [...GPS_PROFILES, 'Lost'] as const;
const MOTION_BUTTONS = [
  { label: 'Walk the route', motion: 'forwards' },
  { label: 'Pause', motion: 'standing' },
  { label: 'Walk backwards', motion: 'backwards' },
] as const;

interface WalkerControlsProps {
  walker: SimulatedWalker;
  paceStore: PaceStore;
}

export function WalkerControls({
  walker: { store, setPose, leaveRoute },
  paceStore,
}: WalkerControlsProps): ReactElement {
  const state = useStore(store);
  const paceState = useStore(paceStore);
  return (
    <fieldset>
      <legend>Walker</legend>
      {MOTION_BUTTONS.map(({ label, motion }) => (
        <button
          key={motion}
          data-current={motion === state.motion}
          onClick={() => store.setState({ motion })}
        >
          {label}
        </button>
      ))}
      <button onClick={() => leaveRoute(STRAY_DISTANCE_M)}>
        Stray {STRAY_DISTANCE_M} m
      </button>
      <SelectField
        label="Pace"
        options={PACES}
        value={paceState.pace}
        onChange={pace => paceStore.setState({ pace })}
      />
      <SelectField
        label="GPS"
        options={GPS_OPTIONS}
        value={state.gps}
        onChange={gps => store.setState({ gps })}
      />
      <NumberField
        label="Latitude"
        min={-90}
        max={90}
        value={Number(state.pose.lat.toFixed(6))}
        onChange={lat => setPose({ lat })}
      />
      <NumberField
        label="Longitude"
        min={-180}
        max={180}
        value={Number(state.pose.lon.toFixed(6))}
        onChange={lon => setPose({ lon })}
      />
      <NumberField
        label="Heading"
        min={0}
        max={360}
        value={Math.round(state.pose.bearingDeg)}
        onChange={bearingDeg => setPose({ bearingDeg })}
      />
    </fieldset>
  );
}
