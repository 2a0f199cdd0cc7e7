import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useTill} from '../../context/CartContext';
import {useServices} from '../../context/ServicesContext';
import {themedStyles} from '../../theme/themedStyles';
import {CartHandle, sheetSurface} from './CartHandle';
import {CartLines} from './CartLines';

const SNAP_POINTS = ['70%'];
const SLIDE = {duration: 200};

interface Props {
  bottomInset: number;
  onClose(): void;
}

/** The cart's lines. It closes when pulled down, on Android's back button, and once the cart is paid or cleared. */
export function CartSheet({bottomInset, onClose}: Props): ReactElement {
  const styles = useStyles();
  const {system} = useServices();
  const till = useTill();
  useFocusEffect(
    useCallback(() => {
      const stops = [
        system.interceptBack(onClose),
        till.state.subscribe(cart => cart.lines.length === 0 && onClose()),
      ];
      return () => stops.forEach(stop => stop());
    }, [onClose, system, till]),
  );
  return (
    <BottomSheet
      enablePanDownToClose
      enableDynamicSizing={false}
      snapPoints={SNAP_POINTS}
      animationConfigs={SLIDE}
      bottomInset={bottomInset}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={CartHandle}
      backgroundComponent={null}
      onClose={onClose}
      style={styles.sheet}>
      <BottomSheetScrollView>
        <CartLines />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = themedStyles(colors => ({sheet: sheetSurface(colors)}));
