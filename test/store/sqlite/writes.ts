import type {TestBooth} from '../../support/booth';
import {EVENT_ID, eventDraft, itemDraft, linesOf} from '../../support/builders';

type Write = () => Promise<unknown>;

/** Every write of the store, on the busy booth. Each does its looking up first and gives back the bare call. */
export const WRITES = {
  saveEvent: booth => () =>
    booth.store.saveEvent(eventDraft({name: 'Renamed'})),
  deleteEvent: booth => () => booth.store.deleteEvent(EVENT_ID),
  async importEvents({store, snapshot}) {
    const records = await snapshot();
    await store.deleteEvent(EVENT_ID);
    return () => store.importEvents([records]);
  },
  saveMenu({store}) {
    const image = {name: 'new.jpg', width: 4, height: 3};
    const spot = {id: 'new', itemId: 'set', x: 0, y: 0, w: 1, h: 1};
    return () => store.saveMenu(EVENT_ID, image, [spot]);
  },
  saveOpenEventId: booth => () => booth.store.saveOpenEventId(null),
  saveItems({store}) {
    const set = itemDraft('pair', {parts: linesOf({zine: 1, book: 1})});
    return () => store.saveItems(EVENT_ID, [itemDraft('zine'), set]);
  },
  moveItem: booth => () => booth.store.moveItem('book', 'set'),
  setItemHidden: booth => () => booth.store.setItemHidden('set', true),
  deleteItem: booth => () => booth.store.deleteItem('unsold'),
  adjustStock: booth => () => booth.store.adjustStock('book', 5, 'Restock'),
  countStock: booth => () => booth.store.countStock('badge', 40, 'Count'),
  async createSale({store, cart}) {
    const filled = await cart({book: 2, badge: 1});
    return () => store.createSale(filled, 2_000);
  },
  voidSale: booth => () => booth.store.voidSale('extras'),
  async 'voidSale, handed over by mistake'({store, payment}) {
    const {id} = await payment('collected');
    return () => store.voidSale(id, 'handedOverByMistake');
  },
  async saveCart({store, cart}) {
    const filled = await cart({badge: 3});
    return () => store.saveCart(filled);
  },
  saveReservation: booth => () => booth.reserve('new', {book: 1}),
  'saveReservation, replacing its prepayment': booth => () =>
    booth.prepay('prepaid', {book: 1, set: 1}, 200),
  cancelReservation: booth => () =>
    booth.store.cancelReservation('prepaid', 1_000),
  async handOver({store, handOverOrder}) {
    const order = await handOverOrder('unpaid', {badge: 1});
    return () => store.handOver('unpaid', order);
  },
  async 'handOver, prepaid'({store, handOverOrder}) {
    const order = await handOverOrder('prepaid');
    return () => store.handOver('prepaid', order);
  },
  undoHandOver: booth => () => booth.store.undoHandOver('collected', 'extras'),
  startFloat: booth => () => booth.store.startFloat(EVENT_ID, 5_000),
  correctFloat: booth => () => booth.store.correctFloat(EVENT_ID, 5_000),
  async tickCashMove({store}) {
    const {moves} = await store.readCashBox(EVENT_ID);
    return () => store.tickCashMove(moves.at(-1)!.id, true);
  },
  saveCashCount: booth => () =>
    booth.store.saveCashCount(EVENT_ID, [{value: 500, count: 2}]),
} satisfies Record<string, (booth: TestBooth) => Write | Promise<Write>>;
