import {useCallback} from 'react';
import {useStoreQuery} from '../../context/useStoreQuery';
import type {Sale} from '../../types/records';

/** The reservation's completed sale. Undefined until it has been read. */
export function usePaymentOf(reservationId: string): Sale | null | undefined {
  return useStoreQuery(
    useCallback(store => store.findPayment(reservationId), [reservationId]),
  );
}
