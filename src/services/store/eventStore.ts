import {auditEvent} from '../../domain/audit';
import {found, refuse} from '../../domain/errors';
import {checkMenu, cleanEvent} from '../../domain/events';
import type {Booth, EventSnapshot} from '../../types/booth';
import type {EventStore} from '../RegisterStore';
import type {Access, Tables} from './Database';
import {catalogOf, itemIdsIn} from './movements';

async function readBooth(tables: Tables, eventId: string): Promise<Booth> {
  return {
    event: found(await tables.findEvent(eventId)),
    items: await tables.listItems(eventId),
    hotspots: await tables.listHotspots(eventId),
    hours: await tables.listHours(eventId),
  };
}

async function addEvent(
  tables: Tables,
  snapshot: EventSnapshot,
): Promise<void> {
  const {event, items, cashBox} = snapshot;
  const takenItems = await tables.findItems(items.map(item => item.id));
  if (takenItems.length > 0 || (await tables.findEvent(event.id))) {
    refuse({code: 'recordsDisagree'});
  }
  await tables.putEvent(event);
  await tables.putItems(items);
  await tables.replaceHotspots(event.id, snapshot.hotspots);
  await tables.addAdjustments(snapshot.adjustments);
  await tables.addReservations(snapshot.reservations);
  await tables.addSales(snapshot.sales);
  await tables.addToHours(event.id, snapshot.hours);
  if (cashBox.float) {
    await tables.putFloat(event.id, cashBox.float);
  }
  await tables.addCashMoves(event.id, cashBox.moves);
  await tables.addCashCounts(event.id, cashBox.counts);
}

export function createEventStore({read, write}: Access): EventStore {
  return {
    listEvents: () => read(tables => tables.listEvents()),

    saveEvent: draft =>
      write(async ({tables, now, announce}) => {
        const event = {
          menuImage: null,
          createdAt: now.instant,
          ...(await tables.findEvent(draft.id)),
          ...cleanEvent(draft),
        };
        await tables.putEvent(event);
        announce({eventId: event.id, event});
      }),

    deleteEvent: eventId =>
      write(async ({tables, announce}) => {
        const images = await tables.listImages(eventId);
        await tables.deleteEvent(eventId);
        announce({eventId, eventDeleted: true});
        return images;
      }),

    importEvents: events =>
      write(async ({tables, announce}) => {
        for (const records of events) {
          await addEvent(tables, auditEvent(records));
          announce({eventId: records.event.id});
        }
      }),

    readBooth: eventId => read(tables => readBooth(tables, eventId)),

    readSnapshot: eventId =>
      read(async tables => ({
        ...(await readBooth(tables, eventId)),
        adjustments: await tables.listEventAdjustments(eventId),
        reservations: await tables.listReservations(eventId),
        sales: (await tables.listSales(eventId)).reverse(),
        cashBox: await tables.readCashBox(eventId),
      })),

    saveMenu: (eventId, menuImage, hotspots) =>
      write(async ({tables, announce}) => {
        const event = {...found(await tables.findEvent(eventId)), menuImage};
        checkMenu(
          menuImage,
          hotspots,
          await catalogOf(tables, eventId, itemIdsIn(hotspots)),
        );
        await tables.putEvent(event);
        await tables.replaceHotspots(eventId, hotspots);
        announce({eventId, event, hotspots});
      }),

    listImagesInUse: () => read(tables => tables.listImages(null)),

    readOpenEventId: () => read(tables => tables.readOpenEventId()),

    saveOpenEventId: eventId =>
      write(({tables}) => tables.putOpenEventId(eventId)),
  };
}
