import type {Booth, EventRecords} from '../types/booth';
import type {EventDraft, Item, ItemRecord} from '../types/records';
import {indexById} from '../utils/collections';
import {EMPTY_CASH_BOX} from './cashBox';
import {cleanItem} from './items';
import {copiesIn, isSet, ledgerOf} from './stock';

/** A copied item starts with what was left, or with the same stock as before. */
export const STOCK_CARRIES = ['left', 'same'] as const;
export type StockCarry = (typeof STOCK_CARRIES)[number];

/** `renew` is asked once for each record, and every reference to that record follows. */
export function withIds(
  records: EventRecords,
  eventId: string,
  renew: (id: string) => string,
  renewSale: (id: string) => string = renew,
): EventRecords {
  const {event, items, reservations, sales, cashBox} = records;
  const ids = new Map<string, string>();
  const idFor = (old: string): string => {
    const id = ids.get(old) ?? renew(old);
    ids.set(old, id);
    return id;
  };
  const own = <T extends {id: string}>(record: T): T => ({
    ...record,
    id: idFor(record.id),
  });
  const toItem = <T extends {itemId: string}>(record: T): T => ({
    ...record,
    itemId: idFor(record.itemId),
  });
  const toReservation = <T extends {reservationId: string | null}>(
    record: T,
  ): T =>
    record.reservationId === null
      ? record
      : {...record, reservationId: idFor(record.reservationId)};

  return {
    event: {...event, id: eventId},
    items: items.map(item => ({
      ...own(item),
      eventId,
      parts: item.parts.map(toItem),
    })),
    hotspots: records.hotspots.map(own).map(toItem),
    adjustments: records.adjustments.map(own).map(toItem),
    reservations: reservations.map(reservation => ({
      ...own(reservation),
      eventId,
      lines: reservation.lines.map(toItem),
    })),
    sales: sales.map(sale => ({
      ...toReservation(sale),
      id: renewSale(sale.id),
      eventId,
      lines: sale.lines.map(toItem),
    })),
    cashBox: {
      float: cashBox.float,
      moves: cashBox.moves.map(own).map(toReservation),
      counts: cashBox.counts.map(own),
    },
  };
}

export function imagesOf({event, items}: EventRecords): string[] {
  const names = [
    event.menuImage?.name ?? null,
    ...items.map(item => item.image),
  ];
  return [...new Set(names.filter(name => name !== null))];
}

/** An image with no new name is dropped, and a dropped menu image takes its hotspots along. */
export function withImages(
  records: EventRecords,
  newNames: ReadonlyMap<string | null, string | null>,
): EventRecords {
  const {event, items, hotspots} = records;
  const name = newNames.get(event.menuImage?.name ?? null);
  const menuImage = event.menuImage && name ? {...event.menuImage, name} : null;
  return {
    ...records,
    event: {...event, menuImage},
    items: items.map(item => ({
      ...item,
      image: newNames.get(item.image) ?? null,
    })),
    hotspots: event.menuImage && !menuImage ? [] : hotspots,
  };
}

/** The visible items, and the hidden parts that visible sets need. */
function itemsToCopy(items: readonly Item[]): Item[] {
  const needed = new Set(
    items
      .filter(item => !item.hidden)
      .flatMap(copiesIn)
      .map(part => part.itemId),
  );
  return items.filter(item => !item.hidden || needed.has(item.id));
}

/** A new event with the source's shelf and none of its history. It still names the source's image files. */
export function copyOfBooth(
  source: Booth,
  draft: EventDraft & {createdAt: number},
  carry: StockCarry,
  newId: () => string,
): EventRecords {
  const catalog = indexById(source.items);
  const items = itemsToCopy(source.items).map(
    (item, sortOrder): ItemRecord => ({
      ...cleanItem(item, catalog),
      initialStock:
        carry === 'left' && !isSet(item)
          ? ledgerOf(item, catalog).left
          : item.initialStock,
      eventId: draft.id,
      sortOrder,
      hidden: item.hidden,
    }),
  );
  const copied = indexById(items);
  const records: EventRecords = {
    event: {...draft, menuImage: source.event.menuImage},
    items,
    hotspots: source.hotspots.filter(({itemId}) => copied.has(itemId)),
    adjustments: [],
    reservations: [],
    sales: [],
    cashBox: EMPTY_CASH_BOX,
  };
  return withIds(records, draft.id, newId);
}
