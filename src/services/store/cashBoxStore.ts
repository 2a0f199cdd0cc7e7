import {balanceOf, checkPiles} from '../../domain/cashBox';
import {found, refuse} from '../../domain/errors';
import {checkWhole} from '../../domain/input';
import {MAX_AMOUNT} from '../../domain/limits';
import {sumTotals} from '../../domain/totals';
import type {CashBox, CashFloat} from '../../types/cashBox';
import {newId} from '../../utils/newId';
import type {CashBoxStore} from '../RegisterStore';
import type {Access, Tables} from './Database';

async function revenueOf(tables: Tables, eventId: string): Promise<number> {
  return sumTotals(await tables.listHours(eventId)).revenue;
}

function floatOf(box: CashBox): CashFloat {
  return box.float ?? refuse({code: 'noFloat'});
}

export function createCashBoxStore({read, write}: Access): CashBoxStore {
  return {
    readCashBox: eventId => read(tables => tables.readCashBox(eventId)),

    startFloat: (eventId, amount) =>
      write(async ({tables, now, announce}) => {
        found(await tables.findEvent(eventId));
        const revenueBefore = await revenueOf(tables, eventId);
        await tables.putFloat(eventId, {
          amount: checkWhole(amount, MAX_AMOUNT),
          at: now,
          revenueBefore,
        });
        await tables.clearCashMoves(eventId);
        announce({eventId});
      }),

    correctFloat: (eventId, amount) =>
      write(async ({tables, announce}) => {
        const float = floatOf(await tables.readCashBox(eventId));
        await tables.putFloat(eventId, {
          ...float,
          amount: checkWhole(amount, MAX_AMOUNT),
        });
        announce({eventId});
      }),

    tickCashMove: (moveId, throughBox) =>
      write(async ({tables, announce}) =>
        announce({
          eventId: found(await tables.tickCashMove(moveId, throughBox)),
        }),
      ),

    saveCashCount: (eventId, piles) =>
      write(async ({tables, now, announce}) => {
        checkPiles(piles);
        const box = await tables.readCashBox(eventId);
        const float = floatOf(box);
        const {expected} = balanceOf(
          float,
          box.moves,
          await revenueOf(tables, eventId),
        );
        await tables.addCashCounts(eventId, [
          {id: newId(), at: now, float: float.amount, expected, piles},
        ]);
        announce({eventId});
      }),
  };
}
