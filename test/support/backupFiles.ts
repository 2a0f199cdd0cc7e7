import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {imagesOf} from '../../src/domain/eventCopy';
import {readBackup} from '../../src/services/backup/readBackup';
import {restoreBackup} from '../../src/services/backup/restoreBackup';
import {writeBackup} from '../../src/services/backup/writeBackup';
import type {IncomingFile, Sharing} from '../../src/services/files';
import type {DataServices} from '../../src/services/Services';
import {createSqliteStore} from '../../src/services/sqlite/createSqliteStore';
import {setUpBusyBooth} from './busyBooth';
import {createMemoryImages} from './memoryImages';
import {connectToSqlite} from './nodeConnection';

export async function emptyDevice() {
  const store = createSqliteStore(connectToSqlite());
  await store.open();
  return {store, images: createMemoryImages()};
}

/** Holds every kind of record. Each photo's bytes spell `photo <its name>`. */
export async function busyDevice() {
  const device = await emptyDevice();
  const booth = await setUpBusyBooth(device.store);
  await booth.edit('badge', {image: 'badge.png', name: '𠮷田の缶バッジ 🎉'});
  for (const name of imagesOf(await booth.snapshot())) {
    device.images.files.set(name, strToU8(`photo ${name}`));
  }
  return {...device, booth};
}

export function incomingFile(bytes: Uint8Array): IncomingFile {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    release: async () => {},
  };
}

/** The bytes of a backup, of all events unless told which. */
export async function backUp(device: DataServices, eventIds?: string[]) {
  const chunks: Uint8Array[] = [];
  const sharing: Sharing = {
    createFile: async () => ({
      async append(content) {
        chunks.push(Buffer.from(content));
      },
      share: async () => {},
    }),
    shareDatabase: async () => {},
  };
  const ids = eventIds ?? (await device.store.listEvents()).map(({id}) => id);
  await writeBackup({...device, sharing}, ids, 'Backup');
  return new Uint8Array(Buffer.concat(chunks));
}

export async function restore(device: DataServices, bytes: Uint8Array) {
  await restoreBackup(device, await readBackup(incomingFile(bytes)), ' (copy)');
}

/** The backup as a sound zip again, with one of its JSON files edited. */
export function withEdited(
  bytes: Uint8Array,
  path: string,
  edit: (json: any) => unknown,
) {
  const files = unzipSync(bytes);
  const json = JSON.parse(strFromU8(files[path]!));
  edit(json);
  return zipSync({...files, [path]: strToU8(JSON.stringify(json))});
}

/** Everything in an event, with photos by content and ids by order of appearance, so that copies compare equal. */
export async function contentsOf(
  {store, images}: DataServices,
  eventId: string,
) {
  const snapshot = await store.readSnapshot(eventId);
  const photos = new Map<unknown, string>();
  for (const name of imagesOf(snapshot)) {
    photos.set(
      name,
      Buffer.from((await images.readBytes(name))!).toString('base64'),
    );
  }
  const ids = new Map<string, number>();
  const comparable = JSON.stringify(snapshot, (key, value) => {
    if (value !== null && /^id$|Id$/.test(key)) {
      return ids.set(value, ids.get(value) ?? ids.size).get(value);
    }
    return photos.get(value) ?? value;
  });
  return JSON.parse(comparable);
}
