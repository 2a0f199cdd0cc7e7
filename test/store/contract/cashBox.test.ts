import {balanceOf} from '../../../src/domain/cashBox';
import type {TestBooth} from '../../support/booth';
import {EVENT_ID} from '../../support/builders';
import {momentAt} from '../../support/clock';
import {refusalCode} from '../../support/refusals';
import {onBothStores} from './onBothStores';

async function balance({store, totals}: TestBooth) {
  const {float, moves} = await store.readCashBox(EVENT_ID);
  return balanceOf(float!, moves, (await totals()).revenue);
}

async function tickLatest({store}: TestBooth, throughBox: boolean) {
  const {moves} = await store.readCashBox(EVENT_ID);
  await store.tickCashMove(moves.at(-1)!.id, throughBox);
}

onBothStores(open => {
  test('expected is the float plus cash taken since, less cash given back', async () => {
    const booth = await open();
    await booth.sell({book: 1});
    await booth.store.startFloat(EVENT_ID, 10_000);
    await booth.sell({book: 2}, 5_000);
    await booth.reserve('rin', {book: 1});
    await booth.handOver('rin');
    await booth.store.voidSale((await booth.sell({badge: 1})).id);
    expect(await balance(booth)).toEqual({
      taken: 1_800,
      givenBack: 300,
      prepaidInBox: 0,
      expected: 11_500,
    });
  });

  test('Sunday’s refund of a Saturday sale counts on Sunday', async () => {
    const booth = await open();
    booth.clock.set('2027-01-09 10:00');
    await booth.store.startFloat(EVENT_ID, 5_000);
    const {id} = await booth.sell({book: 2});
    await booth.store.voidSale((await booth.sell({badge: 1})).id);
    booth.clock.set('2027-01-10 10:00');
    await booth.store.startFloat(EVENT_ID, 8_000);
    await booth.store.voidSale(id);
    expect(await balance(booth)).toMatchObject({
      taken: 0,
      givenBack: 1_000,
      expected: 7_000,
    });
  });

  test('a prepayment counts once it is ticked, and its extras at once', async () => {
    const booth = await open();
    await booth.store.startFloat(EVENT_ID, 0);
    await booth.prepay('rin', {book: 2}, 1_000);
    await booth.handOver('rin', {badge: 1});
    await booth.store.voidSale(
      (await booth.payment('rin')).id,
      'handedOverByMistake',
    );
    expect((await booth.store.readCashBox(EVENT_ID)).moves).toMatchObject([
      {reservationId: 'rin', amount: 1_000},
    ]);
    expect(await balance(booth)).toMatchObject({expected: 300});
    await tickLatest(booth, true);
    expect(await balance(booth)).toMatchObject({
      prepaidInBox: 1_000,
      expected: 1_300,
    });
  });

  test('each refund of a prepayment goes back the way that it came', async () => {
    const booth = await open();
    await booth.store.startFloat(EVENT_ID, 5_000);
    for (const throughBox of [false, true, false]) {
      await booth.prepay('rin', {book: 2}, 1_000);
      await tickLatest(booth, throughBox);
      await booth.reserve('rin', {book: 2}, -1_000);
      expect(await balance(booth)).toMatchObject({expected: 5_000});
    }
  });

  test('refunding a prepayment from before the float takes from the box, unless unticked', async () => {
    const booth = await open();
    await booth.prepay('rin', {book: 2}, 1_000);
    await booth.store.startFloat(EVENT_ID, 5_000);
    await booth.store.cancelReservation('rin', 1_000);
    expect(await balance(booth)).toMatchObject({expected: 4_000});
    await tickLatest(booth, false);
    expect(await balance(booth)).toMatchObject({expected: 5_000});
  });

  test('correcting the float keeps the sales made since it went in', async () => {
    const booth = await open();
    await booth.store.startFloat(EVENT_ID, 1_000);
    await booth.sell({book: 1});
    await booth.store.correctFloat(EVENT_ID, 10_000);
    expect(await balance(booth)).toMatchObject({expected: 10_500});
  });

  test('a count is kept with what was expected then', async () => {
    const {store, sell, clock} = await open();
    const piles = [
      {value: 1_000, count: 3},
      {value: 100, count: 4},
    ];
    await store.startFloat(EVENT_ID, 3_000);
    await sell({book: 1});
    clock.set('2027-01-10 16:00');
    await store.saveCashCount(EVENT_ID, piles);
    await store.startFloat(EVENT_ID, 9_000);
    expect((await store.readCashBox(EVENT_ID)).counts).toMatchObject([
      {at: momentAt('2027-01-10 16:00'), float: 3_000, expected: 3_500, piles},
    ]);
  });

  test('without a float there is nothing to list, correct or count', async () => {
    const {store, prepay} = await open();
    await prepay('rin', {book: 1}, 500);
    expect(await store.readCashBox(EVENT_ID)).toEqual({
      float: null,
      moves: [],
      counts: [],
    });
    expect(await refusalCode(store.correctFloat(EVENT_ID, 1))).toBe('noFloat');
    expect(await refusalCode(store.saveCashCount(EVENT_ID, []))).toBe(
      'noFloat',
    );
  });

  test('impossible amounts and coins are refused', async () => {
    const {store} = await open();
    await store.startFloat(EVENT_ID, 0);
    const codes = await Promise.all(
      [
        store.startFloat(EVENT_ID, -1),
        store.correctFloat(EVENT_ID, 10_000_000),
        store.saveCashCount(EVENT_ID, [{value: 100, count: 0.5}]),
        store.saveCashCount(EVENT_ID, [{value: 300, count: 1}]),
        store.tickCashMove('unknown', true),
      ].map(refusalCode),
    );
    expect(codes).toEqual([
      'negative',
      'tooLarge',
      'notWhole',
      'recordsDisagree',
      'notFound',
    ]);
  });
});
