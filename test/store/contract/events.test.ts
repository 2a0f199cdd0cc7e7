import {totalsOn} from '../../../src/domain/totals';
import {setUpBooth} from '../../support/booth';
import {EVENT_ID, eventDraft, itemDraft} from '../../support/builders';
import {setUpBusyBooth} from '../../support/busyBooth';
import {refusalCode} from '../../support/refusals';
import {onBothStores} from './onBothStores';

const MENU = {name: 'menu.jpg', width: 800, height: 600};
const SPOT = {id: 'spot', itemId: 'book', x: 0.7, y: 0.1, w: 0.3, h: 0.2};

onBothStores(open => {
  test('events are listed newest first, each with its own figures', async () => {
    const {store, sell, reserve} = await open(
      [...'abcde'].map(id => itemDraft(id, {image: `${id}.jpg`})),
    );
    const spring = await setUpBooth(store, [itemDraft('zine')], {
      id: 'spring',
      date: '2027-04-01',
    });
    await store.saveEvent(eventDraft({id: 'summer', date: '2026-08-15'}));
    await store.saveEvent(eventDraft({id: 'same day'}));
    await sell({a: 2, b: 1});
    await reserve('rin', {a: 1});
    await store.setItemHidden('b', true);
    await store.moveItem('e', 'a');
    await spring.sell({zine: 1});
    expect(await store.listEvents()).toMatchObject([
      {id: 'spring', revenue: 500, units: 1, waitingCount: 0},
      {id: 'same day', revenue: 0, units: 0, itemCount: 0, covers: []},
      {
        id: EVENT_ID,
        revenue: 1_500,
        units: 3,
        saleCount: 1,
        itemCount: 4,
        waitingCount: 1,
        covers: ['e.jpg', 'a.jpg', 'c.jpg'],
      },
      {id: 'summer'},
    ]);
    expect(await store.listSales('spring')).toHaveLength(1);
  });

  test('editing an event abroad changes only what was typed', async () => {
    const {store, clock, snapshot} = await open([]);
    await setUpBusyBooth(store);
    const before = await snapshot();
    clock.set('2027-01-12 23:00', -480);
    await store.saveEvent(eventDraft({name: ' 冬の市 ', boothLabel: 'A-12'}));
    expect(await snapshot()).toEqual({
      ...before,
      event: {
        ...before.event,
        name: '冬の市',
        boothLabel: 'A-12',
        date: '2027-01-10',
      },
    });
  });

  test.each([
    [{name: ''}, 'required'],
    [{date: '2027-02-29'}, 'notADate'],
    [{date: '10/01/2027'}, 'notADate'],
  ])('an event with %j is refused', async (fields, code) => {
    const {store} = await open();
    expect(await refusalCode(store.saveEvent(eventDraft(fields)))).toBe(code);
  });

  test('a sale keeps the day and hour of the booth’s clock, and days are never added up', async () => {
    const {store, sell, clock, snapshot} = await open();
    clock.set('2027-01-10 00:00:00');
    await sell({book: 1});
    clock.set('2027-01-10 10:59:59');
    await sell({book: 1});
    const {id} = await sell({book: 2});
    clock.set('2027-01-11 10:00:00');
    await sell({badge: 1});
    clock.set('2027-01-11 23:30:00', -480);
    await sell({badge: 2});
    await store.voidSale(id);
    const {hours} = await snapshot();
    expect(hours).toEqual([
      {day: '2027-01-10', hour: 0, revenue: 500, units: 1, saleCount: 1},
      {day: '2027-01-10', hour: 10, revenue: 500, units: 1, saleCount: 1},
      {day: '2027-01-11', hour: 10, revenue: 300, units: 1, saleCount: 1},
      {day: '2027-01-11', hour: 23, revenue: 600, units: 2, saleCount: 1},
    ]);
    expect(totalsOn('2027-01-11', hours)).toEqual({
      revenue: 900,
      units: 3,
      saleCount: 2,
    });
  });

  test('deleting an event removes all its records, names its images and leaves the others whole', async () => {
    const {store} = await open([]);
    await setUpBusyBooth(store);
    const other = await setUpBooth(
      store,
      [itemDraft('zine', {image: 'zine.jpg'})],
      {id: 'other'},
    );
    await other.prepay('rin', {zine: 1}, 500);
    const before = await other.snapshot();
    expect(await store.readOpenEventId()).toBe(EVENT_ID);

    expect((await store.deleteEvent(EVENT_ID)).sort()).toEqual([
      'book.jpg',
      'menu.jpg',
    ]);
    expect(await refusalCode(store.readBooth(EVENT_ID))).toBe('notFound');
    expect(await refusalCode(store.saveOpenEventId(EVENT_ID))).toBe('notFound');
    expect(await store.listSales(EVENT_ID)).toEqual([]);
    expect(await store.listReservations(EVENT_ID)).toEqual([]);
    expect(await store.listAdjustments('book')).toEqual([]);
    expect(await store.readCashBox(EVENT_ID)).toEqual({
      float: null,
      moves: [],
      counts: [],
    });
    expect(await store.readCart(EVENT_ID)).toBeNull();
    expect(await store.readOpenEventId()).toBeNull();
    expect(await store.listImagesInUse()).toEqual(['zine.jpg']);
    expect(await other.snapshot()).toEqual(before);
  });

  test('saving the menu replaces its image and hotspots', async () => {
    const {store, snapshot} = await open();
    await store.saveMenu(EVENT_ID, MENU, [{...SPOT, id: 'old'}]);
    await store.saveMenu(EVENT_ID, MENU, [SPOT]);
    expect(await snapshot()).toMatchObject({
      event: {menuImage: MENU},
      hotspots: [SPOT],
    });
    await store.saveMenu(EVENT_ID, null, []);
    expect(await snapshot()).toMatchObject({
      event: {menuImage: null},
      hotspots: [],
    });
  });

  test.each([
    [{x: -0.1}, 'hotspotOutside'],
    [{w: 0.4}, 'hotspotOutside'],
    [{h: 0}, 'hotspotOutside'],
    [{y: NaN}, 'hotspotOutside'],
    [{itemId: 'unknown'}, 'notFound'],
    [{id: 'spot'}, 'recordsDisagree'],
  ])('a second hotspot with %j is refused', async (fields, code) => {
    const {store} = await open();
    const spots = [SPOT, {...SPOT, id: 'second', ...fields}];
    expect(await refusalCode(store.saveMenu(EVENT_ID, MENU, spots))).toBe(code);
    expect(await store.listImagesInUse()).toEqual([]);
  });
});
