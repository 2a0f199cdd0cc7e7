import type {Sharing} from '../../src/services/files';
import {DATABASE_FILE} from '../../src/services/sqlite/SqlConnection';
import {readDatabaseFile} from './databasePool';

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
    download(new File([await readDatabaseFile()], DATABASE_FILE));
  },
};
