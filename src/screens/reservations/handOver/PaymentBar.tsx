import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountRow} from '../../../components/AmountRow';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Checkout} from '../../../components/checkout/Checkout';
import {useSafeWindow} from '../../../components/useSafeWindow';
import {totalOf, unitsOf} from '../../../domain/lines';
import {layout} from '../../../theme/layout';
import {GAP, SHORT_WINDOW, TEXT_SIZE} from '../../../theme/metrics';
import type {PricedLine, Reservation} from '../../../types/records';
import type {OnHandOver} from './useHandOver';

const ROOMY_TOTAL = 40;

interface Props {
  due: readonly PricedLine[];
  reservation: Reservation;
  onHandOver: OnHandOver;
}

/** What to take, and the buttons that finish the hand-over. */
export function PaymentBar({
  due,
  reservation: {prepaid, lines},
  onHandOver,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useSafeWindow();
  const [checkingOut, setCheckingOut] = useState(false);
  const short = height < SHORT_WINDOW;
  const half = short && width > height && layout.fill;
  const total = totalOf(due);
  const label =
    t(`reservations.counter.${prepaid ? 'extrasDue' : 'due'}`) +
    t('common.dot') +
    t('common.units', {count: unitsOf(due)});
  return (
    <View style={half ? layout.row : layout.stack}>
      <View style={half}>
        {due.length === 0 ? (
          <Banner
            accent="success"
            icon="cash-check"
            message={t('reservations.counter.nothingDue', {
              units: t('common.units', {count: unitsOf(lines)}),
            })}
          />
        ) : (
          <Card containerStyle={styles.total}>
            <AmountRow
              testID="amount-due"
              label={label}
              amount={total}
              fontSize={short ? TEXT_SIZE.display : ROOMY_TOTAL}
            />
          </Card>
        )}
      </View>
      <View style={[layout.row, half]}>
        <Button
          once
          large
          kind={total > 0 ? 'soft' : 'solid'}
          title={t(total > 0 ? 'register.paidExact' : 'reservations.handOver')}
          onPress={() => onHandOver(total, total)}
          style={styles.button}
        />
        {total > 0 && (
          <Button
            once
            large
            title={t('register.checkout')}
            onPress={() => setCheckingOut(true)}
            style={styles.button}
          />
        )}
      </View>
      {checkingOut && (
        <Checkout
          lines={due}
          onConfirm={received => onHandOver(total, received)}
          onClose={() => setCheckingOut(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  total: {paddingVertical: GAP},
  button: {flex: 1, paddingHorizontal: 4},
});
