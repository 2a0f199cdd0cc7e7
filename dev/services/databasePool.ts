import {delay} from '../delay';

/** SQLite keeps its files in a pool on OPFS. Each starts with a header that holds its real path. */
const HEADER_BYTES = 4_096;
const RETRY_MS = 20;

async function filesUnder(
  folder: FileSystemDirectoryHandle,
): Promise<FileSystemFileHandle[]> {
  const files: FileSystemFileHandle[] = [];
  for await (const entry of folder.values()) {
    if (entry instanceof FileSystemDirectoryHandle) {
      files.push(...(await filesUnder(entry)));
    } else if (entry instanceof FileSystemFileHandle) {
      files.push(entry);
    }
  }
  return files;
}

async function poolFiles(): Promise<FileSystemFileHandle[]> {
  return filesUnder(await navigator.storage.getDirectory());
}

async function isLocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return (error as Error).name === 'NoModificationAllowedError';
  }
}

/** The last page's worker outlives a reload by a moment, and SQLite discards a pool that it fails to lock. */
export async function poolReleased(): Promise<void> {
  const files = await poolFiles();
  while ((await Promise.all(files.map(isLocked))).includes(true)) {
    await delay(RETRY_MS);
  }
}

/** Reads without SQLite, which may have refused to open the file. Null when there is none. */
export async function readPoolFile(
  name: string,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const path = `/${name}\0`;
  for (const handle of await poolFiles()) {
    const file = await handle.getFile();
    if ((await file.slice(0, path.length).text()) === path) {
      return new Uint8Array(await file.slice(HEADER_BYTES).arrayBuffer());
    }
  }
  return null;
}
