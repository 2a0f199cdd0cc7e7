import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {createStore} from 'zustand';
import type {RegisterStore} from '../services/RegisterStore';
import {BoothContext, type BoothStore} from './BoothContext';
import {applyChange, initialBoothState} from './boothState';
import {CartContext} from './CartContext';
import {createTill, type Till} from './createTill';
import {useServices} from './ServicesContext';
import {useToast} from './ToastContext';
import {useProvided} from './useProvided';

export interface OpenEvent {
  booth: BoothStore;
  till: Till;
}

type EventOpener = (eventId: string) => Promise<void>;

export async function loadEvent(
  store: RegisterStore,
  eventId: string,
): Promise<OpenEvent> {
  const [cart, stored] = await Promise.all([
    store.readCart(eventId),
    store.readBooth(eventId),
  ]);
  const booth = createStore(() => initialBoothState(stored));
  return {booth, till: createTill(store, booth, cart)};
}

const OpenEventContext = createContext<EventOpener | null>(null);

/** The last event opened stays loaded and in step with the store, until another takes its place. */
export function OpenEventProvider({
  initial,
  children,
}: PropsWithChildren<{initial: OpenEvent | null}>): ReactElement {
  const {store} = useServices();
  const toast = useToast();
  const [current, setCurrent] = useState(initial);
  const booth = current?.booth ?? null;

  useEffect(() => {
    if (!booth) {
      return undefined;
    }
    store
      .listReservations(booth.getState().event.id)
      .then(reservations => booth.setState({reservations}), toast.showError);
    return store.subscribe(change => {
      // A backup can bring the same id back with other records.
      if (change.eventDeleted && change.eventId === booth.getState().event.id) {
        setCurrent(null);
      }
      booth.setState(state => applyChange(state, change));
    });
  }, [booth, store, toast]);

  const open = useCallback<EventOpener>(
    async eventId => {
      if (booth?.getState().event.id !== eventId) {
        toast.withdrawUndo();
        setCurrent(await loadEvent(store, eventId));
      }
      // A full disk must not keep the operator from their figures.
      store.saveOpenEventId(eventId).catch(toast.showError);
    },
    [booth, store, toast],
  );

  return (
    <OpenEventContext value={open}>
      <BoothContext value={booth}>
        <CartContext value={current?.till ?? null}>{children}</CartContext>
      </BoothContext>
    </OpenEventContext>
  );
}

/** Loads an event for the hub. Navigate there once it resolves. */
export function useOpenEvent(): EventOpener {
  return useProvided(OpenEventContext);
}
