import {useCallback} from 'react';
import {useTill} from '../../context/CartContext';
import {useTapFeedback} from '../../context/useTapFeedback';

type RingUp = (itemId: string, delta: 1 | -1, onAccepted?: () => void) => void;

/** Changes the cart by one, with a haptic tap, or says why it can't. */
export function useRingUp(): RingUp {
  const till = useTill();
  const withFeedback = useTapFeedback();
  return useCallback(
    (itemId, delta, onAccepted) =>
      till.whenIdle(() =>
        withFeedback(() => {
          till.add(itemId, delta);
          onAccepted?.();
        }),
      ),
    [till, withFeedback],
  );
}
