import type {
  Booth,
  BoothChange,
  EventRecords,
  EventSnapshot,
  EventSummary,
} from '../types/booth';
import type {CashBox, CashPile} from '../types/cashBox';
import type {
  Cart,
  EventDraft,
  HandOverOrder,
  Hotspot,
  ItemDraft,
  Reservation,
  ReservationDraft,
  Sale,
  StockAdjustment,
  StoredImage,
  VoidCause,
} from '../types/records';

export interface EventStore {
  /** Newest first. */
  listEvents(): Promise<EventSummary[]>;
  saveEvent(draft: EventDraft): Promise<void>;
  /** Resolves with the names of the images that the event owned. */
  deleteEvent(id: string): Promise<string[]>;
  /** Adds whole events, all or none, after checking them against every rule. */
  importEvents(events: readonly EventRecords[]): Promise<void>;
  readBooth(eventId: string): Promise<Booth>;
  readSnapshot(eventId: string): Promise<EventSnapshot>;
  saveMenu(
    eventId: string,
    image: StoredImage | null,
    hotspots: readonly Hotspot[],
  ): Promise<void>;
  /** Every image name that any record holds. */
  listImagesInUse(): Promise<string[]>;
  /** The event to return to when the app starts. */
  readOpenEventId(): Promise<string | null>;
  saveOpenEventId(eventId: string | null): Promise<void>;
}

export interface ItemStore {
  /** Adds or changes items, all or none. New ones go last. */
  saveItems(eventId: string, drafts: readonly ItemDraft[]): Promise<void>;
  /** Puts an item where another stands. Those in between shift by one place. */
  moveItem(id: string, targetId: string): Promise<void>;
  setItemHidden(id: string, hidden: boolean): Promise<void>;
  /** True once any sale or reservation refers to the item, which rules out deleting it. */
  hasHistory(itemId: string): Promise<boolean>;
  deleteItem(id: string): Promise<void>;
  adjustStock(itemId: string, delta: number, reason: string): Promise<void>;
  /** "I counted N". Resolves with the adjustment, which is 0 when the count matches. */
  countStock(itemId: string, counted: number, reason: string): Promise<number>;
  /** Oldest first. */
  listAdjustments(itemId: string): Promise<StockAdjustment[]>;
}

export interface SalePage {
  limit: number;
  /** The id of the last sale on the previous page. */
  before?: string;
}

export interface SaleStore {
  /** Sells at the cart's prices or not at all. Repeating the call returns the same sale. */
  createSale(cart: Cart, received: number): Promise<Sale>;
  voidSale(id: string, cause?: VoidCause): Promise<void>;
  findSale(id: string): Promise<Sale | null>;
  /** Newest first. */
  listSales(eventId: string, page?: SalePage): Promise<Sale[]>;
  /** Null when there is none, or when the saved cart has been sold. */
  readCart(eventId: string): Promise<Cart | null>;
  saveCart(cart: Cart): Promise<void>;
}

export interface ReservationStore {
  /** Oldest first. */
  listReservations(eventId: string): Promise<Reservation[]>;
  /** The reservation's completed sale. */
  findPayment(reservationId: string): Promise<Sale | null>;
  /** `settled` is the money that the screen said to collect (+) or refund (−). Any other amount is refused. */
  saveReservation(draft: ReservationDraft, settled?: number): Promise<void>;
  /** `refunded` is the money that the screen said to give back. */
  cancelReservation(id: string, refunded?: number): Promise<void>;
  /** Resolves with the sale, or null for a prepaid reservation with no extras. */
  handOver(id: string, order: HandOverOrder): Promise<Sale | null>;
  /** Takes the id of the sale that `handOver` resolved with. */
  undoHandOver(id: string, saleId: string | null): Promise<void>;
}

export interface CashBoxStore {
  readCashBox(eventId: string): Promise<CashBox>;
  /** Starts the box afresh: only money that moves from now on counts. */
  startFloat(eventId: string, amount: number): Promise<void>;
  /** Fixes a mistyped float and keeps its starting point. */
  correctFloat(eventId: string, amount: number): Promise<void>;
  tickCashMove(moveId: string, throughBox: boolean): Promise<void>;
  saveCashCount(eventId: string, piles: readonly CashPile[]): Promise<void>;
}

/**
 * All of a booth's data. Each write is one transaction and is on disk when its promise resolves.
 * A broken rule rejects with `Refusal` and a full disk with `StorageFull`; nothing is saved then.
 */
export interface RegisterStore
  extends EventStore, ItemStore, SaleStore, ReservationStore, CashBoxStore {
  /** Upgrades older data. Refuses a damaged or newer database and leaves it untouched. Safe to repeat. */
  open(): Promise<void>;
  /** The listener runs after each commit, before the write resolves. Returns the way to stop. */
  subscribe(listener: (change: BoothChange) => void): () => void;
}
