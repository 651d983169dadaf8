// Poor GPS: cues are held at once, but the warning and the recovery are rate-limited.
import { FIX_TIMEOUT_MS, isPoorFix } from '../../position/fixQuality';
import { warnOfHazardNearby } from './hazardWarnings';
import { addNotice, removeNotices } from './notices';
import type { SignalState, Walk } from './walk';

const WARNING_INTERVAL_MS = 60_000;
const RECOVERY_DELAY_MS = 10_000;

export function patchSignal(walk: Walk, changes: Partial<SignalState>): Walk {
  return { ...walk, signal: { ...walk.signal, ...changes } };
}

export function getSignalFault({
  conditions,
  signal,
  track,
}: Walk): SignalState['fault'] {
  if (conditions.timeMs - signal.fixAtMs >= FIX_TIMEOUT_MS) return 'lost';
  return track.estimate.fix && isPoorFix(track.estimate.fix) ? 'weak' : null;
}

function reportFault(walk: Walk, fault: SignalState['fault']): Walk {
  const next = removeNotices(
    patchSignal(walk, { fault, recoveringSinceMs: null }),
    'recovered'
  );
  const isWarningDue =
    walk.conditions.timeMs - walk.signal.warnedAtMs >= WARNING_INTERVAL_MS;
  if (isWarningDue) return addNotice(next, 'uncertain');
  return walk.signal.isWarningActive ? next : warnOfHazardNearby(next);
}

export function updateSignal(walk: Walk): Walk {
  const { conditions, signal, track } = walk;
  const fault = getSignalFault(walk);
  if (fault) return reportFault(walk, fault);
  if (signal.fault) {
    return removeNotices(
      patchSignal(walk, { fault, recoveringSinceMs: conditions.timeMs }),
      'uncertain',
      'hazardNearby'
    );
  }
  if (
    conditions.timeMs - (signal.recoveringSinceMs ?? Infinity) <
    RECOVERY_DELAY_MS
  )
    return walk;

  const recovered = patchSignal(walk, { recoveringSinceMs: null });
  const wasNoticed =
    signal.isWarningActive || track.passedStepIndices.length > 0;
  return wasNoticed ? addNotice(recovered, 'recovered') : recovered;
}
