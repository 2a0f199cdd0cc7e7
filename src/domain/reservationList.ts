import {
  RESERVATION_STATUSES,
  type Reservation,
  type ReservationDraft,
} from '../types/records';
import {searchKey} from './input';

export const RESERVATION_FILTERS = ['all', 'waiting', 'handed_over'] as const;
export type ReservationFilter = (typeof RESERVATION_FILTERS)[number];

// A changed reservation is a new object, so no key goes stale.
const labelKeys = new WeakMap<ReservationDraft, string>();

function labelKeyOf(reservation: ReservationDraft): string {
  let key = labelKeys.get(reservation);
  if (key === undefined) {
    key = searchKey(reservation.customerLabel);
    labelKeys.set(reservation, key);
  }
  return key;
}

/** One list per status, in the order shown. */
export type ReservationIndex = readonly (readonly {
  key: string;
  reservation: Reservation;
}[])[];

/** Takes them oldest first. Waiting ones come first, and within a status the latest. */
export function indexReservations(
  reservations: readonly Reservation[],
): ReservationIndex {
  const handedOverAt = (reservation: Reservation): number =>
    reservation.handedOverAt?.instant ?? 0;
  return RESERVATION_STATUSES.map(status =>
    reservations
      .filter(reservation => reservation.status === status)
      .sort((a, b) => handedOverAt(a) - handedOverAt(b))
      .reverse()
      .map(reservation => ({key: labelKeyOf(reservation), reservation})),
  );
}

/** What each filter shows. Within a status, "Rin" stands before "Rinko", and "Rinko" before "Karin". */
export function searchReservations(
  index: ReservationIndex,
  typed: string,
): Record<ReservationFilter, Reservation[]> {
  const wanted = searchKey(typed);
  const [waiting = [], handedOver = [], cancelled = []] = index.map(entries => {
    const whole: Reservation[] = [];
    const start: Reservation[] = [];
    const inside: Reservation[] = [];
    for (const {key, reservation} of entries) {
      const place = key.indexOf(wanted);
      if (place >= 0) {
        (place > 0 ? inside : key === wanted ? whole : start).push(reservation);
      }
    }
    return whole.concat(start, inside);
  });
  return {
    all: waiting.concat(handedOver, cancelled),
    waiting,
    handed_over: handedOver,
  };
}

/** The waiting reservation that saving this one would make ambiguous. An edit that keeps its label has none. */
export function findNamesake(
  draft: ReservationDraft,
  reservations: readonly Reservation[],
): Reservation | null {
  const key = labelKeyOf(draft);
  const namesakes = stillWaiting(reservations).filter(
    other => labelKeyOf(other) === key,
  );
  return namesakes.some(({id}) => id === draft.id)
    ? null
    : (namesakes[0] ?? null);
}

export function stillWaiting(
  reservations: readonly Reservation[],
): Reservation[] {
  return reservations.filter(({status}) => status === 'waiting');
}
