import {stockLevelOf} from '../../../src/domain/stock';
import type {TestBooth} from '../../support/booth';
import {momentAt} from '../../support/clock';
import {refusalCode, refusalOf} from '../../support/refusals';
import {onBothStores} from './onBothStores';

const reserve = (booth: TestBooth) => booth.reserve('rin', {book: 3});
const prepay = (booth: TestBooth) => booth.prepay('rin', {book: 3}, 1_500);
const handOver = (booth: TestBooth) => booth.handOver('rin');
const cancel = (booth: TestBooth) =>
  booth.store.cancelReservation('rin', 1_500);
const refund = async (booth: TestBooth) =>
  booth.store.voidSale((await booth.payment('rin')).id, 'refunded');

onBothStores(open => {
  test.each([
    ['unpaid', [reserve], [0, 5, 3, 2, 5, 0]],
    ['unpaid, handed over', [reserve, handOver], [3, 2, 0, 2, 2, 1_500]],
    [
      'unpaid, handed over, voided',
      [reserve, handOver, refund],
      [0, 5, 3, 2, 5, 0],
    ],
    ['prepaid', [prepay], [3, 2, 3, 2, 5, 1_500]],
    ['prepaid, handed over', [prepay, handOver], [3, 2, 0, 2, 2, 1_500]],
    ['prepaid, refunded', [prepay, refund], [0, 5, 3, 2, 5, 0]],
    [
      'prepaid, handed over, refunded',
      [prepay, handOver, refund],
      [0, 5, 3, 2, 5, 0],
    ],
    ['prepaid, cancelled', [prepay, cancel], [0, 5, 0, 5, 5, 0]],
  ])('three of five reserved: %s', async (_, steps, figures) => {
    const booth = await open();
    for (const step of steps) {
      await step(booth);
    }
    const {sold, left, reserved, available, inHand} =
      await booth.ledger('book');
    const {revenue} = await booth.totals();
    expect([sold, left, reserved, available, inHand, revenue]).toEqual(figures);
  });

  test.each([
    ['unpaid', reserve, 3],
    ['prepaid', prepay, 0],
  ])(
    'a passer-by can have two beside an %s three',
    async (_, step, reserved) => {
      const booth = await open();
      await step(booth);
      expect(await refusalOf(booth.sell({book: 3}))).toEqual({
        code: 'onlyLeft',
        itemId: 'book',
        name: 'book',
        count: 2,
        reserved,
      });
      await booth.sell({book: 2});
      await booth.handOver('rin');
      expect(await booth.ledger('book')).toMatchObject({sold: 5, inHand: 0});
    },
  );

  test.each([
    ['reservedOnly', reserve],
    ['soldOut', prepay],
  ])('the rest sold, the tile reads %s', async (level, step) => {
    const booth = await open();
    await step(booth);
    await booth.sell({book: 2});
    expect(stockLevelOf(await booth.item('book'), await booth.catalog())).toBe(
      level,
    );
  });

  test('adjustments move the stock and are kept with their reasons', async () => {
    const {store, ledger} = await open();
    await store.adjustStock('book', -1, ' 見本誌 ');
    await store.adjustStock('book', 10, 'Restock');
    expect(await ledger('book')).toMatchObject({adjusted: 9, left: 14});
    expect(await store.listAdjustments('book')).toMatchObject([
      {delta: -1, reason: '見本誌', at: momentAt('2027-01-10 10:05:09')},
      {delta: 10, reason: 'Restock'},
    ]);
    expect(await store.listAdjustments('badge')).toEqual([]);
  });

  test.each([
    [0, 'Gift', 'zero'],
    [1.5, 'Gift', 'notWhole'],
    [NaN, 'Gift', 'notWhole'],
    [100_000, 'Gift', 'tooLarge'],
    [-1, ' ', 'required'],
    [-6, 'Gift', 'belowZero'],
  ])('an adjustment of %d for "%s" is refused', async (delta, reason, code) => {
    const {store} = await open();
    expect(await refusalCode(store.adjustStock('book', delta, reason))).toBe(
      code,
    );
    expect(await store.listAdjustments('book')).toEqual([]);
  });

  test.each([
    ['unpaid', reserve],
    ['prepaid', prepay],
  ])('nothing takes away the copies of an %s reservation', async (_, step) => {
    const booth = await open();
    await step(booth);
    const held = {
      code: 'heldByReservations',
      itemId: 'book',
      name: 'book',
      count: 3,
    };
    expect(
      await refusalOf(booth.store.adjustStock('book', -3, 'Gift')),
    ).toEqual(held);
    expect(await refusalOf(booth.store.countStock('book', 2, 'Count'))).toEqual(
      held,
    );
    expect(await refusalOf(booth.edit('book', {initialStock: 2}))).toEqual(
      held,
    );
    await booth.edit('book', {initialStock: 3});
    expect(await booth.ledger('book')).toMatchObject({available: 0, inHand: 3});
  });

  test('the starting stock cannot fall below what was sold', async () => {
    const {sell, edit} = await open();
    await sell({book: 4});
    expect(await refusalOf(edit('book', {initialStock: 1}))).toEqual({
      code: 'belowZero',
      name: 'book',
      count: 3,
    });
  });

  test('a count includes the copies set aside, and a matching one records nothing', async () => {
    const booth = await open();
    await prepay(booth);
    expect(await booth.store.countStock('book', 5, 'Count')).toBe(0);
    expect(await booth.store.listAdjustments('book')).toEqual([]);
    expect(await booth.store.countStock('book', 4, 'Count')).toBe(-1);
    expect(await booth.ledger('book')).toMatchObject({inHand: 4, available: 1});
  });
});
