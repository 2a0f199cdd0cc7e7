import type {Reservation} from '../types/records';
import {useBooth} from './BoothContext';

/** One of the open event's reservations, kept in step with every write. Null until they have loaded. */
export function useReservation(id: string | null): Reservation | null {
  return useBooth(
    ({reservations}) =>
      reservations?.find(reservation => reservation.id === id) ?? null,
  );
}
