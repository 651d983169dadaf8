// Drawing helpers that keep the town's definition short.
import { interpolatePoint } from '@noonward/shared';
import type { Tags } from '../../src/services/maps/osm/types';
import { drawNode, drawWay, type MapFeature, type XY } from '../mapDrawing';

const CURVE_SEGMENT_COUNT = 12;
const COLLINEAR_TOLERANCE_M = 1e-6;

/** Returns the vertices of a quadratic Bézier curve. */
export function sampleCurve(start: XY, control: XY, end: XY): XY[] {
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / CURVE_SEGMENT_COUNT;
    return interpolatePoint(
      interpolatePoint(start, control, fraction),
      interpolatePoint(control, end, fraction),
      fraction
    );
  });
}

/** Draws a crossing way, and its tagged node on the road's centreline. */
export function drawCrossing(tags: Tags, start: XY, end: XY): MapFeature[] {
  return [
    drawWay({ highway: 'footway', footway: 'crossing' }, start, end),
    drawNode(
      { highway: 'crossing', ...tags },
      interpolatePoint(start, end, 0.5)
    ),
  ];
}

function getPlanarDistanceM(from: XY, to: XY): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

function findInteriorVertices(start: XY, end: XY, vertices: XY[]): XY[] {
  const lengthM = getPlanarDistanceM(start, end);
  return vertices
    .filter(vertex => {
      const beforeM = getPlanarDistanceM(start, vertex);
      const afterM = getPlanarDistanceM(vertex, end);
      return (
        beforeM > 0 &&
        afterM > 0 &&
        beforeM + afterM - lengthM < COLLINEAR_TOLERANCE_M
      );
    })
    .sort(
      (first, second) =>
        getPlanarDistanceM(start, first) - getPlanarDistanceM(start, second)
    );
}

function getVertices(feature: MapFeature): XY[] {
  if (feature.type === 'node') return [feature.position];
  return feature.type === 'way' ? feature.positions : [];
}

/** Adds to each way every vertex that lies on it, so that junctions share a node. */
export function connectWays(features: MapFeature[]): MapFeature[] {
  const verticesByKey = new Map(
    features.flatMap(getVertices).map(vertex => [vertex.join(), vertex])
  );
  const vertices = [...verticesByKey.values()];
  return features.map(feature => {
    if (feature.type !== 'way') return feature;
    const positions = feature.positions.flatMap((end, index) =>
      index === 0
        ? [end]
        : [
            ...findInteriorVertices(
              feature.positions[index - 1],
              end,
              vertices
            ),
            end,
          ]
    );
    return { ...feature, positions };
  });
}
