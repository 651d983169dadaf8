// A walking route. Each step carries the facts behind its instruction, so the
// app can reword it for the user's settings.
import { z } from 'zod';
import { lonLatSchema, pointSchema } from './point';
import { textSchema } from './text';

export const MAX_ROUTE_LENGTH_M = 25_000;

/** A missing OpenStreetMap tag is 'unknown', never 'no'. */
const mappedSchema = z.enum(['yes', 'no', 'unknown']);
export type Mapped = z.infer<typeof mappedSchema>;

const sideSchema = z.enum(['left', 'right']);
export type Side = z.infer<typeof sideSchema>;

const crossingSchema = z.object({
  over: z.enum(['road', 'serviceRoad', 'railway', 'tramway']),
  name: z.string().nullable(),
  isMainRoad: z.boolean(),
  control: z.enum(['signals', 'marked', 'unmarked', 'unknown']),
  /** Set when the map states that a marked crossing has no signals. */
  isUnsignalled: z.boolean().optional(),
  sound: mappedSchema,
  tactilePaving: mappedSchema,
  /** 2 or more when islands divide the crossing. */
  stageCount: z.int().min(1),
  /** Set when the second stage lies along the island, to this side. */
  stagger: sideSchema.optional(),
  /** Set when tram tracks run in the road that is crossed. */
  hasTramTracks: z.boolean().optional(),
  /** Set when the crossing lies up the crossed road, away from the corner. */
  setback: z.object({ side: sideSchema, distanceM: z.number() }).optional(),
  /** From the near kerb to the far kerb. */
  lengthM: z.number(),
});
export type Crossing = z.infer<typeof crossingSchema>;

const stairsSchema = z.object({
  direction: z.enum(['up', 'down', 'unknown']),
  stepCount: z.int().nullable(),
  handrail: mappedSchema,
  isEscalator: z.boolean().optional(),
});
export type Stairs = z.infer<typeof stairsSchema>;

const arrivalSchema = z.object({
  endpoint: z.enum(['mainEntrance', 'entrance', 'gate', 'nearestPoint']),
  placeName: z.string().nullable(),
  placeSide: sideSchema.nullable(),
  /** For 'nearestPoint': from the end of the walk to the place's own position. */
  placeDistanceM: z.number().optional(),
  /** What lies between the end of the walk and the place. No side is then given. */
  placeBeyond: z.enum(['road', 'tracks', 'water']).optional(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

/** 'unmapped' is a straight leg between an end of the route and a mapped way. */
export const WAY_KINDS = [
  'street',
  'sidewalk',
  'path',
  'cyclePath',
  'serviceRoad',
  'square',
  'passage',
  'corridor',
  'unmapped',
] as const;
export type WayKind = (typeof WAY_KINDS)[number];

const landmarkSchema = z.object({
  relation: z.enum(['through', 'towards', 'from', 'above', 'under']),
  name: z.string(),
});
export type Landmark = z.infer<typeof landmarkSchema>;

const roadSchema = z.object({
  isMain: z.boolean(),
  sidewalk: mappedSchema,
  /** Set when the sidewalk is unknown on a fast road, a ramp or a road tunnel. */
  mayLackSidewalk: z.boolean().optional(),
});

export const routeStepSchema = z.object({
  index: z.int(),
  instruction: z.string(),
  maneuverType: z.enum([
    'depart',
    'turn',
    'continue',
    'cross',
    'stairs',
    'lift',
    'bridge',
    'underpass',
    'gate',
    'arrive',
  ]),
  /** Where the step begins. For a crossing, the near kerb. */
  location: lonLatSchema,
  /** Distance along `geometry` from the route's start to `location`. */
  offsetM: z.number(),
  /** Distance from `location` to the next step. */
  distanceM: z.number(),
  /** Bearing of the incoming leg; null on the first step. */
  bearingBefore: z.number().nullable(),
  bearingAfter: z.number(),
  /** The turn that begins the step. Any maneuver type can have one. */
  turn: sideSchema.nullable(),
  /** The way that the step follows; for a crossing, the way beyond it. */
  street: z.string().nullable(),
  /** Set when the walker was already on `street`, on the same side. */
  staysOnStreet: z.boolean().optional(),
  wayKind: z.enum(WAY_KINDS).optional(),
  /** Locates a nameless way, stairs, a bridge or an underpass. */
  landmark: landmarkSchema.optional(),
  /** Set when the step follows a road's centreline. */
  road: roadSchema.optional(),
  /** The side of the walker that the carriageway is on. */
  roadSide: sideSchema.nullable(),
  /**
   * First step: the bearing from the street to the side that the walker is
   * assumed on.
   */
  assumedSideDeg: z.number().optional(),
  /** First step: set when a bridge is nearer to the fix than the way started on. */
  assumesGround: z.boolean().optional(),
  crossing: crossingSchema.nullable(),
  stairs: stairsSchema.nullable(),
  /** On a 'gate' step: what is there instead of a gate. */
  barrier: z.enum(['stile', 'barrier']).optional(),
  arrival: arrivalSchema.nullable(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;
export type ManeuverType = RouteStep['maneuverType'];

export const routeSchema = z.object({
  id: z.string(),
  origin: pointSchema,
  /** Where the walk ends, which can differ from the place's own position. */
  destination: pointSchema,
  distanceM: z.number(),
  durationS: z.number(),
  geometry: z.array(lonLatSchema).min(2),
  steps: z.array(routeStepSchema).min(2),
  /** Set when the request asked to avoid stairs and every route has them. */
  hasUnavoidableStairs: z.boolean().optional(),
});
export type Route = z.infer<typeof routeSchema>;

export const routeRequestSchema = z.object({
  from: pointSchema.extend({ accuracyM: z.number().nonnegative().nullish() }),
  to: pointSchema.extend({ providerId: textSchema.max(200).optional() }),
  avoidStairs: z.boolean().optional(),
  /** Reroute hint: the walker's last position on the previous route. */
  previous: pointSchema
    .extend({
      bearingDeg: z.number().min(0).max(360),
      roadSide: sideSchema.nullable(),
    })
    .optional(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;
