import {refuse} from '../../domain/errors';
import {MIGRATIONS} from './migrations';
import type {SqlConnection} from './SqlConnection';
import {inTransaction} from './transaction';

/** One flush per commit, all the way to the disk. Old Android has no temporary folder for SQLite. */
export const PRAGMAS: readonly string[] = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
  'PRAGMA foreign_keys = ON',
  'PRAGMA temp_store = MEMORY',
];

/** Looks at the format before anything is written, so that a file that can't be used stays as it is. */
export async function prepareDatabase(
  connection: SqlConnection,
): Promise<void> {
  // With a single connection, WAL needs no shared memory and no lock per statement.
  await connection.execute('PRAGMA locking_mode = EXCLUSIVE');
  const [header] = await connection.execute(
    'SELECT user_version AS format, (SELECT count(*) FROM sqlite_schema) AS objects FROM pragma_user_version',
  );
  const format = Number(header?.format);
  if (format > MIGRATIONS.length) {
    refuse({code: 'databaseNewer'});
  }
  if (format < 0 || (format === 0) !== (header?.objects === 0)) {
    refuse({code: 'databaseDamaged'});
  }
  for (const pragma of PRAGMAS) {
    await connection.execute(pragma);
  }
  if (format < MIGRATIONS.length) {
    await inTransaction(connection, async () => {
      for (const statement of MIGRATIONS.slice(format).flat()) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}
