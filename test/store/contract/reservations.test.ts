import {EVENT_ID, linesOf, reservationDraft} from '../../support/builders';
import {momentAt} from '../../support/clock';
import {refusalCode, refusalOf} from '../../support/refusals';
import {onBothStores} from './onBothStores';

onBothStores(open => {
  test('reservations come back as saved, oldest first even after an edit', async () => {
    const {store, reserve, clock} = await open();
    await reserve('rin', {book: 1});
    await reserve('aoi', {book: 1});
    clock.set('2027-01-10 12:00');
    const draft = reservationDraft(
      'rin',
      {book: 2, badge: 1},
      {customerLabel: ' りん🎉 ', note: '𠮷'.repeat(2_000)},
    );
    await store.saveReservation(draft);
    expect(await store.listReservations(EVENT_ID)).toEqual([
      {
        ...draft,
        customerLabel: 'りん🎉',
        status: 'waiting',
        createdAt: momentAt('2027-01-10 10:05:09'),
        handedOverAt: null,
      },
      expect.objectContaining({id: 'aoi'}),
    ]);
    expect(await store.listSales(EVENT_ID)).toEqual([]);
  });

  test.each([
    ['required', {customerLabel: ' '}],
    ['tooLong', {note: 'a'.repeat(2_001)}],
    ['noLines', {lines: []}],
    ['quantityLimit', {lines: linesOf({book: 0})}],
    ['quantityLimit', {lines: linesOf({book: 1_000})}],
    ['repeatedItem', {lines: [...linesOf({book: 1}), ...linesOf({book: 1})]}],
    ['notFound', {lines: linesOf({unknown: 1})}],
  ])('a bad reservation is refused: %s', async (code, fields) => {
    const {store} = await open();
    expect(
      await refusalCode(
        store.saveReservation(reservationDraft('rin', {book: 1}, fields)),
      ),
    ).toBe(code);
    expect(await store.listReservations(EVENT_ID)).toEqual([]);
  });

  test('a refusal names the item and how many can be had, its own copies included', async () => {
    const {reserve, ledger} = await open();
    await reserve('aoi', {book: 1});
    await reserve('rin', {book: 3});
    expect(await refusalOf(reserve('rin', {badge: 1, book: 5}))).toMatchObject({
      code: 'onlyLeft',
      name: 'book',
      count: 4,
    });
    await reserve('rin', {book: 4});
    expect(await ledger('book')).toMatchObject({reserved: 5, available: 0});
  });

  test('paying in advance records one linked sale, even when saved twice', async () => {
    const {store, prepay, ledger} = await open();
    await prepay('rin', {book: 2}, 1_000);
    expect(await refusalCode(prepay('rin', {book: 2}, 1_000))).toBe(
      'totalChanged',
    );
    expect(await store.listSales(EVENT_ID)).toMatchObject([
      {reservationId: 'rin', total: 1_000, received: 1_000, change: 0},
    ]);
    expect(await ledger('book')).toMatchObject({reserved: 2, reservedPaid: 2});
  });

  test('the last copies can be paid for later, at the price of that day', async () => {
    const {reserve, edit, prepay, payment, clock} = await open();
    await reserve('rin', {book: 5});
    await edit('book', {price: 600});
    clock.set('2027-01-11 09:00');
    await prepay('rin', {book: 5}, 3_000);
    expect(await payment('rin')).toMatchObject({
      total: 3_000,
      at: momentAt('2027-01-11 09:00'),
    });
  });

  test('new lines replace the prepayment, keeping its prices and its time', async () => {
    const {prepay, edit, clock, snapshot} = await open();
    await prepay('rin', {book: 1}, 500);
    await edit('book', {price: 800});
    await edit('badge', {price: 400});
    clock.set('2027-01-11 15:00');
    await prepay('rin', {book: 2, badge: 1}, 900);
    await prepay('rin', {badge: 1}, -1_000);
    const at = momentAt('2027-01-10 10:05:09');
    expect(await snapshot()).toMatchObject({
      sales: [
        {status: 'voided', total: 500, at},
        {status: 'voided', total: 1_400, at},
        {status: 'completed', total: 400, at},
      ],
      hours: [{day: '2027-01-10', hour: 10, revenue: 400, saleCount: 1}],
    });
  });

  test('a new label, note or order of lines leaves the prepayment alone', async () => {
    const {store, prepay, edit} = await open();
    await prepay('rin', {book: 1, badge: 1}, 800);
    const before = await store.listSales(EVENT_ID);
    await edit('book', {price: 900});
    await store.saveReservation(
      reservationDraft(
        'rin',
        {badge: 1, book: 1},
        {prepaid: true, customerLabel: 'Rin', note: 'After noon'},
      ),
    );
    expect(await store.listSales(EVENT_ID)).toEqual(before);
  });

  test('clearing the paid flag refunds what was paid and keeps the copies', async () => {
    const {store, prepay, reserve, edit, ledger} = await open();
    await prepay('rin', {book: 2}, 1_000);
    await edit('book', {price: 800});
    await reserve('rin', {book: 2}, -1_000);
    expect(await store.findPayment('rin')).toBeNull();
    expect(await ledger('book')).toMatchObject({
      sold: 0,
      reserved: 2,
      available: 3,
    });
  });

  test('no money moves unless the screen showed that very amount', async () => {
    const {store, prepay, reserve, snapshot} = await open();
    await prepay('rin', {book: 2}, 1_000);
    const before = await snapshot();
    const codes = await Promise.all(
      [
        prepay('aoi', {book: 1}, 0),
        prepay('rin', {book: 3}, 1_500),
        reserve('rin', {book: 2}),
        store.cancelReservation('rin'),
        store.cancelReservation('rin', 500),
      ].map(refusalCode),
    );
    expect(codes).toEqual(Array(5).fill('totalChanged'));
    expect(await snapshot()).toEqual(before);
  });

  test('handed-over and cancelled reservations are read-only, and stay listed', async () => {
    const {store, reserve, handOver} = await open();
    await reserve('rin', {book: 1});
    await reserve('aoi', {book: 1});
    await handOver('rin');
    await store.cancelReservation('aoi');
    for (const [id, code] of Object.entries({
      rin: 'alreadyHandedOver',
      aoi: 'reservationCancelled',
    })) {
      expect(await refusalCode(reserve(id, {book: 2}))).toBe(code);
      expect(await refusalCode(store.cancelReservation(id))).toBe(code);
      expect(await refusalCode(handOver(id))).toBe(code);
    }
    expect(await store.listReservations(EVENT_ID)).toMatchObject([
      {status: 'handed_over'},
      {status: 'cancelled'},
    ]);
  });
});
