import type {SqlConnection} from './SqlConnection';

/** SQLite rolls back by itself when the disk is full. */
const ALREADY_ROLLED_BACK = /no transaction is active/;

export interface TransactingConnection extends SqlConnection {
  inTransaction<T>(job: () => Promise<T>): Promise<T>;
}

export function withTransactions(
  connection: SqlConnection,
): TransactingConnection {
  let owesRollback = false;

  async function rollBack(): Promise<void> {
    owesRollback = true;
    await connection.execute('ROLLBACK').catch((error: unknown) => {
      if (!ALREADY_ROLLED_BACK.test(String(error))) {
        throw error;
      }
    });
    owesRollback = false;
  }

  // Until a failed rollback is made good, a read would take half a write for saved.
  const execute: SqlConnection['execute'] = (sql, params) =>
    owesRollback
      ? rollBack().then(() => connection.execute(sql, params))
      : connection.execute(sql, params);

  return {
    execute,
    async inTransaction(job) {
      try {
        await execute('BEGIN IMMEDIATE');
        const result = await job();
        await execute('COMMIT');
        return result;
      } catch (error) {
        // The first error names the cause.
        await rollBack().catch(() => undefined);
        throw error;
      }
    },
  };
}
