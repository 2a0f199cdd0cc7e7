import {useTranslation} from 'react-i18next';
import {useBoothStore} from '../../../context/BoothContext';
import {useDialogs} from '../../../context/DialogContext';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useAction} from '../../../context/useAction';
import {findNamesake} from '../../../domain/reservationList';
import {cleanReservation, type Quote} from '../../../domain/reservations';
import type {ReservationDraft, Sale} from '../../../types/records';
import {shortName} from '../../../utils/names';
import {namesakeQuestion, settlementQuestion} from './saveQuestions';

type Save = (typed: ReservationDraft, onSaved: () => void) => Promise<void>;

/** Saves at the quote on screen, once every question has been answered with yes. */
export function useSaveReservation(quote: Quote, payment: Sale | null): Save {
  const {t} = useTranslation();
  const {store} = useServices();
  const booth = useBoothStore();
  const dialogs = useDialogs();
  const toast = useToast();
  return useAction<Parameters<Save>>(async (typed, onSaved) => {
    const draft = cleanReservation(typed);
    const {reservations, catalog} = booth.getState();
    const namesake = findNamesake(draft, reservations ?? []);
    const questions = [
      namesake && namesakeQuestion(t, namesake, catalog),
      payment &&
        quote.difference !== 0 &&
        settlementQuestion(t, payment, quote, draft.prepaid),
    ];
    const cancelLabel = t('common.discard.keep');
    for (const question of questions) {
      if (question && !(await dialogs.confirm({...question, cancelLabel}))) {
        return;
      }
    }
    await store.saveReservation(draft, quote.difference);
    toast.show(
      t('reservations.editor.saved', {label: shortName(draft.customerLabel)}),
    );
    onSaved();
  });
}
