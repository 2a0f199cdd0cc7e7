import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ReceiptCard} from '../../components/ReceiptCard';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useReservation} from '../../context/useReservation';
import {useStoreQuery} from '../../context/useStoreQuery';
import {layout} from '../../theme/layout';
import type {ScreenProps} from '../../types/routes';
import {ReservationLink} from './detail/ReservationLink';
import {SaleLinesCard} from './detail/SaleLinesCard';
import {useVoidSale} from './detail/useVoidSale';

export function SaleDetailScreen({
  navigation,
  route,
}: ScreenProps<'SaleDetail'>): ReactElement {
  const {t} = useTranslation();
  const {saleId} = route.params;
  const sale = useStoreQuery(
    useCallback(store => store.findSale(saleId), [saleId]),
  );
  const reservation = useReservation(sale?.reservationId ?? null);
  const voidSale = useVoidSale();
  // The question before a void depends on the reservation, so that has to be loaded.
  const voidable =
    sale?.status === 'completed' &&
    sale.reservationId === (reservation?.id ?? null);
  return (
    <Screen
      title={t('sales.detail.title')}
      onBack={navigation.goBack}
      footer={
        voidable && (
          <Button
            once
            large
            kind="danger"
            title={t('sales.detail.void')}
            onPress={() => voidSale(sale, reservation)}
          />
        )
      }>
      {sale === null && <Banner message={t('problems.notFound')} />}
      {sale?.status === 'voided' && (
        <Banner
          accent="danger"
          icon="cancel"
          message={t('sales.detail.voidedHint')}
        />
      )}
      {sale && (
        <>
          <SaleLinesCard sale={sale} />
          <ReceiptCard total={sale.total} received={sale.received} />
          {reservation && <ReservationLink reservation={reservation} />}
          <Text
            selectable
            size="tiny"
            tone="secondary"
            style={layout.centerText}>
            {t('sales.detail.id', {id: sale.id})}
          </Text>
        </>
      )}
    </Screen>
  );
}
