// The conditions under which firmware must not be sent or started.
import type { Stores } from '../../stores';
import type { UpdateBlocker } from '../../stores/wearable';

export const MIN_UPDATE_BATTERY_PERCENT = 30;

export function getUpdateBlocker(
  stores: Pick<Stores, 'guidance' | 'wearable'>
): UpdateBlocker | null {
  const { connection, batteryPercent } = stores.wearable.getState();
  if (stores.guidance.getState().session) return 'guidance';
  if (connection !== 'connected') return 'disconnected';
  return (batteryPercent ?? 0) < MIN_UPDATE_BATTERY_PERCENT ? 'battery' : null;
}
