// The panel beside the phone that drives the simulation.
import type { ReactElement } from 'react';
import type { PaceStore } from '../preview/realTimeClock';
import type { Simulation } from '../simulation';
import { OutputLogs } from './OutputLogs';
import { PermissionControls } from './PermissionControls';
import { PhoneControls } from './PhoneControls';
import { WalkerControls } from './WalkerControls';
import { WearableControls } from './WearableControls';

interface SimulatorPanelProps {
  simulation: Simulation;
  paceStore: PaceStore;
}

export function SimulatorPanel({
  simulation,
  paceStore,
}: SimulatorPanelProps): ReactElement {
  return (
    <section aria-label="Simulator" className="simulator">
      <header>
        <h2>Noonward simulator</h2>
        <p>
          Find a place in the app and begin guidance, then move the walker from
          here.
        </p>
      </header>
      <OutputLogs simulation={simulation} />
      <div className="column">
        <WalkerControls walker={simulation.walker} paceStore={paceStore} />
        <WearableControls wearable={simulation.wearable} />
      </div>
      <div className="column">
        <PhoneControls phone={simulation.phone} />
        <PermissionControls store={simulation.phone.store} />
      </div>
    </section>
  );
}
