import type {TFunction} from 'i18next';
import {found} from '../../../domain/errors';
import {soldOutTimes} from '../../../domain/soldOut';
import {isSet, ledgerOf} from '../../../domain/stock';
import type {EventSnapshot} from '../../../types/booth';
import type {Item} from '../../../types/records';
import {indexById} from '../../../utils/collections';
import {momentCell, numberCell, textCell, yenCell} from '../cells';
import {tableOf, type Table} from '../table';

/** The whole stock ledger, under each item's current name. */
export function itemsTable(snapshot: EventSnapshot, t: TFunction): Table {
  const words = t('exporting.columns', {returnObjects: true});
  const {items} = snapshot;
  const catalog = indexById(items);
  const soldOutAt = soldOutTimes(snapshot);
  const hasSets = items.some(isSet);
  const contentsOf = ({parts}: Item): string =>
    parts
      .map(({itemId, qty}) => `${found(catalog.get(itemId)).name} ×${qty}`)
      .join(t('common.listSeparator'));
  const entries = items.map(item => ({...item, ...ledgerOf(item, catalog)}));
  return tableOf(t('exporting.sheets.items'), entries, [
    [words.item, item => textCell(item.name)],
    items.some(item => item.category !== null) && [
      words.category,
      ({category}) => category && textCell(t(`common.category.${category}`)),
    ],
    items.some(item => item.owner !== null) && [
      words.owner,
      item => textCell(item.owner),
    ],
    [words.price, item => yenCell(item.price)],
    [words.revenue, item => yenCell(item.tally.revenue)],
    [words.starting, item => (isSet(item) ? null : numberCell(item.starting))],
    [
      words.adjusted,
      item => (isSet(item) ? null : numberCell(item.adjusted, 'delta')),
    ],
    [words.sold, item => numberCell(item.sold)],
    hasSets && [words.soldAlone, item => numberCell(item.tally.soldAlone)],
    hasSets && [words.soldInSets, item => numberCell(item.tally.soldInSets)],
    [words.left, item => numberCell(item.left)],
    [words.reserved, item => numberCell(item.reserved)],
    [words.reservedPaid, item => numberCell(item.reservedPaid)],
    [words.available, item => numberCell(item.available)],
    [words.inHand, item => numberCell(item.inHand)],
    [words.soldOutAt, item => momentCell(soldOutAt.get(item.id) ?? null)],
    items.some(item => item.hidden) && [
      words.hidden,
      item => (item.hidden ? textCell(t('exporting.yes')) : null),
    ],
    hasSets && [
      words.contents,
      item => (isSet(item) ? textCell(contentsOf(item)) : null),
    ],
  ]);
}

export function adjustmentsTable(
  {adjustments, items}: EventSnapshot,
  t: TFunction,
): Table {
  const words = t('exporting.columns', {returnObjects: true});
  const catalog = indexById(items);
  return tableOf(t('exporting.sheets.adjustments'), adjustments, [
    [words.dateTime, ({at}) => momentCell(at)],
    [words.item, ({itemId}) => textCell(found(catalog.get(itemId)).name)],
    [words.delta, ({delta}) => numberCell(delta, 'delta')],
    [words.reason, ({reason}) => textCell(reason)],
  ]);
}
