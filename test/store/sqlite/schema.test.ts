import {join} from 'node:path';
import {EVENT_ID} from '../../support/builders';
import {inTempFolder} from '../../support/tempFolder';
import {dump, openWatchedBooth} from './watchedBooth';

test('a file is opened for durable commits, with foreign keys on', () =>
  inTempFolder(async folder => {
    const {database, store} = await openWatchedBooth(
      join(folder, 'booth.sqlite'),
    );
    await store.open();
    const expected = {
      journal_mode: 'wal',
      synchronous: 2, // FULL
      fullfsync: 1,
      foreign_keys: 1,
      temp_store: 2, // MEMORY
      locking_mode: 'exclusive',
    };
    const actual = Object.keys(expected).map(name => [
      name,
      database.pragma(name, {simple: true}),
    ]);
    database.close();
    expect(Object.fromEntries(actual)).toEqual(expected);
  }));

test.each([
  ["UPDATE events SET name = ''", 'CHECK'],
  ["UPDATE events SET date = 'Sunday'", 'CHECK'],
  ['UPDATE events SET menu_width = NULL', 'CHECK'],
  ['UPDATE items SET price = 1000000', 'CHECK'],
  ['UPDATE items SET price = 0.5', 'cannot store REAL'],
  ['UPDATE items SET initial_stock = -1', 'CHECK'],
  ['UPDATE items SET reserved_unpaid = -1', 'CHECK'],
  ["UPDATE items SET category = 'food'", 'CHECK'],
  ['UPDATE set_parts SET item_id = set_id', 'CHECK'],
  ['UPDATE stock_adjustments SET delta = 0', 'CHECK'],
  ['UPDATE hotspots SET x = 0.5', 'CHECK'],
  ['UPDATE sales SET change = change + 1', 'CHECK'],
  ['UPDATE sales SET received = total - 1, change = -1', 'CHECK'],
  ['UPDATE sales SET received = 10000000, change = 10000000 - total', 'CHECK'],
  ["UPDATE sales SET status = 'pending'", 'CHECK'],
  ['UPDATE sale_lines SET qty = 1000', 'CHECK'],
  ['UPDATE reservation_lines SET qty = 0', 'CHECK'],
  ["UPDATE reservations SET status = 'handed_over'", 'CHECK'],
  ['UPDATE cash_floats SET amount = -1', 'CHECK'],
  ["UPDATE carts SET lines = '['", 'CHECK'],
  ["UPDATE sales SET event_id = 'unknown'", 'FOREIGN KEY'],
  ["UPDATE sale_lines SET item_id = 'unknown'", 'FOREIGN KEY'],
  ["DELETE FROM items WHERE id = 'set'", 'FOREIGN KEY'],
  ["DELETE FROM reservations WHERE id = 'prepaid'", 'FOREIGN KEY'],
])('the database itself refuses %s', async (sql, cause) => {
  const {connection} = await openWatchedBooth();
  expect(await connection.execute(sql).catch(String)).toContain(cause);
});

test('a reservation can have many voided sales but one completed sale', async () => {
  const {connection} = await openWatchedBooth();
  await connection.execute(
    "UPDATE sales SET reservation_id = 'prepaid', status = 'voided' WHERE id IN ('sale', 'extras')",
  );
  const second = connection.execute(
    "UPDATE sales SET status = 'completed' WHERE id = 'sale'",
  );
  expect(await second.catch(String)).toContain('one_payment_per_reservation');
});

test('deleting an event leaves none of its rows in any table', async () => {
  const booth = await openWatchedBooth();
  expect(Object.values(dump(booth)).filter(rows => rows.length === 0)).toEqual(
    [],
  );
  await booth.store.deleteEvent(EVENT_ID);
  expect(Object.values(dump(booth)).flat()).toEqual([
    {only_row: 1, event_id: null},
  ]);
});
