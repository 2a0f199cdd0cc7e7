import type {
  SqlConnection,
  SqlValue,
} from '../../src/services/sqlite/SqlConnection';

export const DISK_FULL = 'database or disk is full';
export const DISK_FAULT = 'disk I/O error';

export interface Statement {
  sql: string;
  params: SqlValue[];
}

export interface Fault {
  /** How many statements succeed first. */
  after: number;
  /** How many fail in a row. One, unless given. */
  times?: number;
  message: string;
  /** SQLite sometimes ends the transaction by itself, so that the store's own ROLLBACK fails too. */
  rollsBack?: boolean;
}

/** Records the statements that pass through, and fails the one that it is told to. */
export function watch(connection: SqlConnection) {
  let statements: Statement[] | null = null;
  let fault: Fault | null = null;
  return {
    async execute(sql: string, params: SqlValue[] = []) {
      statements?.push({sql, params});
      if (fault && --fault.after < 0 && -fault.after <= (fault.times ?? 1)) {
        if (fault.rollsBack) {
          await connection.execute('ROLLBACK').catch(() => undefined);
        }
        throw new Error(fault.message);
      }
      return connection.execute(sql, params);
    },
    setFault(next: Fault | null) {
      fault = next && {...next};
    },
    async statementsOf(job: () => Promise<unknown>) {
      const recorded: Statement[] = [];
      statements = recorded;
      await job();
      statements = null;
      return recorded;
    },
  };
}
