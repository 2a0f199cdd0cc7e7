import type {EventRecords, EventSnapshot} from '../types/booth';
import type {CashBox} from '../types/cashBox';
import type {Reservation, Sale} from '../types/records';
import {indexById} from '../utils/collections';
import {checkPiles} from './cashBox';
import {found, refuse} from './errors';
import {checkMenu, cleanEvent} from './events';
import {checkWhole, requiredText} from './input';
import {cleanAdjustment, cleanItem, newItem} from './items';
import {MAX_AMOUNT, MAX_PRICE} from './limits';
import {checkLines, qtyOf, sameLines, totalOf} from './lines';
import {cleanReservation} from './reservations';
import {checkPayment, completedSales} from './sales';
import {checkStock} from './stock';
import {addToTally, countReservation, countSale} from './tallies';
import {hourDeltaOf, mergeHours} from './totals';

function check(holds: boolean): void {
  if (!holds) {
    refuse({code: 'recordsDisagree'});
  }
}

function checkSale({lines, total, received, change}: Sale): void {
  checkLines(lines);
  for (const line of lines) {
    checkWhole(line.unitPrice, MAX_PRICE);
    check(requiredText(line.itemName) === line.itemName);
  }
  checkPayment(total, received);
  check(total === totalOf(lines) && change === received - total);
}

function checkAgainstPayment(
  {status, prepaid, handedOverAt, lines}: Reservation,
  payment: Sale | undefined,
): void {
  const handedOver = status === 'handed_over';
  check(handedOver === (handedOverAt !== null));
  if (prepaid) {
    check(status !== 'cancelled' && sameLines(lines, payment?.lines ?? []));
  } else if (handedOver) {
    check(
      lines.every(line => qtyOf(payment?.lines ?? [], line.itemId) >= line.qty),
    );
  } else {
    check(payment === undefined);
  }
}

function checkLinks({
  event,
  items,
  hotspots,
  adjustments,
  reservations,
  sales,
  cashBox,
}: EventRecords): void {
  for (const records of [
    items,
    hotspots,
    adjustments,
    reservations,
    sales,
    cashBox.moves,
    cashBox.counts,
  ]) {
    check(new Set(records.map(({id}) => id)).size === records.length);
  }
  const itemIds = new Set(items.map(item => item.id));
  const reservationIds = new Set([
    null,
    ...reservations.map(reservation => reservation.id),
  ]);
  const orders = [...sales, ...reservations];
  check(
    orders.every(
      order =>
        order.eventId === event.id &&
        order.lines.every(line => itemIds.has(line.itemId)),
    ),
  );
  check(
    [...hotspots, ...adjustments, ...items.flatMap(item => item.parts)].every(
      ({itemId}) => itemIds.has(itemId),
    ),
  );
  check(
    [...sales, ...cashBox.moves].every(({reservationId}) =>
      reservationIds.has(reservationId),
    ),
  );

  const linked = sales.filter(
    sale => sale.status === 'completed' && sale.reservationId !== null,
  );
  const payments = new Map(linked.map(sale => [sale.reservationId, sale]));
  check(payments.size === linked.length);
  reservations.forEach(reservation =>
    checkAgainstPayment(reservation, payments.get(reservation.id)),
  );
}

function checkCashBox({float, moves, counts}: CashBox): void {
  if (float) {
    checkWhole(float.amount, MAX_AMOUNT);
    checkWhole(float.revenueBefore, Number.MAX_SAFE_INTEGER);
  }
  for (const {amount, reservationId} of moves) {
    check(
      checkWhole(Math.abs(amount), MAX_AMOUNT) > 0 &&
        (amount < 0 || reservationId !== null),
    );
  }
  for (const count of counts) {
    checkWhole(count.float, MAX_AMOUNT);
    check(Number.isSafeInteger(count.expected));
    checkPiles(count.piles);
  }
}

/** Holds records from elsewhere to every rule, and counts their running totals afresh. */
export function auditEvent(records: EventRecords): EventSnapshot {
  const {event, hotspots, sales, cashBox} = records;
  checkLinks(records);
  checkCashBox(cashBox);
  sales.forEach(checkSale);
  const drafts = indexById(records.items);
  checkMenu(event.menuImage, hotspots, drafts);
  const adjustments = records.adjustments.map(entry =>
    cleanAdjustment(entry, found(drafts.get(entry.itemId))),
  );
  const reservations = records.reservations.map(entry => ({
    ...entry,
    ...cleanReservation(entry),
  }));
  const completed = completedSales(sales);

  const sheet = indexById(
    [...records.items]
      .sort((a, b) => a.sortOrder - b.sortOrder)
      .map((item, index) => ({
        ...newItem(cleanItem(item, drafts), event.id, index),
        hidden: item.hidden,
      })),
  );
  adjustments.forEach(({itemId, delta}) =>
    addToTally(sheet, itemId, 'adjusted', delta),
  );
  completed.forEach(sale => countSale(sheet, sale.lines, 1));
  reservations.forEach(reservation => countReservation(sheet, reservation, 1));
  const items = [...sheet.values()];
  items.forEach(checkStock);

  const hours = mergeHours(completed.map(sale => hourDeltaOf(sale, 1)));
  return {
    event: {...event, ...cleanEvent(event)},
    items,
    hotspots,
    adjustments,
    reservations,
    sales,
    cashBox,
    hours,
  };
}
