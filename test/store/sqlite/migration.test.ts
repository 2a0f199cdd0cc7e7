import {copyFileSync} from 'node:fs';
import {join} from 'node:path';
import {auditEvent} from '../../../src/domain/audit';
import {createSqliteStore} from '../../../src/services/sqlite/createSqliteStore';
import {MIGRATIONS} from '../../../src/services/sqlite/migrations';
import {boothOn} from '../../support/booth';
import {itemDraft, linesOf} from '../../support/builders';
import {momentAt} from '../../support/clock';
import {
  connectToSqlite,
  type NodeConnection,
} from '../../support/nodeConnection';
import {inTempFolder} from '../../support/tempFolder';
import {DISK_FAULT, watch} from '../../support/watchedConnection';
import {dump} from './watchedBooth';

function onFormat1<T>(check: (connection: NodeConnection) => Promise<T>) {
  return inTempFolder(async folder => {
    const file = join(folder, 'copy.sqlite');
    copyFileSync(join(__dirname, '../../fixtures/format1.sqlite'), file);
    const connection = connectToSqlite(file);
    return check(connection).finally(connection.close);
  });
}

function schemaOf({database}: NodeConnection) {
  return {
    format: database.pragma('user_version', {simple: true}),
    objects: database.prepare('SELECT name, sql FROM sqlite_schema').all(),
  };
}

test('the fixture is what the first migration builds, with a row in every table', () =>
  onFormat1(async connection => {
    const fresh = connectToSqlite();
    fresh.database.exec(MIGRATIONS[0]!.join(';'));
    expect(schemaOf(connection)).toEqual({...schemaOf(fresh), format: 1});
    expect(
      Object.entries(dump(connection)).filter(([, rows]) => rows.length === 0),
    ).toEqual([]);
  }));

test('the upgrade keeps every row and gives the schema of a new install', () =>
  onFormat1(async connection => {
    const before = dump(connection);
    const fresh = connectToSqlite();
    await createSqliteStore(fresh).open();
    await createSqliteStore(connection).open();
    expect(dump(connection)).toMatchObject(before);
    expect(schemaOf(connection)).toEqual(schemaOf(fresh));
  }));

test('a format 1 booth opens whole', () =>
  onFormat1(async connection => {
    const store = createSqliteStore(connection);
    await store.open();
    const snapshot = await store.readSnapshot('winter');
    const plain = {adultOnly: false, owner: null, parts: []};
    expect(snapshot).toMatchObject({
      event: {
        name: '冬の創作市',
        boothLabel: 'A-12',
        menuImage: {name: 'menu.jpg', width: 1_200, height: 1_600},
      },
      items: [
        {
          ...plain,
          name: '𠮷田の本 🎉',
          price: 500,
          image: 'book.jpg',
          category: 'new',
        },
        {...plain, name: 'Badge', price: 300},
        {...plain, name: 'Free paper', price: 0, hidden: true},
      ],
      hotspots: [{itemId: 'book', x: 0.1, y: 0.2, w: 0.5, h: 0.25}],
      adjustments: [{itemId: 'book', delta: -1, reason: '見本誌'}],
      reservations: [
        {customerLabel: 'あおい', status: 'waiting', prepaid: true},
        {
          customerLabel: 'Rin',
          status: 'waiting',
          prepaid: false,
          note: 'After noon',
          lines: linesOf({book: 2, badge: 1}),
        },
        {status: 'handed_over', handedOverAt: momentAt('2027-01-10 11:15')},
        {status: 'cancelled'},
      ],
      sales: [
        {total: 500, reservationId: 'aoi', at: momentAt('2027-01-08 21:00')},
        {
          total: 1_300,
          received: 2_000,
          change: 700,
          lines: linesOf({book: 2, badge: 1, paper: 1}),
        },
        {total: 300, status: 'voided'},
        {total: 600, reservationId: 'sora'},
      ],
      cashBox: {float: null, moves: [], counts: []},
    });
    expect(auditEvent(snapshot)).toEqual(snapshot);
    expect(await store.readOpenEventId()).toBe('winter');
    expect(await store.listEvents()).toMatchObject([
      {id: 'winter', revenue: 2_400, units: 7, saleCount: 3, waitingCount: 2},
      {id: 'summer', revenue: 0},
    ]);
  }));

test('trade goes on after the upgrade, with what is new in it', () =>
  onFormat1(async connection => {
    const {store, sell, handOver, ledger, totals} = boothOn(
      createSqliteStore(connection),
      'winter',
    );
    await store.open();
    await store.startFloat('winter', 5_000);
    await store.createSale((await store.readCart('winter'))!, 500);
    await store.saveItems('winter', [
      itemDraft('set', {price: 700, parts: linesOf({book: 1, badge: 1})}),
    ]);
    await sell({set: 1});
    await handOver('rin');
    expect(await totals()).toMatchObject({revenue: 2_400 + 500 + 700 + 1_300});
    expect(await ledger('book')).toMatchObject({sold: 7, left: 12, inHand: 13});
  }));

test('an upgrade that fails at any statement leaves format 1, and works on the next try', async () => {
  const statements = await onFormat1(raw => {
    const connection = watch(raw);
    return connection.statementsOf(createSqliteStore(connection).open);
  });
  await onFormat1(async raw => {
    const connection = watch(raw);
    const store = createSqliteStore(connection);
    const before = [schemaOf(raw), dump(raw)];
    for (const after of statements.keys()) {
      connection.setFault({after, message: DISK_FAULT});
      await expect(store.open()).rejects.toThrow(DISK_FAULT);
      expect([schemaOf(raw), dump(raw)]).toEqual(before);
    }
    await store.open();
    expect(schemaOf(raw).format).toBe(MIGRATIONS.length);
  });
});
