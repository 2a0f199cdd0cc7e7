import {createSqliteStore} from '../../../src/services/sqlite/createSqliteStore';
import {setUpBusyBooth} from '../../support/busyBooth';
import {createTestClock} from '../../support/clock';
import {
  connectToSqlite,
  type NodeConnection,
} from '../../support/nodeConnection';
import {watch} from '../../support/watchedConnection';

/** Every row, by table. */
export function dump({database}: Pick<NodeConnection, 'database'>) {
  const tables = database
    .prepare<[], string>("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  return Object.fromEntries(
    tables.map(table => [
      table,
      database.prepare(`SELECT * FROM ${table}`).all(),
    ]),
  );
}

/** The busy booth on SQLite, with the means to see and to fail its statements. */
export async function openWatchedBooth(file?: string) {
  const raw = connectToSqlite(file);
  const connection = watch(raw);
  const booth = await setUpBusyBooth(
    createSqliteStore(connection, createTestClock().now),
  );
  return {...booth, connection, database: raw.database};
}
export type WatchedBooth = Awaited<ReturnType<typeof openWatchedBooth>>;
