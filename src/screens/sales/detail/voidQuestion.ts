import type {TFunction} from 'i18next';
import type {Question} from '../../../context/DialogContext';
import {sameLines} from '../../../domain/lines';
import {needsVoidCause} from '../../../domain/sales';
import type {Reservation, Sale, VoidCause} from '../../../types/records';
import {shortName} from '../../../utils/names';
import {formatYen} from '../../../utils/numbers';

/** How much to give back, and what becomes of the copies and the reservation. */
function refundOutcome(
  t: TFunction,
  sale: Sale,
  reservation: Reservation | null,
): string {
  const money =
    sale.total > 0
      ? t('reservations.sale.giveBack', {amount: formatYen(sale.total)})
      : t('reservations.sale.nothingBack');
  if (!reservation) {
    return `${money}\n${t('reservations.sale.restock')}`;
  }
  const fate = reservation.status === 'waiting' ? 'staysWaiting' : 'waitsAgain';
  return [
    money,
    t(`reservations.sale.${fate}`, {
      label: shortName(reservation.customerLabel),
    }),
    !sameLines(sale.lines, reservation.lines) &&
      t('reservations.sale.extrasRestock'),
  ]
    .filter(Boolean)
    .join('\n');
}

export function voidQuestion(
  t: TFunction,
  sale: Sale,
  reservation: Reservation | null,
): Question<VoidCause> {
  const title = t('reservations.sale.question');
  const outcome = refundOutcome(t, sale, reservation);
  if (!reservation || !needsVoidCause(reservation)) {
    const label = t('reservations.sale.confirm');
    return {
      title,
      message: outcome,
      choices: [{value: 'refunded', label, destructive: true}],
      cancelLabel: t('reservations.sale.keep'),
    };
  }
  return {
    title,
    message: t('reservations.sale.whatHappened', {
      label: shortName(reservation.customerLabel),
    }),
    choices: [
      {
        value: 'refunded',
        icon: 'cash-refund',
        label: t('reservations.sale.refunded'),
        detail: outcome,
        destructive: true,
      },
      {
        value: 'handedOverByMistake',
        icon: 'undo',
        label: t('reservations.sale.mistake'),
        detail: t('reservations.sale.mistakeDetail'),
      },
    ],
  };
}
