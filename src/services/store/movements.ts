import {post, type Movement} from '../../domain/posting';
import type {Worksheet} from '../../domain/tallies';
import type {Catalog, Line} from '../../types/records';
import {indexById} from '../../utils/collections';
import {newId} from '../../utils/newId';
import type {Tables, Transaction} from './Database';

/** Only the items that a write touches, so its cost does not grow with the booth. Another event's are left out. */
export async function catalogOf(
  tables: Tables,
  eventId: string,
  itemIds: readonly string[],
): Promise<Worksheet> {
  const items = await tables.findItems(itemIds);
  return indexById(items.filter(item => item.eventId === eventId));
}

export function itemIdsIn(
  ...orders: (readonly Pick<Line, 'itemId'>[] | undefined)[]
): string[] {
  return orders.flatMap(lines => lines?.map(line => line.itemId) ?? []);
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
    const wasEdited = reservation.lines !== reservationBefore?.lines;
    await (wasEdited
      ? tables.putReservations([reservation])
      : tables.putReservationStatus(reservation));
  }
  if (voided) {
    await tables.markVoided(voided.id);
  }
  if (recorded) {
    await tables.addSales([recorded]);
  }
  if (cashMove) {
    await tables.addCashMoves(eventId, [
      {...cashMove, id: newId(), at: now, throughBox: null},
    ]);
  }
  await tables.putTallies(items);
  await tables.addToHours(eventId, hourDeltas);
  announce({eventId, items, hourDeltas, reservation: reservation ?? undefined});
}
