// Connects the simulated walker, phone and wearable. The preview and the
// whole-app tests both start from here.
import { normalizeBearing } from '@noonward/shared';
import type { Clock } from '../src/devices/clock';
import { getDeclinationDeg } from '../src/position/declination';
import { buildRuntime, type Runtime } from '../src/runtime';
import type { Transport } from '../src/services/transport';
import { createWatcher, type PhoneState } from './devices/phoneState';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from './devices/simulatedPhone';
import type { StorageBacking } from './devices/storage';
import {
  createSimulatedWalker,
  type Pose,
  type SimulatedWalker,
} from './walker/simulatedWalker';
import {
  createSimulatedWearable,
  type SimulatedWearable,
} from './wearable/simulatedWearable';

// A pocketed phone does not point the way that the body faces.
const POCKET_COMPASS_OFFSET_DEG = 140;

export interface Simulation {
  phone: SimulatedPhone;
  walker: SimulatedWalker;
  wearable: SimulatedWearable;
  runtime: Runtime;
}

interface SimulationOptions {
  clock: Clock;
  transport: Transport;
  backing: StorageBacking;
  start: Pose;
  serial?: string;
  phoneState?: Partial<PhoneState>;
}

export function startSimulation({
  clock,
  transport,
  backing,
  start,
  serial,
  phoneState,
}: SimulationOptions): Simulation {
  const phone = createSimulatedPhone(clock, backing, phoneState);
  const wearable = createSimulatedWearable({ clock, serial });
  const walker = createSimulatedWalker(clock, start, phone.fixes.emit);

  function updateCompasses(): void {
    const { pose } = walker.store.getState();
    const magneticDeg = normalizeBearing(
      pose.bearingDeg - getDeclinationDeg(pose, clock.getTimeMs())
    );
    const offsetDeg = phone.store.getState().isInPocket
      ? POCKET_COMPASS_OFFSET_DEG
      : 0;
    wearable.store.setState({ headingDeg: magneticDeg });
    phone.store.setState({
      compassDeg: normalizeBearing(magneticDeg + offsetDeg),
    });
  }
  const watchPose = createWatcher(walker.store, state => state.pose);
  const watchPocket = createWatcher(phone.store, state => state.isInPocket);
  watchPose(updateCompasses);
  watchPocket(updateCompasses);
  updateCompasses();

  const runtime = buildRuntime({
    devices: { ...phone.devices, wearableLink: wearable.link },
    transport,
  });

  const watchRoute = createWatcher(
    runtime.stores.guidance,
    state => state.session?.route
  );
  watchRoute(route => {
    if (route) walker.setRoute(route.geometry);
    else walker.store.setState({ motion: 'standing' });
  });

  return { phone, walker, wearable, runtime };
}
