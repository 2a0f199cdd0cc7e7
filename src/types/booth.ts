import type {CashBox} from './cashBox';
import type {
  BoothEvent,
  Hotspot,
  HourTotals,
  Item,
  ItemRecord,
  Reservation,
  Sale,
  StockAdjustment,
  Totals,
} from './records';

export interface EventSummary extends BoothEvent, Totals {
  itemCount: number;
  waitingCount: number;
  /** The first few item photos. */
  covers: readonly string[];
}

/** What the register needs. Its size does not grow with the number of sales. */
export interface Booth {
  event: BoothEvent;
  /** In the operator's order, hidden ones included. */
  items: readonly Item[];
  hotspots: readonly Hotspot[];
  /** Oldest first. Hours with no completed sale are left out. */
  hours: readonly HourTotals[];
}

/** Everything recorded for one event, without running totals. Lists are oldest first. */
export interface EventRecords {
  event: BoothEvent;
  items: readonly ItemRecord[];
  hotspots: readonly Hotspot[];
  adjustments: readonly StockAdjustment[];
  reservations: readonly Reservation[];
  sales: readonly Sale[];
  cashBox: CashBox;
}

/** One event's records and totals, as they stood at a single moment. */
export interface EventSnapshot extends EventRecords, Booth {
  items: readonly Item[];
}

/** What one committed write changed. */
export interface BoothChange {
  eventId: string;
  event?: BoothEvent;
  eventDeleted?: boolean;
  /** New and changed items only. */
  items?: readonly Item[];
  removedItemId?: string;
  hotspots?: readonly Hotspot[];
  reservation?: Reservation;
  /** To be added to the hours. A void's figures are negative. */
  hourDeltas?: readonly HourTotals[];
}
