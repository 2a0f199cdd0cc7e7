import {found} from '../../domain/errors';
import {planHandOver, planUndoHandOver} from '../../domain/handOver';
import {planCancellation, planReservation} from '../../domain/reservations';
import {newId} from '../../utils/newId';
import type {ReservationStore} from '../RegisterStore';
import type {Access} from './Database';
import {catalogOf, itemIdsIn, saveMovement} from './movements';

export function createReservationStore({
  read,
  write,
}: Access): ReservationStore {
  return {
    listReservations: eventId =>
      read(tables => tables.listReservations(eventId)),

    findPayment: reservationId =>
      read(tables => tables.findPayment(reservationId)),

    saveReservation: (draft, settled = 0) =>
      write(async transaction => {
        const {tables, now} = transaction;
        const reservation = await tables.findReservation(draft.id);
        const payment = reservation?.prepaid
          ? await tables.findPayment(draft.id)
          : null;
        const catalog = await catalogOf(
          tables,
          draft.eventId,
          itemIdsIn(draft.lines, reservation?.lines),
        );
        const movement = planReservation(
          draft,
          settled,
          {reservation, payment},
          catalog,
          {now, saleId: newId()},
        );
        await saveMovement(transaction, movement, catalog);
      }),

    cancelReservation: (id, refunded = 0) =>
      write(async transaction => {
        const {tables} = transaction;
        const reservation = found(await tables.findReservation(id));
        const movement = planCancellation(
          reservation,
          await tables.findPayment(id),
          refunded,
        );
        await saveMovement(
          transaction,
          movement,
          await catalogOf(
            tables,
            reservation.eventId,
            itemIdsIn(reservation.lines),
          ),
        );
      }),

    handOver: (id, order) =>
      write(async transaction => {
        const {tables, now} = transaction;
        const reservation = found(await tables.findReservation(id));
        const catalog = await catalogOf(
          tables,
          reservation.eventId,
          itemIdsIn(reservation.lines, order.extras),
        );
        const movement = planHandOver(reservation, order, catalog, now);
        await saveMovement(transaction, movement, catalog);
        return movement.recorded;
      }),

    undoHandOver: (id, saleId) =>
      write(async transaction => {
        const {tables} = transaction;
        const reservation = found(await tables.findReservation(id));
        const sale =
          saleId === null ? null : found(await tables.findSale(saleId));
        const catalog = await catalogOf(
          tables,
          reservation.eventId,
          itemIdsIn(reservation.lines, sale?.lines),
        );
        await saveMovement(
          transaction,
          planUndoHandOver(reservation, sale),
          catalog,
        );
      }),
  };
}
