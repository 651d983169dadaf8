// Keeps the walk in storage, so that it can be resumed after the app is killed.
import { placeSchema, routeSchema } from '@noonward/shared';
import { z } from 'zod';
import type { KeyValueStorage } from '../devices/storage';
import { createStoredValue } from '../services/storedValue';
import type { Walk, WalkPlan } from './engine/walk';

const SAVE_INTERVAL_M = 25;

const storedWalkSchema = z.object({
  place: placeSchema,
  route: routeSchema,
  offsetM: z.number(),
});

export interface StoredWalk {
  readWalk: () => Promise<WalkPlan | null>;
  /** Writes only when the route has changed or the walker has moved on. */
  saveWalk: (walk: Walk) => void;
  deleteWalk: () => void;
}

/** A failed write is only logged: guidance goes on without it. */
export function createStoredWalk(storage: KeyValueStorage): StoredWalk {
  const stored = createStoredValue(storage, 'walk', storedWalkSchema);
  let saved: Required<WalkPlan> | null = null;
  return {
    readWalk: stored.readValue,
    saveWalk: ({ place, track: { route, offsetM } }) => {
      if (
        saved?.route === route &&
        Math.abs(offsetM - saved.offsetM) < SAVE_INTERVAL_M
      )
        return;
      saved = { place, route, offsetM };
      stored.writeValue(saved).catch(console.warn);
    },
    deleteWalk: () => {
      saved = null;
      stored.deleteValue().catch(console.warn);
    },
  };
}
