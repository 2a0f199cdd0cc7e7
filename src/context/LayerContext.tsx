import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {createStore, type StoreApi} from 'zustand';
import {useProvided} from './useProvided';

/** What is drawn over the screens, by id, lowest first. */
export type Layers = ReadonlyMap<string, ReactElement>;

export interface LayerStack {
  state: StoreApi<Layers>;
  put(id: string, element: ReactElement): void;
  remove(id: string): void;
}

function createLayerStack(): LayerStack {
  const state = createStore<Layers>(() => new Map());
  return {
    state,
    put: (id, element) =>
      state.setState(layers => new Map(layers).set(id, element), true),
    remove: id =>
      state.setState(
        layers => new Map([...layers].filter(([other]) => other !== id)),
        true,
      ),
  };
}

const LayerContext = createContext<LayerStack | null>(null);

export function LayerProvider({children}: PropsWithChildren): ReactElement {
  const [layers] = useState(createLayerStack);
  return <LayerContext value={layers}>{children}</LayerContext>;
}

export function useLayers(): LayerStack {
  return useProvided(LayerContext);
}
