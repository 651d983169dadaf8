// Subscribes to the wearable's notifications and passes on the valid, fresh ones.
import type { Clock } from '../../devices/clock';
import type { Unsubscribe } from '../../devices/emitter';
import type {
  Characteristic,
  WearableConnection,
} from '../../devices/wearableLink';
import type { HeadsetState } from '../../stores/wearable';
import { CHARACTERISTICS } from '../protocol/characteristics';
import {
  decodeBatteryLevel,
  decodeButton,
  decodeHeading,
  decodeHeadsetState,
  decodeObjectEvent,
  type HeadingPacket,
} from '../protocol/codec';
import { createPacketAgeEstimator } from '../protocol/packetAge';

export const MAX_EVENT_AGE_MS = 1000;

export interface ObjectEvent {
  /** Clockwise from the direction that the body faces. */
  bearingDeg: number;
  distanceM: number;
  /** When the object was detected, on the phone's clock. */
  timeMs: number;
}

export interface NotificationListeners {
  onHeading: (heading: HeadingPacket) => void;
  onObjectEvent: (event: ObjectEvent) => void;
  onButtonPress: () => void;
  onBatteryLevel: (batteryPercent: number) => void;
  onHeadsetState: (headsetState: HeadsetState) => void;
}

export function watchNotifications(
  connection: WearableConnection,
  clock: Clock,
  listeners: NotificationListeners
): Unsubscribe[] {
  const estimateAgeMs = createPacketAgeEstimator(clock);

  function watchDecoded<Value>(
    characteristic: Characteristic,
    decodePacket: (packet: Uint8Array) => Value | null,
    listener: (value: Value) => void
  ): Unsubscribe {
    return connection.watchValue(characteristic, packet => {
      const value = decodePacket(packet);
      if (value !== null) listener(value);
    });
  }

  return [
    watchDecoded(CHARACTERISTICS.heading, decodeHeading, heading => {
      if (estimateAgeMs(heading.uptimeMs) > MAX_EVENT_AGE_MS) return;
      listeners.onHeading(heading);
    }),
    watchDecoded(CHARACTERISTICS.objectEvent, decodeObjectEvent, packet => {
      const { uptimeMs, bearingDeg, distanceM } = packet;
      const timeMs = clock.getTimeMs() - estimateAgeMs(uptimeMs);
      listeners.onObjectEvent({ bearingDeg, distanceM, timeMs });
    }),
    watchDecoded(CHARACTERISTICS.button, decodeButton, listeners.onButtonPress),
    watchDecoded(
      CHARACTERISTICS.batteryLevel,
      decodeBatteryLevel,
      listeners.onBatteryLevel
    ),
    watchDecoded(
      CHARACTERISTICS.headset,
      decodeHeadsetState,
      listeners.onHeadsetState
    ),
  ];
}

/** Reads the values that the wearable notifies only when they change. */
export async function readInitialValues(
  { readValue }: WearableConnection,
  listeners: NotificationListeners
): Promise<void> {
  const batteryPercent = decodeBatteryLevel(
    await readValue(CHARACTERISTICS.batteryLevel)
  );
  if (batteryPercent !== null) listeners.onBatteryLevel(batteryPercent);
  const headsetState = decodeHeadsetState(
    await readValue(CHARACTERISTICS.headset)
  );
  if (headsetState !== null) listeners.onHeadsetState(headsetState);
}
