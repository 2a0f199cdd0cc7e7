import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ItemLine} from '../../components/items/ItemLine';
import {Stepper} from '../../components/items/Stepper';
import {Text} from '../../components/Text';
import {useBooth} from '../../context/BoothContext';
import {useCart, useTill} from '../../context/CartContext';
import {totalOf} from '../../domain/lines';
import {formatPrice} from '../../i18n/format';
import {layout} from '../../theme/layout';
import {GAP, GUTTER, TOUCH} from '../../theme/metrics';
import type {PricedLine} from '../../types/records';
import {useRingUp} from './useRingUp';

const CartLine = memo(function Line({
  line,
}: {
  line: PricedLine;
}): ReactElement | null {
  const {t} = useTranslation();
  const item = useBooth(booth => booth.catalog.get(line.itemId));
  const ringUp = useRingUp();
  return item ? (
    <ItemLine
      name={item.name}
      image={item.image}
      detail={formatPrice(t, totalOf([line]))}>
      <Stepper
        name={item.name}
        qty={line.qty}
        onStep={delta => ringUp(item.id, delta)}
      />
    </ItemLine>
  ) : null;
});

export function CartLines(): ReactElement {
  const {t} = useTranslation();
  const till = useTill();
  const lines = useCart(cart => cart.lines);
  return (
    <View style={styles.lines}>
      <View style={[layout.row, styles.heading]}>
        <Text bold size="large" role="heading" style={layout.fill}>
          {t('register.cart')}
        </Text>
        {lines.length > 0 && (
          <Button
            kind="plain"
            title={t('register.clear')}
            onPress={() => till.whenIdle(till.clear)}
          />
        )}
      </View>
      {lines.map(line => (
        <CartLine key={line.itemId} line={line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP},
  heading: {minHeight: TOUCH, marginBottom: -4},
});
