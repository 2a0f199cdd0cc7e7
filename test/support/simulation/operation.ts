import type {Problem} from '../../../src/domain/errors';
import type {RegisterStore} from '../../../src/services/RegisterStore';
import type {Line} from '../../../src/types/records';
import type {Books} from './books';

/** The random numbers behind one operation. Each kind reads them in its own way, so any of them fits any booth. */
export interface Dice {
  target: number;
  amount: number;
  picks: {item: number; qty: number}[];
  flag: boolean;
  /** Whether a prepayment, or its refund, passes through the cash box. */
  throughBox: boolean;
  /** The screen was out of date, or the customer a yen short. */
  slip: 'staleTotal' | 'underpaid' | null;
}

export interface Scene {
  store: RegisterStore;
  /** The operation turns these into what the rules say should stand after it. */
  books: Books;
  /** In step with `books.sales`. The store makes up some of them, so they can't be foretold. */
  saleIds: string[];
  freshId: string;
  wallTime: number;
  memory: {lastHandOver?: {reservationId: string; saleId: string | null}};
}

export type Objections = Partial<Record<Problem['code'], boolean>>;

export interface Forecast {
  call(): Promise<unknown>;
  /** The store must refuse if any of these holds, and for one that does. */
  objections?: Objections;
  /** Yen into the box at the table, or out of it. */
  cash?: number;
  /** Yen paid in advance, or refunded of that. */
  prepayment?: number;
  /** What the box holds after being started afresh. */
  float?: number;
}

/** Null when the booth has nothing to do it to. */
export type Operation = (dice: Dice, scene: Scene) => Forecast | null;

export function pickFrom<T>(choices: readonly T[], die: number): T | undefined {
  return choices[die % choices.length];
}

export function pickLines({picks}: Dice, books: Books): Line[] {
  const byItem = new Map(
    picks.map(({item, qty}) => [pickFrom(books.items, item)!.id, qty]),
  );
  return [...byItem].map(([itemId, qty]) => ({itemId, qty}));
}
