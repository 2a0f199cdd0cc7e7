import type {TFunction} from 'i18next';
import {stillWaiting} from '../../../domain/reservationList';
import {sumTotals} from '../../../domain/totals';
import type {EventSnapshot} from '../../../types/booth';
import type {Moment} from '../../../types/records';
import {
  dayCell,
  momentCell,
  numberCell,
  textCell,
  yenCell,
  type SheetCell,
} from '../cells';
import {tableOf, type Table} from '../table';

export function summaryTable(
  {event, hours, sales, reservations}: EventSnapshot,
  t: TFunction,
  now: Moment,
): Table {
  const words = t('exporting.columns', {returnObjects: true});
  const {revenue, saleCount, units} = sumTotals(hours);
  const waiting = stillWaiting(reservations);
  const facts: [label: string, cell: SheetCell][] = [
    [words.event, textCell(event.name)],
    [words.date, dayCell(event.date)],
    [words.venue, textCell(event.venue)],
    [words.booth, textCell(event.boothLabel)],
    [words.revenue, yenCell(revenue)],
    [words.saleCount, numberCell(saleCount)],
    [words.units, numberCell(units)],
    [words.voidedCount, numberCell(sales.length - saleCount)],
    [words.waitingCount, numberCell(waiting.length)],
    [words.exportedAt, momentCell(now)],
  ];
  return tableOf(
    t('exporting.sheets.summary'),
    facts.filter(([, cell]) => cell !== null),
    [
      [words.fact, ([label]) => textCell(label)],
      [words.value, ([, cell]) => ({...cell, align: 'left', indent: 0})],
    ],
  );
}
