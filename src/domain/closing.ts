import type {CashCount, CashPile} from '../types/cashBox';
import type {Catalog, Item} from '../types/records';
import {DENOMINATIONS, MAX_PILE, valueOfPiles} from './cashBox';
import {parseWhole, parseWholeOrBlank} from './input';
import {MAX_AMOUNT} from './limits';
import {isSet, ledgerOf} from './stock';

export function parseAmount(typed: string): number {
  return parseWhole(typed, MAX_AMOUNT);
}

/** Most coins and notes are absent from a booth's box, so a blank is 0. */
export function parsePileCount(typed: string): number {
  return parseWholeOrBlank(typed, MAX_PILE);
}

/** `typed` follows `DENOMINATIONS`. Empty piles are left out. */
export function parsePiles(typed: readonly string[]): CashPile[] {
  return DENOMINATIONS.map((value, index) => ({
    value,
    count: parsePileCount(typed[index] ?? ''),
  })).filter(pile => pile.count > 0);
}

export function isUncounted(typed: readonly string[]): boolean {
  return typed.every(text => text.trim() === '');
}

/** For a running sum. Null if nothing is typed or any count can't be read: a partial sum would be a wrong one. */
export function readPiles(typed: readonly string[]): CashPile[] | null {
  try {
    return isUncounted(typed) ? null : parsePiles(typed);
  } catch {
    return null;
  }
}

/** What one typed count comes to. 0 while it can't be read. */
export function subtotalOf(value: number, typed: string): number {
  const alone = DENOMINATIONS.map(other => (other === value ? typed : ''));
  return valueOfPiles(readPiles(alone) ?? []);
}

/** Positive when the box holds more than it should. */
export function differenceOf({
  piles,
  expected,
}: Pick<CashCount, 'piles' | 'expected'>): number {
  return valueOfPiles(piles) - expected;
}

/** What there is to count. A set is counted as its parts, and a hidden item only while copies remain. */
export function itemsToCount(items: readonly Item[], catalog: Catalog): Item[] {
  return items.filter(
    item =>
      !isSet(item) && (!item.hidden || ledgerOf(item, catalog).inHand > 0),
  );
}
