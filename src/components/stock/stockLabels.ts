import type {TFunction} from 'i18next';
import type {Ledger} from '../../domain/stock';
import {formatCount} from '../../utils/numbers';

/** `Reserved 3`, or `Reserved 3 (2 paid)`. */
export function reservedLabel(
  t: TFunction,
  {reserved, reservedPaid}: Pick<Ledger, 'reserved' | 'reservedPaid'>,
): string {
  return t(
    reservedPaid > 0 ? 'items.stock.reservedPaid' : 'items.stock.reserved',
    {reserved: formatCount(reserved), paid: formatCount(reservedPaid)},
  );
}

export function leftLabel(t: TFunction, {left}: Pick<Ledger, 'left'>): string {
  return t('items.stock.left', {left: formatCount(left)});
}
