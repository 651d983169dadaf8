// A span is a part of the route that could begin a step.
import type {
  Crossing,
  ManeuverType,
  RouteStep,
  Stairs,
} from '@noonward/shared';

/** A shorter leg is a kink, not something to turn onto. */
export const MIN_LEG_M = 7;

export interface Interval {
  startM: number;
  endM: number;
}

export interface Span extends Interval {
  /**
   * A 'leg' is a roughly straight walk; it begins a step only at a turn or a
   * change of way.
   */
  type:
    Exclude<ManeuverType, 'depart' | 'turn' | 'continue' | 'arrive'> | 'leg';
  startBearingDeg: number;
  endBearingDeg: number;
  crossing?: Crossing;
  stairs?: Stairs;
  barrier?: RouteStep['barrier'];
}

/** Splits `items` into runs, starting a new one wherever `belongsWith` is false. */
export function groupConsecutive<Item>(
  items: Item[],
  belongsWith: (previous: Item, next: Item, group: Item[]) => boolean
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && belongsWith(group[group.length - 1], item, group)) {
      group.push(item);
    } else groups.push([item]);
  }
  return groups;
}

export function getLengthM({ startM, endM }: Interval): number {
  return endM - startM;
}

function getOverlapM(first: Interval, second: Interval): number {
  return (
    Math.min(first.endM, second.endM) - Math.max(first.startM, second.startM)
  );
}

/**
 * Returns the item that overlaps `interval` most, or else the nearest. `items`
 * are in order.
 */
export function findDominant<Item extends Interval>(
  items: Item[],
  interval: Interval
): Item | undefined {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (items[middle].startM <= interval.startM) low = middle;
    else high = middle - 1;
  }
  let best = low;
  for (
    let index = low + 1;
    index < items.length && items[index - 1].endM <= interval.endM;
    index++
  ) {
    if (
      getOverlapM(items[index], interval) > getOverlapM(items[best], interval)
    ) {
      best = index;
    }
  }
  return items.at(best);
}

export function joinIntervals(intervals: Interval[]): Interval {
  return {
    startM: intervals[0].startM,
    endM: intervals[intervals.length - 1].endM,
  };
}

/** Returns the value that all parts share, else 'unknown'. */
export function getCommonValue<Value extends string>(
  values: Value[]
): Value | 'unknown' {
  return values.every(value => value === values[0]) ? values[0] : 'unknown';
}
