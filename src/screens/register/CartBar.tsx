import {memo, useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PanResponder, View} from 'react-native';
import {Touchable} from '../../components/Touchable';
import {GAP, GUTTER, TOUCH_LARGE} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {CartHandle, HANDLE_HEIGHT, sheetSurface} from './CartHandle';
import {CartSheet} from './CartSheet';
import {CartSummary, SUMMARY_HEIGHT} from './CartSummary';
import {PayButtons, type PayHandlers} from './PayButtons';

const PULL_DISTANCE = 12;

export const CART_BAR_HEIGHT =
  HANDLE_HEIGHT + SUMMARY_HEIGHT + 2 + TOUCH_LARGE + GAP;

/** The phone's cart. The bar never moves, and its sheet exists only while open, so it costs a sale nothing. */
export const CartBar = memo(function Bar(handlers: PayHandlers): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  const [pullUp] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, {dy}) => dy < -PULL_DISTANCE,
      onPanResponderGrant: () => setOpen(true),
    }),
  );
  return (
    <>
      <View style={styles.bar}>
        <View {...pullUp.panHandlers}>
          <Touchable
            testID="cart-toggle"
            aria-expanded={open}
            accessibilityHint={t(
              open ? 'register.hideCart' : 'register.showCart',
            )}
            onPress={() => setOpen(!open)}>
            <CartHandle />
            <CartSummary />
          </Touchable>
        </View>
        <PayButtons {...handlers} />
      </View>
      {open && (
        <CartSheet
          bottomInset={CART_BAR_HEIGHT - HANDLE_HEIGHT}
          onClose={close}
        />
      )}
    </>
  );
});

const useStyles = themedStyles(colors => ({
  bar: {
    ...sheetSurface(colors),
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: CART_BAR_HEIGHT,
    gap: 2,
    paddingHorizontal: GUTTER,
  },
}));
