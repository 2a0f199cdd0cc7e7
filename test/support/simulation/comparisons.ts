import assert from 'node:assert';
import type {BoothState} from '../../../src/context/boothState';
import {auditEvent} from '../../../src/domain/audit';
import {balanceOf} from '../../../src/domain/cashBox';
import {ledgerOf} from '../../../src/domain/stock';
import {sumTotals} from '../../../src/domain/totals';
import type {RegisterStore} from '../../../src/services/RegisterStore';
import {indexById} from '../../../src/utils/collections';
import {EVENT_ID} from '../builders';
import {recountHours, recountStock, type Books} from './books';

/** Not the strict form, which also compares prototypes: under Jest, the driver's rows come from another realm. */
export const assertSame: (actual: unknown, expected: unknown) => void =
  assert.deepEqual;

/** What the screens would show, against the recount, the folded announcements and the yen in the box. */
export async function compareFigures(
  store: RegisterStore,
  books: Books,
  folded: BoothState,
  inBox: number,
) {
  const booth = await store.readBooth(EVENT_ID);
  const catalog = indexById(booth.items);
  const shown = booth.items.map(item => {
    const {sold, reserved, left, available, inHand} = ledgerOf(item, catalog);
    const {soldAlone, revenue} = item.tally;
    assert(available >= 0);
    return [
      item.id,
      {sold, soldAlone, revenue, reserved, left, available, inHand},
    ];
  });
  assertSame(shown, Object.entries(recountStock(books)));
  assertSame(booth.hours, recountHours(books));

  assertSame(folded.items, booth.items);
  assertSame(folded.hours, booth.hours);
  assertSame(folded.reservations, await store.listReservations(EVENT_ID));

  const {float, moves} = await store.readCashBox(EVENT_ID);
  if (float) {
    const {revenue} = sumTotals(booth.hours);
    assert.strictEqual(balanceOf(float, moves, revenue).expected, inBox);
  }
}

/** A backup of the event would be accepted, and would give the same figures. */
export async function compareWithAudit(store: RegisterStore) {
  const snapshot = await store.readSnapshot(EVENT_ID);
  const items = snapshot.items.map((item, sortOrder) => ({...item, sortOrder}));
  assertSame(auditEvent(snapshot), {...snapshot, items});
}
