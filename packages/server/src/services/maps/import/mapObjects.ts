// Presents an extract's nodes, ways and multipolygons in one form.
import type { Point } from '@noonward/shared';
import { groupByKey } from '../multimap';
import { getLonLats, getNodePoint, isClosedRing } from '../osm/geometry';
import type { OsmExtract, OsmNodes, Tags } from '../osm/types';
import { createPointShape, getShapeCenter, type Shape } from '../shapes';

/** OpenStreetMap's own precision. */
const COORDINATE_DIGIT_COUNT = 7;

type TagFilter = (tags: Tags) => boolean;

/** A way or a multipolygon. */
export interface OutlinedObject {
  /** Such as `way/42`. It is the same in every import of the object. */
  id: string;
  tags: Tags;
  /** The node indexes of each line. */
  outline: number[][];
}

export interface MapObject extends Omit<OutlinedObject, 'outline'> {
  position: Point;
  shape: Shape;
  /** Null for a node. */
  outline: number[][] | null;
}

export function createOutlineShape(
  nodes: OsmNodes,
  outline: number[][]
): Shape {
  return {
    lines: outline.map(line => getLonLats(nodes, line)),
    isArea: outline.every(isClosedRing),
  };
}

function roundPoint({ lat, lon }: Point): Point {
  return {
    lat: Number(lat.toFixed(COORDINATE_DIGIT_COUNT)),
    lon: Number(lon.toFixed(COORDINATE_DIGIT_COUNT)),
  };
}

export function* listOutlinedObjects(
  { ways, multipolygons }: OsmExtract,
  isIncluded: TagFilter
): Generator<OutlinedObject> {
  const includedWays = ways.filter(way => isIncluded(way.tags));
  for (const [id, runs] of groupByKey(includedWays, way => way.id)) {
    yield {
      id: `way/${id}`,
      tags: runs[0].tags,
      outline: runs.map(run => run.nodeIndexes),
    };
  }
  for (const { id, tags, outerRings, innerRings } of multipolygons) {
    if (!isIncluded(tags)) continue;
    yield {
      id: `relation/${id}`,
      tags,
      outline: [...outerRings, ...innerRings],
    };
  }
}

/** Yields the objects whose tags pass `isIncluded`: nodes first, each type in id order. */
export function* listMapObjects(
  extract: OsmExtract,
  isIncluded: TagFilter
): Generator<MapObject> {
  const { nodes } = extract;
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
  for (const { id, tags, outline } of listOutlinedObjects(
    extract,
    isIncluded
  )) {
    const shape = createOutlineShape(nodes, outline);
    yield {
      id,
      tags,
      position: roundPoint(getShapeCenter(shape)),
      shape,
      outline,
    };
  }
}
