import type {Catalog, Line, Reservation} from '../types/records';
import {checkPayable, withQty} from './cart';
import {found} from './errors';
import {linesDue} from './handOver';
import {atCurrentPrices, bareLines, checkQty, qtyOf, totalOf} from './lines';

export interface Step {
  itemId: string;
  delta: 1 | -1;
}

/** One more or one fewer on an order that draws on `stock`. */
export function stepLines(
  lines: readonly Line[],
  step: Step,
  stock: Catalog,
): Line[] {
  const priced = withQty(
    atCurrentPrices(lines, stock),
    found(stock.get(step.itemId)),
    qtyOf(lines, step.itemId) + step.delta,
    stock,
  );
  return bareLines(priced);
}

/** Extras come out of what anyone may buy, and have to fit into one sale with whatever else is due. */
export function stepExtras(
  reservation: Reservation,
  extras: readonly Line[],
  step: Step,
  catalog: Catalog,
): Line[] {
  const next = stepLines(extras, step, catalog);
  if (step.delta > 0) {
    const due = linesDue(reservation, next, catalog);
    checkQty(qtyOf(due, step.itemId));
    checkPayable(totalOf(due));
  }
  return next;
}
