import type {TFunction} from 'i18next';
import type {Confirmation} from '../../../context/DialogContext';
import type {Quote} from '../../../domain/reservations';
import {formatLines} from '../../../i18n/format';
import type {Catalog, Reservation, Sale} from '../../../types/records';
import {shortName} from '../../../utils/names';
import {formatYen} from '../../../utils/numbers';

export function namesakeQuestion(
  t: TFunction,
  {customerLabel, lines}: Reservation,
  catalog: Catalog,
): Confirmation {
  return {
    title: t('reservations.editor.namesake.title', {
      label: shortName(customerLabel),
    }),
    message: t('reservations.editor.namesake.message', {
      lines: formatLines(t, lines, catalog),
    }),
    confirmLabel: t('reservations.editor.namesake.confirm'),
  };
}

/** Names the money that changes hands when a prepayment is changed or cleared. */
export function settlementQuestion(
  t: TFunction,
  payment: Sale,
  {total, difference}: Quote,
  staysPaid: boolean,
): Confirmation {
  const words =
    difference > 0 ? 'reservations.editor.collect' : 'reservations.refund';
  return {
    title: t(`${words}.title`, {amount: formatYen(Math.abs(difference))}),
    message: staysPaid
      ? t('reservations.editor.repriced', {
          before: formatYen(payment.total),
          after: formatYen(total),
        })
      : t('reservations.editor.unpaidAgain'),
    confirmLabel: t(`${words}.confirm`),
    destructive: difference < 0,
  };
}
