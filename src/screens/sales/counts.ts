import type {TFunction} from 'i18next';
import type {Totals} from '../../types/records';
import {formatCount} from '../../utils/numbers';

export function formatUnits(t: TFunction, count: number): string {
  return t('sales.unitCount', {count, figure: formatCount(count)});
}

/** `44 sales · 71 items` */
export function formatCounts(t: TFunction, {saleCount, units}: Totals): string {
  return [
    t('sales.saleCount', {count: saleCount, figure: formatCount(saleCount)}),
    formatUnits(t, units),
  ].join(t('common.dot'));
}
