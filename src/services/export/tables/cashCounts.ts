import type {TFunction} from 'i18next';
import {DENOMINATIONS, valueOfPiles} from '../../../domain/cashBox';
import {differenceOf} from '../../../domain/closing';
import type {EventSnapshot} from '../../../types/booth';
import type {CashCount} from '../../../types/cashBox';
import {formatYen} from '../../../utils/numbers';
import {momentCell, numberCell, yenCell} from '../cells';
import {tableOf, type Column, type Table} from '../table';

function pileColumn(value: number): Column<CashCount> {
  return [
    formatYen(value),
    ({piles}) =>
      numberCell(piles.find(pile => pile.value === value)?.count ?? 0),
  ];
}

/** Null until the cash box has been counted. */
export function cashCountsTable(
  {cashBox: {counts}}: EventSnapshot,
  t: TFunction,
): Table | null {
  if (counts.length === 0) {
    return null;
  }
  const words = t('exporting.columns', {returnObjects: true});
  return tableOf(t('exporting.sheets.cashCounts'), counts, [
    [words.dateTime, ({at}) => momentCell(at)],
    [words.float, ({float}) => yenCell(float)],
    [words.expected, ({expected}) => yenCell(expected)],
    [words.counted, ({piles}) => yenCell(valueOfPiles(piles))],
    [words.difference, count => numberCell(differenceOf(count), 'yenDelta')],
    ...DENOMINATIONS.map(pileColumn),
  ]);
}
