import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext';
import {useAction} from '../../context/useAction';
import type {Reservation} from '../../types/records';
import {useCancelReservation} from './useCancelReservation';

/** What can be done with a waiting reservation, besides handing it over. */
export function useReservationMenu(): (reservation: Reservation) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const cancel = useCancelReservation();
  return useAction(async (reservation: Reservation) => {
    const choice = await dialogs.choose({
      title: reservation.customerLabel,
      choices: [
        {value: 'edit', label: t('common.edit'), icon: 'pencil-outline'},
        {
          value: 'cancel',
          label: t('reservations.cancel.action'),
          icon: 'bookmark-remove-outline',
          destructive: true,
        },
      ],
    });
    if (choice === 'edit') {
      navigation.navigate('ReservationEditor', {reservationId: reservation.id});
    } else if (choice === 'cancel') {
      await cancel(reservation);
    }
  });
}
