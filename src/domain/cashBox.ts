import type {CashBox, CashFloat, CashMove, CashPile} from '../types/cashBox';
import {sumOf} from '../utils/collections';
import {refuse} from './errors';
import {checkWhole} from './input';

export const DENOMINATIONS: readonly number[] = [
  10_000, 5_000, 2_000, 1_000, 500, 100, 50, 10, 5, 1,
];
export const MAX_PILE = 9_999;

export const EMPTY_CASH_BOX: CashBox = {float: null, moves: [], counts: []};

export interface CashBalance {
  taken: number;
  givenBack: number;
  /** Ticked prepayments, less their ticked refunds. */
  prepaidInBox: number;
  expected: number;
}

export function valueOfPiles(piles: readonly CashPile[]): number {
  return sumOf(piles, pile => pile.value * pile.count);
}

export function checkPiles(piles: readonly CashPile[]): void {
  for (const {value, count} of piles) {
    checkWhole(count, MAX_PILE);
    if (!DENOMINATIONS.includes(value)) {
      refuse({code: 'recordsDisagree'});
    }
  }
}

/**
 * Until the operator says otherwise, a prepayment bypassed the box, and its refund went back
 * the way the latest payment came. A refund of a prepayment from before the float is cash given back.
 */
export function wentThroughBox(
  move: CashMove,
  moves: readonly CashMove[],
): boolean {
  if (move.throughBox !== null || move.amount > 0) {
    return move.throughBox === true;
  }
  const payment = moves
    .slice(0, moves.indexOf(move))
    .reverse()
    .find(
      other => other.reservationId === move.reservationId && other.amount > 0,
    );
  return !payment || payment.throughBox === true;
}

/** Prepayments and their refunds. */
export function prepaymentsIn(moves: readonly CashMove[]): CashMove[] {
  return moves.filter(move => move.reservationId !== null);
}

export function tickedPrepayments(moves: readonly CashMove[]): CashMove[] {
  return prepaymentsIn(moves).filter(move => wentThroughBox(move, moves));
}

/** `revenue` is the event's revenue now. */
export function balanceOf(
  float: CashFloat,
  moves: readonly CashMove[],
  revenue: number,
): CashBalance {
  const net = (some: readonly CashMove[]): number =>
    sumOf(some, move => move.amount);
  const taken = revenue - float.revenueBefore - net(moves);
  const givenBack = Math.abs(
    net(moves.filter(move => move.reservationId === null)),
  );
  const prepaidInBox = net(tickedPrepayments(moves));
  return {
    taken,
    givenBack,
    prepaidInBox,
    expected: float.amount + taken - givenBack + prepaidInBox,
  };
}
