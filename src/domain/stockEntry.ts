import type {Catalog, Item} from '../types/records';
import {sumOf} from '../utils/collections';
import {refuse} from './errors';
import {parseWhole} from './input';
import {deltaForCount} from './items';
import {MAX_STOCK} from './limits';
import {isSet, ledgerOf} from './stock';

export const ENTRY_MODES = ['remove', 'add', 'count'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];

export type Reason =
  'sample' | 'gift' | 'damaged' | 'restock' | 'recount' | 'other';

/** The likeliest comes first. `other` stands for free text. */
export const REASONS: Record<EntryMode, readonly [Reason, ...Reason[]]> = {
  remove: ['sample', 'gift', 'damaged', 'other'],
  add: ['restock', 'other'],
  count: ['recount', 'other'],
};

/** An empty box is a real count, but no copies is no adjustment. */
export function parseCopies(typed: string, mode: EntryMode): number {
  const copies = parseWhole(typed, MAX_STOCK);
  return copies === 0 && mode !== 'count' ? refuse({code: 'zero'}) : copies;
}

/** Null while the text is not a number that this mode takes. */
export function copiesTyped(typed: string, mode: EntryMode): number | null {
  try {
    return parseCopies(typed, mode);
  } catch {
    return null;
  }
}

export function deltaOfEntry(
  mode: EntryMode,
  copies: number,
  item: Item,
  catalog: Catalog,
): number {
  if (mode === 'count') {
    return deltaForCount(item, copies, catalog);
  }
  return mode === 'add' ? copies : -copies;
}

/** Sets are left out, since their copies are their parts'. */
export function copiesLeft(items: readonly Item[], catalog: Catalog): number {
  return sumOf(items, item => (isSet(item) ? 0 : ledgerOf(item, catalog).left));
}
