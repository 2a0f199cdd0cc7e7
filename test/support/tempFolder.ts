import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

export async function inTempFolder<T>(
  job: (folder: string) => Promise<T>,
): Promise<T> {
  const folder = mkdtempSync(join(tmpdir(), 'kanbai-'));
  try {
    return await job(folder);
  } finally {
    rmSync(folder, {recursive: true, force: true});
  }
}
