// The browser entry point: the real app on simulated devices and real HTTP.
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { createHttpTransport } from '../src/services/http';
import { speakInBrowser } from './preview/browserVoice';
import { moveBrowserFocus } from './preview/browserFocus';
import { PhoneFrame } from './preview/PhoneFrame';
import { startRealTimeClock } from './preview/realTimeClock';
import { waitForStartPose } from './preview/startPose';
import { startSimulation } from './simulation';
import { SimulatorPanel } from './simulator/SimulatorPanel';

const SERIAL_KEY = 'simulator.serial';

// One serial per browser profile, so that two profiles can each register a wearable.
function getWearableSerial(): string {
  const serial =
    localStorage.getItem(SERIAL_KEY) ??
    `NW${Math.random().toFixed(6).slice(2)}`;
  localStorage.setItem(SERIAL_KEY, serial);
  return serial;
}

// On by default on a phone. Without it, an inactive tab stays focusable.
enableScreens();

const start = await waitForStartPose();
const { clock, paceStore } = startRealTimeClock();
const simulation = startSimulation({
  clock,
  start,
  transport: createHttpTransport('/api'),
  backing: localStorage,
  serial: getWearableSerial(),
});
speakInBrowser(simulation.phone.store);
simulation.phone.focusMoves.subscribe(moveBrowserFocus);

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <PhoneFrame simulation={simulation} />
    <SimulatorPanel simulation={simulation} paceStore={paceStore} />
  </>
);
