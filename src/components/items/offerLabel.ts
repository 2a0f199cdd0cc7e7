import type {TFunction} from 'i18next';
import {isGone, type Offer} from '../../domain/offer';
import {formatPrice} from '../../i18n/format';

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
