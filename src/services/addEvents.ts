import {imagesOf, withImages} from '../domain/eventCopy';
import type {EventRecords} from '../types/booth';
import {releaseImages} from './releaseImages';
import type {DataServices} from './Services';

/**
 * Adds events that each own their image files, or nothing at all.
 * `saveImage` makes a new file for a name in the records, and resolves with null if there is no such image.
 */
export async function addEvents(
  services: DataServices,
  events: readonly EventRecords[],
  saveImage: (name: string) => Promise<string | null>,
): Promise<void> {
  const saved: (string | null)[] = [];
  try {
    const ready: EventRecords[] = [];
    for (const records of events) {
      const newNames = new Map<string, string | null>();
      for (const name of imagesOf(records)) {
        const newName = await saveImage(name);
        saved.push(newName);
        newNames.set(name, newName);
      }
      ready.push(withImages(records, newNames));
    }
    await services.store.importEvents(ready);
  } catch (error) {
    await releaseImages(services, saved);
    throw error;
  }
}
