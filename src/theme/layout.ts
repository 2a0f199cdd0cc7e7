import {StyleSheet} from 'react-native';
import {GAP, GUTTER, READABLE_WIDTH, TOUCH_LARGE} from './metrics';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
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
  /** Lets a list's last row scroll clear of the floating button. */
  aboveFab: {paddingBottom: TOUCH_LARGE + 3 * GUTTER},
});
