// The settings that follow an account between phones.
import { z } from 'zod';

export interface NumberRange {
  min: number;
  max: number;
}

export const SPEECH_RATE_RANGE: NumberRange = { min: 0.5, max: 2 };
export const EXPLORE_RADIUS_RANGE_M: NumberRange = { min: 100, max: 1000 };
const WALK_SPEED_RANGE_MPS: NumberRange = { min: 0.4, max: 2.5 };

export function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const settingsSchema = z.object({
  speechRate: createRangeSchema(SPEECH_RATE_RANGE),
  verbosity: z.enum(['brief', 'full']),
  units: z.enum(['metric', 'imperial']),
  directionStyle: z.enum(['clock', 'cardinal']),
  exploreRadiusM: createRangeSchema(EXPLORE_RADIUS_RANGE_M).int(),
  walkSpeedMps: createRangeSchema(WALK_SPEED_RANGE_MPS),
  defaultView: z.enum(['arrow', 'map']),
  avoidStairs: z.boolean(),
  diagnostics: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];
export type DirectionStyle = Settings['directionStyle'];
export type WordingOptions = Pick<
  Settings,
  'verbosity' | 'units' | 'directionStyle'
>;

export const DEFAULT_SETTINGS: Settings = {
  speechRate: 1,
  verbosity: 'full',
  units: 'metric',
  directionStyle: 'clock',
  exploreRadiusM: 300,
  walkSpeedMps: 1.2,
  defaultView: 'arrow',
  avoidStairs: false,
  diagnostics: false,
};
