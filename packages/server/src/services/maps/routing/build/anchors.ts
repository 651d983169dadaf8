// Stores each corner's cost from a few far-off anchor corners. By the triangle
// inequality these bound the cost between any two corners, which guides the
// search much better than distance does (the ALT method of Goldberg and Harrelson).
import FlatQueue from 'flatqueue';
import { getTurnCostM, SIGNALS_DETOUR_COST_M, TURN_COST_M } from '../costs';
import { LINK_FLAGS, type CostProfile, type TileData } from '../tiles/format';
import { joinTiles, listComponents, type JoinedGraph } from './joinedGraph';

/**
 * Odd, so that no anchor lies opposite another and repeats its bound. Most routes
 * need only the 'detour' profile.
 */
const ANCHOR_COUNTS: Record<CostProfile, number> = { base: 5, detour: 9 };
/** Keeps several anchors from falling on the same extreme corner. */
const OFF_AXIS_WEIGHT = 2;

/** The lowest cost so far at each corner, and at the end of each link. */
interface Totals {
  cornerTotalsM: Float64Array;
  linkTotalsM: Float64Array;
}

function getMean(values: Int32Array, corners: number[]): number {
  return (
    corners.reduce((sum, corner) => sum + values[corner], 0) / corners.length
  );
}

/** Anchors are spread round the compass, each at the component's far edge. */
function selectAnchors(
  { lons, lats }: JoinedGraph,
  component: number[],
  anchorCount: number
): number[] {
  const centreLon = getMean(lons, component);
  const centreLat = getMean(lats, component);
  return Array.from({ length: anchorCount }, (_, anchorIndex) => {
    const angle = (2 * Math.PI * anchorIndex) / anchorCount;
    const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
    let best = { corner: component[0], score: -Infinity };
    for (const corner of component) {
      const east = lons[corner] - centreLon;
      const north = lats[corner] - centreLat;
      const offAxis = Math.abs(east * cosine - north * sine);
      const score = east * sine + north * cosine - offAxis * OFF_AXIS_WEIGHT;
      if (score > best.score) best = { corner, score };
    }
    return best.corner;
  });
}

/** Dijkstra from one anchor in each component. A state is the link just taken. */
function measureCostsFrom(
  graph: JoinedGraph,
  anchors: number[],
  { cornerTotalsM, linkTotalsM }: Totals
): void {
  const { firstLinks, toCorners, costsM } = graph;
  cornerTotalsM.fill(Infinity);
  linkTotalsM.fill(Infinity);
  const queue = new FlatQueue();

  function expandCorner(
    corner: number,
    startM: number,
    bearingDeg: number | null
  ): void {
    if (startM >= cornerTotalsM[corner] + TURN_COST_M) return;
    for (let link = firstLinks[corner]; link < firstLinks[corner + 1]; link++) {
      const turnCostM = getTurnCostM(bearingDeg, graph.startBearingsDeg[link]);
      // The bounds hold only if joining two paths costs at most one turn.
      const totalM = startM + Math.min(turnCostM, TURN_COST_M) + costsM[link];
      const next = toCorners[link];
      if (totalM >= cornerTotalsM[next] + TURN_COST_M) continue;
      if (totalM >= linkTotalsM[link]) continue;
      linkTotalsM[link] = totalM;
      if (totalM < cornerTotalsM[next]) cornerTotalsM[next] = totalM;
      queue.push(link, totalM);
    }
  }

  for (const anchor of anchors) {
    cornerTotalsM[anchor] = 0;
    expandCorner(anchor, 0, null);
    for (let link = queue.pop(); link !== undefined; link = queue.pop()) {
      expandCorner(
        toCorners[link],
        linkTotalsM[link],
        graph.endBearingsDeg[link]
      );
    }
  }
}

function addDetourSurcharge(graph: JoinedGraph): JoinedGraph {
  const costsM = graph.costsM.map((costM, link) =>
    graph.flags[link] & LINK_FLAGS.unsignalledMainRoad
      ? costM + SIGNALS_DETOUR_COST_M
      : costM
  );
  return { ...graph, costsM };
}

function storeAnchorCosts(
  tiles: Map<number, TileData>,
  profile: CostProfile,
  graph: JoinedGraph,
  components: number[][]
): void {
  const anchorCount = ANCHOR_COUNTS[profile];
  const anchorsByComponent = components.map(component =>
    selectAnchors(graph, component, anchorCount)
  );
  const costsM = new Float32Array(graph.lons.length * anchorCount);
  // Reused, because each large allocation can trigger a full garbage collection.
  const totals: Totals = {
    cornerTotalsM: new Float64Array(graph.lons.length),
    linkTotalsM: new Float64Array(graph.costsM.length),
  };
  for (let anchorIndex = 0; anchorIndex < anchorCount; anchorIndex++) {
    measureCostsFrom(
      graph,
      anchorsByComponent.map(anchors => anchors[anchorIndex]),
      totals
    );
    for (let corner = 0; corner < graph.lons.length; corner++) {
      costsM[corner * anchorCount + anchorIndex] = totals.cornerTotalsM[corner];
    }
  }
  let start = 0;
  for (const { corners } of tiles.values()) {
    const end = start + corners.lons.length * anchorCount;
    corners.anchorCostsM[profile] = costsM.slice(start, end);
    start = end;
  }
}

/** Sets every tile's `corners.anchorCostsM`. */
export function addAnchorCosts(tiles: Map<number, TileData>): void {
  const graph = joinTiles(tiles);
  const components = listComponents(graph);
  storeAnchorCosts(tiles, 'base', graph, components);
  storeAnchorCosts(tiles, 'detour', addDetourSurcharge(graph), components);
}
