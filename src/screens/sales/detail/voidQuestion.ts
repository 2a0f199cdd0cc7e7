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
    return t('sales.detail.restock');
  }
  const fate = reservation.status === 'waiting' ? 'staysWaiting' : 'waitsAgain';
  return [
    t(`sales.detail.${fate}`, {
      label: shortName(reservation.customerLabel),
    }),
    !sameLines(sale.lines, reservation.lines) &&
      t('sales.detail.extrasRestock'),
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
    const label = t('sales.detail.confirm');
    return {
      title:
        sale.total > 0
          ? t('sales.detail.refundQuestion', {amount})
          : t('sales.detail.question'),
      message: outcome,
      choices: [{value: 'refunded', label, destructive: true}],
      cancelLabel: t('sales.detail.keep'),
    };
  }
  return {
    title: t('sales.detail.question'),
    message: t('sales.detail.whatHappened', {
      label: shortName(reservation.customerLabel),
    }),
    choices: [
      {
        value: 'refunded',
        icon: 'cash-refund',
        label: t('sales.detail.refunded'),
        detail: `${t('sales.detail.giveBack', {amount})}\n${outcome}`,
        destructive: true,
      },
      {
        value: 'handedOverByMistake',
        icon: 'undo',
        label: t('sales.detail.mistake'),
        detail: t('sales.detail.mistakeDetail'),
      },
    ],
  };
}
