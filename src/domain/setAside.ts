import type {Catalog, Item, Line, Reservation} from '../types/records';
import {found} from './errors';
import {qtyOf} from './lines';
import {stillWaiting} from './reservationList';
import {copiesIn, isSet} from './stock';

/** One reservation's share of a pile. */
export interface Claim {
  reservation: Reservation;
  qty: number;
  /** The reservation's sets that account for some or all of it. */
  sets: Line[];
}

/** The copies of one item to keep under the table. */
export interface Pile {
  item: Item;
  qty: number;
  paid: number;
  /** In the order they were reserved. */
  claims: Claim[];
}

function claimOn(pile: Pile, reservation: Reservation): Claim {
  const last = pile.claims[pile.claims.length - 1];
  if (last?.reservation === reservation) {
    return last;
  }
  const claim = {reservation, qty: 0, sets: []};
  pile.claims.push(claim);
  return claim;
}

/** What waiting reservations hold, in the items' order. A set counts as its parts, since those are what is in the box. */
export function pilesToSetAside(
  reservations: readonly Reservation[],
  catalog: Catalog,
): Pile[] {
  const piles = new Map<string, Pile>();
  for (const reservation of stillWaiting(reservations)) {
    for (const line of reservation.lines) {
      const reserved = found(catalog.get(line.itemId));
      for (const part of copiesIn(reserved)) {
        const item = found(catalog.get(part.itemId));
        const pile = piles.get(item.id) ?? {item, qty: 0, paid: 0, claims: []};
        const claim = claimOn(pile, reservation);
        const qty = line.qty * part.qty;
        piles.set(item.id, pile);
        pile.qty += qty;
        pile.paid += reservation.prepaid ? qty : 0;
        claim.qty += qty;
        if (isSet(reserved)) {
          claim.sets.push(line);
        }
      }
    }
  }
  return [...piles.values()].sort(
    (a, b) => a.item.sortOrder - b.item.sortOrder,
  );
}

/** The piles that hold back one item's stock. For a set, those of its parts. */
export function pilesBehind(item: Item, piles: readonly Pile[]): Pile[] {
  return piles.filter(pile => qtyOf(copiesIn(item), pile.item.id) > 0);
}
