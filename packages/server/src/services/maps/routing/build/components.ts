// Labels the parts of the network that are connected on foot, so that a route
// never starts on a cut-off path and an impossible one is refused without a search.
import {
  getFarArm,
  isCrossable,
  type Arm,
  type NetworkEdge,
} from './junctions';

function sharesCorner(first: Arm, second: Arm): boolean {
  const corners = [first.leftCorner, first.rightCorner];
  return (
    corners.includes(second.leftCorner) || corners.includes(second.rightCorner)
  );
}

function isUnlabelled({ facts, component }: NetworkEdge): boolean {
  return component === 0 && facts.access !== 'none';
}

/** Sets each walkable edge's component, numbered from 1. */
export function labelComponents(edges: NetworkEdge[]): void {
  let component = 0;
  for (const edge of edges) {
    if (!isUnlabelled(edge)) continue;
    edge.component = ++component;
    const queue = [...edge.arms];
    for (const arm of queue) {
      for (const next of arm.junction.arms) {
        if (!isUnlabelled(next.edge)) continue;
        if (!sharesCorner(arm, next) && !isCrossable(arm.junction)) continue;
        next.edge.component = component;
        queue.push(next, getFarArm(next));
      }
    }
  }
}
