import type {Reservation, ReservationStatus} from '../../types/records';
import type {ReservationTables} from '../store/Database';
import {lineTable} from './lineTable';
import type {Sql} from './sql';

type StatusColumns = {
  prepaid: number;
  status: ReservationStatus;
  handed_over_at: number | null;
  handed_over_offset: number | null;
};

type ReservationRow = StatusColumns & {
  id: string;
  event_id: string;
  customer_label: string;
  note: string | null;
  created_at: number;
  created_offset: number;
};

const LINES = lineTable('reservation_lines', 'reservation_id');
const RESERVATIONS = `SELECT reservations.*, ${LINES.jsonFor('reservations.id')} AS lines FROM reservations`;

function toReservation(row: ReservationRow & {lines: string}): Reservation {
  return {
    id: row.id,
    eventId: row.event_id,
    customerLabel: row.customer_label,
    note: row.note,
    prepaid: row.prepaid === 1,
    status: row.status,
    createdAt: {instant: row.created_at, utcOffset: row.created_offset},
    handedOverAt:
      row.handed_over_at === null
        ? null
        : {
            instant: row.handed_over_at,
            utcOffset: Number(row.handed_over_offset),
          },
    lines: JSON.parse(row.lines),
  };
}

function toStatusColumns(reservation: Reservation): StatusColumns {
  return {
    prepaid: Number(reservation.prepaid),
    status: reservation.status,
    handed_over_at: reservation.handedOverAt?.instant ?? null,
    handed_over_offset: reservation.handedOverAt?.utcOffset ?? null,
  };
}

function toRow(reservation: Reservation): ReservationRow {
  return {
    id: reservation.id,
    event_id: reservation.eventId,
    customer_label: reservation.customerLabel,
    note: reservation.note,
    created_at: reservation.createdAt.instant,
    created_offset: reservation.createdAt.utcOffset,
    ...toStatusColumns(reservation),
  };
}

export function reservationTables(sql: Sql): ReservationTables {
  async function reservationsWhere(
    condition: string,
    id: string,
  ): Promise<Reservation[]> {
    return (
      await sql.all<ReservationRow & {lines: string}>(
        `${RESERVATIONS} WHERE ${condition}`,
        id,
      )
    ).map(toReservation);
  }

  return {
    findReservation: async id =>
      (await reservationsWhere('id = ?', id))[0] ?? null,

    listReservations: eventId =>
      reservationsWhere('event_id = ? ORDER BY seq', eventId),

    async addReservations(reservations) {
      await sql.insert('reservations', reservations.map(toRow));
      await LINES.add(sql, reservations);
    },

    async putReservation(reservation) {
      await sql.upsert('reservations', 'id', [toRow(reservation)]);
      await LINES.replace(sql, [reservation]);
    },

    putReservationStatus: reservation =>
      sql.update('reservations', [
        [reservation.id, toStatusColumns(reservation)],
      ]),
  };
}
