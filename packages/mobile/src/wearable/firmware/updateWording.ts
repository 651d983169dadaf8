// What is spoken as a firmware update changes state.
import type { FirmwareUpdate, UpdateBlocker } from '../../stores/wearable';
import { MIN_UPDATE_BATTERY_PERCENT } from './blockers';

const PROGRESS_STEP_PERCENT = 25;

export const UPDATE_REFUSALS: Record<UpdateBlocker, string> = {
  guidance:
    'The wearable cannot be updated during guidance. Finish your walk first.',
  disconnected:
    'The wearable is not connected. Switch it on and keep it near the phone.',
  battery: `The wearable's battery must be at least ${MIN_UPDATE_BATTERY_PERCENT}% to update. Charge it first.`,
};

export const UPDATE_PAUSES: Record<UpdateBlocker, string> = {
  guidance: 'Update paused until your walk ends.',
  disconnected: 'Update paused until the wearable reconnects.',
  battery: `Update paused until the wearable is charged to ${MIN_UPDATE_BATTERY_PERCENT}%.`,
};

export const UPDATE_FAILURES = {
  damaged:
    'The download was damaged, so nothing was sent to the wearable. Try again.',
  interrupted:
    'The update failed. The wearable keeps its old firmware. Switch it off and on, then try again.',
  reverted:
    'The wearable did not accept the update. Its old firmware is still running.',
  unreachable:
    'The wearable has not come back after the update. Switch it off and on to go back to its old firmware.',
};

function describeProgress(
  percent: number,
  previous: FirmwareUpdate
): string | null {
  if (previous.status === 'paused') return 'Update resumed.';
  if (previous.status !== 'uploading')
    return 'Updating the wearable. Keep it near the phone.';
  const stepPercent = percent - (percent % PROGRESS_STEP_PERCENT);
  return stepPercent > previous.percent && stepPercent < 100
    ? `Update ${stepPercent} percent.`
    : null;
}

/** Returns null when the change from `previous` is not worth speaking. */
export function describeUpdateChange(
  update: FirmwareUpdate,
  previous: FirmwareUpdate
): string | null {
  switch (update.status) {
    case 'upToDate':
      return 'The firmware is up to date.';
    case 'available':
      return `Firmware ${update.release.version} is available.`;
    case 'uploading':
      return describeProgress(update.percent, previous);
    case 'paused':
      return UPDATE_PAUSES[update.blocker];
    case 'installed':
      return `Firmware updated to ${update.version}.`;
    case 'cancelled':
      return 'Update cancelled.';
    case 'failed':
      return update.message;
    default:
      return null;
  }
}
