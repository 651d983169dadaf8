// Presents an extract's nodes, ways and multipolygons in one form.
import type { Point } from '@noonward/shared';
import { groupByKey } from '../multimap';
import { getLonLats, getNodePoint, isClosedRing } from '../osm/geometry';
import type { OsmExtract, OsmNodes, Tags } from '../osm/types';
import { createPointShape, getShapeCenter, type Shape } from '../shapes';

/** OpenStreetMap's own precision. */
const COORDINATE_DIGIT_COUNT = 7;

export interface MapObject {
  /** Such as `way/42`. It is the same in every import of the object. */
  id: string;
  tags: Tags;
  position: Point;
  shape: Shape;
  /** The node indexes of each line. Null for a node. */
  outline: Int32Array[] | null;
}

function createOutlinedObject(
  nodes: OsmNodes,
  id: string,
  tags: Tags,
  outline: Int32Array[]
): MapObject {
  const shape = {
    lines: outline.map(line => getLonLats(nodes, line)),
    isArea: outline.every(isClosedRing),
  };
  const { lat, lon } = getShapeCenter(shape);
  const position = {
    lat: Number(lat.toFixed(COORDINATE_DIGIT_COUNT)),
    lon: Number(lon.toFixed(COORDINATE_DIGIT_COUNT)),
  };
  return { id, tags, position, shape, outline };
}

/** Yields the objects whose tags pass `isIncluded`: nodes first, each type in id order. */
export function* listMapObjects(
  { nodes, ways, multipolygons }: OsmExtract,
  isIncluded: (tags: Tags) => boolean
): Generator<MapObject> {
  for (const [nodeIndex, tags] of nodes.tagsByIndex) {
    if (!isIncluded(tags)) continue;
    const position = getNodePoint(nodes, nodeIndex);
    yield {
      id: `node/${nodes.ids[nodeIndex]}`,
      tags,
      position,
      shape: createPointShape(position),
      outline: null,
    };
  }
  const includedWays = ways.filter(way => isIncluded(way.tags));
  for (const [id, runs] of groupByKey(includedWays, way => way.id)) {
    yield createOutlinedObject(
      nodes,
      `way/${id}`,
      runs[0].tags,
      runs.map(run => run.nodeIndexes)
    );
  }
  for (const { id, tags, outerRings, innerRings } of multipolygons) {
    if (!isIncluded(tags)) continue;
    yield createOutlinedObject(nodes, `relation/${id}`, tags, [
      ...outerRings,
      ...innerRings,
    ]);
  }
}
