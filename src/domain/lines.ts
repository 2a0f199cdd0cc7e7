import type {Catalog, Line, PricedLine} from '../types/records';
import {sumOf} from '../utils/collections';
import {found, refuse} from './errors';
import {MAX_QTY} from './limits';

export function totalOf(lines: readonly PricedLine[]): number {
  return sumOf(lines, line => line.unitPrice * line.qty);
}

export function unitsOf(lines: readonly Line[]): number {
  return sumOf(lines, line => line.qty);
}

export function qtyOf(lines: readonly Line[], itemId: string): number {
  return lines.find(line => line.itemId === itemId)?.qty ?? 0;
}

/** Replaces the item's line in place, or adds it last. A quantity of 0 removes it. */
export function withLine<T extends Line>(lines: readonly T[], next: T): T[] {
  const all =
    qtyOf(lines, next.itemId) > 0
      ? lines.map(line => (line.itemId === next.itemId ? next : line))
      : [...lines, next];
  return all.filter(line => line.qty > 0);
}

export function mergeLines(
  lines: readonly Line[],
  more: readonly Line[],
): readonly Line[] {
  return more.reduce(
    (merged, {itemId, qty}) =>
      withLine(merged, {itemId, qty: qtyOf(merged, itemId) + qty}),
    lines,
  );
}

/** The same items in the same quantities, in any order. */
export function sameLines(a: readonly Line[], b: readonly Line[]): boolean {
  const covers = (some: readonly Line[], others: readonly Line[]): boolean =>
    some.every(line => qtyOf(others, line.itemId) === line.qty);
  return covers(a, b) && covers(b, a);
}

/** Drops any price or name that the lines carry. */
export function bareLines(lines: readonly Line[]): Line[] {
  return lines.map(({itemId, qty}) => ({itemId, qty}));
}

export function atCurrentPrices(
  lines: readonly Line[],
  catalog: Catalog,
): PricedLine[] {
  return lines.map(({itemId, qty}) => ({
    itemId,
    qty,
    unitPrice: found(catalog.get(itemId)).price,
  }));
}

export function checkQty(qty: number): void {
  if (!Number.isInteger(qty) || qty < 1 || qty > MAX_QTY) {
    refuse({code: 'quantityLimit', max: MAX_QTY});
  }
}

export function checkLines(lines: readonly Line[]): void {
  if (lines.length === 0) {
    refuse({code: 'noLines'});
  }
  if (new Set(lines.map(line => line.itemId)).size < lines.length) {
    refuse({code: 'repeatedItem'});
  }
  lines.forEach(line => checkQty(line.qty));
}
