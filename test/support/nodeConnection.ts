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

/** Prepares each statement afresh, as the phone does. */
export function connectToSqlite(file = ':memory:'): NodeConnection {
  const database = new Sqlite(file);
  // This driver turns foreign keys on by itself. The phone's does not, so the store has to.
  database.pragma('foreign_keys = OFF');
  return {
    database,
    close: () => database.close(),
    async execute(sql, params = []) {
      const statement = database.prepare<unknown[], SqlRow>(sql);
      if (statement.reader) {
        return statement.all(params);
      }
      statement.run(params);
      return [];
    },
  };
}
