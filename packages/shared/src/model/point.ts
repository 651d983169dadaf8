// WGS 84 positions, in object form for requests and tuple form for geometry.
import { z } from 'zod';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const pointSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type Point = z.infer<typeof pointSchema>;

export const lonLatSchema = z.tuple([longitudeSchema, latitudeSchema]);
export type LonLat = z.infer<typeof lonLatSchema>;

export function toLonLat({ lat, lon }: Point): LonLat {
  return [lon, lat];
}

export function toPoint(lonLat: LonLat): Point {
  return { lat: lonLat[1], lon: lonLat[0] };
}
