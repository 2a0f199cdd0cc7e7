import {zipSync} from 'fflate';
import {found} from '../../src/domain/errors';
import type {Sharing} from '../../src/services/files';
import {DATABASE_FILE} from '../../src/services/sqlite/SqlConnection';
import {readPoolFile} from './databasePool';

/** The latest sales may be in the write-ahead log alone. */
const LOG_FILE = `${DATABASE_FILE}-wal`;

const link = document.createElement('a');

function download(file: File): void {
  URL.revokeObjectURL(link.href);
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

export const sharing: Sharing = {
  async createFile(name, type) {
    const parts: BlobPart[] = [];
    return {
      async append(content) {
        // Copied, because the caller may reuse its buffer.
        parts.push(content.slice());
      },
      share: async () => download(new File(parts, name, {type})),
    };
  },
  async shareDatabase() {
    const database = found(await readPoolFile(DATABASE_FILE));
    const log = await readPoolFile(LOG_FILE);
    if (log) {
      const archive = zipSync({[DATABASE_FILE]: database, [LOG_FILE]: log});
      download(new File([archive], `${DATABASE_FILE}.zip`));
    } else {
      download(new File([database], DATABASE_FILE));
    }
  },
};
