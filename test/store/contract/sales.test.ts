import {EVENT_ID, itemDraft} from '../../support/builders';
import {momentAt} from '../../support/clock';
import {refusalCode} from '../../support/refusals';
import {onBothStores} from './onBothStores';

onBothStores(open => {
  test('a sale records its lines and change, and takes the stock', async () => {
    const {store, cart, ledger, totals} = await open();
    const sale = await store.createSale(
      await cart({book: 2, badge: 1}, 'cart'),
      5_000,
    );
    expect(sale).toEqual({
      id: 'cart',
      eventId: EVENT_ID,
      at: momentAt('2027-01-10 10:05:09'),
      total: 1_300,
      received: 5_000,
      change: 3_700,
      status: 'completed',
      reservationId: null,
      lines: [
        {itemId: 'book', itemName: 'book', unitPrice: 500, qty: 2},
        {itemId: 'badge', itemName: 'badge', unitPrice: 300, qty: 1},
      ],
    });
    expect(await store.findSale('cart')).toEqual(sale);
    expect(await ledger('book')).toMatchObject({sold: 2, left: 3});
    expect(await totals()).toEqual({revenue: 1_300, units: 3, saleCount: 1});
  });

  test.each([
    [{book: 1}, 499, 'underpaid'],
    [{book: 1}, 500.5, 'notWhole'],
    [{book: 1}, 10_000_000, 'tooLarge'],
    [{book: 0}, 500, 'quantityLimit'],
    [{book: -1}, 500, 'quantityLimit'],
    [{book: 1.5}, 750, 'quantityLimit'],
    [{book: 1_000}, 500_000, 'quantityLimit'],
    [{badge: 1, book: 6}, 5_000, 'onlyLeft'],
    [{}, 0, 'noLines'],
  ])('%j paid with %d is refused: %s', async (order, received, code) => {
    const {sell, snapshot} = await open();
    const before = await snapshot();
    expect(await refusalCode(sell(order, received))).toBe(code);
    expect(await snapshot()).toEqual(before);
  });

  test('the limits themselves are allowed, and a yen more is not', async () => {
    const {sell} = await open([
      itemDraft('original', {price: 999_999, initialStock: 99}),
      itemDraft('sticker', {price: 1, initialStock: 9_999}),
    ]);
    expect(await sell({sticker: 999}, 9_999_999)).toMatchObject({
      change: 9_999_000,
    });
    expect(await sell({original: 10, sticker: 9})).toMatchObject({
      total: 9_999_999,
    });
    expect(await refusalCode(sell({original: 10, sticker: 10}))).toBe(
      'totalLimit',
    );
  });

  test('a free item needs no money and counts as handed out', async () => {
    const {sell, totals} = await open([itemDraft('paper', {price: 0})]);
    await sell({paper: 2}, 0);
    expect(await totals()).toEqual({revenue: 0, units: 2, saleCount: 1});
  });

  test('a sale is never recorded at a price other than the one shown', async () => {
    const {store, cart, edit} = await open();
    const shown = await cart({book: 1});
    await edit('book', {price: 400});
    expect(await refusalCode(store.createSale(shown, 1_000))).toBe(
      'totalChanged',
    );
  });

  test.each([1, 5])(
    'confirming a cart of %d twice sells it once',
    async qty => {
      const {store, cart, ledger} = await open();
      const filled = await cart({book: qty});
      const [first, second] = await Promise.all([
        store.createSale(filled, 5_000),
        store.createSale(filled, 5_000),
      ]);
      expect(second).toEqual(first);
      expect(await ledger('book')).toMatchObject({sold: qty});
    },
  );

  test('a used id does not pass for a changed or an undone cart', async () => {
    const {store, cart} = await open();
    const filled = await cart({book: 1}, 'cart');
    await store.createSale(filled, 500);
    expect(
      await refusalCode(store.createSale(await cart({book: 2}, 'cart'), 1_000)),
    ).toBe('alreadySold');
    await store.voidSale('cart');
    expect(await refusalCode(store.createSale(filled, 500))).toBe(
      'alreadySold',
    );
  });

  test('two carts cannot both have the last copies', async () => {
    const {sell} = await open();
    const codes = await Promise.all(
      [sell({book: 3}), sell({book: 3})].map(refusalCode),
    );
    expect(codes).toEqual([undefined, 'onlyLeft']);
  });

  test('a void restores the stock, leaves every total and happens once', async () => {
    const {store, sell, ledger, totals} = await open();
    await sell({badge: 1});
    const {id} = await sell({book: 2});
    await store.voidSale(id);
    expect(await refusalCode(store.voidSale(id))).toBe('alreadyVoided');
    expect(await refusalCode(store.voidSale('unknown'))).toBe('notFound');
    expect(await store.findSale(id)).toMatchObject({
      status: 'voided',
      total: 1_000,
    });
    expect(await ledger('book')).toMatchObject({sold: 0, left: 5});
    expect(await totals()).toEqual({revenue: 300, units: 1, saleCount: 1});
    expect(await store.listEvents()).toMatchObject([{revenue: 300, units: 1}]);
  });

  test('history is paged in the order of selling, whatever the clock said', async () => {
    const {store, cart, clock} = await open();
    for (const [id, time] of [
      ['b', '12:00'],
      ['c', '09:00'],
      ['a', '11:00'],
    ]) {
      clock.set(`2027-01-10 ${time}`);
      await store.createSale(await cart({book: 1}, id), 500);
    }
    expect(await store.listSales(EVENT_ID, {limit: 2})).toMatchObject([
      {id: 'a'},
      {id: 'c'},
    ]);
    expect(
      await store.listSales(EVENT_ID, {limit: 2, before: 'c'}),
    ).toMatchObject([{id: 'b'}]);
    expect(await store.listSales(EVENT_ID, {limit: 2, before: 'b'})).toEqual(
      [],
    );
  });

  test('a saved cart comes back to its own event until it is sold', async () => {
    const {store, cart} = await open();
    const filled = await cart({book: 2});
    await store.saveCart(await cart({badge: 1}));
    await store.saveCart(filled);
    expect(await store.readCart(EVENT_ID)).toEqual(filled);
    expect(await store.readCart('other')).toBeNull();
    expect(
      await refusalCode(store.saveCart({...filled, eventId: 'other'})),
    ).toBe('notFound');
    await store.createSale(filled, 1_000);
    expect(await store.readCart(EVENT_ID)).toBeNull();
  });

  test('a listener hears of each commit, and of nothing else, until it stops', async () => {
    const {store, sell} = await open();
    const listener = jest.fn();
    const stop = store.subscribe(listener);
    await refusalCode(sell({book: 6}));
    await sell({book: 1});
    stop();
    await sell({book: 1});
    expect(listener.mock.calls).toMatchObject([
      [
        {
          eventId: EVENT_ID,
          items: [{id: 'book', tally: {soldAlone: 1}}],
          hourDeltas: [{hour: 10, revenue: 500}],
        },
      ],
    ]);
  });

  test('a faulty listener does not make a saved write look failed', async () => {
    const {store} = await open();
    const logged = jest.spyOn(console, 'error').mockImplementation();
    const later = jest.fn();
    store.subscribe(() => {
      throw new Error('A screen failed');
    });
    store.subscribe(later);
    await store.adjustStock('book', 1, 'Restock');
    expect(later).toHaveBeenCalledTimes(1);
    expect(logged).toHaveBeenCalledTimes(1);
    logged.mockRestore();
  });
});
