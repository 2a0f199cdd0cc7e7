import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ReceiptCard} from '../../../components/ReceiptCard';
import {Screen} from '../../../components/Screen';
import {mergeLines} from '../../../domain/lines';
import type {HandOverOrder, Reservation} from '../../../types/records';
import {CustomerCard} from './CustomerCard';
import {GoodsCard} from './GoodsCard';

interface Props {
  reservation: Reservation;
  order: HandOverOrder;
}

/** The hand-over just made: the change to count out, and the goods that go with it. */
export function HandOverReceipt({reservation, order}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {total, received, reserved, extras} = order;
  return (
    <Screen
      title={t('reservations.status.handed_over')}
      onBack={navigation.goBack}
      footer={
        <Button
          once
          large
          title={t('common.done')}
          onPress={navigation.goBack}
        />
      }>
      {received > total && (
        <ReceiptCard changeDue total={total} received={received} />
      )}
      <CustomerCard reservation={reservation} />
      <GoodsCard lines={mergeLines(reserved, extras)} />
    </Screen>
  );
}
