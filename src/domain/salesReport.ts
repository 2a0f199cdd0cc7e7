import type {Day, HourTotals, Item, Sale, SaleLine} from '../types/records';
import {sumTotals} from './totals';

/** What a line adds to the revenue: nothing once its sale is voided. */
export function revenueOfLine(sale: Sale, line: SaleLine): number {
  return sale.status === 'voided' ? 0 : line.unitPrice * line.qty;
}

/** Oldest first. */
export function daysWithSales(hours: readonly HourTotals[]): Day[] {
  return [...new Set(hours.map(entry => entry.day))];
}

/** Every hour from a day's first sale to its last, quiet ones included. */
export function hoursOfDay(
  day: Day,
  hours: readonly HourTotals[],
): HourTotals[] {
  const busy = new Map(
    hours.filter(entry => entry.day === day).map(entry => [entry.hour, entry]),
  );
  const filled: HourTotals[] = [];
  const last = Math.max(...busy.keys());
  for (let hour = Math.min(...busy.keys()); hour <= last; hour++) {
    filled.push(busy.get(hour) ?? {day, hour, ...sumTotals([])});
  }
  return filled;
}

/** The items that can be sold both alone and in a set. */
export function idsInSets(items: readonly Item[]): Set<string> {
  return new Set(items.flatMap(item => item.parts.map(part => part.itemId)));
}
