import {found} from '../../domain/errors';
import {checkRepeat, planSale, planVoid} from '../../domain/sales';
import type {Cart, Sale} from '../../types/records';
import {newId} from '../../utils/newId';
import type {SaleStore} from '../RegisterStore';
import type {Access, Transaction} from './Database';
import {catalogOf, itemIdsIn, saveMovement} from './movements';

async function sell(
  transaction: Transaction,
  cart: Cart,
  received: number,
): Promise<Sale> {
  const {tables, now} = transaction;
  const catalog = await catalogOf(tables, cart.eventId, itemIdsIn(cart.lines));
  const movement = planSale(cart, received, catalog, now);
  await saveMovement(transaction, movement, catalog);
  return found(movement.recorded);
}

export function createSaleStore({read, write}: Access): SaleStore {
  return {
    async createSale(cart, received) {
      try {
        return await write(transaction => sell(transaction, cart, received));
      } catch (error) {
        // A repeat always fails, on its taken id if on nothing else, so a first attempt need not look for one.
        const earlier = await read(tables => tables.findSale(cart.id));
        if (!earlier) {
          throw error;
        }
        checkRepeat(earlier, cart);
        return earlier;
      }
    },

    voidSale: (id, cause = 'refunded') =>
      write(async transaction => {
        const {tables} = transaction;
        const sale = found(await tables.findSale(id));
        const linked =
          sale.reservationId === null
            ? null
            : await tables.findReservation(sale.reservationId);
        const movement = planVoid(sale, linked, cause, newId());
        await saveMovement(
          transaction,
          movement,
          await catalogOf(tables, sale.eventId, itemIdsIn(sale.lines)),
        );
      }),

    findSale: id => read(tables => tables.findSale(id)),

    listSales: (eventId, page) =>
      read(tables => tables.listSales(eventId, page)),

    readCart: eventId =>
      read(async tables => {
        const cart = await tables.findCart(eventId);
        return cart && !(await tables.findSale(cart.id)) ? cart : null;
      }),

    saveCart: cart => write(({tables}) => tables.putCart(cart)),
  };
}
