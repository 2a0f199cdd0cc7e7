import assert from 'node:assert';
import {
  applyChange,
  initialBoothState,
  type BoothState,
} from '../../../src/context/boothState';
import {problemOf, StorageFull} from '../../../src/domain/errors';
import {createSqliteStore} from '../../../src/services/sqlite/createSqliteStore';
import {setUpBooth} from '../booth';
import {EVENT_ID, itemDraft, linesOf} from '../builders';
import {momentAt} from '../clock';
import {connectToSqlite} from '../nodeConnection';
import {DISK_FAULT, watch} from '../watchedConnection';
import {readBooks, recountStock, type Books} from './books';
import {assertSame, compareFigures, compareWithAudit} from './comparisons';
import type {Dice, Forecast, Operation} from './operation';

export interface Conditions {
  /** How far the clock has moved. It can be set back. */
  minutes: number;
  utcOffset: number;
  /** The first attempt fails after this many statements. */
  failAfter: number | null;
}

/** `done`, a refusal's code, or what made an attempt fail: `fault` or `full`. */
export type Outcome = string;

const ITEMS = [
  itemDraft('book', {price: 700, initialStock: 70}),
  itemDraft('stand', {price: 1_200, initialStock: 40}),
  itemDraft('paper', {price: 0, initialStock: 25}),
  itemDraft('bundle', {price: 2_000, parts: linesOf({book: 2, stand: 1})}),
];
const SHORTAGES = ['onlyLeft', 'heldByReservations', 'belowZero'];

/** The refusals that the rules allow. None means that the call has to succeed. */
function justified({objections = {}}: Forecast, expected: Books): string[] {
  const codes = Object.entries(objections).flatMap(([code, holds]) =>
    holds ? code : [],
  );
  const isShort = () =>
    Object.values(recountStock(expected)).some(({available}) => available < 0);
  return codes.length === 0 && isShort() ? SHORTAGES : codes;
}

/** A SQLite store that is checked after every step. Its disk is always full, and gains a page after each complaint. */
export async function openSimulatedBooth() {
  const raw = connectToSqlite(':memory:', {reuseStatements: true});
  raw.database.pragma('page_size = 512');
  const connection = watch(raw);
  let now = momentAt('2027-01-10 21:30:00');
  const {store} = await setUpBooth(
    createSqliteStore(connection, () => now),
    ITEMS,
  );
  let pages = Number(raw.database.pragma('max_page_count = 1', {simple: true}));

  let folded: BoothState = {
    ...initialBoothState(await store.readBooth(EVENT_ID)),
    reservations: [],
  };
  store.subscribe(change => {
    folded = applyChange(folded, change);
  });
  let books = await readBooks(raw);
  let inBox = 0;
  const memory = {};

  async function attempt({call}: Forecast): Promise<Outcome> {
    try {
      await call();
      return 'done';
    } catch (error) {
      if (error instanceof StorageFull) {
        raw.database.pragma(`max_page_count = ${++pages}`);
        return 'full';
      }
      if (String(error).includes(DISK_FAULT)) {
        return 'fault';
      }
      return problemOf(error)?.code ?? Promise.reject(error);
    } finally {
      connection.setFault(null);
      // If the fault hit a ROLLBACK, the store repeats it at its next call. Until then the raw rows are uncommitted ones.
      await store.readOpenEventId();
    }
  }

  async function moveCash(
    {float, cash = 0, prepayment = 0}: Forecast,
    {throughBox}: Dice,
  ) {
    inBox = float ?? inBox + cash + (throughBox ? prepayment : 0);
    // A prepayment that bypassed the box needs no tick.
    const needsTick = prepayment < 0 || (prepayment > 0 && throughBox);
    const move = needsTick && (await store.readCashBox(EVENT_ID)).moves.at(-1);
    if (move) {
      await store.tickCashMove(move.id, throughBox);
    }
  }

  /** Resolves with the outcome of each attempt. */
  async function perform(
    operation: Operation,
    dice: Dice & Conditions,
  ): Promise<Outcome[]> {
    const {minutes, utcOffset, failAfter} = dice;
    now = {instant: now.instant + minutes * 60_000 + 1, utcOffset};
    const before = JSON.stringify(books);
    const saleRows = await raw.execute('SELECT id FROM sales ORDER BY seq');
    const forecast = operation(dice, {
      store,
      books,
      memory,
      saleIds: saleRows.map(row => String(row.id)),
      freshId: `at ${now.instant}`,
      wallTime: now.instant + utcOffset * 60_000,
    });
    if (!forecast) {
      return [];
    }
    const expected = books;
    const refusals = justified(forecast, expected);

    const outcomes: Outcome[] = [];
    let outcome: Outcome;
    if (failAfter !== null) {
      connection.setFault({after: failAfter, message: DISK_FAULT});
    }
    do {
      outcome = await attempt(forecast);
      outcomes.push(outcome);
      books = await readBooks(raw);
      const wanted = outcome === 'done' ? JSON.stringify(expected) : before;
      if (JSON.stringify(books) !== wanted) {
        assertSame(books, JSON.parse(wanted));
      }
    } while (outcome === 'fault' || outcome === 'full');

    const allowed = refusals.length > 0 ? refusals : ['done'];
    assert(
      allowed.includes(outcome),
      `${outcome}, but the rules say ${allowed}`,
    );
    if (outcome === 'done') {
      await moveCash(forecast, dice);
    }
    await compareFigures(store, books, folded, inBox);
    return outcomes;
  }

  return {perform, audit: () => compareWithAudit(store), close: raw.close};
}
