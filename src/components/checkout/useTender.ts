import {useMemo, useState} from 'react';
import {createStore, useStore} from 'zustand';
import {useToast} from '../../context/ToastContext';
import {afterKey, NO_TENDER, type Key, type Tender} from '../../domain/tender';

interface TenderEntry {
  press(key: Key): void;
  choose(amount: number): void;
}

/** The amount received so far. Held outside React, so that keys pressed within one frame all count. */
export function useTender(): [Tender, TenderEntry] {
  const toast = useToast();
  const [tender] = useState(() => createStore(() => NO_TENDER));
  const entry = useMemo<TenderEntry>(
    () => ({
      press(key) {
        try {
          tender.setState(afterKey(tender.getState(), key));
        } catch (error) {
          toast.showError(error);
        }
      },
      choose: amount => tender.setState({amount, typing: false}),
    }),
    [tender, toast],
  );
  return [useStore(tender), entry];
}
