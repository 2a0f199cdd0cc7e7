// The independent side of every comparison. Nothing here may call src/domain or read a running total.
import type {SqlConnection} from '../../../src/services/sqlite/SqlConnection';
import type {Line, PricedLine} from '../../../src/types/records';

export interface BookedItem {
  id: string;
  price: number;
  stock: number;
  hidden: number;
  parts: Line[];
}

export interface BookedSale {
  /** Milliseconds since 1970 by the clock on the wall. */
  wallTime: number;
  received: number;
  status: string;
  reservationId: string | null;
  lines: PricedLine[];
}

export interface BookedReservation {
  id: string;
  prepaid: number;
  status: string;
  lines: Line[];
}

export interface Books {
  items: BookedItem[];
  adjustments: {itemId: string; delta: number}[];
  reservations: BookedReservation[];
  sales: BookedSale[];
}

export const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

export const amountOf = (lines: readonly PricedLine[]) =>
  sum(lines.map(line => line.qty * line.unitPrice));

export async function readBooks(connection: SqlConnection): Promise<Books> {
  /** Each row of `children` joins the row of `parents` that has the same `key`. */
  async function nest<T>(parents: string, field: string, children: string) {
    const lists = new Map<unknown, unknown[]>();
    for (const {key, ...child} of await connection.execute(children)) {
      lists.set(key, [...(lists.get(key) ?? []), child]);
    }
    return (await connection.execute(parents)).map(
      ({key, ...parent}) =>
        Object.assign(parent, {[field]: lists.get(key) ?? []}) as T,
    );
  }
  return {
    items: await nest(
      'SELECT id AS key, id, price, initial_stock AS stock, hidden FROM items ORDER BY sort_order',
      'parts',
      'SELECT set_id AS key, item_id AS itemId, qty FROM set_parts ORDER BY position',
    ),
    adjustments: (await connection.execute(
      'SELECT item_id AS itemId, delta FROM stock_adjustments ORDER BY seq',
    )) as Books['adjustments'],
    reservations: await nest(
      'SELECT id AS key, id, prepaid, status FROM reservations ORDER BY seq',
      'lines',
      'SELECT reservation_id AS key, item_id AS itemId, qty FROM reservation_lines ORDER BY position',
    ),
    sales: await nest(
      `SELECT seq AS key, at + utc_offset * 60000 AS wallTime, received, status, reservation_id AS reservationId
       FROM sales ORDER BY seq`,
      'lines',
      'SELECT sale_seq AS key, item_id AS itemId, qty, unit_price AS unitPrice FROM sale_lines ORDER BY sale_seq, position',
    ),
  };
}

const completed = (books: Books) =>
  books.sales.filter(sale => sale.status === 'completed');

/** Every item's figures, by id, in the operator's order. */
export function recountStock(books: Books) {
  /** Copies by item id, those inside sets included. */
  function copiesOn(orders: {lines: Line[]}[]) {
    const copies = Object.fromEntries(books.items.map(item => [item.id, 0]));
    for (const {itemId, qty} of orders.flatMap(order => order.lines)) {
      copies[itemId]! += qty;
      for (const part of books.items.find(item => item.id === itemId)!.parts) {
        copies[part.itemId]! += qty * part.qty;
      }
    }
    return copies;
  }
  const waiting = books.reservations.filter(({status}) => status === 'waiting');
  const soldLines = completed(books).flatMap(sale => sale.lines);
  const sold = copiesOn(completed(books));
  const unpaid = copiesOn(waiting.filter(({prepaid}) => !prepaid));
  const paid = copiesOn(waiting.filter(({prepaid}) => prepaid));

  const figures = Object.fromEntries(
    books.items.map(({id, stock}) => {
      const deltas = books.adjustments.filter(({itemId}) => itemId === id);
      const own = soldLines.filter(({itemId}) => itemId === id);
      const left = stock + sum(deltas.map(({delta}) => delta)) - sold[id]!;
      return [
        id,
        {
          sold: sold[id]!,
          soldAlone: sum(own.map(({qty}) => qty)),
          revenue: amountOf(own),
          reserved: unpaid[id]! + paid[id]!,
          left,
          available: left - unpaid[id]!,
          inHand: left + paid[id]!,
        },
      ];
    }),
  );
  for (const {id, parts} of books.items.filter(item => item.parts.length > 0)) {
    for (const figure of ['left', 'available', 'inHand'] as const) {
      figures[id]![figure] = Math.min(
        ...parts.map(part =>
          Math.floor(figures[part.itemId]![figure] / part.qty),
        ),
      );
    }
  }
  return figures;
}

export function recountHours(books: Books) {
  const HOUR = 3_600_000;
  const hourOf = (sale: BookedSale) => Math.floor(sale.wallTime / HOUR);
  const sales = completed(books);
  return [...new Set(sales.map(hourOf))]
    .sort((a, b) => a - b)
    .map(hour => {
      const within = sales.filter(sale => hourOf(sale) === hour);
      const lines = within.flatMap(sale => sale.lines);
      return {
        day: new Date(hour * HOUR).toISOString().slice(0, 10),
        hour: hour % 24,
        revenue: amountOf(lines),
        units: sum(lines.map(({qty}) => qty)),
        saleCount: within.length,
      };
    });
}
