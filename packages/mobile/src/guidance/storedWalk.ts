// Keeps the walk in storage, so that it can be resumed after the app is killed.
import { placeSchema, routeSchema } from '@noonward/shared';
import { z } from 'zod';
import type { KeyValueStorage } from '../devices/storage';
import { createStoredValue } from '../services/storedValue';
import type { Walk, WalkPlan } from './engine/walk';

const storedWalkSchema = z.object({
  place: placeSchema,
  route: routeSchema,
  offsetM: z.number(),
});

export interface StoredWalk {
  readWalk: () => Promise<WalkPlan | null>;
  saveWalk: (walk: Walk) => void;
  deleteWalk: () => void;
}

/** A failed write is only logged: guidance goes on without it. */
export function createStoredWalk(storage: KeyValueStorage): StoredWalk {
  const stored = createStoredValue(storage, 'walk', storedWalkSchema);
  return {
    readWalk: stored.readValue,
    saveWalk: ({ place, track: { route, offsetM } }) => {
      stored.writeValue({ place, route, offsetM }).catch(console.warn);
    },
    deleteWalk: () => {
      stored.deleteValue().catch(console.warn);
    },
  };
}
