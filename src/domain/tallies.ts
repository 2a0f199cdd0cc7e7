import type {
  Item,
  Line,
  PricedLine,
  Reservation,
  Tally,
} from '../types/records';
import {found} from './errors';

export const EMPTY_TALLY: Tally = {
  adjusted: 0,
  soldAlone: 0,
  soldInSets: 0,
  revenue: 0,
  reservedUnpaid: 0,
  reservedPaid: 0,
};

/** A catalog being worked on. Its entries are replaced, never mutated. */
export type Worksheet = Map<string, Item>;

export function withTally(
  item: Item,
  figure: keyof Tally,
  delta: number,
): Item {
  return {
    ...item,
    tally: {...item.tally, [figure]: item.tally[figure] + delta},
  };
}

export function addToTally(
  sheet: Worksheet,
  itemId: string,
  figure: keyof Tally,
  delta: number,
): void {
  sheet.set(itemId, withTally(found(sheet.get(itemId)), figure, delta));
}

function countLine(
  sheet: Worksheet,
  line: Line,
  sign: 1 | -1,
  own: keyof Tally,
  ofParts: keyof Tally,
): void {
  addToTally(sheet, line.itemId, own, sign * line.qty);
  for (const part of found(sheet.get(line.itemId)).parts) {
    addToTally(sheet, part.itemId, ofParts, sign * line.qty * part.qty);
  }
}

export function countSale(
  sheet: Worksheet,
  lines: readonly PricedLine[],
  sign: 1 | -1,
): void {
  for (const line of lines) {
    countLine(sheet, line, sign, 'soldAlone', 'soldInSets');
    addToTally(sheet, line.itemId, 'revenue', sign * line.qty * line.unitPrice);
  }
}

/** Only a waiting reservation holds copies. */
export function countReservation(
  sheet: Worksheet,
  reservation: Reservation | null,
  sign: 1 | -1,
): void {
  if (reservation?.status === 'waiting') {
    const figure = reservation.prepaid ? 'reservedPaid' : 'reservedUnpaid';
    reservation.lines.forEach(line =>
      countLine(sheet, line, sign, figure, figure),
    );
  }
}
