import {problemOf} from '../../domain/errors';
import {deviceClock, type Clock} from '../../utils/clock';
import {createQueue} from '../../utils/queue';
import type {RegisterStore} from '../RegisterStore';
import {createRegisterStore} from '../store/createRegisterStore';
import type {Tables} from '../store/Database';
import {cashTables} from './cashTables';
import {eventTables} from './eventTables';
import {inOurTerms} from './inOurTerms';
import {itemTables} from './itemTables';
import {checkSound, prepareDatabase} from './prepareDatabase';
import {reservationTables} from './reservationTables';
import {saleTables} from './saleTables';
import {createSql} from './sql';
import type {SqlConnection} from './SqlConnection';
import {withTransactions} from './transaction';

export function createSqliteStore(
  driver: SqlConnection,
  clock: Clock = deviceClock,
): RegisterStore {
  const connection = withTransactions(driver);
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
  let isKnownSound = false;

  function inTurn<T>(job: () => Promise<T>): Promise<T> {
    return enqueue(() =>
      job().catch((cause: unknown) => {
        const error = inOurTerms(cause);
        if (problemOf(error)?.code === 'databaseDamaged') {
          isKnownSound = false;
        }
        throw error;
      }),
    );
  }

  /** Nothing is written to a damaged or newer file. Checking at the first write keeps the start quick however large the file is. */
  async function write<T>(job: (tables: Tables) => Promise<T>): Promise<T> {
    if (!isKnownSound) {
      await prepareDatabase(connection);
      await checkSound(connection);
      isKnownSound = true;
    }
    return connection.inTransaction(() => job(tables));
  }

  return createRegisterStore(
    {
      open: () => inTurn(() => prepareDatabase(connection)),
      read: job => inTurn(() => job(tables)),
      write: job => inTurn(() => write(job)),
    },
    clock,
  );
}
