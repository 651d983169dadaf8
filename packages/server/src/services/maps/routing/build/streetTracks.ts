// Finds the tram tracks that run in a road but are drawn as ways of their own.
import { createRuler } from '@noonward/shared';
import { getAxisAngle, getBounds, sampleSegment } from '../../geometry';
import type { Line } from './lines';
import { indexSegments, listSegments, type SegmentIndex } from './segments';
import { SAMPLE_SPACING_M } from './sidewalks';

const SEARCH_RADIUS_M = 18;
/** Allows for a centreline or a track that is drawn a little off. */
const DRAWING_ERROR_M = 3;
/** Wide enough for a track that curves from one street into another. */
const MAX_ANGLE_DEG = 50;

/**
 * True when most of `edge` shares a carriageway with the indexed lines: roads
 * for a track, tracks for a road.
 */
function runsWith(edge: Line, others: SegmentIndex): boolean {
  const candidates = others(getBounds(edge.points, SEARCH_RADIUS_M));
  if (candidates.length === 0) return false;
  const ruler = createRuler(edge.points[0][1]);
  const samples = listSegments(edge).flatMap(segment => {
    const bearingDeg = ruler.bearing(segment.start, segment.end);
    return sampleSegment(segment.start, segment.end, SAMPLE_SPACING_M).map(
      point =>
        candidates.some(({ line, start, end }) => {
          const widthM = (edge.facts.road ?? line.facts.road)?.widthM ?? 0;
          return (
            ruler.pointToSegmentDistance(point, start, end) <=
              widthM / 2 + DRAWING_ERROR_M &&
            getAxisAngle(ruler.bearing(start, end), bearingDeg) <= MAX_ANGLE_DEG
          );
        })
    );
  });
  return samples.filter(Boolean).length > samples.length / 2;
}

/** Replaces the facts of the affected `edges`, both the tracks and their roads. */
export function markStreetTracks(edges: Line[], roads: SegmentIndex): void {
  const trackEdges = edges.filter(
    ({ facts }) => facts.kind === 'tramway' && facts.level !== 'underground'
  );
  const tracks = indexSegments(trackEdges);
  for (const edge of trackEdges) {
    if (runsWith(edge, roads)) {
      edge.facts = { ...edge.facts, runsInStreet: true };
    }
  }
  for (const edge of edges) {
    const { road } = edge.facts;
    if (road && runsWith(edge, tracks)) {
      edge.facts = { ...edge.facts, road: { ...road, hasTramTracks: true } };
    }
  }
}
