// Lists a route's spans in walking order: crossings and structures, the legs
// between them, and the straight leg at each end.
import { isCarriageway } from '../facts';
import type { Path } from '../search/moves';
import { isEntrance, TYPICAL_ACCURACY_M, type Snap } from '../search/snapRanks';
import { listCrossingSpans } from './crossingSpans';
import { createLeg, listLegs } from './legs';
import { MIN_LEG_M, type Span } from './spans';
import { listPointSpans, listStairsSpans } from './structureSpans';
import type { Trace } from './trace';

const MAX_FIX_ERROR_M = 25;
const MIN_OPENING_LEG_M = 1;

/** A leg to a centreline really ends at the sidewalk. */
function getOffWayDistanceM({
  edge: { way },
  distanceM,
  hasLeg,
}: Snap): number {
  if (!hasLeg) return 0;
  return way.road && isCarriageway(way)
    ? distanceM - way.road.widthM / 2
    : distanceM;
}

function listMappedSpans(trace: Trace): Span[] {
  const features = [
    ...listCrossingSpans(trace),
    ...listPointSpans(trace),
    ...listStairsSpans(trace),
  ];
  // A change of sides has no length, and precedes a bridge that begins at its offset.
  features.sort(
    (first, second) => first.startM - second.startM || first.endM - second.endM
  );
  const spans: Span[] = [];
  let cursorM = trace.startM;
  for (const feature of features) {
    spans.push(
      ...listLegs(trace, { startM: cursorM, endM: feature.startM }),
      feature
    );
    cursorM = Math.max(cursorM, feature.endM);
  }
  return [...spans, ...listLegs(trace, { startM: cursorM, endM: trace.endM })];
}

/**
 * Every route opens with a leg, however short, because the first step says how
 * to set off.
 */
function createOpeningLeg(trace: Trace, next: Span | undefined): Span {
  if (!next) return createLeg(trace, 0, trace.line.lengthM);
  if (next.startM - trace.startM >= MIN_OPENING_LEG_M) {
    return createLeg(trace, trace.startM, next.startM);
  }
  const bearingDeg = next.startBearingDeg;
  return {
    type: 'leg',
    startM: 0,
    endM: 0,
    startBearingDeg: bearingDeg,
    endBearingDeg: bearingDeg,
  };
}

/**
 * A fix within its error of a sidewalk is taken to be on it, so the walker is
 * not first sent to it.
 */
function needsLeadIn(start: Snap): boolean {
  const errorM = Math.min(
    Math.max(start.end.accuracyM, TYPICAL_ACCURACY_M),
    MAX_FIX_ERROR_M
  );
  return getOffWayDistanceM(start) >= errorM;
}

export function listSpans(trace: Trace, { start, goal }: Path): Span[] {
  const spans = listMappedSpans(trace);
  // A crossing at either end has a kerb on the straight leg.
  const leadInEndM = Math.min(trace.startM, spans.at(0)?.startM ?? Infinity);
  const leadOutStartM = Math.max(trace.endM, spans.at(-1)?.endM ?? 0);
  if (needsLeadIn(start)) spans.unshift(createLeg(trace, 0, leadInEndM));
  if (isEntrance(goal.end) && getOffWayDistanceM(goal) >= MIN_LEG_M) {
    spans.push(createLeg(trace, leadOutStartM, trace.line.lengthM));
  }
  if (spans.at(0)?.type !== 'leg') {
    spans.unshift(createOpeningLeg(trace, spans.at(0)));
  }
  return spans;
}
