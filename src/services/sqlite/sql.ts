import {chunk} from '../../utils/collections';
import type {SqlConnection, SqlValue} from './SqlConnection';

/** Keeps the widest table well under SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

/** A row to write, by column. Column names come from our code; values are always bound. */
type Columns = Record<string, SqlValue>;

export interface Sql {
  run(sql: string, ...params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
  insert(
    table: string,
    rows: readonly Columns[],
    onConflict?: string,
  ): Promise<void>;
  /** Inserts, or overwrites the row that has the same `key`. */
  upsert(table: string, key: string, rows: readonly Columns[]): Promise<void>;
}

export function createSql(connection: SqlConnection): Sql {
  const insert: Sql['insert'] = async (table, rows, onConflict = '') => {
    const columns = Object.keys(rows[0] ?? {});
    const tuple = `(${columns.map(() => '?').join()})`;
    for (const batch of chunk(rows, ROWS_PER_INSERT)) {
      await connection.execute(
        `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => tuple).join()} ${onConflict}`,
        batch.flatMap(row => Object.values(row)),
      );
    }
  };
  return {
    async run(sql, ...params) {
      await connection.execute(sql, params);
    },
    all: <Row>(sql: string, ...params: SqlValue[]) =>
      connection.execute(sql, params) as Promise<Row[]>,
    insert,
    upsert(table, key, rows) {
      const others = Object.keys(rows[0] ?? {}).filter(
        column => column !== key,
      );
      const assignments = others.map(
        column => `${column} = excluded.${column}`,
      );
      return insert(
        table,
        rows,
        `ON CONFLICT (${key}) DO UPDATE SET ${assignments.join()}`,
      );
    },
  };
}
