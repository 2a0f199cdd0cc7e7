import {
  GAP,
  GUTTER,
  HEADER_HEIGHT,
  TOUCH,
  TOUCH_LARGE,
} from '../../theme/metrics';
import type {SafeWindow} from '../useSafeWindow';

const MAX_COLUMN = 560;
const MAX_KEY = 112;
/** Two rows of quick amounts, four of digits, and Confirm. Side by side, the last column has five. */
const KEY_ROWS = {stacked: 7, sideBySide: 5};
/** Stacked, the rest of the height goes to the amounts. */
const KEYS_SHARE = 0.65;

export interface KeySpacing {
  keyHeight: number;
  gap: number;
}

export interface CheckoutLayout extends KeySpacing {
  sideBySide: boolean;
  /** In a short window the amounts are set smaller, so that nothing has to scroll. */
  tight: boolean;
  columnWidth: number;
}

export function checkoutLayout({width, height}: SafeWindow): CheckoutLayout {
  const sideBySide = width > height;
  const tight = height < (sideBySide ? 560 : 740);
  const gap = tight ? 4 : GAP;
  const free = height - HEADER_HEIGHT - gap;
  const rowHeight = sideBySide
    ? free / KEY_ROWS.sideBySide
    : (free * KEYS_SHARE) / KEY_ROWS.stacked;
  return {
    sideBySide,
    tight,
    gap,
    keyHeight: Math.min(
      MAX_KEY,
      Math.max(tight ? TOUCH : TOUCH_LARGE, Math.floor(rowHeight - gap)),
    ),
    columnWidth: Math.min(
      MAX_COLUMN,
      sideBySide ? (width - 3 * GUTTER) / 2 : width - 2 * GUTTER,
    ),
  };
}
