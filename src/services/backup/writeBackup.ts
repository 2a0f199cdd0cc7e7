import {strToU8} from 'fflate';
import {imagesOf, withImages} from '../../domain/eventCopy';
import {dayOf} from '../../domain/time';
import type {OnProgress} from '../../utils/batches';
import {deviceClock} from '../../utils/clock';
import {fileName} from '../../utils/fileName';
import type {OutgoingFile} from '../files';
import {formatOfPhoto} from '../ImageStore';
import type {Services} from '../Services';
import {
  BACKUP_FORMAT,
  checkedManifest,
  checkedRecords,
  eventPath,
  MANIFEST_PATH,
  photoPath,
} from './format';
import {createZipWriter} from './zipWriter';

/** Resolves with the finished file, ready to share. Everything in it has passed the checks of a restore. */
export async function writeBackup(
  {store, images, sharing}: Pick<Services, 'store' | 'images' | 'sharing'>,
  eventIds: readonly string[],
  title: string,
  onProgress?: OnProgress,
): Promise<OutgoingFile> {
  const savedAt = deviceClock();
  const eventCount = eventIds.length;
  const file = await sharing.createFile(
    fileName(title, dayOf(savedAt), 'zip'),
    'application/zip',
  );
  const zip = createZipWriter(file);
  const addJson = (path: string, value: unknown): Promise<void> =>
    zip.add(path, 'records', strToU8(JSON.stringify(value)));
  let photoCount = 0;

  async function addPhoto(name: string): Promise<string | null> {
    const bytes = await images.readBytes(name);
    if (!bytes) {
      return null;
    }
    const path = photoPath(photoCount++, formatOfPhoto(name));
    await zip.add(path, 'photo', bytes);
    return path;
  }

  await addJson(
    MANIFEST_PATH,
    checkedManifest({format: BACKUP_FORMAT, savedAt, eventCount}),
  );
  for (const [index, eventId] of eventIds.entries()) {
    const records = checkedRecords(await store.readSnapshot(eventId));
    const names = imagesOf(records);
    const paths = new Map<string, string | null>();
    for (const name of names) {
      paths.set(name, await addPhoto(name));
      onProgress?.((index + paths.size / (names.length + 1)) / eventCount);
    }
    await addJson(eventPath(index), withImages(records, paths));
    onProgress?.((index + 1) / eventCount);
  }
  await zip.finish();
  return file;
}
