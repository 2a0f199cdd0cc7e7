import {mergeHours} from '../domain/totals';
import type {Booth, BoothChange} from '../types/booth';
import type {Catalog, Reservation} from '../types/records';
import {indexById} from '../utils/collections';

export interface BoothState extends Booth {
  catalog: Catalog;
  /** Oldest first. Null for a moment after opening, because the register does not wait for them. */
  reservations: readonly Reservation[] | null;
}

export function initialBoothState(booth: Booth): BoothState {
  return {...booth, catalog: indexById(booth.items), reservations: null};
}

function withItems(
  state: BoothState,
  {items = [], removedItemId}: BoothChange,
): Pick<BoothState, 'items' | 'catalog'> {
  if (items.length === 0 && !removedItemId) {
    return {items: state.items, catalog: state.catalog};
  }
  const catalog = new Map(state.catalog);
  items.forEach(item => catalog.set(item.id, item));
  if (removedItemId) {
    catalog.delete(removedItemId);
  }
  return {
    catalog,
    items: [...catalog.values()].sort((a, b) => a.sortOrder - b.sortOrder),
  };
}

function withReservation(
  reservations: readonly Reservation[],
  changed: Reservation,
): Reservation[] {
  return reservations.some(({id}) => id === changed.id)
    ? reservations.map(reservation =>
        reservation.id === changed.id ? changed : reservation,
      )
    : [...reservations, changed];
}

/** Whatever the change leaves alone keeps its identity, so nothing else is redrawn. */
export function applyChange(
  state: BoothState,
  change: BoothChange,
): BoothState {
  if (change.eventId !== state.event.id) {
    return state;
  }
  const {reservations, hours} = state;
  return {
    ...withItems(state, change),
    event: change.event ?? state.event,
    hotspots: change.hotspots ?? state.hotspots,
    hours: change.hourDeltas?.length
      ? mergeHours([...hours, ...change.hourDeltas])
      : hours,
    reservations:
      reservations && change.reservation
        ? withReservation(reservations, change.reservation)
        : reservations,
  };
}
