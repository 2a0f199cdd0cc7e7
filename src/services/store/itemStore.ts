import {found} from '../../domain/errors';
import {
  checkDeletable,
  cleanAdjustment,
  cleanItem,
  deltaForCount,
  editedItem,
  movedWithin,
  newItem,
} from '../../domain/items';
import {checkStock, isSet} from '../../domain/stock';
import {withTally} from '../../domain/tallies';
import type {Item} from '../../types/records';
import {indexById} from '../../utils/collections';
import {newId} from '../../utils/newId';
import type {ItemStore} from '../RegisterStore';
import type {Access, Tables, Transaction} from './Database';
import {catalogOf, itemIdsIn} from './movements';

async function itemById(tables: Tables, id: string): Promise<Item> {
  return found((await tables.findItems([id])).find(item => item.id === id));
}

async function adjust(
  {tables, now, announce}: Transaction,
  item: Item,
  delta: number,
  reason: string,
): Promise<void> {
  const adjustment = cleanAdjustment(
    {id: newId(), itemId: item.id, delta, reason, at: now},
    item,
  );
  const adjusted = withTally(item, 'adjusted', delta);
  checkStock(adjusted);
  await tables.addAdjustments([adjustment]);
  await tables.putTallies([adjusted]);
  announce({eventId: item.eventId, items: [adjusted]});
}

export function createItemStore({read, write}: Access): ItemStore {
  return {
    saveItems: (eventId, drafts) =>
      write(async ({tables, announce}) => {
        found(await tables.findEvent(eventId));
        const catalog = await catalogOf(
          tables,
          eventId,
          drafts.flatMap(draft => [draft.id, ...itemIdsIn(draft.parts)]),
        );
        let sortOrder = await tables.nextSortOrder(eventId);
        const items: Item[] = [];
        for (const typed of drafts) {
          const draft = cleanItem(typed, catalog);
          const before = catalog.get(draft.id);
          const item = before
            ? editedItem(
                before,
                draft,
                isSet(before) && (await tables.hasHistory(before.id)),
              )
            : newItem(draft, eventId, sortOrder++);
          // A later draft may be a set that holds this one.
          catalog.set(item.id, item);
          items.push(item);
        }
        await tables.putItems(items);
        announce({eventId, items});
      }),

    moveItem: (id, targetId) =>
      write(async ({tables, announce}) => {
        const {eventId, sortOrder: from} = await itemById(tables, id);
        const targets = await catalogOf(tables, eventId, [targetId]);
        const {sortOrder: to} = found(targets.get(targetId));
        const items = movedWithin(
          await tables.listItemSpan(
            eventId,
            Math.min(from, to),
            Math.max(from, to),
          ),
          id,
        );
        await tables.putSortOrders(items);
        announce({eventId, items});
      }),

    setItemHidden: (id, hidden) =>
      write(async ({tables, announce}) => {
        const item = {...(await itemById(tables, id)), hidden};
        await tables.putItems([item]);
        announce({eventId: item.eventId, items: [item]});
      }),

    hasHistory: itemId => read(tables => tables.hasHistory(itemId)),

    deleteItem: id =>
      write(async ({tables, announce}) => {
        const item = await itemById(tables, id);
        const {eventId} = item;
        checkDeletable(
          item,
          await tables.hasHistory(id),
          await tables.listItems(eventId),
        );
        await tables.deleteItem(id);
        announce({
          eventId,
          removedItemId: id,
          hotspots: await tables.listHotspots(eventId),
        });
      }),

    adjustStock: (itemId, delta, reason) =>
      write(async transaction =>
        adjust(
          transaction,
          await itemById(transaction.tables, itemId),
          delta,
          reason,
        ),
      ),

    countStock: (itemId, counted, reason) =>
      write(async transaction => {
        const catalog = indexById(await transaction.tables.findItems([itemId]));
        const item = found(catalog.get(itemId));
        const delta = deltaForCount(item, counted, catalog);
        if (delta !== 0) {
          await adjust(transaction, item, delta, reason);
        }
        return delta;
      }),

    listAdjustments: itemId =>
      read(tables => tables.listItemAdjustments(itemId)),
  };
}
