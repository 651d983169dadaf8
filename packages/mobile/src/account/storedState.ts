// The format of the account data in the phone's storage.
import {
  historyEntrySchema,
  placeSchema,
  savedPlaceSchema,
  settingsSchema,
  userProfileSchema,
} from '@noonward/shared';
import { z } from 'zod';

const id = z.string();
const label = z.string();
const timestamp = z.iso.datetime();

const queuedWriteSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('createPlace'),
    id,
    label,
    place: placeSchema,
    createdAt: timestamp,
  }),
  z.object({ type: z.literal('renamePlace'), id, label }),
  z.object({ type: z.literal('deletePlace'), id, label }),
  z.object({
    type: z.literal('recordVisit'),
    id,
    place: placeSchema,
    completed: z.boolean(),
    visitedAt: timestamp,
  }),
  z.object({
    type: z.literal('deleteHistoryEntry'),
    id,
    place: placeSchema,
    before: timestamp,
  }),
  z.object({ type: z.literal('clearHistory'), before: timestamp }),
  z.object({
    type: z.literal('updateSettings'),
    changes: settingsSchema.partial(),
  }),
]);
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

const snapshotSchema = z.object({
  profile: userProfileSchema,
  savedPlaces: savedPlaceSchema.array(),
  history: historyEntrySchema.array(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

const accountCacheSchema = z.object({
  /** Only what the server has confirmed. */
  snapshot: snapshotSchema,
  /** Unconfirmed writes, oldest first. */
  queue: queuedWriteSchema.array(),
  hasFetchedLists: z.boolean(),
  /** The server's time minus the phone's. */
  clockOffsetMs: z.number(),
  /** The phone's settings before sign-in, which sign-out restores. */
  guestSettings: settingsSchema,
});
export type AccountCache = z.infer<typeof accountCacheSchema>;

/** One stored value, so that a write leaves the queue and joins the snapshot atomically. */
export const storedStateSchema = z.object({
  /** Null for a guest. */
  cache: accountCacheSchema.nullable(),
  guestRecentPlaces: placeSchema.array(),
  /** By uid: the queue of an account that got a 401 and was then replaced by another. */
  suspendedQueues: z.record(z.string(), queuedWriteSchema.array()),
});
export type StoredState = z.infer<typeof storedStateSchema>;

export const EMPTY_STORED_STATE: StoredState = {
  cache: null,
  guestRecentPlaces: [],
  suspendedQueues: {},
};
