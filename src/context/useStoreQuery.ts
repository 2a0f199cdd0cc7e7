import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {RegisterStore} from '../services/RegisterStore';
import {useServices} from './ServicesContext';
import {useToast} from './ToastContext';

/**
 * Reads from the store when the screen comes into view, and after each write while it is there.
 * Undefined until the first result. Memoize `read`.
 */
export function useStoreQuery<T>(
  read: (store: RegisterStore) => Promise<T>,
): T | undefined {
  const {store} = useServices();
  const toast = useToast();
  const [result, setResult] = useState<T>();
  useFocusEffect(
    useCallback(() => {
      let wanted = true;
      const refresh = (): void => {
        read(store).then(
          value => wanted && setResult(value),
          error => wanted && toast.showError(error),
        );
      };
      const unsubscribe = store.subscribe(refresh);
      refresh();
      return () => {
        wanted = false;
        unsubscribe();
      };
    }, [read, store, toast]),
  );
  return result;
}
