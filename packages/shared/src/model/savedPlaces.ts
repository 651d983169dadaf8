// Saved places and history entries, and the requests that write them.
import { z } from 'zod';
import { placeSchema } from './place';
import { textSchema } from './text';

export const MAX_LABEL_LENGTH = 60;
export const MAX_SAVED_PLACE_COUNT = 2000;
export const MAX_HISTORY_ENTRY_COUNT = 100;

/** A UUID that the app generates, so that a retried write is recognised. */
export const recordIdSchema = z.guid().toLowerCase();

// Converted to UTC with milliseconds, so that timestamps compare as strings.
const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toISOString())
  // The conversion can leave years 1 to 9999, and PostgreSQL has no year 0.
  .pipe(z.string().regex(/^(?!0000)\d{4}-/));

export const labelSchema = textSchema
  .trim()
  // A screen reader would say nothing for a label of invisible characters.
  .regex(/[^\s\p{Cc}\p{Cf}]/u, 'Enter a name for this place.')
  .max(
    MAX_LABEL_LENGTH,
    `The name can have at most ${MAX_LABEL_LENGTH} characters.`
  );

export const savedPlaceSchema = z.object({
  id: z.string(),
  uid: z.string(),
  label: z.string(),
  place: placeSchema,
  createdAt: z.iso.datetime(),
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const savedPlaceCreationSchema = z.object({
  id: recordIdSchema,
  label: labelSchema,
  place: placeSchema,
});
export type SavedPlaceCreation = z.infer<typeof savedPlaceCreationSchema>;

export const savedPlaceUpdateSchema = z.object({ label: labelSchema });

export const historyEntrySchema = z.object({
  id: z.string(),
  uid: z.string(),
  place: placeSchema,
  visitedAt: z.iso.datetime(),
  completed: z.boolean(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyCreationSchema = z.object({
  id: recordIdSchema,
  place: placeSchema,
  completed: z.boolean().default(false),
  visitedAt: timestampSchema.optional(),
});
export type HistoryCreation = z.infer<typeof historyCreationSchema>;

export const historyUpdateSchema = z.object({
  completed: z.boolean().optional(),
  visitedAt: timestampSchema.optional(),
});
export type HistoryUpdate = z.infer<typeof historyUpdateSchema>;

/** The query of both DELETE /history routes. `before` is the time of the tap. */
export const historyDeletionSchema = z.object({
  before: timestampSchema.optional(),
});
