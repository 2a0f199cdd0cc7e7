import {found} from '../../src/domain/errors';
import {linesDue} from '../../src/domain/handOver';
import {atCurrentPrices, totalOf} from '../../src/domain/lines';
import {ledgerOf} from '../../src/domain/stock';
import {sumTotals} from '../../src/domain/totals';
import type {RegisterStore} from '../../src/services/RegisterStore';
import type {
  Cart,
  EventDraft,
  HandOverOrder,
  ItemDraft,
} from '../../src/types/records';
import {indexById} from '../../src/utils/collections';
import {newId} from '../../src/utils/newId';
import {eventDraft, linesOf, reservationDraft, type Order} from './builders';

/** Short ways to work one event, making the calls that its screens would. */
export function boothOn(store: RegisterStore, eventId: string) {
  const catalog = async () => indexById((await store.readBooth(eventId)).items);
  const item = async (id: string) => found((await catalog()).get(id));
  const reservation = async (id: string) =>
    found(indexById(await store.listReservations(eventId)).get(id));

  async function cart(order: Order, id = newId()): Promise<Cart> {
    return {
      id,
      eventId,
      lines: atCurrentPrices(linesOf(order), await catalog()),
    };
  }

  /** What the hand-over screen would send now, with exact cash. */
  async function handOverOrder(
    id: string,
    extraOrder: Order = {},
  ): Promise<HandOverOrder> {
    const waiting = await reservation(id);
    const extras = linesOf(extraOrder);
    const total = totalOf(linesDue(waiting, extras, await catalog()));
    const {prepaid, lines: reserved} = waiting;
    return {saleId: newId(), prepaid, reserved, extras, total, received: total};
  }

  return {
    store,
    eventId,
    catalog,
    item,
    reservation,
    cart,
    handOverOrder,
    snapshot: () => store.readSnapshot(eventId),
    ledger: async (id: string) => ledgerOf(await item(id), await catalog()),
    totals: async () => sumTotals((await store.readBooth(eventId)).hours),
    edit: async (id: string, fields: Partial<ItemDraft>) =>
      store.saveItems(eventId, [{...(await item(id)), ...fields}]),
    /** With exact cash, unless told what was received. */
    async sell(order: Order, received?: number) {
      const filled = await cart(order);
      return store.createSale(filled, received ?? totalOf(filled.lines));
    },
    /** Saves the reservation as unpaid. `settled` is negative when that refunds a prepayment. */
    reserve: (id: string, order: Order, settled = 0) =>
      store.saveReservation(reservationDraft(id, order, {eventId}), settled),
    /** Saves the reservation as paid in advance, collecting `settled`. */
    prepay: (id: string, order: Order, settled: number) =>
      store.saveReservation(
        reservationDraft(id, order, {eventId, prepaid: true}),
        settled,
      ),
    payment: async (id: string) => found(await store.findPayment(id)),
    handOver: async (id: string, extras: Order = {}) =>
      store.handOver(id, await handOverOrder(id, extras)),
  };
}
export type TestBooth = ReturnType<typeof boothOn>;

/** Opens the store and adds an event with these items. */
export async function setUpBooth(
  store: RegisterStore,
  items: readonly ItemDraft[],
  fields: Partial<EventDraft> = {},
): Promise<TestBooth> {
  const event = eventDraft(fields);
  await store.open();
  await store.saveEvent(event);
  await store.saveItems(event.id, items);
  return boothOn(store, event.id);
}
