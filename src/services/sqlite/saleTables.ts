import type {HourTotals, Sale, SaleStatus} from '../../types/records';
import type {SaleTables} from '../store/Database';
import type {Sql} from './sql';

type SaleRow = {
  id: string;
  event_id: string;
  at: number;
  utc_offset: number;
  total: number;
  received: number;
  change: number;
  status: SaleStatus;
  reservation_id: string | null;
};

const NO_LIMIT = -1;
const SEQ_OF_ID = '(SELECT seq FROM sales WHERE id = ?)';

const SALES = `
  SELECT sales.*, (
    SELECT json_group_array(
      json_object('itemId', item_id, 'itemName', item_name, 'unitPrice', unit_price, 'qty', qty) ORDER BY position
    ) FROM sale_lines WHERE sale_seq = sales.seq
  ) AS lines FROM sales`;

function toSale(row: SaleRow & {lines: string}): Sale {
  return {
    id: row.id,
    eventId: row.event_id,
    at: {instant: row.at, utcOffset: row.utc_offset},
    total: row.total,
    received: row.received,
    change: row.change,
    status: row.status,
    reservationId: row.reservation_id,
    lines: JSON.parse(row.lines),
  };
}

function toRow(sale: Sale): SaleRow {
  return {
    id: sale.id,
    event_id: sale.eventId,
    at: sale.at.instant,
    utc_offset: sale.at.utcOffset,
    total: sale.total,
    received: sale.received,
    change: sale.change,
    status: sale.status,
    reservation_id: sale.reservationId,
  };
}

export function saleTables(sql: Sql): SaleTables {
  async function salesWhere(
    condition: string,
    ...params: (string | number)[]
  ): Promise<Sale[]> {
    return (
      await sql.all<SaleRow & {lines: string}>(
        `${SALES} WHERE ${condition}`,
        ...params,
      )
    ).map(toSale);
  }

  return {
    findSale: async id => (await salesWhere('id = ?', id))[0] ?? null,

    findPayment: async reservationId =>
      (
        await salesWhere(
          "reservation_id = ? AND status = 'completed'",
          reservationId,
        )
      )[0] ?? null,

    listSales: (eventId, {limit, before} = {limit: NO_LIMIT}) =>
      before === undefined
        ? salesWhere('event_id = ? ORDER BY seq DESC LIMIT ?', eventId, limit)
        : salesWhere(
            `event_id = ? AND seq < ${SEQ_OF_ID} ORDER BY seq DESC LIMIT ?`,
            eventId,
            before,
            limit,
          ),

    async addSales(sales) {
      await sql.insert('sales', sales.map(toRow));
      await sql.insert(
        'sale_lines',
        sales.flatMap(sale =>
          sale.lines.map((line, position) => ({
            sale_seq: sale.id,
            position,
            item_id: line.itemId,
            item_name: line.itemName,
            unit_price: line.unitPrice,
            qty: line.qty,
          })),
        ),
        {lookups: {sale_seq: SEQ_OF_ID}},
      );
    },

    markVoided: id =>
      sql.run("UPDATE sales SET status = 'voided' WHERE id = ?", id),

    listHours: eventId =>
      sql.all<HourTotals>(
        `SELECT day, hour, revenue, units, sale_count AS saleCount
         FROM hour_totals WHERE event_id = ? AND sale_count > 0 ORDER BY day, hour`,
        eventId,
      ),

    addToHours: (eventId, deltas) =>
      sql.insert(
        'hour_totals',
        deltas.map(({day, hour, revenue, units, saleCount}) => ({
          event_id: eventId,
          day,
          hour,
          revenue,
          units,
          sale_count: saleCount,
        })),
        {
          onConflict: `ON CONFLICT DO UPDATE SET revenue = revenue + excluded.revenue,
           units = units + excluded.units, sale_count = sale_count + excluded.sale_count`,
        },
      ),

    async findCart(eventId) {
      const [row] = await sql.all<{id: string; lines: string}>(
        'SELECT id, lines FROM carts WHERE event_id = ?',
        eventId,
      );
      return row ? {id: row.id, eventId, lines: JSON.parse(row.lines)} : null;
    },

    putCart: ({id, eventId, lines}) =>
      sql.upsert('carts', 'event_id', [
        {event_id: eventId, id, lines: JSON.stringify(lines)},
      ]),
  };
}
