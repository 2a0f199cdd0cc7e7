import type {Moment} from './records';

export interface CashFloat {
  amount: number;
  at: Moment;
  /** The event's revenue when the float went in. Every later change to it is money that moved. */
  revenueBefore: number;
}

/** Money that moved other than by a plain sale. */
export interface CashMove {
  id: string;
  at: Moment;
  /** Negative when given back. */
  amount: number;
  /** Set for a prepayment or its refund, which may have bypassed the box. Null for a refund at the table. */
  reservationId: string | null;
  /** The operator's tick. Null until they choose. */
  throughBox: boolean | null;
}

export interface CashPile {
  /** The coin or note, in yen. */
  value: number;
  count: number;
}

export interface CashCount {
  id: string;
  at: Moment;
  float: number;
  expected: number;
  piles: readonly CashPile[];
}

export interface CashBox {
  float: CashFloat | null;
  /** Since the float went in, oldest first. */
  moves: readonly CashMove[];
  /** Oldest first. */
  counts: readonly CashCount[];
}
