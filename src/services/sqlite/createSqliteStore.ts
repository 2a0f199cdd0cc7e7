import {Refusal, StorageFull} from '../../domain/errors';
import {deviceClock, type Clock} from '../../utils/clock';
import {createQueue} from '../../utils/queue';
import type {RegisterStore} from '../RegisterStore';
import {createRegisterStore} from '../store/createRegisterStore';
import type {Tables} from '../store/Database';
import {cashTables} from './cashTables';
import {eventTables} from './eventTables';
import {itemTables} from './itemTables';
import {prepareDatabase} from './prepareDatabase';
import {reservationTables} from './reservationTables';
import {saleTables} from './saleTables';
import {createSql} from './sql';
import type {SqlConnection} from './SqlConnection';
import {inTransaction} from './transaction';

// The message is all that the engines' errors have in common.
const FULL = /database or disk is full/;
const DAMAGED =
  /file is not a database|disk image is malformed|malformed database schema|no such table/;

function rethrowInOurTerms(error: unknown): never {
  const message = String(error);
  if (FULL.test(message)) {
    throw new StorageFull();
  }
  throw DAMAGED.test(message) ? new Refusal({code: 'databaseDamaged'}) : error;
}

export function createSqliteStore(
  connection: SqlConnection,
  clock: Clock = deviceClock,
): RegisterStore {
  const sql = createSql(connection);
  const tables: Tables = {
    ...eventTables(sql),
    ...itemTables(sql),
    ...saleTables(sql),
    ...reservationTables(sql),
    ...cashTables(sql),
  };
  // Reads wait their turn too: on one connection they would otherwise see a half-done write.
  const enqueue = createQueue();
  const inTurn = <T>(job: () => Promise<T>): Promise<T> =>
    enqueue(job).catch(rethrowInOurTerms);
  return createRegisterStore(
    {
      open: () => inTurn(() => prepareDatabase(connection)),
      read: job => inTurn(() => job(tables)),
      write: job => inTurn(() => inTransaction(connection, () => job(tables))),
    },
    clock,
  );
}
