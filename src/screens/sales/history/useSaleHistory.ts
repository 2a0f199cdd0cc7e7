import {useCallback, useRef, useState} from 'react';
import {useBooth} from '../../../context/BoothContext';
import {useServices} from '../../../context/ServicesContext';
import {useAction} from '../../../context/useAction';
import {useStoreQuery} from '../../../context/useStoreQuery';
import type {Sale} from '../../../types/records';

const PAGE_SIZE = 40;

export interface SaleHistory {
  /** Newest first. Undefined until the first page is in. */
  sales: readonly Sale[] | undefined;
  loadMore(): Promise<void>;
}

/** Older pages added to a reading. They lapse with it. */
interface Extended {
  reading: readonly Sale[];
  sales: readonly Sale[];
}

/** Coming back to the screen reads every loaded page again, because any of those sales may have been voided. */
export function useSaleHistory(): SaleHistory {
  const {store} = useServices();
  const eventId = useBooth(booth => booth.event.id);
  const wanted = useRef(PAGE_SIZE);
  const reading = useStoreQuery(
    useCallback(
      source => source.listSales(eventId, {limit: wanted.current}),
      [eventId],
    ),
  );
  const [extended, setExtended] = useState<Extended | null>(null);
  const sales = extended?.reading === reading ? extended?.sales : reading;

  const loadMore = useAction(async () => {
    const oldest = sales?.at(-1);
    // A short page was the last one.
    if (!reading || !sales || !oldest || sales.length % PAGE_SIZE !== 0) {
      return;
    }
    wanted.current = sales.length + PAGE_SIZE;
    const page = await store.listSales(eventId, {
      limit: PAGE_SIZE,
      before: oldest.id,
    });
    setExtended({reading, sales: [...sales, ...page]});
  });
  return {sales, loadMore};
}
