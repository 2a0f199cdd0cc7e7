import type {DataServices} from './Services';

/** Removes those of the files that no record uses. It never fails: the next start sweeps up what is left. */
export async function releaseImages(
  {store, images}: DataServices,
  names: readonly (string | null)[],
): Promise<void> {
  const candidates = names.filter(name => name !== null);
  if (candidates.length === 0) {
    return;
  }
  const inUse = new Set(await store.listImagesInUse().catch(() => candidates));
  await Promise.allSettled(
    candidates
      .filter(name => !inUse.has(name))
      .map(name => images.remove(name)),
  );
}

/** Clears files that a kill left without a row. Only safe at start, before any form holds a new photo. */
export async function sweepImages(services: DataServices): Promise<void> {
  await releaseImages(services, await services.images.list().catch(() => []));
}
