// Saved places and history entries, and the requests that write them.
import { z } from 'zod';
import { placeSchema } from './place';
import { textSchema } from './text';

export const MAX_LABEL_LENGTH = 60;
export const MAX_HISTORY_ENTRY_COUNT = 100;

export const labelSchema = textSchema
  .trim()
  .min(1, 'Enter a name for this place.')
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
  id: z.uuid(),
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
  id: z.uuid(),
  place: placeSchema,
  completed: z.boolean().default(false),
  visitedAt: z.iso.datetime({ offset: true }).optional(),
});
export type HistoryCreation = z.infer<typeof historyCreationSchema>;
