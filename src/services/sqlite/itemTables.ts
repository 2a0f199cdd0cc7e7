import type {Category, Item, StockAdjustment, Tally} from '../../types/records';
import {chunk} from '../../utils/collections';
import type {ItemTables} from '../store/Database';
import {lineTable} from './lineTable';
import {placeholders, ROWS_PER_STATEMENT, type Sql} from './sql';

type TallyColumns = {
  adjusted: number;
  sold_alone: number;
  sold_in_sets: number;
  revenue: number;
  reserved_unpaid: number;
  reserved_paid: number;
};

type ItemRow = TallyColumns & {
  id: string;
  event_id: string;
  name: string;
  price: number;
  initial_stock: number;
  image: string | null;
  category: Category | null;
  sort_order: number;
  hidden: number;
  adult_only: number;
  owner: string | null;
};

type AdjustmentRow = {
  id: string;
  item_id: string;
  delta: number;
  reason: string;
  at: number;
  utc_offset: number;
};

const PARTS = lineTable('set_parts', 'set_id');
const ITEMS = `SELECT items.*, ${PARTS.jsonFor('items.id')} AS parts FROM items`;

function toItem(row: ItemRow & {parts: string}): Item {
  return {
    id: row.id,
    eventId: row.event_id,
    name: row.name,
    price: row.price,
    initialStock: row.initial_stock,
    image: row.image,
    category: row.category,
    sortOrder: row.sort_order,
    hidden: row.hidden === 1,
    adultOnly: row.adult_only === 1,
    owner: row.owner,
    parts: JSON.parse(row.parts),
    tally: {
      adjusted: row.adjusted,
      soldAlone: row.sold_alone,
      soldInSets: row.sold_in_sets,
      revenue: row.revenue,
      reservedUnpaid: row.reserved_unpaid,
      reservedPaid: row.reserved_paid,
    },
  };
}

function toTallyColumns(tally: Tally): TallyColumns {
  return {
    adjusted: tally.adjusted,
    sold_alone: tally.soldAlone,
    sold_in_sets: tally.soldInSets,
    revenue: tally.revenue,
    reserved_unpaid: tally.reservedUnpaid,
    reserved_paid: tally.reservedPaid,
  };
}

function toRow(item: Item): ItemRow {
  return {
    id: item.id,
    event_id: item.eventId,
    name: item.name,
    price: item.price,
    initial_stock: item.initialStock,
    image: item.image,
    category: item.category,
    sort_order: item.sortOrder,
    hidden: Number(item.hidden),
    adult_only: Number(item.adultOnly),
    owner: item.owner,
    ...toTallyColumns(item.tally),
  };
}

function toAdjustment({
  id,
  item_id: itemId,
  delta,
  reason,
  at,
  utc_offset: utcOffset,
}: AdjustmentRow): StockAdjustment {
  return {id, itemId, delta, reason, at: {instant: at, utcOffset}};
}

function toAdjustmentRow({
  id,
  itemId,
  delta,
  reason,
  at,
}: StockAdjustment): AdjustmentRow {
  return {
    id,
    item_id: itemId,
    delta,
    reason,
    at: at.instant,
    utc_offset: at.utcOffset,
  };
}

export function itemTables(sql: Sql): ItemTables {
  async function itemsWhere(
    condition: string,
    ...params: (string | number)[]
  ): Promise<Item[]> {
    return (
      await sql.all<ItemRow & {parts: string}>(
        `${ITEMS} WHERE ${condition}`,
        ...params,
      )
    ).map(toItem);
  }

  async function adjustmentsWhere(
    condition: string,
    id: string,
  ): Promise<StockAdjustment[]> {
    return (
      await sql.all<AdjustmentRow>(
        `SELECT * FROM stock_adjustments WHERE ${condition} ORDER BY seq`,
        id,
      )
    ).map(toAdjustment);
  }

  async function findItems(ids: readonly string[]): Promise<Item[]> {
    const wanted = new Set(ids);
    const items: Item[] = [];
    for (const batch of chunk([...wanted], ROWS_PER_STATEMENT)) {
      items.push(
        ...(await itemsWhere(`id IN ${placeholders(batch.length)}`, ...batch)),
      );
    }
    const partIds = items
      .flatMap(item => item.parts.map(part => part.itemId))
      .filter(id => !wanted.has(id));
    return partIds.length > 0
      ? [...items, ...(await findItems(partIds))]
      : items;
  }

  return {
    findItems,

    listItems: eventId =>
      itemsWhere('event_id = ? ORDER BY sort_order', eventId),

    listItemSpan: (eventId, first, last) =>
      itemsWhere(
        'event_id = ? AND sort_order BETWEEN ? AND ? ORDER BY sort_order',
        eventId,
        first,
        last,
      ),

    async nextSortOrder(eventId) {
      const [row] = await sql.all<{last: number | null}>(
        'SELECT max(sort_order) AS last FROM items WHERE event_id = ?',
        eventId,
      );
      return (row?.last ?? -1) + 1;
    },

    async putItems(items) {
      await sql.upsert('items', 'id', items.map(toRow));
      await PARTS.replace(
        sql,
        items.map(({id, parts}) => ({id, lines: parts})),
      );
    },

    putTallies: items =>
      sql.update(
        'items',
        items.map(item => [item.id, toTallyColumns(item.tally)]),
      ),

    putSortOrders: items =>
      sql.update(
        'items',
        items.map(item => [item.id, {sort_order: item.sortOrder}]),
      ),

    deleteItem: id => sql.run('DELETE FROM items WHERE id = ?', id),

    async hasHistory(itemId) {
      const uses = await sql.all(
        'SELECT 1 FROM sale_lines WHERE item_id = ? UNION ALL SELECT 1 FROM reservation_lines WHERE item_id = ? LIMIT 1',
        itemId,
        itemId,
      );
      return uses.length > 0;
    },

    listItemAdjustments: itemId => adjustmentsWhere('item_id = ?', itemId),

    listEventAdjustments: eventId =>
      adjustmentsWhere(
        'item_id IN (SELECT id FROM items WHERE event_id = ?)',
        eventId,
      ),

    addAdjustments: adjustments =>
      sql.insert('stock_adjustments', adjustments.map(toAdjustmentRow)),
  };
}
