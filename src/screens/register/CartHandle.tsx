import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import {layout} from '../../theme/layout';
import type {Palette} from '../../theme/palette';
import {themedStyles} from '../../theme/themedStyles';

export const HANDLE_HEIGHT = 20;

/** The bar and its sheet look alike, so that one seems to grow into the other. */
export function sheetSurface(colors: Palette): ViewStyle {
  return {
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
    backgroundColor: colors.card,
    boxShadow: '0 -2px 8px rgba(18, 20, 24, 0.14)',
  };
}

export function CartHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.center, styles.handle]}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  handle: {height: HANDLE_HEIGHT},
  grip: {width: 40, height: 4, borderRadius: 2, backgroundColor: colors.border},
}));
