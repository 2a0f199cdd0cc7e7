import type {CashCount, CashFloat, CashMove} from '../../types/cashBox';
import type {Moment} from '../../types/records';
import type {CashTables} from '../store/Database';
import type {Sql} from './sql';

type Dated = {event_id: string; at: number; utc_offset: number};
type FloatRow = Dated & {amount: number; revenue_before: number};
type MoveRow = Dated & {
  id: string;
  amount: number;
  reservation_id: string | null;
  through_box: number | null;
};
type CountRow = Dated & {
  id: string;
  float_amount: number;
  expected: number;
  piles: string;
};

function dated(eventId: string, at: Moment): Dated {
  return {event_id: eventId, at: at.instant, utc_offset: at.utcOffset};
}

function momentOf(row: Dated): Moment {
  return {instant: row.at, utcOffset: row.utc_offset};
}

function toFloat(row: FloatRow): CashFloat {
  return {
    amount: row.amount,
    at: momentOf(row),
    revenueBefore: row.revenue_before,
  };
}

function toMove(row: MoveRow): CashMove {
  return {
    id: row.id,
    at: momentOf(row),
    amount: row.amount,
    reservationId: row.reservation_id,
    throughBox: row.through_box === null ? null : row.through_box === 1,
  };
}

function toCount(row: CountRow): CashCount {
  return {
    id: row.id,
    at: momentOf(row),
    float: row.float_amount,
    expected: row.expected,
    piles: JSON.parse(row.piles),
  };
}

export function cashTables(sql: Sql): CashTables {
  async function findFloat(eventId: string): Promise<CashFloat | null> {
    const [row] = await sql.all<FloatRow>(
      'SELECT * FROM cash_floats WHERE event_id = ?',
      eventId,
    );
    return row ? toFloat(row) : null;
  }

  return {
    findFloat,

    async readCashBox(eventId) {
      const moves = await sql.all<MoveRow>(
        'SELECT * FROM cash_moves WHERE event_id = ? ORDER BY seq',
        eventId,
      );
      const counts = await sql.all<CountRow>(
        'SELECT * FROM cash_counts WHERE event_id = ? ORDER BY seq',
        eventId,
      );
      return {
        float: await findFloat(eventId),
        moves: moves.map(toMove),
        counts: counts.map(toCount),
      };
    },

    putFloat: (eventId, {amount, at, revenueBefore}) =>
      sql.upsert('cash_floats', 'event_id', [
        {...dated(eventId, at), amount, revenue_before: revenueBefore},
      ]),

    addCashMoves: (eventId, moves) =>
      sql.insert(
        'cash_moves',
        moves.map(({id, at, amount, reservationId, throughBox}): MoveRow => ({
          ...dated(eventId, at),
          id,
          amount,
          reservation_id: reservationId,
          through_box: throughBox === null ? null : Number(throughBox),
        })),
      ),

    clearCashMoves: eventId =>
      sql.run('DELETE FROM cash_moves WHERE event_id = ?', eventId),

    async tickCashMove(moveId, throughBox) {
      await sql.run(
        'UPDATE cash_moves SET through_box = ? WHERE id = ?',
        Number(throughBox),
        moveId,
      );
      const [row] = await sql.all<MoveRow>(
        'SELECT * FROM cash_moves WHERE id = ?',
        moveId,
      );
      return row?.event_id ?? null;
    },

    addCashCounts: (eventId, counts) =>
      sql.insert(
        'cash_counts',
        counts.map(({id, at, float, expected, piles}): CountRow => ({
          ...dated(eventId, at),
          id,
          float_amount: float,
          expected,
          piles: JSON.stringify(piles),
        })),
      ),
  };
}
