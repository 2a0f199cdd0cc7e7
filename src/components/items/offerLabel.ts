import type {TFunction} from 'i18next';
import {isGone, type Offer} from '../../domain/offer';
import type {StockLevel} from '../../domain/stock';
import {formatPrice} from '../../i18n/format';
import type {Tone} from '../../theme/palette';

export const STOCK_TONE: Record<StockLevel, Tone> = {
  plenty: 'secondary',
  low: 'warning',
  reservedOnly: 'warning',
  soldOut: 'danger',
};

export function stockLabel(t: TFunction, {level, available}: Offer): string {
  return isGone(level)
    ? t(`common.${level}`)
    : t('common.available', {count: available});
}

/** What a screen reader says for a tile. It starts with the name. */
export function offerLabel(t: TFunction, offer: Offer): string {
  return [
    offer.name,
    formatPrice(t, offer.price),
    stockLabel(t, offer),
    offer.adultOnly && t('common.adultOnly'),
    offer.qty > 0 && t('common.chosen', {count: offer.qty}),
  ]
    .filter(Boolean)
    .join(', ');
}
