// Stores each corner's cost from a few far-off anchor corners. By the triangle
// inequality these bound the cost between any two corners, which guides the
// search much better than distance does (the ALT method of Goldberg and Harrelson).
import FlatQueue from 'flatqueue';
import { SIGNALS_DETOUR_COST_M } from '../costs';
import {
  ANCHOR_COUNT,
  LINK_FLAGS,
  type CostProfile,
  type TileData,
} from '../tiles/format';

/** The whole graph, with its corners numbered consecutively across tiles. */
interface JoinedGraph {
  firstLinks: Int32Array;
  targets: Int32Array;
  costsM: Float32Array;
  flags: Uint8Array;
  lons: Int32Array;
  lats: Int32Array;
}

function joinTiles(tiles: Map<number, TileData>): JoinedGraph {
  const firstCornersByTile = new Map<number, number>();
  let cornerCount = 0;
  let linkCount = 0;
  for (const [key, { corners, links }] of tiles) {
    firstCornersByTile.set(key, cornerCount);
    cornerCount += corners.lons.length;
    linkCount += links.costsM.length;
  }

  const graph: JoinedGraph = {
    firstLinks: new Int32Array(cornerCount + 1),
    targets: new Int32Array(linkCount),
    costsM: new Float32Array(linkCount),
    flags: new Uint8Array(linkCount),
    lons: new Int32Array(cornerCount),
    lats: new Int32Array(cornerCount),
  };
  let firstLink = 0;
  for (const [key, { corners, links }] of tiles) {
    const firstCorner = firstCornersByTile.get(key);
    graph.firstLinks.set(
      corners.firstLinks.map(link => link + firstLink),
      firstCorner
    );
    graph.lons.set(corners.lons, firstCorner);
    graph.lats.set(corners.lats, firstCorner);
    graph.targets.set(
      links.toCorners.map(
        (corner, link) =>
          corner + (firstCornersByTile.get(links.toTileKeys[link]) ?? 0)
      ),
      firstLink
    );
    graph.costsM.set(links.costsM, firstLink);
    graph.flags.set(links.flags, firstLink);
    firstLink += links.costsM.length;
  }
  return graph;
}

function* listComponents({
  firstLinks,
  targets,
  lons,
}: JoinedGraph): Generator<number[]> {
  const isListed = new Uint8Array(lons.length);
  for (let seed = 0; seed < lons.length; seed++) {
    if (isListed[seed]) continue;
    isListed[seed] = 1;
    const corners = [seed];
    for (const corner of corners) {
      for (
        let link = firstLinks[corner];
        link < firstLinks[corner + 1];
        link++
      ) {
        if (!isListed[targets[link]]) corners.push(targets[link]);
        isListed[targets[link]] = 1;
      }
    }
    yield corners;
  }
}

/** Anchors are spread round the compass, each at the component's far edge. */
function selectAnchor(
  { lons, lats }: JoinedGraph,
  component: number[],
  anchorIndex: number
): number {
  const angle = (2 * Math.PI * anchorIndex) / ANCHOR_COUNT;
  const [east, north] = [Math.sin(angle), Math.cos(angle)];
  return component.reduce((best, corner) =>
    (lons[corner] - lons[best]) * east + (lats[corner] - lats[best]) * north > 0
      ? corner
      : best
  );
}

/** Dijkstra from one anchor in each component. */
function measureCostsFrom(
  { firstLinks, targets, costsM, lons }: JoinedGraph,
  anchors: number[]
): Float64Array {
  const totalsM = new Float64Array(lons.length).fill(Infinity);
  const isSettled = new Uint8Array(lons.length);
  const queue = new FlatQueue();
  for (const anchor of anchors) {
    totalsM[anchor] = 0;
    for (
      let corner: number | undefined = anchor;
      corner !== undefined;
      corner = queue.pop()
    ) {
      if (isSettled[corner]) continue;
      isSettled[corner] = 1;
      for (
        let link = firstLinks[corner];
        link < firstLinks[corner + 1];
        link++
      ) {
        const totalM = totalsM[corner] + costsM[link];
        if (totalM >= totalsM[targets[link]]) continue;
        totalsM[targets[link]] = totalM;
        queue.push(targets[link], totalM);
      }
    }
  }
  return totalsM;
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
  anchorIndex: number,
  totalsM: Float64Array
): void {
  let corner = 0;
  for (const { corners } of tiles.values()) {
    const costsM = corners.anchorCostsM[profile];
    for (
      let index = anchorIndex;
      index < costsM.length;
      index += ANCHOR_COUNT
    ) {
      costsM[index] = totalsM[corner++];
    }
  }
}

/** Fills in every tile's `corners.anchorCostsM`. */
export function addAnchorCosts(tiles: Map<number, TileData>): void {
  const graph = joinTiles(tiles);
  const detourGraph = addDetourSurcharge(graph);
  const components = [...listComponents(graph)];
  for (let index = 0; index < ANCHOR_COUNT; index++) {
    const anchors = components.map(component =>
      selectAnchor(graph, component, index)
    );
    storeAnchorCosts(tiles, 'base', index, measureCostsFrom(graph, anchors));
    storeAnchorCosts(
      tiles,
      'detour',
      index,
      measureCostsFrom(detourGraph, anchors)
    );
  }
}
