import type {TFunction} from 'i18next';
import {daysWithSales, hoursOfDay} from '../../../domain/salesReport';
import {totalsByOwner, totalsOn} from '../../../domain/totals';
import type {EventSnapshot} from '../../../types/booth';
import type {Totals} from '../../../types/records';
import {dayCell, numberCell, textCell, yenCell} from '../cells';
import {tableOf, type Column, type Table} from '../table';

function totalsColumns(t: TFunction): Column<Totals>[] {
  return [
    [t('exporting.columns.saleCount'), ({saleCount}) => numberCell(saleCount)],
    [t('exporting.columns.units'), ({units}) => numberCell(units)],
    [t('exporting.columns.revenue'), ({revenue}) => yenCell(revenue)],
  ];
}

export function hoursTable({hours}: EventSnapshot, t: TFunction): Table {
  const entries = daysWithSales(hours).flatMap(day => hoursOfDay(day, hours));
  return tableOf(t('exporting.sheets.hours'), entries, [
    [t('exporting.columns.date'), ({day}) => dayCell(day)],
    [t('exporting.columns.hour'), ({hour}) => numberCell(hour, 'hour')],
    ...totalsColumns(t),
  ]);
}

/** Null unless sales span days. */
export function daysTable({hours}: EventSnapshot, t: TFunction): Table | null {
  const days = daysWithSales(hours);
  if (days.length < 2) {
    return null;
  }
  const entries = days.map(day => ({day, ...totalsOn(day, hours)}));
  return tableOf(t('exporting.sheets.days'), entries, [
    [t('exporting.columns.date'), ({day}) => dayCell(day)],
    ...totalsColumns(t),
  ]);
}

/** Null unless something is sold on consignment. */
export function ownersTable(
  {items}: EventSnapshot,
  t: TFunction,
): Table | null {
  const owners = totalsByOwner(items);
  if (owners.length === 0) {
    return null;
  }
  const words = t('exporting.columns', {returnObjects: true});
  return tableOf(t('exporting.sheets.owners'), owners, [
    [words.owner, ({owner}) => textCell(owner ?? t('items.editor.ownBooth'))],
    [words.units, ({units}) => numberCell(units)],
    [words.revenue, ({revenue}) => yenCell(revenue)],
  ]);
}
