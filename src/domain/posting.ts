import type {CashMove} from '../types/cashBox';
import type {
  Catalog,
  HourTotals,
  Item,
  Reservation,
  Sale,
} from '../types/records';
import {checkAvailable} from './stock';
import {countReservation, countSale, type Worksheet} from './tallies';
import {hourDeltaOf} from './totals';

/** What a write that moves money or copies does to the records. */
export interface Movement {
  eventId: string;
  voided: Sale | null;
  recorded: Sale | null;
  reservationBefore: Reservation | null;
  reservation: Reservation | null;
}

/** A movement with its effect on every running total. It is saved whole or not at all. */
export interface Posting extends Movement {
  items: Item[];
  hourDeltas: HourTotals[];
  cashMove: Pick<CashMove, 'amount' | 'reservationId'> | null;
}

export const NO_MOVEMENT = {
  voided: null,
  recorded: null,
  reservationBefore: null,
  reservation: null,
} as const;

/** The stock as it would be without a reservation and a sale: what their replacements may draw on. */
export function catalogWithout(
  catalog: Catalog,
  reservation: Reservation | null,
  sale: Sale | null,
): Worksheet {
  const sheet = new Map(catalog);
  countReservation(sheet, reservation, -1);
  countSale(sheet, sale?.lines ?? [], -1);
  return sheet;
}

function cashMoveOf({
  voided,
  recorded,
  reservationBefore,
  reservation,
}: Movement): Posting['cashMove'] {
  const amount = (recorded?.total ?? 0) - (voided?.total ?? 0);
  const prepaid = reservationBefore?.prepaid || reservation?.prepaid;
  const reservationId = prepaid
    ? ((recorded ?? voided)?.reservationId ?? null)
    : null;
  const isPlainSale = amount > 0 && reservationId === null;
  return amount === 0 || isPlainSale ? null : {amount, reservationId};
}

/** Gives back what the movement releases, then takes what it needs, or refuses. */
export function post(movement: Movement, catalog: Catalog): Posting {
  const {voided, recorded, reservationBefore, reservation} = movement;
  const sheet = catalogWithout(catalog, reservationBefore, voided);
  const setAside =
    reservation?.status === 'waiting' && !reservation.prepaid
      ? reservation.lines
      : [];
  checkAvailable(recorded?.lines ?? [], sheet);
  countSale(sheet, recorded?.lines ?? [], 1);
  checkAvailable(setAside, sheet);
  countReservation(sheet, reservation, 1);
  return {
    ...movement,
    items: [...sheet.values()].filter(item => item !== catalog.get(item.id)),
    hourDeltas: [
      voided && hourDeltaOf(voided, -1),
      recorded && hourDeltaOf(recorded, 1),
    ].filter(delta => delta !== null),
    cashMove: cashMoveOf(movement),
  };
}
