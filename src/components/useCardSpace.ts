import {useMemo} from 'react';
import {
  CARD_PADDING,
  GUTTER,
  MAX_FONT_SCALE,
  READABLE_WIDTH,
} from '../theme/metrics';
import {useSafeWindow} from './useSafeWindow';

export interface CardSpace {
  width: number;
  /** How much larger than usual text is drawn. */
  textScale: number;
}

/** The room inside one of the screen's cards. */
export function useCardSpace(): CardSpace {
  const {width, fontScale} = useSafeWindow();
  return useMemo(
    () => ({
      width: Math.min(width, READABLE_WIDTH) - 2 * (GUTTER + CARD_PADDING),
      textScale: Math.min(fontScale, MAX_FONT_SCALE),
    }),
    [fontScale, width],
  );
}
