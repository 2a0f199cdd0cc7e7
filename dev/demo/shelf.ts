import {qtyOf} from '../../src/domain/lines';
import {copiesIn} from '../../src/domain/stock';
import type {
  ItemRecord,
  SaleLine,
  StockAdjustment,
} from '../../src/types/records';
import type {Product} from './plan';
import type {Random} from './random';

const ITEMS_PER_ORDER = [1, 1, 1, 1, 2, 2, 3];
const COPIES_PER_ITEM = [1, 1, 1, 1, 1, 1, 1, 1, 1, 2];
const MOST_TRIES = 1_000;

export interface Shelf {
  /** Takes one customer's order out of what is left. */
  takeOrder(): SaleLine[];
}

export function createShelf(
  products: readonly Product[],
  items: readonly ItemRecord[],
  adjustments: readonly StockAdjustment[],
  random: Random,
): Shelf {
  const productOf = (item: ItemRecord): Product => products[item.sortOrder]!;
  const wishes = items.flatMap(item =>
    Array<ItemRecord>(productOf(item).popularity).fill(item),
  );
  const supply = new Map(
    items.map(item => [item.id, item.initialStock - productOf(item).kept]),
  );

  function move(itemId: string, delta: number): void {
    supply.set(itemId, supply.get(itemId)! + delta);
  }

  function take(item: ItemRecord, qty: number): boolean {
    const copies = copiesIn(item);
    if (copies.some(copy => supply.get(copy.itemId)! < copy.qty * qty)) {
      return false;
    }
    copies.forEach(copy => move(copy.itemId, -copy.qty * qty));
    return true;
  }

  adjustments.forEach(({itemId, delta}) => move(itemId, delta));

  return {
    takeOrder() {
      const lines: SaleLine[] = [];
      const wanted = random.pick(ITEMS_PER_ORDER);
      for (let tries = 0; tries < wanted || lines.length === 0; tries++) {
        if (tries > MOST_TRIES || items.length === 0) {
          throw new Error('Too few items to supply that many orders.');
        }
        const item = random.pick(wishes);
        const qty = random.pick(COPIES_PER_ITEM);
        if (qtyOf(lines, item.id) === 0 && take(item, qty)) {
          lines.push({
            itemId: item.id,
            itemName: item.name,
            unitPrice: item.price,
            qty,
          });
        }
      }
      return lines;
    },
  };
}
