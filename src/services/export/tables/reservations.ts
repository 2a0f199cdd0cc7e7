import type {TFunction} from 'i18next';
import {found} from '../../../domain/errors';
import {linesDue} from '../../../domain/handOver';
import type {EventSnapshot} from '../../../types/booth';
import type {Line, PricedLine} from '../../../types/records';
import {indexById} from '../../../utils/collections';
import {momentCell, numberCell, textCell, yenCell} from '../cells';
import {tableOf, type Table} from '../table';

/** A reserved line's share of a bill, which may also hold extras. */
function shareOf({itemId, qty}: Line, bill: readonly PricedLine[]): number {
  return qty * (bill.find(line => line.itemId === itemId)?.unitPrice ?? 0);
}

/** A row for each reserved item. Rows of one reservation share a number. */
export function reservationsTable(
  {reservations, items, sales}: EventSnapshot,
  t: TFunction,
): Table {
  const words = t('exporting.columns', {returnObjects: true});
  const statuses = t('exporting.reservationStatus', {returnObjects: true});
  const yes = textCell(t('exporting.yes'));
  const catalog = indexById(items);
  const payments = new Map(
    sales
      .filter(sale => sale.reservationId && sale.status === 'completed')
      .map(sale => [sale.reservationId, sale.lines]),
  );
  const entries = reservations.flatMap((reservation, index) => {
    const waiting = reservation.status === 'waiting';
    const toPay = waiting ? linesDue(reservation, [], catalog) : [];
    return reservation.lines.map(line => ({
      ...reservation,
      ...line,
      number: index + 1,
      paid: shareOf(line, payments.get(reservation.id) ?? []),
      due: shareOf(line, toPay),
    }));
  });
  return tableOf(t('exporting.sheets.reservations'), entries, [
    [words.number, ({number}) => numberCell(number)],
    [words.customer, ({customerLabel}) => textCell(customerLabel)],
    [words.item, ({itemId}) => textCell(found(catalog.get(itemId)).name)],
    [words.qty, ({qty}) => numberCell(qty)],
    [words.status, ({status}) => textCell(statuses[status])],
    [words.prepaid, ({prepaid}) => (prepaid ? yes : null)],
    [words.paid, ({paid}) => yenCell(paid)],
    [words.due, ({due}) => yenCell(due)],
    [words.reservedAt, ({createdAt}) => momentCell(createdAt)],
    [words.handedOverAt, ({handedOverAt}) => momentCell(handedOverAt)],
    [words.note, ({note}) => textCell(note)],
  ]);
}
