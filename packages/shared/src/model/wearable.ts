// The shoulder wearable's server record, settings and firmware offer.
import { z } from 'zod';
import { createRangeSchema, type NumberRange } from './settings';
import { textSchema } from './text';

export const HAPTIC_LEVEL_RANGE: NumberRange = { min: 1, max: 5 };
export const OBJECT_ALERT_RANGE_M: NumberRange = { min: 1, max: 4 };

export const serialSchema = z
  .string()
  .regex(/^NW\d{6}$/, 'That is not a Noonward serial number.');
const firmwareVersionSchema = textSchema.min(1).max(40);
const batterySchema = z.int().min(0).max(100);

export const wearableSettingsSchema = z.object({
  hapticLevel: createRangeSchema(HAPTIC_LEVEL_RANGE).int(),
  objectAlerts: z.boolean(),
  objectAlertDistanceM: createRangeSchema(OBJECT_ALERT_RANGE_M),
});
export type WearableSettings = z.infer<typeof wearableSettingsSchema>;

export const DEFAULT_WEARABLE_SETTINGS: WearableSettings = {
  hapticLevel: 3,
  objectAlerts: true,
  objectAlertDistanceM: 2,
};

export const wearableSchema = wearableSettingsSchema.extend({
  serial: z.string(),
  uid: z.string(),
  registeredAt: z.iso.datetime(),
  warrantyEndsAt: z.iso.datetime(),
  firmware: z.string(),
  battery: batterySchema.nullable(),
});
export type Wearable = z.infer<typeof wearableSchema>;

export const wearableRegistrationSchema = z.object({
  serial: serialSchema,
  /** Hex HMAC-SHA256 of `serial` under the factory key. */
  proof: z.string().max(200),
  firmware: firmwareVersionSchema,
});
export type WearableRegistration = z.infer<typeof wearableRegistrationSchema>;

export const wearableUpdateSchema = wearableSettingsSchema
  .extend({ firmware: firmwareVersionSchema, battery: batterySchema })
  .partial();
export type WearableUpdate = z.infer<typeof wearableUpdateSchema>;

export const firmwareReleaseSchema = z.object({
  version: z.string(),
  size: z.int(),
  sha256: z.string(),
});
export type FirmwareRelease = z.infer<typeof firmwareReleaseSchema>;
