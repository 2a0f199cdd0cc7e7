import {createContext} from 'react';
import {useStore} from 'zustand';
import type {CartState, Till} from './createTill';
import {useProvided} from './useProvided';

export const CartContext = createContext<Till | null>(null);

export function useTill(): Till {
  return useProvided(CartContext);
}

export function useCart<T>(selector: (cart: CartState) => T): T {
  return useStore(useTill().state, selector);
}
