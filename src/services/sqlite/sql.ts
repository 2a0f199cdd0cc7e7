import {chunk} from '../../utils/collections';
import type {SqlConnection, SqlValue} from './SqlConnection';

/** Keeps the widest table well under SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 500;

/** A row to write, by column. Column names come from our code; values are always bound. */
type Columns = Record<string, SqlValue>;

interface InsertOptions {
  onConflict?: string;
  /** By column, a subquery that turns the bound value into the one to store. */
  lookups?: Record<string, string>;
}

export interface Sql {
  run(sql: string, ...params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
  insert(
    table: string,
    rows: readonly Columns[],
    options?: InsertOptions,
  ): Promise<void>;
  /** Inserts, or overwrites the row that has the same `key`. */
  upsert(table: string, key: string, rows: readonly Columns[]): Promise<void>;
  /** Sets only the given columns, so that no other index or constraint is touched. */
  update(
    table: string,
    changes: readonly (readonly [id: string, columns: Columns])[],
  ): Promise<void>;
}

/** `(?,?,?)` */
export function placeholders(count: number): string {
  return `(?${',?'.repeat(count - 1)})`;
}

export function createSql(connection: SqlConnection): Sql {
  const insert: Sql['insert'] = async (table, rows, options = {}) => {
    const {onConflict = '', lookups} = options;
    const columns = Object.keys(rows[0] ?? {});
    const tuple = `(${columns.map(column => lookups?.[column] ?? '?').join()})`;
    for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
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
      const assignments = Object.keys(rows[0] ?? {})
        .filter(column => column !== key)
        .map(column => `${column} = excluded.${column}`);
      return insert(table, rows, {
        onConflict: `ON CONFLICT (${key}) DO UPDATE SET ${assignments.join()}`,
      });
    },
    async update(table, changes) {
      const columns = Object.keys(changes[0]?.[1] ?? {});
      const target = `UPDATE ${table} SET (${columns.join()})`;
      const width = columns.length + 1;
      for (const batch of chunk(changes, ROWS_PER_STATEMENT)) {
        // A join costs three plain updates, but takes one trip to the database's thread however many rows it has.
        await connection.execute(
          batch.length === 1
            ? `${target} = ${placeholders(columns.length)} WHERE id = ?`
            : `${target} = (${columns.map((_, index) => `column${index + 1}`).join()})
               FROM (VALUES ${batch.map(() => placeholders(width)).join()}) WHERE id = column${width}`,
          batch.flatMap(([id, row]) => [...Object.values(row), id]),
        );
      }
    },
  };
}
