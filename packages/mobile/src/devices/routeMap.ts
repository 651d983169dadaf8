// The simplified map component that an entry point hands to App.
import type { LonLat, Point } from '@noonward/shared';
import type { ComponentType } from 'react';

export interface RouteMapProps {
  geometry: LonLat[];
  position: Point | null;
  destination: Point;
}

export type RouteMapComponent = ComponentType<RouteMapProps>;
