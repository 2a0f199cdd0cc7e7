import type {Catalog, Item, ItemDraft, Line} from '../types/records';
import {sumOf} from '../utils/collections';
import {found, refuse, type Shortage} from './errors';
import {qtyOf} from './lines';

const LOW_STOCK = 5;

export interface Ledger {
  starting: number;
  adjusted: number;
  sold: number;
  left: number;
  reserved: number;
  reservedPaid: number;
  available: number;
  /** What a count of the box should find. */
  inHand: number;
}

export type StockLevel = 'plenty' | 'low' | 'reservedOnly' | 'soldOut';

export function isSet(item: ItemDraft): boolean {
  return item.parts.length > 0;
}

/** The stock that one of this item takes. */
export function copiesIn(item: ItemDraft): readonly Line[] {
  return isSet(item) ? item.parts : [{itemId: item.id, qty: 1}];
}

/** A prepaid copy is already in `sold`, so only unpaid reservations reduce `available`. */
function ownLedger({initialStock, tally}: Item): Ledger {
  const sold = tally.soldAlone + tally.soldInSets;
  const left = initialStock + tally.adjusted - sold;
  return {
    starting: initialStock,
    adjusted: tally.adjusted,
    sold,
    left,
    reserved: tally.reservedUnpaid + tally.reservedPaid,
    reservedPaid: tally.reservedPaid,
    available: left - tally.reservedUnpaid,
    inHand: left + tally.reservedPaid,
  };
}

/** How many of the item can be made up, given the supply of each thing in it. */
function wholeUnits(
  item: Item,
  catalog: Catalog,
  supplyOf: (source: Item) => number,
): number {
  return Math.min(
    ...copiesIn(item).map(({itemId, qty}) =>
      Math.floor(supplyOf(found(catalog.get(itemId))) / qty),
    ),
  );
}

/** A set has no stock of its own: it has as many left as its parts make up. */
export function ledgerOf(item: Item, catalog: Catalog): Ledger {
  const ledger = ownLedger(item);
  if (!isSet(item)) {
    return ledger;
  }
  const fromParts = (figure: keyof Ledger): number =>
    wholeUnits(item, catalog, part => ownLedger(part)[figure]);
  return {
    ...ledger,
    left: fromParts('left'),
    available: fromParts('available'),
    inHand: fromParts('inHand'),
  };
}

export function stockLevelOf(item: Item, catalog: Catalog): StockLevel {
  const {available, left} = ledgerOf(item, catalog);
  if (available > 0) {
    return available > LOW_STOCK ? 'plenty' : 'low';
  }
  return left > 0 ? 'reservedOnly' : 'soldOut';
}

function roomBeside(
  item: Item,
  lines: readonly Line[],
  catalog: Catalog,
  figure: 'available' | 'left',
): number {
  const others = lines.filter(line => line.itemId !== item.id);
  const taken = (source: Item): number =>
    sumOf(others, ({itemId, qty}) => {
      const other = catalog.get(itemId);
      return other ? qty * qtyOf(copiesIn(other), source.id) : 0;
    });
  return Math.max(
    0,
    wholeUnits(
      item,
      catalog,
      source => ownLedger(source)[figure] - taken(source),
    ),
  );
}

/** The most of this item that an order can hold, given that its other lines may draw on the same stock. */
export function roomFor(
  item: Item,
  lines: readonly Line[],
  catalog: Catalog,
): number {
  return roomBeside(item, lines, catalog, 'available');
}

export function shortageOf(
  item: Item,
  lines: readonly Line[],
  catalog: Catalog,
): Shortage {
  const count = roomFor(item, lines, catalog);
  const reserved = roomBeside(item, lines, catalog, 'left') - count;
  return {code: 'onlyLeft', itemId: item.id, name: item.name, count, reserved};
}

/** Names the first line that does not fit beside those before it. */
export function checkAvailable(lines: readonly Line[], catalog: Catalog): void {
  lines.forEach(({itemId, qty}, index) => {
    const item = found(catalog.get(itemId));
    const earlier = lines.slice(0, index);
    if (qty > roomFor(item, earlier, catalog)) {
      refuse(shortageOf(item, earlier, catalog));
    }
  });
}

/** The rule that holds after every write: available is never negative. */
export function checkStock(item: Item): void {
  const {left, available, inHand, reserved} = ownLedger(item);
  if (isSet(item) || available >= 0) {
    return;
  }
  refuse(
    inHand >= 0
      ? {
          code: 'heldByReservations',
          itemId: item.id,
          name: item.name,
          count: reserved,
        }
      : {code: 'belowZero', name: item.name, count: -left},
  );
}
