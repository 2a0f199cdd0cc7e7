import {refuse} from '../../domain/errors';
import {post, type Movement} from '../../domain/posting';
import type {Worksheet} from '../../domain/tallies';
import type {Catalog, Line, Reservation} from '../../types/records';
import {indexById} from '../../utils/collections';
import {newId} from '../../utils/newId';
import type {Tables, Transaction} from './Database';

/** Only the items that a write touches, so its cost does not grow with the booth. Another event's are refused. */
export async function catalogOf(
  tables: Tables,
  eventId: string,
  itemIds: readonly string[],
): Promise<Worksheet> {
  const items = await tables.findItems(itemIds);
  return items.every(item => item.eventId === eventId)
    ? indexById(items)
    : refuse({code: 'notFound'});
}

export function itemIdsIn(
  ...orders: (readonly Pick<Line, 'itemId'>[] | undefined)[]
): string[] {
  return orders.flatMap(lines => lines?.map(line => line.itemId) ?? []);
}

/** Only an edit builds new lines. A change of status carries the old ones along. */
function writeReservation(
  tables: Tables,
  reservation: Reservation,
  before: Reservation | null,
): Promise<void> {
  if (!before) {
    return tables.addReservations([reservation]);
  }
  return reservation.lines === before.lines
    ? tables.putReservationStatus(reservation)
    : tables.putReservation(reservation);
}

/** The one way that sales and reservations are written, so their running totals can't be forgotten. */
export async function saveMovement(
  {tables, now, announce}: Transaction,
  movement: Movement,
  catalog: Catalog,
): Promise<void> {
  const {
    eventId,
    voided,
    recorded,
    reservationBefore,
    reservation,
    items,
    hourDeltas,
    cashMove,
  } = post(movement, catalog);
  if (reservation) {
    await writeReservation(tables, reservation, reservationBefore);
  }
  if (voided) {
    await tables.markVoided(voided.id);
  }
  if (recorded) {
    await tables.addSales([recorded]);
  }
  if (cashMove && (await tables.findFloat(eventId))) {
    await tables.addCashMoves(eventId, [
      {...cashMove, id: newId(), at: now, throughBox: null},
    ]);
  }
  await tables.putTallies(items);
  await tables.addToHours(eventId, hourDeltas);
  announce({eventId, items, hourDeltas, reservation: reservation ?? undefined});
}
