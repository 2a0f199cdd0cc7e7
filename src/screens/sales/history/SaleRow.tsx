import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chevron} from '../../../components/Chevron';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useBooth} from '../../../context/BoothContext';
import {formatLines, formatMoment} from '../../../i18n/format';
import {layout} from '../../../theme/layout';
import {GAP, TOUCH_LARGE} from '../../../theme/metrics';
import type {Day, Sale} from '../../../types/records';
import {formatYen} from '../../../utils/numbers';
import {useListCard} from '../../../components/listCard';

interface Props {
  sale: Sale;
  today: Day;
  first: boolean;
  last: boolean;
}

export const SaleRow = memo(function Row({
  sale,
  today,
  first,
  last,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const card = useListCard();
  const lines = useBooth(({catalog}) => formatLines(t, sale.lines, catalog));
  const voided = sale.status === 'voided';
  const tone = voided ? 'secondary' : 'text';
  return (
    <Touchable
      once
      onPress={() => navigation.navigate('SaleDetail', {saleId: sale.id})}
      style={[card.slice, first && card.top, last && card.bottom]}>
      <View style={[layout.row, styles.row, !first && card.ruled]}>
        <View style={layout.fill}>
          <View style={layout.row}>
            <View style={[layout.row, styles.heading]}>
              <Text bold tone={tone}>
                {formatMoment(t, sale.at, today)}
              </Text>
              {voided && <Pill accent="danger" label={t('sales.voided')} />}
              {sale.reservationId !== null && (
                <Pill label={t('sales.reservation')} />
              )}
            </View>
            <Text bold size="large" tone={tone} style={voided && styles.struck}>
              {formatYen(sale.total)}
            </Text>
          </View>
          <Text size="small" tone="secondary" numberOfLines={2}>
            {lines}
          </Text>
        </View>
        <Chevron size={20} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {minHeight: TOUCH_LARGE, paddingVertical: GAP},
  heading: {flex: 1, flexWrap: 'wrap', rowGap: 2},
  struck: {textDecorationLine: 'line-through'},
});
