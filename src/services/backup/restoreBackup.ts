import {nameOfCopy} from '../../domain/copyName';
import {imagesOf, withIds} from '../../domain/eventCopy';
import type {OnProgress} from '../../utils/batches';
import {sumOf} from '../../utils/collections';
import {newId} from '../../utils/newId';
import {addEvents} from '../addEvents';
import {formatOfPhoto} from '../ImageStore';
import type {RegisterStore} from '../RegisterStore';
import type {DataServices} from '../Services';
import type {Backup} from './readBackup';

/** Hands each id back the first time, unless it is taken, and a new one otherwise. */
function keepingFree(takenIds: readonly string[]): (id: string) => string {
  const taken = new Set(takenIds);
  return wanted => {
    const id = taken.has(wanted) ? newId() : wanted;
    taken.add(id);
    return id;
  };
}

async function listSaleIds(
  store: RegisterStore,
  eventIds: readonly string[],
): Promise<string[]> {
  const ids: string[][] = [];
  for (const eventId of eventIds) {
    ids.push((await store.listSales(eventId)).map(sale => sale.id));
  }
  return ids.flat();
}

/**
 * Adds every event in the backup, or none, and overwrites nothing. Where they are free, two kinds of id are kept:
 * an event's, by which a later restore knows it, and a sale's, which exports print. All others are new.
 * `copyMark` ends the name of an event that is already here.
 */
export async function restoreBackup(
  services: DataServices,
  backup: Backup,
  copyMark: string,
  onProgress?: OnProgress,
): Promise<void> {
  const {store, images} = services;
  const idsHere = (await store.listEvents()).map(event => event.id);
  const eventIdFor = keepingFree(idsHere);
  const saleIdFor = keepingFree(await listSaleIds(store, idsHere));
  const events = backup.events.map(({event, ...records}) => {
    const id = eventIdFor(event.id);
    const name =
      id === event.id ? event.name : nameOfCopy(event.name, copyMark);
    return withIds({...records, event: {...event, name}}, id, newId, saleIdFor);
  });

  const steps = sumOf(events, records => imagesOf(records).length) + 1;
  let done = 0;
  await addEvents(services, events, async name => {
    const saved = await images.saveBytes(
      await backup.readPhoto(name),
      formatOfPhoto(name),
    );
    onProgress?.(++done / steps);
    return saved;
  });
  onProgress?.(1);
}
