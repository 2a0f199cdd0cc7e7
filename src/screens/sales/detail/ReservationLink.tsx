import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chevron} from '../../../components/Chevron';
import {ListRow} from '../../../components/ListRow';
import {layout} from '../../../theme/layout';
import type {Reservation} from '../../../types/records';
import {shortName} from '../../../utils/names';

export function ReservationLink({
  reservation: {id, customerLabel, status, prepaid},
}: {
  reservation: Reservation;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const paid = prepaid ? t('common.dot') + t('reservations.prepaid') : '';
  return (
    <Card containerStyle={layout.rowCard}>
      <ListRow
        once
        icon="bookmark-check-outline"
        label={t('sales.detail.reservation', {
          label: shortName(customerLabel),
        })}
        detail={t(`reservations.status.${status}`) + paid}
        onPress={() =>
          navigation.navigate('HandOver', {reservationId: id}, {pop: true})
        }>
        <Chevron />
      </ListRow>
    </Card>
  );
}
