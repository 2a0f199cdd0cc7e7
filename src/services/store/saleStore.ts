import {found} from '../../domain/errors';
import {checkRepeat, planSale, planVoid} from '../../domain/sales';
import {newId} from '../../utils/newId';
import type {SaleStore} from '../RegisterStore';
import type {Access} from './Database';
import {catalogOf, itemIdsIn, saveMovement} from './movements';

export function createSaleStore({read, write}: Access): SaleStore {
  return {
    createSale: (cart, received) =>
      write(async transaction => {
        const {tables, now} = transaction;
        const earlier = await tables.findSale(cart.id);
        if (earlier) {
          checkRepeat(earlier, cart);
          return earlier;
        }
        const catalog = await catalogOf(
          tables,
          cart.eventId,
          itemIdsIn(cart.lines),
        );
        const movement = planSale(cart, received, catalog, now);
        await saveMovement(transaction, movement, catalog);
        return found(movement.recorded);
      }),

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
