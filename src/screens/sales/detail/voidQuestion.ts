import type {TFunction} from 'i18next';
import type {Question} from '../../../context/DialogContext';
import {sameLines} from '../../../domain/lines';
import {needsVoidCause} from '../../../domain/sales';
import type {Reservation, Sale, VoidCause} from '../../../types/records';
import {shortName} from '../../../utils/names';
import {formatYen} from '../../../utils/numbers';

/** What becomes of the copies and the reservation when the money goes back. */
function refundOutcome(
  t: TFunction,
  sale: Sale,
  reservation: Reservation | null,
): string {
  if (!reservation) {
    return t('reservations.sale.restock');
  }
  const fate = reservation.status === 'waiting' ? 'staysWaiting' : 'waitsAgain';
  return [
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
  const amount = formatYen(sale.total);
  const outcome = refundOutcome(t, sale, reservation);
  if (!reservation || !needsVoidCause(reservation)) {
    const label = t('reservations.sale.confirm');
    return {
      title:
        sale.total > 0
          ? t('reservations.sale.refundQuestion', {amount})
          : t('reservations.sale.question'),
      message: outcome,
      choices: [{value: 'refunded', label, destructive: true}],
      cancelLabel: t('reservations.sale.keep'),
    };
  }
  return {
    title: t('reservations.sale.question'),
    message: t('reservations.sale.whatHappened', {
      label: shortName(reservation.customerLabel),
    }),
    choices: [
      {
        value: 'refunded',
        icon: 'cash-refund',
        label: t('reservations.sale.refunded'),
        detail: `${t('reservations.sale.giveBack', {amount})}\n${outcome}`,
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
