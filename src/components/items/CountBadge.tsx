import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {layout} from '../../theme/layout';
import {themedStyles} from '../../theme/themedStyles';
import {Text} from '../Text';

/** How many are chosen, in its parent's top right corner. Nothing at 0. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const styles = useStyles();
  return count === 0 ? null : (
    <View testID="count-badge" style={[layout.center, styles.badge, style]}>
      <Text bold size="large" tone="onPrimary" allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    minWidth: 32,
    height: 32,
    paddingHorizontal: 5,
    borderWidth: 2,
    borderRadius: 16,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
