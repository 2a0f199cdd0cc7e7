import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CheckoutProps} from '../../components/checkout/CheckoutPanel';
import {useTill} from '../../context/CartContext';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAction} from '../../context/useAction';
import {totalOf} from '../../domain/lines';
import {checkAsShown} from '../../domain/sales';
import type {PricedLine} from '../../types/records';
import {formatYen} from '../../utils/numbers';
import type {PayHandlers} from './PayButtons';

interface Payment {
  handlers: PayHandlers;
  /** Set while Checkout is open. */
  checkout: CheckoutProps | null;
}

export function usePayment(): Payment {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const till = useTill();
  const toast = useToast();
  const [lines, setLines] = useState<readonly PricedLine[] | null>(null);

  const pay = useAction(async (received: number) => {
    if (lines) {
      checkAsShown(totalOf(till.state.getState().lines), totalOf(lines));
    }
    const sale = await till.pay(received);
    setLines(null);
    if (!sale) {
      return;
    }
    haptics.play('success');
    toast.offerUndo({
      message: t(sale.change > 0 ? 'common.change' : 'register.sold'),
      figure: formatYen(sale.change || sale.total),
      undo: () => till.undo(sale).then(() => toast.show(t('register.undone'))),
    });
  });

  const handlers = useMemo<PayHandlers>(
    () => ({
      onPaidExact: () => pay(totalOf(till.state.getState().lines)),
      onCheckout: () =>
        till.whenIdle(() => {
          const cart = till.state.getState();
          setLines(cart.lines.length > 0 ? cart.lines : null);
        }),
    }),
    [pay, till],
  );
  return {
    handlers,
    checkout: lines && {lines, onConfirm: pay, onClose: () => setLines(null)},
  };
}
