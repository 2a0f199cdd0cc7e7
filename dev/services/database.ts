import {openAsync} from '@op-engineering/op-sqlite';
import {
  DATABASE_FILE,
  type SqlConnection,
} from '../../src/services/sqlite/SqlConnection';
import {poolReleased} from './databasePool';

/** A page that is being reloaded lets go well within this time. */
const RELOAD_GRACE_MS = 1_500;

/** Resolves once this tab is the only one with the database, which it stays until it closes. */
export function claimDatabase(onHeldElsewhere: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    let claimed = false;
    const timer = setTimeout(async () => {
      const {pending = []} = await navigator.locks.query();
      if (!claimed && pending.length > 0) {
        onHeldElsewhere();
      }
    }, RELOAD_GRACE_MS);
    navigator.locks
      .request(DATABASE_FILE, () => {
        claimed = true;
        clearTimeout(timer);
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
}

export function connectToDatabase(): SqlConnection {
  const opening = poolReleased().then(() => openAsync({name: DATABASE_FILE}));
  return {
    async execute(sql, params) {
      const database = await opening;
      return (await database.execute(sql, params)).rows;
    },
  };
}
