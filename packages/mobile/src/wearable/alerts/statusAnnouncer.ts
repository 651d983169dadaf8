// Tells the user when the wearable's heading and object alerts stop and return.
import type { Devices } from '../../devices';
import type { CancelTimer } from '../../devices/clock';
import type { SpeechQueue } from '../../speech/types';
import type { Stores } from '../../stores';
import { watchDerivedValue } from '../watchDerivedValue';

const STEADY_DURATION_MS = 5000;

const ALERTS_OFF = 'Object alerts are off.';
const SENSOR_FAULT = `${ALERTS_OFF} The wearable's sensor is covered or not working.`;

/** In rising order of what the user can rely on. */
const SERVICE_LEVELS = [
  'unpaired',
  'disconnected',
  'sensorFault',
  'working',
] as const;
type ServiceLevel = (typeof SERVICE_LEVELS)[number];

interface StatusDependencies {
  devices: Pick<Devices, 'clock'>;
  stores: Pick<Stores, 'guidance' | 'wearable'>;
  speech: SpeechQueue;
}

export function startStatusAnnouncer({
  devices,
  stores,
  speech,
}: StatusDependencies): void {
  let announcedLevel: ServiceLevel = 'unpaired';
  let cancelRecovery: CancelTimer | undefined;

  function getServiceLevel(): ServiceLevel {
    const { pairing, connection, isObjectSensorWorking } =
      stores.wearable.getState();
    if (!pairing) return 'unpaired';
    if (connection !== 'connected') return 'disconnected';
    return pairing.settings.objectAlerts && !isObjectSensorWorking
      ? 'sensorFault'
      : 'working';
  }

  function describeDrop(): string {
    if (stores.guidance.getState().session) {
      return `Wearable disconnected. Guidance is using phone heading. ${ALERTS_OFF}`;
    }
    return stores.wearable.getState().firmwareUpdate.status === 'restarting'
      ? `The wearable is restarting. ${ALERTS_OFF}`
      : `Wearable disconnected. ${ALERTS_OFF}`;
  }

  function describeAlerts(level: ServiceLevel): string {
    if (level === 'sensorFault') return SENSOR_FAULT;
    return stores.wearable.getState().pairing?.settings.objectAlerts
      ? 'Object alerts are on.'
      : ALERTS_OFF;
  }

  function describeChange(
    previousLevel: ServiceLevel,
    level: ServiceLevel
  ): string {
    if (level === 'unpaired') return `Wearable unpaired. ${ALERTS_OFF}`;
    if (level === 'disconnected') return describeDrop();
    const alerts = describeAlerts(level);
    if (previousLevel === 'unpaired') return `Wearable paired. ${alerts}`;
    return previousLevel === 'disconnected'
      ? `Wearable reconnected. ${alerts}`
      : alerts;
  }

  function announceLevel(level: ServiceLevel): void {
    const previousLevel = announcedLevel;
    announcedLevel = level;
    void speech.enqueueUntilSpoken({
      text: () => describeChange(previousLevel, level),
      priority: 'status',
      key: 'wearableStatus',
    });
  }

  // The wearable may have stopped while the app was not running to say so.
  stores.guidance.subscribe(({ session }, previous) => {
    const isWalkStarting = session && !previous.session;
    if (isWalkStarting && getServiceLevel() === 'disconnected')
      announceLevel('disconnected');
  });

  watchDerivedValue([stores.wearable], getServiceLevel, level => {
    cancelRecovery?.();
    const change =
      SERVICE_LEVELS.indexOf(level) - SERVICE_LEVELS.indexOf(announcedLevel);
    if (announcedLevel === 'unpaired' && level === 'disconnected') {
      // The stored pairing has been read at launch; nothing was lost.
      announcedLevel = level;
    } else if (announcedLevel === 'unpaired' || change < 0) {
      announceLevel(level);
    } else if (change > 0) {
      cancelRecovery = devices.clock.startTimeout(
        () => announceLevel(level),
        STEADY_DURATION_MS
      );
    }
  });
}
