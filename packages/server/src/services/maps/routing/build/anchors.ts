// Stores each corner's cost from a few far-off anchor corners. By the triangle
// inequality these bound the cost between any two corners, which guides the
// search much better than distance does (the ALT method of Goldberg and Harrelson).
import FlatQueue from 'flatqueue';
import { getTurnCostM, SIGNALS_DETOUR_COST_M, TURN_COST_M } from '../costs';
import { LINK_FLAGS, type CostProfile, type TileData } from '../tiles/format';
import { joinTiles, listComponents, type JoinedGraph } from './joinedGraph';

/** Odd, so that no anchor lies opposite another and repeats its bound. */
const ANCHOR_COUNT = 9;
/** Keeps several anchors from falling on the same extreme corner. */
const OFF_AXIS_WEIGHT = 2;

function getMean(values: Int32Array, corners: number[]): number {
  return (
    corners.reduce((sum, corner) => sum + values[corner], 0) / corners.length
  );
}

/** Anchors are spread round the compass, each at the component's far edge. */
function selectAnchors(
  { lons, lats }: JoinedGraph,
  component: number[]
): number[] {
  const centreLon = getMean(lons, component);
  const centreLat = getMean(lats, component);
  return Array.from({ length: ANCHOR_COUNT }, (_, anchorIndex) => {
    const angle = (2 * Math.PI * anchorIndex) / ANCHOR_COUNT;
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
function measureCostsFrom(graph: JoinedGraph, anchors: number[]): Float64Array {
  const { firstLinks, toCorners, costsM } = graph;
  const cornerTotalsM = new Float64Array(graph.lons.length).fill(Infinity);
  const linkTotalsM = new Float64Array(costsM.length).fill(Infinity);
  const queue = new FlatQueue();

  function expandCorner(
    corner: number,
    startM: number,
    bearingDeg: number | null
  ): void {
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
  return cornerTotalsM;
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
  anchorsByComponent: number[][]
): void {
  const costsM = new Float32Array(graph.lons.length * ANCHOR_COUNT);
  for (let anchorIndex = 0; anchorIndex < ANCHOR_COUNT; anchorIndex++) {
    const totalsM = measureCostsFrom(
      graph,
      anchorsByComponent.map(anchors => anchors[anchorIndex])
    );
    for (let corner = 0; corner < totalsM.length; corner++) {
      costsM[corner * ANCHOR_COUNT + anchorIndex] = totalsM[corner];
    }
  }
  let start = 0;
  for (const { corners } of tiles.values()) {
    const end = start + corners.lons.length * ANCHOR_COUNT;
    corners.anchorCostsM[profile] = costsM.slice(start, end);
    start = end;
  }
}

/** Sets every tile's `corners.anchorCostsM`. */
export function addAnchorCosts(tiles: Map<number, TileData>): void {
  const graph = joinTiles(tiles);
  const anchors = listComponents(graph).map(component =>
    selectAnchors(graph, component)
  );
  storeAnchorCosts(tiles, 'base', graph, anchors);
  storeAnchorCosts(tiles, 'detour', addDetourSurcharge(graph), anchors);
}
