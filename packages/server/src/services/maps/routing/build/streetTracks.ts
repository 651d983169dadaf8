// Finds the tram tracks that run in a road but are drawn as ways of their own.
import { createRuler, type LonLat } from '@noonward/shared';
import {
  getAxisAngle,
  getBounds,
  measureBearingDeg,
  sampleSegment,
} from '../../geometry';
import type { Line } from './lines';
import { listSegments, type SegmentIndex } from './segments';
import { SAMPLE_SPACING_M } from './sidewalks';

const SEARCH_RADIUS_M = 18;
/** Allows for a centreline or a track that is drawn a little off. */
const DRAWING_ERROR_M = 3;
/** Wide enough for a track that curves from one street into another. */
const MAX_ANGLE_DEG = 50;

function isInCarriageway(
  roads: SegmentIndex,
  point: LonLat,
  bearingDeg: number
): boolean {
  const ruler = createRuler(point[1]);
  return roads(getBounds([point], SEARCH_RADIUS_M)).some(
    ({ line, start, end }) =>
      ruler.pointToSegmentDistance(point, start, end) <=
        (line.facts.road?.widthM ?? 0) / 2 + DRAWING_ERROR_M &&
      getAxisAngle(measureBearingDeg(start, end), bearingDeg) <= MAX_ANGLE_DEG
  );
}

/** Replaces the facts of the affected `edges`. */
export function markStreetTracks(edges: Line[], roads: SegmentIndex): void {
  for (const edge of edges.filter(({ facts }) => facts.kind === 'tramway')) {
    const samples = listSegments(edge).flatMap(({ start, end }) =>
      sampleSegment(start, end, SAMPLE_SPACING_M).map(point =>
        isInCarriageway(roads, point, measureBearingDeg(start, end))
      )
    );
    if (samples.filter(Boolean).length > samples.length / 2) {
      edge.facts = { ...edge.facts, runsInStreet: true };
    }
  }
}
