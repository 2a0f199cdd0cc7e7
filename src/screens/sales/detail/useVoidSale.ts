import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../../context/DialogContext';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useAction} from '../../../context/useAction';
import type {Reservation, Sale} from '../../../types/records';
import {voidQuestion} from './voidQuestion';

type VoidSale = (sale: Sale, reservation: Reservation | null) => Promise<void>;

export function useVoidSale(): VoidSale {
  const {t} = useTranslation();
  const {store} = useServices();
  const dialogs = useDialogs();
  const toast = useToast();
  return useAction<Parameters<VoidSale>>(async (sale, reservation) => {
    const cause = await dialogs.choose(voidQuestion(t, sale, reservation));
    if (cause) {
      await store.voidSale(sale.id, cause);
      toast.show(
        t(`sales.detail.${cause === 'refunded' ? 'done' : 'stillPaid'}`),
      );
    }
  });
}
