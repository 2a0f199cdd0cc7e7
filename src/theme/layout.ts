import {StyleSheet} from 'react-native';
import {
  CARD_PADDING,
  GAP,
  GUTTER,
  READABLE_WIDTH,
  TOUCH_LARGE,
} from './metrics';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  /** Two things at opposite ends of a line, or on two lines when they don't fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  stack: {gap: GAP},
  center: {alignItems: 'center', justifyContent: 'center'},
  centerText: {textAlign: 'center'},
  /** A screen's padded content, at a readable width. */
  page: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    padding: GUTTER,
  },
  /** A card that holds list rows, which bring their own padding above and below. */
  rowCard: {paddingHorizontal: CARD_PADDING, paddingVertical: 2},
  /** Lets a list's last row scroll clear of the floating button. */
  aboveFab: {paddingBottom: TOUCH_LARGE + 3 * GUTTER},
});
