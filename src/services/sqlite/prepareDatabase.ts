import {refuse} from '../../domain/errors';
import {MIGRATIONS} from './migrations';
import type {SqlConnection} from './SqlConnection';
import type {TransactingConnection} from './transaction';

/** With a single connection, WAL needs no shared memory and no lock per statement. It has to come before the first read. */
export const LOCKING_PRAGMA = 'PRAGMA locking_mode = EXCLUSIVE';

export const PRAGMAS: readonly string[] = [
  // One flush per commit, all the way to the disk.
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
  // An app is killed, not closed, so the log would otherwise stay as large as the largest restore.
  'PRAGMA journal_size_limit = 8388608',
  'PRAGMA foreign_keys = ON',
  // Old Android has no temporary folder for SQLite.
  'PRAGMA temp_store = MEMORY',
];

function tablesOf(format: number): string[] {
  return MIGRATIONS.slice(0, format)
    .flat()
    .flatMap(statement => /^CREATE TABLE (\w+)/.exec(statement)?.[1] ?? []);
}

/** 0 is a new, empty file. */
async function readFormat(connection: SqlConnection): Promise<number> {
  const [header] = await connection.execute(
    `SELECT user_version AS format, (SELECT json_group_array(name) FROM sqlite_schema) AS names
     FROM pragma_user_version`,
  );
  const format = Number(header?.format);
  const names: string[] = JSON.parse(String(header?.names));
  if (format > MIGRATIONS.length) {
    refuse({code: 'databaseNewer'});
  }
  const isOurs =
    format > 0
      ? tablesOf(format).every(table => names.includes(table))
      : format === 0 && names.length === 0;
  return isOurs ? format : refuse({code: 'databaseDamaged'});
}

/** Reads every page, so its cost grows with the file. */
export async function checkSound(connection: SqlConnection): Promise<void> {
  const [verdict] = await connection.execute('PRAGMA quick_check(1)');
  if (verdict?.quick_check !== 'ok') {
    refuse({code: 'databaseDamaged'});
  }
}

/** Looks at the file before anything is written, so that one that can't be used stays as it is. */
export async function prepareDatabase(
  connection: TransactingConnection,
): Promise<void> {
  await connection.execute(LOCKING_PRAGMA);
  const upgrade = MIGRATIONS.slice(await readFormat(connection)).flat();
  if (upgrade.length > 0) {
    await checkSound(connection);
  }
  for (const pragma of PRAGMAS) {
    await connection.execute(pragma);
  }
  if (upgrade.length > 0) {
    await connection.inTransaction(async () => {
      for (const statement of upgrade) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}
