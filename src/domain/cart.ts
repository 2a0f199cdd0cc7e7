import type {Catalog, Item, Line, PricedLine} from '../types/records';
import {refuse} from './errors';
import {MAX_AMOUNT} from './limits';
import {checkQty, qtyOf, totalOf, withLine} from './lines';
import {roomFor, shortageOf} from './stock';

export type CartChange =
  | {kind: 'removed'; name: string}
  | {kind: 'reduced'; name: string; qty: number}
  | {kind: 'repriced'; name: string; price: number};

export function checkPayable(total: number): void {
  if (total > MAX_AMOUNT) {
    refuse({code: 'totalLimit', max: MAX_AMOUNT});
  }
}

/** Sets one item's quantity in a cart or any other order. Fewer is always allowed; more has to fit. */
export function withQty(
  lines: readonly PricedLine[],
  item: Item,
  qty: number,
  catalog: Catalog,
): PricedLine[] {
  const next = withLine(lines, {itemId: item.id, qty, unitPrice: item.price});
  if (qty > qtyOf(lines, item.id)) {
    if (qty > roomFor(item, lines, catalog)) {
      refuse(shortageOf(item, lines, catalog));
    }
    checkQty(qty);
    checkPayable(totalOf(next));
  }
  return next;
}

/** Brings lines into step with today's prices, stock and visibility. `earlier` names items that are gone. */
export function followCatalog(
  lines: readonly PricedLine[],
  catalog: Catalog,
  earlier: Catalog = catalog,
): {lines: PricedLine[]; changes: CartChange[]} {
  const kept: PricedLine[] = [];
  const changes: CartChange[] = [];
  for (const line of lines) {
    const item = catalog.get(line.itemId);
    const name = (item ?? earlier.get(line.itemId))?.name ?? '';
    const qty =
      item && !item.hidden
        ? Math.min(
            line.qty,
            roomFor(item, kept, catalog),
            payableQty(item, kept),
          )
        : 0;
    if (!item || qty === 0) {
      changes.push({kind: 'removed', name});
      continue;
    }
    if (qty < line.qty) {
      changes.push({kind: 'reduced', name, qty});
    }
    if (item.price !== line.unitPrice) {
      changes.push({kind: 'repriced', name, price: item.price});
    }
    kept.push({itemId: item.id, qty, unitPrice: item.price});
  }
  return {lines: kept, changes};
}

function payableQty(item: Item, others: readonly PricedLine[]): number {
  return item.price === 0
    ? Infinity
    : Math.floor((MAX_AMOUNT - totalOf(others)) / item.price);
}

/** A set is 18+ when any part is. */
export function isAdultOnly(itemId: string, catalog: Catalog): boolean {
  const item = catalog.get(itemId);
  return (
    item !== undefined && (item.adultOnly || needsAgeCheck(item.parts, catalog))
  );
}

export function needsAgeCheck(
  lines: readonly Line[],
  catalog: Catalog,
): boolean {
  return lines.some(line => isAdultOnly(line.itemId, catalog));
}
