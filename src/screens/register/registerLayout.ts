import type {SafeWindow} from '../../components/useSafeWindow';
import {
  GAP,
  HEADER_HEIGHT,
  SHORT_WINDOW,
  tabBarHeight,
  TOUCH,
} from '../../theme/metrics';
import {clamp} from '../../utils/numbers';
import {CART_BAR_HEIGHT} from './CartBar';
import type {Point} from './FlyToCart';

const PANEL = {fromWindow: 700, min: 320, max: 380, share: 0.34};
const MODE_SWITCH_HEIGHT = TOUCH + 2 + 2 * GAP;
const CART_ICON = {fromLeft: 24, fromBottom: 92};

export interface RegisterLayout {
  /** 0 when the cart is a bottom sheet. */
  panelWidth: number;
  shelfWidth: number;
  shelfHeight: number;
  /** Too short for the mode switch and the category filter to have a row each. */
  short: boolean;
  cartIcon: Point;
}

/** A phone on its side gets the panel too: a sheet would leave no room for the items. */
export function registerLayout({width, height}: SafeWindow): RegisterLayout {
  const hasPanel = width >= PANEL.fromWindow || width > height;
  const panelWidth = hasPanel
    ? Math.round(clamp(width * PANEL.share, PANEL.min, PANEL.max))
    : 0;
  const sceneHeight = height - HEADER_HEIGHT - tabBarHeight(height);
  return {
    panelWidth,
    short: height < SHORT_WINDOW,
    shelfWidth: width - panelWidth,
    shelfHeight:
      sceneHeight - MODE_SWITCH_HEIGHT - (hasPanel ? 0 : CART_BAR_HEIGHT),
    cartIcon: {
      x: (hasPanel ? width - panelWidth : 0) + CART_ICON.fromLeft,
      y: sceneHeight - CART_ICON.fromBottom,
    },
  };
}
