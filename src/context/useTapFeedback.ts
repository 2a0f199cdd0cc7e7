import {useCallback} from 'react';
import {useServices} from './ServicesContext';
import {useToast} from './ToastContext';

/** Makes a change to an order with a haptic tap, or says why it was refused. */
export function useTapFeedback(): (change: () => void) => void {
  const {haptics} = useServices();
  const toast = useToast();
  return useCallback(
    change => {
      try {
        change();
        haptics.play('tap');
      } catch (error) {
        haptics.play('warning');
        toast.showError(error);
      }
    },
    [haptics, toast],
  );
}
