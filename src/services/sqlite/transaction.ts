import type {SqlConnection} from './SqlConnection';

export async function inTransaction<T>(
  connection: SqlConnection,
  job: () => Promise<T>,
): Promise<T> {
  try {
    await connection.execute('BEGIN IMMEDIATE');
    const result = await job();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself when the disk is full. Its complaint must not hide the first error.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
