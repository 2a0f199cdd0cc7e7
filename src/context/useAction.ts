import {useCallback, useLayoutEffect, useRef} from 'react';
import {useToast} from './ToastContext';

/** Wraps a write for a button: it runs once at a time, and a failure becomes a toast. The result never changes identity. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const toast = useToast();
  const latest = useRef(action);
  const running = useRef(false);
  useLayoutEffect(() => {
    latest.current = action;
  });
  return useCallback(
    async (...args) => {
      if (running.current) {
        return;
      }
      running.current = true;
      await latest.current(...args).catch(toast.showError);
      running.current = false;
    },
    [toast],
  );
}
