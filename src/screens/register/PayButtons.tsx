import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useCart} from '../../context/CartContext';
import {layout} from '../../theme/layout';
import {TIGHT_FONT_SCALE, TOUCH_LARGE} from '../../theme/metrics';

export interface PayHandlers {
  onPaidExact(): void;
  onCheckout(): void;
}

export function PayButtons({
  onPaidExact,
  onCheckout,
}: PayHandlers): ReactElement {
  const {t} = useTranslation();
  const empty = useCart(cart => cart.lines.length === 0);
  return (
    <View style={layout.row}>
      <Button
        once
        large
        kind="soft"
        testID="paid-exact"
        title={t('register.paidExact')}
        disabled={empty}
        onPress={onPaidExact}
        maxFontScale={TIGHT_FONT_SCALE}
        style={styles.button}
      />
      <Button
        once
        large
        testID="checkout"
        title={t('register.checkout')}
        disabled={empty}
        onPress={onCheckout}
        maxFontScale={TIGHT_FONT_SCALE}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, height: TOUCH_LARGE, paddingHorizontal: 4},
});
