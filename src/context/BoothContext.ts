import {createContext} from 'react';
import {useStore, type StoreApi} from 'zustand';
import type {BoothState} from './boothState';
import {useProvided} from './useProvided';

export type BoothStore = StoreApi<BoothState>;

export const BoothContext = createContext<BoothStore | null>(null);

/** For reading the open event inside a handler, without redrawing on each change. */
export function useBoothStore(): BoothStore {
  return useProvided(BoothContext);
}

/** Part of the open event, kept in step with every write. The selector must not build a new object. */
export function useBooth<T>(selector: (booth: BoothState) => T): T {
  return useStore(useBoothStore(), selector);
}
