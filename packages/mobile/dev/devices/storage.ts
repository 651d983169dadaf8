// Simulated storage and keychain over a synchronous key-value backing.
import type { Keychain, KeyValueStorage } from '../../src/devices/storage';

const TOKEN_KEY = 'keychain.token';

/** Satisfied by a browser's Web Storage. */
export type StorageBacking = Pick<
  Storage,
  'getItem' | 'setItem' | 'removeItem'
>;

export function createMemoryBacking(
  items: Map<string, string>
): StorageBacking {
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: key => items.delete(key),
  };
}

export function createSimulatedStorage(
  backing: StorageBacking
): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(backing.getItem(key)),
    setItem: (key, value) => Promise.resolve(backing.setItem(key, value)),
    removeItem: key => Promise.resolve(backing.removeItem(key)),
  };
}

export function createSimulatedKeychain(backing: StorageBacking): Keychain {
  const storage = createSimulatedStorage(backing);
  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: token => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}
