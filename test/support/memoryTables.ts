import {EMPTY_CASH_BOX} from '../../src/domain/cashBox';
import {found} from '../../src/domain/errors';
import {mergeHours, sumTotals} from '../../src/domain/totals';
import type {
  CashTables,
  EventTables,
  ItemTables,
  ReservationTables,
  SaleTables,
  Tables,
} from '../../src/services/store/Database';
import type {CashBox} from '../../src/types/cashBox';
import type {Item} from '../../src/types/records';
import {compareText} from '../../src/utils/collections';
import {addAll, ofEvent, putAll, type Records} from './memoryRecords';

function removeItem(
  {items, adjustments, hotspotsByEvent}: Records,
  id: string,
) {
  items.delete(id);
  adjustments.forEach(
    entry => entry.itemId === id && adjustments.delete(entry.id),
  );
  hotspotsByEvent.forEach((spots, eventId) =>
    hotspotsByEvent.set(
      eventId,
      spots.filter(spot => spot.itemId !== id),
    ),
  );
}

function eventTables(records: Records): EventTables {
  const {events, items, sales, reservations, hotspotsByEvent, app} = records;
  const imagesOf = (some: Item[]) => some.flatMap(item => item.image ?? []);
  return {
    listEvents: async () =>
      [...events.values()]
        .reverse()
        .sort(
          (a, b) => compareText(b.date, a.date) || b.createdAt - a.createdAt,
        )
        .map(event => {
          const visible = ofEvent(items, event.id).filter(item => !item.hidden);
          return {
            ...event,
            ...sumTotals(records.hoursByEvent.get(event.id) ?? []),
            itemCount: visible.length,
            waitingCount: ofEvent(reservations, event.id).filter(
              ({status}) => status === 'waiting',
            ).length,
            covers: imagesOf(visible).slice(0, 3),
          };
        }),
    findEvent: async id => events.get(id) ?? null,
    putEvent: async event => putAll(events, [event]),
    async deleteEvent(id) {
      ofEvent(items, id).forEach(item => removeItem(records, item.id));
      ofEvent(sales, id).forEach(sale => sales.delete(sale.id));
      ofEvent(reservations, id).forEach(entry => reservations.delete(entry.id));
      const {hoursByEvent, cartByEvent, cashByEvent} = records;
      [events, hotspotsByEvent, hoursByEvent, cartByEvent, cashByEvent].forEach(
        map => map.delete(id),
      );
      if (app.get('openEventId') === id) {
        app.clear();
      }
    },
    async listImages(eventId) {
      const names = [...events.values()]
        .filter(event => event.id === (eventId ?? event.id))
        .flatMap(event =>
          imagesOf(ofEvent(items, event.id)).concat(
            event.menuImage?.name ?? [],
          ),
        );
      return [...new Set(names)];
    },
    listHotspots: async eventId => [...(hotspotsByEvent.get(eventId) ?? [])],
    async replaceHotspots(eventId, hotspots) {
      hotspotsByEvent.set(eventId, [...hotspots]);
    },
    readOpenEventId: async () => app.get('openEventId') ?? null,
    async putOpenEventId(eventId) {
      app.set('openEventId', eventId && found(events.get(eventId)).id);
    },
  };
}

