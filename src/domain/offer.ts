import type {Catalog, Item, Line} from '../types/records';
import {isAdultOnly} from './cart';
import {qtyOf} from './lines';
import {roomFor, stockLevelOf, type StockLevel} from './stock';

/** All that a tile shows of an item, as plain values, so that an unchanged tile is not redrawn. */
export interface Offer {
  itemId: string;
  name: string;
  image: string | null;
  price: number;
  adultOnly: boolean;
  level: StockLevel;
  /** The most that this order can hold. */
  available: number;
  /** How many this order holds. */
  qty: number;
}

export function offerOf(
  item: Item,
  lines: readonly Line[],
  catalog: Catalog,
): Offer {
  return {
    itemId: item.id,
    name: item.name,
    image: item.image,
    price: item.price,
    adultOnly: isAdultOnly(item.id, catalog),
    level: stockLevelOf(item, catalog),
    available: roomFor(item, lines, catalog),
    qty: qtyOf(lines, item.id),
  };
}

export function isGone(level: StockLevel): level is 'soldOut' | 'reservedOnly' {
  return level === 'soldOut' || level === 'reservedOnly';
}
