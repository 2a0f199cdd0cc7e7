/** An instant, with the zone it happened in, so that its day and hour never shift. */
export interface Moment {
  /** Milliseconds since 1970, UTC. */
  instant: number;
  /** Minutes east of UTC. Tokyo is 540. */
  utcOffset: number;
}

/** A calendar date, `2027-01-10`. */
export type Day = string;

export interface StoredImage {
  /** A file name in the ImageStore, never a path. */
  name: string;
  width: number;
  height: number;
}

export interface EventDraft {
  id: string;
  name: string;
  date: Day;
  venue: string | null;
  boothLabel: string | null;
}

export interface BoothEvent extends EventDraft {
  menuImage: StoredImage | null;
  createdAt: number;
}

export interface Line {
  itemId: string;
  qty: number;
}

export interface PricedLine extends Line {
  unitPrice: number;
}

export const CATEGORIES = ['new', 'existing', 'goods'] as const;
export type Category = (typeof CATEGORIES)[number];

export interface ItemDraft {
  id: string;
  name: string;
  price: number;
  /** Always 0 for a set. */
  initialStock: number;
  /** A file name in the ImageStore. */
  image: string | null;
  category: Category | null;
  adultOnly: boolean;
  /** Whom the item is sold for. Null is the booth itself. */
  owner: string | null;
  /** What a set is made of. Empty for an ordinary item. */
  parts: readonly Line[];
}

export interface ItemRecord extends ItemDraft {
  eventId: string;
  sortOrder: number;
  hidden: boolean;
}

/** Running totals, written in the same transaction as whatever moves them. */
export interface Tally {
  adjusted: number;
  soldAlone: number;
  soldInSets: number;
  revenue: number;
  /** On waiting reservations, copies inside reserved sets included. */
  reservedUnpaid: number;
  reservedPaid: number;
}

export interface Item extends ItemRecord {
  tally: Tally;
}

export type Catalog = ReadonlyMap<string, Item>;

export interface StockAdjustment {
  id: string;
  itemId: string;
  delta: number;
  reason: string;
  at: Moment;
}

/** Fractions of the menu image, from 0 to 1. */
export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface Hotspot extends Rect {
  id: string;
  itemId: string;
}

export interface Cart {
  /** Becomes the sale's id, so one cart can never be sold twice. */
  id: string;
  eventId: string;
  lines: readonly PricedLine[];
}

export interface SaleLine extends PricedLine {
  /** The name at the time of sale. */
  itemName: string;
}

export const SALE_STATUSES = ['completed', 'voided'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];

export interface Sale {
  id: string;
  eventId: string;
  at: Moment;
  total: number;
  received: number;
  change: number;
  status: SaleStatus;
  reservationId: string | null;
  lines: readonly SaleLine[];
}

export interface ReservationDraft {
  id: string;
  eventId: string;
  customerLabel: string;
  note: string | null;
  prepaid: boolean;
  lines: readonly Line[];
}

export const RESERVATION_STATUSES = [
  'waiting',
  'handed_over',
  'cancelled',
] as const;
export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];

export interface Reservation extends ReservationDraft {
  status: ReservationStatus;
  createdAt: Moment;
  handedOverAt: Moment | null;
}

/** What the hand-over screen showed. The store refuses it if any of it is out of date. */
export interface HandOverOrder {
  /** The id of the sale, if one is needed. */
  saleId: string;
  prepaid: boolean;
  reserved: readonly Line[];
  /** Bought on top of the reservation. */
  extras: readonly Line[];
  total: number;
  received: number;
}

/** Why the sale of a prepaid, handed-over reservation is voided. */
export type VoidCause = 'refunded' | 'handedOverByMistake';

export interface Totals {
  revenue: number;
  units: number;
  saleCount: number;
}

/** Completed sales in one hour of one day, by the clock at the booth. */
export interface HourTotals extends Totals {
  day: Day;
  hour: number;
}
