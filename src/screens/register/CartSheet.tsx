import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {memo, useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Touchable} from '../../components/Touchable';
import {useTill} from '../../context/CartContext';
import {useServices} from '../../context/ServicesContext';
import {GAP, GUTTER, TOUCH_LARGE} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {CartLines} from './CartLines';
import {CartSummary, SUMMARY_HEIGHT} from './CartSummary';
import {PayButtons, type PayHandlers} from './PayButtons';

const HANDLE_HEIGHT = 20;
const BAR_HEIGHT = SUMMARY_HEIGHT + 2 + TOUCH_LARGE + GAP;
const SNAP_POINTS = [HANDLE_HEIGHT, '70%'];

/** What the closed sheet takes from the bottom of the register. */
export const CART_SHEET_HEIGHT = HANDLE_HEIGHT + BAR_HEIGHT;

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View testID="cart-handle" style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

/** The lines slide up from behind a bar that never moves, so the pay buttons are always in the same place. */
export const CartSheet = memo(function Sheet(
  handlers: PayHandlers,
): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {system} = useServices();
  const till = useTill();
  const sheet = useRef<BottomSheet>(null);
  const [open, setOpen] = useState(false);
  const takesBack = useIsFocused() && open;

  useEffect(
    () =>
      open
        ? till.state.subscribe(
            cart => cart.lines.length === 0 && sheet.current?.collapse(),
          )
        : undefined,
    [open, till],
  );
  useEffect(
    () =>
      takesBack
        ? system.interceptBack(() => sheet.current?.collapse())
        : undefined,
    [system, takesBack],
  );

  return (
    <>
      <BottomSheet
        ref={sheet}
        snapPoints={SNAP_POINTS}
        bottomInset={BAR_HEIGHT}
        enableDynamicSizing={false}
        animateOnMount={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Handle}
        backgroundComponent={null}
        onAnimate={(_, index) => index > 0 && setOpen(true)}
        onChange={index => setOpen(index > 0)}
        style={styles.sheet}>
        {/* Closed, it draws no lines, so that a tap on an item has less to redraw. */}
        <BottomSheetScrollView>{open && <CartLines />}</BottomSheetScrollView>
      </BottomSheet>
      <View style={styles.bar}>
        <Touchable
          testID="cart-toggle"
          aria-expanded={open}
          accessibilityHint={t(
            open ? 'register.hideCart' : 'register.showCart',
          )}
          onPress={() => sheet.current?.snapToIndex(open ? 0 : 1)}>
          <CartSummary />
        </Touchable>
        <PayButtons {...handlers} />
      </View>
    </>
  );
});

const useStyles = themedStyles(colors => ({
  sheet: {
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
    backgroundColor: colors.card,
    boxShadow: '0 -2px 8px rgba(18, 20, 24, 0.14)',
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {width: 40, height: 4, borderRadius: 2, backgroundColor: colors.border},
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: BAR_HEIGHT,
    gap: 2,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.card,
  },
}));
