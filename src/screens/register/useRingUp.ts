import {useCallback} from 'react';
import {useTill} from '../../context/CartContext';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';

type RingUp = (itemId: string, delta: 1 | -1, onAccepted?: () => void) => void;

/** Changes the cart by one, with a haptic tap, or says why it can't. */
export function useRingUp(): RingUp {
  const till = useTill();
  const toast = useToast();
  const {haptics} = useServices();
  return useCallback(
    (itemId, delta, onAccepted) =>
      till.whenIdle(() => {
        try {
          till.add(itemId, delta);
          haptics.play('tap');
          onAccepted?.();
        } catch (error) {
          haptics.play('warning');
          toast.showError(error);
        }
      }),
    [haptics, till, toast],
  );
}
