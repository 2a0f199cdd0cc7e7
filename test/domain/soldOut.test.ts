import {soldOutTimes} from '../../src/domain/soldOut';
import {timeOf} from '../../src/domain/time';
import type {ItemDraft} from '../../src/types/records';
import {setUpBooth} from '../support/booth';
import {itemDraft, linesOf} from '../support/builders';
import {createTestClock} from '../support/clock';
import {createMemoryStore} from '../support/memoryStore';

async function boothWith(...items: ItemDraft[]) {
  const clock = createTestClock();
  const booth = await setUpBooth(createMemoryStore(clock.now), items);
  return {
    at(time: string) {
      clock.set(`2027-01-10 ${time}:00`);
      return booth;
    },
    soldOut: async () =>
      Object.fromEntries(
        [...soldOutTimes(await booth.snapshot())].map(([id, moment]) => [
          id,
          timeOf(moment),
        ]),
      ),
  };
}

test('an item sells out with its last copy, until that sale is voided', async () => {
  const {at, soldOut} = await boothWith(itemDraft('book'));
  await at('10:00').sell({book: 3});
  expect(await soldOut()).toEqual({});
  const last = await at('11:30').sell({book: 2});
  expect(await soldOut()).toEqual({book: '11:30'});
  await at('11:31').store.voidSale(last.id);
  expect(await soldOut()).toEqual({});
});

test('after a restock, the later time counts', async () => {
  const {at, soldOut} = await boothWith(itemDraft('book'));
  await at('10:00').sell({book: 5});
  await at('12:00').store.adjustStock('book', 2, 'Restock');
  await at('13:00').sell({book: 1});
  await at('14:00').store.adjustStock('book', -1, 'Gift');
  expect(await soldOut()).toEqual({book: '14:00'});
});

test('neither an item that never had stock nor one held by reservations sold out', async () => {
  const {at, soldOut} = await boothWith(
    itemDraft('late', {initialStock: 0}),
    itemDraft('book'),
  );
  await at('10:00').reserve('aoi', {book: 5});
  expect(await soldOut()).toEqual({});
});

test('a set sells out when its first part falls short', async () => {
  const {at, soldOut} = await boothWith(
    itemDraft('book'),
    itemDraft('card'),
    itemDraft('set', {parts: linesOf({book: 1, card: 2})}),
  );
  await at('10:00').sell({set: 1});
  await at('11:00').sell({set: 1});
  await at('12:00').sell({card: 1});
  await at('13:00').sell({book: 3});
  expect(await soldOut()).toEqual({set: '11:00', card: '12:00', book: '13:00'});
});
