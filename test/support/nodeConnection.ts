import Sqlite from 'better-sqlite3';
import type {
  SqlConnection,
  SqlRow,
} from '../../src/services/sqlite/SqlConnection';

export interface NodeConnection extends SqlConnection {
  /** For looking behind the store's back. */
  database: Sqlite.Database;
  close(): void;
}

/** Prepares each statement afresh, as the phone does, unless told to reuse them. */
export function connectToSqlite(
  file = ':memory:',
  {reuseStatements = false} = {},
): NodeConnection {
  const database = new Sqlite(file);
  const prepared = new Map<string, Sqlite.Statement<unknown[], SqlRow>>();
  // This driver turns foreign keys on by itself. The phone's does not, so the store has to.
  database.pragma('foreign_keys = OFF');
  return {
    database,
    close: () => database.close(),
    async execute(sql, params = []) {
      const statement =
        prepared.get(sql) ?? database.prepare<unknown[], SqlRow>(sql);
      if (reuseStatements) {
        prepared.set(sql, statement);
      }
      if (statement.reader) {
        return statement.all(params);
      }
      statement.run(params);
      return [];
    },
  };
}
