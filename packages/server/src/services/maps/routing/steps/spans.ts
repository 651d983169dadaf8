// A span is a part of the route that could begin a step.
import type { Crossing, ManeuverType, Stairs } from '@noonward/shared';

/** A shorter leg is a kink, not something to turn onto. */
export const MIN_LEG_M = 7;

export interface Interval {
  startM: number;
  endM: number;
}

export interface Span extends Interval {
  /** A 'leg' is a roughly straight walk; it begins a step only at a turn or a change of way. */
  type:
    Exclude<ManeuverType, 'depart' | 'turn' | 'continue' | 'arrive'> | 'leg';
  startBearingDeg: number;
  endBearingDeg: number;
  crossing?: Crossing;
  stairs?: Stairs;
}

/** Splits `items` into runs, starting a new one wherever `belongsWith` is false. */
export function groupConsecutive<Item>(
  items: Item[],
  belongsWith: (previous: Item, next: Item, group: Item[]) => boolean
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && belongsWith(group[group.length - 1], item, group))
      group.push(item);
    else groups.push([item]);
  }
  return groups;
}

export function getLengthM({ startM, endM }: Interval): number {
  return endM - startM;
}

export function getOverlapM(first: Interval, second: Interval): number {
  return (
    Math.min(first.endM, second.endM) - Math.max(first.startM, second.startM)
  );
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
