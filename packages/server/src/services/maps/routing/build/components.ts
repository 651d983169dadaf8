// Labels the parts of the network that are connected on foot, so that a route
// never starts on a cut-off path and an impossible one is refused without a search.
import { getFarArm, isCrossable, type Arm, type Network } from './junctions';
import type { Line } from './lines';

function sharesCorner(first: Arm, second: Arm): boolean {
  const corners = [first.leftCorner, first.rightCorner];
  return (
    corners.includes(second.leftCorner) || corners.includes(second.rightCorner)
  );
}

function listConnectedArms(arm: Arm): Arm[] {
  const isOpen = isCrossable(arm.junction);
  return arm.junction.arms.filter(
    other =>
      other.edge.facts.access !== 'none' && (isOpen || sharesCorner(arm, other))
  );
}

/** Returns each walkable edge's component, numbered from 1. */
export function labelComponents(network: Network): Map<Line, number> {
  const componentsByEdge = new Map<Line, number>();
  let component = 0;
  for (const [edge, arms] of network.armsByEdge) {
    if (edge.facts.access === 'none' || componentsByEdge.has(edge)) continue;
    componentsByEdge.set(edge, ++component);
    const queue = [...arms];
    for (const arm of queue) {
      for (const next of listConnectedArms(arm)) {
        if (componentsByEdge.has(next.edge)) continue;
        componentsByEdge.set(next.edge, component);
        queue.push(next, getFarArm(network, next));
      }
    }
  }
  return componentsByEdge;
}
