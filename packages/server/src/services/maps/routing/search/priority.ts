// The order in which the search expands its labels.
import { TURN_COST_M } from '../costs';

/**
 * Estimates are inconsistent by up to one turn, so an expanded label could often
 * be reached again more cheaply. Totals are therefore rounded down to bands one
 * turn wide, never below the parent's, and in a band the lowest cost comes first.
 * The result is still a lower bound on the cost of a path through the label.
 */
export function getPriorityM(
  costM: number,
  estimateM: number,
  parentPriorityM: number
): number {
  const band = Math.max(
    Math.floor((costM + estimateM) / TURN_COST_M),
    Math.ceil(parentPriorityM / TURN_COST_M)
  );
  return band * TURN_COST_M - 1 / (1 + costM);
}
