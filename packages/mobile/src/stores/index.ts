// Creates the stores. Features write them and screens read them.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { INITIAL_ACCOUNT_STATE, type AccountState } from './account';
import { INITIAL_EXPLORE_STATE, type ExploreState } from './explore';
import { INITIAL_GUIDANCE_STATE, type GuidanceState } from './guidance';
import { INITIAL_PLACES_STATE, type PlacesState } from './places';
import { INITIAL_POSITION_STATE, type PositionState } from './position';
import { INITIAL_SETTINGS_STATE, type SettingsState } from './settings';
import { INITIAL_SYSTEM_STATE, type SystemState } from './system';
import { INITIAL_WEARABLE_STATE, type WearableState } from './wearable';

export interface Stores {
  account: StoreApi<AccountState>;
  explore: StoreApi<ExploreState>;
  guidance: StoreApi<GuidanceState>;
  places: StoreApi<PlacesState>;
  position: StoreApi<PositionState>;
  settings: StoreApi<SettingsState>;
  system: StoreApi<SystemState>;
  wearable: StoreApi<WearableState>;
}

export function createStores(): Stores {
  return {
    account: createStore(() => INITIAL_ACCOUNT_STATE),
    explore: createStore(() => INITIAL_EXPLORE_STATE),
    guidance: createStore(() => INITIAL_GUIDANCE_STATE),
    places: createStore(() => INITIAL_PLACES_STATE),
    position: createStore(() => INITIAL_POSITION_STATE),
    settings: createStore(() => INITIAL_SETTINGS_STATE),
    system: createStore(() => INITIAL_SYSTEM_STATE),
    wearable: createStore(() => INITIAL_WEARABLE_STATE),
  };
}
