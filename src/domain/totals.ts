import type {Day, HourTotals, Item, Sale, Totals} from '../types/records';
import {compareText, sumOf} from '../utils/collections';
import {unitsOf} from './lines';
import {dayOf, hourOf} from './time';

export interface OwnerTotals {
  /** Null is the booth itself. */
  owner: string | null;
  units: number;
  revenue: number;
}

/** What recording (+1) or voiding (−1) a sale does to its hour. */
export function hourDeltaOf(sale: Sale, sign: 1 | -1): HourTotals {
  return {
    day: dayOf(sale.at),
    hour: hourOf(sale.at),
    revenue: sign * sale.total,
    units: sign * unitsOf(sale.lines),
    saleCount: sign,
  };
}

export function sumTotals(parts: readonly Totals[]): Totals {
  return {
    revenue: sumOf(parts, part => part.revenue),
    units: sumOf(parts, part => part.units),
    saleCount: sumOf(parts, part => part.saleCount),
  };
}

/** One entry per hour that still has a sale, oldest first. */
export function mergeHours(entries: readonly HourTotals[]): HourTotals[] {
  const merged = new Map<string, HourTotals>();
  for (const entry of entries) {
    const key = `${entry.day} ${entry.hour}`;
    const earlier = merged.get(key);
    merged.set(
      key,
      earlier ? {...entry, ...sumTotals([earlier, entry])} : entry,
    );
  }
  return [...merged.values()]
    .filter(entry => entry.saleCount > 0)
    .sort((a, b) => compareText(a.day, b.day) || a.hour - b.hour);
}

export function totalsOn(day: Day, hours: readonly HourTotals[]): Totals {
  return sumTotals(hours.filter(entry => entry.day === day));
}

/** Empty unless something is sold on consignment. A set's revenue goes to the set's owner. */
export function totalsByOwner(items: readonly Item[]): OwnerTotals[] {
  if (items.every(item => item.owner === null)) {
    return [];
  }
  return [...new Set(items.map(item => item.owner))].map(owner => {
    const owned = items.filter(item => item.owner === owner);
    return {
      owner,
      units: sumOf(owned, item => item.tally.soldAlone),
      revenue: sumOf(owned, item => item.tally.revenue),
    };
  });
}
