// Gives bridges, underpasses and nameless ways something to be known by: what
// they span, the park they run through, or a named place beside them.
import { interpolatePoint, type Landmark, type LonLat } from '@noonward/shared';
import { getBounds, isInsideRings, measureLengthM } from '../../geometry';
import { getLonLats, isClosedRing } from '../../osm/geometry';
import type { OsmExtract, Tags } from '../../osm/types';
import { createSpatialIndex, type SpatialIndex } from '../../spatialIndex';
import { isObstacle } from '../facts';
import type { Line } from './lines';
import {
  findIntersectedSegments,
  listSegments,
  type SegmentIndex,
} from './segments';

/** Apart from a park, a larger area is a district, which does not locate a path. */
const MAX_PERIMETER_M = 2000;

interface NamedArea {
  name: string;
  rings: LonLat[][];
  perimeterM: number;
}

function isLandmarkArea(tags: Tags): boolean {
  return (
    Boolean(
      tags.leisure ??
      tags.landuse ??
      tags.amenity ??
      tags.tourism ??
      tags.shop ??
      tags.building
    ) ||
    tags.place === 'square' ||
    tags.natural === 'wood' ||
    (tags.highway === 'pedestrian' && tags.area === 'yes')
  );
}

function indexNamedAreas({
  nodes,
  ways,
  multipolygons,
}: OsmExtract): SpatialIndex<NamedArea> {
  const areas: NamedArea[] = [];
  function addArea(tags: Tags, outerRings: number[][]): void {
    if (!tags.name || !isLandmarkArea(tags)) return;
    const rings = outerRings
      .filter(isClosedRing)
      .map(ring => getLonLats(nodes, ring));
    if (rings.length === 0) return;
    const perimeterM = measureLengthM(rings[0]);
    if (tags.leisure || perimeterM <= MAX_PERIMETER_M) {
      areas.push({ name: tags.name, rings, perimeterM });
    }
  }
  for (const { tags, nodeIndexes } of ways) addArea(tags, [nodeIndexes]);
  for (const { tags, outerRings } of multipolygons) {
    addArea({ ...tags, area: 'yes' }, outerRings);
  }
  return createSpatialIndex(areas, ({ rings }) => getBounds(rings.flat()));
}

function findSpannedObstacle(
  edge: Line,
  segments: SegmentIndex
): Landmark | null {
  const { level, name: ownName } = edge.facts;
  if (level === 'ground') return null;
  const name = listSegments(edge)
    .flatMap(({ start, end }) => findIntersectedSegments(segments, start, end))
    .map(({ line }) => line)
    .filter(
      line =>
        isObstacle(line.facts) &&
        !line.nodeIndexes.some(index => edge.nodeIndexes.includes(index))
    )
    .map(({ facts }) => facts.name)
    .find(otherName => otherName !== null && otherName !== ownName);
  return name
    ? { relation: level === 'bridge' ? 'above' : 'under', name }
    : null;
}

function findEnclosingArea(
  { points }: Line,
  areas: SpatialIndex<NamedArea>
): Landmark | null {
  const middleIndex = Math.floor(points.length / 2);
  const middle = interpolatePoint(
    points[middleIndex - 1],
    points[middleIndex],
    0.5
  );
  const smallest = areas(getBounds([middle]))
    .filter(({ rings }) => isInsideRings(middle, rings))
    .sort((first, second) => first.perimeterM - second.perimeterM)
    .at(0);
  return smallest ? { relation: 'through', name: smallest.name } : null;
}

/** Replaces the facts of the nameless walkable `edges` that have a landmark. */
export function addLandmarks(
  edges: Line[],
  extract: OsmExtract,
  segments: SegmentIndex
): void {
  const areas = indexNamedAreas(extract);
  for (const edge of edges) {
    if (edge.facts.access === 'none' || edge.facts.name) continue;
    const landmark =
      findSpannedObstacle(edge, segments) ?? findEnclosingArea(edge, areas);
    if (landmark) edge.facts = { ...edge.facts, landmark };
  }
}
