import type {
  Cart,
  Catalog,
  Line,
  Moment,
  Reservation,
  Sale,
  VoidCause,
} from '../types/records';
import {checkPayable} from './cart';
import {found, refuse} from './errors';
import {checkWhole} from './input';
import {MAX_AMOUNT} from './limits';
import {checkLines, sameLines, totalOf} from './lines';
import {NO_MOVEMENT, type Movement} from './posting';

/** The time of a write, and an id for the sale that it may record. */
export interface Stamp {
  now: Moment;
  saleId: string;
}

export function checkPayment(total: number, received: number): void {
  checkPayable(total);
  if (checkWhole(received, MAX_AMOUNT) < total) {
    refuse({code: 'underpaid'});
  }
}

export function checkVisible(lines: readonly Line[], catalog: Catalog): void {
  for (const line of lines) {
    const {hidden, name} = found(catalog.get(line.itemId));
    if (hidden) {
      refuse({code: 'itemHidden', name});
    }
  }
}

/** Money is only ever recorded at the amount that the screen showed. */
export function checkAsShown(amount: number, shown: number): void {
  if (amount !== shown) {
    refuse({code: 'totalChanged'});
  }
}

export function buildSale(
  cart: Cart,
  terms: Pick<Sale, 'at' | 'received' | 'reservationId'>,
  catalog: Catalog,
): Sale {
  checkLines(cart.lines);
  const total = totalOf(cart.lines);
  checkPayment(total, terms.received);
  return {
    ...terms,
    id: cart.id,
    eventId: cart.eventId,
    total,
    change: terms.received - total,
    status: 'completed',
    lines: cart.lines.map(({itemId, unitPrice, qty}) => ({
      itemId,
      itemName: found(catalog.get(itemId)).name,
      unitPrice,
      qty,
    })),
  };
}

export function planSale(
  cart: Cart,
  received: number,
  catalog: Catalog,
  now: Moment,
): Movement {
  checkVisible(cart.lines, catalog);
  cart.lines.forEach(line =>
    checkAsShown(found(catalog.get(line.itemId)).price, line.unitPrice),
  );
  const recorded = buildSale(
    cart,
    {at: now, received, reservationId: null},
    catalog,
  );
  return {...NO_MOVEMENT, eventId: cart.eventId, recorded};
}

/** A second confirmation of a cart stands for the first only if nothing about it differs. */
export function checkRepeat(sale: Sale, cart: Cart): void {
  if (
    sale.status !== 'completed' ||
    sale.total !== totalOf(cart.lines) ||
    !sameLines(sale.lines, cart.lines)
  ) {
    refuse({code: 'alreadySold'});
  }
}

/** True when voiding the reservation's sale has to ask what happened. */
export function needsVoidCause(reservation: Reservation | null): boolean {
  return reservation?.status === 'handed_over' && reservation.prepaid;
}

export function planVoid(
  sale: Sale,
  linked: Reservation | null,
  cause: VoidCause,
  replacementId: string,
): Movement {
  if (sale.status === 'voided') {
    refuse({code: 'alreadyVoided'});
  }
  const staysPaid = cause === 'handedOverByMistake';
  if (staysPaid && !needsVoidCause(linked)) {
    refuse({code: 'reservationChanged'});
  }
  return {
    eventId: sale.eventId,
    voided: sale,
    recorded: staysPaid ? {...sale, id: replacementId} : null,
    reservationBefore: linked,
    reservation: linked && {
      ...linked,
      status: 'waiting',
      prepaid: staysPaid,
      handedOverAt: null,
    },
  };
}

export function completedSales(sales: readonly Sale[]): Sale[] {
  return sales.filter(sale => sale.status === 'completed');
}
