import type {TFunction} from 'i18next';
import {dayOf, midnightOf, timeOf} from '../domain/time';
import type {Catalog, Day, Line, Moment} from '../types/records';
import {shortName} from '../utils/names';
import {formatYen} from '../utils/numbers';

export function monthsOf(t: TFunction): string[] {
  return t('common.date.months').split(' ');
}

/** From Sunday. */
export function weekdaysOf(t: TFunction): string[] {
  return t('common.date.weekdays').split(' ');
}

export function formatDay(
  t: TFunction,
  day: Day,
  length: 'full' | 'short',
): string {
  const date = midnightOf(day);
  return t(`common.date.${length}`, {
    year: date.getUTCFullYear(),
    monthName: monthsOf(t)[date.getUTCMonth()],
    day: date.getUTCDate(),
    weekday: weekdaysOf(t)[date.getUTCDay()],
  });
}

/** The time alone for today, and with its date otherwise. */
export function formatMoment(t: TFunction, moment: Moment, today: Day): string {
  const day = dayOf(moment);
  return day === today
    ? timeOf(moment)
    : `${formatDay(t, day, 'short')} ${timeOf(moment)}`;
}

export function formatPrice(t: TFunction, price: number): string {
  return price === 0 ? t('common.free') : formatYen(price);
}

/** `Book ×2, Sticker ×1`. A sale's lines keep the names they were sold under. */
export function formatLines(
  t: TFunction,
  lines: readonly (Line & {itemName?: string})[],
  catalog: Catalog,
): string {
  return lines
    .map(
      line =>
        `${shortName(line.itemName ?? catalog.get(line.itemId)?.name ?? '')} ×${line.qty}`,
    )
    .join(t('common.listSeparator'));
}
