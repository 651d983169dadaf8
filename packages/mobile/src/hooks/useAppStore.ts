// Subscribes a component to part of one store.
import { useStore, type ExtractState, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Stores } from '../stores';
import { useRuntime } from './useRuntime';

type States = { [Name in keyof Stores]: ExtractState<Stores[Name]> };
type StoresByName = { [Name in keyof States]: StoreApi<States[Name]> };

/** The selection is compared shallowly, so `selector` may build an object or array. */
export function useAppStore<Name extends keyof States, Selection>(
  name: Name,
  selector: (state: States[Name]) => Selection
): Selection {
  const stores: StoresByName = useRuntime().stores;
  const store: StoreApi<States[Name]> = stores[name];
  return useStore(store, useShallow(selector));
}
