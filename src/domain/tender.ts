import {checkWhole} from './input';
import {MAX_AMOUNT} from './limits';

export const FIXED_NOTES: readonly number[] = [1_000, 5_000, 10_000];
const ROUNDING_STEPS: readonly number[] = [500, ...FIXED_NOTES];

export const KEYS = [
  '7',
  '8',
  '9',
  '4',
  '5',
  '6',
  '1',
  '2',
  '3',
  '0',
  '00',
  'back',
] as const;
export type Key = (typeof KEYS)[number];

export interface Tender {
  amount: number;
  /** False after a quick button, so that the next digit starts afresh. */
  typing: boolean;
}

export const NO_TENDER: Tender = {amount: 0, typing: true};

/** The round amounts that a customer is likely to hand over and that have no fixed button. */
export function extraAmounts(total: number): number[] {
  const rounded = new Set(
    ROUNDING_STEPS.map(step => Math.ceil(total / step) * step),
  );
  return [...rounded].filter(
    amount =>
      amount !== total && amount <= MAX_AMOUNT && !FIXED_NOTES.includes(amount),
  );
}

/** Refuses a key that would pass the most that can be received. */
export function afterKey(tender: Tender, key: Key): Tender {
  const amount =
    key === 'back'
      ? Math.floor(tender.amount / 10)
      : Number(`${tender.typing ? tender.amount : ''}${key}`);
  return {amount: checkWhole(amount, MAX_AMOUNT), typing: true};
}
