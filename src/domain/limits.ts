export const MAX_PRICE = 999_999;
export const MAX_STOCK = 99_999;
export const MAX_QTY = 999;
/** The most that can be received, and so the most that one sale can come to. */
export const MAX_AMOUNT = 9_999_999;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2_000;