function itemTables(records: Records): ItemTables {
  const {items, adjustments, sales, reservations} = records;
  /** The map is kept in the operator's order, so every list is too. */
  async function putItems(changed: readonly Item[]) {
    putAll(items, changed);
    const sorted = [...items.values()].sort(
      (a, b) => a.sortOrder - b.sortOrder,
    );
    items.clear();
    putAll(items, sorted);
  }
  return {
    listItems: async eventId => ofEvent(items, eventId),
    listItemSpan: async (eventId, first, last) =>
      ofEvent(items, eventId).filter(
        ({sortOrder}) => sortOrder >= first && sortOrder <= last,
      ),
    async findItems(ids) {
      const partIds = ids.flatMap(
        id => items.get(id)?.parts.map(part => part.itemId) ?? [],
      );
      return [...new Set([...ids, ...partIds])].flatMap(
        id => items.get(id) ?? [],
      );
    },
    nextSortOrder: async eventId =>
      (ofEvent(items, eventId).at(-1)?.sortOrder ?? -1) + 1,
    putItems,
    putSortOrders: putItems,
    putTallies: async changed => putAll(items, changed),
    deleteItem: async id => removeItem(records, id),
    hasHistory: async itemId =>
      [...sales.values(), ...reservations.values()].some(({lines}) =>
        lines.some(line => line.itemId === itemId),
      ),
    listItemAdjustments: async itemId =>
      [...adjustments.values()].filter(entry => entry.itemId === itemId),
    listEventAdjustments: async eventId =>
      [...adjustments.values()].filter(
        entry => items.get(entry.itemId)?.eventId === eventId,
      ),
    addAdjustments: async added => addAll(adjustments, added),
  };
}

function saleTables({
  events,
  sales,
  hoursByEvent,
  cartByEvent,
}: Records): SaleTables {
  return {
    findSale: async id => sales.get(id) ?? null,
    findPayment: async reservationId =>
      [...sales.values()].find(
        sale =>
          sale.reservationId === reservationId && sale.status === 'completed',
      ) ?? null,
    async listSales(eventId, {limit, before} = {limit: Infinity}) {
      const all = ofEvent(sales, eventId);
      const end = before
        ? all.findIndex(sale => sale.id === before)
        : all.length;
      return all.slice(0, Math.max(end, 0)).reverse().slice(0, limit);
    },
    addSales: async added => addAll(sales, added, 'alreadySold'),
    markVoided: async id =>
      putAll(sales, [{...sales.get(id)!, status: 'voided'}]),
    listHours: async eventId => [...(hoursByEvent.get(eventId) ?? [])],
    async addToHours(eventId, deltas) {
      hoursByEvent.set(
        eventId,
        mergeHours([...(hoursByEvent.get(eventId) ?? []), ...deltas]),
      );
    },
    findCart: async eventId => cartByEvent.get(eventId) ?? null,
    async putCart(cart) {
      cartByEvent.set(found(events.get(cart.eventId)).id, cart);
    },
  };
}

function reservationTables({reservations}: Records): ReservationTables {
  return {
    findReservation: async id => reservations.get(id) ?? null,
    listReservations: async eventId => ofEvent(reservations, eventId),
    addReservations: async added => addAll(reservations, added),
    putReservation: async changed => putAll(reservations, [changed]),
    putReservationStatus: async changed => putAll(reservations, [changed]),
  };
}

function cashTables({cashByEvent}: Records): CashTables {
  const boxOf = (eventId: string) => cashByEvent.get(eventId) ?? EMPTY_CASH_BOX;
  async function update(eventId: string, change: Partial<CashBox>) {
    cashByEvent.set(eventId, {...boxOf(eventId), ...change});
  }
  return {
    readCashBox: async eventId => boxOf(eventId),
    findFloat: async eventId => boxOf(eventId).float,
    putFloat: (eventId, float) => update(eventId, {float}),
    addCashMoves: (eventId, moves) =>
      update(eventId, {moves: [...boxOf(eventId).moves, ...moves]}),
    clearCashMoves: eventId => update(eventId, {moves: []}),
    async tickCashMove(moveId, throughBox) {
      for (const [eventId, {moves}] of cashByEvent) {
        if (moves.some(move => move.id === moveId)) {
          await update(eventId, {
            moves: moves.map(move =>
              move.id === moveId ? {...move, throughBox} : move,
            ),
          });
          return eventId;
        }
      }
      return null;
    },
    addCashCounts: (eventId, counts) =>
      update(eventId, {counts: [...boxOf(eventId).counts, ...counts]}),
  };
}

export function memoryTables(records: Records): Tables {
  return {
    ...eventTables(records),
    ...itemTables(records),
    ...saleTables(records),
    ...reservationTables(records),
    ...cashTables(records),
  };
}
