import type {TFunction} from 'i18next';
import type {CardSpace} from '../../../components/useCardSpace';
import {ledgerOf} from '../../../domain/stock';
import {GUTTER, TEXT_SIZE} from '../../../theme/metrics';
import type {Catalog} from '../../../types/records';
import {formatCount, formatYen} from '../../../utils/numbers';
import {widthInEms} from '../../../utils/textWidth';

const MIN_NAME_EMS = 8;
const ROOMY_WIDTH = 520;

export interface ItemColumns {
  soldWidth: number;
  revenueWidth: number;
  leftWidth: number;
  /** True when the figures leave so little room that names need a line of their own. */
  stacked: boolean;
}

/** Each column is as wide as its widest figure, so that none is cut off. */
export function itemColumns(
  t: TFunction,
  catalog: Catalog,
  {width, textScale}: CardSpace,
): ItemColumns {
  const items = [...catalog.values()];
  const ledgers = items.map(item => ledgerOf(item, catalog));
  const lefts = ledgers.map(({left}) => left);
  const gap = width < ROOMY_WIDTH ? GUTTER : 3 * GUTTER;
  const fit = (figure: string, ...words: string[]): number =>
    gap +
    Math.ceil(
      textScale *
        Math.max(
          TEXT_SIZE.body * widthInEms(figure),
          ...words.map(word => TEXT_SIZE.small * widthInEms(word)),
        ),
    );
  const soldWidth = fit(
    formatCount(Math.max(0, ...ledgers.map(({sold}) => sold))),
    t('sales.columns.sold'),
  );
  const revenueWidth = fit(
    formatYen(Math.max(0, ...items.map(item => item.tally.revenue))),
    t('sales.columns.revenue'),
  );
  const leftWidth = fit(
    formatCount(Math.max(0, ...lefts)),
    t('sales.columns.left'),
    lefts.includes(0) ? t('common.soldOut') : '',
  );
  const nameWidth = width - soldWidth - revenueWidth - leftWidth;
  return {
    soldWidth,
    revenueWidth,
    leftWidth,
    stacked: nameWidth < MIN_NAME_EMS * TEXT_SIZE.body * textScale,
  };
}
