import {join} from 'node:path';
import {createStore} from 'zustand';
import {initialBoothState} from '../../../src/context/boothState';
import {createTill} from '../../../src/context/createTill';
import {StorageFull} from '../../../src/domain/errors';
import {EVENT_ID, reservationDraft} from '../../support/builders';
import {setUpBusyBooth} from '../../support/busyBooth';
import {createMemoryStore} from '../../support/memoryStore';
import {inTempFolder} from '../../support/tempFolder';
import {DISK_FAULT, DISK_FULL} from '../../support/watchedConnection';
import {dump, openWatchedBooth, type WatchedBooth} from './watchedBooth';
import {WRITES} from './writes';

const MADE_UP_ID = /[\da-f]{8}-[\da-f-]{27}/g;
const dumpWithoutIds = (booth: WatchedBooth) =>
  JSON.parse(JSON.stringify(dump(booth)).replace(MADE_UP_ID, 'id'));

describe.each(Object.entries(WRITES))('%s', (_, prepare) => {
  test('saves nothing whichever statement fails, and its retry counts once', async () => {
    const untroubled = await openWatchedBooth();
    const statements = await untroubled.connection.statementsOf(
      await prepare(untroubled),
    );
    expect(statements.at(0)?.sql).toBe('BEGIN IMMEDIATE');
    expect(statements.at(-1)?.sql).toBe('COMMIT');

    const booth = await openWatchedBooth();
    const write = await prepare(booth);
    const before = dump(booth);
    const listener = jest.fn();
    booth.store.subscribe(listener);
    for (const after of statements.keys()) {
      booth.connection.setFault({after, message: DISK_FAULT});
      await expect(write()).rejects.toThrow(DISK_FAULT);
      booth.connection.setFault({after, message: DISK_FULL, rollsBack: true});
      await expect(write()).rejects.toBeInstanceOf(StorageFull);
      expect(dump(booth)).toEqual(before);
    }
    expect(listener).not.toHaveBeenCalled();

    await write();
    expect(dump(booth)).not.toEqual(before);
    expect(dumpWithoutIds(booth)).toEqual(dumpWithoutIds(untroubled));
  });

  test('rolls back in memory too', async () => {
    const store = createMemoryStore();
    const write = await prepare(await setUpBusyBooth(store));
    const readAll = () =>
      Promise.allSettled([
        store.readSnapshot(EVENT_ID),
        store.readCart(EVENT_ID),
        store.readOpenEventId(),
      ]);
    const before = await readAll();
    store.setFull(true);
    await expect(write()).rejects.toBeInstanceOf(StorageFull);
    expect(await readAll()).toEqual(before);
  });
});

test('a sale is not taken for saved when its commit and its rollback both fail', async () => {
  const {store, connection, cart} = await openWatchedBooth();
  const [first, second] = [await cart({book: 1}), await cart({book: 1})];
  const {length} = await connection.statementsOf(() =>
    store.createSale(first, 500),
  );
  connection.setFault({after: length - 1, times: 2, message: DISK_FAULT});
  await expect(store.createSale(second, 500)).rejects.toThrow(DISK_FAULT);
  expect(await store.findSale(second.id)).toBeNull();
  expect(await store.createSale(second, 500)).toMatchObject({id: second.id});
});

describe('a file that is really full', () => {
  /** Repeats the write until it finds no room, and resolves with how many went in. */
  async function fill(
    booth: WatchedBooth,
    write: (index: number) => Promise<unknown>,
  ) {
    booth.database.pragma('max_page_count = 1');
    for (let saved = 0; ; saved++) {
      const before = dump(booth);
      const error = await write(saved).then(
        () => null,
        (cause: unknown) => cause,
      );
      if (error) {
        expect(error).toBeInstanceOf(StorageFull);
        expect(dump(booth)).toEqual(before);
        expect(await booth.store.listEvents()).toHaveLength(1);
        booth.database.pragma('max_page_count = 100000');
        return saved;
      }
    }
  }

  const onFile = (check: (booth: WatchedBooth) => Promise<void>) =>
    inTempFolder(async folder => {
      const booth = await openWatchedBooth(join(folder, 'full.sqlite'));
      await check(booth);
      expect(booth.database.pragma('integrity_check', {simple: true})).toBe(
        'ok',
      );
      booth.database.close();
    });

  test('keeps the cart, which sells once when there is room again', () =>
    onFile(async booth => {
      const stored = await booth.store.readBooth(EVENT_ID);
      const till = createTill(
        booth.store,
        createStore(() => initialBoothState(stored)),
        null,
      );
      const {saleCount} = await booth.totals();
      const saved = await fill(booth, () => {
        till.add('book', 1);
        return till.pay(500);
      });
      expect(till.state.getState().lines).toMatchObject([
        {itemId: 'book', qty: 1},
      ]);
      await till.pay(500);
      expect(till.state.getState().lines).toEqual([]);
      expect((await booth.totals()).saleCount).toBe(saleCount + saved + 1);
    }));

  test('saves neither a reservation nor its prepayment without the other', () =>
    onFile(async booth => {
      const prepay = (index: number) =>
        booth.store.saveReservation(
          reservationDraft(
            `guest ${index}`,
            {book: 1},
            {prepaid: true, note: 'あ'.repeat(300)},
          ),
          500,
        );
      const {revenue} = await booth.totals();
      const saved = await fill(booth, prepay);
      await prepay(saved);
      expect((await booth.totals()).revenue).toBe(revenue + 500 * (saved + 1));
    }));
});
