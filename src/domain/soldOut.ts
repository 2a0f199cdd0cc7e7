import type {EventSnapshot} from '../types/booth';
import type {Catalog, Moment} from '../types/records';
import {indexById} from '../utils/collections';
import {found} from './errors';
import {completedSales} from './sales';
import {copiesIn, ledgerOf} from './stock';

type StockHistory = Pick<EventSnapshot, 'items' | 'sales' | 'adjustments'>;

interface StockChange {
  at: Moment;
  delta: number;
}

/** What happened to the stock of each of these items, newest first. */
function changesTo(
  itemIds: readonly string[],
  {sales, adjustments}: StockHistory,
  catalog: Catalog,
): Map<string, StockChange[]> {
  const changes = new Map<string, StockChange[]>(itemIds.map(id => [id, []]));
  adjustments.forEach(entry => changes.get(entry.itemId)?.push(entry));
  for (const {at, lines} of completedSales(sales)) {
    for (const line of lines) {
      for (const {itemId, qty} of copiesIn(found(catalog.get(line.itemId)))) {
        changes.get(itemId)?.push({at, delta: -qty * line.qty});
      }
    }
  }
  changes.forEach(list => list.sort((a, b) => b.at.instant - a.at.instant));
  return changes;
}

/** Winds the stock back to the change that left fewer than `needed`. Null if there never were that many. */
function fellBelow(
  needed: number,
  left: number,
  changes: readonly StockChange[],
): Moment | null {
  let before = left;
  return changes.find(({delta}) => (before -= delta) >= needed)?.at ?? null;
}

/** When each item that has none left ran out, by item id. A set runs out with the first of its parts. */
export function soldOutTimes(history: StockHistory): Map<string, Moment> {
  const catalog = indexById(history.items);
  const leftOf = (itemId: string): number =>
    ledgerOf(found(catalog.get(itemId)), catalog).left;
  const gone = history.items.filter(item => leftOf(item.id) === 0);
  const sourceIds = gone.flatMap(copiesIn).map(copy => copy.itemId);
  const changes = changesTo(sourceIds, history, catalog);
  return new Map(
    gone.flatMap(item => {
      const [first] = copiesIn(item)
        .filter(({itemId, qty}) => leftOf(itemId) < qty)
        .map(({itemId, qty}) =>
          fellBelow(qty, leftOf(itemId), found(changes.get(itemId))),
        )
        .filter(moment => moment !== null)
        .sort((a, b) => a.instant - b.instant);
      return first ? [[item.id, first]] : [];
    }),
  );
}
