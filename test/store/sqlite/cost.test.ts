import {EVENT_ID, itemDraft} from '../../support/builders';
import type {Statement} from '../../support/watchedConnection';
import {openWatchedBooth, type WatchedBooth} from './watchedBooth';
import {WRITES} from './writes';

/** Lists of bound values, subquery results, and tables with one row in all or one per event. */
const SMALL =
  /^SCAN (\d+ CONSTANT ROWS|\d+-ROW VALUES|CONSTANT ROW|\(subquery|json_each|open_event|events)/;
const HISTORY =
  /^(SCAN|SEARCH) (sales|sale_lines|stock_adjustments|cash_moves)\b/;
const ONE_RECORD = /\((id|rowid|sale_seq|reservation_id)=\?/;

function planOf({database}: WatchedBooth, statements: Statement[]) {
  return statements.flatMap(({sql, params}) =>
    database
      .prepare<unknown[], {detail: string}>(`EXPLAIN QUERY PLAN ${sql}`)
      .all(params)
      .map(step => step.detail),
  );
}

const scansIn = (plan: string[]) =>
  plan.filter(step => /^SCAN|AUTOMATIC/.test(step) && !SMALL.test(step));

/** An index by event is no help when it still leads through every sale of that event. */
const historyWalksIn = (plan: string[]) =>
  plan.filter(step => HISTORY.test(step) && !ONE_RECORD.test(step));

// On a phone each statement is a trip to another thread. BEGIN and COMMIT are counted.
test.each([
  ['createSale', 7],
  ['voidSale', 9],
  ['handOver', 9],
  ['handOver, prepaid', 6],
  ['saveReservation', 7],
  ['adjustStock', 5],
  ['saveCart', 3],
] as const)(
  '%s takes %d statements and walks through no history',
  async (name, count) => {
    const booth = await openWatchedBooth();
    const statements = await booth.connection.statementsOf(
      await WRITES[name](booth),
    );
    expect(statements).toHaveLength(count);
    expect(historyWalksIn(planOf(booth, statements))).toEqual([]);
  },
);

test('a sale of forty items takes no more statements', async () => {
  const {store, connection, cart} = await openWatchedBooth();
  const items = Array.from({length: 40}, (_, index) =>
    itemDraft(`item ${index}`),
  );
  await store.saveItems(EVENT_ID, items);
  const filled = await cart(Object.fromEntries(items.map(({id}) => [id, 1])));
  expect(
    await connection.statementsOf(() => store.createSale(filled, 20_000)),
  ).toHaveLength(7);
});

test.each(Object.entries(WRITES))(
  '%s scans no table that grows',
  async (_, prepare) => {
    const booth = await openWatchedBooth();
    const statements = await booth.connection.statementsOf(
      await prepare(booth),
    );
    expect(scansIn(planOf(booth, statements))).toEqual([]);
  },
);

test('the event list, the register and the reservations open without reading past sales', async () => {
  const booth = await openWatchedBooth();
  const {store} = booth;
  const statements = await booth.connection.statementsOf(() =>
    Promise.all([
      store.readOpenEventId(),
      store.listEvents(),
      store.readBooth(EVENT_ID),
      store.readCart(EVENT_ID),
      store.listReservations(EVENT_ID),
      store.findPayment('prepaid'),
    ]),
  );
  const plan = planOf(booth, statements);
  expect(scansIn(plan)).toEqual([]);
  expect(historyWalksIn(plan)).toEqual([]);
});

test.each([undefined, 'extras'])(
  'a page of history before %s comes off an index in order',
  async before => {
    const booth = await openWatchedBooth();
    const statements = await booth.connection.statementsOf(() =>
      booth.store.listSales(EVENT_ID, {limit: 50, before}),
    );
    const plan = planOf(booth, statements);
    expect(scansIn(plan)).toEqual([]);
    expect(plan).not.toContain('USE TEMP B-TREE FOR ORDER BY');
  },
);
