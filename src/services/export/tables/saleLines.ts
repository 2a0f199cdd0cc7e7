import type {TFunction} from 'i18next';
import {found} from '../../../domain/errors';
import {revenueOfLine} from '../../../domain/salesReport';
import type {EventSnapshot} from '../../../types/booth';
import {indexById} from '../../../utils/collections';
import {momentCell, numberCell, textCell, yenCell} from '../cells';
import {tableOf, type Table} from '../table';

/** The CSV's rows and columns, then the owner and the reservation's customer. */
export function saleLinesTable(
  {sales, items, reservations}: EventSnapshot,
  t: TFunction,
): Table {
  const words = t('exporting.columns', {returnObjects: true});
  const statuses = t('exporting.saleStatus', {returnObjects: true});
  const catalog = indexById(items);
  const customers = new Map<string | null, string>(
    reservations.map(({id, customerLabel}) => [id, customerLabel]),
  );
  const entries = sales.flatMap(sale => sale.lines.map(line => ({sale, line})));
  return tableOf(t('exporting.sheets.saleLines'), entries, [
    [words.dateTime, ({sale}) => momentCell(sale.at)],
    [words.saleId, ({sale}) => textCell(sale.id)],
    [words.item, ({line}) => textCell(line.itemName)],
    [words.unitPrice, ({line}) => yenCell(line.unitPrice)],
    [words.qty, ({line}) => numberCell(line.qty)],
    [words.lineTotal, ({sale, line}) => yenCell(revenueOfLine(sale, line))],
    [words.status, ({sale}) => textCell(statuses[sale.status])],
    items.some(item => item.owner !== null) && [
      words.owner,
      ({line}) => textCell(found(catalog.get(line.itemId)).owner),
    ],
    sales.some(sale => sale.reservationId !== null) && [
      words.reservedBy,
      ({sale}) => textCell(customers.get(sale.reservationId) ?? null),
    ],
  ]);
}
