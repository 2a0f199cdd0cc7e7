/** No booleans or dates: the engines disagree on how to bind them. */
export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export const DATABASE_FILE = 'kanbai.sqlite';

/** Runs one statement. The store builds its queue and transactions on top. */
export interface SqlConnection {
  execute(sql: string, params?: SqlValue[]): Promise<SqlRow[]>;
}
