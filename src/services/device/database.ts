import {open, type DB} from '@op-engineering/op-sqlite';
import {DocumentDirectoryPath} from 'react-native-fs';
import {DATABASE_FILE, type SqlConnection} from '../sqlite/SqlConnection';

export const DATABASE_PATH = `${DocumentDirectoryPath}/${DATABASE_FILE}`;

/** Opens at the first statement, so that a failure reaches the recovery screen and can be retried. */
export function connectToDatabase(): SqlConnection {
  let database: DB | undefined;
  return {
    async execute(sql, params) {
      database ??= open({name: DATABASE_FILE, location: DocumentDirectoryPath});
      const {rows} = await database.execute(sql, params);
      return rows;
    },
  };
}
