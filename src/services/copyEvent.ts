import {copyOfBooth, type StockCarry} from '../domain/eventCopy';
import type {EventDraft} from '../types/records';
import {deviceClock} from '../utils/clock';
import {newId} from '../utils/newId';
import {addEvents} from './addEvents';
import type {DataServices} from './Services';

/** Saves a new event that starts with another one's items, photos and menu. */
export async function copyEvent(
  services: DataServices,
  sourceId: string,
  draft: EventDraft,
  carry: StockCarry,
): Promise<void> {
  const source = await services.store.readBooth(sourceId);
  const createdAt = deviceClock().instant;
  const copy = copyOfBooth(source, {...draft, createdAt}, carry, newId);
  await addEvents(services, [copy], name => services.images.copy(name));
}
