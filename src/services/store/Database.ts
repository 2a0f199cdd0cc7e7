import type {BoothChange, EventSummary} from '../../types/booth';
import type {
  CashBox,
  CashCount,
  CashFloat,
  CashMove,
} from '../../types/cashBox';
import type {
  BoothEvent,
  Cart,
  Hotspot,
  HourTotals,
  Item,
  Moment,
  Reservation,
  Sale,
  StockAdjustment,
} from '../../types/records';
import type {SalePage} from '../RegisterStore';

export interface EventTables {
  /** By date, then by creation, newest first. */
  listEvents(): Promise<EventSummary[]>;
  findEvent(id: string): Promise<BoothEvent | null>;
  putEvent(event: BoothEvent): Promise<void>;
  /** Takes everything that belongs to the event with it. */
  deleteEvent(id: string): Promise<void>;
  /** Of one event, or of all when null. */
  listImages(eventId: string | null): Promise<string[]>;
  listHotspots(eventId: string): Promise<Hotspot[]>;
  replaceHotspots(eventId: string, hotspots: readonly Hotspot[]): Promise<void>;
  readOpenEventId(): Promise<string | null>;
  putOpenEventId(eventId: string | null): Promise<void>;
}

export interface ItemTables {
  listItems(eventId: string): Promise<Item[]>;
  /** From one place in the order to another, both included. */
  listItemSpan(eventId: string, first: number, last: number): Promise<Item[]>;
  /** The items that exist, and the parts of any sets among them. */
  findItems(ids: readonly string[]): Promise<Item[]>;
  nextSortOrder(eventId: string): Promise<number>;
  putItems(items: readonly Item[]): Promise<void>;
  putTallies(items: readonly Item[]): Promise<void>;
  putSortOrders(items: readonly Item[]): Promise<void>;
  /** Takes its hotspots and adjustments with it. */
  deleteItem(id: string): Promise<void>;
  hasHistory(itemId: string): Promise<boolean>;
  listItemAdjustments(itemId: string): Promise<StockAdjustment[]>;
  listEventAdjustments(eventId: string): Promise<StockAdjustment[]>;
  addAdjustments(adjustments: readonly StockAdjustment[]): Promise<void>;
}

export interface SaleTables {
  findSale(id: string): Promise<Sale | null>;
  findPayment(reservationId: string): Promise<Sale | null>;
  /** Last added first. */
  listSales(eventId: string, page?: SalePage): Promise<Sale[]>;
  addSales(sales: readonly Sale[]): Promise<void>;
  markVoided(id: string): Promise<void>;
  listHours(eventId: string): Promise<HourTotals[]>;
  addToHours(eventId: string, deltas: readonly HourTotals[]): Promise<void>;
  findCart(eventId: string): Promise<Cart | null>;
  putCart(cart: Cart): Promise<void>;
}

export interface ReservationTables {
  findReservation(id: string): Promise<Reservation | null>;
  listReservations(eventId: string): Promise<Reservation[]>;
  addReservations(reservations: readonly Reservation[]): Promise<void>;
  putReservation(reservation: Reservation): Promise<void>;
  /** For a reservation whose label, note and lines are unchanged. */
  putReservationStatus(reservation: Reservation): Promise<void>;
}

export interface CashTables {
  readCashBox(eventId: string): Promise<CashBox>;
  findFloat(eventId: string): Promise<CashFloat | null>;
  putFloat(eventId: string, float: CashFloat): Promise<void>;
  addCashMoves(eventId: string, moves: readonly CashMove[]): Promise<void>;
  clearCashMoves(eventId: string): Promise<void>;
  /** Resolves with the move's event, or null if there is no such move. */
  tickCashMove(moveId: string, throughBox: boolean): Promise<string | null>;
  addCashCounts(eventId: string, counts: readonly CashCount[]): Promise<void>;
}

/**
 * Plain reading and writing of records. No rule lives behind this line, only keys: `add…` refuses an id that is taken
 * (`alreadySold` for a sale, otherwise `recordsDisagree`), and a record of a missing event is `notFound`.
 */
export interface Tables
  extends EventTables, ItemTables, SaleTables, ReservationTables, CashTables {}

/** Runs one job at a time, in the order asked. */
export interface Database {
  open(): Promise<void>;
  read<T>(job: (tables: Tables) => Promise<T>): Promise<T>;
  /** All or nothing. */
  write<T>(job: (tables: Tables) => Promise<T>): Promise<T>;
}

export interface Transaction {
  tables: Tables;
  now: Moment;
  /** Subscribers hear of the change once the transaction commits. */
  announce(change: BoothChange): void;
}

/** What each part of the store is built on. */
export interface Access extends Pick<Database, 'read'> {
  write<T>(job: (transaction: Transaction) => Promise<T>): Promise<T>;
}
