import {EMPTY_TALLY} from '../../src/domain/tallies';
import type {
  Catalog,
  EventDraft,
  Item,
  ItemDraft,
  Line,
  Reservation,
  ReservationDraft,
  Tally,
} from '../../src/types/records';
import {indexById} from '../../src/utils/collections';

export const EVENT_ID = 'event';

/** Quantities by item id: `{book: 2, stand: 1}`. */
export type Order = Record<string, number>;

export function linesOf(order: Order): Line[] {
  return Object.entries(order).map(([itemId, qty]) => ({itemId, qty}));
}

export function eventDraft(fields: Partial<EventDraft> = {}): EventDraft {
  return {
    id: EVENT_ID,
    name: 'Winter market',
    date: '2027-01-10',
    venue: null,
    boothLabel: null,
    ...fields,
  };
}

/** Named after its id, at ¥500, with five copies unless it has parts. */
export function itemDraft(
  id: string,
  fields: Partial<ItemDraft> = {},
): ItemDraft {
  return {
    id,
    name: id,
    price: 500,
    initialStock: fields.parts?.length ? 0 : 5,
    image: null,
    category: null,
    adultOnly: false,
    owner: null,
    parts: [],
    ...fields,
  };
}

export function reservationDraft(
  id: string,
  order: Order,
  fields: Partial<ReservationDraft> = {},
): ReservationDraft {
  return {
    id,
    eventId: EVENT_ID,
    customerLabel: id,
    note: null,
    prepaid: false,
    lines: linesOf(order),
    ...fields,
  };
}

/** An item as the store would hold it, for tests of pure rules. */
export function storedItem(
  id: string,
  {
    tally,
    ...fields
  }: Partial<Omit<Item, 'tally'>> & {tally?: Partial<Tally>} = {},
): Item {
  return {
    eventId: EVENT_ID,
    sortOrder: 0,
    hidden: false,
    ...itemDraft(id, fields),
    tally: {...EMPTY_TALLY, ...tally},
  };
}

export function storedReservation(
  id: string,
  order: Order,
  fields: Partial<Reservation> = {},
): Reservation {
  return {
    ...reservationDraft(id, order),
    status: 'waiting',
    createdAt: {instant: 0, utcOffset: 0},
    handedOverAt: null,
    ...fields,
  };
}

export function catalogOf(...items: Item[]): Catalog {
  return indexById(items);
}
