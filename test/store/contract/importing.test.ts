import type {EventRecords} from '../../../src/types/booth';
import {setUpBooth} from '../../support/booth';
import {EVENT_ID, itemDraft, linesOf} from '../../support/builders';
import {setUpBusyBooth} from '../../support/busyBooth';
import {refusalCode} from '../../support/refusals';
import {onBothStores} from './onBothStores';

type List = 'items' | 'sales' | 'reservations' | 'hotspots';

const BROKEN: [list: List, id: string, fields: object, code: string][] = [
  ['sales', 'sale', {total: 1_600, change: 400}, 'recordsDisagree'],
  ['sales', 'sale', {change: 0}, 'recordsDisagree'],
  ['sales', 'sale', {received: 1_000, change: -700}, 'underpaid'],
  ['sales', 'sale', {id: 'extras'}, 'recordsDisagree'],
  ['sales', 'sale', {eventId: 'other'}, 'recordsDisagree'],
  ['sales', 'sale', {reservationId: 'unknown'}, 'recordsDisagree'],
  ['sales', 'sale', {reservationId: 'prepaid'}, 'recordsDisagree'],
  ['sales', 'sale', {reservationId: 'unpaid'}, 'recordsDisagree'],
  ['reservations', 'unpaid', {prepaid: true}, 'recordsDisagree'],
  ['reservations', 'unpaid', {lines: linesOf({unknown: 1})}, 'recordsDisagree'],
  [
    'reservations',
    'unpaid',
    {lines: linesOf({badge: 49})},
    'heldByReservations',
  ],
  ['reservations', 'prepaid', {lines: linesOf({book: 3})}, 'recordsDisagree'],
  ['reservations', 'collected', {handedOverAt: null}, 'recordsDisagree'],
  ['items', 'book', {initialStock: 1}, 'belowZero'],
  ['items', 'book', {price: -1}, 'negative'],
  ['items', 'set', {parts: linesOf({set: 1})}, 'setInSet'],
  ['hotspots', 'spot', {x: 0.5}, 'hotspotOutside'],
];

onBothStores(open => {
  async function emptiedStore() {
    const {store, snapshot} = await setUpBusyBooth((await open([])).store);
    const records = await snapshot();
    await store.deleteEvent(EVENT_ID);
    return {store, records};
  }

  /** From another device. */
  async function otherEvent(
    ids: {item?: string; sale?: string; reservation?: string} = {},
  ): Promise<EventRecords> {
    const {item = 'zine', sale = 'first', reservation = 'rin'} = ids;
    const other = await setUpBooth((await open([])).store, [itemDraft(item)], {
      id: 'other',
    });
    await other.store.createSale(await other.cart({[item]: 1}, sale), 500);
    await other.reserve(reservation, {[item]: 1});
    return other.snapshot();
  }

  test('an event comes back whole, with its totals counted afresh', async () => {
    const {store, records} = await emptiedStore();
    const items = records.items.map(item => ({
      ...item,
      tally: {...item.tally, revenue: 1},
    }));
    await store.importEvents([{...records, items: items.reverse()}]);
    expect(await store.readSnapshot(EVENT_ID)).toEqual(records);
  });

  test.each(BROKEN)(
    '%s: "%s" with %j keeps every event out',
    async (list, id, fields, code) => {
      const {store, records} = await emptiedStore();
      const changed = records[list].map(record =>
        record.id === id ? {...record, ...fields} : record,
      );
      const events = [await otherEvent(), {...records, [list]: changed}];
      expect(await refusalCode(store.importEvents(events))).toBe(code);
      expect(await store.listEvents()).toEqual([]);
    },
  );

  test('nothing that is already here is overwritten', async () => {
    const {store, snapshot} = await setUpBusyBooth((await open([])).store);
    const before = await snapshot();
    for (const [records, code] of [
      [before, 'recordsDisagree'],
      [await otherEvent({item: 'book'}), 'recordsDisagree'],
      [await otherEvent({reservation: 'unpaid'}), 'recordsDisagree'],
      [await otherEvent({sale: 'sale'}), 'alreadySold'],
    ] as const) {
      expect(await refusalCode(store.importEvents([records]))).toBe(code);
    }
    expect(await snapshot()).toEqual(before);
    expect(await store.listEvents()).toHaveLength(1);
  });
});
