import type {
  Catalog,
  HandOverOrder,
  Line,
  Moment,
  PricedLine,
  Reservation,
  Sale,
} from '../types/records';
import {refuse} from './errors';
import {
  atCurrentPrices,
  checkQty,
  mergeLines,
  sameLines,
  totalOf,
} from './lines';
import type {Movement} from './posting';
import {checkWaiting} from './reservations';
import {buildSale, checkAsShown, checkVisible} from './sales';

/** What the customer pays for now: the extras, and the reservation too unless it is prepaid. */
export function linesDue(
  reservation: Reservation,
  extras: readonly Line[],
  catalog: Catalog,
): PricedLine[] {
  return atCurrentPrices(
    mergeLines(reservation.prepaid ? [] : reservation.lines, extras),
    catalog,
  );
}

/** What handing it over would take, before any extras. */
export function amountDue(reservation: Reservation, catalog: Catalog): number {
  return totalOf(linesDue(reservation, [], catalog));
}

export function planHandOver(
  reservation: Reservation,
  order: HandOverOrder,
  catalog: Catalog,
  now: Moment,
): Movement {
  checkWaiting(reservation);
  if (
    order.prepaid !== reservation.prepaid ||
    !sameLines(order.reserved, reservation.lines)
  ) {
    refuse({code: 'reservationChanged'});
  }
  order.extras.forEach(extra => checkQty(extra.qty));
  checkVisible(order.extras, catalog);
  const {eventId} = reservation;
  const lines = linesDue(reservation, order.extras, catalog);
  checkAsShown(totalOf(lines), order.total);
  const terms = {
    at: now,
    received: order.received,
    reservationId: reservation.prepaid ? null : reservation.id,
  };
  return {
    eventId,
    voided: null,
    recorded:
      lines.length > 0
        ? buildSale({id: order.saleId, eventId, lines}, terms, catalog)
        : null,
    reservationBefore: reservation,
    reservation: {...reservation, status: 'handed_over', handedOverAt: now},
  };
}

/** `sale` is the one that the hand-over recorded. A prepayment is left as it is. */
export function planUndoHandOver(
  reservation: Reservation,
  sale: Sale | null,
): Movement {
  const expectedLink = reservation.prepaid ? null : reservation.id;
  const stillStands =
    reservation.status === 'handed_over' &&
    sale?.status !== 'voided' &&
    (sale?.reservationId ?? null) === expectedLink;
  if (!stillStands) {
    refuse({code: 'reservationChanged'});
  }
  return {
    eventId: reservation.eventId,
    voided: sale,
    recorded: null,
    reservationBefore: reservation,
    reservation: {...reservation, status: 'waiting', handedOverAt: null},
  };
}
