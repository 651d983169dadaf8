// The links of all tiles as one graph, with corners numbered across the tiles.
import type { CornerTable, LinkTable, TileData } from '../tiles/format';

export type JoinedGraph = Pick<CornerTable, 'firstLinks' | 'lons' | 'lats'> &
  Pick<
    LinkTable,
    'toCorners' | 'costsM' | 'startBearingsDeg' | 'endBearingsDeg' | 'flags'
  >;

export function joinTiles(tiles: Map<number, TileData>): JoinedGraph {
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
    lons: new Int32Array(cornerCount),
    lats: new Int32Array(cornerCount),
    toCorners: new Int32Array(linkCount),
    costsM: new Float32Array(linkCount),
    startBearingsDeg: new Int16Array(linkCount),
    endBearingsDeg: new Int16Array(linkCount),
    flags: new Uint8Array(linkCount),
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
    graph.toCorners.set(
      links.toCorners.map(
        (corner, link) =>
          corner + (firstCornersByTile.get(links.toTileKeys[link]) ?? 0)
      ),
      firstLink
    );
    graph.costsM.set(links.costsM, firstLink);
    graph.startBearingsDeg.set(links.startBearingsDeg, firstLink);
    graph.endBearingsDeg.set(links.endBearingsDeg, firstLink);
    graph.flags.set(links.flags, firstLink);
    firstLink += links.costsM.length;
  }
  return graph;
}

/** Returns the corners of each connected component. */
export function listComponents({
  firstLinks,
  toCorners,
  lons,
}: JoinedGraph): number[][] {
  const components: number[][] = [];
  const isListed = new Uint8Array(lons.length);
  for (let seed = 0; seed < lons.length; seed++) {
    if (isListed[seed]) continue;
    isListed[seed] = 1;
    const corners = [seed];
    for (const corner of corners) {
      const endLink = firstLinks[corner + 1];
      for (let link = firstLinks[corner]; link < endLink; link++) {
        if (!isListed[toCorners[link]]) corners.push(toCorners[link]);
        isListed[toCorners[link]] = 1;
      }
    }
    components.push(corners);
  }
  return components;
}
