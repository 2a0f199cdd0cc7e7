import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chevron} from '../../../components/Chevron';
import {ListRow} from '../../../components/ListRow';
import {useToday} from '../../../context/useToday';
import {formatMoment} from '../../../i18n/format';
import {layout} from '../../../theme/layout';
import {formatYen} from '../../../utils/numbers';
import {usePaymentOf} from '../usePaymentOf';

/** Leads to the sale that paid for a reservation, if there is one. */
export function SaleLink({
  reservationId,
}: {
  reservationId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const sale = usePaymentOf(reservationId);
  return sale ? (
    <Card containerStyle={layout.rowCard}>
      <ListRow
        once
        icon="receipt-text-outline"
        label={t('reservations.counter.viewSale')}
        detail={
          formatYen(sale.total) +
          t('common.dot') +
          formatMoment(t, sale.at, today)
        }
        onPress={() =>
          navigation.navigate('SaleDetail', {saleId: sale.id}, {pop: true})
        }>
        <Chevron />
      </ListRow>
    </Card>
  ) : null;
}
