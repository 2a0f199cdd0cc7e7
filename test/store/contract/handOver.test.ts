import {EVENT_ID, itemDraft} from '../../support/builders';
import {momentAt} from '../../support/clock';
import {refusalCode} from '../../support/refusals';
import {onBothStores} from './onBothStores';

onBothStores(open => {
  test('an unpaid hand-over sells its own copies at current prices and leaves the walk-up cart alone', async () => {
    const booth = await open([
      itemDraft('book', {initialStock: 3}),
      itemDraft('badge'),
    ]);
    const walkUp = await booth.cart({badge: 1});
    await booth.store.saveCart(walkUp);
    await booth.reserve('rin', {book: 3});
    await booth.edit('book', {price: 600});
    booth.clock.set('2027-01-10 13:30');
    const order = {...(await booth.handOverOrder('rin')), received: 2_000};
    expect(await booth.store.handOver('rin', order)).toMatchObject({
      reservationId: 'rin',
      total: 1_800,
      change: 200,
    });
    expect(await booth.reservation('rin')).toMatchObject({
      status: 'handed_over',
      handedOverAt: momentAt('2027-01-10 13:30'),
    });
    expect(await booth.store.readCart(EVENT_ID)).toEqual(walkUp);
  });

  test('a prepaid hand-over changes only the status', async () => {
    const {prepay, handOver, totals} = await open();
    await prepay('rin', {book: 1}, 500);
    expect(await handOver('rin')).toBeNull();
    expect(await totals()).toEqual({revenue: 500, units: 1, saleCount: 1});
  });

  test('extras join an unpaid reservation in one sale, and its void returns them to stock', async () => {
    const {store, reserve, handOver, reservation, ledger} = await open();
    await reserve('rin', {book: 2});
    const sale = await handOver('rin', {book: 1, badge: 1});
    expect(sale).toMatchObject({
      reservationId: 'rin',
      total: 1_800,
      lines: [
        {itemId: 'book', qty: 3},
        {itemId: 'badge', qty: 1},
      ],
    });
    await store.voidSale(sale!.id);
    expect(await reservation('rin')).toMatchObject({
      status: 'waiting',
      handedOverAt: null,
      lines: [{itemId: 'book', qty: 2}],
    });
    expect(await ledger('book')).toMatchObject({reserved: 2, available: 3});
    expect(await ledger('badge')).toMatchObject({available: 5});
  });

  test('extras on a prepaid reservation are an ordinary sale', async () => {
    const {store, prepay, handOver, reservation} = await open();
    await prepay('rin', {book: 2}, 1_000);
    const sale = await handOver('rin', {badge: 1});
    expect(sale).toMatchObject({reservationId: null, total: 300});
    await store.voidSale(sale!.id);
    expect(await reservation('rin')).toMatchObject({status: 'handed_over'});
  });

  test('too little money or too many extras leave the reservation waiting', async () => {
    const {store, prepay, reserve, handOver, handOverOrder, snapshot} =
      await open();
    await prepay('rin', {book: 2}, 1_000);
    await reserve('aoi', {book: 2});
    const before = await snapshot();
    const short = {...(await handOverOrder('rin', {badge: 1})), received: 299};
    expect(await refusalCode(store.handOver('rin', short))).toBe('underpaid');
    expect(await refusalCode(handOver('rin', {book: 2}))).toBe('onlyLeft');
    expect(await refusalCode(handOver('aoi', {book: 2}))).toBe('onlyLeft');
    expect(await refusalCode(handOver('aoi', {book: -1}))).toBe(
      'quantityLimit',
    );
    expect(await snapshot()).toEqual(before);
  });

  test('a double tap hands over and charges once', async () => {
    const {store, reserve, handOverOrder, totals} = await open();
    await reserve('rin', {book: 1});
    const order = await handOverOrder('rin');
    const taps = [store.handOver('rin', order), store.handOver('rin', order)];
    expect(await Promise.all(taps.map(refusalCode))).toEqual([
      undefined,
      'alreadyHandedOver',
    ]);
    expect(await totals()).toMatchObject({revenue: 500});
  });

  test('a screen with an old price, old lines or an old paid flag is refused', async () => {
    const {store, reserve, prepay, edit, handOverOrder} = await open();
    await reserve('rin', {book: 2});
    for (const [change, code] of [
      [() => edit('book', {price: 400}), 'totalChanged'],
      [() => reserve('rin', {book: 1}), 'reservationChanged'],
      [() => prepay('rin', {book: 1}, 400), 'reservationChanged'],
      [() => reserve('rin', {book: 1}, -400), 'reservationChanged'],
    ] as const) {
      const shown = await handOverOrder('rin');
      await change();
      expect(await refusalCode(store.handOver('rin', shown))).toBe(code);
    }
  });

  test.each([
    ['unpaid', {}],
    ['unpaid', {book: 1, badge: 2}],
    ['prepaid', {}],
    ['prepaid', {book: 1, badge: 2}],
  ])(
    'Undo puts back an %s hand-over with extras %j, once',
    async (kind, extras) => {
      const {store, reserve, prepay, handOver, snapshot} = await open();
      await (kind === 'prepaid'
        ? prepay('rin', {book: 2}, 1_000)
        : reserve('rin', {book: 2}));
      const {items, hours, reservations, sales} = await snapshot();
      const saleId = (await handOver('rin', extras))?.id ?? null;
      await store.undoHandOver('rin', saleId);
      expect(await refusalCode(store.undoHandOver('rin', saleId))).toBe(
        'reservationChanged',
      );
      const after = await snapshot();
      expect(after).toMatchObject({items, hours, reservations});
      expect(after.sales.filter(({status}) => status === 'completed')).toEqual(
        sales,
      );
      expect(await store.readCart(EVENT_ID)).toBeNull();
    },
  );

  test('an undone sale can be neither reused nor undone into a later hand-over', async () => {
    const {store, reserve, handOver, handOverOrder} = await open();
    await reserve('rin', {book: 1});
    const order = await handOverOrder('rin');
    await store.handOver('rin', order);
    await store.undoHandOver('rin', order.saleId);
    expect(await refusalCode(store.handOver('rin', order))).toBe('alreadySold');
    await handOver('rin');
    expect(await refusalCode(store.undoHandOver('rin', order.saleId))).toBe(
      'reservationChanged',
    );
    expect(await refusalCode(store.undoHandOver('rin', null))).toBe(
      'reservationChanged',
    );
  });

  test('handed over by mistake: the prepayment is recorded again as it was', async () => {
    const {store, prepay, handOver, payment, reservation, edit, clock, totals} =
      await open();
    await prepay('rin', {book: 5}, 2_500);
    const original = await payment('rin');
    const byMistake = () => store.voidSale(original.id, 'handedOverByMistake');
    expect(await refusalCode(byMistake())).toBe('reservationChanged');
    clock.set('2027-01-11 11:00');
    await handOver('rin');
    await edit('book', {price: 900});
    await store.setItemHidden('book', true);
    await byMistake();
    expect(await reservation('rin')).toMatchObject({
      status: 'waiting',
      prepaid: true,
    });
    expect(await store.findSale(original.id)).toMatchObject({status: 'voided'});
    expect(await payment('rin')).toEqual({...original, id: expect.any(String)});
    expect(await handOver('rin')).toBeNull();
    expect(await totals()).toEqual({revenue: 2_500, units: 5, saleCount: 1});
  });
});
