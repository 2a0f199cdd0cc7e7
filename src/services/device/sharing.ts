import {fromByteArray} from 'base64-js';
import {strToU8, ZipPassThrough} from 'fflate';
import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  writeFile,
} from 'react-native-fs';
import Share from 'react-native-share';
import type {OutgoingFile, Sharing} from '../files';
import {DATABASE_FILE} from '../sqlite/SqlConnection';
import {createZipStream} from '../zipStream';
import {DATABASE_PATH} from './database';
import {
  discard,
  explainFailedWrite,
  fileNameOf,
  finishWrite,
  uriOfPath,
} from './disk';
import {openFile} from './openFile';

/** Android shares from the cache folder only. */
const OUTBOX = `${CachesDirectoryPath}/outbox`;
/** react-native-fs reads a path as a URI on Android, where these mean something else. */
const URI_SYNTAX = /[/:?#%]/g;
const CHUNK_BYTES = 1024 * 1024;

/** The last file is cleared only now, because the app that received it may read it long after the sheet closed. */
async function freshPath(name: string): Promise<string> {
  await discard(OUTBOX);
  await mkdir(OUTBOX).catch(explainFailedWrite);
  return `${OUTBOX}/${name.replace(URI_SYNTAX, '_')}`;
}

/** The result says nothing: Android reports real shares as dismissed. */
async function openSheet(path: string, type: string): Promise<void> {
  await Share.open({url: uriOfPath(path), type, failOnCancel: false});
}

async function createFile(name: string, type: string): Promise<OutgoingFile> {
  const path = await freshPath(name);
  await finishWrite(path, writeFile(path, '', 'base64'));
  return {
    append(content) {
      const bytes = typeof content === 'string' ? strToU8(content) : content;
      const base64 = fromByteArray(bytes);
      return finishWrite(path, appendFile(path, base64, 'base64'));
    },
    share: () => openSheet(path, type),
  };
}

async function writeZip(
  archive: OutgoingFile,
  paths: readonly string[],
): Promise<void> {
  const {zip, flush} = createZipStream(archive.append);

  for (const path of paths) {
    const file = await openFile(path);
    const entry = new ZipPassThrough(fileNameOf(path));
    zip.add(entry);
    for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
      entry.push(await file.read(offset, CHUNK_BYTES));
      await flush();
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  await flush();
}

async function shareDatabase(): Promise<void> {
  // The latest sales may be in the write-ahead log alone.
  const log = `${DATABASE_PATH}-wal`;
  if (await exists(log)) {
    const archive = await createFile(`${DATABASE_FILE}.zip`, 'application/zip');
    await writeZip(archive, [DATABASE_PATH, log]);
    await archive.share();
  } else {
    const path = await freshPath(DATABASE_FILE);
    await finishWrite(path, copyFile(DATABASE_PATH, path));
    await openSheet(path, 'application/octet-stream');
  }
}

export const sharing: Sharing = {createFile, shareDatabase};
