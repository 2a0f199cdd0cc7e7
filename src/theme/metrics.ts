import {clamp} from '../utils/numbers';

/** The smallest control, and the smallest on the way to a sale. */
export const TOUCH = 48;
export const TOUCH_LARGE = 56;

export const GUTTER = 12;
export const GAP = 8;
export const RADIUS = 12;
export const CARD_PADDING = 14;
export const HEADER_HEIGHT = 60;
/** Forms and lists grow no wider than this. */
export const READABLE_WIDTH = 680;
/** Below this height, layouts tighten. */
export const SHORT_WINDOW = 600;
export const MAX_FONT_SCALE = 1.5;
/** For a label whose space can't grow. */
export const TIGHT_FONT_SCALE = 1.1;

export const FONT = {
  regular: 'NotoSansJP-Regular',
  bold: 'NotoSansJP-Bold',
} as const;

export const SHADOW = {
  card: '0 1px 2px rgba(18, 20, 24, 0.08)',
  floating: '0 3px 10px rgba(18, 20, 24, 0.28)',
} as const;

export const TEXT_SIZE = {
  tiny: 11,
  small: 13,
  body: 15,
  large: 17,
  title: 20,
  figure: 24,
  display: 32,
} as const;
export type TextSize = keyof typeof TEXT_SIZE;

export function lineHeightOf(fontSize: number): number {
  return Math.round(fontSize * (fontSize > TEXT_SIZE.title ? 1.25 : 1.4));
}

/** How much a box of fixed height grows to hold large text. It never shrinks. */
export function boxScaleOf(fontScale: number): number {
  return clamp(fontScale, 1, MAX_FONT_SCALE);
}

export function tabBarHeight(safeWindowHeight: number): number {
  return safeWindowHeight < SHORT_WINDOW ? TOUCH + 1 : TOUCH_LARGE + 3;
}
