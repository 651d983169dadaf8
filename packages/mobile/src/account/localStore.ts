// Holds the account data in memory, and mirrors it to the storage and the keychain.
import { shallow } from 'zustand/vanilla/shallow';
import type { Devices } from '../devices';
import type { CancelTimer } from '../devices/clock';
import { createStoredValue } from '../services/storedValue';
import {
  EMPTY_STORED_STATE,
  storedStateSchema,
  type AccountCache,
  type StoredState,
} from './storedState';

export const STORAGE_RETRY_DELAY_MS = 5000;

export interface LocalState extends StoredState {
  /** Null for a guest, and after a 401. */
  token: string | null;
}

/** An update applies at once, and resolves whether it was also stored. */
export interface LocalStore {
  /** Reads the stored state, once. After a rejection it can be called again. */
  loadState: () => Promise<void>;
  getState: () => LocalState;
  updateState: (changes: Partial<LocalState>) => Promise<boolean>;
  /** Does nothing for a guest. */
  updateCache: (
    getChanges: (cache: AccountCache) => Partial<AccountCache>
  ) => Promise<boolean>;
}

// The keychain entry starts with the uid. An entry that outlives its cache, as
// after an iOS reinstall, therefore never signs anyone in.
function getEntryPrefix(cache: AccountCache): string {
  return `${cache.snapshot.profile.uid}:`;
}

function extractToken(
  entry: string | null,
  cache: AccountCache | null
): string | null {
  const prefix = cache && getEntryPrefix(cache);
  return prefix && entry?.startsWith(prefix)
    ? entry.slice(prefix.length)
    : null;
}

function isEmpty({
  cache,
  guestRecentPlaces,
  suspendedQueues,
}: StoredState): boolean {
  return (
    !cache &&
    guestRecentPlaces.length === 0 &&
    Object.keys(suspendedQueues).length === 0
  );
}

export function createLocalStore(
  { clock, keychain, storage }: Pick<Devices, 'clock' | 'keychain' | 'storage'>,
  onChange: (state: LocalState) => void
): LocalStore {
  const storedValue = createStoredValue(storage, 'account', storedStateSchema);
  let state: LocalState = { ...EMPTY_STORED_STATE, token: null };
  let isLoaded = false;
  let lastStoredState = EMPTY_STORED_STATE;
  let lastKeychainEntry: string | null = null;
  let lastWrite = Promise.resolve(true);
  let cancelRetry: CancelTimer | undefined;

  async function writeStorage(storedState: StoredState): Promise<void> {
    if (shallow(storedState, lastStoredState)) return;
    if (isEmpty(storedState)) await storedValue.deleteValue();
    else await storedValue.writeValue(storedState);
    lastStoredState = storedState;
  }

  async function writeKeychain(entry: string | null): Promise<void> {
    if (entry === lastKeychainEntry) return;
    if (entry) await keychain.writeToken(entry);
    else await keychain.deleteToken();
    lastKeychainEntry = entry;
  }

  async function writeState(): Promise<boolean> {
    // Data that could not be read must not be overwritten.
    if (!isLoaded) return false;
    cancelRetry?.();
    const { token, ...storedState } = state;
    const entry =
      token && storedState.cache && getEntryPrefix(storedState.cache) + token;
    try {
      await writeStorage(storedState).finally(() => writeKeychain(entry));
      return true;
    } catch {
      cancelRetry = clock.startTimeout(
        () => void scheduleWrite(),
        STORAGE_RETRY_DELAY_MS
      );
      return false;
    }
  }

  function scheduleWrite(): Promise<boolean> {
    lastWrite = lastWrite.then(writeState);
    return lastWrite;
  }

  function updateState(changes: Partial<LocalState>): Promise<boolean> {
    state = { ...state, ...changes };
    onChange(state);
    return scheduleWrite();
  }

  async function loadState(): Promise<void> {
    if (isLoaded) return;
    const storedState = (await storedValue.readValue()) ?? EMPTY_STORED_STATE;
    // Without the token the cache still shows, and the user is asked to sign in.
    const entry = await keychain.readToken().catch(() => null);
    // A concurrent call may have finished first.
    if (isLoaded) return;
    isLoaded = true;
    lastStoredState = storedState;
    lastKeychainEntry = entry;
    await updateState({
      ...storedState,
      token: extractToken(entry, storedState.cache),
    });
  }

  return {
    loadState,
    getState: () => state,
    updateState,
    updateCache: getChanges =>
      updateState({
        cache: state.cache && { ...state.cache, ...getChanges(state.cache) },
      }),
  };
}
