// Fits a route into a view, north up and with equal scale on both axes.
import type { LonLat } from '@noonward/shared';

export interface Size {
  width: number;
  height: number;
}

type ProjectPoint = (point: LonLat) => [x: number, y: number];

const ROUTE_MARGIN = 56;
const EDGE_MARGIN = 20;
// About 50 m, so that a very short route is not magnified without limit.
const MIN_SPAN_DEG = 0.00045;

function measureRange(values: number[]): { center: number; span: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { center: (min + max) / 2, span: max - min };
}

function getFitScale(length: number, spanDeg: number): number {
  return (
    Math.max(0, length - 2 * ROUTE_MARGIN) / Math.max(spanDeg, MIN_SPAN_DEG)
  );
}

function clampToView(offset: number, length: number): number {
  return Math.max(
    EDGE_MARGIN,
    Math.min(length - EDGE_MARGIN, length / 2 + offset)
  );
}

/** A point outside the view, such as a walker far off route, is held at its edge. */
export function createMapProjection(
  geometry: LonLat[],
  { width, height }: Size
): ProjectPoint {
  const lonRange = measureRange(geometry.map(([lon]) => lon));
  const latRange = measureRange(geometry.map(([, lat]) => lat));
  const lonFactor = Math.cos((latRange.center * Math.PI) / 180);
  const scale = Math.min(
    getFitScale(width, lonRange.span * lonFactor),
    getFitScale(height, latRange.span)
  );
  return ([lon, lat]) => [
    clampToView((lon - lonRange.center) * lonFactor * scale, width),
    clampToView((latRange.center - lat) * scale, height),
  ];
}
