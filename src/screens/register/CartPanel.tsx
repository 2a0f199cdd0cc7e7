import {memo, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {CartLines} from './CartLines';
import {CartSummary} from './CartSummary';
import {PayButtons, type PayHandlers} from './PayButtons';

export const CartPanel = memo(function Panel({
  width,
  ...handlers
}: PayHandlers & {width: number}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, {width}]}>
      <ScrollView>
        <CartLines />
      </ScrollView>
      <View style={styles.footer}>
        <CartSummary />
        <PayButtons {...handlers} />
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  panel: {
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footer: {
    gap: 4,
    padding: GUTTER,
    paddingTop: 0,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
