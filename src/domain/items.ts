import type {Catalog, Item, ItemDraft, StockAdjustment} from '../types/records';
import {found, refuse} from './errors';
import {checkWhole, optionalText, requiredText} from './input';
import {MAX_PRICE, MAX_STOCK} from './limits';
import {bareLines, checkLines, sameLines} from './lines';
import {checkStock, isSet, ledgerOf} from './stock';
import {EMPTY_TALLY} from './tallies';

export function cleanItem(
  draft: ItemDraft,
  catalog: ReadonlyMap<string, ItemDraft>,
): ItemDraft {
  if (isSet(draft)) {
    if (draft.initialStock !== 0) {
      refuse({code: 'setHasNoStock', name: draft.name});
    }
    checkLines(draft.parts);
    const nested = draft.parts
      .map(part => found(catalog.get(part.itemId)))
      .find(isSet);
    if (nested) {
      refuse({code: 'setInSet', name: nested.name});
    }
  }
  return {
    id: draft.id,
    name: requiredText(draft.name),
    price: checkWhole(draft.price, MAX_PRICE),
    initialStock: checkWhole(draft.initialStock, MAX_STOCK),
    image: draft.image,
    category: draft.category,
    adultOnly: draft.adultOnly,
    owner: optionalText(draft.owner),
    parts: bareLines(draft.parts),
  };
}

export function newItem(
  draft: ItemDraft,
  eventId: string,
  sortOrder: number,
): Item {
  return {...draft, eventId, sortOrder, hidden: false, tally: EMPTY_TALLY};
}

/** A set's parts are fixed once it has history, so that a void returns the right copies. */
export function editedItem(
  before: Item,
  draft: ItemDraft,
  hasHistory: boolean,
): Item {
  if (
    isSet(before) !== isSet(draft) ||
    (hasHistory && !sameLines(before.parts, draft.parts))
  ) {
    refuse({code: 'partsFixed', name: before.name});
  }
  const item = {...before, ...draft};
  checkStock(item);
  return item;
}

export function setHolding(
  itemId: string,
  items: readonly Item[],
): Item | undefined {
  return items.find(item => item.parts.some(part => part.itemId === itemId));
}

export function checkDeletable(
  item: Item,
  hasHistory: boolean,
  items: readonly Item[],
): void {
  if (hasHistory) {
    refuse({code: 'itemHasHistory', name: item.name});
  }
  const set = setHolding(item.id, items);
  if (set) {
    refuse({code: 'partOfSet', name: set.name});
  }
}

/** `span` runs, in order, between the moved item and its target. They trade the same places among themselves. */
export function movedWithin(span: readonly Item[], movedId: string): Item[] {
  const shift = span[0]?.id === movedId ? -1 : 1;
  return span.map((item, index) => ({
    ...item,
    sortOrder: found(span.at((index + shift) % span.length)).sortOrder,
  }));
}

export function cleanAdjustment(
  adjustment: StockAdjustment,
  item: ItemDraft,
): StockAdjustment {
  if (isSet(item)) {
    refuse({code: 'setHasNoStock', name: item.name});
  }
  if (checkWhole(Math.abs(adjustment.delta), MAX_STOCK) === 0) {
    refuse({code: 'zero'});
  }
  return {...adjustment, reason: requiredText(adjustment.reason)};
}

/** "I counted N" counts the copies set aside too. */
export function deltaForCount(
  item: Item,
  counted: number,
  catalog: Catalog,
): number {
  return checkWhole(counted, MAX_STOCK) - ledgerOf(item, catalog).inHand;
}
