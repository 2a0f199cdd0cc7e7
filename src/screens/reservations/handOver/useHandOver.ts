import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useAction} from '../../../context/useAction';
import type {HandOverOrder, Line, Reservation} from '../../../types/records';
import {shortName} from '../../../utils/names';
import {newId} from '../../../utils/newId';
import {formatYen} from '../../../utils/numbers';

export type OnHandOver = (total: number, received: number) => void;

interface HandOver {
  /** What this screen sent to the store. It tells a hand-over made here from an earlier one. */
  order: HandOverOrder | null;
  handOver: OnHandOver;
}

/** With change to count out, the screen stays open to show it. Otherwise it closes at once. */
export function useHandOver(
  {id, customerLabel, prepaid, lines: reserved}: Reservation,
  extras: readonly Line[],
): HandOver {
  const {t} = useTranslation();
  const {store, haptics} = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const [order, setOrder] = useState<HandOverOrder | null>(null);

  const handOver = useAction(async (total: number, received: number) => {
    const sent = {saleId: newId(), prepaid, reserved, extras, total, received};
    // Before the write, or the warning for an earlier hand-over would flash up.
    setOrder(sent);
    const sale = await store.handOver(id, sent).catch(error => {
      setOrder(null);
      throw error;
    });
    const change = sale?.change ?? 0;
    haptics.play('success');
    toast.offerUndo({
      message:
        change > 0
          ? t('common.change')
          : t('reservations.counter.done', {label: shortName(customerLabel)}),
      figure: change > 0 ? formatYen(change) : undefined,
      async undo() {
        await store.undoHandOver(id, sale?.id ?? null);
        setOrder(null);
        toast.show(t('reservations.counter.undone'));
      },
    });
    if (change === 0 && navigation.isFocused()) {
      navigation.goBack();
    }
  });
  return {order, handOver};
}
