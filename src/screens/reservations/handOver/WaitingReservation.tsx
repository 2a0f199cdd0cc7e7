import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AgeBanner} from '../../../components/AgeBanner';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {useBooth} from '../../../context/BoothContext';
import {needsAgeCheck} from '../../../domain/cart';
import {linesDue} from '../../../domain/handOver';
import type {Reservation} from '../../../types/records';
import {useReservationMenu} from '../useReservationMenu';
import {CustomerCard} from './CustomerCard';
import {ExtrasSection} from './ExtrasSection';
import {GoodsCard} from './GoodsCard';
import {PaymentBar} from './PaymentBar';
import {SaleLink} from './SaleLink';
import type {Extras} from './useExtras';
import type {OnHandOver} from './useHandOver';

interface Props {
  reservation: Reservation;
  extras: Extras;
  onHandOver: OnHandOver;
}

export function WaitingReservation({
  reservation,
  extras,
  onHandOver,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const catalog = useBooth(booth => booth.catalog);
  const showMenu = useReservationMenu();
  const {id: reservationId, customerLabel, lines, prepaid} = reservation;
  return (
    <Screen
      title={t('reservations.counter.title')}
      onBack={navigation.goBack}
      actions={
        <>
          <Button
            kind="plain"
            icon="pencil-outline"
            title={t('common.edit')}
            onPress={() =>
              navigation.navigate('ReservationEditor', {reservationId})
            }
          />
          <IconButton
            icon="dots-vertical"
            label={t('reservations.moreFor', {label: customerLabel})}
            onPress={() => showMenu(reservation)}
          />
        </>
      }
      footer={
        <>
          {needsAgeCheck([...lines, ...extras.lines], catalog) && <AgeBanner />}
          <PaymentBar
            due={linesDue(reservation, extras.lines, catalog)}
            reservation={reservation}
            onHandOver={onHandOver}
          />
        </>
      }>
      <CustomerCard reservation={reservation} />
      <GoodsCard lines={lines} priced={!prepaid} />
      <ExtrasSection {...extras} />
      {prepaid && <SaleLink reservationId={reservationId} />}
    </Screen>
  );
}
