import type {Item, ItemDraft, Line} from '../types/records';
import {
  optionalText,
  parseWhole,
  parseWholeOrBlank,
  requiredText,
  searchKey,
} from './input';
import {MAX_PRICE, MAX_STOCK} from './limits';
import {checkQty, qtyOf, withLine} from './lines';

/** An item as its form holds it, with the text just as it was typed. */
export interface TypedItem extends Pick<
  ItemDraft,
  'name' | 'image' | 'category' | 'adultOnly' | 'parts'
> {
  price: string;
  initialStock: string;
  owner: string;
}

export const BLANK_ITEM: TypedItem = {
  name: '',
  price: '',
  initialStock: '',
  image: null,
  category: null,
  adultOnly: false,
  owner: '',
  parts: [],
};

export function parsePrice(typed: string): number {
  return parseWhole(typed, MAX_PRICE);
}

/** May be left blank, for a print run that has not arrived yet. */
export function parseStartingStock(typed: string): number {
  return parseWholeOrBlank(typed, MAX_STOCK);
}

export function ownersOf(items: readonly Item[]): string[] {
  return [...new Set(items.flatMap(item => item.owner ?? []))];
}

/** Another spelling of a known owner is that owner, so that one friend's takings are never split in two. */
export function knownOwner(
  typed: string,
  owners: readonly string[],
): string | null {
  const key = searchKey(typed);
  return owners.find(owner => searchKey(owner) === key) ?? null;
}

export function typedItemOf(item: ItemDraft): TypedItem {
  return {
    name: item.name,
    price: String(item.price),
    initialStock: String(item.initialStock),
    image: item.image,
    category: item.category,
    adultOnly: item.adultOnly,
    owner: item.owner ?? '',
    parts: item.parts,
  };
}

export function readItem(
  id: string,
  typed: TypedItem,
  owners: readonly string[] = [],
): ItemDraft {
  return {
    ...typed,
    id,
    name: requiredText(typed.name),
    price: parsePrice(typed.price),
    initialStock: parseStartingStock(typed.initialStock),
    owner: knownOwner(typed.owner, owners) ?? optionalText(typed.owner),
  };
}

/** Stock sets no limit here: a set may be defined before its parts arrive. */
export function withPartStepped(
  parts: readonly Line[],
  itemId: string,
  by: 1 | -1,
): Line[] {
  const next = withLine(parts, {itemId, qty: qtyOf(parts, itemId) + by});
  next.forEach(part => checkQty(part.qty));
  return next;
}
