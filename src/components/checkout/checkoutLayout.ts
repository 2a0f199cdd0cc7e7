import {
  GAP,
  GUTTER,
  HEADER_HEIGHT,
  TOUCH,
  TOUCH_LARGE,
} from '../../theme/metrics';
import {clamp} from '../../utils/numbers';
import type {SafeWindow} from '../useSafeWindow';

const MAX_COLUMN = 560;
const MAX_KEY = 112;
/** Two rows of quick amounts, four of digits, and Confirm. Side by side, the last column has five. */
const KEY_ROWS = {stacked: 7, sideBySide: 5};
/** Stacked, the rest of the height goes to the amounts. */
const KEYS_SHARE = 0.65;
/** The window height that each arrangement needs. */
const LEAST_HEIGHT = {
  stacked: {tightWithBanner: 620, roomy: 740, roomyWithBanner: 840},
  sideBySide: {tightWithBanner: 360, roomy: 560, roomyWithBanner: 600},
};
const CHANGE_SIZE = {smallest: 34, tight: 52, ofWidth: 0.175};

export interface KeySpacing {
  keyHeight: number;
  gap: number;
}

export interface CheckoutLayout extends KeySpacing {
  sideBySide: boolean;
  /** In a short window the amounts are set smaller, so that nothing has to scroll. */
  tight: boolean;
  columnWidth: number;
  changeSize: number;
}

export function checkoutLayout(
  {width, height}: SafeWindow,
  hasBanner: boolean,
): CheckoutLayout {
  const sideBySide = width > height;
  const least = LEAST_HEIGHT[sideBySide ? 'sideBySide' : 'stacked'];
  const tight = height < (hasBanner ? least.roomyWithBanner : least.roomy);
  const tightChange =
    hasBanner && height < least.tightWithBanner
      ? CHANGE_SIZE.smallest
      : CHANGE_SIZE.tight;
  const columnWidth = Math.min(
    MAX_COLUMN,
    sideBySide ? (width - 3 * GUTTER) / 2 : width - 2 * GUTTER,
  );
  const gap = tight ? 4 : GAP;
  const free = height - HEADER_HEIGHT - gap;
  const rowHeight = sideBySide
    ? free / KEY_ROWS.sideBySide
    : (free * KEYS_SHARE) / KEY_ROWS.stacked;
  return {
    sideBySide,
    tight,
    gap,
    columnWidth,
    keyHeight: clamp(
      Math.floor(rowHeight - gap),
      tight ? TOUCH : TOUCH_LARGE,
      MAX_KEY,
    ),
    changeSize: tight
      ? tightChange
      : Math.round(columnWidth * CHANGE_SIZE.ofWidth),
  };
}
