// Speaks the wearable's low battery once at each threshold.
import type { SpeechQueue } from '../../speech/types';
import type { Stores } from '../../stores';
import { watchDerivedValue } from '../watchDerivedValue';

const THRESHOLDS_PERCENT = [20, 10, 5];
// A reading that oscillates around a threshold must not repeat the warning.
const HYSTERESIS_PERCENT = 5;

interface BatteryDependencies {
  stores: Pick<Stores, 'wearable'>;
  speech: SpeechQueue;
}

export function startBatteryAnnouncer({
  stores,
  speech,
}: BatteryDependencies): void {
  let warnedThresholds: number[] = [];

  function getBatteryPercent(): number | null {
    const { connection, batteryPercent } = stores.wearable.getState();
    return connection === 'connected' ? batteryPercent : null;
  }

  function describeLowBattery(): string | null {
    const percent = getBatteryPercent();
    if (percent === null || percent > THRESHOLDS_PERCENT[0]) return null;
    return `Wearable battery low, ${percent} percent.`;
  }

  async function checkBattery(percent: number): Promise<void> {
    warnedThresholds = warnedThresholds.filter(
      threshold => percent <= threshold + HYSTERESIS_PERCENT
    );
    const reachedThresholds = THRESHOLDS_PERCENT.filter(
      threshold => percent <= threshold
    );
    if (
      reachedThresholds.every(threshold => warnedThresholds.includes(threshold))
    )
      return;
    const outcome = await speech.enqueueUntilSpoken({
      text: describeLowBattery,
      priority: 'status',
      key: 'wearableBattery',
    });
    if (outcome === 'spoken') warnedThresholds = reachedThresholds;
  }

  watchDerivedValue([stores.wearable], getBatteryPercent, percent => {
    if (percent !== null) void checkBattery(percent);
  });
}
