import {useCallback, useRef, useSyncExternalStore} from 'react';
import {offerOf, type Offer} from '../domain/offer';
import {useBoothStore} from './BoothContext';
import {useTill} from './CartContext';

function sameOffer(a: Offer | null, b: Offer | null): boolean {
  return a && b
    ? (Object.keys(a) as (keyof Offer)[]).every(key => a[key] === b[key])
    : a === b;
}

/** One item as the register shows it. Its tile is redrawn only when this changes. Null once it is deleted. */
export function useOffer(itemId: string): Offer | null {
  const booth = useBoothStore();
  const cart = useTill().state;
  const shown = useRef<Offer | null>(null);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [booth.subscribe(onChange), cart.subscribe(onChange)];
      return () => stops.forEach(stop => stop());
    },
    [booth, cart],
  );
  return useSyncExternalStore(subscribe, () => {
    const {catalog} = booth.getState();
    const item = catalog.get(itemId);
    const offer = item ? offerOf(item, cart.getState().lines, catalog) : null;
    if (!sameOffer(shown.current, offer)) {
      shown.current = offer;
    }
    return shown.current;
  });
}
