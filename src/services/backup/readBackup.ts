import {strFromU8} from 'fflate';
import {refuse} from '../../domain/errors';
import {imagesOf} from '../../domain/eventCopy';
import type {EventRecords} from '../../types/booth';
import type {Moment} from '../../types/records';
import {yieldToUi, type OnProgress} from '../../utils/batches';
import type {IncomingFile} from '../files';
import {
  checkedManifest,
  checkedRecords,
  eventPath,
  MANIFEST_PATH,
} from './format';
import {createAllowance} from './limits';
import {unpackEntry} from './unpackEntry';
import {listEntries, type ZipEntry} from './zipDirectory';

export interface Backup {
  savedAt: Moment;
  events: readonly EventRecords[];
  /** Takes an image name from the records. Works until the file is released. */
  readPhoto(name: string): Promise<Uint8Array>;
}

/** A backup that was unpacked and zipped again lies inside a folder. */
function folderOfBackup(entries: readonly ZipEntry[]): string {
  const [manifest, another] = entries.filter(({path}) =>
    `/${path}`.endsWith(`/${MANIFEST_PATH}`),
  );
  if (!manifest) {
    const holdsZip = entries.some(({path}) => /\.zip$/i.test(path));
    refuse({code: holdsZip ? 'backupWrapped' : 'backupForeign'});
  }
  return another
    ? refuse({code: 'backupRepacked'})
    : manifest.path.slice(0, -MANIFEST_PATH.length);
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return refuse({code: 'backupDamaged'});
  }
}

/** Reads and checks a backup's records. It writes nothing, and leaves the photos in the file. */
export async function readBackup(
  file: IncomingFile,
  onProgress?: OnProgress,
): Promise<Backup> {
  const entries = await listEntries(file);
  const folder = folderOfBackup(entries);
  const byPath = new Map(entries.map(entry => [entry.path, entry]));
  const find = (path: string): ZipEntry =>
    byPath.get(folder + path) ?? refuse({code: 'backupDamaged'});
  const allow = createAllowance();

  async function readJson(path: string): Promise<unknown> {
    const entry = find(path);
    allow('records', entry.size);
    return parseJson(await unpackEntry(file, entry));
  }

  const {savedAt, eventCount} = checkedManifest(await readJson(MANIFEST_PATH));
  const events: EventRecords[] = [];
  while (events.length < eventCount) {
    const records = checkedRecords(await readJson(eventPath(events.length)));
    imagesOf(records).forEach(name => allow('photo', find(name).size));
    events.push(records);
    onProgress?.(events.length / eventCount);
    await yieldToUi();
  }
  return {savedAt, events, readPhoto: name => unpackEntry(file, find(name))};
}
