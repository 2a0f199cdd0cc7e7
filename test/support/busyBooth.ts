import type {RegisterStore} from '../../src/services/RegisterStore';
import {setUpBooth, type TestBooth} from './booth';
import {EVENT_ID, itemDraft, linesOf} from './builders';

/** An event with every kind of record in it. */
export async function setUpBusyBooth(store: RegisterStore): Promise<TestBooth> {
  const booth = await setUpBooth(store, [
    itemDraft('book', {initialStock: 9_000, image: 'book.jpg'}),
    itemDraft('badge', {price: 300, initialStock: 50, owner: 'Aoi'}),
    itemDraft('set', {price: 700, parts: linesOf({book: 1, badge: 1})}),
    itemDraft('unsold', {adultOnly: true}),
  ]);
  await store.saveMenu(EVENT_ID, {name: 'menu.jpg', width: 800, height: 600}, [
    {id: 'spot', itemId: 'book', x: 0.1, y: 0.2, w: 0.9, h: 0.25},
  ]);
  await store.setItemHidden('unsold', true);
  await store.adjustStock('book', -1, 'Sample copy');
  await store.startFloat(EVENT_ID, 10_000);
  await store.createSale(await booth.cart({book: 2, set: 1}, 'sale'), 2_000);
  await store.voidSale((await booth.sell({badge: 1})).id);
  await booth.reserve('unpaid', {book: 1, set: 1});
  await booth.prepay('prepaid', {book: 2}, 1_000);
  await booth.prepay('collected', {badge: 1}, 300);
  await store.handOver('collected', {
    ...(await booth.handOverOrder('collected', {book: 1})),
    saleId: 'extras',
  });
  await booth.reserve('cancelled', {book: 1});
  await store.cancelReservation('cancelled');
  await store.saveCashCount(EVENT_ID, [{value: 1_000, count: 12}]);
  await store.saveCart(await booth.cart({book: 1}));
  await store.saveOpenEventId(EVENT_ID);
  return booth;
}
