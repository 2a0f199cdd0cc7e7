import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAction} from '../../context/useAction';
import type {Reservation} from '../../types/records';
import {shortName} from '../../utils/names';
import {formatYen} from '../../utils/numbers';

/** Asks first, naming the refund if the reservation was paid. */
export function useCancelReservation(
  onCancelled?: () => void,
): (reservation: Reservation) => Promise<void> {
  const {t} = useTranslation();
  const {store} = useServices();
  const dialogs = useDialogs();
  const toast = useToast();
  return useAction(async ({id, customerLabel}: Reservation) => {
    const label = shortName(customerLabel);
    const refund = (await store.findPayment(id))?.total ?? 0;
    const words =
      refund > 0
        ? {
            title: t('reservations.refund.title', {amount: formatYen(refund)}),
            message: t('reservations.cancel.refundMessage', {label}),
            confirmLabel: t('reservations.cancel.confirmRefund'),
          }
        : {
            title: t('reservations.cancel.title'),
            message: t('reservations.cancel.message', {label}),
            confirmLabel: t('reservations.cancel.confirm'),
          };
    const cancelLabel = t('reservations.cancel.keep');
    if (await dialogs.confirm({...words, cancelLabel, destructive: true})) {
      await store.cancelReservation(id, refund);
      toast.show(t('reservations.cancel.done', {label}));
      onCancelled?.();
    }
  });
}
