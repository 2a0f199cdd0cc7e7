import type {
  Catalog,
  Line,
  PricedLine,
  Reservation,
  ReservationDraft,
  Sale,
} from '../types/records';
import {checkPayable} from './cart';
import {refuse} from './errors';
import {optionalText, requiredText} from './input';
import {MAX_NOTE_LENGTH} from './limits';
import {
  atCurrentPrices,
  bareLines,
  checkLines,
  qtyOf,
  sameLines,
  totalOf,
} from './lines';
import type {Movement} from './posting';
import {buildSale, checkAsShown, checkVisible, type Stamp} from './sales';

/** A stored reservation with its completed sale. Both are null for a new one. */
export interface Standing {
  reservation: Reservation | null;
  payment: Sale | null;
}

export interface Quote {
  lines: PricedLine[];
  total: number;
  /** What saving would collect (+) or refund (−). */
  difference: number;
}

export function checkWaiting({status}: Reservation): void {
  if (status !== 'waiting') {
    refuse({
      code:
        status === 'cancelled' ? 'reservationCancelled' : 'alreadyHandedOver',
    });
  }
}

export function parseNote(typed: string | null): string | null {
  return optionalText(typed, MAX_NOTE_LENGTH);
}

export function cleanReservation(draft: ReservationDraft): ReservationDraft {
  checkLines(draft.lines);
  return {
    id: draft.id,
    eventId: draft.eventId,
    customerLabel: requiredText(draft.customerLabel),
    note: parseNote(draft.note),
    prepaid: draft.prepaid,
    lines: bareLines(draft.lines),
  };
}

/** While a reservation stays paid, items already on it keep the price paid. */
export function quoteReservation(
  order: {lines: readonly Line[]; prepaid: boolean},
  payment: Sale | null,
  catalog: Catalog,
): Quote {
  const paidLines = order.prepaid ? (payment?.lines ?? []) : [];
  const lines = atCurrentPrices(order.lines, catalog).map(line => ({
    ...line,
    unitPrice:
      paidLines.find(paid => paid.itemId === line.itemId)?.unitPrice ??
      line.unitPrice,
  }));
  const total = totalOf(lines);
  return {
    lines,
    total,
    difference: (order.prepaid ? total : 0) - (payment?.total ?? 0),
  };
}

export function planReservation(
  typed: ReservationDraft,
  settled: number,
  {reservation: before, payment}: Standing,
  catalog: Catalog,
  {now, saleId}: Stamp,
): Movement {
  if (before) {
    checkWaiting(before);
  }
  const draft = cleanReservation(typed);
  const {eventId} = draft;
  checkVisible(
    draft.lines.filter(line => qtyOf(before?.lines ?? [], line.itemId) === 0),
    catalog,
  );
  const {lines, total, difference} = quoteReservation(draft, payment, catalog);
  checkPayable(total);
  checkAsShown(difference, settled);
  const paymentStands =
    draft.prepaid && payment !== null && sameLines(payment.lines, lines);
  // A replacement keeps the original's time, so that no revenue moves to another day.
  const terms = {
    at: payment?.at ?? now,
    received: total,
    reservationId: draft.id,
  };
  return {
    eventId,
    voided: paymentStands ? null : payment,
    recorded:
      draft.prepaid && !paymentStands
        ? buildSale({id: saleId, eventId, lines}, terms, catalog)
        : null,
    reservationBefore: before,
    reservation: {
      ...draft,
      status: 'waiting',
      createdAt: before?.createdAt ?? now,
      handedOverAt: null,
    },
  };
}

export function planCancellation(
  reservation: Reservation,
  payment: Sale | null,
  refunded: number,
): Movement {
  checkWaiting(reservation);
  checkAsShown(payment?.total ?? 0, refunded);
  return {
    eventId: reservation.eventId,
    voided: payment,
    recorded: null,
    reservationBefore: reservation,
    reservation: {...reservation, status: 'cancelled', prepaid: false},
  };
}
